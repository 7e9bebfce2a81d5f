import { Buffer } from 'node:buffer';

import { splitContactFile } from './contactFiles';
import { createPhoneUrl } from './contactLinks';
import { parseContact } from './readContact';
import { buildNamedVCard, buildVCard } from '../../../test/objectTexts';
import { decodeObjectFile, getObjectFormat } from '../collections/objectFormats';

const parseLines = (lines, version) => parseContact(buildVCard(lines, version));
const listNames = (fileText) => splitContactFile(fileText).texts.map((text) => parseContact(text).name);

test.each([
  ['a folded line', ['FN:Ada By', ' rne'], '3.0', 'Ada Byrne'],
  ['escaped punctuation', ['FN:Byrne\\, \\"Ada\\"'], '3.0', 'Byrne, "Ada"'],
  ['N without FN', ['N:Byrne;Ada;Mae,Rose;Dr.;'], '4.0', 'Dr. Ada Mae Rose Byrne'],
  [
    'a character split by a soft line break',
    ['FN;CHARSET=UTF-8;QUOTED-PRINTABLE:J=C3=', '=BCrgen'],
    '2.1',
    'Jürgen',
  ],
  ['a padded soft line break', ['FN;QUOTED-PRINTABLE:A= ', 'da'], '2.1', 'Ada'],
  ['a single-byte charset', ['FN;ENCODING=QUOTED-PRINTABLE;CHARSET=windows-1251:=DF=ED'], '2.1', 'Ян'],
  ['a multi-byte charset', ['FN;CHARSET=SHIFT_JIS;ENCODING=QUOTED-PRINTABLE:=8ER=93c'], '2.1', '山田'],
  ['a quoted parameter with a colon', ['fn;X-SOURCE="a:b;c":Ada'], '4.0', 'Ada'],
  ['a nested agent', ['AGENT:', 'BEGIN:VCARD', 'FN:Ben', 'END:VCARD', 'FN:Ada'], '2.1', 'Ada'],
])('reads the name from %s', (_, lines, version, expectedName) => {
  expect(parseLines(lines, version).name).toBe(expectedName);
});

test.each([
  [['TEL;CELL;PREF:555 01'], '2.1', { value: '555 01', label: 'cell' }],
  [['TEL;type=WORK;type=FAX:555 02'], '3.0', { value: '555 02', label: 'fax' }],
  [['TEL;VALUE=uri;TYPE="voice,home":tel:+1-555-03'], '4.0', { value: '+1-555-03', label: 'home' }],
  [['item1.TEL:555 04', 'item1.X-ABLabel:Boat'], '3.0', { value: '555 04', label: 'Boat' }],
  [['TEL:', 'item1.TEL:555 05', 'item1.X-ABLabel:_$!<Other>!$_'], '3.0', { value: '555 05', label: 'other' }],
])('reads the phone number of %j', (lines, version, expectedEntry) => {
  expect(parseLines(lines, version).phones).toMatchObject([expectedEntry]);
});

test.each([
  [['PHOTO;JPEG;ENCODING=BASE64:', '    /9j/4A', 'AQ', ''], '2.1', 'data:image/jpeg;base64,/9j/4AAQ'],
  [['PHOTO:data:image/png;base64,iVBORw0K'], '4.0', 'data:image/png;base64,iVBORw0K'],
  [['PHOTO;VALUE=uri:https://tracker.example/ada.jpg'], '3.0', null],
  [['PHOTO:data:image/svg+xml;base64,PHN2Zz4='], '4.0', null],
])('uses only an embedded raster photo: %j', (lines, version, expectedUri) => {
  expect(parseLines(lines, version).photoUri).toBe(expectedUri);
});

test('reads a birthday without a year', () => {
  expect(parseLines(['BDAY:--0229'], '4.0').birthday).toEqual({ year: null, month: 2, day: 29 });
});

test.each(['\n', '\r', '\r\r\n'])('reads a file whose lines end in %j', (lineEnd) => {
  expect(listNames((buildNamedVCard('Ada') + buildNamedVCard('Ben')).replaceAll('\r\n', lineEnd))).toEqual([
    'Ada',
    'Ben',
  ]);
});

test('reports a truncated card and reads the cards around it', () => {
  const fileText = `${buildNamedVCard('Ada')}BEGIN:VCARD\r\nFN:Cut\r\n${buildNamedVCard('Ben')}`;

  expect(listNames(fileText)).toEqual(['Ada', 'Ben']);
  expect(splitContactFile(fileText).malformedCount).toBe(1);
});

test('converts an imported vCard 2.1 to what a CardDAV server accepts', () => {
  const [text] = splitContactFile(
    buildVCard(['PROFILE:VCard', 'EMAIL;PREF:ada@example.org', 'NOTE;QUOTED-PRINTABLE:a,b=0D=0Ac'], '2.1'),
  ).texts;

  expect(text.replace(/UID:.+/, 'UID:1')).toBe(
    buildVCard(['EMAIL;TYPE=PREF:ada@example.org', 'NOTE:a\\,b\\nc', 'FN:', 'N:;;;;', 'UID:1']),
  );
});

test('gives different cards that share a UID their own UIDs', () => {
  const { texts } = splitContactFile(buildVCard(['UID:0', 'FN:Ada']) + buildVCard(['UID:0', 'FN:Ben']));

  expect(new Set(texts.map((text) => parseContact(text).uid)).size).toBe(2);
});

test.each([
  ['UTF-16', Buffer.from(`\uFEFF${buildNamedVCard('Jürgen')}`, 'utf16le')],
  ['a declared charset', Buffer.from(buildVCard(['FN;CHARSET=Windows-1252:Jürgen'], '2.1'), 'latin1')],
])('decodes a file in %s', (_, bytes) => {
  expect(listNames(decodeObjectFile(new Uint8Array(bytes)))).toEqual(['Jürgen']);
});

test('decodes a file that is folded inside a UTF-8 sequence', () => {
  const bytes = new Uint8Array(Buffer.from(buildVCard(['FN:J\xC3', ' \xBCrgen']), 'latin1'));

  expect(listNames(decodeObjectFile(bytes))).toEqual(['Jürgen']);
});

test('refuses a file in an undeclared legacy encoding', () => {
  expect(() => decodeObjectFile(new Uint8Array(Buffer.from(buildNamedVCard('Jürgen'), 'latin1')))).toThrow(
    'not UTF-8',
  );
});

test('refuses a file without a vCard', () => {
  expect(() => getObjectFormat('contact').splitFile('Name,E-mail')).toThrow('no BEGIN:VCARD');
});

test.each([
  ['+49 (0)30 123-45', 'tel:+493012345'],
  ['+1-555-0100;ext=12', 'tel:+15550100,12'],
  ['*#06#', 'tel:06'],
])('dials %s as %s', (phone, expectedUrl) => {
  expect(createPhoneUrl(phone)).toBe(expectedUrl);
});
