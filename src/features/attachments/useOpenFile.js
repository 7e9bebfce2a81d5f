import { useNavigation } from '@react-navigation/native';

import { getPreviewKind } from '../../domain/content/attachments';
import { showErrorToast } from '../../ui/overlays/overlayStore';
import { useRuntime } from '../runtime/RuntimeContext';

/** Returns the function that shows a stored file in the app's preview, or else in the system's viewer. */
export function useOpenFile() {
  const navigation = useNavigation();
  const { files, PdfView } = useRuntime().services;
  return function openFile(path, { filename, mime }) {
    const kind = getPreviewKind(mime);
    const hasPreview = kind === 'pdf' ? Boolean(PdfView) && /\.pdf$/i.test(path) : kind !== null;
    if (hasPreview) navigation.navigate('AttachmentPreview', { path, filename, mime });
    else files.open(path, mime).catch(showErrorToast);
  };
}
