import { i18n } from './index';

function getErrorCode(error) {
  if (/database or disk is full/.test(error.message)) return 'storage_full';
  return error.name === 'ZodError' ? 'invalid_data' : error.code;
}

/** Returns the user's words for an error, chosen by its `code`. */
export function describeError(error) {
  const code = getErrorCode(error);
  const key = i18n.exists(`errors:${code}.title`) ? `errors:${code}` : 'errors:unknown';
  return { title: i18n.t(`${key}.title`), message: i18n.t(`${key}.message`, { cause: error.message }) };
}
