import { findIdentity } from './identities';

const LIST_KEY_PREFIX = 'list:';

/**
 * @typedef {object} GroupingScope What grouping knows about an account.
 * @property {number} accountId
 * @property {string} accountEmail
 * @property {Set<string>} identityAddresses
 * @property {Map<string, string>} listIdsByPostAddress
 */

/** Returns the distinct addresses of `addresses` that are not the user's, in their original order. */
export function listOtherEmails(addresses, identityAddresses) {
  const emails = addresses.filter(Boolean).map(({ email }) => email);
  return [...new Set(emails)].filter((email) => !findIdentity(email, identityAddresses));
}

export function isDiscussionListPost(headers) {
  return headers.listId !== null && headers.listPost !== null;
}

function isNewsletter(headers) {
  return headers.listId !== null || headers.isBulk;
}

function joinEmails(emails) {
  return [...emails].sort().join(',');
}

/**
 * Returns the key of the conversation that `message` belongs to when it has no parent.
 * @param {GroupingScope} scope
 */
export function computeParticipantKey({ headers, isOutgoing }, scope) {
  if (isDiscussionListPost(headers)) return LIST_KEY_PREFIX + headers.listId;

  const { identityAddresses, listIdsByPostAddress } = scope;
  if (!isOutgoing) {
    const recipients = isNewsletter(headers) ? [] : [...headers.to, ...headers.cc];
    return joinEmails(listOtherEmails([headers.sender, ...recipients], identityAddresses));
  }

  const emails = listOtherEmails([...headers.to, ...headers.cc], identityAddresses);
  const postAddress = emails.find((email) => listIdsByPostAddress.has(email));
  if (postAddress) return LIST_KEY_PREFIX + listIdsByPostAddress.get(postAddress);
  return joinEmails(emails.length > 0 ? emails : listOtherEmails(headers.bcc, identityAddresses));
}

/** @returns {{kind: 'self' | 'direct' | 'group' | 'list', emails: string[], listId: string | null}} */
export function parseParticipantKey(participantKey) {
  if (participantKey === '') return { kind: 'self', emails: [], listId: null };
  if (participantKey.startsWith(LIST_KEY_PREFIX)) {
    return { kind: 'list', emails: [], listId: participantKey.slice(LIST_KEY_PREFIX.length) };
  }
  const emails = participantKey.split(',');
  return { kind: emails.length === 1 ? 'direct' : 'group', emails, listId: null };
}
