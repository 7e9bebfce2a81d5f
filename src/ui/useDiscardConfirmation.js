import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from './overlays/overlayStore';
import { useCloseConfirmation } from './useCloseConfirmation';

/**
 * Asks before any back action closes a screen that `hasUnsavedChanges`, and before its window closes.
 * Returns a function that closes the screen without asking, for use after a save.
 */
export function useDiscardConfirmation(hasUnsavedChanges) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSavedRef = useRef(false);

  useCloseConfirmation(hasUnsavedChanges);
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const isConfirmed =
      isSavedRef.current ||
      (await requestConfirmation({
        title: t('discardChanges.title'),
        message: t('discardChanges.message'),
        confirmLabel: t('discard'),
        cancelLabel: t('discardChanges.keepEditing'),
        isDestructive: true,
      }));
    if (isConfirmed) navigation.dispatch(data.action);
  });

  return function closeWithoutConfirmation() {
    isSavedRef.current = true;
    navigation.goBack();
  };
}
