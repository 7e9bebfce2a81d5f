import { parseBirthday } from './birthdays';
import { readPostalAddress } from './postalAddresses';
import { filterProperties, getValue, parseProperties, splitComponents, unescapeText } from './properties';

/**
 * @typedef {object} ContactEntry An address, a phone number or a similar value of which a contact has several.
 * @property {string} value
 * @property {string} label One of STANDARD_LABELS, the user's own text, or ''.
 * @property {Record<string, string>} [parts] Of a postal address.
 * @property {string} [source] The content line that the entry was read from.
 */

/** TYPE values in order of precedence: a fax at work is a fax. */
export const STANDARD_LABELS = ['fax', 'pager', 'cell', 'work', 'home', 'main', 'other'];

/** The base64 form of each raster format's signature. An SVG could refer to a remote resource. */
const PHOTO_SIGNATURES = { '/9j/': 'jpeg', iVBORw: 'png', R0lGOD: 'gif', UklGR: 'webp' };

const readComponents = (value) => splitComponents(value).map(unescapeText);
const joinParts = (parts, separator) => parts.filter(Boolean).join(separator);

export function findLabelProperty(properties, { parameters: { group } }) {
  return (
    group && properties.find(({ name, parameters }) => name === 'x-ablabel' && parameters.group === group)
  );
}

function readLabel(properties, property) {
  // Apple writes its built-in labels as _$!<Home>!$_.
  const customLabel = unescapeText(findLabelProperty(properties, property)?.value ?? '').replace(
    /^_\$!<(.*)>!\$_$/,
    '$1',
  );
  const types = (customLabel || String(property.parameters.type ?? '')).toLowerCase().split(',');
  return STANDARD_LABELS.find((label) => types.includes(label)) ?? customLabel;
}

function readEntryValue({ name, value }) {
  if (name === 'adr') return readPostalAddress(value);
  const text = unescapeText(value);
  // vCard 4.0 prefers a URI as the value of TEL (RFC 6350, section 6.4.1).
  return { value: name === 'url' ? text : text.replace(/^(tel|mailto):/i, '') };
}

/** @returns {ContactEntry[]} */
export function readEntries(properties, name) {
  return filterProperties(properties, name)
    .map((property) => ({
      ...readEntryValue(property),
      label: readLabel(properties, property),
      source: property.source,
    }))
    .filter(({ value }) => value !== '');
}

function readName(properties) {
  const [family, given, middle, prefix, suffix] = readComponents(getValue(properties, 'n'));
  const structuredName = joinParts([prefix, given, middle, family, suffix], ' ').replaceAll(',', ' ');
  return (unescapeText(getValue(properties, 'fn')) || structuredName).replace(/[ \t\n]+/g, ' ');
}

/** Returns a data URI. A photo that is only a URL is never loaded, because that would reveal the user's address. */
function readPhotoUri({ value }) {
  const base64 = value.replace(/^data:[^,]*,|\s/gi, '');
  const signature = Object.keys(PHOTO_SIGNATURES).find((candidate) => base64.startsWith(candidate));
  return signature && `data:image/${PHOTO_SIGNATURES[signature]};base64,${base64}`;
}

export function readContact(properties) {
  return {
    uid: getValue(properties, 'uid').trim() || null,
    name: readName(properties),
    organization: readComponents(getValue(properties, 'org'))[0],
    jobTitle: unescapeText(getValue(properties, 'title')),
    emails: readEntries(properties, 'email'),
    phones: readEntries(properties, 'tel'),
    postalAddresses: readEntries(properties, 'adr'),
    urls: readEntries(properties, 'url'),
    birthday: parseBirthday(getValue(properties, 'bday')),
    notes: joinParts(
      filterProperties(properties, 'note').map(({ value }) => unescapeText(value)),
      '\n\n',
    ),
    photoUri: filterProperties(properties, 'photo').map(readPhotoUri).find(Boolean) ?? null,
  };
}

/** Reads a vCard of version 2.1, 3.0 or 4.0. Throws when `text` is malformed. */
export function parseContact(text) {
  return readContact(parseProperties(text));
}

/** Returns the text under which a contact is listed, which is '' only for an empty card. */
export function getContactTitle({ name, organization, emails, phones }) {
  return name || organization || emails[0]?.value || phones[0]?.value || '';
}
