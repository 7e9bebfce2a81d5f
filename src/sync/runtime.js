import { resumeAccountRemovals } from './accounts/removeAccount';
import { createSessionRevoker, startSessionRevocation } from './accounts/sessionRevoker';
import { startBackgroundScheduling } from './backgroundSync';
import { createReminderScheduler, startReminderScheduling } from './calendar/reminders';
import { createCollectionSync } from './collections/collectionSync';
import { startForegroundCollectionSync } from './collections/foregroundCollectionSync';
import { createBackupUpdater, startDeviceBackup } from './deviceBackup';
import { createDraftSync } from './drafts/draftSync';
import { startForegroundDraftSync } from './drafts/foregroundDraftSync';
import { createEventEmitter } from './eventEmitter';
import { startFolderSorting } from './folderSorting';
import { createBodyLoader } from './mail/bodyLoader';
import { startForegroundMailSync } from './mail/foregroundMailSync';
import { createMailSync } from './mail/mailSync';
import { startForegroundNotifications } from './notifications/foregroundNotifications';
import { createMailNotifier } from './notifications/mailNotifier';
import { startForegroundOutbox } from './outbox/foregroundOutbox';
import { createOutbox } from './outbox/outbox';
import { createTransportRegistry } from './transportRegistry';
import { openDatabase } from '../database/openDatabase';
import { loadSettingsStore } from '../database/settingsStore';
import { applyLanguage } from '../i18n';

/** Each starts timers or subscriptions, and returns the function that stops them. */
const FOREGROUND_TASKS = [
  startDeviceBackup,
  resumeAccountRemovals,
  startSessionRevocation,
  startForegroundNotifications,
  startBackgroundScheduling,
  startForegroundMailSync,
  startFolderSorting,
  startForegroundOutbox,
  startForegroundDraftSync,
  startForegroundCollectionSync,
  startReminderScheduling,
];

const runtimesByServices = new WeakMap();

/** Returns the settings store, and applies its `language` whenever that changes. */
export async function loadSettings(services) {
  const settings = await loadSettingsStore(services.settingsStorage);
  const updateLanguage = ({ language }) => applyLanguage(language, services.getDeviceLocale());
  updateLanguage(settings.getState());
  settings.subscribe(updateLanguage);
  // Android changes its language and clock format without restarting the app.
  services.lifecycle.subscribe(() => updateLanguage(settings.getState()));
  return settings;
}

/** Opens the stored data and builds everything that works on it. It needs no UI and starts no work. */
export async function createRuntime(services) {
  const settings = await loadSettings(services);
  const database = await openDatabase(await services.openDatabaseDriver());
  const runtime = { services, settings, database, events: createEventEmitter() };
  runtime.transports = createTransportRegistry(runtime);
  runtime.sessionRevoker = createSessionRevoker(runtime);
  runtime.bodyLoader = createBodyLoader(runtime);
  runtime.mailSync = createMailSync(runtime);
  runtime.mailNotifier = createMailNotifier(runtime);
  runtime.outbox = createOutbox(runtime);
  runtime.draftSync = createDraftSync(runtime);
  runtime.collectionSync = createCollectionSync(runtime);
  runtime.scheduleReminders = createReminderScheduler(runtime);
  runtime.updateBackup = createBackupUpdater(runtime);
  return runtime;
}

/** Returns the one runtime of `services`, which the UI and the background task share. */
export async function getSharedRuntime(services) {
  if (!runtimesByServices.has(services)) runtimesByServices.set(services, createRuntime(services));
  try {
    return await runtimesByServices.get(services);
  } catch (error) {
    runtimesByServices.delete(services);
    throw error;
  }
}

/** Starts the work that runs while the app is in use. Returns the function that stops it. */
export function startForegroundTasks(runtime) {
  const stopFunctions = FOREGROUND_TASKS.map((startTask) => startTask(runtime));
  return () => stopFunctions.forEach((stop) => stop());
}
