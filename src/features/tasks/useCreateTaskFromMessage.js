import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { buildTaskFromMessage } from '../../domain/tasks/taskForm';

/** Returns the function that opens the editor of a new task that links back to the given message. */
export function useCreateTaskFromMessage() {
  const navigation = useNavigation();
  return useCallback(
    (message) => navigation.navigate('TaskEditor', { fields: buildTaskFromMessage(message) }),
    [navigation],
  );
}
