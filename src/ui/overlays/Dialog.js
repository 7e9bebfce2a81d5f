import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Sheet } from './Sheet';
import { useModalChoice } from './useModalChoice';
import { Button } from '../Button';
import { Text } from '../Text';
import { SPACING } from '../tokens';

export function Dialog({ title, message, actions, cancelLabel, onFinish }) {
  const { t } = useTranslation();
  const { layerProps, chooseValue } = useModalChoice(onFinish);
  return (
    <Sheet title={title} {...layerProps}>
      {Boolean(message) && (
        <Text color="secondaryText" style={styles.message}>
          {message}
        </Text>
      )}
      <View style={styles.actions}>
        {actions.map(({ label, value, variant }) => (
          <Button key={label} label={label} variant={variant} onPress={() => chooseValue(value)} />
        ))}
        <Button label={cancelLabel ?? t('cancel')} variant="secondary" onPress={layerProps.onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: SPACING.md },
  actions: { gap: SPACING.sm, padding: SPACING.md },
});
