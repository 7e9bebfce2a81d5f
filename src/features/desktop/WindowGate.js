import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon';
import BrowserIcon from '@hugeicons/core-free-icons/BrowserIcon';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { loadSettings } from '../../sync/runtime';
import { EmptyState } from '../../ui/EmptyState';
import { ThemedWindow } from '../runtime/ThemedWindow';

function WindowNotice({ services, status }) {
  const { t } = useTranslation('desktop', { keyPrefix: 'window' });
  const { data: settings } = useQuery({
    queryKey: ['windowNoticeSettings'],
    queryFn: async () => (await loadSettings(services)).getState(),
  });
  const isSupported = status !== 'unsupported';
  const takeoverAction = { label: t('useHere'), onPress: services.desktop.windowLock.requestTakeover };
  return (
    settings && (
      <ThemedWindow services={services} appearance={settings.appearance}>
        <EmptyState
          icon={isSupported ? BrowserIcon : Alert02Icon}
          title={t(`${status}.title`)}
          message={t(`${status}.message`)}
          action={isSupported && takeoverAction}
        />
      </ThemedWindow>
    )
  );
}

function WindowLockGate({ services, children }) {
  const status = useStore(services.desktop.windowLock.store, (state) => state.status);
  if (status === 'held') return children;
  return status !== 'pending' && <WindowNotice services={services} status={status} />;
}

/** On the desktop, renders `children` once this window holds the lock that they need to open the database. */
export function WindowGate({ services, children }) {
  return services.desktop ? <WindowLockGate services={services}>{children}</WindowLockGate> : children;
}
