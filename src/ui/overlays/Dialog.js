import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Sheet } from './Sheet';
import { useModalChoice } from './useModalChoice';
import { Button } from '../Button';
import { useIsWideLayout } from '../layout';
import { Text } from '../Text';
import { SPACING } from '../tokens';

export function Dialog({ title, message, actions, cancelLabel, onFinish }) {
  const { t } = useTranslation();
  const { layerProps, chooseValue } = useModalChoice(onFinish);
  const isRow = useIsWideLayout() && actions.length === 1;
  const buttonStyle = isRow && styles.rowButton;
  return (
    <Sheet title={title} {...layerProps}>
      {Boolean(message) && (
        <Text color="secondaryText" style={styles.message}>
          {message}
        </Text>
      )}
      <View style={[styles.actions, isRow && styles.row]}>
        {actions.map(({ label, value, variant }) => (
          <Button
            key={label}
            label={label}
            variant={variant}
            onPress={() => chooseValue(value)}
            style={buttonStyle}
          />
        ))}
        <Button
          label={cancelLabel ?? t('cancel')}
          variant="secondary"
          onPress={layerProps.onClose}
          style={buttonStyle}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: SPACING.md },
  actions: { gap: SPACING.sm, padding: SPACING.md },
  row: { flexDirection: 'row-reverse', flexWrap: 'wrap' },
  rowButton: { flexGrow: 1, flexShrink: 1, minWidth: '40%' },
});
