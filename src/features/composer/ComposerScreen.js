import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ComposerForm } from './ComposerForm';
import { prepareDraft } from '../../sync/drafts/prepareDraft';
import { ErrorState } from '../../ui/EmptyState';
import { Page } from '../../ui/Page';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { RADII } from '../../ui/tokens';
import { useSelectedAccountId } from '../conversation-list/useSelectedAccountId';
import { useRuntime } from '../runtime/RuntimeContext';

export function ComposerScreen({ navigation, route }) {
  const { t } = useTranslation('composer');
  const runtime = useRuntime();
  const [defaultAccountId] = useState(useSelectedAccountId());
  const request = { accountId: defaultAccountId, ...route.params };
  const {
    data: draft,
    error,
    refetch,
  } = useQuery({
    queryKey: ['composerDraft', route.key, request],
    queryFn: () => prepareDraft(runtime, request),
    gcTime: 0,
  });
  const goBack = () => navigation.goBack();

  if (draft) return <ComposerForm key={draft.id} initialDraft={draft} onBack={goBack} />;
  return (
    <Page title={t(request.forwardedMessageId ? 'title.forward' : 'title.new')} onBack={goBack}>
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <Skeleton>
          <SkeletonBlock width="100%" height={158} borderRadius={RADII.xl} />
        </Skeleton>
      )}
    </Page>
  );
}
