/** Local work that runs in batches, so that the UI's queries get their turn in between. */
import { createBatchWriter } from '../../database/batchWriter';
import { listIdentitiesToRegroup, markIdentityRegrouped } from '../../database/identities';
import { listIncompleteMailboxes } from '../../database/mailboxes';
import { groupMessages } from '../../database/messageGrouping';
import {
  findMessageIdsByAddress,
  findOrphanedMessageIds,
  getMessages,
  getNextMessageId,
} from '../../database/messages';
import { deleteMessages } from '../../database/messageStorage';

const SCANNED_ROW_COUNT = 5000;

async function scanForAddress(database, accountId, address) {
  const nextMessageId = await database.read(getNextMessageId);
  const messageIds = [];
  for (let first = 1; first < nextMessageId; first += SCANNED_ROW_COUNT) {
    const idRange = { first, last: first + SCANNED_ROW_COUNT - 1 };
    const scanRange = (connection) => findMessageIdsByAddress(connection, accountId, address, idRange);
    messageIds.push(...(await database.read(scanRange, { isBulk: true })));
  }
  return messageIds;
}

/** Regroups the messages that name an identity that was added or removed. */
export async function regroupForIdentities(database, accountId) {
  const identities = await database.read((connection) => listIdentitiesToRegroup(connection, accountId));
  for (const identity of identities) {
    const messageIds = await scanForAddress(database, accountId, identity.address);
    await createBatchWriter(database)(messageIds, async (connection, batch) =>
      groupMessages(connection, accountId, await getMessages(connection, batch)),
    );
    await database.write((connection) => markIdentityRegrouped(connection, identity));
  }
}

/** Until a backfill ends, a copy may still turn up. */
async function listDeletableMessageIds(connection, accountId) {
  const incompleteMailboxes = await listIncompleteMailboxes(connection, accountId);
  return incompleteMailboxes.length > 0 ? [] : findOrphanedMessageIds(connection, accountId);
}

/**
 * Deletes the messages that have no server copy, also after another refresh. A message that another client
 * moves during a refresh has its new UID above the listed one, so only the next refresh finds it.
 */
export async function deleteOrphanedMessages(database, accountId, refreshAllMailboxes) {
  const listIds = () => database.read((connection) => listDeletableMessageIds(connection, accountId));
  const candidateIds = new Set(await listIds());
  if (candidateIds.size === 0) return;
  await refreshAllMailboxes();
  const messageIds = (await listIds()).filter((id) => candidateIds.has(id));
  await createBatchWriter(database)(messageIds, (connection, batch) =>
    deleteMessages(connection, accountId, batch),
  );
}
