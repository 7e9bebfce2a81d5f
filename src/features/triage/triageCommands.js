/**
 * The user's side of each triage action: its confirmation, its transaction, and the toast with Undo. A command
 * takes `{database, conversationIds, view}` and resolves to true when it changed something.
 */
import { getMailboxName } from './mailboxLabels';
import { listUnreadConversationIds } from '../../database/conversation-list/conversationRows';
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

/** `write(connection, conversationIds, view)` returns a Reversal. */
async function writeWithUndo({ database, conversationIds, view }, message, write) {
  const reversals = await runBulkAction(database, conversationIds, (connection, batchIds) =>
    write(connection, batchIds, view),
  );
  if (reversals.every(({ operations, settings }) => operations.length === 0 && !settings)) {
    showToast({ message: t('results.unchanged') });
    return false;
  }
  const undoAction = () => reverseBulkAction(database, reversals).catch(showErrorToast);
  showToast({ message, action: { label: t('general:undo'), onPress: undoAction } });
  return true;
}

function createCommand(resultKey, write) {
  return (target) => writeWithUndo(target, t(resultKey, { count: target.conversationIds.length }), write);
}

export const runArchive = createCommand('results.archived', (connection, conversationIds) =>
  moveInboxMail(connection, conversationIds, 'archive'),
);
export const runUnarchive = createCommand('results.unarchived', unarchiveConversations);
export const runRestore = createCommand('results.restored', restoreFromTrash);
export const runNotSpam = createCommand('results.restored', markNotSpam);
export const runMarkRead = createCommand('results.read', markConversationsRead);
export const runMarkUnread = createCommand('results.unread', markConversationsUnread);

const runConfirmedSpam = createCommand('results.spam', markSpam);
const runDeleteAllMail = createCommand('results.deleted', deleteConversations);
const runDeleteInboxMail = createCommand('results.inboxDeleted', (connection, conversationIds) =>
  moveInboxMail(connection, conversationIds, 'trash'),
);

export async function runMarkAllRead({ database, view }) {
  const conversationIds = await database.read((connection) => listUnreadConversationIds(connection, view));
  return runMarkRead({ database, conversationIds, view });
}

export function runMove(target, mailbox) {
  const message = t('results.moved', { mailbox: getMailboxName(mailbox) });
  return writeWithUndo(target, message, (connection, conversationIds, view) =>
    moveConversations(connection, conversationIds, view, mailbox),
  );
}

export async function runSpam(target) {
  const copies = await target.database.read((connection) =>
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
  const copies = await database.read((connection) =>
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
  await database.write((connection) => expungeMessages(connection, messages, role));
  showToast({ message: t('results.expunged', { count }) });
  return true;
}

export async function runDeleteForever({ database, conversationIds, view }) {
  const messages = await database.read((connection) => listViewMessages(connection, conversationIds, view));
  return expungeWithConfirmation(database, messages, view.kind, t('actions.deleteForever'));
}

export async function runEmptyView({ database, view }) {
  const messages = await database.read((connection) => listAllViewMessages(connection, view));
  return expungeWithConfirmation(database, messages, view.kind, t(`emptyAction.${view.kind}`));
}

export function runDeleteMessage({ database, message }) {
  if (message.visibility === 'trash') {
    return expungeWithConfirmation(database, [message], 'trash', t('actions.deleteForever'));
  }
  const target = { database, conversationIds: [message.conversationId] };
  return writeWithUndo(target, t('results.messageDeleted'), (connection) =>
    deleteMessage(connection, message),
  );
}
