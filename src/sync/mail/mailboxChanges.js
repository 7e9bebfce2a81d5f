import { getMailboxReference } from './mailboxReference';
import { fetchUidRanges } from './summaryPages';
import {
  countLocations,
  deleteLocationRanges,
  listStoredUids,
  setLocationFlag,
} from '../../database/locations';
import { updateSyncCursors } from '../../database/mailboxes';
import { refreshMessageStates } from '../../database/messageStates';
import {
  convertUidsToRanges,
  countUids,
  intersectRanges,
  MAX_UID,
  subtractRanges,
} from '../../domain/uidRanges';

async function applyChanges(connection, mailboxId, { existingUids, changedUids, seenUids, flaggedUids }) {
  const removedUids = subtractRanges([{ first: 1, last: MAX_UID }], existingUids);
  const messageIdLists = [await deleteLocationRanges(connection, mailboxId, removedUids)];
  for (const [flag, uids] of Object.entries({ seen: seenUids, flagged: flaggedUids })) {
    messageIdLists.push(
      await setLocationFlag(connection, mailboxId, intersectRanges(changedUids, uids), flag, true),
      await setLocationFlag(connection, mailboxId, subtractRanges(changedUids, uids), flag, false),
    );
  }
  await refreshMessageStates(connection, messageIdLists.flat());
}

/** A UID below the cursor reappears when another client clears its \Deleted flag. */
async function fetchMissingMessages(session, mailbox, existingUids, highestUid) {
  const expectedUids = intersectRanges(existingUids, [{ first: 1, last: highestUid }]);
  const missingUids = await session.database.read(async (connection) => {
    if ((await countLocations(connection, mailbox.id, highestUid)) === countUids(expectedUids)) return [];
    return subtractRanges(expectedUids, convertUidsToRanges(await listStoredUids(connection, mailbox.id)));
  });
  for (const range of missingUids) await fetchUidRanges(session, mailbox, [range]);
}

function hasCounterChanged(syncedStatus, status) {
  const counters = ['highestModseq', 'uidNext', 'messageCount', 'unseenCount'];
  return counters.some((counter) => syncedStatus[counter] !== status[counter]);
}

/** Applies the flag changes and removals that happened on the server since the last comparison. */
export async function syncMailboxChanges(session, mailbox, status) {
  const hasNewStatus = hasCounterChanged(mailbox.syncedStatus, status);
  if (!hasNewStatus && status.highestModseq !== null) return;
  const { database, transport } = session;
  const sinceModseq = mailbox.syncedStatus.highestModseq;
  const changes = await transport.fetchChanges({ ...getMailboxReference(mailbox), sinceModseq });
  await database.write((connection) => applyChanges(connection, mailbox.id, changes));

  // A backfill page that is in flight can predate these changes, so the cursor waits for the backfill.
  if (mailbox.backfillUid > 0) return;
  await fetchMissingMessages(session, mailbox, changes.existingUids, status.uidNext - 1);
  if (hasNewStatus)
    await database.write((connection) => updateSyncCursors(connection, mailbox.id, { syncedStatus: status }));
}
