/** Changes the recurrence set of a VCALENDAR, in place. */
import { convertToSpan, patchSpan } from './eventPatches';
import { findInheritingInstance, findOccurrence } from './occurrences';
import { formatRepeat, formatUntilPart, getLastRuleDay } from './repeat';
import { indexEventComponents, readSeries } from './series';
import { cloneComponent } from '../icalendar/components';
import { addProperty, getProperty, removeProperties, setProperties } from '../icalendar/properties';
import { expandRule } from '../icalendar/ruleExpansion';
import { formatTimeProperty, setTime } from '../icalendar/times';
import { DAY_MS, floorToUnit, MAX_WALL_TIME, SECOND_MS } from '../icalendar/wallTime';

const RECURRENCE_NAMES = ['RRULE', 'RDATE', 'EXDATE', 'EXRULE'];
const MAX_ALIGNMENT_MS = 62 * DAY_MS;

/** Returns the span of `event` when it starts at `wallTime`. */
function getSpanAt({ start, duration }, wallTime) {
  return { start: { ...start, wallTime }, wallMs: duration.wallMs + duration.exactMs };
}

function setInstances(master, name, instances, start) {
  const properties = instances.map(({ recurrenceId, duration }) => {
    const property = formatTimeProperty({ ...start, wallTime: recurrenceId });
    if (!duration || start.isDate) return property;
    const seconds = (duration.wallMs + duration.exactMs) / SECOND_MS;
    return { ...property, type: 'period', value: `${property.value}/PT${seconds}S` };
  });
  setProperties(master, name, properties);
}

/** Replaces the COUNT or UNTIL of each rule for which `getEnd` returns a wall time. */
function setRuleEnds(master, rules, start, getEnd) {
  const properties = rules.map((rule) => {
    const end = getEnd(rule);
    if (end === null) return { value: rule.text };
    const parts = rule.text.split(';').filter((part) => part && !/^\s*(COUNT|UNTIL)=/i.test(part));
    return { value: [...parts, formatUntilPart(end, start)].join(';') };
  });
  setProperties(master, 'RRULE', properties);
}

/** Removes the overrides whose recurrence id `isRemoved`, and superseded duplicates, which would reappear. */
export function removeOverrides(calendar, isRemoved) {
  const keptComponents = [...indexEventComponents(calendar)]
    .filter(([recurrenceId]) => recurrenceId === null || !isRemoved(recurrenceId))
    .map(([, component]) => component);
  calendar.children = calendar.children.filter(
    (child) => child.name !== 'VEVENT' || keptComponents.includes(child),
  );
}

/** RFC 5545 section 3.2.13: with `isRange`, the later instances inherit from `override`. */
export function setOverrideRange(override, isRange) {
  const property = getProperty(override, 'RECURRENCE-ID');
  const { range, ...parameters } = property.parameters;
  if (Boolean(range) === isRange) return;
  if (isRange) parameters.range = 'THISANDFUTURE';
  setProperties(override, 'RECURRENCE-ID', [{ ...property, parameters }]);
}

/** Adds a copy of the VEVENT that the instance `recurrenceId` inherits from, including its RANGE parameter. */
function addOverride(calendar, recurrenceId) {
  const componentsById = indexEventComponents(calendar);
  const series = readSeries(calendar);
  const event = findOccurrence(series, recurrenceId)?.event ?? series.master;
  const override = cloneComponent(componentsById.get(event.recurrenceId ?? null));
  const shiftMs = event.isRange ? event.start.wallTime - event.recurrenceId : 0;
  removeProperties(override, RECURRENCE_NAMES);
  setTime(override, 'RECURRENCE-ID', { ...series.master.start, wallTime: recurrenceId });
  patchSpan(calendar, override, getSpanAt(event, recurrenceId + shiftMs));
  calendar.children.push(override);
  return override;
}

/** Repeats the range override that covers `firstId`, so that the instances from there on no longer depend on it. */
function splitRange(calendar, firstId) {
  const recurrenceId = findInheritingInstance(readSeries(calendar), firstId);
  if (recurrenceId !== undefined) addOverride(calendar, recurrenceId);
}

function startsRange(calendar, recurrenceId) {
  return readSeries(calendar).overrides.some(
    (override) => override.isRange && override.recurrenceId === recurrenceId,
  );
}

/** Returns an override that applies to the instance `recurrenceId` and to no other. */
export function ensureOverride(calendar, recurrenceId) {
  if (startsRange(calendar, recurrenceId)) splitRange(calendar, recurrenceId);
  const override = indexEventComponents(calendar).get(recurrenceId) ?? addOverride(calendar, recurrenceId);
  setOverrideRange(override, false);
  return override;
}

