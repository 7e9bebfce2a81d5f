import Copy01Icon from '@hugeicons/core-free-icons/Copy01Icon';
import Image01Icon from '@hugeicons/core-free-icons/Image01Icon';
import ImageNotFound01Icon from '@hugeicons/core-free-icons/ImageNotFound01Icon';
import MailRemove01Icon from '@hugeicons/core-free-icons/MailRemove01Icon';
import QuoteDownIcon from '@hugeicons/core-free-icons/QuoteDownIcon';
import SourceCodeIcon from '@hugeicons/core-free-icons/SourceCodeIcon';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCopyText } from './useCopyText';
import { useImageAccess } from './useImageAccess';
import { useQuotedText } from './useQuotedText';
import { useUnsubscribe } from './useUnsubscribe';

/** Returns the items of a message's menu that act on its content. `body` is null until it has loaded. */
export function useContentMenuItems(message, body) {
  const { t } = useTranslation('content');
  const navigation = useNavigation();
  const copyText = useCopyText();
  const unsubscribe = useUnsubscribe(message, body);
  const { access, loadOnce, blockSender } = useImageAccess(message, body);
  const { hasMenuToggle, toggleQuote } = useQuotedText(message, body);
  return [
    body?.visibleText && {
      label: t('copyText'),
      icon: Copy01Icon,
      onPress: () => copyText(body.visibleText),
    },
    hasMenuToggle && { label: t('showQuotedText'), icon: QuoteDownIcon, onPress: toggleQuote },
    access === 'never' && { label: t('images.loadImagesOnce'), icon: Image01Icon, onPress: loadOnce },
    blockSender && { label: t('images.never'), icon: ImageNotFound01Icon, onPress: blockSender },
    unsubscribe && { label: t('unsubscribe.action'), icon: MailRemove01Icon, onPress: unsubscribe },
    !message.isLocal && {
      label: t('viewSource'),
      icon: SourceCodeIcon,
      onPress: () => navigation.navigate('MessageSource', { messageId: message.id }),
    },
  ].filter(Boolean);
}
