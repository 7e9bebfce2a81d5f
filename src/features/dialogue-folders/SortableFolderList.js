import DragDropVerticalIcon from '@hugeicons/core-free-icons/DragDropVerticalIcon';
import FolderLibraryIcon from '@hugeicons/core-free-icons/FolderLibraryIcon';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { Text } from '../../ui/Text';
import { createThemedStyles, useColors } from '../../ui/theme';
import { ANIMATION_DURATION_MS, SPACING, TYPOGRAPHY } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useRuntime } from '../runtime/RuntimeContext';

const TEXT_HEIGHT = TYPOGRAPHY.body.lineHeight + TYPOGRAPHY.preview.lineHeight;
const INDEX_STEPS = { moveUp: -1, moveDown: 1 };

/** `orderedIds` is the shared value that holds the displayed order, also during a drag. */
function FolderRow({ folder, index, folderCount, rowHeight, orderedIds, onOpen, onMove }) {
  const { t } = useTranslation('folders');
  const styles = useStyles();
  const { surface, selected } = useColors();
  const { playImpact } = useRuntime().services.haptics;
  const { id, name, rules } = folder;
  const dragTop = useSharedValue(null);
  const ruleCount = t('ruleCount', { count: rules.length });

  const dragGesture = Gesture.Pan()
    .minDistance(0)
    .onUpdate(({ translationY }) => {
      const top = clamp(index * rowHeight + translationY, 0, (folderCount - 1) * rowHeight);
      const targetIndex = Math.round(top / rowHeight);
      dragTop.set(top);
      if (orderedIds.get()[targetIndex] === id) return;
      const otherIds = orderedIds.get().filter((otherId) => otherId !== id);
      orderedIds.set([...otherIds.slice(0, targetIndex), id, ...otherIds.slice(targetIndex)]);
      scheduleOnRN(playImpact);
    })
    .onEnd(() => {
      const targetIndex = orderedIds.get().indexOf(id);
      dragTop.set(null);
      if (targetIndex !== index) scheduleOnRN(onMove, targetIndex);
    });

  const rowStyle = useAnimatedStyle(() => {
    const isDragged = dragTop.get() !== null;
    const restingTop = orderedIds.get().indexOf(id) * rowHeight;
    return {
      top: withTiming(dragTop.get() ?? restingTop, { duration: isDragged ? 0 : ANIMATION_DURATION_MS }),
      zIndex: isDragged ? 1 : 0,
      backgroundColor: isDragged ? selected : surface,
    };
  });

  const actionNames = [index > 0 && 'moveUp', index < folderCount - 1 && 'moveDown'].filter(Boolean);
  return (
    <Animated.View style={[styles.row, { height: rowHeight }, rowStyle]}>
      <Touchable
        aria-label={`${name}, ${ruleCount}`}
        accessibilityActions={actionNames.map((actionName) => ({ name: actionName, label: t(actionName) }))}
        onAccessibilityAction={({ nativeEvent }) => onMove(index + INDEX_STEPS[nativeEvent.actionName])}
        onPress={onOpen}
        style={styles.button}
      >
        <IconTile icon={FolderLibraryIcon} />
        <View style={styles.texts}>
          <Text numberOfLines={1}>{name}</Text>
          <Text variant="preview" color="secondaryText" numberOfLines={1}>
            {[ruleCount, ...rules.slice(0, 3).map(({ value }) => value)].join(' · ')}
          </Text>
        </View>
      </Touchable>
      <GestureDetector gesture={dragGesture}>
        <View testID="folder-drag-handle" collapsable={false} style={styles.handle}>
          <Icon icon={DragDropVerticalIcon} size={24} color="secondaryText" strokeWidth={2.5} />
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

export function SortableFolderList({ folders, onOpenFolder, onMoveFolder }) {
  const rowHeight = Math.ceil(TEXT_HEIGHT * useWindowDimensions().fontScale) + SPACING.xl;
  const orderedIds = useSharedValue(folders.map(({ id }) => id));
  useEffect(() => orderedIds.set(folders.map(({ id }) => id)), [folders, orderedIds]);

  return (
    // The card clips the last row's divider.
    <View style={{ height: folders.length * rowHeight - 1 }}>
      {folders.map((folder, index) => (
        <FolderRow
          key={folder.id}
          folder={folder}
          index={index}
          folderCount={folders.length}
          rowHeight={rowHeight}
          orderedIds={orderedIds}
          onOpen={() => onOpenFolder(folder)}
          onMove={(targetIndex) => onMoveFolder(folder, targetIndex)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingLeft: 14 },
  texts: { flex: 1 },
  handle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    cursor: Platform.select({ web: 'grab' }),
  },
}));
