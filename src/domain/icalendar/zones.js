/** Time zones as plain data. Offsets come from moment-timezone's tables, so they do not depend on Intl. */
import { WINDOWS_TO_IANA_MAP } from 'windows-iana';

import { getChildren } from './components';
import { getText } from './properties';
import { DAY_MS, MINUTE_MS } from './wallTime';
import { getObservedOffset, parseOffset, readObservances } from './zoneDefinitions';
import { tz } from './zoneTables';

/**
 * @typedef {object | null} Zone Null is the zone of dates and floating times: that of the device.
 * @property {string} [id] The TZID. UTC has none.
 * @property {string} [name] An IANA name. A zone has this, `observances` or a fixed `offset`.
 * @property {object[]} [observances]
 * @property {number} [offset]
 */

export const UTC_ZONE = { offset: 0 };

const WORLD_TERRITORY = '001';
const IANA_NAMES_BY_WINDOWS_NAME = new Map(
  WINDOWS_TO_IANA_MAP.filter(({ territory }) => territory === WORLD_TERRITORY).map(
    ({ windowsName, iana }) => [windowsName.toLowerCase(), iana[0]],
  ),
);
const IANA_NAMES_BY_CITY = new Map(
  tz
    .names()
    .filter((name) => name.includes('/') && !name.startsWith('Etc/'))
    .map((name) => [name.split('/').at(-1).replaceAll('_', ' ').toLowerCase(), name]),
);

export function getDeviceZone() {
  const name = tz.guess(true);
  return { id: name, name };
}

export function findZoneDefinition(calendar, id) {
  return getChildren(calendar, 'VTIMEZONE').find((definition) => getText(definition, 'TZID').trim() === id);
}

/** Finds a city or US region in ids like "/vendor.example/Europe/Berlin" and "(UTC-05:00) Eastern Time". */
function findNameByCity(id) {
  const phrases = id
    .toLowerCase()
    .replaceAll('_', ' ')
    .split(/[/(),;]/);
  return phrases.map((phrase) => IANA_NAMES_BY_CITY.get(phrase.trim().replace(/ time$/, ''))).find(Boolean);
}

/** Resolves a TZID. A known name wins over the VTIMEZONE of `calendar`, which is often partial or outdated. */
export function resolveZone(id, calendar) {
  const knownName = IANA_NAMES_BY_WINDOWS_NAME.get(id.toLowerCase()) ?? id;
  if (tz.zone(knownName)) return { id, name: knownName };
  const definition = findZoneDefinition(calendar, id);
  const observances = definition ? readObservances(definition) : [];
  if (observances.length > 0) return { id, observances };
  const name = findNameByCity(id);
  if (name) return { id, name };
  const offset = /^[+-]|UTC|GMT/i.test(id) ? (parseOffset(id) ?? 0) : null;
  return offset === null ? null : { id, offset };
}

// tz.zone normalizes the name on every call, which takes longer than finding the offset.
const ianaZonesByName = new Map();

function getIanaZone(name) {
  if (!ianaZonesByName.has(name)) ianaZonesByName.set(name, tz.zone(name));
  return ianaZonesByName.get(name);
}

function getOffset(zone, instant) {
  if (zone === null) return -new Date(instant).getTimezoneOffset() * MINUTE_MS;
  if (zone.name) return -Math.round(getIanaZone(zone.name).utcOffset(instant) * MINUTE_MS);
  return zone.observances ? getObservedOffset(zone.observances, instant) : zone.offset;
}

export function convertToWallTime(instant, zone) {
  return instant + getOffset(zone, instant);
}

/** RFC 5545 section 3.3.5: a repeated or skipped wall time has the offset from before the transition. */
export function convertToInstant(wallTime, zone) {
  const earlierOffset = getOffset(zone, wallTime - DAY_MS);
  const offset = getOffset(zone, wallTime - earlierOffset);
  const isAfterTransition = offset !== earlierOffset && getOffset(zone, wallTime - offset) === offset;
  return wallTime - (isAfterTransition ? offset : earlierOffset);
}
