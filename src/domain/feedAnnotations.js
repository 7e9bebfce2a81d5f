/** What a feed says about a message besides its content. */
import { findIdentity } from './identities';
import { isDiscussionListPost } from './participantKeys';
import { isAddressedToUser, listAuthors, listOtherAddresses } from './replies';
import { isForwardSubject, stripSubjectPrefixes } from './subjects';

const NO_CHANGE = { added: [], removed: [] };

function listParties({ sender, to, cc }, identityAddresses) {
  return listOtherAddresses([sender, ...to, ...cc], identityAddresses);
}

function excludeMentionedAddresses(addresses, { sender, replyTo, to, cc, bcc }) {
  const emails = new Set([sender, ...replyTo, ...to, ...cc, ...bcc].map((address) => address?.email));
  return addresses.filter(({ email }) => !emails.has(email));
}

/** Returns the subject to show on `message`, or '' when it continues that of `previousMessage`. */
export function getChangedSubject({ headers: { subject } }, previousMessage) {
  if (isForwardSubject(subject)) return subject;
  const topic = stripSubjectPrefixes(subject);
  return previousMessage && stripSubjectPrefixes(previousMessage.headers.subject) === topic ? '' : topic;
}

/** Returns true for a message to the user alone, in an exchange among several people. */
export function isPrivateReply({ headers, isOutgoing }, parent, conversationKind, identityAddresses) {
  if (isOutgoing || isDiscussionListPost(headers)) return false;
  const isAmongSeveral =
    ['group', 'list'].includes(conversationKind) ||
    (Boolean(parent) && listParties(parent.headers, identityAddresses).length > 1);
  return (
    isAmongSeveral &&
    isAddressedToUser(headers, identityAddresses) &&
    listParties(headers, identityAddresses).length === 1
  );
}

/** Returns the recipients that the author added and removed, compared with a reply to all of `parent`. */
export function findRecipientChange(message, parent, conversationKind, identityAddresses) {
  // The subscribers of a list receive a post whoever its To and Cc name.
  if (!parent || conversationKind === 'list') return NO_CHANGE;
  if (isPrivateReply(message, parent, conversationKind, identityAddresses)) return NO_CHANGE;

  const { headers } = message;
  const recipients = listOtherAddresses([...headers.to, ...headers.cc], identityAddresses);
  const expectedRecipients = listOtherAddresses(
    [...listAuthors(parent.headers, identityAddresses), ...parent.headers.to, ...parent.headers.cc],
    identityAddresses,
  );
  const isAnsweredFromOtherAddress = !message.isOutgoing && expectedRecipients.length === 1;
  return {
    added: excludeMentionedAddresses(recipients, parent.headers),
    removed: isAnsweredFromOtherAddress ? [] : excludeMentionedAddresses(expectedRecipients, headers),
  };
}

/** Returns true unless the title of the conversation with `participantKey` already tells who wrote `message`. */
export function needsSenderName({ headers, isOutgoing }, participantKey) {
  return !isOutgoing && headers.sender?.email !== participantKey;
}

/** Returns the one recipient address that a bubble names, and the number of the others. */
export function summarizeRecipients({ headers, isOutgoing, receivingAddress }, identityAddresses) {
  const emails = [...new Set([...headers.to, ...headers.cc, ...headers.bcc].map(({ email }) => email))];
  const preferredEmail = isOutgoing
    ? emails[0]
    : (emails.find((email) => findIdentity(email, identityAddresses)) ?? headers.listPost);
  const email = preferredEmail ?? receivingAddress;
  return { email, otherCount: emails.filter((candidate) => candidate !== email).length };
}
