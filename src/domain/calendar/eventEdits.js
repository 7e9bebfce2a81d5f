/**
 * The user's edits, from object text to object text. A scope is 'occurrence', 'following' (this and later
 * occurrences) or 'series'. An event that does not repeat has only the scope 'series'.
 */
import moment from 'moment';

import { convertToSpan, patchDetails, patchSpan, TEXT_PROPERTY_NAMES } from './eventPatches';
import { readEventValues } from './eventValues';
import { findOccurrence } from './occurrences';
import { getAttendees, getOrganizer } from './participants';
import { FREQUENCIES, readRepeatEnd } from './repeat';
import { indexEventComponents, isRecurring, listEvents, readSeries } from './series';
import {
  endSeriesBefore,
  ensureOverride,
  excludeInstance,
  moveSeries,
  removeRepeat,
  setRepeat,
  startSeriesAt,
} from './seriesPatches';
import { createCalendar, formatComponent, getChildren, parseCalendar } from '../icalendar/components';
import { createItem, duplicateCalendarObject } from '../icalendar/objects';
import { addProperty, getProperty, getText } from '../icalendar/properties';
import { markModified } from '../icalendar/times';
import { DAY_MS, floorToUnit } from '../icalendar/wallTime';
import { convertToWallTime } from '../icalendar/zones';

const changesTimes = (changes) => ['start', 'end', 'isAllDay'].some((name) => name in changes);

/** Returns what the event page and the editor show of one occurrence, or null when it no longer exists. */
export function readEventDetails(text, requestedId) {
  const calendar = parseCalendar(text);
  const series = readSeries(calendar);
  const [firstEvent] = listEvents(series);
  const firstId = firstEvent.recurrenceId ?? firstEvent.start.wallTime;
  // The recurrence id of a single event changes when the event moves.
  const occurrence = findOccurrence(series, isRecurring(series) ? requestedId : firstId);
  if (!occurrence) return null;
  const component = indexEventComponents(calendar).get(occurrence.event.recurrenceId ?? null);
  const organizer = getOrganizer(component);
  return {
    occurrence,
    values: readEventValues(series, occurrence, getText(component, 'DESCRIPTION')),
    url: getProperty(component, 'URL')?.value.trim() ?? '',
    organizer,
    attendees: getAttendees(component),
    isRecurring: isRecurring(series),
    hasMaster: series.master !== null,
    // The second part of a split has a new UID, which the other participants of a meeting would not know.
    canSplit: series.master !== null && occurrence.recurrenceId > firstId && !organizer,
  };
}

/** Lists the scopes in which `changes` can apply. Without `changes`, lists those of a deletion. */
export function listScopes({ values, isRecurring: repeats, hasMaster, canSplit }, changes = {}) {
  if (!hasMaster) return ['occurrence'];
  if (!repeats) return ['series'];
  const changesDay = 'start' in changes && !moment(changes.start).isSame(values.start, 'day');
  const changesObject = 'repeat' in changes || 'collectionId' in changes;
  // A custom rule determines its own days.
  if (changesDay && !changesObject && values.repeat.frequency === 'custom') return ['occurrence'];
  return [!changesObject && 'occurrence', canSplit && 'following', 'series'].filter(Boolean);
}

export function createEventText(values, { uid, now, url }) {
  const component = createItem('VEVENT', uid, now);
  const calendar = createCalendar([component]);
  patchSpan(calendar, component, convertToSpan(values, null));
  patchDetails(component, values);
  if (url) addProperty(component, 'URL', { value: url });
  if (FREQUENCIES.includes(values.repeat.frequency)) setRepeat(calendar, values.repeat);
  return formatComponent(calendar);
}

function editOccurrence(calendar, { event, recurrenceId }, originalValues, changes) {
  const values = { ...originalValues, ...changes };
  const override = ensureOverride(calendar, recurrenceId);
  patchDetails(override, changes);
  if (changesTimes(changes)) patchSpan(calendar, override, convertToSpan(values, event.start));
  return [override];
}

/** An override keeps a text of its own, unless it is `overrideId`, which the edited occurrence comes from. */
function patchSeriesDetails(calendar, overrideId, changes) {
  const componentsById = indexEventComponents(calendar);
  const originalMaster = { ...componentsById.get(null) };
  for (const [id, component] of componentsById) {
    const isInherited = (name) => !name || getText(component, name) === getText(originalMaster, name);
    const entries = Object.entries(changes).filter(
      ([field]) => id === overrideId || isInherited(TEXT_PROPERTY_NAMES[field]),
    );
    patchDetails(component, Object.fromEntries(entries));
  }
}

