import moment from 'moment';
import { useState } from 'react';

import { DateSheet } from './DateSheet';
import { formatWeekdayDate } from '../../i18n/formats';
import { CardRow } from '../CardRow';

/** A CardRow that picks a YYYY-MM-DD date. With `emptyLabel`, the text for no date, `value` can be null. */
export function DateRow({ title, value, onChange, emptyLabel, ...rowProps }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <CardRow
        title={title}
        value={value ? formatWeekdayDate(moment(value).valueOf()) : emptyLabel}
        onPress={() => setIsOpen(true)}
        {...rowProps}
      />
      <DateSheet
        title={title}
        value={value}
        onChange={onChange}
        clearLabel={emptyLabel}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
