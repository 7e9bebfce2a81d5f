import Mail01Icon from '@hugeicons/core-free-icons/Mail01Icon';
import Search01Icon from '@hugeicons/core-free-icons/Search01Icon';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmailField } from './fields';
import { FormIntroduction } from './FormPage';
import { GatewayNotice } from './GatewayNotice';
import { LoginError, LoginSubmission } from './LoginSubmission';
import { ProviderNotice } from './ProviderNotice';
import { ServerSettings } from './ServerSettings';
import { useLoginMutation } from './useLoginMutation';
import { useSettingsDiscovery } from './useSettingsDiscovery';
import { buildServerFieldValues, imapAccountSchema } from '../../domain/accountForms';
import { addImapAccount } from '../../sync/accounts/addAccount';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { FormPasswordField } from '../../ui/FormPasswordField';
import { FormTextField } from '../../ui/TextField';
import { useRuntime } from '../runtime/RuntimeContext';

const DEFAULT_VALUES = { email: '', displayName: '', password: '', ...buildServerFieldValues('') };

function LoginStep({ form, login, settings }) {
  const { t } = useTranslation('accounts');
  const hasBothServers = Boolean(settings.imap && settings.smtp);
  return (
    <>
      <FormPasswordField
        control={form.control}
        name="password"
        label={t(settings.provider ? 'fields.appPassword' : 'general:password')}
        autoFocus
        enterKeyHint="go"
        onSubmitEditing={login.submit}
        testID="password-field"
      />
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('fields.displayName')}
        placeholder={t('fields.displayNameHint')}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="go"
        onSubmitEditing={login.submit}
        testID="display-name-field"
      />
      {!hasBothServers && (
        <Banner icon={Search01Icon} title={t('discovery.notFound')} message={t('discovery.enterManually')} />
      )}
      <ServerSettings
        form={form}
        title={t(settings.source === 'guess' ? 'discovery.guessed' : 'discovery.found')}
        isInitiallyEditing={!hasBothServers}
      />
      <LoginSubmission form={form} login={login} />
    </>
  );
}

/** Asks for the address first, because its provider decides which password is needed, or that none works. */
export function AddImapAccountForm({ onAdded }) {
  const { t } = useTranslation('accounts');
  const runtime = useRuntime();
  const form = useForm({ resolver: zodResolver(imapAccountSchema), defaultValues: DEFAULT_VALUES });
  const login = useLoginMutation(form, (values) => addImapAccount(runtime, values), onAdded);
  const { settings, isFirstLookup, error, isPending, discoverSettings, discardSettings } =
    useSettingsDiscovery(form);
  const needsOAuth = settings?.provider?.requirement === 'oauth';

  function submitEmail() {
    if (settings) {
      form.setFocus('password');
    } else {
      login.reset();
      discoverSettings();
    }
  }

  return (
    <>
      {isFirstLookup && (
        <FormIntroduction icon={Mail01Icon} title={t('add.imapTitle')} message={t('add.imapMessage')} />
      )}
      <EmailField control={form.control} autoFocus enterKeyHint="next" onSubmitEditing={submitEmail} />
      {error && <LoginError error={error} />}
      {settings?.provider && <ProviderNotice provider={settings.provider} />}
      {needsOAuth && (
        <Button variant="secondary" label={t('discovery.useOtherServer')} onPress={discardSettings} />
      )}
      {settings && !needsOAuth && <LoginStep form={form} login={login} settings={settings} />}
      {!settings && (
        <Button
          label={t(isPending ? 'discovery.progress' : 'add.continue')}
          isBusy={isPending}
          onPress={submitEmail}
        />
      )}
      {error && error.code !== 'duplicate_account' && (
        <Button variant="secondary" label={t('discovery.skip')} onPress={discardSettings} />
      )}
      <GatewayNotice />
    </>
  );
}
