import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { Text } from '../../ui/Text';
import { createThemedStyles, useColorSchemeName } from '../../ui/theme';
import { ANIMATION_DURATION_MS, MAX_CONTROL_FONT_SCALE, RADII, SPACING } from '../../ui/tokens';

const GLOW_COLORS = { dark: '#0A3F9C', light: '#9CC3FF' };
const SAMPLE_MESSAGES = ['question', 'answer', 'confirmation'];

export function WelcomeBackground() {
  const color = GLOW_COLORS[useColorSchemeName()];
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id="welcome-glow" cx="50%" cy="10%" r="90%">
          <Stop offset="0" stopColor={color} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="70%" fill="url(#welcome-glow)" />
    </Svg>
  );
}

/** A short exchange that shows what a conversation looks like. */
export function WelcomeIllustration() {
  const { t } = useTranslation('accounts');
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.illustration}>
      {SAMPLE_MESSAGES.map((key, index) => (
        <Animated.View
          key={key}
          entering={FadeInDown.duration(ANIMATION_DURATION_MS).delay(index * ANIMATION_DURATION_MS)}
          style={[styles.bubble, key === 'answer' ? styles.outgoing : styles.incoming]}
        >
          <Text color={key === 'answer' ? 'onAccent' : 'text'} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
            {t(`welcome.sample.${key}`)}
          </Text>
        </Animated.View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  illustration: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm, maxHeight: 480, padding: 14 },
  bubble: { maxWidth: '86%', paddingHorizontal: 13, paddingVertical: SPACING.sm, borderRadius: RADII.lg },
  incoming: { alignSelf: 'flex-start', borderBottomLeftRadius: RADII.xs, backgroundColor: colors.overlay },
  outgoing: { alignSelf: 'flex-end', borderBottomRightRadius: RADII.xs, backgroundColor: colors.accentFill },
}));
