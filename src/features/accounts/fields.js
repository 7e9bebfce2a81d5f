import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../ui/TextField';

/** A field for text that the keyboard must not capitalize or correct. */
export function LiteralField(fieldProps) {
  return <FormTextField autoCapitalize="none" autoCorrect={false} autoComplete="off" {...fieldProps} />;
}

export function EmailField(fieldProps) {
  const { t } = useTranslation('accounts');
  return (
    <LiteralField
      name="email"
      label={t('fields.email')}
      placeholder="name@example.org"
      inputMode="email"
      autoComplete="username"
      testID="email-field"
      {...fieldProps}
    />
  );
}

export function ServerUrlField(fieldProps) {
  const { t } = useTranslation('accounts');
  return (
    <LiteralField
      name="serverUrl"
      label={t('fields.serverUrl')}
      placeholder="https://mail.example.org"
      inputMode="url"
      testID="server-url-field"
      {...fieldProps}
    />
  );
}
