import Notification01Icon from '@hugeicons/core-free-icons/Notification01Icon';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getNextDay } from '../../domain/calendar/periods';
import { describeRepeat, getEventTitle } from '../../i18n/eventTexts';
import { formatDate, formatTime } from '../../i18n/formats';
import { Icon } from '../../ui/Icon';
import { useHasLargeText } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { RADII, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { ConflictBadge } from '../sources/ConflictBadge';

const TIME_COLUMN_WIDTH = 68;

export const CANCELLED_STYLE = { textDecorationLine: 'line-through' };

const formatShortDate = (time) => formatDate(time, { day: 'numeric', month: 'short' });

/** Returns the two lines of the time column. A time outside `day` is replaced by its date. */
function getTimeLines({ start, end, isAllDay }, day, t) {
  if (day === undefined) {
    const year = new Date(start).getFullYear();
    if (year !== new Date().getFullYear()) return [formatShortDate(start), String(year)];
    return [formatShortDate(start), isAllDay ? t('allDay') : formatTime(start)];
  }
  const endsLater = end > getNextDay(day);
  if (isAllDay || (start < day && endsLater)) return [t('allDay')];
  if (start === end) return [formatTime(start)];
  return [
    start < day ? formatShortDate(start) : formatTime(start),
    endsLater ? formatShortDate(end) : formatTime(end),
  ];
}

/** A row of a Card. Without `day`, it shows the date of the occurrence. */
export function EventRow({ occurrence, day, onPress }) {
  const { t } = useTranslation('calendar');
  const { fontScale } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const { event, color, repeat, isConflict } = occurrence;
  const [firstLine, secondLine] = getTimeLines(occurrence, day, t);
  const subtitle = event.isCancelled ? t('cancelled') : event.location || describeRepeat(repeat);
  const times = (
    <View style={hasLargeText ? styles.timeLine : { minWidth: TIME_COLUMN_WIDTH * fontScale }}>
      <Text variant="subtitle">{firstLine}</Text>
      {Boolean(secondLine) && (
        <Text variant="caption" color="secondaryText">
          {secondLine}
        </Text>
      )}
    </View>
  );
  return (
    <Touchable onPress={() => onPress(occurrence)} style={styles.row}>
      {!hasLargeText && times}
      <View style={[styles.stripe, { backgroundColor: color }]} />
      <View style={styles.texts}>
        {hasLargeText && times}
        <Text variant="title" numberOfLines={2} style={event.isCancelled && CANCELLED_STYLE}>
          {getEventTitle(event)}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="preview" color="secondaryText" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {isConflict && <ConflictBadge />}
      {event.alarms.length > 0 && !event.isCancelled && (
        <Icon icon={Notification01Icon} size={17} color="secondaryText" label={t('fields.reminder')} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 58,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
  },
  timeLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  stripe: { alignSelf: 'stretch', width: 4, marginVertical: SPACING.xs, borderRadius: RADII.full },
  texts: { flex: 1, paddingHorizontal: SPACING.sm },
});
