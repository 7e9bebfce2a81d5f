import SignatureIcon from '@hugeicons/core-free-icons/SignatureIcon';
import { useTranslation } from 'react-i18next';

import { setIdentitySignature } from '../../database/identities';
import { AutosavingTextField } from '../../ui/AutosavingTextField';
import { Banner } from '../../ui/Banner';
import { CardRow } from '../../ui/CardRow';
import { Page } from '../../ui/Page';
import { useIdentities } from '../accounts/useAccounts';
import { useDatabaseMutation } from '../runtime/queries';

export function SignatureRow({ onPress }) {
  const { t } = useTranslation('settings');
  return <CardRow icon={SignatureIcon} title={t('signature.title')} onPress={onPress} />;
}

export function SignaturePage({ onBack }) {
  const { t } = useTranslation('settings');
  const { data: identities = [] } = useIdentities();
  const { mutate: saveSignature } = useDatabaseMutation(setIdentitySignature);
  return (
    <Page title={t('signature.title')} onBack={onBack}>
      <Banner icon={SignatureIcon} title={t('signature.heading')} message={t('signature.explanation')} />
      {identities.map(({ id, address, signature }) => (
        <AutosavingTextField
          key={id}
          label={address}
          placeholder={t('signature.none')}
          multiline
          initialValue={signature}
          onSave={(text) => saveSignature({ id, signature: text.trim() })}
        />
      ))}
    </Page>
  );
}
