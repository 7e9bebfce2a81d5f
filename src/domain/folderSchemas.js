/** Validates folders for the editor and for the rule file. Each error message is a key of the i18n catalog. */
import { z } from 'zod';

import { isSameFolderName, RULE_TYPES } from './folderRules';

const MAX_NAME_LENGTH = 60;
// RFC 5321 section 4.5.3.1.3 limits a path to 256 octets, including its angle brackets.
const MAX_VALUE_LENGTH = 254;

const DOMAIN = String.raw`[\p{L}\p{M}\p{N}_-]+(\.[\p{L}\p{M}\p{N}_-]+)*`;
const VALUE_PATTERNS = {
  domain: new RegExp(`^${DOMAIN}$`, 'u'),
  recipient: new RegExp(String.raw`^[^\s@<>,;:*]+@${DOMAIN}$`, 'u'),
};

function normalizeRule({ type, value }) {
  // Copied text can contain invisible format characters, such as a zero-width space.
  const text = value
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase();
  const bareValue =
    type === 'domain'
      ? text.replace(/^\*?[@.]/, '')
      : text.replace(/^[^<>]*<([^<>]*)>$/, '$1').replace(/^mailto:/, '');
  return { type, value: bareValue.replace(/\.$/, '') };
}

function findValueError({ type, value }) {
  if (value.length <= MAX_VALUE_LENGTH && VALUE_PATTERNS[type].test(value)) return null;
  return type === 'domain' && value.includes('@')
    ? 'folders:errors.addressAsDomain'
    : `folders:errors.${type}`;
}

export const ruleSchema = z
  .object(
    {
      type: z
        .string('folders:errors.ruleType')
        .trim()
        .toLowerCase()
        .pipe(z.enum(RULE_TYPES, 'folders:errors.ruleType')),
      value: z.string('folders:errors.ruleShape'),
    },
    'folders:errors.ruleShape',
  )
  .transform((input, context) => {
    const rule = normalizeRule(input);
    const message = findValueError(rule);
    if (message) context.addIssue({ code: 'custom', path: ['value'], message });
    return rule;
  });

export const folderSchema = z.object(
  {
    name: z
      .string('folders:errors.nameMissing')
      .normalize()
      .trim()
      .min(1, 'folders:errors.nameMissing')
      .max(MAX_NAME_LENGTH, 'folders:errors.nameTooLong'),
    rules: z.array(ruleSchema, 'folders:errors.folderShape'),
  },
  'folders:errors.folderShape',
);

/** Returns the editor's schema, which also has the folder's `index` and refuses a name of `otherFolders`. */
export function createFolderFormSchema(otherFolders) {
  const isNameAvailable = (name) => !otherFolders.some((folder) => isSameFolderName(folder.name, name));
  return folderSchema.extend({
    name: folderSchema.shape.name.refine(isNameAvailable, 'folders:errors.nameTaken'),
    index: z.number(),
  });
}

/** Returns the normalized form of each valid rule of `rules`. */
export function filterValidRules(rules) {
  return rules.map((rule) => ruleSchema.safeParse(rule).data).filter(Boolean);
}
