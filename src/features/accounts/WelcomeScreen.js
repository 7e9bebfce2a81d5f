import Settings01Icon from '@hugeicons/core-free-icons/Settings01Icon';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ACCOUNT_KIND_ICONS } from './accountKinds';
import { WelcomeBackground, WelcomeIllustration } from './WelcomeIllustration';
import { AppLogo } from '../../ui/AppLogo';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { useBottomInset, useHasLargeText, useIsLowWindow, useTopInset } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SIZES, SPACING } from '../../ui/tokens';

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation('accounts');
  const top = useTopInset();
  const hasLargeText = useHasLargeText();
  const hasIllustration = !useIsLowWindow() && !hasLargeText;
  const insets = {
    paddingTop: hasIllustration ? top + SIZES.control : top,
    paddingBottom: useBottomInset() + SPACING.xl,
  };
  return (
    <View style={styles.screen}>
      <WelcomeBackground />
      <ScrollView contentContainerStyle={[styles.content, insets]} alwaysBounceVertical={false}>
        {hasIllustration && <WelcomeIllustration />}
        <View style={styles.brand}>
          <AppLogo size={48} />
          <Text variant="welcome" role="heading">
            Kithmail
          </Text>
        </View>
        <Text color="secondaryText" style={styles.tagline}>
          {t('welcome.tagline')}
        </Text>
        <View style={styles.actions}>
          {Object.entries(ACCOUNT_KIND_ICONS).map(([kind, icon]) => (
            <Button
              key={kind}
              icon={icon}
              variant={kind === 'imap' ? 'primary' : 'secondary'}
              label={t(`add.${kind}`)}
              onPress={() => navigation.navigate('AddFirstAccount', { kind })}
              testID={`add-${kind}-account`}
            />
          ))}
        </View>
        <Text variant="caption" color="secondaryText" style={styles.privacy}>
          {t('welcome.privacy')}
        </Text>
      </ScrollView>
      <IconButton
        icon={Settings01Icon}
        label={t('gateway.title')}
        color="secondaryText"
        onPress={() => navigation.navigate('Gateway')}
        style={[styles.gatewayButton, { top }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    paddingHorizontal: SPACING.xl,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  tagline: { marginTop: SPACING.md, fontSize: 17, lineHeight: 24 },
  actions: { gap: SPACING.md, marginTop: 30, marginBottom: 20 },
  privacy: { marginBottom: SPACING.lg, textAlign: 'center' },
  gatewayButton: { position: 'absolute', right: SIZES.gutter },
});
