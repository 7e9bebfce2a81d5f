import UserIcon from '@hugeicons/core-free-icons/UserIcon';
import { useMutation } from '@tanstack/react-query';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PROFILE_AVATAR_SIZE } from './ProfileHeading';
import { buildContactListing } from '../../domain/vcard/contactListing';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { SPACING } from '../../ui/tokens';
import { useRuntime } from '../runtime/RuntimeContext';

/** Edits the form's `photoUri`. Without a photo it shows the avatar of the stored `contact`. */
export function PhotoField({ control, contact }) {
  const { t } = useTranslation('contacts');
  const { services } = useRuntime();
  const { value: photoUri, onChange } = useController({ control, name: 'photoUri' }).field;
  const { mutate: pickPhoto } = useMutation({
    mutationFn: () => services.pickPhoto(),
    onSuccess: (pickedUri) => pickedUri && onChange(pickedUri),
  });
  const { title, email } = buildContactListing(contact);
  return (
    <View style={styles.field}>
      <Avatar
        name={title}
        seed={email ?? title}
        icon={title ? undefined : UserIcon}
        photoUri={photoUri}
        size={PROFILE_AVATAR_SIZE}
      />
      <View style={styles.buttons}>
        <Button
          isCompact
          variant="plain"
          label={t(photoUri ? 'editor.changePhoto' : 'editor.addPhoto')}
          onPress={() => pickPhoto()}
          testID="pick-photo"
        />
        {photoUri && (
          <Button isCompact variant="plain" label={t('editor.removePhoto')} onPress={() => onChange(null)} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center', marginBottom: -SPACING.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
