import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { formatDate } from '../../i18n/formats';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';

// Eight bytes per group, so that a line breaks between groups.
function formatFingerprint(fingerprint) {
  const groups = fingerprint.toUpperCase().match(/.{16}/g);
  return groups.map((group) => group.match(/../g).join(':')).join(' ');
}

function Property({ label, value, ...textProps }) {
  return (
    <View accessible>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <Text selectable {...textProps}>
        {value}
      </Text>
    </View>
  );
}

/** `certificate` is the `details` of a `certificate_invalid` error. */
export function CertificateDetails({ certificate, onTrust }) {
  const { t } = useTranslation('accounts', { keyPrefix: 'certificate' });
  const expiryDate = new Date(certificate.expiresAt);
  const isExpired = expiryDate < new Date();
  return (
    <Card>
      <View style={styles.section}>
        <Property label={t('server')} value={certificate.host} />
        <Property label={t('subject')} value={certificate.subject} />
        <Property label={t('issuer')} value={certificate.issuer} />
        <Property
          label={t(isExpired ? 'expired' : 'expires')}
          value={formatDate(expiryDate, { day: 'numeric', month: 'long', year: 'numeric' })}
          color={isExpired ? 'dangerText' : 'text'}
        />
        <Property
          label={t('fingerprint')}
          value={formatFingerprint(certificate.fingerprint)}
          variant="preview"
          style={styles.fingerprint}
        />
      </View>
      <View style={styles.section}>
        <Text variant="preview" color="secondaryText">
          {t('warning')}
        </Text>
        <Button variant="dangerSecondary" label={t('trust')} onPress={onTrust} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, padding: SPACING.lg },
  fingerprint: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
});
