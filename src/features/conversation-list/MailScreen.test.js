import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { createListTestRuntime } from '../../../test/createListTestRuntime';
import { addTestAccount } from '../../../test/createTestRuntime';
import { buildDraft } from '../../../test/drafts';
import { ADA, BEN, CLEO, SAM } from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';
import { saveNamedContact } from '../../../test/saveNamedContact';
import { listFolders, updateFolders } from '../../database/dialogue-folders/folders';
import { queueDraft } from '../../sync/outbox/queueMessage';
import { usePendingArchiveStore } from '../triage/pendingArchives';

let context;
let user;

beforeEach(async () => {
  context = await createListTestRuntime();
});

async function renderList(...messages) {
  messages.forEach((message) => context.mailStore.addMessage(message));
  await context.syncMail();
  user = renderApp(context);
}

const matchRow = ({ name }) => ({ name: new RegExp(`^${name}, `) });
const findRow = (person) => screen.findByRole('button', matchRow(person));
const pressButton = async (name) => user.press(await screen.findByRole('button', { name }));
const chooseMenuItem = async (name) => user.press(await screen.findByRole('menuitem', { name }));
const expectServerTexts = (expected) => waitFor(() => expect(context.getServerTexts()).toEqual(expected));

async function runRowAction(person, actionName) {
  fireEvent(await findRow(person), 'accessibilityAction', { nativeEvent: { actionName } });
}

async function chooseListMenuItem(name) {
  await pressButton('List menu');
  await chooseMenuItem(name);
}

describe('list', () => {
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

  test('an archived row leaves before its transaction ends', async () => {
    await renderList({ sender: ADA }, { sender: BEN });
    await findRow(ADA);
    let releaseDatabase;
    const blockingPromise = new Promise((resolve) => (releaseDatabase = resolve));
    context.database.read(() => blockingPromise);

    await runRowAction(ADA, 'archive');

    expect(screen.queryByRole('button', matchRow(ADA))).toBeNull();
    releaseDatabase();
    await screen.findByRole('button', { name: 'Undo' });
  });

  test('an archived row stays out of a list that another screen covers', async () => {
    await renderList({ sender: ADA }, { sender: BEN });
    await findRow(ADA);
    let releaseDatabase;
    const blockingPromise = new Promise((resolve) => (releaseDatabase = resolve));
    context.database.read(() => blockingPromise);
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
});

describe('triage', () => {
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
});

describe('dialogue folders', () => {
  const SHOPS = { name: 'Shops', rules: [{ type: 'domain', value: 'shop.example' }] };

  beforeEach(() => context.database.write((connection) => updateFolders(connection, () => [SHOPS])));

  test('the editor previews matches while the user types', async () => {
    await renderList({ sender: ADA });
    await chooseListMenuItem('Dialogue folders');
    await pressButton('New folder');

    fireEvent.changeText(await screen.findByLabelText('Their domain'), 'Studio.example');
    expect(await screen.findByText('1 conversation matches')).toBeOnTheScreen();
  });

  test('the editor refuses a name that another folder has', async () => {
    await renderList({ sender: ADA });
    await chooseListMenuItem('Dialogue folders');
    await pressButton('New folder');

    fireEvent.changeText(await screen.findByLabelText('Name'), 'shops');
    await pressButton('Save');

    expect(await screen.findByText('Another folder has this name.')).toBeOnTheScreen();
  });

  test('names the rule that sorted a conversation', async () => {
    await renderList({ sender: BEN });

    await runRowAction(BEN, 'folder');

    expect(await screen.findByText('Rule: Anyone at shop.example')).toBeOnTheScreen();
  });

  test('creates a rule from a conversation in two steps', async () => {
    await renderList({ sender: ADA });

    await runRowAction(ADA, 'folder');
    await pressButton('Add the rule to Shops');

    const folderTab = within(await screen.findByRole('tab', { name: /^Shops/ }));
    expect(await folderTab.findByText('1')).toBeOnTheScreen();
  });

  test('a faulty rule file changes nothing and its faulty entry is named', async () => {
    const content = JSON.stringify({
      version: 1,
      folders: [{ name: 'Valid', rules: [] }, { name: 'Faulty' }],
    });
    context.services.files.setPickedFiles([{ filename: 'rules.json', mime: 'application/json', content }]);
    await renderList();
    await chooseListMenuItem('Dialogue folders');

    await pressButton('Import rules');

    expect(await screen.findByText(/^Folder 2 \(“Faulty”\)/)).toBeOnTheScreen();
    expect(await context.database.read(listFolders)).toMatchObject([SHOPS]);
  });
});
