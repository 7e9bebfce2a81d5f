import { getMailboxReference } from './mailboxReference';
import { syncMailboxList } from './refreshMailboxes';
import { ApiError, isRefusal } from '../../api/ApiError';
import { createBatchWriter } from '../../database/batchWriter';
import {
  deleteLocationRanges,
  listLocations,
  setLocationFlag,
  upsertLocations,
} from '../../database/locations';
import { getMailbox, listIncompleteMailboxes } from '../../database/mailboxes';
import { refreshMessageStates } from '../../database/messageStates';
import { deleteOperations, listQueuedOperations, setRemainingCounts } from '../../database/operations';
import { groupBy } from '../../domain/arrays';
import { isMoveComplete } from '../../domain/messageState';
import { convertUidsToRanges } from '../../domain/uidRanges';

// As many UIDs as the gateway sends in one command. In a large mailbox, the time of a MOVE is mostly constant.
const BATCH_SIZE = 700;
// Another client has moved the message, or has renumbered, renamed or deleted a mailbox. A refresh shows which.
const STALE_REFERENCE_CODES = ['uid_validity_changed', 'not_found'];
const MAX_RESYNC_COUNT = 3;
const REQUEST_PROPERTIES = ['kind', 'isSet', 'sourceMailboxId', 'destinationMailboxId'];

const listUids = (locations) => locations.map(({ uid }) => uid);
const selectMessages = (locations) => ({ ...getMailboxReference(locations[0]), uids: listUids(locations) });

/** Returns the operations that differ from the first only in their message. Those of a message keep their order. */
function selectSimilarOperations(queuedOperations) {
  const blockedMessageIds = new Set();
  return queuedOperations.filter((operation) => {
    if (REQUEST_PROPERTIES.some((name) => operation[name] !== queuedOperations[0][name]))
      blockedMessageIds.add(operation.messageId);
    return !blockedMessageIds.has(operation.messageId);
  });
}

/** Returns the operations of the next request, with the copies that they apply to. */
async function readNextBatch(connection, accountId) {
  const operations = selectSimilarOperations(await listQueuedOperations(connection, accountId, BATCH_SIZE));
  if (operations.length === 0) return null;

  const { sourceMailboxId } = operations[0];
  const isSource = (mailboxId) => sourceMailboxId === null || mailboxId === sourceMailboxId;
  const allLocations = await listLocations(
    connection,
    operations.map(({ messageId }) => messageId),
  );
  const locationsByMessageId = groupBy(allLocations, ({ messageId }) => messageId);
  const hasMissingCopy = operations.some(
    ({ messageId, copyCount }) => locationsByMessageId.get(messageId).length < copyCount,
  );
  // After a UIDVALIDITY change, a copy has no location until the resync reaches it.
  if (hasMissingCopy && (await listIncompleteMailboxes(connection, accountId)).some(({ id }) => isSource(id)))
    return null;
  return {
    operations,
    hasMissingCopy,
    locations: allLocations.filter(({ mailboxId }) => isSource(mailboxId)),
  };
}

/**
 * Deletes the operations. `recordServerState(connection, mailboxId, locations)` runs in the same transactions,
 * for those of `changedLocations` that belong to their messages.
 */
async function finishOperations(database, operations, changedLocations = [], recordServerState) {
  const operationsByMessageId = groupBy(operations, ({ messageId }) => messageId);
  const locationsByMessageId = groupBy(changedLocations, ({ messageId }) => messageId);
  await createBatchWriter(database)(operationsByMessageId.keys(), async (connection, messageIds) => {
    const locations = messageIds.flatMap((id) => locationsByMessageId.get(id) ?? []);
    for (const [mailboxId, group] of groupBy(locations, (location) => location.mailboxId))
      await recordServerState(connection, mailboxId, group);
    const operationIds = messageIds.flatMap((id) => operationsByMessageId.get(id)).map(({ id }) => id);
    await deleteOperations(connection, operationIds);
    await refreshMessageStates(connection, messageIds);
  });
}

function deleteLocations(connection, mailboxId, locations) {
  return deleteLocationRanges(connection, mailboxId, convertUidsToRanges(listUids(locations)));
}

async function replayFlagChange({ database, transport }, { operations, locations }) {
  const { kind: flag, isSet } = operations[0];
  for (const group of groupBy(locations, ({ mailboxId }) => mailboxId).values()) {
    const { missingUids } = await transport.setFlags({ ...selectMessages(group), flag, value: isSet });
    if (missingUids.length > 0)
      throw new ApiError('not_found', `${missingUids.length} UIDs no longer exist.`);
  }
  await finishOperations(database, operations, locations, (connection, mailboxId, group) =>
    setLocationFlag(connection, mailboxId, convertUidsToRanges(listUids(group)), flag, isSet),
  );
}

