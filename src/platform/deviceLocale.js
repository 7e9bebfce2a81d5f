import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';

function getFirstWeekday(languageTag, { firstWeekday }) {
  // expo-localization counts from Sunday = 1.
  if (Platform.OS !== 'web') return firstWeekday === null ? null : firstWeekday - 1;
  // On the web it passes on Intl's number, which counts from Monday = 1, and only from the obsolete accessor.
  // eslint-disable-next-line no-restricted-properties -- Hermes never reaches this line.
  const locale = new Intl.Locale(languageTag);
  const weekInfo = locale.getWeekInfo?.() ?? locale.weekInfo;
  return weekInfo ? weekInfo.firstDay % 7 : null;
}

/** @returns {import('../i18n').DeviceLocale} */
export function getDeviceLocale() {
  const locales = getLocales();
  const [calendar] = getCalendars();
  return {
    languageCodes: locales.map(({ languageCode }) => languageCode),
    regionCode: locales[0].regionCode,
    uses24HourClock: calendar.uses24hourClock,
    firstWeekday: getFirstWeekday(locales[0].languageTag, calendar),
  };
}
