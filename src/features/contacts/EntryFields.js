import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import MinusSignCircleIcon from '@hugeicons/core-free-icons/MinusSignCircleIcon';
import { useController, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { translateLabel } from './contactLabels';
import { ENTRY_LABELS } from '../../domain/vcard/contactForm';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { showMenu } from '../../ui/overlays/overlayStore';
import { SIZES, SPACING } from '../../ui/tokens';
import { LiteralField } from '../accounts/fields';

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

/** Edits the form's list `name`, which is 'emails' or 'phones'. */
export function EntryFields({ control, name, inputMode }) {
  const { t } = useTranslation('contacts');
  const { fields, append, remove } = useFieldArray({ control, name });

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
    <View>
      <View style={styles.fields}>{fields.map(renderField)}</View>
      <Button
        isCompact
        variant="plain"
        icon={Add01Icon}
        label={t(`editor.add.${name}`)}
        onPress={() => append({ value: '', label: '' }, { focusName: `${name}.${fields.length}.value` })}
        style={styles.addButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.sm },
  labelButton: { maxWidth: '35%', minWidth: SIZES.touchTarget, paddingHorizontal: SPACING.sm },
  addButton: { alignSelf: 'flex-start', marginBottom: -SPACING.sm },
});
