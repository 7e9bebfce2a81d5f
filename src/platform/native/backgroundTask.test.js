import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask, getRegisteredTasksAsync } from 'expo-task-manager';

import { backgroundTask } from './backgroundTask';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { buildDraft } from '../../../test/drafts';
import { registerApp } from '../../registerApp';
import { queueDraft } from '../../sync/outbox/queueMessage';

const mockTasks = new Map();

jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  getRegisteredTasksAsync: async () => [...mockTasks.values()],
}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async (taskName, options) => {
    if (!mockTasks.has(taskName)) mockTasks.set(taskName, { taskName, options });
  }),
  unregisterTaskAsync: async (taskName) => void mockTasks.delete(taskName),
}));

describe('the registered task, with no component mounted', () => {
  let context;

  beforeEach(async () => {
    context = await createTestRuntime();
    await context.syncMail();
    context.services.lifecycle.setInForeground(false);
  });

  /** A new services object has no runtime yet, as in a process that the system started for the task. */
  function runRegisteredTask() {
    registerApp({ ...context.services, backgroundTask });
    const [, executeTask] = defineTask.mock.lastCall;
    return executeTask();
  }

  test('announces new mail and sets the badge', async () => {
    context.mailStore.addMessage();
    expect(await runRegisteredTask()).toBe(BackgroundTaskResult.Success);
    expect(context.services.notifications).toMatchObject({
      shownNotifications: [{ title: 'Ada Byrne' }],
      badgeCount: 1,
    });
  });

  test('dismisses the notification of mail that was read on another device', async () => {
    context.mailStore.addMessage();
    await runRegisteredTask();
    context.mailStore.getMailbox('INBOX').messages[0].isSeen = true;
    await runRegisteredTask();
    expect(await context.services.notifications.listPresented()).toEqual([]);
  });

  test('sends the Outbox although fetching fails', async () => {
    await queueDraft(context.runtime, buildDraft(context.account), 0);
    context.server.failCalls('listMailboxes', 'server_unreachable');
    await runRegisteredTask();
    expect(context.mailStore.sentMessages.size).toBe(1);
  });

  test('starts no backfill', async () => {
    for (let index = 0; index < 250; index += 1) context.mailStore.addMessage({ mailbox: 'Archive' });
    await runRegisteredTask();
    await runRegisteredTask();
    expect(
      await context.queryRows('SELECT count(*) AS count, sum(has_body) AS body_count FROM messages'),
    ).toEqual([{ count: 200, bodyCount: 0 }]);
  });
});

describe('scheduleTask', () => {
  beforeEach(() => backgroundTask.scheduleTask(15));

  test('changes the interval of a registered task', async () => {
    await backgroundTask.scheduleTask(60);
    expect(await getRegisteredTasksAsync()).toMatchObject([{ options: { minimumInterval: 60 } }]);
  });

  test('does not restart an unchanged interval', async () => {
    registerTaskAsync.mockClear();
    await backgroundTask.scheduleTask(15);
    expect(registerTaskAsync).not.toHaveBeenCalled();
  });

  test('unregisters the task for null', async () => {
    await backgroundTask.scheduleTask(null);
    expect(await getRegisteredTasksAsync()).toEqual([]);
  });
});
