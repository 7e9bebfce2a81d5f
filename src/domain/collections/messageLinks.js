/** A task or an event refers to its message by a mid: URL (RFC 2392), which is valid on every device. */

export function createMessageUrl({ lookupKey }) {
  return `mid:${encodeURIComponent(lookupKey).replaceAll('%40', '@')}`;
}

/** Returns the lookup key of the message that `url` refers to, or null for any other URL. */
export function parseMessageUrl(url) {
  if (!/^mid:/i.test(url)) return null;
  try {
    return decodeURIComponent(url.slice('mid:'.length));
  } catch {
    return null;
  }
}
