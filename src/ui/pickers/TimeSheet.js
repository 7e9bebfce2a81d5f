import MinusSignIcon from '@hugeicons/core-free-icons/MinusSignIcon';
import PlusSignIcon from '@hugeicons/core-free-icons/PlusSignIcon';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatHour, formatTime } from '../../i18n/formats';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { useHasLargeText } from '../layout';
import { Sheet } from '../overlays/Sheet';
import { Text } from '../Text';
import { createThemedStyles } from '../theme';
import { RADII, SIZES, SPACING } from '../tokens';
import { Touchable } from '../Touchable';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);

function ValueGrid({ title, values, selectedValue, formatValue, onSelect }) {
  const styles = useStyles();
  const cellWidth = useHasLargeText() ? '33.33%' : '16.66%';
  return (
    <Card title={title}>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {values.map((value) => (
          <Touchable
            key={value}
            role="radio"
            aria-checked={value === selectedValue}
            onPress={() => onSelect(value)}
            style={[styles.cell, { width: cellWidth }, value === selectedValue && styles.selectedCell]}
          >
            <Text
              variant="subtitle"
              color={value === selectedValue ? 'onAccent' : 'text'}
              style={styles.centered}
            >
              {formatValue(value)}
            </Text>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

/**
 * Picks the time of day of the instant `value`. Unlike wheels, its buttons work with a mouse, a keyboard
 * and a screen reader, and do not compete with the sheet's drag gesture.
 */
export function TimeSheet({ value, onChange, ...sheetProps }) {
  const { t } = useTranslation('calendar');
  const styles = useStyles();
  const minute = moment(value).minute();
  const setUnit = (unit, amount) => onChange(moment(value).set(unit, amount).startOf('minute').valueOf());
  return (
    <Sheet {...sheetProps}>
      <View style={styles.stepper}>
        <IconButton
          icon={MinusSignIcon}
          label={t('picker.earlier')}
          fill="surface"
          onPress={() => setUnit('minute', minute - 1)}
        />
        <Text
          variant="dialogTitle"
          color="accentText"
          aria-live="polite"
          style={[styles.time, styles.centered]}
        >
          {formatTime(value)}
        </Text>
        <IconButton
          icon={PlusSignIcon}
          label={t('picker.later')}
          fill="surface"
          onPress={() => setUnit('minute', minute + 1)}
        />
      </View>
      <ValueGrid
        title={t('picker.hour')}
        values={HOURS}
        selectedValue={moment(value).hour()}
        formatValue={formatHour}
        onSelect={(hour) => setUnit('hour', hour)}
      />
      <ValueGrid
        title={t('picker.minute')}
        values={MINUTES}
        selectedValue={minute}
        formatValue={(amount) => `:${String(amount).padStart(2, '0')}`}
        onSelect={(amount) => setUnit('minute', amount)}
      />
      <Button label={t('general:done')} onPress={sheetProps.onClose} />
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  time: { minWidth: 140, fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.xs },
  cell: { justifyContent: 'center', minHeight: SIZES.touchTarget, borderRadius: RADII.full },
  selectedCell: { backgroundColor: colors.accentFill },
}));
