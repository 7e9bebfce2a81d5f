import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask, getRegisteredTasksAsync } from 'expo-task-manager';

const TASK_NAME = 'kithmail-sync';

export const backgroundTask = {
  /**
   * Must be called while the bundle loads, because the system runs the task without mounting a component.
   * @param {() => Promise<boolean>} runTask Resolves with true on success.
   */
  defineTask(runTask) {
    defineTask(TASK_NAME, async () =>
      (await runTask()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
    );
  },

  /** `intervalMinutes` is at least 15, or null to stop the task. */
  async scheduleTask(intervalMinutes) {
    const task = (await getRegisteredTasksAsync()).find(({ taskName }) => taskName === TASK_NAME);
    // Registering again would restart the interval, and registerTaskAsync ignores a task that is registered.
    if (task?.options.minimumInterval === intervalMinutes) return;
    if (task) await unregisterTaskAsync(TASK_NAME);
    if (intervalMinutes !== null) await registerTaskAsync(TASK_NAME, { minimumInterval: intervalMinutes });
  },
};