/** Applies the new times of `occurrence` to its series. Returns true when the series moved to other days. */
function patchSeriesTimes(calendar, occurrence, values, previousStart) {
  const span = convertToSpan(values, previousStart);
  const { frequency, weekdays } = values.repeat;
  const isFirst = occurrence.recurrenceId === readSeries(calendar).master.start.wallTime;
  const ruleFollowsStart = frequency !== 'custom' && weekdays.length === 0;
  const oldDay = floorToUnit(convertToWallTime(occurrence.start, span.start.zone), DAY_MS);
  const dayShiftMs = isFirst || ruleFollowsStart ? floorToUnit(span.start.wallTime, DAY_MS) - oldDay : 0;
  const overrideId = occurrence.event.recurrenceId;
  const override = indexEventComponents(calendar).get(overrideId);
  moveSeries(calendar, span, dayShiftMs);
  if (override) {
    // A range override can start before the edited occurrence.
    const wallTime = span.start.wallTime - (occurrence.recurrenceId - overrideId);
    patchSpan(calendar, override, { ...span, start: { ...span.start, wallTime } });
  }
  return dayShiftMs !== 0;
}

function editSeries(calendar, occurrence, originalValues, changes) {
  const values = { ...originalValues, ...changes };
  const series = readSeries(calendar);
  // A rule in UTC would move by an hour with DST, so an event that starts to repeat gets the device's zone.
  const needsZone = changes.repeat && !isRecurring(series) && !series.master.start.zone?.id;
  const previousStart = needsZone ? null : series.master.start;
  patchSeriesDetails(calendar, occurrence.event.recurrenceId, changes);
  if (changes.repeat?.frequency === 'none') {
    removeRepeat(calendar, values);
  } else {
    const isMoved =
      (changesTimes(changes) || needsZone) && patchSeriesTimes(calendar, occurrence, values, previousStart);
    if ((changes.repeat || isMoved) && FREQUENCIES.includes(values.repeat.frequency)) {
      const hasSameEnd = ['untilDate', 'count'].every(
        (name) => values.repeat[name] === originalValues.repeat[name],
      );
      // A split or a move has already adjusted an end that the user left as it was.
      const repeat = { ...values.repeat, ...(hasSameEnd && readRepeatEnd(readSeries(calendar))) };
      setRepeat(calendar, repeat, convertToSpan(values, previousStart).start);
    }
  }
  return getChildren(calendar, 'VEVENT');
}

/**
 * Applies `changes`, a subset of EventValues, to the occurrence `recurrenceId`, which must exist. Returns `text`
 * and, in the scope 'following', `earlierText`: the part of the series that keeps its UID. `text` then has `uid`.
 */
export function editEvent(text, { recurrenceId, scope, changes, uid, now }) {
  const details = readEventDetails(text, recurrenceId);
  const isSplit = scope === 'following';
  const calendar = parseCalendar(isSplit ? duplicateCalendarObject(text, uid) : text);
  if (isSplit) startSeriesAt(calendar, recurrenceId);
  const occurrence = isSplit ? findOccurrence(readSeries(calendar), recurrenceId) : details.occurrence;
  const applyEdit = scope === 'occurrence' ? editOccurrence : editSeries;
  applyEdit(calendar, occurrence, details.values, changes).forEach((component) =>
    markModified(component, now),
  );
  return {
    text: formatComponent(calendar),
    earlierText: isSplit ? deleteOccurrences(text, { recurrenceId, scope, now }) : null,
  };
}

/** Returns the remaining text, or null when nothing remains. */
export function deleteOccurrences(text, { recurrenceId, scope, now }) {
  if (scope === 'series') return null;
  const calendar = parseCalendar(text);
  const master = indexEventComponents(calendar).get(null);
  if (scope === 'following') endSeriesBefore(calendar, recurrenceId);
  else excludeInstance(calendar, recurrenceId);
  if (master) markModified(master, now);
  return getChildren(calendar, 'VEVENT').length > 0 ? formatComponent(calendar) : null;
}
