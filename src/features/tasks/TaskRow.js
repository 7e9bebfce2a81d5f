import BubbleChatIcon from '@hugeicons/core-free-icons/BubbleChatIcon';
import RepeatIcon from '@hugeicons/core-free-icons/RepeatIcon';
import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDue } from './taskLabels';
import { getDueDate, hasDueTime } from '../../domain/tasks/dueGroups';
import { getShortName } from '../../i18n/names';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { RADII, SIZES, SPACING } from '../../ui/tokens';
import { createMenuTriggerProps, Touchable } from '../../ui/Touchable';
import { ConflictBadge } from '../sources/ConflictBadge';

function TaskCheckbox({ task: { isDone, isReadOnly, color }, label, onPress }) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isDone}
      aria-label={label}
      disabled={isReadOnly}
      onPress={onPress}
      style={styles.checkbox}
    >
      <View style={[styles.checkmark, { borderColor: color }, isDone && { backgroundColor: color }]}>
        {isDone && <Icon icon={Tick02Icon} size={16} color="onAccent" strokeWidth={2.5} />}
      </View>
    </Touchable>
  );
}

/** `actions` is the result of `useTaskActions`. `isDayImplied` and `isListImplied` leave out what a heading states. */
export const TaskRow = memo(function TaskRow({ task, today, isDayImplied, isListImplied, actions }) {
  const { t } = useTranslation('tasks');
  const { due, isDone, listName, sender, syncProblem } = task;
  const title = task.title || t('untitled');
  const dueText = due && (!isDayImplied || hasDueTime(due)) ? formatDue(due) : '';
  const isOverdue = due !== null && !isDone && getDueDate(due) < today;
  const origin = [!isListImplied && listName, sender && t('fromSender', { name: getShortName(sender) })]
    .filter(Boolean)
    .join(' · ');

  return (
    <View style={styles.row} testID="task-row">
      <TaskCheckbox task={task} label={title} onPress={() => actions.toggleDone(task)} />
      <Touchable
        onPress={() => actions.openTask(task)}
        style={styles.content}
        {...(!task.isReadOnly && createMenuTriggerProps((event) => actions.openMenu(task, event)))}
      >
        <View style={styles.texts}>
          <Text
            numberOfLines={3}
            color={isDone ? 'secondaryText' : 'text'}
            style={isDone && styles.doneTitle}
          >
            {title}
          </Text>
          {Boolean(dueText || origin) && (
            <Text variant="preview" color="secondaryText" numberOfLines={2}>
              <Text variant="preview" color={isOverdue ? 'dangerText' : 'secondaryText'}>
                {dueText}
              </Text>
              {dueText && origin ? ` · ${origin}` : origin}
            </Text>
          )}
        </View>
        {task.isRepeating && <Icon icon={RepeatIcon} size={16} color="secondaryText" label={t('repeats')} />}
        {syncProblem && <ConflictBadge problem={syncProblem} />}
      </Touchable>
      {task.messageId !== null && (
        <IconButton
          icon={BubbleChatIcon}
          label={t('openMessage')}
          color="secondaryText"
          size={SIZES.touchTarget}
          iconSize={18}
          onPress={() => actions.openMessage(task)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs },
  checkbox: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.full,
  },
  checkmark: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderWidth: 2,
    borderRadius: RADII.full,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 50,
    padding: SPACING.xs,
    paddingRight: SPACING.md,
    borderRadius: RADII.lg,
  },
  texts: { flex: 1 },
  doneTitle: { textDecorationLine: 'line-through' },
});
