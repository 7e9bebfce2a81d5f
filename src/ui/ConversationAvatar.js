import Bookmark02Icon from '@hugeicons/core-free-icons/Bookmark02Icon';
import Megaphone01Icon from '@hugeicons/core-free-icons/Megaphone01Icon';
import UserMultiple02Icon from '@hugeicons/core-free-icons/UserMultiple02Icon';

import { Avatar } from './Avatar';
import { getDisplayName } from '../i18n/names';

const ICONS_BY_KIND = { self: Bookmark02Icon, group: UserMultiple02Icon, list: Megaphone01Icon };

const getPersonProps = (person) => ({
  name: getDisplayName(person),
  seed: person.email,
  photoUri: person.photoUri,
});

export function PersonAvatar({ person, size }) {
  return <Avatar {...getPersonProps(person)} size={size} />;
}

/** Every kind renders the same element type, so a recycled row keeps its native views. */
export function ConversationAvatar({ conversation: { kind, participants, participantKey }, size }) {
  if (kind === 'direct') return <Avatar {...getPersonProps(participants[0])} size={size} />;
  return <Avatar icon={ICONS_BY_KIND[kind]} seed={participantKey} size={size} />;
}
