import { discardDraft } from './discardDrafts';
import { startForegroundDraftSync } from './foregroundDraftSync';
import { prepareDraft } from './prepareDraft';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { buildDraft } from '../../../test/drafts';
import { ADA, SAM } from '../../../test/factories';
import { ApiError } from '../../api/ApiError';
import { saveDraft } from '../../database/composing/drafts';
import { getServerReplyDrafts, listAllDrafts } from '../../database/composing/serverDrafts';
import { reviseDraft } from '../../domain/composing/drafts';
import { convertTextToLines } from '../../domain/composing/lines';
import { queueDraft } from '../outbox/queueMessage';

let context;
let runtime;

beforeEach(async () => {
  context = await createTestRuntime();
  ({ runtime } = context);
});

afterEach(() => jest.useRealTimers());

const getDraftsMailbox = () => context.mailStore.getMailbox('Drafts');
const listServerTexts = () =>
  getDraftsMailbox()
    .messages.map(({ body }) => body.visibleText)
    .sort();
const listShownTexts = async () =>
  (await context.database.read(listAllDrafts)).map(({ snippet }) => snippet).sort();

async function storeText(text, draft = buildDraft(context.account)) {
  const revisedDraft = reviseDraft(draft, { lines: convertTextToLines(text) });
  await context.database.write((connection) => saveDraft(connection, revisedDraft));
  return revisedDraft;
}

async function syncDraftsAndMail() {
  await runtime.draftSync.syncDrafts();
  await context.syncMail();
  const rows = await context.queryRows('SELECT id FROM messages');
  await runtime.bodyLoader.loadBodies(rows.map(({ id }) => id));
}

async function expectDraftsAfterSync(expectedTexts) {
  await syncDraftsAndMail();
  expect({ shown: await listShownTexts(), server: listServerTexts() }).toEqual({
    shown: expectedTexts,
    server: expectedTexts,
  });
}

function addServerDraft(text, fields) {
  context.mailStore.addMessage({ mailbox: 'Drafts', isDraft: true, sender: SAM, to: [ADA], text, ...fields });
}

function replaceServerDraft(text) {
  addServerDraft(text, { messageId: getDraftsMailbox().messages.pop().headers.messageId });
}

test('uploads a draft when the user pauses', async () => {
  jest.useFakeTimers();
  const stopSync = startForegroundDraftSync(runtime);
  await jest.advanceTimersByTimeAsync(60_000);

  await storeText('First');
  await jest.advanceTimersByTimeAsync(10_000);
  stopSync();

  expect(listServerTexts()).toEqual(['First']);
});

test('leaves one copy when the response to an upload is lost', async () => {
  const saveServerDraft = context.mailStore.saveDraft.bind(context.mailStore);
  jest.spyOn(context.mailStore, 'saveDraft').mockImplementationOnce((message) => {
    saveServerDraft(message);
    throw new ApiError('server_unreachable', 'The response was lost.');
  });
  await storeText('First');
  await syncDraftsAndMail();

  await expectDraftsAfterSync(['First']);
});

test.each([
  ['with', 'other-client@work.example'],
  ['without', null],
])('replaces an edited draft of another client %s a Message-ID', async (_, messageId) => {
  addServerDraft('From the desktop', { messageId });
  await syncDraftsAndMail();
  const [row] = await context.database.read(listAllDrafts);

  await storeText('Edited', await prepareDraft(runtime, { draftMessageId: row.messageId }));
  await syncDraftsAndMail();

  await expectDraftsAfterSync(['Edited']);
});

describe('a reply that another client has saved', () => {
  beforeEach(async () => {
    context.mailStore.addMessage({ messageId: 'question@studio.example' });
    addServerDraft('From the desktop', { inReplyTo: 'question@studio.example' });
    await syncDraftsAndMail();
  });

  test('belongs to its conversation before it is opened', async () => {
    const [{ id }] = await context.queryRows('SELECT id FROM conversations');

    expect(await context.database.read(getServerReplyDrafts)).toMatchObject({
      [id]: { preview: 'From the desktop' },
    });
  });

  test('is not offered again once it is opened', async () => {
    const [{ messageId }] = Object.values(await context.database.read(getServerReplyDrafts));

    await prepareDraft(runtime, { draftMessageId: messageId });

    expect(await context.database.read(getServerReplyDrafts)).toEqual({});
  });
});

