/**
 * The user's side of each triage action: its confirmation, its transactions, and the toast with Undo. A command
 * takes `{database, conversationIds, view}` and resolves to true when it changed something.
 */
import { getMailboxName } from './mailboxLabels';
import { createBatchWriter } from '../../database/batchWriter';
import { listUnreadConversationIds } from '../../database/conversation-list/conversationRows';
import { getRowScope, INBOX_SCOPE } from '../../database/conversation-list/listViews';
import { reverseBulkAction, runBulkAction } from '../../database/triage/bulkActions';
import { listAllViewMessages, listConversationCopies, listViewMessages } from '../../database/triage/copies';
import {
  deleteConversations,
  deleteMessage,
  expungeMessages,
  listInboxCopies,
  moveConversations,
  moveInboxMail,
  restoreFromTrash,
  unarchiveConversations,
} from '../../database/triage/filing';
import { markConversationsRead, markConversationsUnread } from '../../database/triage/readState';
import { markNotSpam, markSpam } from '../../database/triage/spam';
import { summarizeRemoval } from '../../domain/triage';
import { i18n } from '../../i18n';
import {
  requestChoice,
  requestConfirmation,
  showErrorToast,
  showToast,
} from '../../ui/overlays/overlayStore';

const t = i18n.getFixedT(null, 'list');

// These wait for an earlier action that is still writing its batches.
const readInOrder = (database, read) => database.enqueueUserAction(() => database.read(read));
const writeInOrder = (database, write) => database.enqueueUserAction(() => database.write(write));

function reportResult(database, reversals, message) {
  if (reversals.every(({ operations, settings }) => operations.length === 0 && !settings)) {
    showToast({ message: t('results.unchanged') });
    return false;
  }
  const undoAction = () => reverseBulkAction(database, reversals).catch(showErrorToast);
  showToast({ message, action: { label: t('general:undo'), onPress: undoAction } });
  return true;
}

/** Runs `action` on the messages of `scope`; see `runBulkAction`. */
async function writeWithUndo({ database, conversationIds }, scope, message, action) {
  return reportResult(database, await runBulkAction(database, conversationIds, scope, action), message);
}

const describeResult = (name, { conversationIds }) => t(`results.${name}`, { count: conversationIds.length });

function createCommand(resultName, scope, action) {
  return (target) => writeWithUndo(target, scope, describeResult(resultName, target), action);
}

export const runArchive = createCommand('archived', INBOX_SCOPE, (connection, conversationIds, messageIds) =>
  moveInboxMail(connection, conversationIds, 'archive', messageIds),
);
export const runRestore = createCommand('restored', { kind: 'trash' }, restoreFromTrash);
export const runNotSpam = createCommand('restored', { kind: 'spam' }, markNotSpam);

const runConfirmedSpam = createCommand('spam', INBOX_SCOPE, markSpam);
const runDeleteInboxMail = createCommand(
  'inboxDeleted',
  INBOX_SCOPE,
  (connection, conversationIds, messageIds) =>
    moveInboxMail(connection, conversationIds, 'trash', messageIds),
);

export function runUnarchive(target) {
  const message = describeResult('unarchived', target);
  const returnedIds = new Set();
  return writeWithUndo(target, { kind: 'archive' }, message, (connection, conversationIds, messageIds) =>
    unarchiveConversations(connection, conversationIds, messageIds, returnedIds),
  );
}

function runDeleteAllMail(target) {
  const message = describeResult('deleted', target);
  return writeWithUndo(target, target.view, message, (connection, conversationIds, messageIds) =>
    deleteConversations(connection, conversationIds, target.view, messageIds),
  );
}

export function runMarkRead(target) {
  const message = describeResult('read', target);
  return writeWithUndo(target, getRowScope(target.view), message, (connection, conversationIds, messageIds) =>
    markConversationsRead(connection, conversationIds, target.view, messageIds),
  );
}

