/**
 * @typedef {object} Location A copy of a message as the server has it.
 * @property {number} mailboxId
 * @property {string} role
 * @property {boolean} isSeen
 * @property {boolean} isFlagged
 * @property {boolean} isDraft
 */

/**
 * @typedef {object} Operation A change that has not reached the server yet.
 * @property {'seen' | 'flagged' | 'move' | 'expunge'} kind A move takes one copy, so that copies which
 *   share Trash can return to different mailboxes.
 * @property {boolean} isSet The new value of the flag.
 * @property {number | null} sourceMailboxId
 * @property {number | null} destinationMailboxId
 * @property {string | null} destinationRole
 * @property {number | null} remainingCount The copies that a move leaves in its source. Null until it is requested.
 */

/** The response to a move can be lost, so only the copies in its source show whether it has happened. */
export function isMoveComplete({ remainingCount }, sourceLocations) {
  return sourceLocations.length <= (remainingCount ?? 0);
}

function applyOperation(locations, operation) {
  const isInSource = (location) => location.mailboxId === operation.sourceMailboxId;
  switch (operation.kind) {
    case 'seen':
      return locations.map((location) => ({ ...location, isSeen: operation.isSet }));
    case 'flagged':
      return locations.map((location) => ({ ...location, isFlagged: operation.isSet }));
    case 'move': {
      if (isMoveComplete(operation, locations.filter(isInSource))) return locations;
      const destination = { mailboxId: operation.destinationMailboxId, role: operation.destinationRole };
      const movedLocation = locations.find(isInSource);
      return locations.map((location) =>
        location === movedLocation ? { ...location, ...destination } : location,
      );
    }
    case 'expunge':
      return locations.filter((location) => !isInSource(location));
    default:
      throw new Error(`Unknown operation kind "${operation.kind}".`);
  }
}

/**
 * Returns the locations that a message will have once its queued operations are replayed.
 * @param {Location[]} locations
 * @param {Operation[]} operations In queue order.
 */
export function applyOperations(locations, operations) {
  return operations.reduce(applyOperation, locations);
}

function deriveVisibility(locations) {
  if (locations.length === 0) return 'none';
  const roles = locations
    .filter(({ isDraft, role }) => !isDraft && role !== 'drafts')
    .map(({ role }) => role);
  if (roles.length === 0) return 'draft';
  if (roles.some((role) => role !== 'spam' && role !== 'trash')) return 'feed';
  return roles.includes('spam') ? 'spam' : 'trash';
}

/**
 * Returns the state that the UI shows for a message with the given copies.
 * @param {Location[]} locations
 */
export function deriveMessageState(locations) {
  const inboxLocations = locations.filter(({ role, isDraft }) => role === 'inbox' && !isDraft);
  const isInInbox = inboxLocations.length > 0;
  return {
    visibility: deriveVisibility(locations),
    isInInbox,
    isSeen: (isInInbox ? inboxLocations : locations).every(({ isSeen }) => isSeen),
    isFlagged: locations.some(({ isFlagged }) => isFlagged),
  };
}
