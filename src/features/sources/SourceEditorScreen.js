import { zodResolver } from '@hookform/resolvers/zod';
import CloudIcon from '@hugeicons/core-free-icons/CloudIcon';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSources } from './useSources';
import { buildSourceFormValues, DAV_TYPES, sourceSchema } from '../../domain/collections/sourceForm';
import { addDavSources, changeDavLogin } from '../../sync/collections/davSources';
import { FormPasswordField } from '../../ui/FormPasswordField';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { LiteralField } from '../accounts/fields';
import { FormIntroduction, FormPage } from '../accounts/FormPage';
import { GatewayNotice } from '../accounts/GatewayNotice';
import { LoginSubmission } from '../accounts/LoginSubmission';
import { useLoginMutation } from '../accounts/useLoginMutation';
import { useRuntime } from '../runtime/RuntimeContext';

function ProtocolChoice({ control }) {
  const { t } = useTranslation('sources');
  const { value, onChange } = useController({ control, name: 'type' }).field;
  const options = ['both', ...DAV_TYPES].map((type) => ({ value: type, label: t(`types.${type}`) }));
  return (
    <>
      <FormIntroduction icon={CloudIcon} title={t(`form.titles.${value}`)} message={t('form.introduction')} />
      <SegmentedControl label={t('form.type')} options={options} value={value} onChange={onChange} />
    </>
  );
}

function SourceForm({ source, onSaved }) {
  const { t } = useTranslation('sources');
  const runtime = useRuntime();
  const form = useForm({
    resolver: zodResolver(sourceSchema),
    defaultValues: buildSourceFormValues(source?.dav),
  });
  const { control } = form;
  const login = useLoginMutation(
    form,
    (values) => (source ? changeDavLogin(runtime, source, values) : addDavSources(runtime, values)),
    onSaved,
  );

  function trustCertificate({ fingerprint }) {
    form.setValue('trustedCertificate', { url: login.variables.url, fingerprint });
    login.submit();
  }

  return (
    <>
      {!source && <ProtocolChoice control={control} />}
      <LiteralField
        control={control}
        name="url"
        label={t('form.url')}
        hint={t('form.urlHint')}
        placeholder="dav.example.org"
        inputMode="url"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('username')}
        testID="source-url-field"
      />
      <LiteralField
        control={control}
        name="username"
        label={t('accounts:fields.username')}
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
        testID="source-username-field"
      />
      <FormPasswordField
        control={control}
        name="password"
        hint={t('form.passwordHint')}
        autoFocus={Boolean(source)}
        enterKeyHint="go"
        onSubmitEditing={login.submit}
        testID="password-field"
      />
      <LoginSubmission form={form} login={login} onTrustCertificate={trustCertificate} />
      <GatewayNotice />
    </>
  );
}

/** Adds DAV sources, or changes the login of the source `sourceId`. */
export function SourceEditorScreen({ navigation, route }) {
  const { t } = useTranslation('sources');
  const { data: sources } = useSources();
  const source = sources?.find(({ id }) => id === route.params?.sourceId);
  return (
    <FormPage title={t(source ? 'form.editTitle' : 'form.addTitle')}>
      {sources && <SourceForm source={source} onSaved={navigation.goBack} />}
    </FormPage>
  );
}
