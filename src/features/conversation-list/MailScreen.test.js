import { act, screen, waitFor, within } from '@testing-library/react-native';

import { createListTestRuntime } from '../../../test/createListTestRuntime';
import { addTestAccount } from '../../../test/createTestRuntime';
import { buildDraft } from '../../../test/drafts';
import { ADA, BEN, CLEO, SAM } from '../../../test/factories';
import { chooseMenuItem, findRow, matchRow, pressButton, renderMailScreen } from '../../../test/mailScreen';
import { renderApp } from '../../../test/renderApp';
import { saveNamedContact } from '../../../test/saveNamedContact';
import { queueDraft } from '../../sync/outbox/queueMessage';

let context;

beforeEach(async () => {
  context = await createListTestRuntime();
});

const renderList = (...messages) => renderMailScreen(context, messages);

test('shows a skeleton during the first sync, and then the empty state', async () => {
  const unblockCalls = context.server.blockCalls('listMailboxes');
  renderApp(context);
  await screen.findByRole('progressbar');
  expect(screen.queryByText('No conversations yet')).toBeNull();

  unblockCalls();

  expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
});

test('does not call a mailbox empty when its first sync has failed', async () => {
  context.server.failCalls('listMailboxes', 'server_unreachable');

  renderApp(context);

  expect(await screen.findByText('Your mail isn’t here yet')).toBeOnTheScreen();
});

test("a row with another client's draft leads to that draft", async () => {
  await renderList(
    { messageId: 'question@studio.example' },
    {
      mailbox: 'Drafts',
      sender: SAM,
      to: [ADA],
      inReplyTo: 'question@studio.example',
      subject: 'Re: Trip',
    },
  );

  await pressButton(/Draft:/);
  await pressButton('Edit');

  expect(await screen.findByDisplayValue('Re: Trip')).toBeOnTheScreen();
});

test('prefixes a snippet with "You:" or with the sender in a group', async () => {
  await renderList(
    { sender: CLEO, cc: [BEN], text: 'Noon works' },
    { mailbox: 'Sent', sender: SAM, to: [ADA], text: 'On my way' },
  );

  expect(await screen.findByText('Cleo: Noon works')).toBeOnTheScreen();
  expect(screen.getByText('You: On my way')).toBeOnTheScreen();
});

test("prefixes the snippet of a mailing list with the sender's contact name", async () => {
  await saveNamedContact(context.database, 'Landlady', ADA.email);

  await renderList({ listId: 'tenants.example', listPost: 'tenants@lists.example', text: 'Noon works' });

  expect(await screen.findByText('Landlady: Noon works')).toBeOnTheScreen();
});

test('the banner of a failed message replaces the offline banner', async () => {
  await queueDraft(context.runtime, buildDraft(context.account));
  await context.database.write((connection) =>
    connection.run("UPDATE outbox_items SET state = 'failed', next_attempt_at = NULL"),
  );
  context.services.connectivity.setOnline(false);

  renderApp(context);

  await screen.findByText('1 message needs your attention');
  expect(screen.queryByText(/offline/)).toBeNull();
});

test('a new message renders only its own row again', async () => {
  await renderList({ sender: ADA }, { sender: BEN });
  const getRowHandler = async () => (await findRow(BEN)).props.onAccessibilityAction;
  const expectedHandler = await getRowHandler();

  context.mailStore.addMessage({ text: 'News' });
  await act(context.syncMail);

  await screen.findByText('News');
  // Every render of a row creates a new handler.
  expect(await getRowHandler()).toBe(expectedHandler);
});

test('a new message updates the tab badge', async () => {
  await renderList({ sender: ADA }, { sender: BEN });
  await findRow(BEN);

  context.mailStore.addMessage();
  await act(context.syncMail);

  const mailTab = within(screen.getByRole('tab', { name: 'Mail' }));
  expect(await mailTab.findByText('3', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('the account switcher narrows the list', async () => {
  const { email } = await addTestAccount(context.runtime, { email: 'sam@home.example' });
  context.server.getMailStore(email).addMessage({ sender: CLEO, to: [{ name: '', email }] });
  await renderList({ sender: ADA });

  await pressButton(/^All accounts/);
  await chooseMenuItem(/^sam@home.example/);

  await findRow(CLEO);
  await waitFor(() => expect(screen.queryAllByRole('button', matchRow(ADA)).length).toBe(0));
});
