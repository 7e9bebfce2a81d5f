/** Queues moves of message copies. Each function returns the operations that reverse it. */
import { groupBy } from '../../domain/arrays';
import { listMessageIds } from '../../domain/triage';
import { ensureRoleMailbox } from '../mailboxes';
import { enqueueOperations } from '../messageStates';

const getCopyKey = ({ messageId, mailboxId }) => `${messageId} ${mailboxId}`;
const involvesArchive = ({ copy, destination }) => copy.role === 'archive' || destination.role === 'archive';

/**
 * Moves between the same mailboxes become adjacent, so that they replay as one request. Archive comes last
 * because Gmail keeps one copy in Trash for all labels, and that copy must return to the Inbox or to Sent.
 */
function compareMoves(first, second) {
  return (
    involvesArchive(first) - involvesArchive(second) ||
    first.copy.mailboxId - second.copy.mailboxId ||
    first.destination.id - second.destination.id
  );
}

/** @param {{copy: import('../../domain/triage').Copy, destination: {id: number, role: string}}[]} moves */
export async function enqueueMoves(connection, moves) {
  const operations = [...moves].sort(compareMoves).map(({ copy, destination }) => ({
    kind: 'move',
    messageId: copy.messageId,
    sourceMailboxId: copy.mailboxId,
    destinationMailboxId: destination.id,
  }));
  await enqueueOperations(connection, operations);
  return operations.map((operation) => ({
    ...operation,
    sourceMailboxId: operation.destinationMailboxId,
    destinationMailboxId: operation.sourceMailboxId,
  }));
}

/** Moves copies of one account to `destination`, and records their source mailboxes for a later restore. */
export async function moveCopies(connection, copies, destination) {
  const movedCopies = copies.filter(({ mailboxId }) => mailboxId !== destination.id);
  await connection.run(
    `INSERT OR REPLACE INTO move_sources (message_id, mailbox_id, source_mailbox_ids_json)
     SELECT value ->> 0, ?, json_group_array(value ->> 1) FROM json_each(?) GROUP BY value ->> 0`,
    [destination.id, movedCopies.map(({ messageId, mailboxId }) => [messageId, mailboxId])],
  );
  return enqueueMoves(
    connection,
    movedCopies.map((copy) => ({ copy, destination })),
  );
}

/** Moves each copy to the mailbox of its account that has `role`. */
export async function moveCopiesToRole(connection, copies, role) {
  const inverseOperations = [];
  for (const [accountId, accountCopies] of groupBy(copies, (copy) => copy.accountId)) {
    const destination = await ensureRoleMailbox(connection, accountId, role);
    inverseOperations.push(await moveCopies(connection, accountCopies, destination));
  }
  return inverseOperations.flat();
}

/** Pairs each copy with the mailbox that it came from. `destination` is undefined when that is unknown. */
export async function findReturnMoves(connection, copies) {
  const sources = await connection.getAll(
    `SELECT message_id, mailbox_id, mailboxes.id, role
     FROM move_sources CROSS JOIN json_each(source_mailbox_ids_json) AS source
       CROSS JOIN mailboxes ON mailboxes.id = source.value
     WHERE message_id IN (SELECT value FROM json_each(?)) ORDER BY role = 'archive', role <> 'inbox'`,
    [listMessageIds(copies)],
  );
  const sourcesByKey = groupBy(sources, getCopyKey);
  return copies.map((copy) => ({ copy, destination: sourcesByKey.get(getCopyKey(copy))?.shift() }));
}

/** Returns each copy to its source mailbox. One that Kithmail did not move goes to the Inbox or to Sent. */
export async function restoreCopies(connection, copies) {
  const moves = await findReturnMoves(connection, copies);
  const unrecordedCopies = moves.filter(({ destination }) => !destination).map(({ copy }) => copy);
  return [
    ...(await enqueueMoves(
      connection,
      moves.filter(({ destination }) => destination),
    )),
    ...(await moveCopiesToRole(
      connection,
      unrecordedCopies.filter(({ isOutgoing }) => !isOutgoing),
      'inbox',
    )),
    ...(await moveCopiesToRole(
      connection,
      unrecordedCopies.filter(({ isOutgoing }) => isOutgoing),
      'sent',
    )),
  ];
}
