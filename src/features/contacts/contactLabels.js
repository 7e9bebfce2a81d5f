import { LEAP_YEAR } from '../../domain/vcard/birthdays';
import { STANDARD_LABELS } from '../../domain/vcard/readContact';
import { formatDate } from '../../i18n/formats';

export function translateLabel(label, t) {
  return STANDARD_LABELS.includes(label) ? t(`contacts:labels.${label}`) : label;
}

export function formatBirthday({ year, month, day }) {
  return formatDate(new Date(year ?? LEAP_YEAR, month - 1, day, 12), {
    day: 'numeric',
    month: 'long',
    year: year ? 'numeric' : undefined,
  });
}
