import { convertLinesToText } from './lines';
import { isValidAddress, listRecipients, RECIPIENT_FIELDS } from './recipients';
import { sanitizeFilename } from '../content/attachments';

/**
 * @typedef {object} DraftAttachment
 * @property {string} filename
 * @property {string} mime
 * @property {number} size
 * @property {string} path The draft's own copy of the file.
 * @property {{messageId: number, attachment: object}} [source] What to download while `path` does not exist.
 */

/**
 * @typedef {object} Draft
 * @property {string} id
 * @property {number} revision Increases with every edit.
 * @property {number} accountId
 * @property {number | null} conversationId The conversation whose reply bar shows the draft.
 * @property {string} senderAddress
 * @property {import('./recipients').Recipient[]} to Also `cc` and `bcc`.
 * @property {string} subject
 * @property {import('./lines').Line[]} lines
 * @property {DraftAttachment[]} attachments
 * @property {import('./history').History | null} history
 * @property {{id: number, date: number, sender: object | null, snippet: string} | null} answeredMessage
 * @property {string | null} inReplyTo
 * @property {string[]} references
 * @property {boolean} hasSignature Whether the identity's signature is appended.
 * @property {boolean} hasEditedHeaders Whether the user changed the recipients or the subject.
 */

export const MAX_ATTACHMENT_BYTES = 25 * 1024 * 1024;
export const MAX_SUBJECT_LENGTH = 2000;
const MAX_RECIPIENT_COUNT = 500;
const MAX_ATTACHMENT_COUNT = 200;

/** The changes that turn a reply into the first message of a new thread. */
export const NEW_SUBJECT_FIELDS = {
  subject: '',
  inReplyTo: null,
  references: [],
  answeredMessage: null,
  history: null,
};

/** `fields` has at least `id`, `accountId` and `senderAddress`. @returns {Draft} */
export function createDraft(fields) {
  return {
    revision: 0,
    conversationId: null,
    to: [],
    cc: [],
    bcc: [],
    subject: '',
    lines: [],
    attachments: [],
    history: null,
    answeredMessage: null,
    inReplyTo: null,
    references: [],
    hasSignature: true,
    hasEditedHeaders: false,
    ...fields,
  };
}

export function reviseDraft(draft, changes) {
  return { ...draft, ...changes, revision: draft.revision + 1 };
}

export function getDraftDirectory(accountId) {
  return `drafts/${accountId}`;
}

/** The file keeps its name, which the share sheet shows. */
export function createAttachmentPath(accountId, uuid, filename) {
  return `${getDraftDirectory(accountId)}/${uuid}/${sanitizeFilename(filename)}`;
}

export function sumAttachmentSizes(attachments) {
  return attachments.reduce((total, { size }) => total + size, 0);
}

export function hasSendableBody({ lines, attachments }) {
  return attachments.length > 0 || convertLinesToText(lines).trim() !== '';
}

/** Returns true when deleting `draft` would lose something that the user entered. */
export function hasUserContent(draft) {
  const hasHeaders = draft.subject.trim() !== '' || listRecipients(draft).length > 0;
  const hasBody = draft.attachments.length > 0 || convertLinesToText(draft.lines) !== '';
  return hasBody || (draft.hasEditedHeaders && hasHeaders);
}

/** Returns why `draft` cannot be sent, or null: a `field`, a `code` and the values of that code's message. */
export function findSendProblem(draft) {
  if (listRecipients(draft).length === 0) return { field: 'to', code: 'noRecipient' };
  for (const field of RECIPIENT_FIELDS) {
    if (draft[field].length > MAX_RECIPIENT_COUNT)
      return { field, code: 'tooManyRecipients', limit: MAX_RECIPIENT_COUNT };
    const invalidRecipient = draft[field].find(({ email }) => !isValidAddress(email));
    if (invalidRecipient) return { field, code: 'invalidRecipient', address: invalidRecipient.email };
  }
  const field = 'attachments';
  if (draft.attachments.length > MAX_ATTACHMENT_COUNT)
    return { field, code: 'tooManyAttachments', limit: MAX_ATTACHMENT_COUNT };
  return sumAttachmentSizes(draft.attachments) > MAX_ATTACHMENT_BYTES ? { field, code: 'tooLarge' } : null;
}

/** Splits `files` into those that fit beside `attachments`, in order, and those that exceed the limit. */
export function partitionBySizeLimit(files, attachments) {
  const accepted = [];
  const refused = [];
  for (const file of files) {
    const isWithinLimit = sumAttachmentSizes([...attachments, ...accepted, file]) <= MAX_ATTACHMENT_BYTES;
    (isWithinLimit ? accepted : refused).push(file);
  }
  return { accepted, refused };
}
