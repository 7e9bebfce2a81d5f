import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from './Text';
import { TextInput } from './TextInput';
import { createThemedStyles } from './theme';
import { RADII, SIZES, SPACING } from './tokens';

/** A labelled input. `trailing` is a control inside its right end. */
export function TextField({ label, error, hint, trailing, onBlur, style, ...inputProps }) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.field, style]}>
      <Text variant="label" color="secondaryText" aria-hidden style={styles.caption}>
        {label}
      </Text>
      <View style={[styles.box, isFocused && styles.focusedBox, Boolean(error) && styles.invalidBox]}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error || hint}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          {...inputProps}
        />
        {trailing}
      </View>
      {Boolean(error || hint) && (
        <Text
          variant="caption"
          color={error ? 'dangerText' : 'secondaryText'}
          role={error ? 'alert' : undefined}
          style={styles.caption}
        >
          {error || hint}
        </Text>
      )}
    </View>
  );
}

/** A TextField bound to a react-hook-form field. The field's error message is a key of the i18n catalog. */
export function FormTextField({ control, name, ...fieldProps }) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error && t(error.message)}
      {...fieldProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  caption: { paddingHorizontal: SPACING.lg },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.xl,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.accentText },
  invalidBox: { borderColor: colors.dangerText },
  input: { flex: 1, minHeight: SIZES.control - 3, paddingHorizontal: 15 },
  multilineInput: {
    minHeight: 112,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    textAlignVertical: 'top',
  },
}));
