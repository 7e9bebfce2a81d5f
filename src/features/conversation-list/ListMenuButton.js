import MoreVerticalIcon from '@hugeicons/core-free-icons/MoreVerticalIcon';
import RefreshIcon from '@hugeicons/core-free-icons/RefreshIcon';
import TickDouble02Icon from '@hugeicons/core-free-icons/TickDouble02Icon';
import { useTranslation } from 'react-i18next';

import { useRefresh } from './useRefresh';
import { HeaderButton } from '../../ui/Header';
import { showMenu, showToast } from '../../ui/overlays/overlayStore';
import { useShortcuts } from '../../ui/useShortcuts';
import { useConversationActions } from '../triage/useConversationActions';

/** Opens a menu of `items` followed by the commands that apply to all of `view`. */
export function ListMenuButton({ view, items = [] }) {
  const { t } = useTranslation('list');
  const { markAllRead } = useConversationActions();
  const { refreshMail } = useRefresh((isSuccess) =>
    showToast({ message: t(isSuccess ? 'results.refreshed' : 'results.refreshFailed') }),
  );
  useShortcuts({ refresh: refreshMail });
  const commandItems = [
    view.kind !== 'archive' && {
      label: t('markAllRead'),
      group: 'commands',
      icon: TickDouble02Icon,
      onPress: () => markAllRead(view),
    },
    { label: t('refresh'), group: 'commands', icon: RefreshIcon, onPress: refreshMail },
  ];
  return (
    <HeaderButton
      icon={MoreVerticalIcon}
      label={t('listMenu')}
      onPress={(event) => showMenu({ items: [...items, ...commandItems], event })}
    />
  );
}
