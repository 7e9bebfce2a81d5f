import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUnreadCounter } from './useUnreadCounter';
import { Button } from '../../ui/Button';
import { FloatingSurface } from '../../ui/FloatingSurface';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { MAX_CONTROL_FONT_SCALE, SPACING } from '../../ui/tokens';
import { useShortcuts } from '../../ui/useShortcuts';

/** The "All" tab has the folder id null. */
export const FolderTabs = memo(function FolderTabs({
  folders,
  view: { accountId, folderId },
  onSelectFolder,
}) {
  const { t } = useTranslation('folders');
  const navigation = useNavigation();
  const countUnread = useUnreadCounter();
  const options = [{ id: null, name: t('all') }, ...folders].map(({ id, name }) => ({
    value: id,
    label: name,
    count: countUnread({ accountId, folderId: id }),
  }));
  const selectedIndex = options.findIndex(({ value }) => value === folderId);
  const stepFolder = (step) => onSelectFolder(options.at((selectedIndex + step) % options.length).value);
  useShortcuts({ nextFolder: () => stepFolder(1), previousFolder: () => stepFolder(-1) });
  const tabs = (
    <SegmentedControl label={t('title')} options={options} value={folderId} onChange={onSelectFolder} />
  );
  if (folders.length > 0) return tabs;
  return (
    <View style={styles.row}>
      <View style={styles.tabs}>{tabs}</View>
      <FloatingSurface style={styles.suggestion}>
        <Button
          variant="plain"
          isCompact
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          icon={Add01Icon}
          label={t('sortIntoFolders')}
          onPress={() => navigation.navigate('FolderEditor')}
          style={styles.button}
        />
      </FloatingSurface>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  tabs: { flex: 1 },
  suggestion: { flex: 2 },
  button: { flex: 1 },
});
