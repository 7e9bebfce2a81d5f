/** Local work that runs in batches, so that the UI's queries get their turn in between. */
import { listIdentitiesToRegroup, markIdentityRegrouped } from '../../database/identities';
import { hasIncompleteMailbox } from '../../database/mailboxes';
import { groupMessages } from '../../database/messageGrouping';
import { findMessageIdsByAddress, findOrphanedMessageIds, getMessages } from '../../database/messages';
import { deleteMessages } from '../../database/messageStorage';
import { splitIntoBatches } from '../../domain/arrays';

const BATCH_SIZE = 300;

/** Regroups the messages that name an identity that was added or removed. */
export async function regroupForIdentities(database, accountId) {
  const identities = await database.read((connection) => listIdentitiesToRegroup(connection, accountId));
  for (const identity of identities) {
    const messageIds = await database.read((connection) =>
      findMessageIdsByAddress(connection, accountId, identity.address),
    );
    for (const batch of splitIntoBatches(messageIds, BATCH_SIZE)) {
      await database.write(async (connection) =>
        groupMessages(connection, accountId, await getMessages(connection, batch)),
      );
    }
    await database.write((connection) => markIdentityRegrouped(connection, identity));
  }
}

/** Deletes the messages that have no server copy left. Until a backfill ends, a copy may still turn up. */
export async function deleteOrphanedMessages(database, accountId) {
  let deletedCount;
  do {
    deletedCount = await database.write(async (connection) => {
      if (await hasIncompleteMailbox(connection, accountId)) return 0;
      const messageIds = await findOrphanedMessageIds(connection, accountId, BATCH_SIZE);
      if (messageIds.length > 0) await deleteMessages(connection, accountId, messageIds);
      return messageIds.length;
    });
  } while (deletedCount === BATCH_SIZE);
}
