import Calendar03Icon from '@hugeicons/core-free-icons/Calendar03Icon';
import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDue } from './taskLabels';
import { getObject, saveObject } from '../../database/collections/objects';
import { getDueDate, getRelativeDate } from '../../domain/tasks/dueGroups';
import { patchTask, setTaskDone } from '../../domain/tasks/editTask';
import { parseTask } from '../../domain/tasks/readTask';
import { showMenu } from '../../ui/overlays/overlayStore';
import { useOpenConversation } from '../conversation/useOpenConversation';
import { useDatabaseMutation } from '../runtime/queries';
import { useRuntime } from '../runtime/RuntimeContext';
import { useObjectDeletion, useUndoToast } from '../sources/useObjectDeletion';

const DUE_SHORTCUTS = { dueToday: 0, dueTomorrow: 1 };

/** Returns the function that applies `patchText` to a task, and offers Undo with the text of `describeResult`. */
function useTaskChange() {
  const showUndoToast = useUndoToast();
  async function changeTask(connection, { taskId, patchText }) {
    const previousObject = await getObject(connection, taskId);
    if (!previousObject) return null;
    const text = patchText(previousObject.text);
    await saveObject(connection, { ...previousObject, text });
    return { previousObject, task: parseTask(text) };
  }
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
  const changeTask = useTaskChange();
  const deleteTask = useObjectDeletion(t('results.deleted'));

  return useMemo(() => {
    function toggleDone({ id, isDone: wasDone }) {
      haptics.playImpact();
      changeTask({
        taskId: id,
        patchText: (text) => setTaskDone(text, !wasDone),
        describeResult({ isDone, due }) {
          if (wasDone) return t('results.reopened');
          return isDone ? t('results.completed') : t('results.repeated', { due: formatDue(due) });
        },
      });
    }

    function openMenu({ id, title, due, isDone }, event) {
      const dueItems = Object.entries(DUE_SHORTCUTS)
        .map(([name, dayCount]) => ({ label: t(name), dueDate: getRelativeDate(dayCount) }))
        .filter(({ dueDate }) => !isDone && dueDate !== getDueDate(due))
        .map(({ label, dueDate }) => ({
          label,
          icon: Calendar03Icon,
          onPress: () =>
            changeTask({
              taskId: id,
              patchText: (text) => patchTask(text, {}, { dueDate }),
              describeResult: () => label,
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
  }, [t, navigation, haptics, openConversation, changeTask, deleteTask]);
}
