import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { PassphraseForm } from './PassphraseForm';
import { UnlockScreen } from './UnlockScreen';
import { passphraseCreationSchema } from '../../domain/passphraseForms';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/overlays/Sheet';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { useRuntime } from '../runtime/RuntimeContext';

function CreationSheet({ passphraseLock: { createPassphrase, cancelCreation } }) {
  const { t } = useTranslation('desktop');
  return (
    <Sheet isOpen title={t('passphrase.create.title')} onClose={cancelCreation}>
      <View style={styles.content}>
        <Text color="secondaryText">{t('passphrase.create.message')}</Text>
        <PassphraseForm
          schema={passphraseCreationSchema}
          submitLabel={t('passphrase.create.submit')}
          onSubmit={({ newPassphrase }) => createPassphrase(newPassphrase)}
        >
          <Button variant="secondary" label={t('general:cancel')} onPress={cancelCreation} />
        </PassphraseForm>
      </View>
    </Sheet>
  );
}

function PassphrasePrompts({ passphraseLock, children }) {
  const prompt = useStore(passphraseLock.store, (state) => state.prompt);
  if (prompt === 'unlock') return <UnlockScreen passphraseLock={passphraseLock} />;
  return (
    <>
      {children}
      {prompt === 'create' && <CreationSheet passphraseLock={passphraseLock} />}
    </>
  );
}

/** Asks for the passphrase of a secret store that has one. A keychain does not. */
export function PassphraseGate({ children }) {
  const { passphraseLock } = useRuntime().services.secretStore;
  if (!passphraseLock) return children;
  return <PassphrasePrompts passphraseLock={passphraseLock}>{children}</PassphrasePrompts>;
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
