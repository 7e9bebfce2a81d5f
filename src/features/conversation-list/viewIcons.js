import Archive03Icon from '@hugeicons/core-free-icons/Archive03Icon';
import BubbleChatIcon from '@hugeicons/core-free-icons/BubbleChatIcon';
import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import Folder01Icon from '@hugeicons/core-free-icons/Folder01Icon';
import FolderLibraryIcon from '@hugeicons/core-free-icons/FolderLibraryIcon';
import InboxUnreadIcon from '@hugeicons/core-free-icons/InboxUnreadIcon';
import SpamIcon from '@hugeicons/core-free-icons/SpamIcon';
import StarIcon from '@hugeicons/core-free-icons/StarIcon';

export const VIEW_ICONS = {
  main: BubbleChatIcon,
  folder: FolderLibraryIcon,
  unread: InboxUnreadIcon,
  starred: StarIcon,
  archive: Archive03Icon,
  mailbox: Folder01Icon,
  spam: SpamIcon,
  trash: Delete02Icon,
};