describe('an uploaded draft', () => {
  let draft;

  beforeEach(async () => {
    draft = await storeText('First');
    await syncDraftsAndMail();
  });

  test('is replaced by its next version', async () => {
    await storeText('Second', draft);

    await expectDraftsAfterSync(['Second']);
  });

  test('disappears at once when it is discarded, and from the server later', async () => {
    await discardDraft(runtime, draft.id);

    expect(await listShownTexts()).toEqual([]);
    await expectDraftsAfterSync([]);
  });

  test('stays on the server until it is sent', async () => {
    await queueDraft(runtime, draft, 0);
    await syncDraftsAndMail();
    expect([await listShownTexts(), listServerTexts()]).toEqual([[], ['First']]);

    await runtime.outbox.sendDueItems();

    await expectDraftsAfterSync([]);
  });

  test('takes the edit of another client', async () => {
    replaceServerDraft('Theirs');

    await expectDraftsAfterSync(['Theirs']);
  });

  test('does not take the unseen edit of another client with it when it is discarded', async () => {
    replaceServerDraft('Theirs');
    await discardDraft(runtime, draft.id);

    await expectDraftsAfterSync(['Theirs']);
  });

  test('keeps both versions of concurrent edits', async () => {
    replaceServerDraft('Theirs');
    await storeText('Mine', draft);

    await expectDraftsAfterSync(['Mine', 'Theirs']);
  });

  test('keeps the edit that another client saves during an upload', async () => {
    jest.spyOn(context.mailStore, 'saveDraft').mockImplementationOnce((message) => {
      replaceServerDraft('Theirs');
      return context.mailStore.saveDraft(message);
    });
    await storeText('Mine', draft);

    await expectDraftsAfterSync(['Mine', 'Theirs']);
  });

  test('keeps the edit that another client saves after a failed upload', async () => {
    const stopFailing = context.server.failCalls('saveDraft', 'server_unreachable');
    await storeText('Mine', draft);
    await syncDraftsAndMail();
    replaceServerDraft('Theirs');
    stopFailing();

    await expectDraftsAfterSync(['Mine', 'Theirs']);
  });

  test('keeps the edit of another client in a renumbered mailbox', async () => {
    replaceServerDraft('Theirs');
    context.mailStore.renumberMailbox('Drafts');
    await storeText('Mine', draft);

    await expectDraftsAfterSync(['Mine', 'Theirs']);
  });

  test('is listed once before sync has removed its previous version', async () => {
    await storeText('Second', draft);
    await runtime.draftSync.syncDrafts();

    expect(await listShownTexts()).toEqual(['Second']);
  });

  test('disappears when another client deletes it', async () => {
    getDraftsMailbox().messages = [];

    await expectDraftsAfterSync([]);
  });

  test('survives that deletion when it has local changes', async () => {
    getDraftsMailbox().messages = [];
    await storeText('Mine', draft);

    await expectDraftsAfterSync(['Mine']);
  });

  test('survives that deletion while it is open', async () => {
    getDraftsMailbox().messages = [];
    runtime.draftSync.retainDraft(draft.id);
    await syncDraftsAndMail();

    expect(await listShownTexts()).toEqual(['First']);
  });
});

test('deletes the server copy of a discarded draft that a resync has not reached yet', async () => {
  const draft = await storeText('Discarded');
  await syncDraftsAndMail();
  for (let index = 0; index < 200; index += 1) context.mailStore.addMessage({ mailbox: 'Drafts' });
  getDraftsMailbox().uidValidity += 1;
  // The background task runs no backfill.
  context.services.lifecycle.setInForeground(false);
  await discardDraft(runtime, draft.id);
  await syncDraftsAndMail();

  await syncDraftsAndMail();

  expect(listServerTexts()).not.toContain('Discarded');
});

test('uploads an edit that was made during an upload', async () => {
  const draft = await storeText('First');
  jest.spyOn(context.mailStore, 'saveDraft').mockImplementationOnce(async (message) => {
    await storeText('Second', draft);
    return context.mailStore.saveDraft(message);
  });
  await syncDraftsAndMail();

  await expectDraftsAfterSync(['Second']);
});
