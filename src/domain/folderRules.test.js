import { assignRule, createFolderMatcher, insertFolder, mergeFolders } from './folderRules';
import { ruleSchema } from './folderSchemas';

const buildDomainRule = (value) => ({ type: 'domain', value });
const RECIPIENT_RULE = { type: 'recipient', value: 'sam@work.example' };
const WORK = { id: 1, name: 'Work', rules: [buildDomainRule('example.org')] };
const OFFICE = { id: 2, name: 'Office', rules: [RECIPIENT_RULE] };

function findMatch(folders, participantKey, receivingAddress = 'sam@work.example') {
  return createFolderMatcher(folders)({ participantKey, receivingAddress });
}

test.each([
  ['ada@example.org', true],
  ['ada@mail.example.org', true],
  ['ada@shop.example,ben@example.org', true],
  ['list:news.example.org', true],
  ['ada@example.com', false],
  ['ada@notexample.org', false],
  ['example.org@shop.example', false],
  ['ada@example.org.shop.example', false],
  ['', false],
])('the domain rule example.org against the key "%s" gives %s', (participantKey, isExpectedMatch) => {
  expect(findMatch([WORK], participantKey) !== null).toBe(isExpectedMatch);
});

test.each(['ada@xn--bcher-kva.example', 'ada@bücher.example'])('a Unicode domain matches %s', (email) => {
  expect(findMatch([{ rules: [buildDomainRule('bücher.example')] }], email)).not.toBeNull();
});

test('a recipient rule matches only the whole receiving address', () => {
  expect(findMatch([OFFICE], 'ada@shop.example').rule).toBe(RECIPIENT_RULE);
  expect(findMatch([OFFICE], 'ada@shop.example', 'balsam@work.example')).toBeNull();
});

test('the first matching folder wins', () => {
  expect(findMatch([WORK, OFFICE], 'ada@example.org').folder).toBe(WORK);
  expect(findMatch([OFFICE, WORK], 'ada@example.org').folder).toBe(OFFICE);
});

test.each([
  ['domain', ' @Example.ORG ', 'example.org'],
  ['domain', '*.example.org', 'example.org'],
  ['domain', '*@example.org.', 'example.org'],
  ['domain', '\u200Bｅxample.org\u00A0', 'example.org'],
  ['domain', '.edu', 'edu'],
  ['recipient', ' Sam@Work.Example ', 'sam@work.example'],
  ['recipient', 'Sam Rivera <sam@work.example>', 'sam@work.example'],
  ['recipient', 'mailto:sam@work.example', 'sam@work.example'],
])('normalizes the %s value "%s"', (type, value, expectedValue) => {
  expect(ruleSchema.parse({ type, value })).toEqual({ type, value: expectedValue });
});

test.each([
  ['domain', '', 'domain'],
  ['domain', 'example.org, example.com', 'domain'],
  ['domain', 'https://example.org/', 'domain'],
  ['domain', 'ada@example.org', 'addressAsDomain'],
  ['recipient', 'example.org', 'recipient'],
  ['recipient', '*@example.org', 'recipient'],
])('refuses the %s value "%s"', (type, value, expectedError) => {
  expect(ruleSchema.safeParse({ type, value }).error.issues).toMatchObject([
    { path: ['value'], message: `folders:errors.${expectedError}` },
  ]);
});

test('inserting an existing folder moves it', () => {
  expect(insertFolder([WORK, OFFICE], WORK, 1)).toEqual([OFFICE, WORK]);
});

test('assigning a rule removes it from the other folders', () => {
  const folders = assignRule([WORK, OFFICE], OFFICE.id, buildDomainRule('example.org'));

  expect(folders.map(({ rules }) => rules)).toEqual([[], [RECIPIENT_RULE, buildDomainRule('example.org')]]);
});

test('merging combines the distinct rules of folders with the same name', () => {
  const addedFolders = [
    { name: 'Family', rules: [] },
    { name: 'WORK', rules: [...WORK.rules, RECIPIENT_RULE] },
  ];

  expect(mergeFolders([WORK], addedFolders)).toEqual([
    { ...WORK, rules: [...WORK.rules, RECIPIENT_RULE] },
    addedFolders[0],
  ]);
});
