import RepeatIcon from '@hugeicons/core-free-icons/RepeatIcon';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FREQUENCIES, getWeekdayOrdinal, NO_REPEAT } from '../../../domain/calendar/repeat';
import { describeRepeat, formatWeekday, listWeekdays } from '../../../i18n/eventTexts';
import { Card } from '../../../ui/Card';
import { DateRow } from '../../../ui/pickers/DateRow';
import { SelectRow } from '../../../ui/SelectRow';
import { Text } from '../../../ui/Text';
import { createThemedStyles } from '../../../ui/theme';
import { MAX_CONTROL_FONT_SCALE, RADII, SIZES, SPACING } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';

const INTERVALS = [1, 2, 3, 4, 5, 6, 8, 10, 12];

function WeekdayPicker({ weekdays, startWeekday, onChange }) {
  const styles = useStyles();
  const selectedWeekdays = weekdays.length > 0 ? weekdays : [startWeekday];

  function toggleWeekday(weekday) {
    const others = selectedWeekdays.filter((selected) => selected !== weekday);
    const toggled = others.length < selectedWeekdays.length ? others : [...others, weekday].sort();
    onChange(toggled.join() === String(startWeekday) ? [] : toggled);
  }

  return (
    <View style={styles.weekdays}>
      {listWeekdays().map((weekday) => {
        const isSelected = selectedWeekdays.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={formatWeekday(weekday, 'long')}
            onPress={() => toggleWeekday(weekday)}
            style={[styles.weekday, isSelected && styles.selectedWeekday]}
          >
            <Text
              variant="label"
              color={isSelected ? 'onAccent' : 'secondaryText'}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
              {formatWeekday(weekday, 'short')}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

function listMonthlyOptions(start, selectedMode, t) {
  const day = moment(start).date();
  const labelValues = {
    day,
    ordinal: t(`repeat.ordinals.${getWeekdayOrdinal(day)}`),
    weekday: formatWeekday(moment(start).day(), 'long'),
  };
  const offersLastWeekday = day + 7 > moment(start).daysInMonth() || selectedMode === 'lastWeekday';
  const modes = offersLastWeekday ? ['day', 'weekday', 'lastWeekday'] : ['day', 'weekday'];
  return modes.map((value) => ({ value, label: t(`repeat.monthly.${value}`, labelValues) }));
}

/** `hasCustomRule` offers the rule that the event came with, which the editor cannot express. */
export function RepeatCard({ repeat, start, hasCustomRule, error, onChange }) {
  const { t } = useTranslation('calendar');
  const { frequency, interval, weekdays, monthlyMode, untilDate, count } = repeat;
  const updateRepeat = (changes) => onChange({ ...repeat, ...changes });
  const frequencies = ['none', ...FREQUENCIES, ...(hasCustomRule ? ['custom'] : [])];
  const isEditableRule = FREQUENCIES.includes(frequency);

  function changeFrequency(value) {
    if (value !== frequency)
      onChange({ ...NO_REPEAT, frequency: value, ...(FREQUENCIES.includes(value) && { untilDate }) });
  }

  return (
    <Card>
      <SelectRow
        icon={RepeatIcon}
        title={t('fields.repeat')}
        options={frequencies.map((value) => ({ value, label: t(`repeat.names.${value}`) }))}
        value={frequency}
        onChange={changeFrequency}
      />
      {isEditableRule && (
        <SelectRow
          title={t('repeat.interval')}
          options={[...new Set([...INTERVALS, interval])].map((value) => ({
            value,
            label: describeRepeat({ frequency, interval: value, weekdays: [] }),
          }))}
          value={interval}
          onChange={(value) => updateRepeat({ interval: value })}
        />
      )}
      {frequency === 'WEEKLY' && (
        <WeekdayPicker
          weekdays={weekdays}
          startWeekday={moment(start).day()}
          onChange={(value) => updateRepeat({ weekdays: value })}
        />
      )}
      {frequency === 'MONTHLY' && (
        <SelectRow
          title={t('repeat.day')}
          options={listMonthlyOptions(start, monthlyMode, t)}
          value={monthlyMode}
          onChange={(value) => updateRepeat({ monthlyMode: value })}
        />
      )}
      {isEditableRule && (
        <DateRow
          title={t('repeat.end')}
          subtitle={error}
          subtitleColor="dangerText"
          value={untilDate}
          emptyLabel={count ? t('repeat.times', { count }) : t('repeat.names.none')}
          onChange={(value) => updateRepeat({ untilDate: value, count: null })}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  weekdays: { flexDirection: 'row', gap: SPACING.xs, padding: SPACING.sm },
  weekday: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: SIZES.touchTarget,
    borderRadius: RADII.lg,
  },
  selectedWeekday: { backgroundColor: colors.accentFill },
}));
