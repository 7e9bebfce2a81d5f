import { buildContactFormValues, createContactSchema } from './contactForm';
import { createContactText, EMPTY_CONTACT, patchContact } from './editContact';
import { EMPTY_ADDRESS_PARTS } from './postalAddresses';
import { parseContact } from './readContact';
import { buildVCard } from '../../../test/objectTexts';

const LINES = [
  'UID:ada',
  'N:van Dijk;Ada;;Dr.;',
  'FN:Dr. Ada van Dijk',
  'ORG:Studio;Print',
  'EMAIL;type=INTERNET;type=WORK;type=pref:Ada@Example.org',
  'EMAIL:not an address',
  'item1.TEL;X-ID="a;b":555 01',
  'item1.X-ABLabel:Boat',
  'PHOTO;ENCODING=b;TYPE=JPEG:/9j/\r\n 4AAQ',
  'item2.ADR;type=HOME:Box 7;;1 Quay\\nSide door;Bristol;;BS1;UK',
  'URL:https://ada.example/a,b',
  'BDAY;value=date:1985-04-12',
  'CATEGORIES:Club,Work',
  'X-CUSTOM;X-MODE=1:a\\:b',
];
const TEXT = buildVCard(LINES);
const CONTACT = parseContact(TEXT);

/** Edits as the editor does, and leaves out the new REV. */
function applyChanges(changes, latestText = TEXT) {
  const values = createContactSchema(CONTACT).parse({ ...buildContactFormValues(CONTACT, 1), ...changes });
  return patchContact(latestText, CONTACT, values).replace(/REV:\d{8}T\d{6}Z\r\n/, '');
}

test('an untouched form leaves the text identical', () => {
  const values = createContactSchema(CONTACT).parse(buildContactFormValues(CONTACT, 1));

  expect(patchContact(TEXT, CONTACT, values)).toBe(TEXT);
});

test('an edit of the notes leaves every other line intact', () => {
  expect(applyChanges({ notes: 'a; b\nEND:VCARD' })).toBe(buildVCard([...LINES, 'NOTE:a\\; b\\nEND:VCARD']));
});

test('a changed number keeps its group, parameters and label', () => {
  expect(applyChanges({ phones: [{ ...CONTACT.phones[0], value: '555 02' }] })).toBe(
    TEXT.replace('555 01', '555 02'),
  );
});

test('a removed number loses its label too', () => {
  expect(applyChanges({ phones: [] })).toBe(buildVCard(LINES.filter((line) => !line.startsWith('item1'))));
});

test('a changed label keeps the other types', () => {
  const emails = [{ ...CONTACT.emails[0], label: 'home' }, CONTACT.emails[1]];

  expect(applyChanges({ emails })).toContain('EMAIL;TYPE=INTERNET;TYPE=pref;TYPE=HOME:Ada@Example.org');
});

test('a changed company keeps its department', () => {
  expect(applyChanges({ organization: 'Press' })).toBe(TEXT.replace('Studio', 'Press'));
});

test.each([
  ['Dr. Adah van Dijk', 'N:van Dijk;Adah;;Dr.;'],
  ['Ada Mae Byrne', 'N:Byrne;Ada;Mae;;'],
  ['Mum', 'N:;Mum;;;'],
])('renaming to %s writes %s', (name, expectedLine) => {
  expect(applyChanges({ name })).toContain(`${expectedLine}\r\nFN:${name}\r\n`);
});

test.each([
  [{ city: 'Bath' }, 'Box 7;;1 Quay\\nSide door;Bath;;BS1;UK'],
  [{ street: '2 Pier; top' }, ';;2 Pier\\; top;Bristol;;BS1;UK'],
])('changing %j of an address writes %s', (change, expectedValue) => {
  const [address] = CONTACT.postalAddresses;

  const text = applyChanges({ postalAddresses: [{ ...address, parts: { ...address.parts, ...change } }] });

  expect(text).toBe(TEXT.replace(/Box 7.*UK/, expectedValue));
});

test('an address whose fields are all emptied is removed', () => {
  const postalAddresses = [{ ...CONTACT.postalAddresses[0], parts: EMPTY_ADDRESS_PARTS }];

  expect(applyChanges({ postalAddresses })).not.toContain('ADR');
});

test('a website is written without text escapes', () => {
  expect(applyChanges({ urls: [{ ...CONTACT.urls[0], value: 'https://ada.example/a,c' }] })).toBe(
    TEXT.replace('a,b', 'a,c'),
  );
});

test.each([
  ['3.0', { birthday: { year: 1990, month: 2, day: 3 } }, 'BDAY:1990-02-03'],
  ['3.0', { birthday: { year: null, month: 2, day: 29 } }, 'BDAY;X-APPLE-OMIT-YEAR=1604:1604-02-29'],
  ['3.0', { photoUri: 'data:image/jpeg;base64,/9j/AAAA' }, 'PHOTO;ENCODING=b;TYPE=JPEG:/9j/AAAA'],
  ['4.0', { birthday: { year: 1990, month: 2, day: 3 } }, 'BDAY:19900203'],
  ['4.0', { birthday: { year: null, month: 2, day: 29 } }, 'BDAY:--0229'],
  ['4.0', { photoUri: 'data:image/jpeg;base64,/9j/AAAA' }, 'PHOTO:data:image/jpeg;base64,/9j/AAAA'],
])('in vCard %s, %j replaces its property with %s', (version, changes, expectedLine) => {
  const text = applyChanges(changes, TEXT.replace('VERSION:3.0', `VERSION:${version}`));

  expect(text.split('\r\n').filter((line) => line.startsWith(expectedLine.slice(0, 4)))).toEqual([
    expectedLine,
  ]);
});

test.each([
  ['birthday', 'BDAY'],
  ['photoUri', 'PHOTO'],
])('clearing %s removes only %s', (field, propertyName) => {
  expect(applyChanges({ [field]: null })).toBe(
    buildVCard(LINES.filter((line) => !line.startsWith(propertyName))),
  );
});

test('keeps what a sync changed while the editor was open', () => {
  const syncedLines = [...LINES, 'TITLE:Printer', 'TEL:555 09'];

  expect(applyChanges({ notes: 'Hi' }, buildVCard(syncedLines))).toBe(
    buildVCard([...syncedLines, 'NOTE:Hi']),
  );
});

test('a new contact reads back as it was entered', () => {
  const values = {
    name: 'Zoë O’Neil, MD',
    notes: `${'ü😀'.repeat(60)}\\n`,
    phones: [{ value: '+1 555', label: 'cell' }],
  };

  expect(parseContact(createContactText('zoe', values))).toMatchObject({ uid: 'zoe', ...values });
});

test.each([
  [{}, 'contacts:editor.nameRequired'],
  [{ name: 'Ada', emails: [{ value: 'ada@', label: '' }] }, 'accounts:validation.email'],
])('the form refuses %j', (changes, expectedMessage) => {
  const { error } = createContactSchema(EMPTY_CONTACT).safeParse({
    ...buildContactFormValues(EMPTY_CONTACT, 1),
    ...changes,
  });

  expect(error.issues[0].message).toBe(expectedMessage);
});
