/** Operations that iCalendar and vCard text have in common. */
import ICAL from 'ical.js';

/** Servers add or rewrite these when they store an object. */
const SERVER_MANAGED_NAMES = new Set([
  'vtimezone',
  'prodid',
  'version',
  'calscale',
  'rev',
  'dtstamp',
  'created',
  'last-modified',
  'sequence',
  'schedule-status',
]);

const HASH_MULTIPLIERS = [0x01000193, 0x5bd1e995, 0x9e3779b1];

/** Returns a UID that depends only on `text`, so that a second import of the same file adds nothing. */
export function deriveUid(text) {
  const hashes = HASH_MULTIPLIERS.map((multiplier) => {
    let hash = text.length;
    for (let index = 0; index < text.length; index += 1) {
      hash = Math.imul(hash ^ (hash >>> 15) ^ text.charCodeAt(index), multiplier);
    }
    return (hash >>> 0).toString(16).padStart(8, '0');
  });
  return `import-${hashes.join('')}`;
}

const isUserContent = ([name]) => !SERVER_MANAGED_NAMES.has(name);

function canonicalizeValue(type, value) {
  if (type === 'recur') return Object.entries(value).sort();
  return type === 'duration' ? ICAL.Duration.fromString(value).toSeconds() : value;
}

function canonicalizeProperty([name, parameters, type, ...values]) {
  const canonicalParameters = Object.entries(parameters)
    .filter(isUserContent)
    .map(([key, value]) => `${key}=${String(value).toLowerCase().split(',').sort()}`);
  // Servers differ in what they escape, and pad structured values with empty components.
  const canonicalValues = values.map((value) => canonicalizeValue(type, value));
  return `${name};${canonicalParameters.sort()}:${String(canonicalValues).replace(/\\|,+$/g, '')}`;
}

function canonicalizeComponent([name, properties, components]) {
  return JSON.stringify([
    name,
    properties.filter(isUserContent).map(canonicalizeProperty).sort(),
    components.filter(isUserContent).map(canonicalizeComponent).sort(),
  ]);
}

/** Returns true when two texts differ only as much as a server's reserialization explains. */
export function hasSameContent(firstText, secondText) {
  if (firstText === secondText) return true;
  try {
    return canonicalizeComponent(ICAL.parse(firstText)) === canonicalizeComponent(ICAL.parse(secondText));
  } catch {
    return false;
  }
}
