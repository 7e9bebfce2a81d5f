import { startForegroundNotifications } from './foregroundNotifications';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { BEN, SAM } from '../../../test/factories';
import { enqueueFlagChange } from '../../database/messageStates';
import { setConversationsMuted } from '../../database/triage/conversationSettings';
import { markSpam } from '../../database/triage/spam';
import { removeAccount } from '../accounts/removeAccount';
import { createRuntime } from '../runtime';

let context;
let notifications;
let conversationId;

async function receiveMessages(...messages) {
  messages.forEach((message) => context.mailStore.addMessage(message));
  return context.syncMail();
}

beforeEach(async () => {
  context = await createTestRuntime();
  notifications = context.services.notifications;
  await receiveMessages({ isSeen: true });
  [{ conversationId }] = await context.queryRows('SELECT conversation_id FROM messages');
});

afterEach(() => jest.restoreAllMocks());

describe('announcing', () => {
  test('shows the sender, the subject and the snippet', async () => {
    await receiveMessages({ subject: 'Lunch', text: 'At noon?' });
    expect(notifications.shownNotifications).toMatchObject([
      { title: 'Ada Byrne', body: 'Lunch\nAt noon?', target: { kind: 'conversation', conversationId } },
    ]);
  });

  test('names the sender in a group', async () => {
    await receiveMessages({ cc: [BEN], subject: 'Lunch', text: '' });
    expect(notifications.shownNotifications).toMatchObject([{ title: 'Ada, Ben', body: 'Ada: Lunch' }]);
  });

  test('hides the content when previews are off', async () => {
    context.runtime.settings.setState({ showsNotificationPreviews: false });
    await receiveMessages({ text: 'Private' });
    expect(notifications.shownNotifications).toMatchObject([{ body: '1 new message' }]);
  });

  test('alerts once for a message, also after a restart', async () => {
    await receiveMessages({});
    await (await createRuntime(context.services)).mailSync.syncAccountFully(context.account.id);
    expect(notifications.shownNotifications).toHaveLength(1);
  });

  test('groups the unread messages of a conversation across syncs', async () => {
    await receiveMessages({ text: 'First' }, { sender: BEN });
    await receiveMessages({ text: 'Second' });
    expect(await notifications.listPresented()).toMatchObject([
      { title: 'Ada Byrne', body: '2 new messages\nSecond\nFirst' },
      { title: 'Ben Okafor' },
    ]);
  });

  test('summarizes mail in more than five conversations', async () => {
    await receiveMessages(
      ...[...'ABCDEF'].map((name) => ({ sender: { name, email: `${name.toLowerCase()}@club.example` } })),
    );
    expect(notifications.shownNotifications).toMatchObject([
      { title: '6 new messages', body: 'F · E · D · C · B · A' },
    ]);
  });

  test('announces the open conversation while the app is in the background', async () => {
    context.runtime.mailNotifier.suppressConversation(conversationId);
    context.services.lifecycle.setInForeground(false);
    await receiveMessages({});
    expect(notifications.shownNotifications).toHaveLength(1);
  });

  test('completes the sync when the notification service fails', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    notifications.showNotification = () => Promise.reject(new Error('Service unavailable.'));
    expect(await receiveMessages({})).toBe(true);
  });
});

describe('no notification', () => {
  const writeConversation = (write, ...parameters) =>
    context.database.write((connection) => write(connection, [conversationId], ...parameters));

  test.each([
    ['mail in Spam', { mailbox: 'Junk' }],
    ['mail that the server filed', { mailbox: 'Receipts' }],
    ['mail that was read elsewhere', { isSeen: true }],
    ["the user's own mail", { sender: SAM }],
  ])('for %s', async (_description, message) => {
    // The first message gives the mailbox its first sync.
    await receiveMessages({ ...message, isSeen: true });
    await receiveMessages(message);
    expect(notifications.shownNotifications).toEqual([]);
  });

  test.each([
    ['a muted conversation', () => writeConversation(setConversationsMuted, true)],
    ['a recorded spam sender', () => writeConversation(markSpam)],
    ['the open conversation', () => context.runtime.mailNotifier.suppressConversation(conversationId)],
    [
      'a silenced account',
      () => context.runtime.settings.setState({ silencedAccountIds: [context.account.id] }),
    ],
    ['a resync', () => context.mailStore.renumberMailbox('INBOX')],
  ])('for %s', async (_description, arrange) => {
    await arrange();
    await receiveMessages({});
    expect(notifications.shownNotifications).toEqual([]);
  });

  test('for a first sync', async () => {
    context = await createTestRuntime();
    await receiveMessages({});
    expect(context.services.notifications.shownNotifications).toEqual([]);
  });
});

describe('dismissing', () => {
  beforeEach(() => receiveMessages({}));

  test('removes the notification and the badge when the mail is read', async () => {
    const stopTask = startForegroundNotifications(context.runtime);
    await context.runtime.mailNotifier.requestUpdate();
    const [{ target }] = await notifications.listPresented();
    const nextBadgeCount = new Promise((resolve) => (notifications.setBadgeCount = resolve));

    await context.database.write((connection) =>
      enqueueFlagChange(connection, target.messageIds, 'seen', true),
    );

    expect(await nextBadgeCount).toBe(0);
    expect(await notifications.listPresented()).toEqual([]);
    stopTask();
  });

  test("removes a removed account's notifications and keeps reminders", async () => {
    const reminder = { id: 'reminder', channel: 'reminders', target: { kind: 'event' } };
    await notifications.showNotification(reminder);
    await removeAccount(context.runtime, context.account.id);
    expect(await notifications.listPresented()).toEqual([reminder]);
  });
});

test('the badge counts unread Inbox mail and no spam', async () => {
  await receiveMessages({ mailbox: 'Junk' });
  await receiveMessages({}, { sender: BEN });
  expect(notifications.badgeCount).toBe(2);
});

test('channel names follow the language', () => {
  const stopTask = startForegroundNotifications(context.runtime);
  context.runtime.settings.setState({ language: 'de' });
  expect(notifications.channelNames).toEqual({ mail: 'Neue E-Mails', reminders: 'Erinnerungen' });
  stopTask();
});
