import { i18n } from './index';

export function getDisplayName({ name, email }) {
  return name || email;
}

/** Returns the given name, also from "Last, First", or the local part of an address that has no name. */
export function getShortName({ name, email }) {
  const words = name.split(',').at(-1).trim().split(/\s+/);
  // A word with a final period is a title or an initial.
  return words.find((word) => !word.endsWith('.')) || name || email.split('@')[0];
}

/** Returns the short name of `sender` as in the conversation's title. A list's participant is not a person. */
export function getParticipantShortName({ kind, participants, sender, senderContactName }) {
  if (senderContactName) return getShortName({ ...sender, name: senderContactName });
  const participant = participants.find(({ email, name }) => name && email === sender.email);
  return getShortName(kind === 'list' ? sender : (participant ?? sender));
}

/** `conversation` has the properties that `attachParticipants` adds. */
export function getConversationTitle({ kind, participants, listName }) {
  if (kind === 'self') return i18n.t('notesToSelf');
  if (kind === 'list') return listName;
  return participants.map(kind === 'direct' ? getDisplayName : getShortName).join(', ');
}
