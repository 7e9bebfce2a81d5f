import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_ATTACHMENT_BYTES, partitionBySizeLimit } from '../../domain/composing/drafts';
import { formatByteCount } from '../../i18n/formats';
import { copyAttachmentFiles, deleteAttachmentFiles } from '../../sync/drafts/attachmentFiles';
import { requestChoice } from '../../ui/overlays/overlayStore';
import { useIncomingFiles } from '../desktop/useIncomingFiles';
import { useRuntime } from '../runtime/RuntimeContext';

/** Adds picked, dropped and pasted files to a draft, removes them, and passes the new list to `onChange`. */
export function useAttachmentEditor({ accountId, attachments }, onChange) {
  const { t } = useTranslation('composer');
  const runtime = useRuntime();
  // The draft can change while the picker is open or the files are being copied.
  const latestRef = useRef(null);
  useEffect(() => {
    latestRef.current = { attachments, onChange };
  });

  function reportRefusedFiles(files) {
    requestChoice({
      title: t('attachments.refused.title'),
      message: t('attachments.refused.message', {
        limit: formatByteCount(MAX_ATTACHMENT_BYTES),
        files: files.map(({ filename, size }) => `${filename} (${formatByteCount(size)})`).join(', '),
      }),
      actions: [],
      cancelLabel: t('general:close'),
    });
  }

  async function attachFiles(files) {
    const { accepted, refused } = partitionBySizeLimit(files, latestRef.current.attachments);
    const added = await copyAttachmentFiles(runtime, accepted, accountId);
    if (added.length > 0) latestRef.current.onChange([...latestRef.current.attachments, ...added]);
    if (refused.length > 0) reportRefusedFiles(refused);
  }

  async function detachFile(attachment) {
    await onChange(attachments.filter(({ path }) => path !== attachment.path));
    await deleteAttachmentFiles(runtime, [attachment]);
  }

  const { importAssets, pickFiles } = runtime.services.files;
  const { mutate: attachAssets } = useMutation({
    mutationFn: async (assets) => attachFiles(await importAssets(assets)),
    // An import invalidates the paths of the previous one, so they run one at a time.
    scope: { id: 'importAssets' },
  });
  useIncomingFiles(attachAssets);

  return {
    addAttachments: useMutation({ mutationFn: async () => attachFiles(await pickFiles()) }).mutate,
    removeAttachment: useMutation({ mutationFn: detachFile }).mutate,
  };
}