async function replayExpunge({ database, transport }, { operations, locations }) {
  await transport.expungeMessages(selectMessages(locations));
  await finishOperations(database, operations, locations, deleteLocations);
}

async function getRemoteDestination(session, mailboxId) {
  const mailbox = await session.database.read((connection) => getMailbox(connection, mailboxId));
  if (mailbox.remoteName !== null) return mailbox;
  await session.transport.ensureMailbox(mailbox.role);
  const entries = await syncMailboxList(session);
  const created = entries.find((entry) => entry.mailbox.role === mailbox.role);
  if (!created) throw new ApiError('not_found', `The server has no mailbox with role "${mailbox.role}".`);
  return created.mailbox;
}

/** Returns the operations that have not happened yet, each with the `location` of the copy that it moves. */
function planMoves({ operations, locations }) {
  const copiesByMessageId = groupBy(locations, ({ messageId }) => messageId);
  return operations.flatMap((operation) => {
    const copies = copiesByMessageId.get(operation.messageId) ?? [];
    if (isMoveComplete(operation, copies)) return [];
    const location = copies.shift();
    return {
      id: operation.id,
      location,
      remainingCount: copies.length,
      isFirstAttempt: operation.remainingCount === null,
    };
  });
}

async function replayMove(session, batch, refreshAllMailboxes) {
  const { operations } = batch;
  const moves = planMoves(batch);
  if (moves.length === 0) return finishOperations(session.database, operations);
  const locations = moves.map(({ location }) => location);
  // Each write to the queue requests another refresh, so a repeated attempt must not write.
  const newMoves = moves.filter(({ isFirstAttempt }) => isFirstAttempt);
  if (newMoves.length > 0)
    await session.database.write((connection) => setRemainingCounts(connection, newMoves), { isBulk: true });
  const destination = await getRemoteDestination(session, operations[0].destinationMailboxId);
  const result = await session.transport.moveMessages({
    ...selectMessages(locations),
    destination: destination.remoteName,
  });
  const movedMessages = result.destinationUidValidity === destination.uidValidity ? result.movedMessages : [];
  const destinationUids = new Map(
    movedMessages.map(({ sourceUid, destinationUid }) => [sourceUid, destinationUid]),
  );
  // The operations stay queued during the refresh, so that later ones find the new UIDs even if it fails.
  if (locations.some(({ uid }) => !destinationUids.has(uid))) {
    await refreshAllMailboxes();
    await finishOperations(session.database, operations);
    return;
  }
  await finishOperations(session.database, operations, locations, async (connection, mailboxId, group) => {
    await deleteLocations(connection, mailboxId, group);
    const movedLocations = group.map((location) => ({ ...location, uid: destinationUids.get(location.uid) }));
    await upsertLocations(connection, destination.id, movedLocations);
  });
}

const REPLAY_FUNCTIONS = {
  seen: replayFlagChange,
  flagged: replayFlagChange,
  move: replayMove,
  expunge: replayExpunge,
};

/**
 * Sends the account's queued operations to the server, those of each message in order. A refused operation is
 * rolled back and reported; any other failure leaves it queued.
 * @param {() => Promise<void>} refreshAllMailboxes Called when the stored UIDs turn out to be stale.
 */
export async function replayOperations(session, refreshAllMailboxes) {
  const { database, events, accountId } = session;
  let resyncCount = 0;
  let recheckedOperationId = null;
  // Every refresh starts with the first read, which therefore must not wait behind a backfill.
  for (let isBulk = false; ; isBulk = true) {
    const batch = await database.read((connection) => readNextBatch(connection, accountId), { isBulk });
    if (!batch) return;
    const { operations, locations } = batch;
    // A copy that another client moves during a refresh turns up only in the next one.
    if (batch.hasMissingCopy && recheckedOperationId !== operations[0].id) {
      recheckedOperationId = operations[0].id;
      await refreshAllMailboxes();
      continue;
    }
    try {
      if (locations.length === 0) await finishOperations(database, operations);
      else await REPLAY_FUNCTIONS[operations[0].kind](session, batch, refreshAllMailboxes);
      resyncCount = 0;
    } catch (error) {
      if (STALE_REFERENCE_CODES.includes(error.code) && resyncCount < MAX_RESYNC_COUNT) {
        resyncCount += 1;
        await refreshAllMailboxes();
      } else if (isRefusal(error)) {
        resyncCount = 0;
        await finishOperations(database, operations);
        await events.emit('operationRefused', { accountId, error });
      } else {
        throw error;
      }
    }
  }
}
