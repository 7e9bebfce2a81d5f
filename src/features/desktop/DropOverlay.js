import Attachment01Icon from '@hugeicons/core-free-icons/Attachment01Icon';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { MAX_ATTACHMENT_BYTES } from '../../domain/composing/drafts';
import { formatByteCount } from '../../i18n/formats';
import { EmptyState } from '../../ui/EmptyState';
import { createThemedStyles } from '../../ui/theme';
import { RADII, SIZES } from '../../ui/tokens';

/** Covers the window while files are dragged over a screen that can attach them. */
export function DropOverlay({ incomingFiles }) {
  const { t } = useTranslation('desktop');
  const styles = useStyles();
  const isDragging = useStore(incomingFiles.store, (state) => state.isDragging);
  return (
    isDragging && (
      <View style={styles.overlay}>
        <View style={styles.frame}>
          <EmptyState
            icon={Attachment01Icon}
            title={t('drop.title')}
            message={t('drop.message', { limit: formatByteCount(MAX_ATTACHMENT_BYTES) })}
          />
        </View>
      </View>
    )
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    padding: SIZES.gutter,
    backgroundColor: `${colors.background}D9`,
    backdropFilter: 'blur(6px)',
    pointerEvents: 'none',
  },
  frame: {
    flex: 1,
    borderRadius: RADII.xl,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.accentText,
  },
}));
