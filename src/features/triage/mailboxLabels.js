import Archive03Icon from '@hugeicons/core-free-icons/Archive03Icon';
import Folder01Icon from '@hugeicons/core-free-icons/Folder01Icon';
import InboxIcon from '@hugeicons/core-free-icons/InboxIcon';
import SentIcon from '@hugeicons/core-free-icons/SentIcon';

import { i18n } from '../../i18n';

export const MAILBOX_ICONS = {
  inbox: InboxIcon,
  sent: SentIcon,
  archive: Archive03Icon,
  other: Folder01Icon,
};

/** A mailbox that has a role is named in the app's language, whatever the server calls it. */
export function getMailboxName({ role, displayName }) {
  return role === 'other' ? displayName : i18n.t(`list:titles.${role}`);
}
