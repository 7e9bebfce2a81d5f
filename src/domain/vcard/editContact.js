import { createBirthdayProperty, isSameBirthday } from './birthdays';
import { EMPTY_ADDRESS_PARTS, formatPostalAddress } from './postalAddresses';
import {
  createProperty,
  escapeText,
  filterProperties,
  formatProperties,
  getValue,
  parseProperties,
  setValue,
  splitComponents,
} from './properties';
import { findLabelProperty, readEntries, STANDARD_LABELS } from './readContact';

export const EMPTY_CONTACT = {
  name: '',
  organization: '',
  jobTitle: '',
  emails: [],
  phones: [],
  postalAddresses: [],
  urls: [],
  birthday: null,
  notes: '',
  photoUri: null,
};

/** Returns the value of N for `name`. Components of `previousValue` that `name` still contains keep their role. */
function buildStructuredName(name, previousValue) {
  const [family, given, , prefix, suffix] = splitComponents(previousValue);
  const words = escapeText(name).split(' ');
  const takeLeading = (part) =>
    part && `${words.join(' ')} `.startsWith(`${part} `)
      ? words.splice(0, part.split(' ').length).join(' ')
      : '';
  const takeTrailing = (part) =>
    part && ` ${words.join(' ')}`.endsWith(` ${part}`) ? words.splice(-part.split(' ').length).join(' ') : '';

  const affixes = [takeLeading(prefix), takeTrailing(suffix)];
  const keptFamily = takeTrailing(family) || takeLeading(family);
  const newGiven = takeLeading(given) || words.shift();
  const newFamily = keptFamily || words.pop();
  return [newFamily, newGiven, words.join(' '), ...affixes].join(';');
}

