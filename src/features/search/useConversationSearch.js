import Search01Icon from '@hugeicons/core-free-icons/Search01Icon';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSearchInput } from './useSearchInput';

// Each query moves the feed, which must not happen on every key.
const QUERY_DELAY_MS = 250;

/** Holds the state that ConversationSearch and the feed share, and returns the `menuItem` that opens it. */
export function useConversationSearch() {
  const { t } = useTranslation('search');
  const [isOpen, setIsOpen] = useState(false);
  const input = useSearchInput(QUERY_DELAY_MS);

  function closeSearch() {
    input.setText('');
    setIsOpen(false);
  }

  const menuItem = useMemo(
    () => ({
      name: 'search',
      icon: Search01Icon,
      label: t('labels.conversation'),
      onPress: () => setIsOpen(true),
    }),
    [t],
  );
  return { isOpen, input, menuItem, closeSearch };
}
