import SquareLock02Icon from '@hugeicons/core-free-icons/SquareLock02Icon';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { PassphraseForm } from './PassphraseForm';
import { passphraseChangeSchema } from '../../domain/passphraseForms';
import { CardRow } from '../../ui/CardRow';
import { showToast } from '../../ui/overlays/overlayStore';
import { Page } from '../../ui/Page';
import { SPACING } from '../../ui/tokens';
import { FormIntroduction } from '../accounts/FormPage';
import { useRuntime } from '../runtime/RuntimeContext';

export function PassphraseRow({ onPress }) {
  const { t } = useTranslation('desktop');
  return <CardRow icon={SquareLock02Icon} title={t('passphrase.title')} onPress={onPress} />;
}

export function PassphrasePage({ onBack }) {
  const { t } = useTranslation('desktop', { keyPrefix: 'passphrase' });
  const { passphraseLock } = useRuntime().services.secretStore;
  const hasSecrets = useStore(passphraseLock.store, (state) => state.hasSecrets);
  const topic = hasSecrets ? 'change' : 'unused';

  async function changePassphrase({ passphrase, newPassphrase }) {
    await passphraseLock.changePassphrase(passphrase, newPassphrase);
    showToast({ message: t('change.result') });
  }

  return (
    <Page title={t('title')} onBack={onBack}>
      <View style={styles.content}>
        <FormIntroduction
          icon={SquareLock02Icon}
          title={t(`${topic}.title`)}
          message={t(`${topic}.message`)}
        />
        {hasSecrets && (
          <PassphraseForm
            schema={passphraseChangeSchema}
            submitLabel={t('change.submit')}
            onSubmit={changePassphrase}
          />
        )}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { alignSelf: 'center', width: '100%', maxWidth: 420, gap: SPACING.md },
});
