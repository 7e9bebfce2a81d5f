/**
 * Implements `services.notifications` in memory. A test reads `shownNotifications` (every one so far) and
 * `badgeCount`, and sets `permission` and `promptAnswer`.
 */
export function createFakeNotifications() {
  const presentedById = new Map();
  const scheduledById = new Map();
  const tapListeners = new Set();
  let pendingTarget = null;

  const fake = {
    permission: 'granted',
    promptAnswer: 'granted',
    shownNotifications: [],
    badgeCount: 0,
    channelNames: null,
    hasOpenedSystemSettings: false,

    getPermission: async () => fake.permission,
    async requestPermission() {
      if (fake.permission === 'undetermined') fake.permission = fake.promptAnswer;
      return fake.permission;
    },
    openSystemSettings: async () => void (fake.hasOpenedSystemSettings = true),
    createChannels: async (names) => void (fake.channelNames = names),
    async showNotification(notification) {
      if (fake.permission !== 'granted') return;
      fake.shownNotifications.push(notification);
      presentedById.set(notification.id, notification);
    },
    listPresented: async () => [...presentedById.values()],
    dismissNotification: async (id) => void presentedById.delete(id),
    scheduleNotification: async (notification) => void scheduledById.set(notification.id, notification),
    listScheduled: async () => [...scheduledById.values()],
    cancelScheduled: async (id) => void scheduledById.delete(id),
    setBadgeCount: async (count) => void (fake.badgeCount = count),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      if (pendingTarget) listener(pendingTarget);
      pendingTarget = null;
      return () => tapListeners.delete(listener);
    },

    /** Acts as the user. Without a subscriber, the tap is the one that starts the app. */
    tapNotification({ id, target }) {
      presentedById.delete(id);
      if (tapListeners.size === 0) pendingTarget = target;
      tapListeners.forEach((listener) => listener(target));
    },
  };
  return fake;
}
