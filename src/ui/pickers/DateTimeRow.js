import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateSheet } from './DateSheet';
import { TimeSheet } from './TimeSheet';
import { formatTime, formatWeekdayDate } from '../../i18n/formats';
import { Button } from '../Button';
import { Text } from '../Text';
import { SPACING } from '../tokens';

/** A row of a Card that picks the day and, if it `hasTime`, the time of the instant `value`. */
export function DateTimeRow({ title, value, onChange, hasTime = true, error }) {
  const { t } = useTranslation('calendar');
  const [openSheet, setOpenSheet] = useState(null);
  const sheetProps = { title, onClose: () => setOpenSheet(null) };
  const labels = { date: formatWeekdayDate(value), ...(hasTime && { time: formatTime(value) }) };

  function changeDate(date) {
    onChange(moment(`${date}T${moment(value).format(moment.HTML5_FMT.TIME)}`).valueOf());
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Text style={styles.title}>{title}</Text>
        {Object.entries(labels).map(([part, label]) => (
          <Button
            key={part}
            label={label}
            aria-label={t(`picker.${part}`, { title, value: label })}
            variant={error ? 'dangerSecondary' : 'secondary'}
            isCompact
            onPress={() => setOpenSheet(part)}
            style={styles.button}
          />
        ))}
      </View>
      {Boolean(error) && (
        <Text variant="caption" color="dangerText" role="alert">
          {error}
        </Text>
      )}
      <DateSheet
        value={moment(value).format(moment.HTML5_FMT.DATE)}
        onChange={changeDate}
        isOpen={openSheet === 'date'}
        {...sheetProps}
      />
      <TimeSheet value={value} onChange={onChange} isOpen={openSheet === 'time'} {...sheetProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6, paddingHorizontal: 14, paddingVertical: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  title: { flexGrow: 1 },
  button: { paddingHorizontal: 14 },
});
