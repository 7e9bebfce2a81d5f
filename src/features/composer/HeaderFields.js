import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FieldRow } from './FieldRow';
import { RecipientField } from './RecipientField';
import { SenderField } from './SenderField';
import { MAX_SUBJECT_LENGTH } from '../../domain/composing/drafts';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { TextInput } from '../../ui/TextInput';
import { SIZES, SPACING } from '../../ui/tokens';

function SubjectField({ control, ...inputProps }) {
  const { t } = useTranslation('composer');
  const { ref, value, onChange } = useController({ control, name: 'subject' }).field;
  return (
    <FieldRow label={t('fields.subject')}>
      <TextInput
        ref={ref}
        aria-label={t('fields.subject')}
        maxLength={MAX_SUBJECT_LENGTH}
        enterKeyHint="next"
        value={value}
        onChangeText={onChange}
        style={styles.subject}
        {...inputProps}
      />
    </FieldRow>
  );
}

/** From, To, Cc, Bcc and Subject. `focusedField` names the input that has the focus at first. */
export function HeaderFields({ form, initialDraft, focusedField, onSubmitSubject }) {
  const { t } = useTranslation('composer');
  const [hasCopyFields, setHasCopyFields] = useState(initialDraft.cc.length + initialDraft.bcc.length > 0);
  const recipientProps = { control: form.control, onSubmitEmpty: () => form.setFocus('subject') };
  const copyFieldsButton = (
    <Button
      variant="plain"
      isCompact
      label={t('recipients.copyFields')}
      onPress={() => setHasCopyFields(true)}
      style={styles.copyFieldsButton}
    />
  );
  return (
    <Card>
      <SenderField form={form} />
      <RecipientField
        name="to"
        autoFocus={focusedField === 'to'}
        trailing={!hasCopyFields && copyFieldsButton}
        {...recipientProps}
      />
      {hasCopyFields && <RecipientField name="cc" {...recipientProps} />}
      {hasCopyFields && <RecipientField name="bcc" {...recipientProps} />}
      <SubjectField
        control={form.control}
        autoFocus={focusedField === 'subject'}
        onSubmitEditing={onSubmitSubject}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  subject: { flex: 1, minHeight: SIZES.touchTarget, padding: 0, paddingRight: SPACING.md, fontWeight: '600' },
  copyFieldsButton: { paddingHorizontal: SPACING.md },
});
