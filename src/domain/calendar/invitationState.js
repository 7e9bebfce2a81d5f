/** What the card of an invitation shows, and what answering it changes. */
import { setReminder } from './alarms';
import { getDefaultReminderMinutes } from './eventValues';
import {
  applyUpdate,
  buildReply,
  compareRevisions,
  findGoverningComponent,
  findOwnAttendee,
  getTargetId,
} from './invitations';
import { compareOccurrences, createOccurrence, expandSeries, findOccurrence } from './occurrences';
import { getAttendees, getOrganizer, setAttendeeStatus } from './participants';
import { NO_REPEAT, readRepeat } from './repeat';
import { isRangeOverride, readEvent, readSeries } from './series';
import { ensureOverride } from './seriesPatches';
import { cloneComponent, formatComponent, getChildren, parseCalendar } from '../icalendar/components';
import { getKeyword, getText } from '../icalendar/properties';
import { DAY_MS } from '../icalendar/wallTime';
import { findIdentity } from '../identities';

/**
 * @typedef {object} InvitationContext
 * @property {import('./invitations').Invitation} invitation
 * @property {string | undefined} storedText The object with the invitation's UID.
 * @property {{invitation: object, senderEmail: string}[]} relatedMessages All mail outside Spam with that UID.
 * @property {Set<string>} identityAddresses
 */

const LOOKAHEAD_MS = 366 * DAY_MS;

/** Returns the event after all of the organizer's mail, or null when no message has its times. */
function buildCurrentCalendar({ invitation, storedText, relatedMessages, identityAddresses }) {
  if (!storedText && !invitation.series) return null;
  const calendar = storedText ? parseCalendar(storedText) : cloneComponent(invitation.calendar);
  for (const message of relatedMessages)
    applyUpdate(calendar, { ...message, isReplay: Boolean(storedText) }, identityAddresses);
  return calendar;
}

function resolveTarget(context) {
  const calendar = buildCurrentCalendar(context);
  if (!calendar) return null;
  const recurrenceId = getTargetId(calendar, context.invitation.component, context.invitation.calendar);
  const component = findGoverningComponent(calendar, recurrenceId) ?? getChildren(calendar, 'VEVENT')[0];
  return { calendar, recurrenceId, component };
}

function getState({ invitation, storedText, identityAddresses }, target) {
  const { method, component } = invitation;
  if (method === 'REPLY') return 'reply';
  if (!target || getKeyword(target.component, 'STATUS') === 'CANCELLED') return 'cancelled';
  const order = compareRevisions(component, target.component);
  if (order < 0) return 'outdated';
  if (method === 'CANCEL' && !storedText) return 'cancelled';
  const organizer = getOrganizer(target.component);
  if (method === 'PUBLISH' || (method === 'REQUEST' && !organizer)) return storedText ? 'added' : 'published';
  // The organizer's mail has been applied, so a change that is left is from someone else, or in Spam or Trash.
  if (method === 'CANCEL' || order > 0) return 'unverified';
  return findIdentity(organizer.email, identityAddresses) ? 'organizing' : 'open';
}

/** Returns the instance that the message names, or else the next occurrence, or else the first. */
function findShownOccurrence(series, { calendar, recurrenceId, component }, now) {
  const occurrence =
    recurrenceId === null
      ? expandSeries(series, now, now + LOOKAHEAD_MS).sort(compareOccurrences)[0]
      : findOccurrence(series, recurrenceId);
  const event = readEvent(component, calendar);
  return occurrence ?? createOccurrence(event, recurrenceId ?? event.start.wallTime);
}

/** @param {InvitationContext} context */
export function describeInvitation(context, now) {
  const { invitation, identityAddresses } = context;
  const target = resolveTarget(context);
  const component = target?.component ?? invitation.component;
  const series = target && readSeries(target.calendar);
  return {
    state: getState(context, target),
    title: getText(component, 'SUMMARY'),
    location: getText(component, 'LOCATION'),
    occurrence: target && findShownOccurrence(series, target, now),
    repeat: target?.recurrenceId === null ? readRepeat(series) : NO_REPEAT,
    organizer: getOrganizer(component),
    answer: (context.storedText && findOwnAttendee(component, identityAddresses)?.status) || 'NEEDS-ACTION',
    respondent: invitation.method === 'REPLY' ? (getAttendees(invitation.component)[0] ?? null) : null,
  };
}

/**
 * Returns the object `text` with the user's `answer`, a PARTSTAT, and the `reply` to the organizer. A null
 * `answer` only adds a published event. `fallbackAddress` answers when no identity is an ATTENDEE.
 * @param {InvitationContext} context
 */
export function answerInvitation(context, { answer, fallbackAddress, now }) {
  const { calendar, recurrenceId, component: governingComponent } = resolveTarget(context);
  const isRangeAnswer = isRangeOverride(context.invitation.component) && isRangeOverride(governingComponent);
  const component =
    recurrenceId === null || isRangeAnswer ? governingComponent : ensureOverride(calendar, recurrenceId);
  const email = findOwnAttendee(component, context.identityAddresses)?.email ?? fallbackAddress;
  for (const answered of recurrenceId === null ? getChildren(calendar, 'VEVENT') : [component]) {
    if (answer) setAttendeeStatus(answered, email, answer);
    if (!context.storedText)
      setReminder(answered, getDefaultReminderMinutes(readEvent(answered, calendar).start.isDate));
  }
  const reply = answer && {
    senderAddress: findIdentity(email, context.identityAddresses) ?? email,
    organizer: getOrganizer(component),
    title: getText(component, 'SUMMARY'),
    text: buildReply(calendar, component, email, now),
  };
  return { text: formatComponent(calendar), reply };
}
