import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { createCommandMatcher } from './keymap';
import { ShortcutTable } from './ShortcutHelp';
import { IconButton } from '../../ui/IconButton';
import { useIsWideLayout } from '../../ui/layout';
import { useOverlayStore } from '../../ui/overlays/overlayStore';
import { Sheet } from '../../ui/overlays/Sheet';
import { SPACING } from '../../ui/tokens';
import { findShortcutHandler, SHORTCUT_PRIORITIES, useShortcuts } from '../../ui/useShortcuts';

const HELP_DIALOG_WIDTH = 1040;

/** Runs the commands of the keys that `keyboard` reports, and shows the help sheet. */
export function ShortcutHost({ keyboard }) {
  const { t } = useTranslation('desktop');
  const isWideLayout = useIsWideLayout();
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const closeHelp = () => setIsHelpOpen(false);
  const toastAction = useOverlayStore(({ toast }) => toast?.action);

  function runToastAction() {
    useOverlayStore.setState({ toast: null });
    toastAction.onPress();
  }

  useShortcuts(
    { showHelp: () => setIsHelpOpen(true), undo: toastAction?.label === t('general:undo') && runToastAction },
    SHORTCUT_PRIORITIES.app,
  );

  useEffect(() => {
    const matchCommands = createCommandMatcher();
    return keyboard.subscribe((keyName, isRepeat) => {
      const handler = findShortcutHandler(matchCommands(keyName, isRepeat));
      handler?.();
      return Boolean(handler);
    });
  }, [keyboard]);

  return (
    isHelpOpen && (
      <Sheet isOpen title={t('shortcuts.title')} dialogWidth={HELP_DIALOG_WIDTH} onClose={closeHelp}>
        {isWideLayout && (
          <IconButton
            icon={Cancel01Icon}
            label={t('general:close')}
            onPress={closeHelp}
            style={styles.closeButton}
          />
        )}
        <ShortcutTable />
      </Sheet>
    )
  );
}

const styles = StyleSheet.create({
  closeButton: { position: 'absolute', top: SPACING.md, right: SPACING.md },
});
