import HardDriveIcon from '@hugeicons/core-free-icons/HardDriveIcon';
import Download04Icon from '@hugeicons/core-free-icons/Download04Icon';
import Mail01Icon from '@hugeicons/core-free-icons/Mail01Icon';
import { useTranslation } from 'react-i18next';

import { useClearDownloads, useStorageUse } from './useStorageUse';
import { formatByteCount } from '../../i18n/formats';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { CardRow } from '../../ui/CardRow';
import { EmptyState, ErrorState } from '../../ui/EmptyState';
import { Page } from '../../ui/Page';
import { ListSkeleton } from '../../ui/Skeleton';

export function StorageRow({ onPress }) {
  const { t } = useTranslation('settings');
  return <CardRow icon={HardDriveIcon} title={t('storage.title')} onPress={onPress} />;
}

function StorageUse() {
  const { t } = useTranslation('settings', { keyPrefix: 'storage' });
  const { data, error, refetch } = useStorageUse();
  const { mutate: clearDownloads, isPending } = useClearDownloads();
  if (!data) return error ? <ErrorState error={error} onRetry={refetch} /> : <ListSkeleton />;

  const { databaseUse, downloadByteCount } = data;
  return (
    <>
      <EmptyState
        icon={HardDriveIcon}
        title={formatByteCount(databaseUse.byteCount + downloadByteCount)}
        message={t('total')}
      />
      <Card footnote={t('explanation')}>
        <CardRow
          icon={Mail01Icon}
          title={t('data')}
          subtitle={t('messageCount', { count: databaseUse.messageCount })}
          value={formatByteCount(databaseUse.byteCount)}
        />
        <CardRow icon={Download04Icon} title={t('downloads')} value={formatByteCount(downloadByteCount)} />
      </Card>
      <Button
        variant="secondary"
        label={t('clear')}
        disabled={downloadByteCount === 0}
        isBusy={isPending}
        onPress={() => clearDownloads()}
      />
    </>
  );
}

export function StoragePage({ onBack }) {
  const { t } = useTranslation('settings');
  return (
    <Page title={t('storage.title')} onBack={onBack}>
      <StorageUse />
    </Page>
  );
}
