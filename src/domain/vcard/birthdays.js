/** A birthday is `{year, month, day}`, where `year` is null when it is unknown. */
import { createProperty } from './properties';

/** Stands in for an unknown year where a whole date is needed. */
export const LEAP_YEAR = 2000;
// vCard 3.0 has no date without a year. Apple writes this year instead, and other clients follow.
const OMITTED_YEAR = 1604;

/** Parses the value of BDAY, or a YYYY-MM-DD date. Returns null for any other text. */
export function parseBirthday(value) {
  const [, year, month, day] = /^(\d{4}|--)-?(0[1-9]|1[0-2])-?([0-3]\d)/.exec(value) ?? [];
  if (!day) return null;
  return {
    year: year === '--' || Number(year) === OMITTED_YEAR ? null : Number(year),
    month: Number(month),
    day: Number(day),
  };
}

/** Returns YYYY-MM-DD. */
export function formatBirthdayDate({ year, month, day }) {
  const padDigits = (number, length) => String(number).padStart(length, '0');
  return `${padDigits(year ?? OMITTED_YEAR, 4)}-${padDigits(month, 2)}-${padDigits(day, 2)}`;
}

export function isSameBirthday(first, second) {
  return ['year', 'month', 'day'].every((part) => first?.[part] === second?.[part]);
}

export function createBirthdayProperty(birthday, isVersion4) {
  const date = formatBirthdayDate(birthday);
  const hasYear = birthday.year !== null;
  if (!isVersion4) return createProperty(hasYear ? 'BDAY' : `BDAY;X-APPLE-OMIT-YEAR=${OMITTED_YEAR}`, date);
  // RFC 6350, section 4.3.1.
  const digits = date.replaceAll('-', '');
  return createProperty('BDAY', hasYear ? digits : `--${digits.slice(4)}`);
}
