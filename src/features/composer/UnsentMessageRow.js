import Attachment01Icon from '@hugeicons/core-free-icons/Attachment01Icon';
import LicenseDraftIcon from '@hugeicons/core-free-icons/LicenseDraftIcon';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listRecipients } from '../../domain/composing/recipients';
import { i18n } from '../../i18n';
import { getDisplayName, getShortName } from '../../i18n/names';
import { Avatar } from '../../ui/Avatar';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { RADII, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

export function formatRecipientTitle(fields) {
  const recipients = listRecipients(fields);
  return (
    recipients.map(recipients.length > 1 ? getShortName : getDisplayName).join(', ') ||
    i18n.t('composer:noRecipients')
  );
}

/** A draft or an Outbox message in a list. `fields` has its recipients and subject; `status` ends the title. */
export function UnsentMessageRow({ fields, snippet, hasAttachments, status, onPress }) {
  const { t } = useTranslation('composer');
  const [firstRecipient] = listRecipients(fields);
  const title = formatRecipientTitle(fields);
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Avatar
        name={title}
        seed={firstRecipient?.email}
        icon={firstRecipient ? undefined : LicenseDraftIcon}
      />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant="title" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          {hasAttachments && <Icon icon={Attachment01Icon} size={14} color="secondaryText" />}
          {status}
        </View>
        <Text variant="preview" numberOfLines={1}>
          {fields.subject || t('noSubject')}
        </Text>
        {snippet !== '' && (
          <Text variant="preview" color="secondaryText" numberOfLines={1}>
            {snippet}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.xl,
  },
  texts: { flex: 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
});
