import { i18n } from '../../i18n';

/** Keeps the channel names, the mail notifications and the badge current. Returns the function that stops it. */
export function startForegroundNotifications({ database, events, mailNotifier, services }) {
  const createChannels = () =>
    services.notifications.createChannels({
      mail: i18n.t('notifications:channels.mail'),
      reminders: i18n.t('notifications:channels.reminders'),
    });

  createChannels();
  mailNotifier.requestUpdate();
  i18n.on('languageChanged', createChannels);
  const stopFunctions = [
    () => i18n.off('languageChanged', createChannels),
    events.subscribe('notificationPermissionChanged', mailNotifier.requestUpdate),
    database.subscribe((tables) => tables.has('conversations') && mailNotifier.requestUpdate()),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
