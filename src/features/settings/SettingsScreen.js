import { useTranslation } from 'react-i18next';

import { Page } from '../../ui/Page';

export function SettingsScreen() {
  const { t } = useTranslation();
  return <Page title={t('sections.Settings')} />;
}
