import Key01Icon from '@hugeicons/core-free-icons/Key01Icon';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormIntroduction, FormPage } from './FormPage';
import { GatewayNotice } from './GatewayNotice';
import { LoginSubmission } from './LoginSubmission';
import { ServerSettings } from './ServerSettings';
import { useAccount } from './useAccounts';
import { useLoginMutation } from './useLoginMutation';
import { buildServerFieldValues, createImapSignInSchema, passwordSchema } from '../../domain/accountForms';
import { signInToImapAccount, signInToVendorAccount } from '../../sync/accounts/signIn';
import { FormPasswordField } from '../../ui/FormPasswordField';
import { useRuntime } from '../runtime/RuntimeContext';

function PasswordField({ form, login, ...fieldProps }) {
  return (
    <FormPasswordField
      control={form.control}
      name="password"
      enterKeyHint="go"
      onSubmitEditing={login.submit}
      testID="password-field"
      {...fieldProps}
    />
  );
}

function VendorSignInForm({ account, onSaved }) {
  const runtime = useRuntime();
  const form = useForm({
    resolver: zodResolver(z.object({ password: passwordSchema })),
    defaultValues: { password: '' },
  });
  const login = useLoginMutation(
    form,
    ({ password }) => signInToVendorAccount(runtime, account, password),
    onSaved,
  );
  return (
    <>
      <PasswordField form={form} login={login} autoFocus />
      <LoginSubmission form={form} login={login} />
    </>
  );
}

function ImapSignInForm({ account, onSaved }) {
  const { t } = useTranslation('accounts');
  const runtime = useRuntime();
  const form = useForm({
    resolver: zodResolver(createImapSignInSchema(account)),
    defaultValues: { password: '', ...buildServerFieldValues(account.email, account) },
  });
  const login = useLoginMutation(form, (values) => signInToImapAccount(runtime, account, values), onSaved);
  const [syncError] = useState(() => runtime.mailSync.statusStore.getState()[account.id]?.error);
  const isSignedOut = account.state === 'needsLogin';
  return (
    <>
      <PasswordField
        form={form}
        login={login}
        autoFocus={isSignedOut}
        placeholder={isSignedOut ? undefined : t('signIn.unchanged')}
      />
      <ServerSettings form={form} title={account.email} />
      <LoginSubmission
        form={form}
        login={login}
        error={login.isIdle && !isSignedOut ? syncError : login.error}
      />
      <GatewayNotice />
    </>
  );
}

/** Signs in to the account `accountId` again. For an IMAP account it also edits the server settings. */
export function SignInScreen({ navigation, route }) {
  const { t } = useTranslation('accounts');
  const account = useAccount(route.params.accountId);
  const [isSignedOut] = useState(account?.state === 'needsLogin' || account?.kind === 'vendor');
  const Form = account?.kind === 'vendor' ? VendorSignInForm : ImapSignInForm;
  return (
    <FormPage title={t(isSignedOut ? 'signIn.action' : 'signIn.serverSettings')}>
      {account && isSignedOut && (
        <FormIntroduction
          icon={Key01Icon}
          title={t('signIn.title')}
          message={t('signIn.message', { email: account.email })}
        />
      )}
      {account && <Form account={account} onSaved={navigation.goBack} />}
    </FormPage>
  );
}
