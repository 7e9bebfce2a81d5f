/** Builds what the server sends for a draft, and what its bubble shows until the server has a copy. */
import { convertLinesToBlocks } from './blocks';
import { MAX_SUBJECT_LENGTH } from './drafts';
import { formatMailHtml } from './formatHtml';
import { convertLinesToText, convertTextToLines, createLine, createSnippet } from './lines';
import { isValidAddress } from './recipients';

const convertToSingleLine = (text) => text.replace(/[\p{Cc}\u2028\u2029]+/gu, ' ').trim();

/** An invalid recipient blocks sending, so only a draft for the Drafts mailbox can have one. */
function formatRecipients(recipients) {
  return recipients
    .filter(({ email }) => isValidAddress(email))
    .map(({ name, email }) => ({ name: convertToSingleLine(name), email }));
}

function getSignatureLines(draft, signature) {
  const text = signature.replace(/^-- ?\r?\n/, '').trim();
  // RFC 3676 section 4.3: the separator lets other clients recognize the signature.
  return draft.hasSignature && text ? convertTextToLines(`-- \n${text}`) : [];
}

function formatHistory({ kind, headerLines, lines, html }) {
  const content = html ?? formatMailHtml(lines, { isHistory: true });
  return `<div class="kithmail_${kind}">${formatMailHtml(headerLines)}${content}</div>`;
}

export function createMessageId(uuid, senderAddress) {
  const domain = senderAddress.split('@').at(-1);
  // RFC 5322 section 3.6.4 allows only ASCII.
  return `${uuid}@${/^[\w.-]+$/.test(domain) ? domain : 'kithmail.invalid'}`;
}

/**
 * @param {import('./drafts').Draft} draft
 * @param {{name: string, signature: string}} sender
 */
export function buildOutgoingMessage(draft, sender, messageId) {
  const signatureLines = getSignatureLines(draft, sender.signature);
  const sections = [
    formatMailHtml(draft.lines),
    signatureLines.length > 0 && `<div class="kithmail_signature">${formatMailHtml(signatureLines)}</div>`,
    draft.history && formatHistory(draft.history),
  ];
  return {
    messageId,
    sender: { name: convertToSingleLine(sender.name), email: draft.senderAddress },
    to: formatRecipients(draft.to),
    cc: formatRecipients(draft.cc),
    bcc: formatRecipients(draft.bcc),
    subject: convertToSingleLine(draft.subject).slice(0, MAX_SUBJECT_LENGTH),
    html: sections.filter(Boolean).join(formatMailHtml([createLine()])),
    inReplyTo: draft.inReplyTo,
    references: draft.references,
    attachments: draft.attachments.map(({ filename, mime, source }) => ({
      filename: convertToSingleLine(filename),
      mime,
      contentId: source?.attachment.isInline ? source.attachment.partId : null,
    })),
  };
}

/** @returns {import('../../api/generated/schemas').MessageHeaders} */
export function buildLocalHeaders({ html, attachments, ...fields }, date) {
  return {
    ...fields,
    date: new Date(date).toISOString(),
    replyTo: [],
    deliveredTo: [],
    listId: null,
    listName: null,
    listPost: null,
    isBulk: false,
    hasAttachments: attachments.length > 0,
  };
}

/** @returns {import('../../api/generated/schemas').MessageBody} */
export function buildLocalBody(draft, sender) {
  const getHistoryLines = (kind) =>
    draft.history?.kind === kind ? [createLine(), ...draft.history.headerLines, ...draft.history.lines] : [];
  const visibleLines = [...draft.lines, ...getHistoryLines('forward')];
  const quotedLines = [...getSignatureLines(draft, sender.signature), ...getHistoryLines('quote')];
  return {
    status: 'ok',
    snippet: createSnippet(visibleLines),
    visibleText: convertLinesToText(visibleLines).trim(),
    quotedText: convertLinesToText(quotedLines).trim(),
    blocks: convertLinesToBlocks(visibleLines),
    quotedBlocks: convertLinesToBlocks(quotedLines),
    html: null,
    remoteImageUrls: [],
    attachments: draft.attachments.map(({ filename, mime, size, path }, index) => ({
      partId: `local-${index}`,
      filename,
      mime,
      size,
      isInline: false,
      localPath: path,
    })),
    unsubscribe: null,
    calendarText: null,
  };
}
