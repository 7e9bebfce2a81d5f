/** Reads and writes VTIMEZONE components (RFC 5545 section 3.6.5). Offsets are milliseconds east of UTC. */
import { createComponent } from './components';
import { getProperties, getText } from './properties';
import { getRules } from './recurrenceRules';
import { expandRule, findLastInstance } from './ruleExpansion';
import { DAY_MS, floorToUnit, formatWallTime, HOUR_MS, MINUTE_MS, parseWallTime } from './wallTime';
import { tz } from './zoneTables';
import { groupBy } from '../arrays';

// Longer than the time between two instances of a yearly rule.
const WINDOW_MS = 400 * DAY_MS;
const WRITTEN_PERIOD_MS = 20 * 365 * DAY_MS;

const transitionCaches = new WeakMap();

/** Returns the first offset in `text`, such as "+0530" or "-5:00", or null. */
export function parseOffset(text) {
  const [, sign, hours, minutes = 0] = /([+-])(\d\d?)[:.]?(\d\d)?/.exec(text) ?? [];
  return sign ? Number(`${sign}1`) * (hours * HOUR_MS + minutes * MINUTE_MS) : null;
}

function readObservance(component) {
  const start = parseWallTime(getText(component, 'DTSTART'))?.wallTime;
  const offset = parseOffset(getText(component, 'TZOFFSETTO'));
  if (start === undefined || offset === null) return [];
  const previousOffset = parseOffset(getText(component, 'TZOFFSETFROM')) ?? offset;
  const dates = getProperties(component, 'RDATE')
    .flatMap(({ value }) => value.split(','))
    .flatMap((value) => parseWallTime(value)?.wallTime ?? []);
  const rules = getRules(component)
    .filter(({ freq }) => freq === 'YEARLY')
    // Exporters disagree on the zone of UNTIL. Transitions are a year apart, so a day of tolerance is safe.
    .map((rule) => ({
      ...rule,
      end: rule.until ? rule.until.wallTime + DAY_MS : findLastInstance(rule, start),
    }));
  return { start, offset, previousOffset, dates, rules };
}

export function readObservances(definition) {
  return definition.children.flatMap(readObservance);
}

function listTransitions(observances, windowStart) {
  return observances
    .flatMap(({ start, offset, previousOffset, dates, rules }) => {
      const instances = rules.flatMap((rule) => {
        const end = Math.min(rule.end, windowStart + WINDOW_MS + DAY_MS);
        return expandRule(rule, start, end - 2 * WINDOW_MS, end);
      });
      return [start, ...dates, ...instances].map((time) => ({
        instant: time - previousOffset,
        offset,
        previousOffset,
      }));
    })
    .sort((first, second) => first.instant - second.instant);
}

export function getObservedOffset(observances, instant) {
  if (!transitionCaches.has(observances)) transitionCaches.set(observances, new Map());
  const cache = transitionCaches.get(observances);
  const windowStart = floorToUnit(instant, WINDOW_MS);
  if (!cache.has(windowStart)) cache.set(windowStart, listTransitions(observances, windowStart));
  const transitions = cache.get(windowStart);
  return (
    transitions.findLast((transition) => transition.instant <= instant)?.offset ??
    transitions[0].previousOffset
  );
}

/** Builds the VTIMEZONE of the IANA zone `name` for an event that starts at `instant`. */
export function createZoneDefinition(name, instant) {
  const firstInstant = floorToUnit(instant - WINDOW_MS, DAY_MS);
  const changes = tz
    .zone(name)
    .untils.filter((time) => time > firstInstant && time < instant + WRITTEN_PERIOD_MS);
  const transitions = [firstInstant, ...changes].map((time) => {
    const before = tz(time - 1, name);
    const after = tz(time, name);
    return {
      kind: after.isDST() ? 'DAYLIGHT' : 'STANDARD',
      onset: formatWallTime(time + before.utcOffset() * MINUTE_MS),
      offsetLines: [`TZOFFSETFROM:${before.format('ZZ')}`, `TZOFFSETTO:${after.format('ZZ')}`],
    };
  });
  const observances = [...groupBy(transitions, ({ offsetLines }) => offsetLines.join()).values()].map(
    (group) => {
      const [{ kind, onset, offsetLines }] = group;
      return createComponent(kind, [
        `DTSTART:${onset}`,
        ...offsetLines,
        ...group.map((entry) => `RDATE:${entry.onset}`),
      ]);
    },
  );
  return createComponent('VTIMEZONE', [`TZID:${name}`], observances);
}
