import ArrowDown01Icon from '@hugeicons/core-free-icons/ArrowDown01Icon';
import ArrowLeft01Icon from '@hugeicons/core-free-icons/ArrowLeft01Icon';
import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon';
import ArrowUp01Icon from '@hugeicons/core-free-icons/ArrowUp01Icon';
import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DayGrid, listPageYears, MonthGrid, YearGrid, YEARS_PER_PAGE } from './DateGrids';
import { addPeriods } from '../../domain/calendar/periods';
import { formatMonthName } from '../../i18n/eventTexts';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { MAX_CONTROL_FONT_SCALE, RADII, SIZES, SPACING } from '../tokens';
import { Touchable } from '../Touchable';

// The weekday names and six weeks, so that the sheet keeps its height on every page.
const GRID_HEIGHT = 36 + 6 * SIZES.touchTarget;

/** By the period that one page covers. A selection leads to `nextPeriod`, or ends the picking. */
const PAGES = {
  month: {
    Grid: DayGrid,
    monthCount: 1,
    formatTitle: (day) => `${formatMonthName(day)} ${moment(day).year()}`,
  },
  year: {
    Grid: MonthGrid,
    monthCount: 12,
    formatTitle: (day) => String(moment(day).year()),
    nextPeriod: 'month',
  },
  years: {
    Grid: YearGrid,
    monthCount: 12 * YEARS_PER_PAGE,
    formatTitle: (day) => `${listPageYears(day)[0]}–${listPageYears(day).at(-1)}`,
    nextPeriod: 'year',
  },
};

/** `selectedDay` is the instant of a midnight, or null. Its title leads to the choice of a year and a month. */
export function DatePicker({ selectedDay, onSelectDay }) {
  const { t } = useTranslation('calendar');
  const [shownDay, setShownDay] = useState(() => selectedDay ?? Date.now());
  const [period, setPeriod] = useState('month');
  const { Grid, monthCount, formatTitle, nextPeriod } = PAGES[period];
  const title = formatTitle(shownDay);
  const isExpanded = period !== 'month';
  const turnPage = (direction) => setShownDay(addPeriods(shownDay, 'month', direction * monthCount));

  function selectInGrid(day) {
    if (!nextPeriod) return onSelectDay(day);
    setShownDay(day);
    setPeriod(nextPeriod);
  }

  return (
    <View>
      <View style={styles.header}>
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setPeriod(isExpanded ? 'month' : 'years')}
          style={styles.titleButton}
        >
          <Text
            variant="header"
            aria-live="polite"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
          <Icon icon={isExpanded ? ArrowUp01Icon : ArrowDown01Icon} size={18} color="accentText" />
        </Touchable>
        <IconButton icon={ArrowLeft01Icon} label={t(`previous.${period}`)} onPress={() => turnPage(-1)} />
        <IconButton icon={ArrowRight01Icon} label={t(`next.${period}`)} onPress={() => turnPage(1)} />
      </View>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        <Grid shownDay={shownDay} selectedDay={selectedDay} onSelect={selectInGrid} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  titleButton: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.touchTarget,
    marginRight: 'auto',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.full,
  },
  title: { flexShrink: 1 },
  grid: { height: GRID_HEIGHT },
});
