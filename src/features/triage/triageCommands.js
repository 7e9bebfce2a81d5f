/**
 * The user's side of each triage action: its confirmation, its transaction, and the toast with Undo. A command
 * takes `{database, conversationIds, view}` and resolves to true when it changed something.
 */
import { getMailboxName } from './mailboxLabels';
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
import {
  markConversationsRead,
  markConversationsUnread,
  markViewRead,
} from '../../database/triage/readState';
import { applyReversal } from '../../database/triage/reversal';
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

async function writeWithUndo(database, message, write) {
  const reversal = await database.write(write);
  if (reversal.operations.length === 0 && !reversal.settings) {
    showToast({ message: t('results.unchanged') });
    return false;
  }
  const undoAction = () =>
    database.write((connection) => applyReversal(connection, reversal)).catch(showErrorToast);
  showToast({ message, action: { label: t('general:undo'), onPress: undoAction } });
  return true;
}

/** `write(connection, conversationIds, view)` returns a Reversal. */
function createCommand(resultKey, write) {
  return ({ database, conversationIds, view }) =>
    writeWithUndo(database, t(resultKey, { count: conversationIds.length }), (connection) =>
      write(connection, conversationIds, view),
    );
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

export function runMarkAllRead({ database, view }) {
  return writeWithUndo(database, t('results.read'), (connection) => markViewRead(connection, view));
}

export function runMove({ database, conversationIds, view }, mailbox) {
  return writeWithUndo(database, t('results.moved', { mailbox: getMailboxName(mailbox) }), (connection) =>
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
  return writeWithUndo(database, t('results.messageDeleted'), (connection) =>
    deleteMessage(connection, message),
  );
}
