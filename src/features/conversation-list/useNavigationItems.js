import LicenseDraftIcon from '@hugeicons/core-free-icons/LicenseDraftIcon';
import MailSend01Icon from '@hugeicons/core-free-icons/MailSend01Icon';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useUnreadCounter } from './useUnreadCounter';
import { VIEW_ICONS } from './viewIcons';
import { countFiledUnreadMessages } from '../../database/conversation-list/unreadCounts';
import { useDraftList } from '../composer/useDraftList';
import { useOutboxItems } from '../outbox/useOutboxItems';
import { useDatabaseQuery } from '../runtime/queries';

/** Returns the items of the main list's menu that lead to other screens. */
export function useNavigationItems(accountId) {
  const { t } = useTranslation('list');
  const navigation = useNavigation();
  const countUnread = useUnreadCounter();
  const { data: drafts } = useDraftList();
  const { data: outboxItems } = useOutboxItems();
  const { data: filedUnreadCount } = useDatabaseQuery(['filedUnreadCount', accountId], (connection) =>
    countFiledUnreadMessages(connection, accountId),
  );

  function createViewItem(kind, count) {
    const onPress = () => navigation.navigate('MailView', { view: { kind, accountId } });
    return { label: t(`titles.${kind}`), icon: VIEW_ICONS[kind], count, onPress };
  }

  function createScreenItem(routeName, label, icon, count) {
    return { label, icon, count, onPress: () => navigation.navigate(routeName) };
  }

  return [
    { ...createViewItem('unread', countUnread({ accountId })), group: 'filters' },
    { ...createViewItem('starred'), group: 'filters' },
    createScreenItem('Drafts', t('composer:drafts.title'), LicenseDraftIcon, drafts?.length),
    createScreenItem('Outbox', t('composer:outbox.title'), MailSend01Icon, outboxItems?.length),
    createViewItem('archive'),
    createViewItem('trash'),
    createViewItem('spam'),
    createScreenItem('Mailboxes', t('titles.mailboxes'), VIEW_ICONS.mailbox, filedUnreadCount),
    createScreenItem('DialogueFolders', t('folders:title'), VIEW_ICONS.folder),
  ];
}
