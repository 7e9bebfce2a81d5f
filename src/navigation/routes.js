import BubbleChatIcon from '@hugeicons/core-free-icons/BubbleChatIcon';
import Calendar03Icon from '@hugeicons/core-free-icons/Calendar03Icon';
import CheckmarkCircle02Icon from '@hugeicons/core-free-icons/CheckmarkCircle02Icon';
import Settings01Icon from '@hugeicons/core-free-icons/Settings01Icon';
import UserMultipleIcon from '@hugeicons/core-free-icons/UserMultipleIcon';

import { AddAccountScreen } from '../features/accounts/AddAccountScreen';
import { GatewayScreen } from '../features/accounts/GatewayScreen';
import { SignInScreen } from '../features/accounts/SignInScreen';
import { WelcomeScreen } from '../features/accounts/WelcomeScreen';
import { CalendarScreen } from '../features/calendar/CalendarScreen';
import { DayScreen } from '../features/calendar/DayScreen';
import { EventEditorScreen } from '../features/calendar/editor/EventEditorScreen';
import { EventScreen } from '../features/calendar/EventScreen';
import { ComposerScreen } from '../features/composer/ComposerScreen';
import { DraftsScreen } from '../features/composer/DraftsScreen';
import { AttachmentPreviewScreen } from '../features/attachments/AttachmentPreviewScreen';
import { ContactEditorScreen } from '../features/contacts/ContactEditorScreen';
import { ContactScreen } from '../features/contacts/ContactScreen';
import { ContactsScreen } from '../features/contacts/ContactsScreen';
import { ConversationScreen } from '../features/conversation/ConversationScreen';
import { ConversationDetailsScreen } from '../features/conversation-details/ConversationDetailsScreen';
import { MailboxesScreen } from '../features/conversation-list/MailboxesScreen';
import { MailScreen } from '../features/conversation-list/MailScreen';
import { MailViewScreen } from '../features/conversation-list/MailViewScreen';
import { ConversationFolderScreen } from '../features/dialogue-folders/ConversationFolderScreen';
import { DialogueFoldersScreen } from '../features/dialogue-folders/DialogueFoldersScreen';
import { FolderEditorScreen } from '../features/dialogue-folders/FolderEditorScreen';
import { OutboxScreen } from '../features/outbox/OutboxScreen';
import { FullMessageScreen } from '../features/message-content/FullMessageScreen';
import { MessageSourceScreen } from '../features/message-content/MessageSourceScreen';
import { SettingsPageScreen, SettingsScreen } from '../features/settings/SettingsScreen';
import { CollectionEditorScreen } from '../features/sources/CollectionEditorScreen';
import { SourceEditorScreen } from '../features/sources/SourceEditorScreen';
import { TaskEditorScreen } from '../features/tasks/TaskEditorScreen';
import { TasksScreen } from '../features/tasks/TasksScreen';

/** The sections of the tab bar, in display order. */
export const SECTIONS = {
  Mail: { component: MailScreen, icon: BubbleChatIcon },
  Calendar: { component: CalendarScreen, icon: Calendar03Icon },
  Tasks: { component: TasksScreen, icon: CheckmarkCircle02Icon },
  Contacts: { component: ContactsScreen, icon: UserMultipleIcon },
  Settings: { component: SettingsScreen, icon: Settings01Icon },
};

/** The screens that exist while there is no account. */
export const ONBOARDING_SCREENS = {
  Welcome: WelcomeScreen,
  AddFirstAccount: AddAccountScreen,
  Gateway: GatewayScreen,
};

/** The screens that cover the tab bar. */
export const STACK_SCREENS = {
  Conversation: ConversationScreen,
  FullMessage: FullMessageScreen,
  MessageSource: MessageSourceScreen,
  AttachmentPreview: AttachmentPreviewScreen,
  MailView: MailViewScreen,
  Mailboxes: MailboxesScreen,
  DialogueFolders: DialogueFoldersScreen,
  FolderEditor: FolderEditorScreen,
  ConversationFolder: ConversationFolderScreen,
  Composer: ComposerScreen,
  Drafts: DraftsScreen,
  Outbox: OutboxScreen,
  CalendarDay: DayScreen,
  Event: EventScreen,
  EventEditor: EventEditorScreen,
  AddAccount: AddAccountScreen,
  SignIn: SignInScreen,
  Gateway: GatewayScreen,
  ConversationDetails: ConversationDetailsScreen,
  TaskEditor: TaskEditorScreen,
  Contact: ContactScreen,
  ContactEditor: ContactEditorScreen,
  CollectionEditor: CollectionEditorScreen,
  SourceEditor: SourceEditorScreen,
  SettingsPage: SettingsPageScreen,
};
