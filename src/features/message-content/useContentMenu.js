import Copy01Icon from '@hugeicons/core-free-icons/Copy01Icon';
import Image01Icon from '@hugeicons/core-free-icons/Image01Icon';
import ImageNotFound01Icon from '@hugeicons/core-free-icons/ImageNotFound01Icon';
import MailRemove01Icon from '@hugeicons/core-free-icons/MailRemove01Icon';
import QuoteDownIcon from '@hugeicons/core-free-icons/QuoteDownIcon';
import SourceCodeIcon from '@hugeicons/core-free-icons/SourceCodeIcon';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useCopyText } from './useCopyText';
import { getImageAccess, useImagePolicies, useLoadedOnceStore } from './useImageAccess';
import { getQuoteState, useExpandedQuoteStore } from './useQuotedText';
import { canUnsubscribe, useUnsubscribe } from './useUnsubscribe';

/** Returns what the user has revealed of `message`, which decides some of its menu items. */
export function useContentState(message) {
  return {
    isLoadedOnce: useLoadedOnceStore((state) => Boolean(state[message.id])),
    isQuoteExpanded: useExpandedQuoteStore((state) => Boolean(state[message.id])),
  };
}

/**
 * Returns `listItems(message, body, contentState)`, which lists the menu items for a message's content. `body` is
 * null until it has loaded, and `contentState` is the result of `useContentState`.
 */
export function useContentMenu() {
  const { t } = useTranslation('content');
  const navigation = useNavigation();
  const copyText = useCopyText();
  const unsubscribe = useUnsubscribe();
  const policies = useImagePolicies();
  return useCallback(
    (message, body, { isLoadedOnce, isQuoteExpanded }) => {
      const { access, loadOnce, blockSender } = getImageAccess({ ...policies, isLoadedOnce }, message, body);
      const { hasMenuToggle, toggleQuote } = getQuoteState(message, body, isQuoteExpanded);
      return [
        body?.visibleText && {
          label: t('copyText'),
          icon: Copy01Icon,
          onPress: () => copyText(body.visibleText),
        },
        hasMenuToggle && { label: t('showQuotedText'), icon: QuoteDownIcon, onPress: toggleQuote },
        access === 'never' && { label: t('images.loadImagesOnce'), icon: Image01Icon, onPress: loadOnce },
        blockSender && { label: t('images.never'), icon: ImageNotFound01Icon, onPress: blockSender },
        canUnsubscribe(body) && {
          label: t('unsubscribe.action'),
          icon: MailRemove01Icon,
          onPress: () => unsubscribe(message, body),
        },
        !message.isLocal && {
          label: t('viewSource'),
          icon: SourceCodeIcon,
          onPress: () => navigation.navigate('MessageSource', { messageId: message.id }),
        },
      ].filter(Boolean);
    },
    [copyText, navigation, policies, t, unsubscribe],
  );
}
