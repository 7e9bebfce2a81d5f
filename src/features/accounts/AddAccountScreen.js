import { useTranslation } from 'react-i18next';

import { AddImapAccountForm } from './AddImapAccountForm';
import { AddVendorAccountForm } from './AddVendorAccountForm';
import { FormPage } from './FormPage';
import { GatewayForm } from './GatewayScreen';
import { useGatewayUrl } from './useAccounts';

/** The route parameter `kind` is 'imap' (the default) or 'vendor'. */
export function AddAccountScreen({ navigation, route }) {
  const { t } = useTranslation('accounts');
  const gatewayUrl = useGatewayUrl();

  function openConversationList() {
    // After the first account, the navigator replaces the onboarding screens by itself.
    if (route.name === 'AddAccount') navigation.popTo('Sections', { screen: 'Mail' });
  }

  function renderForm() {
    if (route.params?.kind === 'vendor') return <AddVendorAccountForm onAdded={openConversationList} />;
    return gatewayUrl ? <AddImapAccountForm onAdded={openConversationList} /> : <GatewayForm />;
  }

  return <FormPage title={t('add.title')}>{renderForm()}</FormPage>;
}
