import { AppState } from 'react-native';

import { systemIntegration } from './systemIntegration';

const isInForeground = () => AppState.currentState !== 'background';

export const lifecycle = {
  isInForeground,
  hasFocus: isInForeground,

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },

  /** Runs `task`, during which iOS grants about 30 seconds in the background instead of about 5. */
  async delaySuspension(task) {
    const taskId = await systemIntegration?.beginBackgroundTask();
    try {
      return await task();
    } finally {
      await systemIntegration?.endBackgroundTask(taskId);
    }
  },
};