export function excludeInstance(calendar, recurrenceId) {
  if (startsRange(calendar, recurrenceId)) splitRange(calendar, recurrenceId);
  const { master } = readSeries(calendar);
  removeOverrides(calendar, (id) => id === recurrenceId);
  if (!master) return;
  const property = formatTimeProperty({ ...master.start, wallTime: recurrenceId });
  addProperty(indexEventComponents(calendar).get(null), 'EXDATE', property);
}

function removeInstances(calendar, isRemoved, getRuleEnd) {
  const { master, rules, addedInstances } = readSeries(calendar);
  const component = indexEventComponents(calendar).get(null);
  removeOverrides(calendar, isRemoved);
  setInstances(
    component,
    'RDATE',
    addedInstances.filter(({ recurrenceId }) => !isRemoved(recurrenceId)),
    master.start,
  );
  setRuleEnds(component, rules, master.start, getRuleEnd);
}

export function endSeriesBefore(calendar, recurrenceId) {
  removeInstances(
    calendar,
    (id) => id >= recurrenceId,
    ({ end }) => Math.min(end, recurrenceId - SECOND_MS),
  );
}

export function startSeriesAt(calendar, recurrenceId) {
  if (!startsRange(calendar, recurrenceId)) splitRange(calendar, recurrenceId);
  removeInstances(
    calendar,
    (id) => id < recurrenceId,
    ({ count, end }) => (count && end < MAX_WALL_TIME ? end : null),
  );
  patchSpan(
    calendar,
    indexEventComponents(calendar).get(null),
    getSpanAt(readSeries(calendar).master, recurrenceId),
  );
}

/** Gives every instance the time of day and duration of `span`, `dayShiftMs` later. Exceptions follow. */
export function moveSeries(calendar, span, dayShiftMs) {
  const { master, rules, addedInstances, excludedIds, overrides } = readSeries(calendar);
  const componentsById = indexEventComponents(calendar);
  const component = componentsById.get(null);
  const timeOfDayMs = span.start.wallTime - floorToUnit(span.start.wallTime, DAY_MS);
  const shiftMs =
    floorToUnit(master.start.wallTime, DAY_MS) + dayShiftMs + timeOfDayMs - master.start.wallTime;
  const moveTime = (wallTime) => ({ ...span.start, wallTime: wallTime + shiftMs });
  const moveInstance = (instance) => ({ ...instance, recurrenceId: instance.recurrenceId + shiftMs });

  patchSpan(calendar, component, { ...span, start: moveTime(master.start.wallTime) });
  setInstances(component, 'RDATE', addedInstances.map(moveInstance), span.start);
  setInstances(
    component,
    'EXDATE',
    excludedIds.map((recurrenceId) => moveInstance({ recurrenceId })),
    span.start,
  );
  setRuleEnds(component, rules, span.start, (rule) =>
    rule.until ? getLastRuleDay(rule, master.start) + dayShiftMs + DAY_MS - SECOND_MS : null,
  );
  for (const { recurrenceId, start } of overrides) {
    const override = componentsById.get(recurrenceId);
    setTime(override, 'RECURRENCE-ID', moveTime(recurrenceId));
    if (start.wallTime === recurrenceId)
      patchSpan(calendar, override, { ...span, start: moveTime(recurrenceId) });
  }
}

/**
 * Replaces the rule with one that matches `patternStart`, by default DTSTART. DTSTART moves to the first day
 * that the rule matches (RFC 5545 section 3.8.5.3).
 */
export function setRepeat(calendar, repeat, patternStart) {
  const component = indexEventComponents(calendar).get(null);
  const { master } = readSeries(calendar);
  const start = master.start.wallTime;
  setProperties(component, 'RRULE', [{ value: formatRepeat(repeat, patternStart ?? master.start) }]);
  const [rule] = readSeries(calendar).rules;
  const [firstInstance] = expandRule(
    { ...rule, interval: 1 },
    start,
    start,
    Math.min(rule.end, start + MAX_ALIGNMENT_MS),
  );
  if (firstInstance > start) patchSpan(calendar, component, getSpanAt(master, firstInstance));
}

/** Makes the series a single event at the times of `values`. */
export function removeRepeat(calendar, values) {
  const component = indexEventComponents(calendar).get(null);
  removeOverrides(calendar, () => true);
  removeProperties(component, RECURRENCE_NAMES);
  patchSpan(calendar, component, convertToSpan(values, readSeries(calendar).master.start));
}
