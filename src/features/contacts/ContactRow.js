import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getPhotoUris } from '../../database/contacts/contactPhotos';
import { Avatar } from '../../ui/Avatar';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { RADII, SIZES, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useDatabaseQuery } from '../runtime/queries';
import { ConflictBadge } from '../sources/ConflictBadge';

const PHOTO_RETENTION_MS = 10_000;

/** `contact` is an element of `listContacts`. */
export const ContactRow = memo(function ContactRow({ contact, isOpen, onOpen }) {
  const { t } = useTranslation('contacts');
  const styles = useStyles();
  const { id, title, subtitle, email, photoKey, syncProblem } = contact;
  const { data: photoUri } = useDatabaseQuery(
    ['contactPhoto', photoKey],
    async (connection) => (await getPhotoUris(connection, [photoKey])).get(photoKey),
    { enabled: photoKey !== null, gcTime: PHOTO_RETENTION_MS },
  );

  return (
    <Touchable onPress={() => onOpen(id)} style={[styles.row, isOpen && styles.openRow]} testID="contact-row">
      <Avatar name={title} seed={email ?? title} photoUri={photoUri} size={44} />
      <View style={styles.texts}>
        <Text variant="title" numberOfLines={1}>
          {title || t('unnamed')}
        </Text>
        {subtitle !== '' && (
          <Text variant="preview" color="secondaryText" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {syncProblem && <ConflictBadge problem={syncProblem} />}
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SIZES.gutter,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.xl,
  },
  openRow: { backgroundColor: colors.selected },
  texts: { flex: 1 },
}));
