import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { CertificateDetails } from './CertificateDetails';
import { AutoScrollSection } from './FormPage';
import { MAIL_PROTOCOLS } from '../../domain/accountForms';
import { describeError } from '../../i18n/describeError';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';

/** Explains a failed login. With `onTrustCertificate` it also shows an invalid certificate. */
export function LoginError({ error, onTrustCertificate }) {
  const { t } = useTranslation('accounts');
  const { protocol, provider, fingerprint } = error.details ?? {};
  const { title, message } = describeError(error);
  const cause = provider
    ? t(`providers.${provider.requirement}.message`, { provider: provider.name })
    : message;
  const server = MAIL_PROTOCOLS.includes(protocol) && !provider ? `${t(`servers.${protocol}`)}: ` : '';
  // Phones do not announce a view because of its alert role.
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <>
      <Banner tone="danger" icon={Alert02Icon} title={title} message={server + cause} />
      {Boolean(fingerprint) && onTrustCertificate && (
        <CertificateDetails certificate={error.details} onTrust={() => onTrustCertificate(error.details)} />
      )}
    </>
  );
}

/**
 * The end of a login form: its error and "Test & Save". `login` is the result of `useLoginMutation`. Without
 * `onTrustCertificate`, trusting pins the certificate in the form's IMAP or SMTP settings.
 */
export function LoginSubmission({ form, login, error = login.error, onTrustCertificate }) {
  const { t } = useTranslation('accounts');

  function trustMailCertificate({ protocol, host, fingerprint }) {
    // The error has the ASCII form of an internationalized host name, and the form has the typed one.
    form.setValue(`${protocol}.trustedCertificate`, {
      host: login.variables?.[protocol].host ?? host,
      fingerprint,
    });
    login.submit();
  }

  return (
    <>
      {error && (
        <AutoScrollSection>
          <LoginError error={error} onTrustCertificate={onTrustCertificate ?? trustMailCertificate} />
        </AutoScrollSection>
      )}
      <Button
        label={t('testAndSave')}
        isBusy={login.isPending || login.isSuccess}
        onPress={login.submit}
        testID="test-and-save"
      />
    </>
  );
}
