import CheckmarkCircle02Icon from '@hugeicons/core-free-icons/CheckmarkCircle02Icon';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getConversationTitle } from '../../i18n/names';
import { showMenu } from '../../ui/overlays/overlayStore';
import { useOpenConversation } from '../conversation/useOpenConversation';
import { useConversationActions } from '../triage/useConversationActions';

function getOpenTarget({ id, messageId }, { kind }) {
  if (kind === 'spam' || kind === 'trash') return { conversationId: id, visibility: kind };
  // The message of such a row can be far from the end of the feed.
  if (kind === 'starred' || kind === 'mailbox') return { conversationId: id, messageId };
  return { conversationId: id };
}

/** Returns one object for all rows. It keeps its identity while the arguments do, so rows stay memoized. */
export function useRowHandlers({ view, toggleRow, setSwipedId }) {
  const { t } = useTranslation('list');
  const actions = useConversationActions();
  const openConversation = useOpenConversation();

  return useMemo(() => {
    const getMenuItems = (row) => [
      {
        name: 'select',
        label: t('selection.select'),
        icon: CheckmarkCircle02Icon,
        onPress: () => toggleRow(row),
      },
      ...actions.getMenuItems([row], view),
    ];
    const openRow = (row) => openConversation(getOpenTarget(row, view));
    return {
      view,
      openRow,
      getMenuItems,
      toggleRow,
      showRowMenu: (row, event) =>
        showMenu({ title: getConversationTitle(row), items: getMenuItems(row), event }),

      setRowSwiped(row, isSwiped) {
        if (isSwiped) setSwipedId(row.id);
        else setSwipedId((swipedId) => (swipedId === row.id ? null : swipedId));
      },

      pressRow(row, { nativeEvent }) {
        setSwipedId(null);
        if (nativeEvent?.metaKey || nativeEvent?.ctrlKey) toggleRow(row);
        else openRow(row);
      },
    };
  }, [actions, openConversation, setSwipedId, t, toggleRow, view]);
}
