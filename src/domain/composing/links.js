import { isValidAddress } from './recipients';

/** Completes a link as people type it, such as "example.org/menu". Returns null when `text` is no link. */
export function normalizeLinkUrl(text) {
  const url = text.trim();
  if (/^(?:https?:\/\/|mailto:|tel:)\S+$/i.test(url)) return url;
  if (isValidAddress(url)) return `mailto:${url}`;
  return /^[^\s/:@.]+(?:\.[^\s/:@.]+)+(?::\d+)?(?:[/?#]\S*)?$/.test(url) ? `https://${url}` : null;
}
