import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestRuntime } from '../../../test/createTestRuntime';
import { ADA, SAM } from '../../../test/factories';
import { renderApp, TABLET_WINDOW } from '../../../test/renderApp';
import { enqueueFlagChange } from '../../database/messageStates';
import { queueMessage } from '../../sync/outbox/queueMessage';

const ALIAS = 'hello@work.example';

let context;
let user;

const pressControl = async (role, name) => user.press(await screen.findByRole(role, { name }));
const expectRows = (sql, expectedRows) =>
  waitFor(async () => expect(await context.queryRows(sql)).toEqual(expectedRows));

beforeEach(async () => {
  context = await createTestRuntime();
});

async function openSettings(rowName, window) {
  user = renderApp(context, window);
  await pressControl('tab', 'Settings');
  await pressControl('button', rowName);
}

test('shows a page beside the list on a tablet', async () => {
  await openSettings('About', TABLET_WINDOW);

  expect(await screen.findByText('Your privacy')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Colours' })).toBeOnTheScreen();
});

test('changes the language at once', async () => {
  await openSettings('Language');

  await pressControl('menuitem', 'Deutsch');

  expect(await screen.findByRole('button', { name: 'Sprache' })).toBeOnTheScreen();
});

test('applies the appearance to native controls', async () => {
  const appliedAppearances = [];
  context.services.applyAppearance = (appearance) => appliedAppearances.push(appearance);
  await openSettings('Appearance');

  await pressControl('menuitem', 'Dark');

  await waitFor(() => expect(appliedAppearances).toEqual(['system', 'dark']));
});

test('saves the color of an address', async () => {
  await openSettings('Colours');

  await pressControl('radio', 'Green');

  expect(await screen.findByRole('radio', { name: 'Green', checked: true })).toBeOnTheScreen();
});

test('saves a signature as it is typed', async () => {
  await openSettings('Signature');

  fireEvent.changeText(await screen.findByLabelText(SAM.email), 'Sam\nHarbour Museum\n');

  await expectRows('SELECT signature FROM identities', [{ signature: 'Sam\nHarbour Museum' }]);
});

test('saves the display name as it is typed', async () => {
  await openSettings(SAM.email);

  fireEvent.changeText(await screen.findByLabelText('Your name'), ' Samira  Rivera ');

  await expectRows('SELECT display_name FROM accounts', [{ displayName: 'Samira Rivera' }]);
});

test('adds a suggested alias', async () => {
  context.mailStore.addMessage({ deliveredTo: [ALIAS] });
  await openSettings(SAM.email);

  await pressControl('button', `Add ${ALIAS}`);

  expect(await screen.findByRole('button', { name: `Remove ${ALIAS}` })).toBeOnTheScreen();
});

test('clears downloads and keeps the attachments of drafts', async () => {
  const { files } = context.services;
  await files.writeText('downloads/1/1/2/plan.txt', 'x'.repeat(2048));
  await openSettings('Storage');
  await screen.findByText('2 KB');
  await files.writeText('drafts/1/notes.txt', 'Notes');

  await pressControl('button', 'Clear downloads');

  expect(await screen.findByText('0 B')).toBeOnTheScreen();
  expect(await files.exists('drafts/1/notes.txt')).toBe(true);
});

test('warns about unsent mail before it removes an account', async () => {
  context.server.failCalls('sendMessage', 'server_unreachable');
  await queueMessage(context.runtime, {
    accountId: context.account.id,
    senderAddress: SAM.email,
    to: [ADA],
    subject: 'Plans',
    text: 'Friday?',
  });
  await openSettings(SAM.email);

  await pressControl('button', 'Remove account');

  expect(await screen.findByText(/1 message has not been sent yet and will be lost/)).toBeOnTheScreen();
});

test('warns about queued operations before it removes an account', async () => {
  context.mailStore.addMessage();
  await context.syncMail();
  const [{ id }] = await context.queryRows('SELECT id FROM messages');
  context.server.failCalls('setFlags', 'server_unreachable');
  await context.database.write((connection) => enqueueFlagChange(connection, [id], 'seen', true));
  await openSettings(SAM.email);

  await pressControl('button', 'Remove account');

  expect(await screen.findByText(/have not reached the server and will be lost/)).toBeOnTheScreen();
});

test('returns to Welcome after the last account is removed', async () => {
  await openSettings(SAM.email, TABLET_WINDOW);

  await pressControl('button', 'Remove account');
  await screen.findByText('Remove this account?');
  await user.press(screen.getAllByRole('button', { name: 'Remove account' }).at(-1));

  expect(await screen.findByRole('button', { name: 'Add IMAP/SMTP account' })).toBeOnTheScreen();
});
