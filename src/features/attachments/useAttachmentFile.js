import { useQuery, useQueryClient } from '@tanstack/react-query';
import { create } from 'zustand';

import { getFileKind } from '../../domain/content/attachments';
import { ensureAttachmentDownloaded, findAttachmentFile } from '../../sync/attachments';
import { useRuntime } from '../runtime/RuntimeContext';

export const FILE_QUERY_KEY = 'files';
const PROGRESS_STEP_COUNT = 50;

/**
 * The running (`{controller, fraction}`) and failed (`{error}`) downloads by attachment key. They outlive a tile,
 * which the feed recycles.
 */
export const useDownloadStore = create(() => ({}));

export function getAttachmentKey(messageId, { partId, localPath }) {
  return localPath ?? `${messageId}/${partId}`;
}

/** `file` is `{path, imageUri}` once the attachment is on the device. */
export function useAttachmentFile(messageId, attachment) {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  const key = getAttachmentKey(messageId, attachment);
  const queryKey = [FILE_QUERY_KEY, 'attachment', key];
  const download = useDownloadStore((downloads) => downloads[key]);
  const setDownload = (value) => useDownloadStore.setState({ [key]: value });

  const { data: file } = useQuery({
    queryKey,
    async queryFn() {
      const path = await findAttachmentFile(runtime, messageId, attachment);
      const isImage = getFileKind(attachment.mime) === 'image';
      return path && { path, imageUri: isImage ? await runtime.services.files.getImageUri(path) : null };
    },
    // The system can evict the cache at any time.
    staleTime: 0,
  });

  /** Resolves with the path, or with null when the download fails or is cancelled. */
  async function ensureFile() {
    const controller = new AbortController();
    let reportedFraction = 0;
    function reportProgress(byteCount) {
      const fraction = Math.min(byteCount / attachment.size, 1);
      if (fraction - reportedFraction < 1 / PROGRESS_STEP_COUNT || controller.signal.aborted) return;
      reportedFraction = fraction;
      setDownload({ controller, fraction });
    }

    if (!file) setDownload({ controller, fraction: 0 });
    try {
      const options = { signal: controller.signal, onProgress: reportProgress };
      const path = await ensureAttachmentDownloaded(runtime, messageId, attachment, options);
      await queryClient.invalidateQueries({ queryKey });
      if (controller.signal.aborted) return null;
      setDownload(undefined);
      return path;
    } catch (error) {
      if (!controller.signal.aborted) setDownload({ error });
      return null;
    }
  }

  function cancelDownload() {
    download.controller.abort();
    setDownload(undefined);
  }

  return {
    file,
    isDownloading: Boolean(download?.controller),
    fraction: download?.fraction,
    error: download?.error,
    ensureFile,
    cancelDownload,
  };
}
