import assert from 'node:assert/strict';

import { getDraft, saveDraft } from '../../../src/database/composing/drafts';
import { listVisibleOutboxItems } from '../../../src/database/composing/outboxItems';
import { createAttachmentPath, reviseDraft } from '../../../src/domain/composing/drafts';
import { convertLinesToText, convertTextToLines } from '../../../src/domain/composing/lines';
import { discardDraft } from '../../../src/sync/drafts/discardDrafts';
import { resendItem, retryItem, withdrawItem } from '../../../src/sync/outbox/itemActions';
import { queueDraft, UNDO_PERIOD_MS } from '../../../src/sync/outbox/queueMessage';
import { buildDraft } from '../../drafts';

const REMOTE_CLOCK_OFFSET_MS = 24 * 60 * 60_000;

/**
 * @typedef {object} Intent What the user last did with a draft, whose id is also its subject.
 * @property {'editing' | 'sent' | 'discarded'} state
 * @property {string} text
 * @property {string} email The account that it belongs to.
 * @property {number} acceptedRiskCount How often the user confirmed that the message may already be sent.
 * @property {string} [remotelyDeletedText] The version that another client deleted.
 */

/** Drafts and the Outbox. */
export function createWritingWorkload({ random, recordEvent, conditions, server, accounts }) {
  const remoteTexts = new Set();
  const intentsByDraftId = new Map();
  const drawText = () => `Text ${random.drawBytes(4).toString('hex')}`;

  async function createDraft({ database, services }) {
    const [id, text] = [`draft-${random.drawBytes(4).toString('hex')}`, drawText()];
    const account = random.pickItem(accounts);
    const path = createAttachmentPath(account.id, id, 'notes.txt');
    await services.files.writeText(path, id);
    const attachments = [{ filename: 'notes.txt', mime: 'text/plain', size: id.length, path }];
    const draft = buildDraft(account, { id, subject: id, text, attachments });
    await database.write((connection) => saveDraft(connection, draft));
    intentsByDraftId.set(id, { state: 'editing', text, email: account.email, acceptedRiskCount: 0 });
  }

  async function replaceText({ database }, draft, intent) {
    const text = drawText();
    const revisedDraft = reviseDraft(draft, { lines: convertTextToLines(text) });
    await database.write((connection) => saveDraft(connection, revisedDraft));
    intent.text = text;
    return revisedDraft;
  }

  /** Opens a draft as the Composer does, and calls `action(runtime, draft, intent)`. */
  const createEditorAction = (action) => async (runtime) => {
    const [id, intent] =
      random.pickItem([...intentsByDraftId].filter(([, { state }]) => state === 'editing')) ?? [];
    if (!id) return createDraft(runtime);
    recordEvent('draft', id);
    const releaseDraft = runtime.draftSync.retainDraft(id);
    const draft = await runtime.database.read((connection) => getDraft(connection, id));
    await random.waitUpTo(3000);
    if (draft) await action(runtime, draft, intent).finally(releaseDraft);
  };

  async function withdrawMessage(runtime, item) {
    const intent = intentsByDraftId.get(item.draftId);
    let outcome = await withdrawItem(runtime, item.id);
    if (outcome === 'possiblySent' && random.drawBoolean(0.3)) {
      intent.acceptedRiskCount += 1;
      outcome = await withdrawItem(runtime, item.id, { isDuplicateRiskAccepted: true });
    }
    recordEvent('withdrawal', { draftId: item.draftId, outcome });
    if (outcome === 'withdrawn') intent.state = 'editing';
  }

  async function retryUnsentItems(runtime) {
    for (const { id, draftId, state } of await runtime.database.read(listVisibleOutboxItems)) {
      if (state === 'failed') await retryItem(runtime, id);
      if (state !== 'deliveryUnknown') continue;
      intentsByDraftId.get(draftId).acceptedRiskCount += 1;
      await resendItem(runtime, id);
    }
  }

  function listServerDrafts() {
    return server.mailStores.flatMap((mailStore) =>
      (mailStore.findMailbox('drafts')?.messages ?? []).map((message) => ({ ...message, mailStore })),
    );
  }

  /** Most calls do nothing, so that most drafts are checked at the end. */
  function changeServerDraft(change, copies = listServerDrafts()) {
    if (copies.length > 0 && random.drawBoolean(0.25)) change(random.pickItem(copies));
  }

  function deleteServerDraft({ mailStore, uid, headers, body }) {
    recordEvent('serverDraft', { id: headers.subject, uid });
    mailStore.expungeMessages({ mailbox: 'Drafts', uids: [uid] });
    if (!remoteTexts.delete(body.visibleText))
      intentsByDraftId.get(headers.subject).remotelyDeletedText = body.visibleText;
  }

  /** Keeps the Message-ID, as several clients do. */
  function editServerDraft(copy) {
    deleteServerDraft(copy);
    const [text, date] = [drawText(), new Date(Date.now() + REMOTE_CLOCK_OFFSET_MS).toISOString()];
    copy.mailStore.addMessage({ ...copy.headers, mailbox: 'Drafts', isDraft: true, text, date });
    remoteTexts.add(text);
  }

  for (const mailStore of server.mailStores) {
    mailStore.beforeDraftUpload = ({ messageId }) => {
      const copies = listServerDrafts().filter(({ headers }) => headers.messageId === messageId);
      if (conditions.hasFaults) changeServerDraft(editServerDraft, copies);
    };
  }

  function checkDeliveries(id, { state, text, email, acceptedRiskCount }) {
    const deliveries = server.deliveries.filter(({ subject }) => subject === id);
    const maxDeliveryCount = acceptedRiskCount + (state === 'sent' ? 1 : 0);
    assert.ok(deliveries.length <= maxDeliveryCount, `${id} was delivered ${deliveries.length} times.`);
    if (state !== 'sent') return;
    assert.ok(deliveries.at(-1)?.html.includes(text), `${id} was not delivered.`);
    assert.equal(deliveries.at(-1).accountEmail, email);
  }

  async function checkDraft({ database, services }, id, { state, text, email, remotelyDeletedText }) {
    const serverTexts = listServerDrafts()
      .filter(({ headers, body }) => headers.subject === id && !remoteTexts.has(body.visibleText))
      .map(({ mailStore, body }) => `${mailStore.email}: ${body.visibleText}`);
    if (state !== 'editing') return assert.deepEqual({ id, serverTexts }, { id, serverTexts: [] });
    if (remotelyDeletedText === text) return;

    const draft = await database.read((connection) => getDraft(connection, id));
    const deviceText = draft && convertLinesToText(draft.lines);
    assert.deepEqual(
      { id, deviceText, serverTexts },
      { id, deviceText: text, serverTexts: [`${email}: ${text}`] },
    );
    assert.equal(await services.files.readText(draft.attachments[0].path), id);
  }

  return {
    notifyChange: () => server.mailStores.forEach((mailStore) => mailStore.notifyChange('mail')),
    userActions: {
      createDraft,
      retryUnsentItems,
      editDraft: createEditorAction(async (runtime, draft, intent) => {
        const revisedDraft = await replaceText(runtime, draft, intent);
        // The user keeps typing while an upload runs.
        runtime.draftSync.syncDrafts();
        await new Promise((resolve) => setTimeout(resolve, random.drawInteger(0, 4000)));
        await replaceText(runtime, revisedDraft, intent);
      }),
      changeSender: createEditorAction(async ({ database }, draft, intent) => {
        const { id: accountId, email } = random.pickItem(accounts);
        await database.write((connection) =>
          saveDraft(connection, reviseDraft(draft, { accountId, senderAddress: email })),
        );
        intent.email = email;
      }),
      discardDraft: createEditorAction(async (runtime, draft, intent) => {
        await discardDraft(runtime, draft.id);
        intent.state = 'discarded';
      }),
      sendDraft: createEditorAction(async (runtime, draft, intent) => {
        const item = await queueDraft(runtime, draft);
        intent.state = 'sent';
        if (random.drawBoolean(0.7)) return;
        await random.waitUpTo(2 * UNDO_PERIOD_MS);
        await withdrawMessage(runtime, item);
      }),
      async editUnsentItem(runtime) {
        const item = random.pickItem(await runtime.database.read(listVisibleOutboxItems));
        if (item) await withdrawMessage(runtime, item);
      },
    },
    remoteActions: {
      deleteServerDraft: () => changeServerDraft(deleteServerDraft),
      editServerDraft: () => changeServerDraft(editServerDraft),
    },

    async checkOutcome(runtime) {
      assert.deepEqual(await runtime.database.read(listVisibleOutboxItems), []);
      const serverTexts = listServerDrafts().map(({ body }) => body.visibleText);
      const lostRemoteTexts = [...remoteTexts].filter((text) => !serverTexts.includes(text));
      assert.deepEqual({ lostRemoteTexts }, { lostRemoteTexts: [] });
      for (const [id, intent] of intentsByDraftId) {
        checkDeliveries(id, intent);
        await checkDraft(runtime, id, intent);
      }
    },
  };
}
