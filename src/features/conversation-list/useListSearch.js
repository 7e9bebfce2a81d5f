import Search01Icon from '@hugeicons/core-free-icons/Search01Icon';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderButton } from '../../ui/Header';
import { useShortcuts } from '../../ui/useShortcuts';
import { MailSearch } from '../search/MailSearch';

/** The main search covers the messages of the other views. */
const SEARCH_SCOPES = ['main', 'spam', 'trash'];

/** Returns the header's `searchButton` and, while it is open, the `search` element for ListLayout. */
export function useListSearch({ kind, accountId = null }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSearch = useCallback(() => setIsOpen(false), []);
  const isSearchable = SEARCH_SCOPES.includes(kind);
  useShortcuts({ search: isSearchable && (() => setIsOpen(true)) });
  return {
    searchButton: isSearchable && (
      <HeaderButton
        icon={Search01Icon}
        label={t('search')}
        testID="open-search"
        onPress={() => setIsOpen(true)}
      />
    ),
    search: isOpen && <MailSearch scope={kind} accountId={accountId} onClose={closeSearch} />,
  };
}
