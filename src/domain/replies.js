/** A reply is computed from the answered message alone, never from the key of its conversation. */
import { listAncestorIds } from './grouping';
import { findIdentity } from './identities';
import { isDiscussionListPost, listOtherEmails } from './participantKeys';
import { stripSubjectPrefixes } from './subjects';

/** @typedef {{name: string, email: string}} Address */

/** Returns the distinct addresses that are not the user's, each with its first display name. */
export function listOtherAddresses(addresses, identityAddresses) {
  return listOtherEmails(addresses, identityAddresses).map((email) =>
    addresses.find((address) => address?.email === email),
  );
}

/** Returns true when To or Cc names an identity. */
export function isAddressedToUser({ to, cc }, identityAddresses) {
  return [...to, ...cc].some(({ email }) => findIdentity(email, identityAddresses) !== null);
}

/** RFC 5322 section 3.6.2: Reply-To replaces From. A list that puts its own address there is not the author. */
export function listAuthors({ replyTo, sender, listPost }, identityAddresses) {
  const replyAddresses = listOtherAddresses(replyTo, identityAddresses).filter(
    ({ email }) => email !== listPost,
  );
  return replyAddresses.length > 0 ? replyAddresses : listOtherAddresses([sender], identityAddresses);
}

/** A reply to the user's own message goes to that message's recipients. */
function selectFollowUpRecipients({ to, cc, bcc }, identityAddresses, mode) {
  const visibleRecipients = listOtherAddresses([...to, ...cc], identityAddresses);
  if (visibleRecipients.length > 0) return mode === 'sender' ? { to: [visibleRecipients[0]] } : { to, cc };
  // Bcc recipients must not learn of each other.
  return listOtherEmails(bcc, identityAddresses).length > 1 ? { bcc } : { to: bcc };
}

function selectRecipients({ headers, isOutgoing }, identityAddresses, mode) {
  const authors = isOutgoing ? [] : listAuthors(headers, identityAddresses);
  if (mode === 'sender' && authors.length > 0) return { to: authors };

  if (isDiscussionListPost(headers)) {
    const to = [{ name: headers.listName ?? '', email: headers.listPost }];
    return mode === 'all' ? { to, cc: [...authors, ...headers.to, ...headers.cc] } : { to };
  }
  if (authors.length === 0) return selectFollowUpRecipients(headers, identityAddresses, mode);
  // Answering everyone would reveal that the user received a blind copy.
  if (mode === 'default' && !isAddressedToUser(headers, identityAddresses)) return { to: authors };
  return { to: [...authors, ...headers.to], cc: headers.cc };
}

/** Removes identities and duplicates. Without any other party, the reply is a note to `from`. */
function normalizeRecipients({ to = [], cc = [], bcc = [] }, identityAddresses, from) {
  const visibleRecipients = listOtherAddresses([...to, ...cc], identityAddresses);
  const blindRecipients = listOtherAddresses(bcc, identityAddresses);
  if (visibleRecipients.length + blindRecipients.length === 0) {
    return { to: [{ name: '', email: from }], cc: [], bcc: [] };
  }
  const toCount = listOtherEmails(to, identityAddresses).length || visibleRecipients.length;
  return {
    to: visibleRecipients.slice(0, toCount),
    cc: visibleRecipients.slice(toCount),
    bcc: blindRecipients,
  };
}

/** RFC 5322 section 3.6.4: References has the parent's ancestors, oldest first, and then the parent. */
export function buildThreadingFields(parentHeaders) {
  return {
    inReplyTo: parentHeaders.messageId,
    references: [...listAncestorIds(parentHeaders).reverse(), parentHeaders.messageId].filter(Boolean),
  };
}

/**
 * @param {import('./participantKeys').GroupingScope} scope
 * @param {'default' | 'all' | 'sender'} mode
 * @returns {{from: string, to: Address[], cc: Address[], bcc: Address[], subject: string,
 *   inReplyTo: string | null, references: string[]}} `from` is the address of an identity.
 */
export function computeReply(message, { identityAddresses, accountEmail }, mode = 'default') {
  const { headers, receivingAddress } = message;
  const from = findIdentity(receivingAddress, identityAddresses) ?? accountEmail;
  const recipients = selectRecipients(message, identityAddresses, mode);
  return {
    from,
    ...normalizeRecipients(recipients, identityAddresses, from),
    subject: `Re: ${stripSubjectPrefixes(headers.subject)}`.trim(),
    ...buildThreadingFields(headers),
  };
}

/** A message in Spam or Trash cannot be answered. */
export function isAnswerable(message) {
  return message.visibility === 'feed';
}

/** Returns true when a reply to all of `message` reaches more people than a reply to its sender. */
export function hasReplyAllRecipients(message, identityAddresses) {
  const countRecipients = (mode) =>
    listOtherEmails(
      Object.values(selectRecipients(message, identityAddresses, mode)).flat(),
      identityAddresses,
    ).length;
  return countRecipients('all') > countRecipients('sender');
}
