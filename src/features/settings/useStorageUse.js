import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { getDatabaseUse } from '../../database/storageUse';
import { DOWNLOAD_DIRECTORY } from '../../sync/attachments';
import { FILE_QUERY_KEY } from '../attachments/useAttachmentFile';
import { useRuntime } from '../runtime/RuntimeContext';

const STORAGE_QUERY_KEY = ['storageUse'];

/** Measures the stored data each time the screen gains focus. */
export function useStorageUse() {
  const { database, services } = useRuntime();
  return useQuery({
    queryKey: STORAGE_QUERY_KEY,
    queryFn: async () => ({
      databaseUse: await database.read(getDatabaseUse),
      downloadByteCount: await services.files.getDirectorySize(DOWNLOAD_DIRECTORY),
    }),
    enabled: useIsFocused(),
    staleTime: 0,
  });
}

export function useClearDownloads() {
  const { services } = useRuntime();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => services.files.delete(DOWNLOAD_DIRECTORY),
    onSettled: () =>
      Promise.all([
        queryClient.resetQueries({ queryKey: [FILE_QUERY_KEY] }),
        queryClient.invalidateQueries({ queryKey: STORAGE_QUERY_KEY }),
      ]),
  });
}
