import { ImagePreview } from './ImagePreview';
import { TextPreview } from './TextPreview';
import { ShareButton, ViewerFrame } from './ViewerFrame';
import { getPreviewKind } from '../../domain/content/attachments';
import { useRuntime } from '../runtime/RuntimeContext';

export function AttachmentPreviewScreen({ route }) {
  const { path, filename, mime } = route.params;
  const { PdfView } = useRuntime().services;
  const kind = getPreviewKind(mime);
  return (
    <ViewerFrame title={filename} actions={<ShareButton path={path} mime={mime} />}>
      {kind === 'image' && <ImagePreview path={path} label={filename} />}
      {kind === 'text' && <TextPreview path={path} />}
      {kind === 'pdf' && <PdfView path={path} />}
    </ViewerFrame>
  );
}
