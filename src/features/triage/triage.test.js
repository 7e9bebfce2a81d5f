import { act, screen, waitFor } from '@testing-library/react-native';

import { usePendingArchiveStore } from './pendingArchives';
import { createListTestRuntime } from '../../../test/createListTestRuntime';
import { ADA, BEN, CLEO } from '../../../test/factories';
import {
  chooseListMenuItem,
  findRow,
  matchRow,
  pressButton,
  renderMailScreen,
  runRowAction,
} from '../../../test/mailScreen';

let context;
let user;

beforeEach(async () => {
  context = await createListTestRuntime();
});

async function renderList(...messages) {
  user = await renderMailScreen(context, messages);
}

const expectServerTexts = (expected) => waitFor(() => expect(context.getServerTexts()).toEqual(expected));

/** Keeps every database task waiting until the returned function is called. */
function blockDatabase() {
  let releaseDatabase;
  const blockingPromise = new Promise((resolve) => (releaseDatabase = resolve));
  context.database.read(() => blockingPromise);
  return releaseDatabase;
}

test('an archived row leaves before its transaction ends', async () => {
  await renderList({ sender: ADA }, { sender: BEN });
  await findRow(ADA);
  const releaseDatabase = blockDatabase();

  await runRowAction(ADA, 'archive');

  expect(screen.queryByRole('button', matchRow(ADA))).toBeNull();
  releaseDatabase();
  await screen.findByRole('button', { name: 'Undo' });
});

test('an archived row stays out of a list that another screen covers', async () => {
  await renderList({ sender: ADA }, { sender: BEN });
  await findRow(ADA);
  const releaseDatabase = blockDatabase();
  await runRowAction(ADA, 'archive');
  await user.press(await findRow(BEN));
  await screen.findByRole('button', { name: 'Back' });

  releaseDatabase();
  await waitFor(() => expect(usePendingArchiveStore.getState().conversationIds).toEqual([]));

  expect(screen.getAllByTestId('conversation-row', { includeHiddenElements: true })).toHaveLength(1);
});

test('a row returns when archiving it fails', async () => {
  await renderList({ sender: ADA });
  await context.database.write((connection) =>
    connection.execute(
      "CREATE TRIGGER fail_insert BEFORE INSERT ON operations BEGIN SELECT raise(ABORT, 'failed'); END",
    ),
  );

  await runRowAction(ADA, 'archive');

  await screen.findByText(/Something went wrong/);
  expect(await findRow(ADA)).toBeOnTheScreen();
});

test('archives the selected rows, and Undo returns them', async () => {
  await renderList({ sender: ADA, text: 'A' }, { sender: BEN, text: 'B' }, { sender: CLEO, text: 'C' });

  await user.longPress(await findRow(ADA));
  await user.press(screen.getByRole('checkbox', matchRow(BEN)));
  await pressButton('Archive');
  await expectServerTexts({ INBOX: ['C'], Archive: ['A', 'B'] });
  await pressButton('Undo');

  await expectServerTexts({ INBOX: ['A', 'B', 'C'] });
});

test('a move that the server refuses is reported', async () => {
  await renderList({});
  context.server.failCalls('moveMessages', 'operation_refused', 'Over quota.');

  await runRowAction(ADA, 'archive');

  expect(await screen.findByText(/Over quota/)).toBeOnTheScreen();
});

test('a row returns when the server refuses its move', async () => {
  await renderList({});
  context.server.failCalls('moveMessages', 'operation_refused', 'Over quota.');

  await runRowAction(ADA, 'archive');
  await screen.findByText(/Over quota/);

  expect(await findRow(ADA)).toBeOnTheScreen();
});

test('deleting archived history asks first and offers "Inbox messages only"', async () => {
  await renderList({ mailbox: 'Archive', text: 'Old' }, { text: 'New' });

  await runRowAction(ADA, 'delete');
  await screen.findByText('Move 2 messages to Trash?');
  await pressButton('Inbox messages only');

  await expectServerTexts({ Archive: ['Old'], Trash: ['New'] });
});

test('marking more than 10 messages as spam asks first, and Cancel changes nothing', async () => {
  await renderList(...Array(11).fill({}));

  await runRowAction(ADA, 'spam');
  await screen.findByText('Move 11 messages to Spam?');
  await pressButton('Cancel');

  expect(await context.listTitles()).toEqual([ADA.name]);
});

test('"Empty spam" asks first and spares mail that arrives meanwhile', async () => {
  await renderList({ mailbox: 'Junk', text: 'Counted' });
  await chooseListMenuItem('Spam');
  await pressButton('Empty spam');
  await screen.findByText('Delete 1 message forever?');
  context.mailStore.addMessage({ mailbox: 'Junk', text: 'Later' });
  await act(context.syncMail);

  await user.press(screen.getAllByRole('button', { name: 'Empty spam' }).at(-1));

  await expectServerTexts({ Junk: ['Later'] });
});
