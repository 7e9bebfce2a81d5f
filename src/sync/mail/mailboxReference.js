/** Returns the API's reference to the mailbox of a mailbox row or a location row. */
export function getMailboxReference({ remoteName, uidValidity }) {
  return { mailbox: remoteName, uidValidity };
}
