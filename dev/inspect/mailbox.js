import { parseArgs } from 'node:util';

import { runPythonCommand } from './python';
import { insertAccount } from '../../src/database/accounts';
import { addIdentities } from '../../src/database/identities';
import { ensureRoleMailbox } from '../../src/database/mailboxes';
import { getGroupingScope } from '../../src/database/messageGrouping';
import { MESSAGE_COLUMNS } from '../../src/database/messages';
import { storeSummaries } from '../../src/database/messageStorage';
import { openDatabase } from '../../src/database/openDatabase';
import { groupBy } from '../../src/domain/arrays';
import { computeReply } from '../../src/domain/replies';
import { regroupForIdentities } from '../../src/sync/mail/maintenance';
import { buildAccount } from '../../test/factories';
import { openNodeDatabaseDriver } from '../../test/fakes/nodeDatabaseDriver';

const ROLES_BY_DIRECTORY = {
  INBOX: 'inbox',
  Sent: 'sent',
  Archive: 'archive',
  Junk: 'spam',
  Drafts: 'drafts',
  Trash: 'trash',
};

async function storeMailboxes(connection, [email, ...aliases], entries) {
  const account = await insertAccount(connection, buildAccount({ email }));
  await addIdentities(connection, account.id, aliases);
  for (const [directoryName, mailboxEntries] of groupBy(entries, ({ mailbox }) => mailbox)) {
    const mailbox = await ensureRoleMailbox(
      connection,
      account.id,
      ROLES_BY_DIRECTORY[directoryName] ?? 'other',
    );
    await storeSummaries(
      connection,
      mailbox,
      mailboxEntries.map(({ summary }) => summary),
    );
  }
  return account.id;
}

async function describeConversations(connection, accountId) {
  const scope = await getGroupingScope(connection, accountId);
  const conversations = await connection.getAll(
    "SELECT id, participant_key, receiving_address FROM conversations WHERE state <> 'hidden' ORDER BY last_message_at DESC",
  );
  const feeds = groupBy(
    await connection.getAll(
      `SELECT ${MESSAGE_COLUMNS} FROM messages WHERE visibility = 'feed' ORDER BY date, id`,
    ),
    ({ conversationId }) => conversationId,
  );
  return conversations.map(({ id, participantKey, receivingAddress }) => {
    const { to, cc } = computeReply(feeds.get(id).at(-1), scope);
    return {
      participantKey,
      receivingAddress,
      messages: feeds
        .get(id)
        .map(({ headers, isOutgoing }) => ({ messageId: headers.messageId, isOutgoing })),
      replyRecipients: [...to, ...cc].map(({ email }) => email),
    };
  });
}

export async function inspectMailbox(commandArguments) {
  const options = { identity: { type: 'string', multiple: true } };
  const { values, positionals } = parseArgs({ args: commandArguments, options, allowPositionals: true });
  if (!values.identity || positionals.length !== 1)
    throw new Error('usage: inspect mailbox DIRECTORY --identity ADDRESS');
  const entries = runPythonCommand('summaries', positionals);
  if (entries.length === 0)
    throw new Error(`${positionals[0]} has no .eml file in a subdirectory such as INBOX.`);

  const database = await openDatabase(openNodeDatabaseDriver());
  const identities = values.identity.map((address) => address.trim().toLowerCase());
  const accountId = await database.write((connection) =>
    storeMailboxes(
      connection,
      identities,
      entries.filter(({ summary }) => summary),
    ),
  );
  await regroupForIdentities(database, accountId);
  const conversations = await database.read((connection) => describeConversations(connection, accountId));
  return [...entries.filter(({ error }) => error), ...conversations];
}
