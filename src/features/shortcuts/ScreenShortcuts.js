import { SHORTCUT_PRIORITIES, useShortcuts } from '../../ui/useShortcuts';
import { useOpenComposer } from '../composer/useOpenComposer';
import { useSelectedAccountId } from '../conversation-list/useSelectedAccountId';

// In a form, text that misses its field must not navigate away.
const BROWSING_ROUTE_NAMES = [
  'Sections',
  'Conversation',
  'MailView',
  'Mailboxes',
  'Drafts',
  'Outbox',
  'CalendarDay',
  'Event',
  'Contact',
];

function NavigationShortcuts({ navigation }) {
  const openComposer = useOpenComposer();
  const accountId = useSelectedAccountId();
  const openSection = (screen) => navigation.popTo('Sections', { screen });

  function openMailScreen(name, parameters) {
    openSection('Mail');
    navigation.navigate(name, parameters);
  }

  const openView = (kind) => openMailScreen('MailView', { view: { kind, accountId } });
  useShortcuts(
    {
      create: openComposer,
      goToMail: () => openSection('Mail'),
      goToUnread: () => openView('unread'),
      goToStarred: () => openView('starred'),
      goToArchive: () => openView('archive'),
      goToDrafts: () => openMailScreen('Drafts'),
      goToCalendar: () => openSection('Calendar'),
      goToTasks: () => openSection('Tasks'),
      goToContacts: () => openSection('Contacts'),
      goToSettings: () => openSection('Settings'),
    },
    SHORTCUT_PRIORITIES.app,
  );
  return null;
}

/** The `screenLayout` of the stack navigator, with the shortcuts that leave a screen. */
export function ScreenShortcuts({ navigation, route, children }) {
  const goBack = () => navigation.canGoBack() && navigation.goBack();
  useShortcuts({ back: route.name !== 'Sections' && goBack }, SHORTCUT_PRIORITIES.app);
  return (
    <>
      {BROWSING_ROUTE_NAMES.includes(route.name) && <NavigationShortcuts navigation={navigation} />}
      {children}
    </>
  );
}
