import { buildConversationNotification, buildSummaryNotification } from './mailNotifications';
import { listUnreadCounts } from '../../database/conversation-list/unreadCounts';
import { listNotifiableMessages } from '../../database/notifiableMessages';
import { groupBy } from '../../domain/arrays';
import { createSerialTask } from '../serialTask';

// Mail in more conversations than this, as after a day offline, alerts once. Android drops rapid bursts.
const MAX_BURST_SIZE = 5;

/**
 * Announces new mail, dismisses the notifications of mail that was dealt with, and sets the app badge. Its only
 * record is the list of presented notifications, which outlives the process.
 */
export function createMailNotifier({ database, events, settings, services: { notifications, lifecycle } }) {
  const pendingMessageIds = [];
  const suppressions = new Set();

  function isSuppressed({ conversationId }) {
    return lifecycle.hasFocus() && [...suppressions].some((entry) => entry.conversationId === conversationId);
  }

  /** A conversation's notification also covers its earlier `notifiableMessages`. */
  function buildNotifications(newMessages, notifiableMessages) {
    const conversationIds = [...new Set(newMessages.map(({ conversationId }) => conversationId))];
    if (conversationIds.length > MAX_BURST_SIZE) return [buildSummaryNotification(newMessages)];
    const messagesByConversationId = groupBy(notifiableMessages, ({ conversationId }) => conversationId);
    const { showsNotificationPreviews } = settings.getState();
    return conversationIds.map((id) =>
      buildConversationNotification(messagesByConversationId.get(id), showsNotificationPreviews),
    );
  }

  async function updateNotifications() {
    const newIds = new Set(pendingMessageIds.splice(0));
    const presented = (await notifications.listPresented()).filter(({ channel }) => channel === 'mail');
    const messages = await database.read((connection) =>
      listNotifiableMessages(connection, [
        ...newIds,
        ...presented.flatMap(({ target }) => target.messageIds),
      ]),
    );

    const notifiableIds = new Set(messages.map(({ id }) => id));
    for (const { id, target } of presented) {
      if (!target.messageIds.some((messageId) => notifiableIds.has(messageId)))
        await notifications.dismissNotification(id);
    }

    const newMessages = messages.filter((message) => newIds.has(message.id) && !isSuppressed(message));
    if (newMessages.length === 0 || (await notifications.getPermission()) !== 'granted') return;
    for (const notification of buildNotifications(newMessages, messages)) {
      await notifications.showNotification(notification);
    }
  }

  async function updateBadge() {
    const groups = await database.read(listUnreadCounts);
    await notifications.setBadgeCount(groups.reduce((sum, { unreadCount }) => sum + unreadCount, 0));
  }

  /** Never rejects, because a failure here must not fail the sync that awaits it. */
  const requestUpdate = createSerialTask(async () => {
    for (const update of [updateNotifications, updateBadge]) {
      await update().catch((error) => console.error(`${update.name} failed.`, error));
    }
  });

  events.subscribe('newMessages', ({ accountId, messageIds }) => {
    if (!settings.getState().silencedAccountIds.includes(accountId)) pendingMessageIds.push(...messageIds);
    return requestUpdate();
  });

  return {
    requestUpdate,

    /** Skips the conversation's new mail while the app has the focus. Returns the function that ends it. */
    suppressConversation(conversationId) {
      const suppression = { conversationId };
      suppressions.add(suppression);
      return () => void suppressions.delete(suppression);
    },
  };
}
