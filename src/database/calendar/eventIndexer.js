import { createOccurrence, getSeriesSpan } from '../../domain/calendar/occurrences';
import { getAttendees, getOrganizer } from '../../domain/calendar/participants';
import { isRecurring, listEvents, readSeries } from '../../domain/calendar/series';
import { buildSearchText } from '../../domain/collections/searchText';
import { getChildren, parseCalendar } from '../../domain/icalendar/components';
import { getText, getUid } from '../../domain/icalendar/properties';
import { MINUTE_MS } from '../../domain/icalendar/wallTime';

const SEARCHED_PROPERTIES = ['SUMMARY', 'LOCATION', 'DESCRIPTION'];

function getPlainSpan(series) {
  const [event] = listEvents(series);
  if (isRecurring(series) || event.isCancelled || event.declinedBy.length > 0) return null;
  const { wallTime, zone } = event.start;
  if (!zone) return [wallTime, wallTime + event.duration.wallMs + event.duration.exactMs, true];
  const { start, end } = createOccurrence(event, wallTime);
  return [start, end, false];
}

function parseText(text) {
  const calendar = parseCalendar(text);
  const series = readSeries(calendar);
  const components = getChildren(calendar, 'VEVENT');
  const participants = components.flatMap((component) =>
    [getOrganizer(component) ?? [], getAttendees(component)].flat(),
  );
  const searchedTexts = [
    ...components.flatMap((component) => SEARCHED_PROPERTIES.map((name) => getText(component, name))),
    ...participants.flatMap(({ name, email }) => [name, email]),
  ];
  const alarms = listEvents(series).flatMap((event) => event.alarms);
  return {
    uid: getUid(components[0]) || null,
    ...getSeriesSpan(series),
    reminderLeadMs: alarms.reduce(
      (maximum, { minutes }) => Math.max(maximum ?? 0, minutes * MINUTE_MS),
      null,
    ),
    plainSpan: getPlainSpan(series),
    participants: [...new Set(participants.map(({ email }) => email))],
    searchText: buildSearchText([...new Set(searchedTexts)]),
    series,
  };
}

function insertRows(connection, entries) {
  return connection.run(
    `INSERT INTO event_series (object_id, first_start, last_end, reminder_lead_ms, plain_span_json,
       participants_json, search_text, series_json)
     SELECT value ->> 'objectId', value ->> 'firstStart', value ->> 'lastEnd', value ->> 'reminderLeadMs',
       value ->> 'plainSpan', value ->> 'participants', value ->> 'searchText', value ->> 'series'
     FROM json_each(?)`,
    [entries],
  );
}

/** @type {import('../collections/indexers').Indexer} */
export const EVENT_INDEXER = { table: 'event_series', parseText, insertRows };
