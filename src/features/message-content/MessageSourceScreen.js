import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ensureSourceDownloaded } from '../../sync/attachments';
import { ErrorState } from '../../ui/EmptyState';
import { TextSkeleton } from '../../ui/TextSkeleton';
import { SPACING } from '../../ui/tokens';
import { TextPreview } from '../attachments/TextPreview';
import { FILE_QUERY_KEY } from '../attachments/useAttachmentFile';
import { ShareButton, ViewerFrame } from '../attachments/ViewerFrame';
import { useRuntime } from '../runtime/RuntimeContext';

export function MessageSourceScreen({ route }) {
  const { t } = useTranslation('content');
  const runtime = useRuntime();
  const { messageId } = route.params;
  const {
    data: path,
    error,
    isPending,
    refetch,
  } = useQuery({
    queryKey: [FILE_QUERY_KEY, 'source', messageId],
    queryFn: ({ signal }) => ensureSourceDownloaded(runtime, messageId, { signal }),
    gcTime: 0,
  });
  return (
    <ViewerFrame
      title={t('messageSource')}
      actions={path && <ShareButton path={path} mime="message/rfc822" />}
    >
      {isPending && <TextSkeleton style={styles.skeleton} />}
      {error && <ErrorState error={error} onRetry={refetch} />}
      {path && <TextPreview path={path} />}
    </ViewerFrame>
  );
}

const styles = StyleSheet.create({
  skeleton: { padding: SPACING.lg },
});
