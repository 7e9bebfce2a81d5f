import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';

import { parseRuleFile, serializeRuleFile } from './ruleFile';
import { describeRuleFileError } from '../i18n/describeRuleFileError';

const FILE_TEXT = readFileSync('test/fixtures/folder-rules.json', 'utf8');
const EXPECTED_FOLDERS = JSON.parse(FILE_TEXT).folders;

const buildFile = (...folders) => JSON.stringify({ version: 1, folders });

function getErrorMessage(content) {
  try {
    parseRuleFile(Buffer.from(content));
  } catch (error) {
    return describeRuleFileError(error);
  }
  return null;
}

test('an export has no ids and imports unchanged', () => {
  const text = serializeRuleFile(EXPECTED_FOLDERS.map((folder, id) => ({ id, ...folder })));

  expect(JSON.parse(text)).toEqual({ version: 1, folders: EXPECTED_FOLDERS });
  expect(parseRuleFile(Buffer.from(text))).toEqual(EXPECTED_FOLDERS);
});

test.each([
  ['a byte order mark and CRLF', Buffer.from(`\uFEFF${FILE_TEXT.replaceAll('\n', '\r\n')}`)],
  ['UTF-16LE', Buffer.from(`\uFEFF${FILE_TEXT}`, 'utf16le')],
  ['UTF-16BE', Buffer.from(`\uFEFF${FILE_TEXT}`, 'utf16le').swap16()],
  ['a quoted version', Buffer.from(FILE_TEXT.replace('1', '"1"'))],
  ['decomposed accents', Buffer.from(FILE_TEXT.normalize('NFD'))],
  [
    'capitals and spaces',
    Buffer.from(FILE_TEXT.replace('"domain"', '" Domain"').replace('studio', ' @Studio')),
  ],
])('a file with %s imports like a clean one', (_, bytes) => {
  expect(parseRuleFile(bytes)).toEqual(EXPECTED_FOLDERS);
});

test.each([
  ['no content', ' \n', 'The file is empty.'],
  ['invalid JSON', '{"version": 1,', 'The file isn’t valid JSON'],
  ['other JSON', '[1]', 'it has no list of "folders"'],
  ['a newer version', '{"version": 2, "folders": []}', '"version" must be the number 1'],
  ['a legacy encoding', Buffer.from(FILE_TEXT, 'latin1'), 'Save it as UTF-8'],
  ['more than 1 MB', ' '.repeat(1024 * 1024 + 1), 'larger than 1 MB'],
  ['a null folder', buildFile(null), 'Folder 1: A folder needs a "name"'],
  ['a blank name', buildFile({ name: ' ', rules: [] }), 'Folder 1: The folder needs a name.'],
  [
    'a repeated name',
    buildFile({ name: 'Work', rules: [] }, { name: 'work', rules: [] }),
    'Folder 2 (“work”): Another folder has this name.',
  ],
  [
    'an unknown rule type',
    buildFile({ name: 'Work', rules: [{ type: 'subject', value: 'Hi' }] }),
    'Folder 1 (“Work”), rule 1 (“Hi”): "type" must be',
  ],
  [
    'an invalid value',
    FILE_TEXT.replace('sam@work', 'sam work'),
    'Folder 1 (“Work”), rule 2 (“sam work.example”): Use one full address',
  ],
])('names the fault of a file with %s', (_, content, expectedMessage) => {
  expect(getErrorMessage(content)).toContain(expectedMessage);
});
