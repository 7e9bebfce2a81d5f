import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../ui/Card';
import { CardRow } from '../../ui/CardRow';
import { HeaderButton } from '../../ui/Header';
import { Page } from '../../ui/Page';
import { createThemedStyles } from '../../ui/theme';
import { useListPaneWidth } from '../runtime/SplitView';
import { listFilterItems } from '../sources/CollectionHeader';

/** The task lists of a wide layout, in the column that the tab bar occupies. */
export function TaskListsPane({ filter, newListItem }) {
  const { t } = useTranslation('sources');
  const styles = useStyles();
  const width = useListPaneWidth();
  const items = listFilterItems(filter, t);
  return (
    <View style={{ width }}>
      <Page title={t('tasks:lists')} actions={<HeaderButton {...newListItem} />}>
        <Card>
          {items.map(({ label, description, icon, leading, isSelected, onPress }, index) => (
            <View key={index} style={isSelected && styles.selectedRow}>
              <CardRow
                icon={icon}
                leading={<View style={styles.leading}>{leading}</View>}
                title={label}
                subtitle={description}
                aria-current={isSelected}
                accessibilityState={{ selected: isSelected }}
                onPress={onPress}
              />
            </View>
          ))}
        </Card>
      </Page>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  selectedRow: { backgroundColor: colors.selected },
  leading: { width: 36, alignItems: 'center' },
}));
