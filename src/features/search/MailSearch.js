import Search01Icon from '@hugeicons/core-free-icons/Search01Icon';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ResultList } from './ResultList';
import { SearchHeader } from './SearchHeader';
import { useMailSearch } from './useMailSearch';
import { useSearchInput } from './useSearchInput';
import { EmptyState, ErrorState } from '../../ui/EmptyState';
import { useHeaderHeight } from '../../ui/Header';
import { SPACING } from '../../ui/tokens';

/**
 * Replaces a conversation list and its header.
 * @param {{scope: 'main' | 'spam' | 'trash', accountId: number | null, onClose: () => void}} props
 */
export function MailSearch({ scope, accountId, onClose }) {
  const { t } = useTranslation('search');
  const [headerHeight, setHeaderHeight] = useHeaderHeight();
  const input = useSearchInput(0);
  const visibility = scope === 'main' ? 'feed' : scope;
  const search = useMailSearch({ text: input.queryText, visibility, accountId });
  return (
    <>
      <SearchHeader
        label={t(`labels.${scope}`)}
        input={input}
        onClose={onClose}
        onHeightChange={setHeaderHeight}
      />
      {search.results?.text && !search.error ? (
        <ResultList search={search} visibility={visibility} topInset={headerHeight} />
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingTop: headerHeight + SPACING.xl }}
        >
          {search.error ? (
            <ErrorState error={search.error} onRetry={search.refetch} />
          ) : (
            <EmptyState icon={Search01Icon} title={t('intro.title')} message={t(`intro.${scope}`)} />
          )}
        </ScrollView>
      )}
    </>
  );
}
