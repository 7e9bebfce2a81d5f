/** @typedef {import('../api/generated/schemas').MessageHeaders} MessageHeaders */

/**
 * Returns the identity that `email` belongs to, also in its "+tag" form, or null.
 * @param {string} email Lower-case address.
 * @param {Set<string>} identityAddresses
 */
export function findIdentity(email, identityAddresses) {
  if (identityAddresses.has(email)) return email;
  if (!email.includes('+')) return null;
  const untaggedEmail = email.replace(/\+[^@]*@/, '@');
  return identityAddresses.has(untaggedEmail) ? untaggedEmail : null;
}

/**
 * Returns true when the user wrote `message`. Anyone can forge From, so a message that arrived in the
 * Inbox or in Spam counts only when Sent has a copy too.
 */
export function isOutgoingMessage(message, identityAddresses) {
  const { sender } = message.headers;
  const isFromIdentity = sender !== null && findIdentity(sender.email, identityAddresses) !== null;
  return isFromIdentity && (message.hasSentCopy || !message.hasReceivedCopy);
}

/**
 * Returns the first identity in To, Cc, X-Original-To and Delivered-To, or null.
 * @param {MessageHeaders} headers
 * @param {Set<string>} identityAddresses
 */
export function findReceivingAddress(headers, identityAddresses) {
  const emails = [...headers.to, ...headers.cc].map(({ email }) => email).concat(headers.deliveredTo);
  for (const email of emails) {
    const identity = findIdentity(email, identityAddresses);
    if (identity) return identity;
  }
  return null;
}

/**
 * Returns the From addresses of Sent messages that are not identities yet. Received mail that the user
 * filed in Sent is skipped, because its sender is a correspondent.
 * @param {MessageHeaders[]} sentHeaders
 * @param {string} accountEmail
 */
export function findAliasCandidates(sentHeaders, accountEmail) {
  const primaryAddress = new Set([accountEmail]);
  const senders = sentHeaders
    .filter((headers) => headers.sender && headers.deliveredTo.length === 0)
    .filter((headers) => !findReceivingAddress(headers, primaryAddress))
    .map((headers) => headers.sender.email)
    .filter((email) => !findIdentity(email, primaryAddress));
  return [...new Set(senders)];
}
