/** Each route has a function that returns its screen, so that the screen's module loads at its first visit. */
import BubbleChatIcon from '@hugeicons/core-free-icons/BubbleChatIcon';
import Calendar03Icon from '@hugeicons/core-free-icons/Calendar03Icon';
import CheckmarkCircle02Icon from '@hugeicons/core-free-icons/CheckmarkCircle02Icon';
import Settings01Icon from '@hugeicons/core-free-icons/Settings01Icon';
import UserMultipleIcon from '@hugeicons/core-free-icons/UserMultipleIcon';

/** The sections of the tab bar, in display order. */
export const SECTIONS = {
  Mail: {
    getComponent: () => require('../features/conversation-list/MailScreen').MailScreen,
    icon: BubbleChatIcon,
  },
  Calendar: {
    getComponent: () => require('../features/calendar/CalendarScreen').CalendarScreen,
    icon: Calendar03Icon,
  },
  Tasks: {
    getComponent: () => require('../features/tasks/TasksScreen').TasksScreen,
    icon: CheckmarkCircle02Icon,
  },
  Contacts: {
    getComponent: () => require('../features/contacts/ContactsScreen').ContactsScreen,
    icon: UserMultipleIcon,
  },
  Settings: {
    getComponent: () => require('../features/settings/SettingsScreen').SettingsScreen,
    icon: Settings01Icon,
  },
};

/** The screens that exist while there is no account. */
export const ONBOARDING_SCREENS = {
  Welcome: () => require('../features/accounts/WelcomeScreen').WelcomeScreen,
  AddFirstAccount: () => require('../features/accounts/AddAccountScreen').AddAccountScreen,
  Gateway: () => require('../features/accounts/GatewayScreen').GatewayScreen,
};

/** The screens that cover the tab bar. */
export const STACK_SCREENS = {
  Conversation: () => require('../features/conversation/ConversationScreen').ConversationScreen,
  FullMessage: () => require('../features/message-content/FullMessageScreen').FullMessageScreen,
  MessageSource: () => require('../features/message-content/MessageSourceScreen').MessageSourceScreen,
  AttachmentPreview: () => require('../features/attachments/AttachmentPreviewScreen').AttachmentPreviewScreen,
  MailView: () => require('../features/conversation-list/MailViewScreen').MailViewScreen,
  Mailboxes: () => require('../features/conversation-list/MailboxesScreen').MailboxesScreen,
  DialogueFolders: () => require('../features/dialogue-folders/DialogueFoldersScreen').DialogueFoldersScreen,
  FolderEditor: () => require('../features/dialogue-folders/FolderEditorScreen').FolderEditorScreen,
  ConversationFolder: () =>
    require('../features/dialogue-folders/ConversationFolderScreen').ConversationFolderScreen,
  Composer: () => require('../features/composer/ComposerScreen').ComposerScreen,
  Drafts: () => require('../features/composer/DraftsScreen').DraftsScreen,
  Outbox: () => require('../features/outbox/OutboxScreen').OutboxScreen,
  CalendarDay: () => require('../features/calendar/DayScreen').DayScreen,
  Event: () => require('../features/calendar/EventScreen').EventScreen,
  EventEditor: () => require('../features/calendar/editor/EventEditorScreen').EventEditorScreen,
  EventSearch: () => require('../features/calendar/EventSearchScreen').EventSearchScreen,
  AddAccount: () => require('../features/accounts/AddAccountScreen').AddAccountScreen,
  SignIn: () => require('../features/accounts/SignInScreen').SignInScreen,
  Gateway: () => require('../features/accounts/GatewayScreen').GatewayScreen,
  ConversationDetails: () =>
    require('../features/conversation-details/ConversationDetailsScreen').ConversationDetailsScreen,
  TaskEditor: () => require('../features/tasks/TaskEditorScreen').TaskEditorScreen,
  Contact: () => require('../features/contacts/ContactScreen').ContactScreen,
  ContactEditor: () => require('../features/contacts/ContactEditorScreen').ContactEditorScreen,
  SourceEditor: () => require('../features/sources/SourceEditorScreen').SourceEditorScreen,
  CollectionEditor: () => require('../features/sources/CollectionEditorScreen').CollectionEditorScreen,
  SettingsPage: () => require('../features/settings/SettingsScreen').SettingsPageScreen,
};
