// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import * as de from './de';
import * as en from './en';
import * as ru from './ru';

/**
 * @typedef {object} DeviceLocale
 * @property {string[]} languageCodes In order of preference.
 * @property {string | null} regionCode
 * @property {boolean | null} uses24HourClock
 * @property {number | null} firstWeekday Sunday is 0.
 */

export const LANGUAGE_NAMES = { en: 'English', de: 'Deutsch', ru: 'Русский' };

export const i18n = createInstance({
  resources: { en: { ...en }, de: { ...de }, ru: { ...ru } },
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'general',
  initAsync: false,
  // React renders every value as text.
  interpolation: { escapeValue: false },
});
i18n.init();

let formatLocale = { tag: 'en', uses24HourClock: null, firstWeekday: null };

/** Returns the app's language combined with the device's region and clock settings. */
export function getFormatLocale() {
  return formatLocale;
}

/**
 * @param {string} preference 'system' or a key of LANGUAGE_NAMES.
 * @param {DeviceLocale} deviceLocale
 */
export function applyLanguage(preference, { languageCodes, regionCode, uses24HourClock, firstWeekday }) {
  const language = [preference, ...languageCodes].find((code) => code in LANGUAGE_NAMES) ?? 'en';
  formatLocale = { tag: regionCode ? `${language}-${regionCode}` : language, uses24HourClock, firstWeekday };
  if (language !== i18n.language) i18n.changeLanguage(language);
}
