import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { RADII, SPACING } from '../../ui/tokens';
import { useRuntime } from '../runtime/RuntimeContext';

const KEY_SYMBOLS = { ArrowUp: '↑', ArrowDown: '↓', ArrowLeft: '←', ArrowRight: '→' };
const APPLE_KEY_SYMBOLS = { ...KEY_SYMBOLS, Mod: '⌘', Shift: '⇧', Enter: '↩', Delete: '⌦' };

function KeyLabel({ name }) {
  const { t } = useTranslation('desktop');
  const styles = useStyles();
  const { hasCommandKey } = useRuntime().services.desktop.keyboard;
  const symbol = (hasCommandKey ? APPLE_KEY_SYMBOLS : KEY_SYMBOLS)[name];
  return (
    <Text variant="label" style={styles.key}>
      {symbol ?? (name.length === 1 ? name.toUpperCase() : t(`keys.${name}`))}
    </Text>
  );
}

/** Shows the alternative `bindings` of a command. */
export function KeyBindings({ bindings }) {
  const { t } = useTranslation('desktop');
  const styles = useStyles();
  const steps = bindings.flatMap((binding) =>
    binding.split(' ').map((keys, index) => ({ keys, conjunction: index === 0 ? 'or' : 'then' })),
  );
  return (
    <View style={styles.bindings}>
      {steps.map(({ keys, conjunction }, index) => (
        <Fragment key={keys}>
          {index > 0 && (
            <Text variant="metadata" color="secondaryText">
              {t(`shortcuts.${conjunction}`)}
            </Text>
          )}
          {keys.split('+').map((name) => (
            <KeyLabel key={name} name={name} />
          ))}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bindings: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  key: {
    minWidth: 26,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: RADII.sm,
    borderWidth: 1,
    borderBottomWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.background,
    textAlign: 'center',
  },
}));
