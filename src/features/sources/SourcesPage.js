import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { KIND_ICONS } from './collectionLabels';
import { LocalCollectionsCard, SourceCard } from './SourceCard';
import { useSources } from './useSources';
import { listCollectionSummaries } from '../../database/collections/sources';
import { Card } from '../../ui/Card';
import { CardRow } from '../../ui/CardRow';
import { ErrorState } from '../../ui/EmptyState';
import { Page } from '../../ui/Page';
import { ListSkeleton } from '../../ui/Skeleton';
import { useGatewayUrl } from '../accounts/useAccounts';
import { useDatabaseQuery } from '../runtime/queries';

export function SourcesRow({ onPress }) {
  const { t } = useTranslation('sources');
  const { data: sources = [] } = useSources();
  return (
    <CardRow
      icon={KIND_ICONS.event}
      title={t('title')}
      subtitle={sources.some(({ error }) => error) && t('status.failed')}
      subtitleColor="dangerText"
      value={sources.length || undefined}
      onPress={onPress}
    />
  );
}

export function SourcesPage({ onBack }) {
  const { t } = useTranslation('sources');
  const navigation = useNavigation();
  const hasGateway = Boolean(useGatewayUrl());
  const { data: sources = [] } = useSources();
  const {
    data: collections,
    error,
    refetch,
  } = useDatabaseQuery(['collectionSummaries'], listCollectionSummaries);
  const filterCollections = (sourceId) =>
    collections.filter((collection) => collection.sourceId === sourceId);

  return (
    <Page title={t('title')} onBack={onBack}>
      <Card>
        <CardRow
          icon={Add01Icon}
          title={t('form.addTitle')}
          subtitle={t(hasGateway ? 'addHint' : 'gatewayRequired')}
          onPress={() => navigation.navigate(hasGateway ? 'SourceEditor' : 'Gateway')}
          testID="add-source"
        />
      </Card>
      {!collections && (error ? <ErrorState error={error} onRetry={refetch} /> : <ListSkeleton />)}
      {collections &&
        sources.map((source) => (
          <SourceCard key={source.id} source={source} collections={filterCollections(source.id)} />
        ))}
      {collections && <LocalCollectionsCard collections={filterCollections(null)} />}
    </Page>
  );
}
