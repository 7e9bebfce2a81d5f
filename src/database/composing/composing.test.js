import { getConversationDraft, getDraftPreviews, saveDraft } from './drafts';
import { suggestRecipients } from './recipientSuggestions';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { buildDraft } from '../../../test/drafts';
import { ADA, BEN, SAM } from '../../../test/factories';
import { createContactText } from '../../domain/vcard/editContact';
import { LOCAL_COLLECTION_IDS } from '../collections/collections';
import { saveObject } from '../collections/objects';
import { addIdentities } from '../identities';

const YULIA = { name: 'Юлия Орлова', email: 'orlova@post.example' };

test.each([
  ['b', [], [BEN, ADA]],
  ['b', [BEN.email], [ADA]],
  ['studio', [], [ADA]],
  ['юл', [], [YULIA]],
  ['yrne', [], []],
  ['*', [], []],
])('completes %j without %j', async (text, excludedEmails, expected) => {
  const { database, mailStore, syncMail } = await createTestRuntime();
  mailStore.addMessage({ mailbox: 'Sent', sender: SAM, to: [BEN] });
  mailStore.addMessage({ sender: ADA, cc: [YULIA] });
  await syncMail();

  expect(
    await database.read((connection) => suggestRecipients(connection, text, excludedEmails)),
  ).toMatchObject(expected);
});

test('completes a contact without any mail, and ignores accents', async () => {
  const { database } = await createTestRuntime();
  const contact = { name: 'Zoë Adler', email: 'adler@post.example' };
  const text = createContactText('zoe', {
    name: contact.name,
    emails: [{ value: contact.email, label: '' }],
  });
  await database.write((connection) =>
    saveObject(connection, { kind: 'contact', collectionId: LOCAL_COLLECTION_IDS.contact, text }),
  );

  expect(await database.read((connection) => suggestRecipients(connection, 'zoe', []))).toMatchObject([
    contact,
  ]);
});

test('a draft follows its conversation through regrouping', async () => {
  const { account, database, mailStore, queryRows, syncMail } = await createTestRuntime();
  const alias = { name: '', email: 'sam@home.example' };
  const getConversationId = async () =>
    (await queryRows('SELECT conversation_id FROM messages'))[0].conversationId;
  mailStore.addMessage({ to: [alias] });
  await syncMail();
  const draft = buildDraft(account, { conversationId: await getConversationId() });
  await database.write((connection) => saveDraft(connection, draft));

  await database.write((connection) => addIdentities(connection, account.id, [alias.email]));
  await syncMail();

  const conversationId = await getConversationId();
  expect(conversationId).not.toBe(draft.conversationId);
  expect(await database.read((connection) => getConversationDraft(connection, conversationId))).toEqual(
    draft,
  );
  expect(await database.read(getDraftPreviews)).toEqual({ [conversationId]: 'See you at noon.' });
});

test.each([
  ['answeredMessage', ({ id }) => ({ answeredMessage: { id } })],
  ['inReplyTo', ({ lookupKey }) => ({ inReplyTo: lookupKey })],
])('a draft follows its %s out of a conversation that keeps other mail', async (_field, buildFields) => {
  const { account, database, mailStore, queryRows, syncMail } = await createTestRuntime();
  const getReply = async () =>
    (
      await queryRows(
        "SELECT id, lookup_key, conversation_id FROM messages WHERE lookup_key = 'reply@mail.example'",
      )
    )[0];
  mailStore.addMessage();
  mailStore.addMessage({ messageId: 'reply@mail.example', inReplyTo: 'parent@mail.example' });
  await syncMail();
  const reply = await getReply();
  const draft = buildDraft(account, { conversationId: reply.conversationId, ...buildFields(reply) });
  await database.write((connection) => saveDraft(connection, draft));

  mailStore.addMessage({ messageId: 'parent@mail.example', cc: [BEN] });
  await syncMail();

  const { conversationId } = await getReply();
  expect(conversationId).not.toBe(draft.conversationId);
  expect(await database.read(getDraftPreviews)).toEqual({ [conversationId]: 'See you at noon.' });
});
