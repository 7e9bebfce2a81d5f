import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_ATTACHMENT_BYTES, partitionBySizeLimit } from '../../domain/composing/drafts';
import { formatByteCount } from '../../i18n/formats';
import { copyAttachmentFiles, deleteAttachmentFiles } from '../../sync/drafts/attachmentFiles';
import { showNotice } from '../../ui/overlays/overlayStore';
import { useIncomingFiles } from '../desktop/useIncomingFiles';
import { useRuntime } from '../runtime/RuntimeContext';

/**
 * Adds picked, dropped and pasted files to a draft, removes them, and passes the new list to `onChange`.
 * `requestSend` calls `onSend` once the files that are being copied are attached, and not if one of them is not.
 */
export function useAttachmentEditor({ accountId, attachments }, onChange, onSend) {
  const { t } = useTranslation('composer');
  const runtime = useRuntime();
  // The draft can change while the picker is open or the files are being copied.
  const latestRef = useRef(null);
  useEffect(() => {
    latestRef.current = { attachments, onChange };
  });

  function reportRefusedFiles(files) {
    showNotice({
      title: t('attachments.refused.title'),
      message: t('attachments.refused.message', {
        limit: formatByteCount(MAX_ATTACHMENT_BYTES),
        files: files.map(({ filename, size }) => `${filename} (${formatByteCount(size)})`).join(', '),
      }),
    });
  }

  async function attachFiles(files) {
    const { accepted, refused } = partitionBySizeLimit(files, latestRef.current.attachments);
    const added = await copyAttachmentFiles(runtime, accepted, accountId);
    if (added.length > 0) latestRef.current.onChange([...latestRef.current.attachments, ...added]);
    if (refused.length > 0) reportRefusedFiles(refused);
    return refused.length === 0;
  }

  async function detachFile(attachment) {
    await onChange(attachments.filter(({ path }) => path !== attachment.path));
    await deleteAttachmentFiles(runtime, [attachment]);
  }

  const { importAssets, pickAssets } = runtime.services.files;
  const {
    mutate: attachAssets,
    isPending: isAttaching,
    data: areAllAttached,
  } = useMutation({
    mutationFn: async (assets) => attachFiles(await importAssets(assets)),
    // An import invalidates the paths of the previous one, so they run one at a time.
    scope: { id: 'importAssets' },
  });
  useIncomingFiles(attachAssets);

  const isSendDeferredRef = useRef(false);
  const resumeSend = useEffectEvent(() => {
    if (isSendDeferredRef.current && areAllAttached) onSend();
    isSendDeferredRef.current = false;
  });
  useEffect(() => {
    if (!isAttaching) resumeSend();
  }, [isAttaching]);

  function requestSend() {
    if (isAttaching) isSendDeferredRef.current = true;
    else onSend();
  }

  return {
    requestSend,
    addAttachments: useMutation({ mutationFn: async () => attachAssets(await pickAssets()) }).mutate,
    removeAttachment: useMutation({ mutationFn: detachFile }).mutate,
  };
}
