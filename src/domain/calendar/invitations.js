/** The attendee's side of iTIP (RFC 5546) over mail (RFC 6047). */
import { createOccurrence } from './occurrences';
import { getAttendees, getOrganizer, parseParticipant, setAttendeeStatus } from './participants';
import {
  convertToRecurrenceId,
  indexEventComponents,
  isRangeOverride,
  readEvent,
  readSeries,
} from './series';
import { ensureOverride, removeOverrides, setOverrideRange } from './seriesPatches';
import {
  CalendarError,
  cloneComponent,
  createCalendar,
  createComponent,
  formatComponent,
  getChildren,
  parseCalendar,
} from '../icalendar/components';
import {
  getKeyword,
  getProperties,
  getSequence,
  getText,
  getUid,
  removeProperties,
  setProperties,
  setText,
} from '../icalendar/properties';
import { getTime, setUtcTime } from '../icalendar/times';
import { findZoneDefinition } from '../icalendar/zones';
import { findIdentity } from '../identities';

/**
 * @typedef {object} Invitation
 * @property {string} method 'REQUEST', 'CANCEL', 'REPLY' or 'PUBLISH', which is also the default.
 * @property {string} uid
 * @property {import('../icalendar/components').Component} calendar Without METHOD, as a stored object has to be.
 * @property {import('../icalendar/components').Component} component The master, or else the first override.
 * @property {import('./series').Series | null} series Null when the message has no start.
 */

// CalDAV servers rewrite DTSTAMP, so that of the organizer's message is kept under this name.
const STAMP_NAME = 'X-KITHMAIL-ITIP-DTSTAMP';
const METHODS = ['REQUEST', 'CANCEL', 'REPLY', 'PUBLISH'];
const REPLY_PROPERTY_NAMES = [
  'UID',
  'RECURRENCE-ID',
  'SEQUENCE',
  'ORGANIZER',
  'SUMMARY',
  'DTSTART',
  'DTEND',
  'DURATION',
];

function buildInvitation(text) {
  const calendar = parseCalendar(text);
  const method = getKeyword(calendar, 'METHOD') || 'PUBLISH';
  const components = getChildren(calendar, 'VEVENT');
  const [uid, ...otherUids] = new Set(components.map(getUid));
  if (!uid || otherUids.length > 0 || !METHODS.includes(method)) return null;
  removeProperties(calendar, ['METHOD']);
  for (const component of components) {
    // A sender must not be able to make the phone ring.
    component.children = component.children.filter(({ name }) => name !== 'VALARM');
    setText(component, STAMP_NAME, getText(component, 'DTSTAMP'));
  }
  const masters = components.filter((component) => !getTime(component, 'RECURRENCE-ID', calendar));
  // RFC 5546 section 3.2: a CANCEL or REPLY need not have a start.
  const isComplete =
    ['REQUEST', 'PUBLISH'].includes(method) || components.every((component) => getText(component, 'DTSTART'));
  return {
    method,
    uid,
    calendar,
    component: masters[0] ?? components[0],
    series: isComplete ? readSeries(calendar) : null,
  };
}

/** @returns {Invitation | null} Null unless `text` is a valid message about exactly one event. */
export function parseInvitation(text) {
  try {
    return buildInvitation(text);
  } catch (error) {
    if (error instanceof CalendarError) return null;
    throw error;
  }
}

/** Returns the recurrence id, in the stored `calendar`, of a VEVENT of `source`. Null is the master. */
export function getTargetId(calendar, component, source) {
  const time = getTime(component, 'RECURRENCE-ID', source);
  return time && convertToRecurrenceId(time, readSeries(calendar).master?.start ?? time);
}

/** Returns the stored VEVENT that governs `recurrenceId`, if any. */
export function findGoverningComponent(calendar, recurrenceId) {
  const componentsById = indexEventComponents(calendar);
  return componentsById.get(recurrenceId) ?? componentsById.get(null);
}

/** RFC 5546 section 2.1.5: SEQUENCE orders revisions, and DTSTAMP breaks a tie. */
export function compareRevisions(first, second) {
  const [firstStamp, secondStamp] = [first, second].map((component) => getText(component, STAMP_NAME));
  const stampOrder =
    firstStamp && secondStamp ? Number(firstStamp > secondStamp) - Number(firstStamp < secondStamp) : 0;
  return getSequence(first) - getSequence(second) || stampOrder;
}

function isOrganizer(calendar, email) {
  return Boolean(email) && getChildren(calendar, 'VEVENT').map(getOrganizer).find(Boolean)?.email === email;
}

export function findOwnAttendee(component, identityAddresses) {
  return getAttendees(component).find(({ email }) => findIdentity(email, identityAddresses));
}

function describeSchedule(component, calendar) {
  const { start, end } = createOccurrence(readEvent(component, calendar));
  return JSON.stringify([start, end, getText(component, 'RRULE')]);
}

