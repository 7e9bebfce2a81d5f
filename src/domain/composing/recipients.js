import emailAddresses from 'email-addresses';

/** @typedef {{name: string, email: string}} Recipient `email` is the typed text when that is no address. */

export const RECIPIENT_FIELDS = ['to', 'cc', 'bcc'];

const MAX_ADDRESS_LENGTH = 254;
const MAX_ENTRY_LENGTH = 1000;
// The parser's time grows with the square of the nesting depth of comments.
const MAX_COMMENT_COUNT = 4;
const PLAIN_ADDRESS_PATTERN = /^[\w+-]+(?:\.[\w+-]+)*@[^@]+$/;
const DOMAIN_PATTERN =
  /^(?:[\p{L}\p{N}](?:[\p{L}\p{M}\p{N}-]*[\p{L}\p{M}\p{N}])?\.)+[\p{L}\p{M}\p{N}-]{2,}$/u;
// An entry ends at a separator that is outside quotes and parentheses.
const ENTRY_PATTERN = /(?:"(?:[^"\\\r\n]|\\.)*"|\([^()\r\n]*\)|[^,;，；、\r\n\t])+/g;
// Address books and chat apps wrap copied addresses in zero-width and direction marks.
const INVISIBLE_PATTERN = /[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;

function parseMailbox(input) {
  if (input.length > MAX_ENTRY_LENGTH || input.match(/\(/g)?.length > MAX_COMMENT_COUNT) return null;
  const mailbox = emailAddresses.parseOneAddress({ input, rfc6532: true, atInDisplayName: true });
  if (mailbox?.type !== 'mailbox') return null;
  return { name: mailbox.name ?? '', email: mailbox.address.toLowerCase() };
}

export function isValidAddress(email) {
  return (
    email.length <= MAX_ADDRESS_LENGTH &&
    !/\s/.test(email) &&
    DOMAIN_PATTERN.test(email.slice(email.lastIndexOf('@') + 1)) &&
    // Every chip is checked on each keystroke, so the usual form skips the parser.
    (PLAIN_ADDRESS_PATTERN.test(email) || parseMailbox(email)?.email === email.toLowerCase())
  );
}

/** Splits an entry that has several addresses with only spaces between them. */
function splitAfterAddresses(entry) {
  const words = entry.match(/(?:"(?:[^"\\]|\\.)*"|<[^<>]*>|\([^()]*\)|\S)+/g) ?? [];
  const parts = [];
  words.forEach((word, index) => {
    const previous = words[index - 1];
    const isAfterAddress = previous?.includes('@') && !/[")]$/.test(previous);
    if (index === 0 || (isAfterAddress && !word.startsWith('('))) parts.push(word);
    else parts.push(`${parts.pop()} ${word}`);
  });
  return parts;
}

/** Outlook separates recipients with semicolons, and writes "Last, First" without quotes. */
function quoteInvertedNames(text) {
  if (!text.includes(';')) return text;
  return text.replace(
    /(^|;)([^@;,"<]+,[^@;,"<\n]+)</g,
    (_, separator, name) => `${separator}"${name.trim()}" <`,
  );
}

function parseEntry(entry) {
  const input = entry.replace(/\bmailto:/i, '').replace(/\.$/, '');
  const mailbox = parseMailbox(input);
  return mailbox && isValidAddress(mailbox.email) ? mailbox : { name: '', email: entry };
}

export function mergeRecipients(...lists) {
  const recipientsByEmail = new Map();
  for (const recipient of lists.flat()) {
    if (!recipientsByEmail.has(recipient.email)) recipientsByEmail.set(recipient.email, recipient);
  }
  return [...recipientsByEmail.values()];
}

/**
 * Reads a typed or pasted list. Text that is no address is kept as an invalid recipient.
 * @returns {Recipient[]}
 */
export function parseRecipients(text) {
  const normalizedText = text.replace(INVISIBLE_PATTERN, '').replace(/[“”„]/g, '"');
  const entries = quoteInvertedNames(normalizedText).match(ENTRY_PATTERN) ?? [];
  return mergeRecipients(entries.flatMap(splitAfterAddresses).map(parseEntry));
}

/** Returns true when `text` ends with a separator that completes a recipient. */
export function endsWithSeparator(text) {
  const hasOpenQuote = (text.match(/["“”„]/g) ?? []).length % 2 === 1;
  if (hasOpenQuote) return false;
  return /[,;，；、\n]\s*$/.test(text) || (text.endsWith(' ') && isValidAddress(text.trim()));
}

export function listRecipients(fields) {
  return RECIPIENT_FIELDS.flatMap((field) => fields[field]);
}
