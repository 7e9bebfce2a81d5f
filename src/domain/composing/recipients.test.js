import {
  array,
  assert,
  constantFrom,
  property,
  record,
  string,
  stringMatching,
  uniqueArray,
} from 'fast-check';

import { endsWithSeparator, isValidAddress, parseRecipients } from './recipients';

const PROPERTY_OPTIONS = { seed: 5322, numRuns: 200 };
const ADA = { name: '', email: 'ada@studio.example' };
const BEN = { name: '', email: 'ben@shop.example' };

test.each([
  [' Ada@Studio.Example ', [ADA]],
  ['mailto:ada@studio.example', [ADA]],
  ['<ada@studio.example>', [ADA]],
  ['ada@studio.example.', [ADA]],
  ['\u202aada@studio.example\u202c', [ADA]],
  ['ada@studio.example, ADA@studio.example;', [ADA]],
  ['ada@studio.example ben@shop.example', [ADA, BEN]],
  ['ada@studio.example (Ada, at home)', [ADA]],
  ['“Byrne, Ada” <ada@studio.example>', [{ ...ADA, name: 'Byrne, Ada' }]],
  ['Byrne, Ada <ada@studio.example>; ben@shop.example', [{ ...ADA, name: 'Byrne, Ada' }, BEN]],
  ['Dr. Ada Byrne <ada@studio.example>', [{ ...ADA, name: 'Dr. Ada Byrne' }]],
  ['Юля <юля@почта.example>', [{ name: 'Юля', email: 'юля@почта.example' }]],
])('reads %j', (text, expected) => {
  expect(parseRecipients(text)).toEqual(expected);
});

test('keeps text that is no address as an invalid recipient', () => {
  expect(parseRecipients('Cleo Marsh, ben@shop.example')).toEqual([{ name: '', email: 'Cleo Marsh' }, BEN]);
});

test.each([
  'ada',
  'ada@',
  'ada@studio',
  '@studio.example',
  'a@b@studio.example',
  'ada@studio..example',
  'a b@studio.example',
])('rejects the address %j', (email) => expect(isValidAddress(email)).toBe(false));

test.each([
  ['ada@studio.example,', true],
  ['ada@studio.example ', true],
  ['Ada ', false],
  ['"Byrne,', false],
])('decides whether %j completes a recipient', (text, expected) => {
  expect(endsWithSeparator(text)).toBe(expected);
});

test('reads any list the same, whatever its separators, case and name quoting', () => {
  const entry = record({
    email: stringMatching(/^[a-z][a-z0-9_+'-]{0,8}@[a-z]{1,8}\.example$/),
    name: constantFrom(
      '',
      'Ada Byrne',
      'Byrne, Ada',
      'Sales; North',
      'Zoë O’Neill',
      '山田 太郎',
      'Ben "B" Okafor',
    ),
    isQuoted: constantFrom(true, false),
    isUpperCase: constantFrom(true, false),
    separator: constantFrom(',', ', ', ';', ' ; ', '\n', '\r\n', ',\n', '\t', ' ', '，'),
  });
  function formatEntry({ email, name, isQuoted, isUpperCase, separator }) {
    const address = isUpperCase ? email.toUpperCase() : email;
    const phrase = isQuoted || /[,;"]/.test(name) ? JSON.stringify(name) : name;
    return (name ? `${phrase} <${address}>` : address) + separator;
  }

  assert(
    property(uniqueArray(entry, { selector: ({ email }) => email }), (entries) => {
      const expected = entries.map(({ name, email }) => ({ name, email }));
      expect(parseRecipients(entries.map(formatEntry).join(''))).toEqual(expected);
    }),
    PROPERTY_OPTIONS,
  );
});

test('never returns a recipient that contains a line break', () => {
  const fragment = constantFrom(
    '"',
    '<',
    '>',
    '(',
    ')',
    '\\',
    '\r\n',
    '\r',
    '\n',
    ' ',
    ',',
    'Bcc:',
    'a@b.example',
  );
  assert(
    property(array(fragment, { maxLength: 20 }), string(), (fragments, suffix) => {
      for (const { name, email } of parseRecipients(fragments.join('') + suffix)) {
        expect(name + email).not.toMatch(/[\r\n]/);
      }
    }),
    PROPERTY_OPTIONS,
  );
});
