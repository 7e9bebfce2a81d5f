import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ModalLayer } from './ModalLayer';
import { useIsWideLayout } from '../layout';
import { Text } from '../Text';
import { createThemedStyles } from '../theme';
import { FLOATING_SHADOW, RADII, SIZES, SPACING } from '../tokens';

// A browser scrolls a container with hidden overflow to a field that is focused while the sheet slides in.
const CONTAINER_STYLE = Platform.select({ web: { overflowX: 'clip', overflowY: 'clip' } });

/** A bottom sheet, or a centered dialog in a wide layout. See ModalLayer for the props. */
export function Sheet({ title, subtitle, dialogWidth = 420, children, ...layerProps }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWideLayout = useIsWideLayout();
  const heading = Boolean(title) && (
    <View style={styles.heading}>
      <Text variant="dialogTitle" role="heading" aria-level={2}>
        {title}
      </Text>
      {Boolean(subtitle) && (
        <Text variant="preview" color="secondaryText" numberOfLines={1}>
          {subtitle}
        </Text>
      )}
    </View>
  );

  return (
    <ModalLayer label={title} {...layerProps}>
      {isWideLayout ? (
        <ScrollView
          style={[
            styles.dialog,
            { width: dialogWidth, marginVertical: Math.max(insets.top, insets.bottom) + SPACING.lg },
          ]}
          contentContainerStyle={styles.dialogContent}
          keyboardShouldPersistTaps="handled"
        >
          {heading}
          {children}
        </ScrollView>
      ) : (
        <BottomSheet
          // By default the sheet is a single accessibility element, which hides its controls on iOS.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          containerStyle={CONTAINER_STYLE}
          enablePanDownToClose
          topInset={insets.top + SPACING.xl}
          onClose={layerProps.onClose}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
        >
          <BottomSheetScrollView
            contentContainerStyle={StyleSheet.flatten([
              styles.sheetContent,
              { paddingBottom: insets.bottom + SPACING.lg },
            ])}
            keyboardShouldPersistTaps="handled"
          >
            {heading}
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      )}
    </ModalLayer>
  );
}

function SheetBackground({ style }) {
  const styles = useStyles();
  return <View style={[style, styles.sheetBackground]} />;
}

function SheetHandle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createThemedStyles((colors) => ({
  heading: { gap: 2, paddingHorizontal: SPACING.md },
  dialog: {
    flexGrow: 0,
    alignSelf: 'center',
    maxWidth: '94%',
    borderRadius: RADII.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    boxShadow: FLOATING_SHADOW,
  },
  dialogContent: { gap: SPACING.md, padding: SPACING.md, paddingTop: SPACING.xl },
  sheetContent: { gap: SPACING.md, paddingHorizontal: SIZES.gutter },
  sheetBackground: {
    borderTopLeftRadius: RADII.xl,
    borderTopRightRadius: RADII.xl,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: SPACING.sm,
    marginBottom: SPACING.md,
    borderRadius: RADII.full,
    backgroundColor: `${colors.secondaryText}66`,
  },
}));
