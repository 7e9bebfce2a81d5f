import BirthdayCakeIcon from '@hugeicons/core-free-icons/BirthdayCakeIcon';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatBirthday } from './contactLabels';
import { formatBirthdayDate, LEAP_YEAR, parseBirthday } from '../../domain/vcard/birthdays';
import { Card } from '../../ui/Card';
import { CardRow } from '../../ui/CardRow';
import { DateSheet } from '../../ui/pickers/DateSheet';
import { SwitchRow } from '../../ui/SwitchRow';

/** Edits the form's `birthday`, whose year is optional. */
export function BirthdayCard({ control }) {
  const { t } = useTranslation('contacts');
  const { value: birthday, onChange } = useController({ control, name: 'birthday' }).field;
  const [pickedYear, setPickedYear] = useState(birthday?.year ?? LEAP_YEAR);
  const [isPicking, setIsPicking] = useState(false);
  const isYearUnknown = birthday?.year === null;

  function selectDate(date) {
    if (date === null) return onChange(null);
    const picked = parseBirthday(date);
    setPickedYear(picked.year);
    onChange(isYearUnknown && picked.year === pickedYear ? { ...picked, year: null } : picked);
  }

  return (
    <>
      <Card>
        <CardRow
          icon={BirthdayCakeIcon}
          title={t('fields.birthday')}
          value={birthday ? formatBirthday(birthday) : t('editor.noBirthday')}
          onPress={() => setIsPicking(true)}
          testID="birthday"
        />
        {birthday && (
          <SwitchRow
            title={t('editor.unknownYear')}
            isOn={isYearUnknown}
            onChange={(isOn) => onChange({ ...birthday, year: isOn ? null : pickedYear })}
          />
        )}
      </Card>
      <DateSheet
        title={t('fields.birthday')}
        value={birthday && formatBirthdayDate({ ...birthday, year: pickedYear })}
        onChange={selectDate}
        clearLabel={t('editor.removeBirthday')}
        isOpen={isPicking}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}
