import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import { useTranslation } from 'react-i18next';

import { EmptyState, ErrorState } from '../../ui/EmptyState';
import { Page } from '../../ui/Page';
import { ListSkeleton } from '../../ui/Skeleton';

/** Replaces a page while its `query` loads, has failed, or has found that the object is deleted. */
export function ObjectPlaceholderPage({ title, query: { data, error, refetch }, onBack }) {
  const { t } = useTranslation('sources');
  return (
    <Page title={title} onBack={onBack}>
      {error && <ErrorState error={error} onRetry={refetch} />}
      {data === null && (
        <EmptyState icon={Delete02Icon} title={t('deleted.title')} message={t('deleted.message')} />
      )}
      {!error && data !== null && <ListSkeleton />}
    </Page>
  );
}