/** Replaces the TYPE values that are labels, and keeps others such as PREF. */
function relabelHead(head, label) {
  const unlabeledHead = head.replace(/;TYPE=("[^"]*"|[^;]*)/gi, (_, types) => {
    const keptTypes = types
      .split(/[",]/)
      .filter((type) => type && !STANDARD_LABELS.includes(type.toLowerCase()));
    return keptTypes.length > 0 ? `;TYPE=${keptTypes}` : '';
  });
  return STANDARD_LABELS.includes(label) ? `${unlabeledHead};TYPE=${label.toUpperCase()}` : unlabeledHead;
}

function formatEntryValue(name, { value, parts }, previousValue) {
  if (name === 'adr') return formatPostalAddress(parts, previousValue);
  // A URI is not text, so it has no backslash escapes (RFC 6350, section 6.7.8).
  return name === 'url' ? value.replace(/\s/g, encodeURIComponent) : escapeText(value);
}

/** `previous` is the `head`, `value` and `label` of the property that the new one replaces. */
function buildEntryProperty(name, entry, previous = { head: name.toUpperCase(), value: '' }) {
  // The user types text, which need not be a valid tel: URI.
  const textHead = previous.head.replace(/;VALUE=uri/i, '');
  const head = entry.label === previous.label ? textHead : relabelHead(textHead, entry.label);
  return createProperty(head, formatEntryValue(name, entry, previous.value));
}

function isSameEntry(first, second) {
  const hasSameParts = Object.keys(EMPTY_ADDRESS_PARTS).every(
    (part) => first.parts?.[part] === second.parts?.[part],
  );
  return hasSameParts && first.value === second.value && first.label === second.label;
}

/** Changes the property of `previousEntry`, or removes it when `entry` is undefined. */
function replaceEntry(properties, name, previousEntry, entry) {
  // A sync may have reformatted or removed the line while the editor was open.
  const storedEntries = readEntries(properties, name);
  const storedEntry =
    storedEntries.find(({ source }) => source === previousEntry.source) ??
    storedEntries.find(({ value }) => value === previousEntry.value);
  if (!storedEntry) return entry ? [...properties, buildEntryProperty(name, entry)] : properties;

  const target = properties.find(({ source }) => source === storedEntry.source);
  const obsoleteLabel = entry?.label !== previousEntry.label && findLabelProperty(properties, target);
  const replacements = entry
    ? [buildEntryProperty(name, entry, { ...target, label: previousEntry.label })]
    : [];
  return properties
    .filter((property) => property !== obsoleteLabel)
    .flatMap((property) => (property === target ? replacements : property));
}

function patchEntries(properties, name, entries, previousEntries) {
  const unmatchedEntries = [...entries];
  let result = properties;
  for (const previousEntry of previousEntries) {
    const index = unmatchedEntries.findIndex(({ source }) => source === previousEntry.source);
    const [entry] = index === -1 ? [] : unmatchedEntries.splice(index, 1);
    if (!entry || !isSameEntry(entry, previousEntry)) {
      result = replaceEntry(result, name, previousEntry, entry);
    }
  }
  return [...result, ...unmatchedEntries.map((entry) => buildEntryProperty(name, entry))];
}

function createPhotoProperty(photoUri, isVersion4) {
  if (isVersion4) return createProperty('PHOTO', photoUri);
  const [, format, base64] = /^data:image\/(\w+);base64,(.*)/.exec(photoUri);
  return createProperty(`PHOTO;ENCODING=b;TYPE=${format.toUpperCase()}`, base64);
}

/** Replaces the properties `name` with one for `value` in the card's version, or removes them for null. */
function replaceProperties(properties, name, value, createVersionedProperty) {
  const otherProperties = properties.filter((property) => property.name !== name);
  if (value === null) return otherProperties;
  return [
    ...otherProperties,
    createVersionedProperty(value, getValue(properties, 'version').trim() === '4.0'),
  ];
}

const FIELD_PATCHERS = {
  name(properties, name) {
    const structuredName = buildStructuredName(name, getValue(properties, 'n'));
    return setValue(setValue(properties, 'n', structuredName), 'fn', escapeText(name));
  },
  organization(properties, organization) {
    const [, ...units] = splitComponents(getValue(properties, 'org'));
    return setValue(properties, 'org', [escapeText(organization), ...units].join(';'));
  },
  jobTitle: (properties, jobTitle) => setValue(properties, 'title', escapeText(jobTitle)),
  emails: (properties, emails, previousEmails) => patchEntries(properties, 'email', emails, previousEmails),
  phones: (properties, phones, previousPhones) => patchEntries(properties, 'tel', phones, previousPhones),
  postalAddresses: (properties, addresses, previousAddresses) =>
    patchEntries(properties, 'adr', addresses, previousAddresses),
  urls: (properties, urls, previousUrls) => patchEntries(properties, 'url', urls, previousUrls),
  birthday: (properties, birthday, previousBirthday) =>
    isSameBirthday(birthday, previousBirthday)
      ? properties
      : replaceProperties(properties, 'bday', birthday, createBirthdayProperty),
  photoUri: (properties, photoUri) => replaceProperties(properties, 'photo', photoUri, createPhotoProperty),
  notes(properties, notes) {
    // The editor shows all NOTE properties as one text.
    const [, ...mergedNotes] = filterProperties(properties, 'note');
    return setValue(
      properties.filter((property) => !mergedNotes.includes(property)),
      'note',
      escapeText(notes),
    );
  },
};

/** Writes to `text` the fields in which `values` differs from `previousValues`. Without any it returns `text`. */
export function patchContact(text, previousValues, values, now = new Date()) {
  const originalProperties = parseProperties(text);
  let properties = originalProperties;
  for (const [field, patchField] of Object.entries(FIELD_PATCHERS)) {
    if (values[field] !== previousValues[field])
      properties = patchField(properties, values[field], previousValues[field]);
  }
  if (formatProperties(properties) === formatProperties(originalProperties)) return text;

  const revision = createProperty('REV', now.toISOString().replace(/[-:]|\.\d+/g, ''));
  return formatProperties([...properties.filter(({ name }) => name !== 'rev'), revision]);
}

/** Returns a vCard 3.0, the version that every CardDAV server accepts (RFC 6352, section 3). */
export function createContactText(uid, values) {
  const properties = [
    createProperty('VERSION', '3.0'),
    createProperty('UID', uid),
    createProperty('N', ';;;;'),
    createProperty('FN', ''),
  ];
  return patchContact(formatProperties(properties), EMPTY_CONTACT, { ...EMPTY_CONTACT, ...values });
}
