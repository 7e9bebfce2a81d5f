/**
 * Replaces the browser's notification display and app badge, which headless Chromium lacks, with recorders.
 * Call it before the app loads. With `permission` 'default', the prompt is answered with "Allow".
 */
export function recordNotifications(page, permission = 'granted') {
  return page.addInitScript((initialPermission) => {
    window.shownNotifications = [];
    window.Notification = class {
      constructor(title, { body }) {
        Object.assign(this, { title, body, isClosed: false });
        window.shownNotifications.push(this);
      }

      close() {
        this.isClosed = true;
      }
    };
    Notification.permission = initialPermission;
    Notification.requestPermission = async () => (Notification.permission = 'granted');
    navigator.setAppBadge = async (count) => void (window.badgeCount = count);
  }, permission);
}

export function getShownNotifications(page) {
  return page.evaluate(() =>
    window.shownNotifications.map(({ title, body, isClosed }) => ({ title, body, isClosed })),
  );
}

export function clickLatestNotification(page) {
  return page.evaluate(() => window.shownNotifications.at(-1).onclick());
}

export function getBadgeCount(page) {
  return page.evaluate(() => window.badgeCount);
}
