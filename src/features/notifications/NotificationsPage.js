import Mail01Icon from '@hugeicons/core-free-icons/Mail01Icon';
import Notification01Icon from '@hugeicons/core-free-icons/Notification01Icon';
import NotificationOff01Icon from '@hugeicons/core-free-icons/NotificationOff01Icon';
import ViewIcon from '@hugeicons/core-free-icons/ViewIcon';
import { useTranslation } from 'react-i18next';

import { BackgroundFetchCard } from './BackgroundFetchCard';
import { useNotificationPermission } from './useNotificationPermission';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { CardRow } from '../../ui/CardRow';
import { Page } from '../../ui/Page';
import { SwitchRow } from '../../ui/SwitchRow';
import { useAccounts } from '../accounts/useAccounts';
import { useRuntime, useSetting } from '../runtime/RuntimeContext';

export function NotificationsRow({ onPress }) {
  const { t } = useTranslation('notifications');
  const { permission } = useNotificationPermission();
  const { data: accounts = [] } = useAccounts();
  const [silencedAccountIds] = useSetting('silencedAccountIds');
  const isOn = permission === 'granted' && accounts.some(({ id }) => !silencedAccountIds.includes(id));
  const statusProps =
    permission === 'denied'
      ? { subtitle: t('denied.status'), subtitleColor: 'warningText' }
      : { value: permission && t(isOn ? 'on' : 'off') };
  return <CardRow icon={Notification01Icon} title={t('title')} onPress={onPress} {...statusProps} />;
}

function PermissionBanner() {
  const { t } = useTranslation('notifications');
  const { openSystemSettings } = useRuntime().services.notifications;
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === 'undetermined') {
    return (
      <Banner
        icon={Notification01Icon}
        title={t('permission.title')}
        message={t('permission.message')}
        action={{ label: t('permission.allow'), onPress: requestPermission }}
      />
    );
  }
  if (permission !== 'denied') return null;
  return (
    <>
      <Banner
        tone="warning"
        icon={NotificationOff01Icon}
        title={t('denied.title')}
        message={t(openSystemSettings ? 'denied.system' : 'denied.browser')}
      />
      {openSystemSettings && (
        <Button variant="secondary" label={t('systemSettings')} onPress={openSystemSettings} />
      )}
    </>
  );
}

export function NotificationsPage({ onBack }) {
  const { t } = useTranslation('notifications');
  const { data: accounts = [] } = useAccounts();
  const [silencedAccountIds, setSilencedAccountIds] = useSetting('silencedAccountIds');
  const [showsPreviews, setShowsPreviews] = useSetting('showsNotificationPreviews');

  function setAccountEnabled(accountId, isEnabled) {
    const otherIds = silencedAccountIds.filter((id) => id !== accountId);
    setSilencedAccountIds(isEnabled ? otherIds : [...otherIds, accountId]);
  }

  return (
    <Page title={t('title')} onBack={onBack}>
      <PermissionBanner />
      <Card title={t('channels.mail')} footnote={t('accountsFootnote')}>
        {accounts.map(({ id, email }) => (
          <SwitchRow
            key={id}
            icon={Mail01Icon}
            title={email}
            titleLineCount={1}
            isOn={!silencedAccountIds.includes(id)}
            onChange={(isOn) => setAccountEnabled(id, isOn)}
          />
        ))}
      </Card>
      <Card>
        <SwitchRow
          icon={ViewIcon}
          title={t('previews.title')}
          subtitle={t('previews.subtitle')}
          isOn={showsPreviews}
          onChange={setShowsPreviews}
        />
      </Card>
      <BackgroundFetchCard />
    </Page>
  );
}
