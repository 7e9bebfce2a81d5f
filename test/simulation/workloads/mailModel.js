import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

import { groupBy } from '../../../src/domain/arrays';

const FLAG_PROPERTIES = { seen: 'isSeen', flagged: 'isFlagged' };

const listRoles = (copies) => copies.map(({ role }) => role).sort();

/**
 * Computes the expected final state of each message of `account` from the actions of the user and of the other
 * client.
 *
 * IMAP has no conditional move, so either mailbox is valid when both move a message concurrently. It must still have
 * every copy that nobody deleted permanently, and the flags of the last action.
 */
export function createMailModel({ device: { storage } }, account, mailStore) {
  const statesByKey = new Map();
  const spamSenders = new Set();

  function ensureState(key, role, flags, sender) {
    if (!statesByKey.has(key)) statesByKey.set(key, { roles: [role], copyCount: 1, flags, sender });
    return statesByKey.get(key);
  }

  mailStore.onMessageAdded = ({ headers, isSeen, isFlagged }, role) => {
    if (role !== 'drafts') ensureState(headers.messageId, role, { isSeen, isFlagged }, headers.sender.email);
  };

  const listCopies = (key) => mailStore.listCopies().filter(({ headers }) => headers.messageId === key);
  const queryMessageRows = (selection, key) =>
    storage.queryRows(
      `SELECT ${selection} JOIN messages ON messages.id = message_id WHERE messages.account_id = ? AND lookup_key = ?`,
      account.id,
      key,
    );
  const listQueuedKinds = (key) => queryMessageRows('kind FROM operations', key).map(({ kind }) => kind);

  function hasStaleLocations(key) {
    const locations = queryMessageRows(
      'uid, role FROM locations JOIN mailboxes ON mailboxes.id = mailbox_id',
      key,
    );
    const formatLocations = (items) => items.map(({ role, uid }) => `${role} ${uid}`).sort();
    return !isDeepStrictEqual(formatLocations(locations), formatLocations(listCopies(key)));
  }

  function recordUserOperation({ key, kind, isSet, sourceRole, destinationRole }) {
    // Only a sent message can be on the device before it is on the server.
    const state = ensureState(key, 'sent', {});
    if (kind in FLAG_PROPERTIES) {
      state.flags[FLAG_PROPERTIES[kind]] = Boolean(isSet);
      // A copy that the device has not stored yet can keep its own flags.
      const storedCount = queryMessageRows('uid FROM locations', key).length;
      if (storedCount > 0 && storedCount < state.copyCount) delete state.flags[FLAG_PROPERTIES[kind]];
      return;
    }
    const isDiverted = sourceRole === 'spam' && !state.roles.includes('spam') && canBeDiverted(state);
    const index = state.roles.indexOf(isDiverted ? 'inbox' : sourceRole);
    state.hasConflict ||= index === -1 || (state.isRelocatedRemotely && hasStaleLocations(key));
    state.isRelocatedRemotely = false;
    state.isMovedByUser = true;
    state.isExpungedByUser ||= kind === 'expunge';
    if (kind === 'expunge') state.roles = state.roles.filter((role) => role !== sourceRole);
    else if (index !== -1) state.roles[index] = destinationRole;
  }

  /** The other client changes one copy, after which the copies can differ. */
  function recordRemoteFlag(key, flag, value) {
    const { flags, copyCount } = statesByKey.get(key);
    if (copyCount > 1 || listQueuedKinds(key).includes(flag)) delete flags[FLAG_PROPERTIES[flag]];
    else flags[FLAG_PROPERTIES[flag]] = value;
  }

  /** Call after the other client has moved, added or expunged a copy. */
  function recordRemoteRelocation(key, copyCountChange) {
    const state = statesByKey.get(key);
    state.hasConflict ||= listQueuedKinds(key).some((kind) => !(kind in FLAG_PROPERTIES));
    state.roles = listRoles(listCopies(key));
    state.copyCount += copyCountChange;
    state.hasHadSeveralCopies ||= state.copyCount > 1;
    state.isRelocatedRemotely = true;
  }

  /** The app moves the known copies of new Inbox mail of a sender whom the user has marked as spam. */
  function canBeDiverted({ sender, isMovedByUser, hasHadSeveralCopies }) {
    return spamSenders.has(sender) && (!isMovedByUser || hasHadSeveralCopies);
  }

  function isValidOutcome(state, copies) {
    const isCountValid =
      copies.length === state.copyCount || (state.isExpungedByUser && copies.length < state.copyCount);
    const hasExpectedFlags = Object.entries(state.flags).every(([name, value]) =>
      copies.every((copy) => copy[name] === value),
    );
    const roles = listRoles(copies);
    const isDiverted =
      canBeDiverted(state) && (state.hasHadSeveralCopies || `${state.roles} ${roles}` === 'inbox spam');
    const hasExpectedRoles = isDeepStrictEqual(roles, [...state.roles].sort());
    return isCountValid && hasExpectedFlags && (hasExpectedRoles || isDiverted || state.hasConflict);
  }

  function checkMessages() {
    const copiesByKey = groupBy(mailStore.listCopies(), ({ headers }) => headers.messageId);
    for (const [key, state] of statesByKey) {
      const copies = (copiesByKey.get(key) ?? []).map(({ role, isSeen, isFlagged }) => ({
        role,
        isSeen,
        isFlagged,
      }));
      if (!isValidOutcome(state, copies))
        assert.fail(`Unexpected final state in ${account.email}: ${JSON.stringify({ key, state, copies })}`);
    }
  }

  return {
    recordUserOperation,
    recordRemoteFlag,
    recordRemoteRelocation,
    recordSpamSender: (email) => spamSenders.add(email),
    checkMessages,
  };
}
