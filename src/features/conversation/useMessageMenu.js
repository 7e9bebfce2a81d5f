import CornerUpRightIcon from '@hugeicons/core-free-icons/CornerUpRightIcon';
import CheckmarkCircle02Icon from '@hugeicons/core-free-icons/CheckmarkCircle02Icon';
import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import InformationCircleIcon from '@hugeicons/core-free-icons/InformationCircleIcon';
import Mail01Icon from '@hugeicons/core-free-icons/Mail01Icon';
import MailOpen01Icon from '@hugeicons/core-free-icons/MailOpen01Icon';
import ReplyAllIcon from '@hugeicons/core-free-icons/ReplyAllIcon';
import ReplyIcon from '@hugeicons/core-free-icons/ReplyIcon';
import StarIcon from '@hugeicons/core-free-icons/StarIcon';
import StarOffIcon from '@hugeicons/core-free-icons/StarOffIcon';
import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { getSenderName } from './messageLabels';
import { hasReplyAllRecipients } from '../../domain/replies';
import { showMenu } from '../../ui/overlays/overlayStore';
import { useCreateEventMenuItem } from '../calendar/useCreateEventMenuItem';
import { useContentMenuItems } from '../message-content/useContentMenuItems';

/** Holds the result of `useMessageActions`, so that the bubbles of a feed share one set of mutations. */
export const MessageActionsContext = createContext(null);

/** `selectReply` is undefined for a message in Spam or Trash, which cannot be answered. */
export function useMessageMenu(message, body, identityAddresses, outboxItem) {
  const { t } = useTranslation('conversation');
  const actions = useContext(MessageActionsContext);
  const contentItems = useContentMenuItems(message, body);
  const createEventItem = useCreateEventMenuItem(message);
  const { isFlagged, isSeen, isLocal, isOutgoing } = message;
  const canReply = message.visibility === 'feed';

  const items = [
    canReply && {
      label: t('menu.reply'),
      group: 'respond',
      icon: ReplyIcon,
      onPress: () => actions.selectReply({ message, mode: 'sender' }),
    },
    canReply &&
      hasReplyAllRecipients(message, identityAddresses) && {
        label: t('menu.replyAll'),
        group: 'respond',
        icon: ReplyAllIcon,
        onPress: () => actions.selectReply({ message, mode: 'all' }),
      },
    !isLocal && {
      label: t('menu.forward'),
      group: 'respond',
      icon: CornerUpRightIcon,
      onPress: () => actions.openComposer({ forwardedMessageId: message.id }),
    },
    !isLocal && {
      label: t(isFlagged ? 'menu.removeStar' : 'menu.star'),
      icon: isFlagged ? StarOffIcon : StarIcon,
      onPress: () => actions.setFlag({ message, flag: 'flagged', isSet: !isFlagged }),
    },
    !isOutgoing && {
      label: t(isSeen ? 'menu.markUnread' : 'menu.markRead'),
      icon: isSeen ? Mail01Icon : MailOpen01Icon,
      onPress: () => actions.setFlag({ message, flag: 'seen', isSet: !isSeen }),
    },
    canReply && {
      label: t('tasks:createFromMessage'),
      icon: CheckmarkCircle02Icon,
      onPress: () => actions.createTask(message),
    },
    canReply && createEventItem,
    {
      label: t('menu.details'),
      group: 'content',
      icon: InformationCircleIcon,
      onPress: () => actions.showDetails(message),
    },
    ...contentItems.map((item) => ({ ...item, group: 'content' })),
    (!outboxItem || outboxItem.state === 'sent') && {
      label: t('general:delete'),
      icon: Delete02Icon,
      isDestructive: true,
      onPress: () => actions.deleteMessage(message),
    },
  ].filter(Boolean);

  return {
    items,
    openMenu: (event) => showMenu({ title: getSenderName(message), subtitle: message.snippet, items, event }),
    selectReply: canReply ? () => actions.selectReply({ message, mode: 'default' }) : undefined,
  };
}
