import ServerStack01Icon from '@hugeicons/core-free-icons/ServerStack01Icon';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ServerUrlField } from './fields';
import { FormIntroduction, FormPage } from './FormPage';
import { LoginSubmission } from './LoginSubmission';
import { useGatewayUrl } from './useAccounts';
import { useLoginMutation } from './useLoginMutation';
import { createServerUrlSchema } from '../../domain/accountForms';
import { changeGatewayUrl } from '../../sync/accounts/gatewayUrl';
import { Button } from '../../ui/Button';
import { useRuntime } from '../runtime/RuntimeContext';

export function GatewayForm({ onSaved }) {
  const { t } = useTranslation('accounts');
  const runtime = useRuntime();
  const gatewayUrl = useGatewayUrl();
  const { defaultServerUrl } = runtime.services;
  const form = useForm({
    resolver: zodResolver(z.object({ serverUrl: createServerUrlSchema(runtime.services) })),
    defaultValues: { serverUrl: gatewayUrl },
  });
  const login = useLoginMutation(form, ({ serverUrl }) => changeGatewayUrl(runtime, serverUrl), onSaved);

  return (
    <>
      <FormIntroduction
        icon={ServerStack01Icon}
        title={t('gateway.heading')}
        message={t('gateway.explanation')}
      />
      <ServerUrlField control={form.control} enterKeyHint="go" onSubmitEditing={login.submit} />
      <LoginSubmission form={form} login={login} />
      {Boolean(defaultServerUrl) && gatewayUrl !== defaultServerUrl && (
        <Button
          variant="plain"
          label={t('gateway.useDefault')}
          onPress={() => login.mutate({ serverUrl: defaultServerUrl })}
        />
      )}
    </>
  );
}

export function GatewayScreen({ navigation }) {
  const { t } = useTranslation('accounts');
  return (
    <FormPage title={t('gateway.title')}>
      <GatewayForm onSaved={navigation.goBack} />
    </FormPage>
  );
}
