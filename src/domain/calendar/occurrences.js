import { listEvents } from './series';
import { expandRule } from '../icalendar/ruleExpansion';
import { DAY_MS } from '../icalendar/wallTime';
import { convertToInstant } from '../icalendar/zones';

/**
 * @typedef {object} Occurrence
 * @property {import('./series').Event} event
 * @property {number} recurrenceId
 * @property {number} start An instant; the device's midnight for an all-day event.
 * @property {number} end Exclusive.
 * @property {boolean} isAllDay
 */

// The longest covers a series on 29 February.
const SEARCH_DISTANCES_MS = [8, 62, 1500].map((dayCount) => dayCount * DAY_MS);

const getLength = ({ wallMs, exactMs }) => wallMs + exactMs;

/** @returns {Occurrence} */
export function createOccurrence(
  event,
  recurrenceId,
  wallTime = event.start.wallTime,
  duration = event.duration,
) {
  const { zone, isDate } = event.start;
  const start = convertToInstant(wallTime, zone);
  const end = convertToInstant(wallTime + duration.wallMs, zone) + duration.exactMs;
  // A start in the hour that DST skips moves forward, possibly beyond the end.
  return {
    event,
    recurrenceId,
    start,
    end: end > start ? end : start + getLength(duration),
    isAllDay: isDate,
  };
}

/** `to` is exclusive. An occurrence without a duration overlaps the range that contains its start. */
export function overlapsRange({ start, end }, from, to) {
  return start < to && (end > from || start >= from);
}

/** Splits the recurrence ids among the master and the overrides with RANGE=THISANDFUTURE. */
function listSegments({ master, overrides }) {
  if (!master) return [];
  const rangeOverrides = overrides.filter(({ isRange }) => isRange);
  return [master, ...rangeOverrides].map((event, index) => ({
    event,
    firstId: event.recurrenceId ?? -Infinity,
    lastId: (rangeOverrides[index]?.recurrenceId ?? Infinity) - 1,
    shiftMs: event === master ? 0 : event.start.wallTime - event.recurrenceId,
  }));
}

/** Returns a Map from recurrence id to the duration of an RDATE period, if any. */
function collectInstances({ master, rules, addedInstances }, firstId, lastId) {
  const start = master.start.wallTime;
  const instances = new Map();
  // RFC 5545 section 3.8.5.3: DTSTART is the first instance, also when the rule does not match it.
  const hasFirstInstance = rules.length === 0 || rules.some(({ end }) => end >= start);
  if (hasFirstInstance && start >= firstId && start <= lastId) instances.set(start, undefined);
  for (const rule of rules) {
    for (const id of expandRule(rule, start, firstId, Math.min(lastId, rule.end)))
      instances.set(id, undefined);
  }
  for (const { recurrenceId, duration } of addedInstances) {
    if (recurrenceId >= firstId && recurrenceId <= lastId) instances.set(recurrenceId, duration);
  }
  return instances;
}

/** Lists, unordered, the occurrences of a Series that overlap the range of instants from `from` to `to`. */
export function expandSeries(series, from, to) {
  const skippedIds = new Set(series.excludedIds);
  const occurrences = series.overrides
    .filter(({ recurrenceId }) => !skippedIds.has(recurrenceId))
    .map((override) => createOccurrence(override, override.recurrenceId));
  series.overrides.forEach(({ recurrenceId }) => skippedIds.add(recurrenceId));

  for (const { event, firstId, lastId, shiftMs } of listSegments(series)) {
    const lengthMs = [event, ...series.addedInstances].reduce(
      (maximum, { duration }) => Math.max(maximum, duration ? getLength(duration) : 0),
      0,
    );
    // A wall time is less than a day away from its instant.
    const instances = collectInstances(
      series,
      Math.max(firstId, from - DAY_MS - lengthMs - shiftMs),
      Math.min(lastId, to + DAY_MS - shiftMs),
    );
    instances.forEach((duration, id) => {
      if (!skippedIds.has(id)) occurrences.push(createOccurrence(event, id, id + shiftMs, duration));
    });
  }
  return occurrences.filter((occurrence) => overlapsRange(occurrence, from, to));
}

/**
 * Returns the first occurrence that ends after `now`, or else the last one, or undefined. `expand` is a function
 * like `expandSeries`. The range grows in steps, so that a daily series is not expanded for years.
 */
export function findNearestOccurrence(series, now, expand) {
  const { firstStart, lastEnd } = getSeriesSpan(series);
  const origin = Math.min(Math.max(now, firstStart - DAY_MS), lastEnd + DAY_MS);
  for (const distanceMs of SEARCH_DISTANCES_MS) {
    const [next] = expand(series, origin, origin + distanceMs).sort(compareOccurrences);
    if (next) return next;
  }
  for (const distanceMs of SEARCH_DISTANCES_MS) {
    const last = expand(series, origin - distanceMs, origin)
      .sort(compareOccurrences)
      .at(-1);
    if (last) return last;
  }
  return undefined;
}

/** Returns the occurrence of `recurrenceId`, or null when the series no longer has it. */
export function findOccurrence(series, recurrenceId) {
  if (series.excludedIds.includes(recurrenceId)) return null;
  const override = series.overrides.find((event) => event.recurrenceId === recurrenceId);
  if (override) return createOccurrence(override, recurrenceId);
  const segment = listSegments(series).find(({ lastId }) => recurrenceId <= lastId);
  const instances = segment && collectInstances(series, recurrenceId, recurrenceId);
  if (!instances?.has(recurrenceId)) return null;
  return createOccurrence(
    segment.event,
    recurrenceId,
    recurrenceId + segment.shiftMs,
    instances.get(recurrenceId),
  );
}

/** Returns the first id from `firstId` on that inherits from the RANGE=THISANDFUTURE override covering it, if any. */
export function findInheritingInstance(series, firstId) {
  const segment = listSegments(series).find(({ lastId }) => firstId <= lastId);
  if (!segment?.event.isRange) return undefined;
  const skippedIds = new Set([
    ...series.excludedIds,
    ...series.overrides.map(({ recurrenceId }) => recurrenceId),
  ]);
  return [...collectInstances(series, firstId, segment.lastId).keys()]
    .sort((first, second) => first - second)
    .find((id) => !skippedIds.has(id));
}

/** Returns the wall times between which all occurrences of the series lie. */
export function getSeriesSpan(series) {
  const spans = listEvents(series).map(({ start, duration }) => [start.wallTime, duration]);
  for (const { event, shiftMs } of listSegments(series)) {
    series.rules.forEach(({ end }) => spans.push([end + shiftMs, event.duration]));
    series.addedInstances.forEach(({ recurrenceId, duration }) =>
      spans.push([recurrenceId + shiftMs, duration ?? event.duration]),
    );
  }
  return {
    firstStart: spans.reduce((minimum, [start]) => Math.min(minimum, start), Infinity),
    lastEnd: spans.reduce(
      (maximum, [start, duration]) => Math.max(maximum, start + getLength(duration)),
      -Infinity,
    ),
  };
}

/** Orders by start, with all-day and longer occurrences first. */
export function compareOccurrences(first, second) {
  return first.start - second.start || second.isAllDay - first.isAllDay || second.end - first.end;
}
