import { parseLinkUrl } from '../content/links';

const MAX_LINK_COUNT = 3;
const WEB_ADDRESS_PATTERN = /https?:\/\/[^\s<>"]*[^\s<>".,;:!?)\]]/gi;

/** Returns the first URL of each host in the location, URL and notes of an event, such as that of a video call. */
export function listEventLinks({ values, url }) {
  const addresses = [values.location, url, values.notes].join('\n').match(WEB_ADDRESS_PATTERN) ?? [];
  const linksByHost = new Map();
  for (const link of addresses.map(parseLinkUrl)) {
    if (link && !linksByHost.has(link.hostname)) linksByHost.set(link.hostname, link);
  }
  return [...linksByHost.values()].slice(0, MAX_LINK_COUNT);
}
