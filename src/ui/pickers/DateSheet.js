import ArrowLeft01Icon from '@hugeicons/core-free-icons/ArrowLeft01Icon';
import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import DateTimePicker from 'react-native-ui-datepicker';

import { getFirstWeekday } from '../../i18n/formats';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Sheet } from '../overlays/Sheet';
import { useColors } from '../theme';
import { RADII, SIZES, SPACING, TYPOGRAPHY } from '../tokens';

const MAX_GRID_HEIGHT = 336;
// 7 columns by 6 rows of square cells.
const GRID_ASPECT_RATIO = 7 / 6;
const COMPONENTS = { IconPrev: <Icon icon={ArrowLeft01Icon} />, IconNext: <Icon icon={ArrowRight01Icon} /> };

function buildPickerStyles(colors) {
  const label = { ...TYPOGRAPHY.body, color: colors.text };
  const selectorLabel = { ...TYPOGRAPHY.header, color: colors.text, paddingVertical: SPACING.md };
  const cell = { borderRadius: RADII.full };
  const selectedCell = { backgroundColor: colors.accentFill };
  const selectedLabel = { color: colors.onAccent, fontWeight: '700' };
  const arrow = {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  };
  return {
    button_prev: arrow,
    button_next: arrow,
    month_selector_label: selectorLabel,
    year_selector_label: selectorLabel,
    weekday_label: { ...TYPOGRAPHY.caption, color: colors.secondaryText },
    day: cell,
    day_label: label,
    today: { borderWidth: 1.5, borderColor: colors.accentText },
    selected: { ...selectedCell, borderWidth: 0 },
    selected_label: selectedLabel,
    month: cell,
    month_label: label,
    selected_month: selectedCell,
    selected_month_label: selectedLabel,
    year: cell,
    year_label: label,
    selected_year: selectedCell,
    selected_year_label: selectedLabel,
  };
}

/** Picks a day and closes. `value` is a YYYY-MM-DD date or null. `clearLabel` adds a button that picks null. */
export function DateSheet({ value, onChange, clearLabel, ...sheetProps }) {
  const { i18n } = useTranslation();
  const colors = useColors();
  const { width } = useWindowDimensions();

  function selectDate(date) {
    onChange(date);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps}>
      <DateTimePicker
        mode="single"
        date={value ? moment(value).toDate() : undefined}
        onChange={({ date }) => selectDate(moment(date.valueOf()).format(moment.HTML5_FMT.DATE))}
        locale={i18n.language}
        firstDayOfWeek={getFirstWeekday()}
        components={COMPONENTS}
        containerHeight={Math.min(MAX_GRID_HEIGHT, (width - 2 * SIZES.gutter) / GRID_ASPECT_RATIO)}
        styles={buildPickerStyles(colors)}
      />
      {Boolean(clearLabel && value) && (
        <Button variant="secondary" label={clearLabel} onPress={() => selectDate(null)} />
      )}
    </Sheet>
  );
}
