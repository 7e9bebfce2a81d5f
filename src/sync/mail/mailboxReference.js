/** Returns the API's reference to the mailbox of a mailbox row or a location row. */
export function getMailboxReference({ remoteName, uidValidity }) {
  return { mailbox: remoteName, uidValidity };
}

/** Returns false when the UIDs of `mailbox` no longer apply to `currentMailbox`, which can be null. */
export function hasSameReference(currentMailbox, mailbox) {
  return (
    currentMailbox?.remoteName === mailbox.remoteName && currentMailbox.uidValidity === mailbox.uidValidity
  );
}
