import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { CONVERSATION_ACTIONS, listActionNames, listFilingActionNames } from './conversationActions';
import { getMailboxName, MAILBOX_ICONS } from './mailboxLabels';
import { trackPendingArchive } from './pendingArchives';
import { runArchive, runDeleteMessage, runEmptyView, runMarkAllRead, runMove } from './triageCommands';
import { listMailboxes } from '../../database/mailboxes';
import { listMoveDestinations } from '../../domain/triage';
import { i18n } from '../../i18n';
import { showErrorToast, showMenu, showToast } from '../../ui/overlays/overlayStore';
import { clearOpenConversation, useOpenConversationStore } from '../conversation/useOpenConversation';
import { useRuntime } from '../runtime/RuntimeContext';

const t = i18n.getFixedT(null, 'list');

async function showMoveMenu({ database, view }, accountId, onSelectMailbox) {
  const mailboxes = await database.read((connection) => listMailboxes(connection, accountId));
  const items = listMoveDestinations(mailboxes, view).map((mailbox) => ({
    label: getMailboxName(mailbox),
    icon: MAILBOX_ICONS[mailbox.role],
    onPress: () => onSelectMailbox(mailbox),
  }));
  if (items.length > 0) showMenu({ title: t('actions.move'), items });
  else showToast({ message: t('mailboxes.none') });
}

/** Returns the list view that has the same messages as an open conversation. */
function getFeedView(conversation, visibility) {
  if (visibility !== 'feed') return { kind: visibility };
  return { kind: conversation.state === 'active' ? 'main' : 'archive' };
}

function createConversationActions(database, navigation, queryClient) {
  /** `onClose` is called when the action takes the conversations out of `view` or marks them unread. */
  function runAction(name, conversations, view, onClose) {
    const conversationIds = conversations.map(({ id }) => id);
    const target = { database, conversationIds, view };

    function closeConversations(hasChanged) {
      if (!hasChanged) return;
      if (conversationIds.includes(useOpenConversationStore.getState().conversationId))
        clearOpenConversation();
      onClose?.();
    }

    if (name === 'folder') {
      navigation.navigate('ConversationFolder', { conversationId: conversationIds[0] });
    } else if (name === 'move') {
      const moveToMailbox = (mailbox) => runMove(target, mailbox).then(closeConversations, showErrorToast);
      showMoveMenu(target, conversations[0].accountId, moveToMailbox).catch(showErrorToast);
    } else if (name === 'archive') {
      trackPendingArchive(queryClient, conversationIds, runArchive(target).catch(showErrorToast));
      closeConversations(true);
    } else {
      const { runCommand, closesConversation } = CONVERSATION_ACTIONS[name];
      runCommand(target).then(closesConversation ? closeConversations : undefined, showErrorToast);
    }
  }

  /** Returns items for `showMenu`, each with the `name` of its action. */
  function getMenuItems(conversations, view, onClose) {
    const filingNames = ['move', ...listFilingActionNames(conversations, view)];
    return listActionNames(conversations, view).map((name) => ({
      name,
      label: t(`actions.${name}`),
      group: filingNames.includes(name) ? 'filing' : undefined,
      icon: CONVERSATION_ACTIONS[name].icon,
      isDestructive: CONVERSATION_ACTIONS[name].isDestructive,
      onPress: () => runAction(name, conversations, view, onClose),
    }));
  }

  return {
    runAction,
    getMenuItems,
    getFeedMenuItems: (conversation, visibility, onClose) =>
      getMenuItems([conversation], getFeedView(conversation, visibility), onClose),
    deleteMessage: (message) => runDeleteMessage({ database, message }).catch(showErrorToast),
    markAllRead: (view) => runMarkAllRead({ database, view }).catch(showErrorToast),
    emptyView: (view) =>
      runEmptyView({ database, view }).then(
        (hasChanged) => hasChanged && clearOpenConversation(),
        showErrorToast,
      ),
  };
}

/** Returns the triage actions. Each asks for confirmation where needed, offers Undo, and reports its errors. */
export function useConversationActions() {
  const { database } = useRuntime();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return useMemo(
    () => createConversationActions(database, navigation, queryClient),
    [database, navigation, queryClient],
  );
}
