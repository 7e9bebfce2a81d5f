import CloudServerIcon from '@hugeicons/core-free-icons/CloudServerIcon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listMessageIdsWithoutBody } from '../../database/search/messageSearch';
import { describeError } from '../../i18n/describeError';
import { Banner } from '../../ui/Banner';
import { useDatabaseQuery } from '../runtime/queries';
import { useBodyLoading } from '../runtime/useBodyLoading';

const BATCH_SIZE = 100;

/** Says how many bodies of the conversation a search cannot read, and downloads them on request. */
export function MissingBodiesBanner({ conversationId, visibility }) {
  const { t } = useTranslation('search');
  const [requestedCount, setRequestedCount] = useState(0);
  const { data: messageIds = [] } = useDatabaseQuery(
    ['missingBodies', conversationId, visibility],
    (connection) => listMessageIdsWithoutBody(connection, conversationId, visibility),
  );
  const { error, refetch } = useBodyLoading(requestedCount > 0 ? messageIds.slice(0, BATCH_SIZE) : []);
  const count = messageIds.length;
  if (count === 0) return null;

  if (error) {
    const action = { label: t('general:tryAgain'), onPress: () => refetch() };
    return <Banner tone="danger" icon={CloudServerIcon} title={describeError(error).title} action={action} />;
  }
  if (requestedCount > 0) {
    const progress = Math.max(1 - count / requestedCount, 0);
    return <Banner icon={CloudServerIcon} title={t('missingBodies.downloading')} progress={progress} />;
  }
  const action = { label: t('missingBodies.download'), onPress: () => setRequestedCount(count) };
  return <Banner icon={CloudServerIcon} title={t('missingBodies.title', { count })} action={action} />;
}
