import ServerStack01Icon from '@hugeicons/core-free-icons/ServerStack01Icon';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { EmailField, ServerUrlField } from './fields';
import { FormIntroduction } from './FormPage';
import { LoginSubmission } from './LoginSubmission';
import { useGatewayUrl } from './useAccounts';
import { useLoginMutation } from './useLoginMutation';
import { createServerUrlSchema, emailSchema, passwordSchema } from '../../domain/accountForms';
import { addVendorAccount } from '../../sync/accounts/addAccount';
import { FormPasswordField } from '../../ui/FormPasswordField';
import { useRuntime } from '../runtime/RuntimeContext';

export function AddVendorAccountForm({ onAdded }) {
  const { t } = useTranslation('accounts');
  const runtime = useRuntime();
  const serverUrlSchema = createServerUrlSchema(runtime.services);
  const form = useForm({
    resolver: zodResolver(
      z.object({ email: emailSchema, password: passwordSchema, serverUrl: serverUrlSchema }),
    ),
    defaultValues: { email: '', password: '', serverUrl: useGatewayUrl() },
  });
  const login = useLoginMutation(form, (values) => addVendorAccount(runtime, values), onAdded);
  const submitProps = { control: form.control, enterKeyHint: 'go', onSubmitEditing: login.submit };

  return (
    <>
      <FormIntroduction
        icon={ServerStack01Icon}
        title={t('add.vendorTitle')}
        message={t('add.vendorMessage')}
      />
      <EmailField
        control={form.control}
        autoFocus
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormPasswordField name="password" testID="password-field" {...submitProps} />
      <ServerUrlField {...submitProps} />
      <LoginSubmission form={form} login={login} />
    </>
  );
}
