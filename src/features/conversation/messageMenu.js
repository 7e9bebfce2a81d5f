import CalendarAdd01Icon from '@hugeicons/core-free-icons/CalendarAdd01Icon';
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

import { hasReplyAllRecipients, isAnswerable } from '../../domain/replies';
import { i18n } from '../../i18n';

const t = i18n.getFixedT(null, 'conversation');

/** Returns the items of a bubble's menu. `actions` is the result of `useMessageActions`. */
export function listMessageMenuItems(
  { message, body, contentState, identityAddresses, outboxItem },
  actions,
) {
  const { isFlagged, isSeen, isLocal, isOutgoing } = message;
  const canReply = isAnswerable(message);
  return [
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
    canReply && {
      label: t('calendar:createEvent'),
      icon: CalendarAdd01Icon,
      onPress: () => actions.createEvent(message),
    },
    {
      label: t('menu.details'),
      group: 'content',
      icon: InformationCircleIcon,
      onPress: () => actions.showDetails(message),
    },
    ...actions.listContentItems(message, body, contentState).map((item) => ({ ...item, group: 'content' })),
    (!outboxItem || outboxItem.state === 'sent') && {
      label: t('general:delete'),
      icon: Delete02Icon,
      isDestructive: true,
      onPress: () => actions.deleteMessage(message),
    },
  ].filter(Boolean);
}
