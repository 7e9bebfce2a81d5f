import Calendar03Icon from '@hugeicons/core-free-icons/Calendar03Icon';
import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDue } from './taskLabels';
import { changeTask } from '../../database/tasks';
import { listDueShortcuts } from '../../domain/tasks/dueGroups';
import { patchTask, setTaskDone } from '../../domain/tasks/editTask';
import { showMenu } from '../../ui/overlays/overlayStore';
import { useOpenConversation } from '../conversation/useOpenConversation';
import { useDatabaseMutation } from '../runtime/queries';
import { useRuntime } from '../runtime/RuntimeContext';
import { useObjectDeletion, useUndoToast } from '../sources/useObjectDeletion';

/** Returns the function that applies `patchText` to a task, and offers Undo with the text of `describeResult`. */
function useTaskChange() {
  const showUndoToast = useUndoToast();
  return useDatabaseMutation(changeTask, {
    onSuccess: (result, { describeResult }) =>
      result && showUndoToast(describeResult(result.task), result.previousObject),
  }).mutate;
}

/** Returns the handlers of a TaskRow. The result keeps its identity between renders. */
export function useTaskActions() {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const { haptics } = useRuntime().services;
  const openConversation = useOpenConversation();
  const applyChange = useTaskChange();
  const deleteTask = useObjectDeletion(t('results.deleted'));

  return useMemo(() => {
    function toggleDone({ id, isDone: wasDone }) {
      haptics.playImpact();
      applyChange({
        taskId: id,
        patchText: (text) => setTaskDone(text, !wasDone),
        describeResult({ isDone, due }) {
          if (wasDone) return t('results.reopened');
          return isDone ? t('results.completed') : t('results.repeated', { due: formatDue(due) });
        },
      });
    }

    function openMenu({ id, title, due, isDone }, event) {
      const dueItems = listDueShortcuts({ due, isDone }).map(({ name, dueDate }) => ({
        label: t(name),
        icon: Calendar03Icon,
        onPress: () =>
          applyChange({
            taskId: id,
            patchText: (text) => patchTask(text, {}, { dueDate }),
            describeResult: () => t(name),
          }),
      }));
      const deleteItem = {
        label: t('general:delete'),
        icon: Delete02Icon,
        isDestructive: true,
        onPress: () => deleteTask(id),
      };
      showMenu({ title, items: [...dueItems, deleteItem], event });
    }

    return {
      toggleDone,
      openMenu,
      openTask: ({ id }) => navigation.navigate('TaskEditor', { taskId: id }),
      openMessage: openConversation,
    };
  }, [t, navigation, haptics, openConversation, applyChange, deleteTask]);
}
