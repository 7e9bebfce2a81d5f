// A timer stops while the computer sleeps and overflows after 24 days, so the clock is read again.
const MAX_TIMER_DELAY_MS = 30_000;

function readPermission() {
  const permission = globalThis.Notification?.permission ?? 'denied';
  return permission === 'default' ? 'undetermined' : permission;
}

/** Implements the interface of native/notifications.js for as long as the window is open. */
export function createNotifications() {
  const presentedById = new Map();
  const scheduledById = new Map();
  const tapListeners = new Set();

  async function dismissNotification(id) {
    presentedById.get(id)?.handle.close();
    presentedById.delete(id);
  }

  async function showNotification(notification) {
    if (readPermission() !== 'granted') return;
    const { id, title, body, target } = notification;
    const handle = new Notification(title, { body, tag: id, renotify: true, icon: '/icons/icon-192.png' });
    handle.onclick = () => {
      window.focus();
      dismissNotification(id);
      tapListeners.forEach((listener) => listener(target));
    };
    handle.onclose = () => presentedById.get(id)?.handle === handle && presentedById.delete(id);
    presentedById.set(id, { notification, handle });
  }

  async function cancelScheduled(id) {
    clearTimeout(scheduledById.get(id)?.timer);
    scheduledById.delete(id);
  }

  async function scheduleNotification(notification) {
    cancelScheduled(notification.id);
    const delay = Math.min(notification.time - Date.now(), MAX_TIMER_DELAY_MS);
    if (delay > 0) {
      const timer = setTimeout(() => scheduleNotification(notification), delay);
      scheduledById.set(notification.id, { notification, timer });
    } else {
      await showNotification(notification);
    }
  }

  return {
    getPermission: async () => readPermission(),
    async requestPermission() {
      await globalThis.Notification?.requestPermission();
      return readPermission();
    },
    // A page cannot open the browser's site settings.
    openSystemSettings: null,
    openExactAlarmSettings: null,
    // Channels exist only on Android.
    createChannels: async () => {},
    showNotification,
    listPresented: async () => [...presentedById.values()].map(({ notification }) => notification),
    dismissNotification,
    scheduleNotification,
    listScheduled: async () => [...scheduledById.values()].map(({ notification }) => notification),
    cancelScheduled,
    async setBadgeCount(count) {
      document.title = count > 0 ? `(${count}) Kithmail` : 'Kithmail';
      await navigator.setAppBadge?.(count);
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
