import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { DropOverlay } from './DropOverlay';
import { unsavedChangesStore } from '../../ui/useCloseConfirmation';
import { ShortcutHost } from '../shortcuts/ShortcutHost';

/** Connects the app to `services.desktop`. */
export function DesktopHost({ desktop: { closeGuard, incomingFiles, keyboard, setDocumentLanguage } }) {
  const { language } = useTranslation().i18n;
  useEffect(() => setDocumentLanguage(language), [language, setDocumentLanguage]);
  useEffect(
    () =>
      unsavedChangesStore.subscribe(({ componentCount }) =>
        closeGuard.setHasUnsavedChanges(componentCount > 0),
      ),
    [closeGuard],
  );
  return (
    <>
      <ShortcutHost keyboard={keyboard} />
      <DropOverlay incomingFiles={incomingFiles} />
    </>
  );
}
