import Download04Icon from '@hugeicons/core-free-icons/Download04Icon';
import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { FILE_QUERY_KEY } from './useAttachmentFile';
import { formatByteCount } from '../../i18n/formats';
import { DOWNLOAD_DIRECTORY } from '../../sync/attachments';
import { CardRow } from '../../ui/CardRow';
import { requestConfirmation } from '../../ui/overlays/overlayStore';
import { useRuntime } from '../runtime/RuntimeContext';

/** The Settings row that shows the size of the download cache and clears it. */
export function DownloadsRow() {
  const { t } = useTranslation('content');
  const { files } = useRuntime().services;
  const queryClient = useQueryClient();
  const { data: byteCount = 0 } = useQuery({
    queryKey: [FILE_QUERY_KEY, 'downloadSize'],
    queryFn: () => files.getDirectorySize(DOWNLOAD_DIRECTORY),
    enabled: useIsFocused(),
    staleTime: 0,
  });
  const { mutate: clearDownloads } = useMutation({
    mutationFn: () => files.delete(DOWNLOAD_DIRECTORY),
    onSettled: () => queryClient.resetQueries({ queryKey: [FILE_QUERY_KEY] }),
  });

  async function confirmClearing() {
    const dialog = { title: t('downloads.clearTitle'), message: t('downloads.clearMessage') };
    if (await requestConfirmation({ ...dialog, confirmLabel: t('downloads.clear') })) clearDownloads();
  }

  return (
    <CardRow
      icon={Download04Icon}
      title={t('downloads.title')}
      value={formatByteCount(byteCount)}
      onPress={byteCount > 0 ? confirmClearing : undefined}
    />
  );
}
