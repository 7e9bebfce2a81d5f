/**
 * Expands a Rule in wall time (RFC 5545 section 3.3.10). The iterator of ical.js always walks from DTSTART,
 * and never returns for a rule that matches no date. This one starts at the requested range and has a step limit.
 */
import { addImpliedParts, createDayMatcher, getWeekStart } from './ruleDays';
import { DAY_MS, floorToUnit, HOUR_MS, MAX_WALL_TIME, MINUTE_MS, SECOND_MS, WEEK_MS } from './wallTime';

export const MAX_INSTANCES_PER_DAY = 100;
const MAX_STEP_COUNT = 100_000;

const PERIOD_MONTHS = { YEARLY: 12, MONTHLY: 1 };
const PERIOD_MS = {
  WEEKLY: WEEK_MS,
  DAILY: DAY_MS,
  HOURLY: HOUR_MS,
  MINUTELY: MINUTE_MS,
  SECONDLY: SECOND_MS,
};
const TIME_PARTS = [
  { name: 'byhour', unitMs: HOUR_MS, parentMs: DAY_MS },
  { name: 'byminute', unitMs: MINUTE_MS, parentMs: HOUR_MS },
  { name: 'bysecond', unitMs: SECOND_MS, parentMs: MINUTE_MS },
];

function getTimePart(wallTime, { unitMs, parentMs }) {
  return Math.floor((wallTime - floorToUnit(wallTime, parentMs)) / unitMs);
}

function getMonthIndex(wallTime) {
  const date = new Date(wallTime);
  return (date.getUTCFullYear() - 1970) * 12 + date.getUTCMonth();
}

/** Returns the start of the first period of `length` that ends after `position`. The first begins at `origin`. */
function alignToPeriod(position, origin, length, interval) {
  return origin + Math.ceil(Math.floor((position - origin) / length) / interval) * interval * length;
}

/** Returns the range of the rule's first period (a year for YEARLY, and so on) that ends after `wallTime`. */
function findPeriod({ freq, interval, weekStart }, start, wallTime) {
  if (freq in PERIOD_MONTHS) {
    const length = PERIOD_MONTHS[freq];
    const origin = floorToUnit(getMonthIndex(start), length);
    const month = alignToPeriod(getMonthIndex(wallTime), origin, length, interval);
    return [Date.UTC(1970, month), Date.UTC(1970, month + length)];
  }
  const length = PERIOD_MS[freq];
  const origin = freq === 'WEEKLY' ? getWeekStart(start, weekStart) : floorToUnit(start, length);
  const periodStart = alignToPeriod(wallTime, origin, length, interval);
  return [periodStart, periodStart + length];
}

/** Returns the offsets of the instances inside a slot, from the time parts that are finer than `slotMs`. */
function listSlotOffsets(rule, start, slotMs) {
  return TIME_PARTS.filter(({ unitMs }) => unitMs < slotMs).reduce(
    (offsets, part) => {
      const values = rule[part.name] ?? [getTimePart(start, part)];
      return offsets.flatMap((offset) => values.map((value) => offset + value * part.unitMs));
    },
    [0],
  );
}

function selectPositions(positions, slots, offsets) {
  const instanceCount = slots.length * offsets.length;
  const indexes = new Set(
    positions.map((position) => (position > 0 ? position - 1 : instanceCount + position)),
  );
  return [...indexes]
    .filter((index) => index >= 0 && index < instanceCount)
    .sort((first, second) => first - second)
    .map((index) => slots[Math.floor(index / offsets.length)] + offsets[index % offsets.length]);
}

/**
 * Calls `visitInstance` in order for the instances from `from` to `to`, both inclusive. It returns the wall
 * time at which to continue. A slot is a day of a period, or a whole period that is shorter than a day.
 */
function walkInstances(statedRule, start, from, to, visitInstance) {
  const rule = addImpliedParts(statedRule, start);
  const slotMs = Math.min(PERIOD_MS[rule.freq] ?? DAY_MS, DAY_MS);
  const slotOffsets = listSlotOffsets(rule, start, slotMs);
  const limitingParts = TIME_PARTS.filter(({ name, unitMs }) => unitMs >= slotMs && rule[name]);
  const matchesDay = createDayMatcher(rule);
  let cursor = Math.max(from, start);
  let stepCount = 0;

  /** Returns the length of the day, hour, minute or second around `slot` that the rule excludes, if any. */
  function findExcludedUnit(slot) {
    if (!matchesDay(floorToUnit(slot, DAY_MS))) return DAY_MS;
    return limitingParts.find((part) => !rule[part.name].includes(getTimePart(slot, part)))?.unitMs;
  }

  function visitSlot(slot, offsets) {
    const lastInstance = Math.min(slot + offsets.at(-1), to);
    for (const offset of offsets) {
      if (Math.max(cursor, slot + offset) > lastInstance || stepCount >= MAX_STEP_COUNT) return;
      if (slot + offset < cursor) continue;
      stepCount += 1;
      cursor = visitInstance(slot + offset);
    }
  }

  while (cursor <= to && stepCount < MAX_STEP_COUNT) {
    const [periodStart, periodEnd] = findPeriod(rule, start, cursor);
    // BYSETPOS counts within the whole period; otherwise only the requested part of it matters.
    const scanEnd = rule.bysetpos ? periodEnd : Math.min(periodEnd, to + 1);
    let slot = rule.bysetpos ? periodStart : Math.max(periodStart, floorToUnit(cursor, slotMs));
    const slots = [];
    for (; slot < scanEnd; stepCount += 1) {
      const excludedMs = findExcludedUnit(slot);
      if (!excludedMs) slots.push(slot);
      slot = excludedMs ? floorToUnit(slot, excludedMs) + excludedMs : slot + slotMs;
    }
    if (rule.bysetpos)
      selectPositions(rule.bysetpos, slots, slotOffsets).forEach((time) => visitSlot(time, [0]));
    else slots.forEach((matchingSlot) => visitSlot(matchingSlot, slotOffsets));
    cursor = Math.max(cursor, slot);
  }
}

/** Lists the instances from `from` to `to`, both inclusive. The caller applies COUNT and UNTIL through `to`. */
export function expandRule(rule, start, from, to) {
  const instances = [];
  walkInstances(rule, start, from, to, (instance) => {
    instances.push(instance);
    const day = floorToUnit(instance, DAY_MS);
    return instances.at(-MAX_INSTANCES_PER_DAY) >= day ? day + DAY_MS : instance + 1;
  });
  return instances;
}

/** Returns the last instance that COUNT allows, or MAX_WALL_TIME when there is none within the step limit. */
export function findLastInstance(rule, start) {
  let lastInstance = MAX_WALL_TIME;
  let remainingCount = rule.count;
  if (remainingCount === null) return lastInstance;
  walkInstances(rule, start, start, MAX_WALL_TIME, (instance) => {
    remainingCount -= 1;
    if (remainingCount > 0) return instance + 1;
    lastInstance = instance;
    return Infinity;
  });
  return lastInstance;
}
