import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldError } from './FieldRow';
import { normalizeLinkUrl } from '../../domain/composing/links';
import { FloatingSurface } from '../../ui/FloatingSurface';
import { IconButton } from '../../ui/IconButton';
import { TextInput } from '../../ui/TextInput';
import { RADII, SIZES } from '../../ui/tokens';

/** Replaces the toolbar while the user enters the address of a link. */
export function LinkInput({ onSubmit, onCancel }) {
  const { t } = useTranslation('composer');
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const url = normalizeLinkUrl(text);
  const submitUrl = () => (url ? onSubmit(url) : setIsSubmitted(true));
  return (
    <FloatingSurface style={styles.surface}>
      <View style={styles.row}>
        <IconButton icon={Cancel01Icon} iconSize={18} label={t('general:cancel')} onPress={onCancel} />
        <TextInput
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          inputMode="url"
          enterKeyHint="done"
          aria-label={t('formatting.linkAddress')}
          placeholder={t('formatting.linkAddress')}
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitUrl}
          style={styles.input}
        />
        <IconButton
          icon={Tick02Icon}
          color="accentText"
          label={t('formatting.addLink')}
          onPress={submitUrl}
        />
      </View>
      <FieldError message={isSubmitted && !url && t('formatting.invalidLink')} />
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({
  surface: { flexDirection: 'column', alignItems: 'stretch', borderRadius: RADII.xl },
  row: { flexDirection: 'row' },
  input: { flex: 1, minHeight: SIZES.control },
});
