import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createTestRuntime } from '../../../test/createTestRuntime';
import { ADA, BEN, CLEO, SAM } from '../../../test/factories';
import { PHONE_WINDOW, renderApp, TABLET_WINDOW } from '../../../test/renderApp';
import { saveNamedContact } from '../../../test/saveNamedContact';

/** Syncs the messages, which must form one conversation whose title starts with "Ada", and opens it. */
async function openConversation(messageOptions, windowSize = PHONE_WINDOW) {
  const context = await createTestRuntime();
  messageOptions.forEach((options) => context.mailStore.addMessage(options));
  await context.syncMail();
  const user = renderApp(context, windowSize);
  await user.press(await screen.findByRole('button', { name: /^Ada/ }));
  await screen.findAllByRole('button', { name: /^From / });

  async function receiveMessage(options) {
    context.mailStore.addMessage(options);
    await act(context.syncMail);
  }
  const listSeenFlags = async () =>
    (await context.queryRows('SELECT is_seen FROM messages ORDER BY id')).map(({ isSeen }) => isSeen);
  const waitForSeenFlags = (expected) => waitFor(async () => expect(await listSeenFlags()).toEqual(expected));
  return { ...context, user, receiveMessage, waitForSeenFlags };
}

async function chooseMessageAction(user, label) {
  fireEvent(screen.getByRole('button', { name: /^From Ada/ }), 'longPress');
  await user.press(await screen.findByRole('menuitem', { name: label }));
}

test('keeps the unread separator after it marks the conversation as read', async () => {
  const { waitForSeenFlags } = await openConversation([{ isSeen: true }, {}, {}]);

  await waitForSeenFlags([true, true, true]);

  expect(screen.getByRole('heading', { name: '2 new' })).toBeOnTheScreen();
});

test('sending a reply does not render the earlier bubbles again', async () => {
  const { services, user } = await openConversation([{ isSeen: true }]);
  act(() => services.connectivity.setOnline(false));
  await user.paste(await screen.findByLabelText('Message'), 'Agreed');
  // Every render of a bubble creates a new handler.
  const getBubbleHandler = () =>
    screen.getByRole('button', { name: /^From Ada/ }).props.onAccessibilityAction;
  const expectedHandler = getBubbleHandler();

  await user.press(screen.getByRole('button', { name: 'Send' }));

  await screen.findByRole('button', { name: 'Undo' });
  expect(getBubbleHandler()).toBe(expectedHandler);
});

test('translates the bubbles of an open conversation when the language changes', async () => {
  const { runtime } = await openConversation([{ isSeen: true }], TABLET_WINDOW);

  await act(() => runtime.settings.setState({ language: 'de' }));

  expect(await screen.findByRole('button', { name: /^Von Ada/ })).toBeOnTheScreen();
});

test('leaves a message unread that the user marked, also when new mail arrives', async () => {
  const { user, receiveMessage, waitForSeenFlags } = await openConversation([{ isSeen: true }]);
  await chooseMessageAction(user, 'Mark as unread');
  await waitForSeenFlags([false]);

  await receiveMessage({});

  await waitForSeenFlags([false, true]);
});

test('marks mail that arrived in the background as read only after the app returns', async () => {
  const { services, receiveMessage, waitForSeenFlags } = await openConversation([{ isSeen: true }]);
  act(() => services.lifecycle.setInForeground(false));
  await receiveMessage({ text: 'Still there?' });
  await screen.findByText('Still there?');
  await waitForSeenFlags([true, false]);

  act(() => services.lifecycle.setInForeground(true));

  await waitForSeenFlags([true, true]);
});

test('shows an added recipient and a private reply in a group', async () => {
  await openConversation([
    { messageId: 'first@x.example', cc: [BEN] },
    { messageId: 'second@x.example', inReplyTo: 'first@x.example', sender: BEN, cc: [ADA, CLEO] },
    { inReplyTo: 'second@x.example' },
  ]);

  expect(await screen.findByText('Ben added Cleo Marsh')).toBeOnTheScreen();
  expect(screen.getByText('Only to you')).toBeOnTheScreen();
});

test('names an added recipient as in Contacts', async () => {
  const { database } = await openConversation([
    { messageId: 'first@x.example', cc: [BEN] },
    { inReplyTo: 'first@x.example', sender: BEN, cc: [ADA, CLEO] },
  ]);

  await act(() => saveNamedContact(database, 'Landlady', CLEO.email));

  expect(await screen.findByText('Ben added Landlady')).toBeOnTheScreen();
});

test('the details of a message name a recipient as in Contacts', async () => {
  const { database, user } = await openConversation([{ cc: [BEN] }]);
  await act(() => saveNamedContact(database, 'Plumber', BEN.email));
  await screen.findByRole('heading', { name: 'Ada, Plumber' });

  await chooseMessageAction(user, 'Details');

  expect(await screen.findByText('Plumber')).toBeOnTheScreen();
});

test('stars a message through an accessibility action', async () => {
  await openConversation([{}]);

  fireEvent(screen.getByRole('button', { name: /^From Ada/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'Star' },
  });

  expect(await screen.findByRole('img', { name: 'Starred' })).toBeOnTheScreen();
});

test('stays open when "This address is mine" regroups the conversation', async () => {
  const alias = { name: 'Sales', email: 'sales@work.example' };
  const { user } = await openConversation([{ to: [SAM, alias] }]);

  await chooseMessageAction(user, 'Details');
  await user.press(await screen.findByRole('button', { name: /sales@work.example/ }));
  await user.press(await screen.findByRole('menuitem', { name: 'This address is mine' }));

  expect(await screen.findByText(ADA.email)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^From Ada/ })).toBeOnTheScreen();
});

test('returns to the list after the user deletes its last message', async () => {
  const { user } = await openConversation([{ isSeen: true }]);

  await chooseMessageAction(user, 'Delete');

  expect(await screen.findByRole('tab', { name: /^Mail/ })).toBeOnTheScreen();
});

async function openSpamConversation() {
  const context = await createTestRuntime();
  context.mailStore.addMessage({ mailbox: 'Junk' });
  await context.syncMail();
  const user = renderApp(context);
  await user.press(await screen.findByRole('button', { name: 'List menu' }));
  await user.press(await screen.findByRole('menuitem', { name: /^Spam/ }));
  await user.press(await screen.findByRole('button', { name: /^Ada/ }));
  await screen.findByRole('button', { name: /^From Ada/ });
}

test('the header names a sender who has only written to Spam', async () => {
  await openSpamConversation();

  expect(screen.getByRole('heading', { name: ADA.name })).toBeOnTheScreen();
});

test('offers "Not spam" instead of the reply bar in Spam', async () => {
  await openSpamConversation();

  expect(screen.getByRole('button', { name: 'Not spam' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('closes when another client deletes its last message', async () => {
  const { mailStore, syncMail } = await openConversation([{ isSeen: true }], TABLET_WINDOW);

  mailStore.expungeMessages({ mailbox: 'INBOX', uids: [1] });
  await act(syncMail);

  await waitFor(() => expect(screen.queryByTestId('open-details')).not.toBeOnTheScreen());
});

test.each([
  ['narrow', TABLET_WINDOW, PHONE_WINDOW, 1],
  ['wide', PHONE_WINDOW, TABLET_WINDOW, 0],
])('stays open when the window becomes %s', async (_layout, initialSize, size, backButtonCount) => {
  await openConversation([{}], initialSize);

  act(() => Dimensions.set({ window: size, screen: size }));

  expect(await screen.findByRole('button', { name: /^From Ada/ })).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', { name: 'Back' })).toHaveLength(backButtonCount);
});
