import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QuickAdd } from './QuickAdd';
import { TaskList } from './TaskList';
import { TaskListsPane } from './TaskListsPane';
import { useListMenuItems } from './useListMenuItems';
import { useTaskList } from './useTaskList';
import { FloatingActionButton } from '../../ui/FloatingActionButton';
import { useHeaderHeight } from '../../ui/Header';
import { TabBarOverlapContext, useIsWideLayout } from '../../ui/layout';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SIZES } from '../../ui/tokens';
import { CollectionHeader } from '../sources/CollectionHeader';
import { useCollectionFilter } from '../sources/useCollectionFilter';

export function TasksScreen({ navigation }) {
  const { t } = useTranslation('tasks');
  const [headerHeight, setHeaderHeight] = useHeaderHeight();
  const isWideLayout = useIsWideLayout();
  const [status, setStatus] = useState('open');
  const filter = useCollectionFilter('task');
  const list = useTaskList(filter, status === 'done');
  const { newListItem, editListItem } = useListMenuItems(filter);
  const { collectionId } = filter;

  const statusOptions = [
    { value: 'open', label: t('open'), count: list.data?.openCount },
    { value: 'done', label: t('done') },
  ];
  const tasks = (
    <View style={styles.tasks}>
      <CollectionHeader
        filter={filter}
        newItem={newListItem}
        editItem={editListItem}
        below={
          <SegmentedControl
            label={t('statusFilter')}
            options={statusOptions}
            value={status}
            onChange={setStatus}
          />
        }
        onHeightChange={setHeaderHeight}
      />
      <TaskList
        list={list}
        topInset={headerHeight}
        header={<QuickAdd collectionId={collectionId} isHidden={status === 'done' || filter.isSearching} />}
      />
      <FloatingActionButton
        icon={Add01Icon}
        label={t('editor.newTitle')}
        onPress={() => navigation.navigate('TaskEditor', { collectionId })}
        testID="new-task"
      />
    </View>
  );
  return (
    <View style={styles.screen}>
      {isWideLayout && <TaskListsPane filter={filter} newListItem={newListItem} />}
      <View style={styles.pane}>
        <TabBarOverlapContext value={!isWideLayout}>{tasks}</TabBarOverlapContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  tasks: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: SIZES.pageWidth },
});
