import Archive03Icon from '@hugeicons/core-free-icons/Archive03Icon';
import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import DeletePutBackIcon from '@hugeicons/core-free-icons/DeletePutBackIcon';
import FolderLibraryIcon from '@hugeicons/core-free-icons/FolderLibraryIcon';
import FolderTransferIcon from '@hugeicons/core-free-icons/FolderTransferIcon';
import InboxDownloadIcon from '@hugeicons/core-free-icons/InboxDownloadIcon';
import Mail01Icon from '@hugeicons/core-free-icons/Mail01Icon';
import MailOpen01Icon from '@hugeicons/core-free-icons/MailOpen01Icon';
import Notification01Icon from '@hugeicons/core-free-icons/Notification01Icon';
import NotificationOff01Icon from '@hugeicons/core-free-icons/NotificationOff01Icon';
import PinIcon from '@hugeicons/core-free-icons/PinIcon';
import PinOffIcon from '@hugeicons/core-free-icons/PinOffIcon';
import SecurityCheckIcon from '@hugeicons/core-free-icons/SecurityCheckIcon';
import SpamIcon from '@hugeicons/core-free-icons/SpamIcon';

import {
  runDelete,
  runDeleteForever,
  runMarkRead,
  runMarkUnread,
  runNotSpam,
  runRestore,
  runSpam,
  runUnarchive,
} from './triageCommands';
import { setConversationsMuted, setConversationsPinned } from '../../database/triage/conversationSettings';

function createSettingCommand(setValue, value) {
  return ({ database, conversationIds }) =>
    database.write((connection) => setValue(connection, conversationIds, value));
}

/**
 * The label of an action is `list:actions.NAME`. `closesConversation` means that an open conversation closes
 * afterwards. `useConversationActions` handles the actions that have no `runCommand`.
 */
export const CONVERSATION_ACTIONS = {
  markRead: { icon: MailOpen01Icon, runCommand: runMarkRead },
  markUnread: { icon: Mail01Icon, runCommand: runMarkUnread, closesConversation: true },
  pin: { icon: PinIcon, runCommand: createSettingCommand(setConversationsPinned, true) },
  unpin: { icon: PinOffIcon, runCommand: createSettingCommand(setConversationsPinned, false) },
  mute: { icon: NotificationOff01Icon, runCommand: createSettingCommand(setConversationsMuted, true) },
  unmute: { icon: Notification01Icon, runCommand: createSettingCommand(setConversationsMuted, false) },
  folder: { icon: FolderLibraryIcon },
  move: { icon: FolderTransferIcon, closesConversation: true },
  archive: { icon: Archive03Icon },
  unarchive: { icon: InboxDownloadIcon, runCommand: runUnarchive, closesConversation: true },
  restore: { icon: DeletePutBackIcon, runCommand: runRestore, closesConversation: true },
  notSpam: { icon: SecurityCheckIcon, runCommand: runNotSpam, closesConversation: true },
  spam: { icon: SpamIcon, runCommand: runSpam, closesConversation: true },
  delete: { icon: Delete02Icon, runCommand: runDelete, closesConversation: true, isDestructive: true },
  deleteForever: {
    icon: Delete02Icon,
    runCommand: runDeleteForever,
    closesConversation: true,
    isDestructive: true,
  },
};

export function getReadActionName(conversations) {
  return conversations.some(({ unreadCount }) => unreadCount > 0) ? 'markRead' : 'markUnread';
}

/** Returns the actions that file the conversations of `view`, the most common one first. */
export function listFilingActionNames(conversations, { kind }) {
  if (kind === 'spam') return ['notSpam', 'delete'];
  if (kind === 'trash') return ['restore', 'deleteForever'];
  if (kind === 'mailbox') return ['move', 'delete'];
  return conversations.some(({ state }) => state === 'active')
    ? ['archive', 'spam', 'delete']
    : ['unarchive', 'delete'];
}

/** Returns every action that applies to the conversations of `view`, in menu order. */
export function listActionNames(conversations, view) {
  const isInFeed = view.kind !== 'spam' && view.kind !== 'trash';
  const hasOneAccount = conversations.every(({ accountId }) => accountId === conversations[0].accountId);
  const canMove = hasOneAccount && view.kind !== 'starred';
  const names = [
    view.kind !== 'archive' && getReadActionName(conversations),
    isInFeed && (conversations.every(({ isPinned }) => isPinned) ? 'unpin' : 'pin'),
    isInFeed && (conversations.every(({ isMuted }) => isMuted) ? 'unmute' : 'mute'),
    isInFeed && conversations.length === 1 && 'folder',
    'move',
    ...listFilingActionNames(conversations, view),
  ];
  return [...new Set(names)].filter((name) => name && (name !== 'move' || canMove));
}
