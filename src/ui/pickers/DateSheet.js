import moment from 'moment';

import { DatePicker } from './DatePicker';
import { Button } from '../Button';
import { Sheet } from '../overlays/Sheet';

/** Picks a day and closes. `value` is a YYYY-MM-DD date or null. `clearLabel` adds a button that picks null. */
export function DateSheet({ value, onChange, clearLabel, ...sheetProps }) {
  function selectDate(date) {
    onChange(date);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps}>
      <DatePicker
        selectedDay={value ? moment(value).valueOf() : null}
        onSelectDay={(day) => selectDate(moment(day).format(moment.HTML5_FMT.DATE))}
      />
      {Boolean(clearLabel && value) && (
        <Button variant="secondary" label={clearLabel} onPress={() => selectDate(null)} />
      )}
    </Sheet>
  );
}
