import { useTranslation } from 'react-i18next';

import { Page } from '../../ui/Page';

export function MailScreen() {
  const { t } = useTranslation();
  return <Page title={t('sections.Mail')} />;
}
