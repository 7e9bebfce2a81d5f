import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import MinusSignCircleIcon from '@hugeicons/core-free-icons/MinusSignCircleIcon';
import { useController, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { translateLabel } from './contactLabels';
import { createEmptyEntry, ENTRY_LABELS } from '../../domain/vcard/contactForm';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { showMenu } from '../../ui/overlays/overlayStore';
import { FormTextField } from '../../ui/TextField';
import { SIZES, SPACING } from '../../ui/tokens';
import { LiteralField } from '../accounts/fields';

// Autofill would offer the user's own details.
export const NAME_INPUT_PROPS = { autoCapitalize: 'words', autoCorrect: false, autoComplete: 'off' };

function LabelButton({ control, name, labels }) {
  const { t } = useTranslation('contacts');
  const { value, onChange } = useController({ control, name }).field;
  const items = labels.map((label) => ({
    label: translateLabel(label, t),
    isSelected: label === value,
    onPress: () => onChange(label),
  }));
  return (
    <Button
      isCompact
      variant="plain"
      label={translateLabel(value, t) || t('editor.label')}
      onPress={(event) => showMenu({ title: t('editor.label'), items, event })}
      style={styles.labelButton}
    />
  );
}

function AddressFields({ control, name, trailing }) {
  const { t } = useTranslation('contacts');
  const getFieldProps = (part) => ({
    control,
    name: `${name}.${part}`,
    label: t(`addressParts.${part}`),
    ...NAME_INPUT_PROPS,
  });
  return (
    <View style={styles.fields}>
      <FormTextField {...getFieldProps('street')} trailing={trailing} />
      <View style={styles.row}>
        <FormTextField
          {...getFieldProps('postalCode')}
          autoCapitalize="characters"
          style={styles.shortField}
        />
        <FormTextField {...getFieldProps('city')} style={styles.longField} />
      </View>
      <View style={styles.row}>
        <FormTextField {...getFieldProps('region')} style={styles.shortField} />
        <FormTextField {...getFieldProps('country')} style={styles.longField} />
      </View>
    </View>
  );
}

/** Edits the form's list `name`, which is a key of ENTRY_LABELS. */
export function EntryFields({ control, name, inputMode }) {
  const { t } = useTranslation('contacts');
  const { fields, append, remove } = useFieldArray({ control, name });
  const isAddressList = name === 'postalAddresses';
  const focusName = `${name}.${fields.length}.${isAddressList ? 'parts.street' : 'value'}`;

  function renderField({ id }, index) {
    const label = index === 0 ? t(`fields.${name}`) : `${t(`fields.${name}`)} ${index + 1}`;
    const controls = (
      <>
        <LabelButton control={control} name={`${name}.${index}.label`} labels={ENTRY_LABELS[name]} />
        <IconButton
          icon={MinusSignCircleIcon}
          label={t('editor.remove', { field: label })}
          color="secondaryText"
          size={SIZES.touchTarget}
          iconSize={20}
          onPress={() => remove(index)}
        />
      </>
    );
    if (isAddressList)
      return <AddressFields key={id} control={control} name={`${name}.${index}.parts`} trailing={controls} />;
    return (
      <LiteralField
        key={id}
        control={control}
        name={`${name}.${index}.value`}
        label={label}
        inputMode={inputMode}
        trailing={controls}
      />
    );
  }

  return (
    <View style={fields.length === 0 && styles.emptyList}>
      <View style={styles.fields}>{fields.map(renderField)}</View>
      <Button
        isCompact
        variant="plain"
        icon={Add01Icon}
        label={t(`editor.add.${name}`)}
        onPress={() => append(createEmptyEntry(name), { focusName })}
        testID={`add-${name}`}
        style={styles.addButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  shortField: { flex: 2 },
  longField: { flex: 3 },
  emptyList: { marginTop: -SPACING.sm },
  labelButton: { maxWidth: '35%', minWidth: SIZES.touchTarget, paddingHorizontal: SPACING.sm },
  addButton: { alignSelf: 'flex-start', marginBottom: -SPACING.sm },
});
