/** `cid:` images are parts of the message, so they load through the mail server without a permission. */
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { splitIntoBatches } from '../../domain/arrays';
import { canLoadInline } from '../../domain/content/attachments';
import { ensureAttachmentDownloaded } from '../../sync/attachments';
import { FILE_QUERY_KEY } from '../attachments/useAttachmentFile';
import { useIsOnline, useRuntime } from '../runtime/RuntimeContext';

const CONCURRENT_DOWNLOAD_COUNT = 4;

/** Runs `load(runtime, signal)` again when connectivity changes. The calling component needs a `key`. */
function useInlineQuery(queryKey, load, options) {
  const runtime = useRuntime();
  return useQuery({
    queryKey: [FILE_QUERY_KEY, ...queryKey, useIsOnline()],
    queryFn: ({ signal }) => load(runtime, signal),
    placeholderData: keepPreviousData,
    staleTime: 0,
    ...options,
  });
}

/** Returns the query of `{path, imageUri}`. */
export function useInlineImageFile(messageId, attachment) {
  return useInlineQuery(['inlineImage', messageId, attachment.partId], async (runtime, signal) => {
    const path = await ensureAttachmentDownloaded(runtime, messageId, attachment, { signal });
    return { path, imageUri: await runtime.services.files.getImageUri(path) };
  });
}

async function loadDataUris(runtime, messageId, attachments, signal) {
  const urisByPartId = {};
  async function loadDataUri(attachment) {
    const path = await ensureAttachmentDownloaded(runtime, messageId, attachment, { signal });
    const content = await runtime.services.files.readBase64(path);
    urisByPartId[attachment.partId] = `data:${attachment.mime};base64,${content}`;
  }
  // An image that fails to load keeps its placeholder.
  for (const batch of splitIntoBatches(attachments, CONCURRENT_DOWNLOAD_COUNT)) {
    await Promise.allSettled(batch.map(loadDataUri));
  }
  return urisByPartId;
}

/** Returns the `data:` URIs of a body's inline images by part id, because an HtmlView has no file access. */
export function useInlineDataUris(messageId, body) {
  const attachments = body.attachments.filter(canLoadInline);
  const loadUris = (runtime, signal) => loadDataUris(runtime, messageId, attachments, signal);
  return useInlineQuery(['inlineDataUris', messageId], loadUris, {
    enabled: attachments.length > 0,
    gcTime: 30_000,
  }).data;
}
