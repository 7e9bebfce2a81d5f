/**
 * A wall time is a clock reading without a zone, stored as the epoch milliseconds of the same reading in UTC.
 * Every wall day has 24 hours, so date arithmetic on wall times is plain addition.
 */
export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const WEEK_MS = 7 * DAY_MS;
/** A year has four digits. */
export const MAX_WALL_TIME = Date.UTC(10_000, 0) - SECOND_MS;

// Also accepts the separators of ISO 8601 and omitted seconds, which some exporters write.
const VALUE_PATTERN = /^(\d{4})-?(\d\d)-?(\d\d)(?:[T ](\d\d):?(\d\d)(?::?(\d\d))?(?:\.\d+)?)?(Z)?$/i;

export function floorToUnit(wallTime, unitMs) {
  return Math.floor(wallTime / unitMs) * unitMs;
}

/** Parses a DATE or DATE-TIME value. Returns `{wallTime, isDate, isUtc}`, or null when `value` is invalid. */
export function parseWallTime(value) {
  const match = VALUE_PATTERN.exec(value.trim());
  if (!match) return null;
  const [year, month, day, hour, minute, second] = match.slice(1, 7).map((digits) => Number(digits ?? 0));
  const date = new Date(Date.UTC(year, month - 1, day));
  if (date.getUTCMonth() !== month - 1 || hour > 24 || minute > 59 || second > 60) return null;
  const wallTime = date.getTime() + hour * HOUR_MS + minute * MINUTE_MS + second * SECOND_MS;
  const isDate = match[4] === undefined;
  return { wallTime, isDate, isUtc: !isDate && match[7] !== undefined };
}

export function formatWallTime(wallTime, isDate = false) {
  return new Date(Math.min(wallTime, MAX_WALL_TIME))
    .toISOString()
    .replace(/[-:]/g, '')
    .slice(0, isDate ? 8 : 15);
}

/** Returns the date of `wallTime` as YYYY-MM-DD. */
export function formatIsoDate(wallTime) {
  return new Date(wallTime).toISOString().slice(0, 10);
}
