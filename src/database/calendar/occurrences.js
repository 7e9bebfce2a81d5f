/** Reads the calendars that are shown. Ranges are instants, and `to` is exclusive. */
import { listAlarmTimes } from '../../domain/calendar/alarms';
import { compareOccurrences, expandSeries, findNearestOccurrence } from '../../domain/calendar/occurrences';
import { listCoveredDays } from '../../domain/calendar/periods';
import { readRepeat } from '../../domain/calendar/repeat';
import { listWordPrefixes } from '../../domain/collections/searchText';
import { DAY_MS } from '../../domain/icalendar/wallTime';
import { convertToInstant } from '../../domain/icalendar/zones';
import { findIdentity } from '../../domain/identities';
import { buildWordMatchSql } from '../collections/listingSql';
import { getAllIdentityAddresses } from '../identities';

const MAX_MEETING_COUNT = 5;
const MAX_SEARCHED_SERIES_COUNT = 250;
// Most calendars fill the limit of reminders from the first range, which is much cheaper to expand.
const REMINDER_LOOKAHEADS_MS = [7, 60, 800].map((dayCount) => dayCount * DAY_MS);

// The index has wall times, which are less than a day away from their instants.
const SHOWN_SERIES = `event_series INDEXED BY event_series_by_span
  CROSS JOIN collection_objects ON collection_objects.id = object_id
  CROSS JOIN collections ON collections.id = collection_id
  WHERE NOT is_hidden AND last_end > ? - ${DAY_MS}`;
const STARTS_BEFORE = `first_start < ? + ${DAY_MS}`;

function listSeriesRows(connection, from, condition, parameters) {
  return connection.getAll(
    `SELECT object_id, uid, color, is_conflict, reminder_lead_ms, series_json FROM ${SHOWN_SERIES} AND ${condition}`,
    [from, ...parameters],
  );
}

/** Returns a function like `expandSeries` that leaves out the occurrences that the user declined. */
async function createExpander(connection) {
  const addresses = await getAllIdentityAddresses(connection);
  const isOwnAddress = (email) => findIdentity(email, addresses);
  return (series, from, to) =>
    expandSeries(series, from, to).filter(({ event }) => !event.declinedBy.some(isOwnAddress));
}

function attachObject(occurrences, { objectId, uid, color, isConflict, series }) {
  const objectFields = occurrences.length > 0 && {
    objectId,
    uid,
    color,
    isConflict,
    repeat: readRepeat(series),
  };
  return occurrences.map((occurrence) => ({
    ...occurrence,
    ...objectFields,
    key: `${objectId}:${occurrence.recurrenceId}`,
  }));
}

function listNearestOccurrences(rows, now, expand) {
  return rows
    .flatMap((row) => attachObject([findNearestOccurrence(row.series, now, expand)].filter(Boolean), row))
    .sort(compareOccurrences);
}

const isActive = ({ event }) => !event.isCancelled;

/** Returns the sorted Occurrences, each with `key`, `objectId`, `uid`, `color`, `isConflict` and `repeat`. */
export async function listOccurrences(connection, from, to) {
  const expand = await createExpander(connection);
  const rows = await listSeriesRows(connection, from, STARTS_BEFORE, [to]);
  return rows.flatMap((row) => attachObject(expand(row.series, from, to), row)).sort(compareOccurrences);
}

/** Returns the wall days that have an event. */
export async function listBusyDays(connection, from, to) {
  const expand = await createExpander(connection);
  const { spans } = await connection.getFirst(
    `SELECT json_group_array(json(plain_span_json)) AS spans_json FROM ${SHOWN_SERIES}
       AND ${STARTS_BEFORE} AND plain_span_json IS NOT NULL`,
    [from, to],
  );
  const plainSpans = spans.map(([start, end, isFloating]) =>
    isFloating ? { start: convertToInstant(start, null), end: convertToInstant(end, null) } : { start, end },
  );
  const rows = await listSeriesRows(connection, from, `${STARTS_BEFORE} AND plain_span_json IS NULL`, [to]);
  const occurrences = rows.flatMap(({ series }) => expand(series, from, to).filter(isActive));
  return listCoveredDays(plainSpans.concat(occurrences), from, to);
}

/** Returns the timed occurrences of other events that occupy part of `occurrence`. */
export async function listClashes(connection, { start, end }, uid) {
  const occurrences = await listOccurrences(connection, start, Math.max(end, start + 1));
  return occurrences.filter(
    (other) => other.uid !== uid && isActive(other) && !other.isAllDay && !other.event.isTransparent,
  );
}

/** Returns the next occurrence of the soonest events whose organizer or attendees include one of `emails`. */
export async function listUpcomingMeetings(connection, emails, now) {
  const expand = await createExpander(connection);
  const rows = await listSeriesRows(
    connection,
    now,
    'EXISTS (SELECT 1 FROM json_each(participants_json) WHERE value IN (SELECT value FROM json_each(?)))',
    [emails],
  );
  return listNearestOccurrences(rows, now, (...parameters) => expand(...parameters).filter(isActive))
    .filter(({ end }) => end > now)
    .slice(0, MAX_MEETING_COUNT);
}

/** Returns the `upcoming` and the `past` events that match `query`, nearest first, with one occurrence per series. */
export async function searchEvents(connection, query, now, limit) {
  const prefixes = listWordPrefixes(query);
  if (prefixes.length === 0) return { upcoming: [], past: [] };
  const listMatches = (from, condition, order) =>
    listSeriesRows(
      connection,
      from,
      `${condition} AND ${buildWordMatchSql(prefixes)} ORDER BY ${order} LIMIT ${MAX_SEARCHED_SERIES_COUNT}`,
      [now, ...prefixes],
    );
  const rows = [
    ...(await listMatches(now, 'last_end > ?', 'first_start')),
    ...(await listMatches(Number.MIN_SAFE_INTEGER, 'last_end <= ?', 'last_end DESC')),
  ];
  const occurrences = listNearestOccurrences(rows, now, await createExpander(connection));
  return {
    upcoming: occurrences.filter(({ end }) => end > now).slice(0, limit),
    past: occurrences
      .filter(({ end }) => end <= now)
      .reverse()
      .slice(0, limit),
  };
}

/** Returns the soonest `{objectId, time, occurrence}` after `now`, with one entry per object and time. */
export async function listReminders(connection, now, limit) {
  const expand = await createExpander(connection);
  // An alarm can follow the end of its event.
  const from = now - DAY_MS;
  let reminders = [];
  for (const lookaheadMs of REMINDER_LOOKAHEADS_MS) {
    const to = now + lookaheadMs;
    const rows = await listSeriesRows(connection, from, `${STARTS_BEFORE} + reminder_lead_ms`, [to]);
    reminders = rows.flatMap(({ objectId, series, reminderLeadMs }) => {
      const occurrences = expand(series, from, to + reminderLeadMs)
        .filter(isActive)
        .sort(compareOccurrences);
      return listAlarmTimes(occurrences, now, to).map((reminder) => ({ ...reminder, objectId }));
    });
    if (reminders.length >= limit) break;
  }
  return reminders.sort((first, second) => first.time - second.time).slice(0, limit);
}
