/** Builds the draft with which the Composer opens. */
import { attachQuote, formatAddress } from './replyFields';
import { ApiError } from '../../api/ApiError';
import { getBodies } from '../../database/bodies';
import { getDraft } from '../../database/composing/drafts';
import { adoptServerDraft } from '../../database/composing/serverDrafts';
import { listIdentities } from '../../database/identities';
import { getMessages } from '../../database/messages';
import { createAttachmentPath, createDraft } from '../../domain/composing/drafts';
import { createForward, extractHistory, getVisibleLines } from '../../domain/composing/history';
import { convertTextToLines } from '../../domain/composing/lines';
import { parseMailtoUrl } from '../../domain/composing/mailto';
import { stripSubjectPrefixes } from '../../domain/subjects';
import { i18n } from '../../i18n';
import { formatDateTime } from '../../i18n/formats';
import { createSourceAttachment } from '../attachments';

const MAX_REFERENCE_COUNT = 100;

async function loadMessage({ bodyLoader, database }, messageId) {
  await bodyLoader.loadBodies([messageId]);
  const [message] = await database.read((connection) => getMessages(connection, [messageId]));
  const body = (await database.read((connection) => getBodies(connection, [messageId]))).get(messageId);
  if (!body) throw new ApiError('not_found', `Message ${messageId} has no body on the server.`);
  return { message, body };
}

/** Returns the fields that a draft takes from `message`. Its attachments are downloaded when they are needed. */
function getSourceFields({ createUuid }, message, sourceAttachments) {
  const attachments = sourceAttachments.map((attachment) => ({
    filename: attachment.filename,
    mime: attachment.mime,
    size: attachment.size,
    path: createAttachmentPath(message.accountId, createUuid(), attachment.filename),
    source: { messageId: message.id, attachment },
  }));
  return {
    id: createUuid(),
    accountId: message.accountId,
    senderAddress: message.receivingAddress,
    attachments,
  };
}

function formatForwardHeader({ date, headers: { sender, subject, to, cc } }) {
  const values = {
    from: sender && formatAddress(sender),
    date: formatDateTime(date),
    subject,
    to: to.map(formatAddress).join(', '),
    cc: cc.map(formatAddress).join(', '),
  };
  const fieldLines = Object.entries(values)
    .filter(([, value]) => value)
    .map(([field, value]) => `${i18n.t(`composer:fields.${field}`)}: ${value}`);
  return [`---------- ${i18n.t('composer:history.forward')} ----------`, ...fieldLines].join('\n');
}

async function createForwardDraft(runtime, messageId) {
  const { message, body } = await loadMessage(runtime, messageId);
  // Content that Kithmail cannot read, such as encrypted mail, is forwarded unchanged as a file.
  const attachments = body.status === 'ok' ? body.attachments : [createSourceAttachment(message)];
  return createDraft({
    ...getSourceFields(runtime.services, message, attachments),
    subject: `Fwd: ${stripSubjectPrefixes(message.headers.subject)}`.trim(),
    history: createForward(formatForwardHeader(message), body),
  });
}

async function importServerDraft(runtime, messageId) {
  const { message, body } = await loadMessage(runtime, messageId);
  if (body.status !== 'ok')
    throw new ApiError('unreadable_message', `The body of message ${messageId} has status "${body.status}".`);
  const { to, cc, bcc, subject, inReplyTo, references } = message.headers;
  const draft = createDraft({
    ...getSourceFields(runtime.services, message, body.attachments),
    conversationId: message.parentId === null ? null : message.conversationId,
    to,
    cc,
    bcc,
    subject,
    inReplyTo,
    references: references.slice(-MAX_REFERENCE_COUNT),
    lines: getVisibleLines(body),
    history: extractHistory(body),
    hasSignature: false,
    hasEditedHeaders: true,
  });
  await runtime.database.write((connection) => adoptServerDraft(connection, draft, message));
  return draft;
}

async function createNewDraft({ database, services }, { accountId, to = [], subject = '', mailtoUrl }) {
  const identities = await database.read(listIdentities);
  const identity = identities.find((candidate) => candidate.accountId === accountId) ?? identities[0];
  const { text = '', ...fields } = mailtoUrl ? parseMailtoUrl(mailtoUrl) : { to, subject };
  return createDraft({
    ...fields,
    id: services.createUuid(),
    accountId: identity.accountId,
    senderAddress: identity.address,
    lines: convertTextToLines(text),
  });
}

async function loadDraft(connection, { draft, draftId }) {
  const existingDraft = draft ?? (await getDraft(connection, draftId));
  if (!existingDraft) throw new ApiError('not_found', `There is no draft "${draftId}".`);
  return attachQuote(connection, existingDraft);
}

/** `request` is the argument of `useOpenComposer`'s function. */
export function prepareDraft(runtime, request) {
  if (request.draft || request.draftId)
    return runtime.database.read((connection) => loadDraft(connection, request));
  if (request.forwardedMessageId) return createForwardDraft(runtime, request.forwardedMessageId);
  if (request.draftMessageId) return importServerDraft(runtime, request.draftMessageId);
  return createNewDraft(runtime, request);
}
