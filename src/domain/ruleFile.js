import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { z } from 'zod';

import { isSameFolderName } from './folderRules';
import { folderSchema } from './folderSchemas';

const FILE_VERSION = 1;
const MAX_FILE_BYTES = 1024 * 1024;
const MAX_FOLDER_COUNT = 500;

const ruleFileSchema = z.object(
  {
    folders: z
      .array(z.unknown(), 'folders:errors.fileShape')
      .max(MAX_FOLDER_COUNT, 'folders:errors.tooManyFolders'),
    version: z.literal([FILE_VERSION, String(FILE_VERSION)], 'folders:errors.version'),
  },
  'folders:errors.fileShape',
);

/** `message` is a key of the i18n catalog. */
export class RuleFileError extends Error {
  /** @param {{kind: 'folder' | 'rule', number: number, text: unknown}[]} [entries] The path to the faulty entry. */
  constructor(message, { entries = [], detail = '' } = {}) {
    super(message);
    this.name = 'RuleFileError';
    this.entries = entries;
    this.detail = detail;
  }
}

export function assertRuleFileSize(byteCount) {
  if (byteCount > MAX_FILE_BYTES) throw new RuleFileError('folders:errors.fileTooLarge');
}

function parseJson(text) {
  if (text.trim() === '') throw new RuleFileError('folders:errors.fileEmpty');
  // The decoder substitutes U+FFFD for bytes that are not valid in its encoding.
  if (text.includes('\uFFFD')) throw new RuleFileError('folders:errors.encoding');
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new RuleFileError('folders:errors.syntax', { detail: error.message });
  }
}

function parseFolder(input, index, previousFolders) {
  const { data: folder, error } = folderSchema.safeParse(input);
  const entries = [{ kind: 'folder', number: index + 1, text: input?.name }];
  if (error) {
    const [{ message, path }] = error.issues;
    const [, ruleIndex] = path;
    if (ruleIndex !== undefined)
      entries.push({ kind: 'rule', number: ruleIndex + 1, text: input.rules[ruleIndex]?.value });
    throw new RuleFileError(message, { entries });
  }
  if (previousFolders.some(({ name }) => isSameFolderName(name, folder.name)))
    throw new RuleFileError('folders:errors.nameTaken', { entries });
  return folder;
}

/**
 * Returns the normalized folders of a rule file, or throws a RuleFileError for its first fault.
 * @param {Uint8Array} bytes
 */
export function parseRuleFile(bytes) {
  assertRuleFileSize(bytes.length);
  // The Encoding Standard's "decode" algorithm reads UTF-8, or the UTF-16 that a byte order mark declares.
  const { data, error } = ruleFileSchema.safeParse(parseJson(legacyHookDecode(bytes)));
  if (error) throw new RuleFileError(error.issues[0].message);
  const folders = [];
  data.folders.forEach((input, index) => folders.push(parseFolder(input, index, folders)));
  return folders;
}

export function serializeRuleFile(folders) {
  const content = { version: FILE_VERSION, folders: folders.map(({ name, rules }) => ({ name, rules })) };
  return `${JSON.stringify(content, null, 2)}\n`;
}
