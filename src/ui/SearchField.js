import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import Search01Icon from '@hugeicons/core-free-icons/Search01Icon';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FloatingSurface } from './FloatingSurface';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';
import { MAX_CONTROL_FONT_SCALE, SIZES, SPACING } from './tokens';

/** The search input of a Header. */
export function SearchField({ label, value, onChangeText, ...inputProps }) {
  const { t } = useTranslation();
  return (
    <FloatingSurface style={styles.field}>
      <Icon icon={Search01Icon} size={20} color="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon={Cancel01Icon}
          label={t('clear')}
          color="secondaryText"
          iconSize={18}
          onPress={() => onChangeText('')}
        />
      )}
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, paddingLeft: SPACING.lg },
  input: { flex: 1, height: SIZES.control, paddingHorizontal: SPACING.sm },
});
