import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PassphraseForm } from './PassphraseForm';
import { unlockSchema } from '../../domain/passphraseForms';
import { AppLogo } from '../../ui/AppLogo';
import { Button } from '../../ui/Button';
import { requestConfirmation } from '../../ui/overlays/overlayStore';
import { SPACING } from '../../ui/tokens';
import { FormIntroduction } from '../accounts/FormPage';

export function UnlockScreen({ passphraseLock }) {
  const { t } = useTranslation('desktop', { keyPrefix: 'passphrase' });

  async function confirmReset() {
    if (await requestConfirmation({ ...t('reset', { returnObjects: true }), isDestructive: true }))
      passphraseLock.discardLockedSecrets();
  }

  return (
    <ScrollView contentContainerStyle={styles.screen}>
      <View style={styles.content}>
        <FormIntroduction
          illustration={<AppLogo size={72} />}
          title={t('unlock.title')}
          message={t('unlock.message')}
        />
        <PassphraseForm
          schema={unlockSchema}
          submitLabel={t('unlock.submit')}
          onSubmit={({ passphrase }) => passphraseLock.unlockSecrets(passphrase)}
        >
          <Button
            variant="plain"
            isCompact
            label={t('unlock.forgot')}
            onPress={confirmReset}
            testID="forgot-passphrase"
          />
        </PassphraseForm>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  content: { width: '100%', maxWidth: 380, gap: SPACING.md },
});
