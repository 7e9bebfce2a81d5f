import { parseLinkUrl } from './links';
import { parseMailtoUrl } from '../composing/mailto';
import { isValidAddress } from '../composing/recipients';

// List servers read this command in any locale.
const DEFAULT_COMMAND = 'unsubscribe';

function createUrlMethod(kind, url) {
  const target = url && parseLinkUrl(url)?.hostname;
  return target ? { kind, url, target } : null;
}

function createMailMethod(mailtoUrl) {
  if (!mailtoUrl) return null;
  const { to, subject, text } = parseMailtoUrl(mailtoUrl);
  // The mail goes only to the one address that the confirmation shows.
  const recipient = to.find(({ email }) => isValidAddress(email));
  if (!recipient) return null;
  const mail = { to: [recipient], subject: subject || DEFAULT_COMMAND, text: text || DEFAULT_COMMAND };
  return { kind: 'mail', target: recipient.email, mail };
}

/**
 * Returns the option that takes the user the least effort. `target` is the host or address that it contacts.
 * @returns {{kind: 'oneClick' | 'mail' | 'web', target: string, url?: string, mail?: object} | null}
 */
export function chooseUnsubscribeMethod({ oneClickUrl, mailtoUrl, webUrl }) {
  return (
    createUrlMethod('oneClick', oneClickUrl) ?? createMailMethod(mailtoUrl) ?? createUrlMethod('web', webUrl)
  );
}
