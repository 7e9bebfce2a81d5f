import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon';
import Key01Icon from '@hugeicons/core-free-icons/Key01Icon';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../ui/Banner';
import { useOpenLink } from '../message-content/useOpenLink';

/** By provider name. The server supplies no URL, so it cannot direct the user to a false sign-in page. */
const APP_PASSWORD_URLS = new Map([
  ['AOL', 'https://login.aol.com/account/security'],
  ['Fastmail', 'https://app.fastmail.com/settings/security'],
  ['Gmail', 'https://myaccount.google.com/apppasswords'],
  ['iCloud', 'https://account.apple.com/account/manage'],
  ['Mail.ru', 'https://account.mail.ru/user/2-step-auth/passwords'],
  ['Yahoo', 'https://login.yahoo.com/account/security'],
  ['Yandex', 'https://id.yandex.ru/security/app-passwords'],
]);

export function ProviderNotice({ provider: { name, requirement } }) {
  const { t } = useTranslation('accounts', { keyPrefix: `providers.${requirement}` });
  const openLink = useOpenLink();
  const url = requirement === 'app_password' ? APP_PASSWORD_URLS.get(name) : undefined;
  return (
    <Banner
      tone="warning"
      icon={requirement === 'oauth' ? Alert02Icon : Key01Icon}
      title={t('title', { provider: name })}
      message={t('message', { provider: name })}
      action={url && { label: t('action'), onPress: () => openLink(url) }}
    />
  );
}
