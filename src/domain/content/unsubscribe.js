import { parseLinkUrl } from './links';

/**
 * Returns the option that takes the user the least effort, or null. `target` is the host or address that it contacts.
 * @returns {{kind: 'oneClick' | 'mail' | 'web', target: string, url?: string, mail?: object} | null}
 */
export function chooseUnsubscribeMethod({ oneClickUrl, webUrl }) {
  return createUrlMethod('oneClick', oneClickUrl) ?? createUrlMethod('web', webUrl);
}

function createUrlMethod(kind, url) {
  const target = url && parseLinkUrl(url)?.hostname;
  return target ? { kind, url, target } : null;
}
