import { createSerialTask } from './serialTask';

/** Each step is `(runtime) => Promise`. They run in this order, because the system can end the task early. */
const BACKGROUND_STEPS = {
  refreshConnectivity: ({ services }) => services.connectivity.refreshState(),
  // Concurrent, so that a large upload does not delay new mail.
  exchangeMail: ({ mailSync, outbox }) =>
    Promise.all([mailSync.refreshAllAccounts(), outbox.sendDueItems({ shouldRetryEarly: true })]),
  updateNotifications: ({ mailNotifier }) => mailNotifier.requestUpdate(),
  syncDrafts: ({ draftSync }) => draftSync.syncDrafts(),
  syncCollections: ({ collectionSync }) => collectionSync.syncAllSources(),
  scheduleReminders: ({ scheduleReminders }) => scheduleReminders(),
  revokeSessions: ({ sessionRevoker }) => sessionRevoker.revokeSessions(),
};

/** Runs every step, also after one has failed. Returns true when none threw. */
export async function runBackgroundSync(runtime) {
  let isSuccess = true;
  for (const [name, runStep] of Object.entries(BACKGROUND_STEPS)) {
    try {
      await runStep(runtime);
    } catch (error) {
      console.error(`Background step ${name} failed.`, error);
      isSuccess = false;
    }
  }
  return isSuccess;
}

/** A foreground task that applies the `backgroundFetchMinutes` setting. The web has no background task. */
export function startBackgroundScheduling({ settings, services: { backgroundTask } }) {
  const applyInterval = createSerialTask(() =>
    backgroundTask
      ?.scheduleTask(settings.getState().backgroundFetchMinutes)
      .catch((error) => console.error('Scheduling the background task failed.', error)),
  );
  applyInterval();
  return settings.subscribe(
    (state, previousState) =>
      state.backgroundFetchMinutes !== previousState.backgroundFetchMinutes && applyInterval(),
  );
}
