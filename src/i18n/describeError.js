import { i18n } from './index';

/** Returns the user's words for an error, chosen by its `code`. */
export function describeError(error) {
  const code = /database or disk is full/.test(error.message) ? 'storage_full' : error.code;
  const key = i18n.exists(`errors:${code}.title`) ? `errors:${code}` : 'errors:unknown';
  return { title: i18n.t(`${key}.title`), message: i18n.t(`${key}.message`, { cause: error.message }) };
}
