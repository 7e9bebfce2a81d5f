import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/Button';
import { FormPasswordField } from '../../ui/FormPasswordField';
import { showErrorToast } from '../../ui/overlays/overlayStore';
import { SPACING } from '../../ui/tokens';

/** Has one field for each key of `schema`. `children` follow the submit button. */
export function PassphraseForm({ schema, submitLabel, onSubmit, children }) {
  const { t } = useTranslation('desktop', { keyPrefix: 'passphrase' });
  const names = Object.keys(schema.shape);
  const { control, formState, handleSubmit, reset, setError, setFocus } = useForm({
    resolver: zodResolver(schema),
    defaultValues: Object.fromEntries(names.map((name) => [name, ''])),
  });

  const submitForm = handleSubmit(async (values) => {
    try {
      await onSubmit(values);
      reset();
    } catch (error) {
      if (error.code !== 'wrong_passphrase') return showErrorToast(error);
      setError('passphrase', { message: 'desktop:passphrase.validation.wrong' });
      setFocus('passphrase', { shouldSelect: true });
    }
  });

  function submitField(index) {
    if (index + 1 < names.length) setFocus(names[index + 1]);
    else if (!formState.isSubmitting) submitForm();
  }

  return (
    <View style={styles.form}>
      {names.map((name, index) => (
        <FormPasswordField
          key={name}
          control={control}
          name={name}
          label={t(name === 'passphrase' && names.length > 1 ? 'fields.currentPassphrase' : `fields.${name}`)}
          hint={name === 'newPassphrase' ? t('hint') : undefined}
          autoFocus={index === 0}
          autoComplete={name === 'passphrase' ? 'current-password' : 'new-password'}
          blurOnSubmit={false}
          onSubmitEditing={() => submitField(index)}
          testID={`${name}-field`}
        />
      ))}
      <View style={styles.buttons}>
        <Button label={submitLabel} isBusy={formState.isSubmitting} onPress={submitForm} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.lg },
  buttons: { gap: SPACING.sm, paddingTop: SPACING.xs },
});
