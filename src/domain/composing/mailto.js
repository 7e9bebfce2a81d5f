import { parseRecipients } from './recipients';

export function isMailtoUrl(url) {
  return /^mailto:/i.test(url);
}

/** Reads an RFC 6068 URL. Section 3 lets a client ignore other header fields, and "attach" is never safe. */
export function parseMailtoUrl(url) {
  const [, addresses, query] = /^mailto:\/*([^?]*)\??(.*)$/is.exec(url.trim());
  // RFC 6068 section 5: "+" is a plus sign and not a space, unlike in a form.
  const encodedFields = `to=${addresses.replaceAll('&', '%26')}&${query}`.replaceAll('+', '%2B');
  const fields = [...new URLSearchParams(encodedFields)];
  const getValues = (name) => fields.filter(([key]) => key.toLowerCase() === name).map(([, value]) => value);
  const getRecipients = (name) => parseRecipients(getValues(name).join(','));
  return {
    to: getRecipients('to'),
    cc: getRecipients('cc'),
    bcc: getRecipients('bcc'),
    subject: (getValues('subject')[0] ?? '').replace(/[\r\n]+/g, ' '),
    text: getValues('body').join('\n'),
  };
}
