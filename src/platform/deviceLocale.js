import { getCalendars, getLocales } from 'expo-localization';

/** @returns {import('../i18n').DeviceLocale} */
export function getDeviceLocale() {
  const locales = getLocales();
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  return {
    languageCodes: locales.map(({ languageCode }) => languageCode),
    regionCode: locales[0].regionCode,
    uses24HourClock: uses24hourClock,
    // expo-localization counts from Sunday = 1.
    firstWeekday: firstWeekday === null ? null : firstWeekday - 1,
  };
}