export async function runMarkUnread(target) {
  const { database, conversationIds, view } = target;
  const reversal = await writeInOrder(database, (connection) =>
    markConversationsUnread(connection, conversationIds, view),
  );
  return reportResult(database, [reversal], describeResult('unread', target));
}

export async function runMarkAllRead({ database, view }) {
  const conversationIds = await readInOrder(database, (connection) =>
    listUnreadConversationIds(connection, view),
  );
  return runMarkRead({ database, conversationIds, view });
}

export function runMove(target, mailbox) {
  const message = t('results.moved', { mailbox: getMailboxName(mailbox) });
  return writeWithUndo(target, getRowScope(target.view), message, (connection, conversationIds, messageIds) =>
    moveConversations(connection, conversationIds, target.view, mailbox, messageIds),
  );
}

export async function runSpam(target) {
  const copies = await readInOrder(target.database, (connection) =>
    listInboxCopies(connection, target.conversationIds),
  );
  const { messageCount, needsConfirmation } = summarizeRemoval(copies);
  const isConfirmed =
    !needsConfirmation ||
    (await requestConfirmation({
      title: t('confirmSpam.title', { count: messageCount }),
      message: t('confirmSpam.message'),
      confirmLabel: t('actions.spam'),
      isDestructive: true,
    }));
  return isConfirmed && runConfirmedSpam(target);
}

function requestDeleteCommand({ messageCount, inboxCount, hasFiledMail }) {
  const actions = [
    { label: t('confirmDelete.all', { count: messageCount }), value: runDeleteAllMail, variant: 'danger' },
  ];
  if (inboxCount > 0 && inboxCount < messageCount) {
    actions.push({
      label: t('confirmDelete.inboxOnly'),
      value: runDeleteInboxMail,
      variant: 'dangerSecondary',
    });
  }
  return requestChoice({
    title: t('confirmDelete.title', { count: messageCount }),
    message: t(hasFiledMail ? 'confirmDelete.filedMessage' : 'confirmDelete.message'),
    actions,
  });
}

export async function runDelete(target) {
  const { database, conversationIds, view } = target;
  const copies = await readInOrder(database, (connection) =>
    listConversationCopies(connection, conversationIds, view),
  );
  const summary = summarizeRemoval(copies);
  const runCommand = summary.needsConfirmation ? await requestDeleteCommand(summary) : runDeleteAllMail;
  return runCommand !== null && runCommand(target);
}

/** Only the messages that the dialog counted are deleted, not those that arrive while it is open. */
async function expungeWithConfirmation(database, messages, role, confirmLabel) {
  const count = messages.length;
  const isConfirmed = await requestConfirmation({
    title: t('confirmExpunge.title', { count }),
    message: t('confirmExpunge.message'),
    confirmLabel,
    isDestructive: true,
  });
  if (!isConfirmed) return false;
  const writeInBatches = createBatchWriter(database, { isUserAction: true });
  await database.enqueueUserAction(() =>
    writeInBatches(messages, (connection, batch) => expungeMessages(connection, batch, role)),
  );
  showToast({ message: t('results.expunged', { count }) });
  return true;
}

export async function runDeleteForever({ database, conversationIds, view }) {
  const messages = await readInOrder(database, (connection) =>
    listViewMessages(connection, conversationIds, view),
  );
  return expungeWithConfirmation(database, messages, view.kind, t('actions.deleteForever'));
}

export async function runEmptyView({ database, view }) {
  const messages = await readInOrder(database, (connection) => listAllViewMessages(connection, view));
  return expungeWithConfirmation(database, messages, view.kind, t(`emptyAction.${view.kind}`));
}

export async function runDeleteMessage({ database, message }) {
  if (message.visibility === 'trash') {
    return expungeWithConfirmation(database, [message], 'trash', t('actions.deleteForever'));
  }
  const reversal = await writeInOrder(database, (connection) => deleteMessage(connection, message));
  return reportResult(database, [reversal], t('results.messageDeleted'));
}
