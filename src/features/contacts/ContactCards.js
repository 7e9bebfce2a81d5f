import BirthdayCakeIcon from '@hugeicons/core-free-icons/BirthdayCakeIcon';
import Call02Icon from '@hugeicons/core-free-icons/Call02Icon';
import Copy01Icon from '@hugeicons/core-free-icons/Copy01Icon';
import Globe02Icon from '@hugeicons/core-free-icons/Globe02Icon';
import Location01Icon from '@hugeicons/core-free-icons/Location01Icon';
import Mail01Icon from '@hugeicons/core-free-icons/Mail01Icon';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatBirthday, translateLabel } from './contactLabels';
import { useContactActions } from './useContactActions';
import { createWebsiteUrl } from '../../domain/vcard/contactLinks';
import { Card } from '../../ui/Card';
import { CardRow } from '../../ui/CardRow';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { useCopyText } from '../message-content/useCopyText';
import { useOpenLink } from '../message-content/useOpenLink';

function EntryCard({ title, icon, entries, onOpen }) {
  const { t } = useTranslation('contacts');
  const copyText = useCopyText();
  if (entries.length === 0) return null;
  return (
    <Card title={title}>
      {entries.map(({ value, label }, index) => (
        <View key={index} style={styles.entry}>
          <View style={styles.value}>
            <CardRow
              icon={icon}
              title={value}
              subtitle={translateLabel(label, t)}
              trailing={null}
              onPress={onOpen && (() => onOpen(value))}
            />
          </View>
          <IconButton
            icon={Copy01Icon}
            label={t('copy', { value })}
            color="secondaryText"
            iconSize={18}
            onPress={() => copyText(value)}
          />
        </View>
      ))}
    </Card>
  );
}

export function ContactCards({ contact }) {
  const { t } = useTranslation('contacts');
  const { writeMessage, callNumber } = useContactActions(contact);
  const openLink = useOpenLink();
  const { emails, phones, postalAddresses, urls, birthday, notes } = contact;
  return (
    <>
      <EntryCard title={t('fields.emails')} icon={Mail01Icon} entries={emails} onOpen={writeMessage} />
      <EntryCard title={t('fields.phones')} icon={Call02Icon} entries={phones} onOpen={callNumber} />
      <EntryCard title={t('fields.postalAddresses')} icon={Location01Icon} entries={postalAddresses} />
      <EntryCard
        title={t('fields.urls')}
        icon={Globe02Icon}
        entries={urls}
        onOpen={(url) => openLink(createWebsiteUrl(url))}
      />
      {birthday && (
        <Card title={t('fields.birthday')}>
          <CardRow icon={BirthdayCakeIcon} title={formatBirthday(birthday)} />
        </Card>
      )}
      {notes !== '' && (
        <Card title={t('fields.notes')}>
          <Text selectable style={styles.notes}>
            {notes}
          </Text>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  value: { flex: 1 },
  notes: { padding: SPACING.lg },
});
