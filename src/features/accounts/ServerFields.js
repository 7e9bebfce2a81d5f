import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LiteralField } from './fields';
import { adjustPort } from '../../domain/accountForms';
import { SectionTitle } from '../../ui/Card';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SPACING } from '../../ui/tokens';

export const SECURITY_LABELS = { ssl: 'SSL/TLS', starttls: 'STARTTLS' };

const SECURITY_OPTIONS = Object.entries(SECURITY_LABELS).map(([value, label]) => ({ value, label }));
const PORT_FIELD_WIDTH = 88;

/** The host, port, security and user name of one `protocol`: 'imap' or 'smtp'. */
export function ServerFields({ form, protocol }) {
  const { t } = useTranslation('accounts');
  const { fontScale } = useWindowDimensions();
  const { field: securityField } = useController({ control: form.control, name: `${protocol}.security` });
  const getAccessibleLabel = (name) => `${t(`fields.${name}`)} (${protocol.toUpperCase()})`;
  const getFieldProps = (name) => ({
    control: form.control,
    name: `${protocol}.${name}`,
    label: t(`fields.${name}`),
    'aria-label': getAccessibleLabel(name),
    testID: `${protocol}-${name}-field`,
  });

  function changeSecurity(security) {
    const portName = `${protocol}.port`;
    form.setValue(portName, adjustPort(protocol, form.getValues(portName), security), { shouldDirty: true });
    securityField.onChange(security);
  }

  return (
    <View style={styles.fields}>
      <SectionTitle title={t(`servers.${protocol}`)} />
      <View style={styles.row}>
        <LiteralField
          {...getFieldProps('host')}
          placeholder={`${protocol}.example.org`}
          inputMode="url"
          style={styles.host}
        />
        <LiteralField
          {...getFieldProps('port')}
          inputMode="numeric"
          style={{ width: PORT_FIELD_WIDTH * fontScale }}
        />
      </View>
      <SegmentedControl
        label={getAccessibleLabel('security')}
        options={SECURITY_OPTIONS}
        value={securityField.value}
        onChange={changeSecurity}
      />
      <LiteralField {...getFieldProps('username')} inputMode="email" />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md, paddingTop: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  host: { flexGrow: 1, flexBasis: 180 },
});
