/** The pages of DatePicker. Each takes `shownDay`, an instant on the page, and calls `onSelect` with an instant. */
import moment from 'moment';
import { View } from 'react-native';

import { splitIntoBatches } from '../../domain/arrays';
import { getDay, listGridDays } from '../../domain/calendar/periods';
import { formatMonthName } from '../../i18n/eventTexts';
import { getFirstWeekday } from '../../i18n/formats';
import { DayNumber, getDayLabel } from '../DayNumber';
import { Text } from '../Text';
import { createThemedStyles } from '../theme';
import { MAX_CONTROL_FONT_SCALE, RADII, SIZES } from '../tokens';
import { Touchable } from '../Touchable';
import { WeekdayRow } from '../WeekdayRow';

export const YEARS_PER_PAGE = 18;

export function DayGrid({ shownDay, selectedDay, onSelect }) {
  const styles = useStyles();
  const today = getDay(moment());

  function renderDay(day) {
    if (!moment(day).isSame(shownDay, 'month')) return <View key={day} style={styles.day} />;
    const isSelected = day === selectedDay;
    return (
      <Touchable
        key={day}
        role="radio"
        aria-label={getDayLabel(day, day === today)}
        aria-checked={isSelected}
        onPress={() => onSelect(day)}
        style={styles.day}
      >
        <DayNumber day={day} isFilled={isSelected} isOutlined={day === today} size={40} />
      </Touchable>
    );
  }

  return (
    <>
      <WeekdayRow nameWidth="short" />
      {splitIntoBatches(listGridDays(shownDay, 'month', getFirstWeekday()), 7).map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map(renderDay)}
        </View>
      ))}
    </>
  );
}

function UnitGrid({ unit, values, formatValue, shownDay, onSelect }) {
  const styles = useStyles();
  return (
    <View style={styles.units}>
      {values.map((value) => {
        const day = moment(shownDay).set(unit, value).valueOf();
        const isSelected = moment(shownDay).get(unit) === value;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(day)}
            style={[styles.unit, isSelected && styles.selectedUnit]}
          >
            <Text color={isSelected ? 'onAccent' : 'text'} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
              {formatValue(day)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function MonthGrid(gridProps) {
  const months = Array.from({ length: 12 }, (_, month) => month);
  return <UnitGrid unit="month" values={months} formatValue={formatMonthName} {...gridProps} />;
}

export function listPageYears(day) {
  const firstYear = Math.floor(moment(day).year() / YEARS_PER_PAGE) * YEARS_PER_PAGE;
  return Array.from({ length: YEARS_PER_PAGE }, (_, index) => firstYear + index);
}

export function YearGrid(gridProps) {
  const years = listPageYears(gridProps.shownDay);
  return <UnitGrid unit="year" values={years} formatValue={(day) => moment(day).year()} {...gridProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  week: { flexDirection: 'row' },
  day: { flex: 1, justifyContent: 'center', height: SIZES.touchTarget, borderRadius: RADII.full },
  units: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'space-evenly' },
  unit: {
    alignItems: 'center',
    justifyContent: 'center',
    width: '33.33%',
    height: SIZES.touchTarget,
    borderRadius: RADII.full,
  },
  selectedUnit: { backgroundColor: colors.accentFill },
}));