function describeContent(component, calendar) {
  const texts = ['SUMMARY', 'LOCATION', 'DESCRIPTION'].map((name) => getText(component, name));
  return JSON.stringify([describeSchedule(component, calendar), texts]);
}

/** Replaces a stored VEVENT. The user's reminders stay, and so does the answer unless the time changed. */
function applyRequest(calendar, recurrenceId, component, source, identityAddresses) {
  const previous = findGoverningComponent(calendar, recurrenceId);
  const replacement = cloneComponent(component);
  if (previous) {
    const attendee = findOwnAttendee(previous, identityAddresses);
    const isSameRevision = getSequence(previous) === getSequence(component);
    const isSameSchedule = describeSchedule(previous, calendar) === describeSchedule(component, source);
    if (attendee && (isSameRevision || isSameSchedule))
      setAttendeeStatus(replacement, attendee.email, attendee.status);
    replacement.children.push(...getChildren(previous, 'VALARM').map(cloneComponent));
    // The overrides of a rescheduled series refer to instances that no longer exist.
    if (recurrenceId === null && !isSameSchedule) removeOverrides(calendar, () => true);
  }
  const replaced = indexEventComponents(calendar).get(recurrenceId);
  const definitions = getChildren(source, 'VTIMEZONE').filter(
    (definition) => !findZoneDefinition(calendar, getText(definition, 'TZID').trim()),
  );
  calendar.children = [
    ...definitions,
    ...calendar.children.map((child) => (child === replaced ? replacement : child)),
  ];
  if (!replaced) calendar.children.push(replacement);
}

/** Returns the VEVENTs of the series, of the instance `recurrenceId`, or with `isRange` of all from it on. */
function ensureCancellationTargets(calendar, recurrenceId, isRange) {
  if (recurrenceId === null) return getChildren(calendar, 'VEVENT');
  const override = ensureOverride(calendar, recurrenceId);
  if (!isRange) return [override];
  setOverrideRange(override, true);
  return [...indexEventComponents(calendar)]
    .filter(([id]) => id !== null && id >= recurrenceId)
    .map(([, component]) => component);
}

/** A cancelled event stays, with its revision, so that an older invitation cannot restore it. */
function applyCancellation(calendar, recurrenceId, component) {
  if (recurrenceId !== null && !findGoverningComponent(calendar, recurrenceId)) return;
  for (const target of ensureCancellationTargets(calendar, recurrenceId, isRangeOverride(component))) {
    setText(target, 'STATUS', 'CANCELLED');
    setText(target, 'SEQUENCE', String(Math.max(getSequence(target), getSequence(component))));
    setText(target, STAMP_NAME, getText(component, STAMP_NAME));
  }
}

/**
 * Applies a REQUEST or CANCEL to the stored `calendar`, in place, if `senderEmail` is its ORGANIZER and the
 * revision is not older. `isReplay` marks a message that did not just arrive. Returns true when it applied.
 */
export function applyUpdate(calendar, { invitation, senderEmail, isReplay }, identityAddresses) {
  const { method, calendar: source } = invitation;
  if (!['REQUEST', 'CANCEL'].includes(method) || !isOrganizer(calendar, senderEmail)) return false;
  const updates = [...new Set([invitation.component, ...getChildren(source, 'VEVENT')])].filter(
    (component) => {
      const stored = findGoverningComponent(calendar, getTargetId(calendar, component, source));
      const order = stored ? compareRevisions(component, stored) : 1;
      if (order !== 0) return order > 0;
      // Mail syncs newest first, so on a tie a cancellation must win over the invitation that preceded it.
      if (getKeyword(stored, 'STATUS') === 'CANCELLED') return false;
      if (method === 'CANCEL') return true;
      // Repeating a revision must neither undo the user's edits nor cause an upload.
      return !isReplay && describeContent(stored, calendar) !== describeContent(component, source);
    },
  );
  const applyComponent = method === 'CANCEL' ? applyCancellation : applyRequest;
  for (const component of updates) {
    applyComponent(calendar, getTargetId(calendar, component, source), component, source, identityAddresses);
  }
  return updates.length > 0;
}

/** Builds the REPLY that tells the organizer the PARTSTAT of `email` in `component` (RFC 5546 section 3.2.3). */
export function buildReply(calendar, component, email, now) {
  const event = createComponent('VEVENT');
  REPLY_PROPERTY_NAMES.forEach((name) => setProperties(event, name, getProperties(component, name)));
  setProperties(
    event,
    'ATTENDEE',
    getProperties(component, 'ATTENDEE').filter((property) => parseParticipant(property).email === email),
  );
  setUtcTime(event, 'DTSTAMP', now);
  const reply = createCalendar([...getChildren(calendar, 'VTIMEZONE'), event]);
  setText(reply, 'METHOD', 'REPLY');
  return formatComponent(reply);
}
