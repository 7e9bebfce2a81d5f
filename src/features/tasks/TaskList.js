import Search01Icon from '@hugeicons/core-free-icons/Search01Icon';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TaskRow } from './TaskRow';
import { useTaskActions } from './useTaskActions';
import { useToday } from './useToday';
import { groupTasksByDueDate } from '../../domain/tasks/dueGroups';
import { Card, SectionTitle } from '../../ui/Card';
import { EmptyState, ErrorState } from '../../ui/EmptyState';
import { FLOATING_ACTION_CLEARANCE } from '../../ui/FloatingActionButton';
import { useBottomInset } from '../../ui/layout';
import { TextSkeleton } from '../../ui/TextSkeleton';
import { createThemedStyles } from '../../ui/theme';
import { RADII, SIZES, SPACING } from '../../ui/tokens';
import { KIND_ICONS } from '../sources/collectionLabels';
import { ObjectList } from '../sources/ObjectList';
import { useIsFirstSyncRunning } from '../sources/useSources';

const getItemKey = ({ group, task }) => String(task?.id ?? group);
const getItemType = ({ task }) => (task ? 'task' : 'heading');

function buildListItems({ tasks, isDone }, today) {
  if (tasks.length === 0) return [];
  const groups = isDone ? [{ name: 'done', tasks }] : groupTasksByDueDate(tasks, today);
  return groups.flatMap(({ name: group, tasks: groupTasks }) => [
    { group },
    ...groupTasks.map((task, index) => ({
      group,
      task,
      isFirst: index === 0,
      isLast: index === groupTasks.length - 1,
    })),
  ]);
}

function TaskListSkeleton() {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <Card>
        <TextSkeleton style={styles.skeletonRow} />
        <TextSkeleton style={styles.skeletonRow} />
        <TextSkeleton style={styles.skeletonRow} />
      </Card>
    </View>
  );
}

function TaskListPlaceholder({ list: { data, error, refetch } }) {
  const { t } = useTranslation('tasks');
  const isFirstSyncRunning = useIsFirstSyncRunning('task');
  if (!data || isFirstSyncRunning)
    return error ? <ErrorState error={error} onRetry={refetch} /> : <TaskListSkeleton />;
  const state = (data.query && 'search') || (data.isDone ? 'done' : 'open');
  return (
    <EmptyState
      icon={data.query ? Search01Icon : KIND_ICONS.task}
      title={t(`empty.${state}.title`)}
      message={t(`empty.${state}.message`)}
    />
  );
}

/** `list` is the result of `useTaskList`. `header` scrolls with the tasks. */
export function TaskList({ list, header, topInset }) {
  const { t } = useTranslation('tasks');
  const styles = useStyles();
  const actions = useTaskActions();
  const today = useToday();
  const listRef = useRef(null);
  const bottomInset = useBottomInset() + FLOATING_ACTION_CLEARANCE;
  const { data } = list;
  const items = useMemo(() => (data ? buildListItems(data, today) : []), [data, today]);

  useEffect(
    () => void listRef.current?.scrollToTop({ animated: false }),
    [data?.isDone, data?.collectionId, data?.query],
  );

  function renderItem({ item: { group, task, isFirst, isLast } }) {
    if (!task) {
      return (
        <View style={styles.heading}>
          <SectionTitle
            title={t(`groups.${group}`)}
            color={group === 'overdue' ? 'dangerText' : 'accentText'}
          />
        </View>
      );
    }
    return (
      <View style={[styles.row, isFirst ? styles.firstRow : styles.dividedRow, isLast && styles.lastRow]}>
        <TaskRow
          task={task}
          today={today}
          isDayImplied={group === 'today' || group === 'tomorrow'}
          isListImplied={data.collectionId !== null}
          actions={actions}
        />
      </View>
    );
  }

  return (
    <ObjectList
      ref={listRef}
      data={items}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListEmptyComponent={<TaskListPlaceholder list={list} />}
      onEndReached={list.loadNextPage}
      onEndReachedThreshold={2}
      topInset={topInset}
      bottomInset={bottomInset}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: { paddingHorizontal: SIZES.gutter, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  row: { marginHorizontal: SIZES.gutter, backgroundColor: colors.surface },
  skeletonRow: { padding: SPACING.lg },
  firstRow: { borderTopLeftRadius: RADII.xl, borderTopRightRadius: RADII.xl },
  lastRow: { borderBottomLeftRadius: RADII.xl, borderBottomRightRadius: RADII.xl },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.border },
}));
