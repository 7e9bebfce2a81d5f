import assert from 'node:assert/strict';

import { groupBy } from '../../../src/domain/arrays';

const FLAG_PROPERTIES = { seen: 'isSeen', flagged: 'isFlagged' };

/**
 * Computes each message's expected final state from the actions of the user and of the other client.
 *
 * IMAP has no conditional move, so either outcome is valid when both change a message concurrently. Such a
 * message must still exist exactly once, unless one of them deleted it permanently.
 */
export function createMailModel({ device: { storage }, server: { mailStore } }) {
  const statesByKey = new Map();
  const spamSenders = new Set();

  mailStore.onMessageAdded = ({ headers, isSeen, isFlagged }, role) => {
    if (role === 'drafts' || statesByKey.has(headers.messageId)) return;
    statesByKey.set(headers.messageId, {
      expected: { role, isSeen, isFlagged },
      sender: headers.sender.email,
    });
  };

  const listQueuedKinds = (key) =>
    storage
      .queryRows(
        'SELECT kind FROM operations JOIN messages ON messages.id = message_id WHERE lookup_key = ?',
        key,
      )
      .map(({ kind }) => kind);

  /** Returns true while the device has not stored the result of the other client's last move. */
  function hasStaleLocation(messageId, { remoteLocation }) {
    if (!remoteLocation) return false;
    const locations = storage.queryRows(
      'SELECT uid, uid_validity FROM locations JOIN mailboxes ON mailboxes.id = mailbox_id WHERE message_id = ?',
      messageId,
    );
    const isCurrent = (location) =>
      location.uid === remoteLocation.uid && location.uid_validity === remoteLocation.uidValidity;
    return locations.length === 0 || !locations.every(isCurrent);
  }

  function recordUserOperation({ key, messageId, kind, isSet, sourceRole, destinationRole }) {
    // A sent message has no server copy yet.
    if (!statesByKey.has(key)) statesByKey.set(key, { expected: { role: 'sent' } });
    const state = statesByKey.get(key);
    state.hasConflict ||= hasStaleLocation(messageId, state);
    state.remoteLocation = null;
    if (kind === 'expunge') state.isDeleted = true;
    else if (kind !== 'move') state.expected[FLAG_PROPERTIES[kind]] = Boolean(isSet);
    else if (listValidRoles(state).includes(sourceRole)) {
      state.expected.role = destinationRole;
      state.isMovedByUser = true;
    } else state.hasConflict = true;
  }

  function recordRemoteFlag(key, flag, value) {
    const { expected } = statesByKey.get(key);
    if (listQueuedKinds(key).includes(flag)) delete expected[FLAG_PROPERTIES[flag]];
    else expected[FLAG_PROPERTIES[flag]] = value;
  }

  /** The message has the highest UID of `destination`. */
  function recordRemoteMove(key, { role, uidValidity, uidNext }) {
    const state = statesByKey.get(key);
    state.hasConflict ||= listQueuedKinds(key).length > 0;
    state.expected.role = role;
    state.isMovedByUser = false;
    state.remoteLocation = { uidValidity, uid: uidNext - 1 };
  }

  /** The app moves new Inbox mail of a sender whom the user has marked as spam. */
  function listValidRoles({ expected: { role }, sender, isMovedByUser }) {
    return role === 'inbox' && !isMovedByUser && spamSenders.has(sender) ? ['inbox', 'spam'] : [role];
  }

  function isValidOutcome(state, copies) {
    if (state.isDeleted) return copies.length <= (state.hasConflict ? 1 : 0);
    if (copies.length !== 1) return false;
    const { role, ...flags } = state.expected;
    const hasExpectedFlags = Object.entries(flags).every(([name, value]) => copies[0][name] === value);
    return state.hasConflict || (hasExpectedFlags && listValidRoles(state).includes(copies[0].role));
  }

  function checkMessages() {
    const copiesByKey = groupBy(mailStore.listCopies(), ({ headers }) => headers.messageId);
    const invalidMessages = [...statesByKey]
      .map(([key, state]) => ({
        key,
        state,
        copies: (copiesByKey.get(key) ?? []).map(({ role, isSeen, isFlagged }) => ({
          role,
          isSeen,
          isFlagged,
        })),
      }))
      .filter(({ state, copies }) => !isValidOutcome(state, copies));
    assert.ok(invalidMessages.length === 0, `Unexpected final state: ${JSON.stringify(invalidMessages[0])}`);
  }

  return {
    recordUserOperation,
    recordRemoteFlag,
    recordRemoteMove,
    recordRemoteDeletion: (key) => void (statesByKey.get(key).isDeleted = true),
    recordSpamSender: (email) => spamSenders.add(email),
    checkMessages,
  };
}
