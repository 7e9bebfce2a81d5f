import InformationCircleIcon from '@hugeicons/core-free-icons/InformationCircleIcon';
import Key01Icon from '@hugeicons/core-free-icons/Key01Icon';
import SecurityCheckIcon from '@hugeicons/core-free-icons/SecurityCheckIcon';
import ServerStack01Icon from '@hugeicons/core-free-icons/ServerStack01Icon';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { AppLogo } from '../../ui/AppLogo';
import { Card } from '../../ui/Card';
import { CardRow } from '../../ui/CardRow';
import { EmptyState } from '../../ui/EmptyState';
import { Page } from '../../ui/Page';

const PRIVACY_TOPIC_ICONS = { tracking: SecurityCheckIcon, passwords: Key01Icon, gateway: ServerStack01Icon };

export function AboutRow({ onPress }) {
  const { t } = useTranslation('settings');
  return <CardRow icon={InformationCircleIcon} title={t('about.title')} onPress={onPress} />;
}

export function AboutPage({ onBack }) {
  const { t } = useTranslation('settings', { keyPrefix: 'about' });
  return (
    <Page title={t('title')} onBack={onBack}>
      <EmptyState
        illustration={<AppLogo size={88} />}
        title="Kithmail"
        message={t('version', { version: Constants.expoConfig?.version })}
      />
      <Card title={t('privacy')}>
        {Object.entries(PRIVACY_TOPIC_ICONS).map(([topic, icon]) => (
          <CardRow key={topic} icon={icon} title={t(`${topic}.title`)} subtitle={t(`${topic}.message`)} />
        ))}
      </Card>
    </Page>
  );
}
