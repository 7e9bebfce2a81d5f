/** Writes VERSION.sql: a database of the current schema that the app's own code has filled. */
import Database from 'better-sqlite3';
import { writeFileSync } from 'node:fs';

import { dumpDatabase, FIXTURE_DIRECTORY, listTables } from './sqlDump';
import { LOCAL_COLLECTION_IDS } from '../../src/database/collections/collections';
import { deleteObject, saveObject } from '../../src/database/collections/objects';
import { deleteDraft, saveDraft } from '../../src/database/composing/drafts';
import { updateFolders } from '../../src/database/dialogue-folders/folders';
import { setImagePermission } from '../../src/database/imagePermissions';
import { MIGRATIONS } from '../../src/database/migrations';
import { setConversationsPinned } from '../../src/database/triage/conversationSettings';
import { moveInboxMail } from '../../src/database/triage/filing';
import { queueDraft } from '../../src/sync/outbox/queueMessage';
import { createRuntime } from '../../src/sync/runtime';
import { DAV_LOGIN, openAddressBook } from '../addressBook';
import { buildAlarmLines, buildEventText, buildInvitationText } from '../calendarFixtures';
import { addTestAccount } from '../createTestRuntime';
import { buildDraft } from '../drafts';
import { ADA, BEN, SAM } from '../factories';
import { createNodeServices } from '../fakes/createNodeServices';
import { FakeServer } from '../fakes/FakeServer';
import { createNodeDatabaseDriver } from '../fakes/nodeDatabaseDriver';
import { buildNamedVCard, buildTodo } from '../objectTexts';

const LIST_ADDRESS = 'choir@club.example';

async function addMail(runtime, mailStore) {
  const { database, draftSync, mailSync } = runtime;
  const account = await addTestAccount(runtime);
  const { headers } = mailStore.addMessage({ text: "Grüße, привет: it's 'quoted'", isFlagged: true });
  mailStore.addMessage({ mailbox: 'Sent', sender: SAM, to: [ADA], inReplyTo: headers.messageId });
  mailStore.addMessage({ body: { calendarText: buildInvitationText({ start: Date.UTC(2027, 2, 1, 9) }) } });
  mailStore.addMessage({
    sender: BEN,
    to: [{ name: '', email: LIST_ADDRESS }],
    listId: 'choir.club.example',
    listPost: LIST_ADDRESS,
  });

  const drafts = ['Kept', 'Discarded'].map((text) => buildDraft(account, { text }));
  for (const draft of drafts) await database.write((connection) => saveDraft(connection, draft));
  await draftSync.syncDrafts();
  await mailSync.syncAccountFully(account.id);
  await queueDraft(runtime, buildDraft(account, { text: 'Unsent' }));
  await database.write(async (connection) => {
    const conversationIds = await connection.getColumn(
      'SELECT conversation_id FROM messages WHERE is_flagged',
    );
    await deleteDraft(connection, drafts[1].id);
    await setConversationsPinned(connection, conversationIds, true);
    await moveInboxMail(connection, conversationIds, 'archive');
    await setImagePermission(connection, { senderEmail: BEN.email, policy: 'always' });
    await updateFolders(connection, () => [
      { name: 'Work', rules: [{ type: 'domain', value: 'studio.example' }] },
    ]);
  });
}

async function addCollectionObjects(runtime) {
  const { createContact, syncSources } = await openAddressBook(runtime, DAV_LOGIN);
  await createContact(
    buildNamedVCard(ADA.name, [`EMAIL:${ADA.email}`, 'PHOTO;ENCODING=b;TYPE=PNG:iVBORw0KGgo=']),
  );
  const deletedId = await createContact(buildNamedVCard(BEN.name));
  await syncSources();

  const textsByKind = {
    event: buildEventText(
      'DTSTART:20270301T090000Z',
      'RRULE:FREQ=WEEKLY',
      ...buildAlarmLines('TRIGGER:-PT10M'),
    ),
    task: buildTodo(['SUMMARY:Renew the passport', 'DUE;VALUE=DATE:20270401']),
  };
  await runtime.database.write(async (connection) => {
    await deleteObject(connection, deletedId);
    for (const [kind, text] of Object.entries(textsByKind)) {
      await saveObject(connection, { kind, text, collectionId: LOCAL_COLLECTION_IDS[kind] });
    }
  });
}

async function generateFixture() {
  const sqlite = new Database(':memory:');
  const server = new FakeServer();
  const runtime = await createRuntime(
    createNodeServices({
      createTransport: server.createTransport,
      openDatabaseDriver: async () => createNodeDatabaseDriver(sqlite),
    }),
  );
  await addMail(runtime, server.getMailStore());
  await addCollectionObjects(runtime);

  const emptyTables = listTables(sqlite).filter((table) => !sqlite.prepare(`SELECT 1 FROM ${table}`).get());
  if (emptyTables.length > 0) throw new Error(`${__filename} must add rows to: ${emptyTables.join(', ')}.`);
  writeFileSync(`${FIXTURE_DIRECTORY}/${MIGRATIONS.length}.sql`, dumpDatabase(sqlite));
}

generateFixture();
