import { summarizeRecipients } from '../../domain/feedAnnotations';
import { i18n } from '../../i18n';
import { getDisplayName, getShortName } from '../../i18n/names';

/** Returns an `address` of `message` with the name of its contact, if it has one. */
export function applyContactName({ contactNames }, address) {
  return { ...address, name: contactNames[address.email] ?? address.name };
}

function getNamedSender(message) {
  return message.headers.sender && applyContactName(message, message.headers.sender);
}

export function getSenderName(message) {
  const sender = getNamedSender(message);
  return sender ? getDisplayName(sender) : i18n.t('conversation:unknownSender');
}

/** The sender of bulk mail is an organization, which has no given name. */
export function getSenderShortName(message) {
  const sender = getNamedSender(message);
  const { isBulk, listId } = message.headers;
  return sender && !isBulk && listId === null ? getShortName(sender) : getSenderName(message);
}

/** Returns text such as "Maya to sam@work.example +2". */
export function describeAddressing(message, identityAddresses, hasSenderName) {
  const { email, otherCount } = summarizeRecipients(message, identityAddresses);
  const recipients = otherCount > 0 ? `${email} +${otherCount}` : email;
  if (message.isOutgoing) return i18n.t('conversation:addressing.outgoing', { recipients });
  if (hasSenderName) return i18n.t('conversation:addressing.recipientsOnly', { recipients });
  return i18n.t('conversation:addressing.incoming', { sender: getSenderShortName(message), recipients });
}
