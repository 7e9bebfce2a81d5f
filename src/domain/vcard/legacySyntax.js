/** Rewrites the syntax of vCard 2.1, which ical.js and CardDAV servers refuse, as that of vCard 3.0. */
import { TextDecoder } from '@exodus/bytes/encoding.js';

const HEAD_PATTERN = /^[\w.-]+ *(?:;(?:"[^"]*"|[^":\r\n])*)?:/;
const PARAMETER_PATTERN = /(?:"[^"]*"|[^";])+/g;
const QUOTED_PRINTABLE_HEAD_PATTERN = /^[^:]*[;=] *QUOTED-PRINTABLE *[;:]/i;
const BASE64_HEAD_PATTERN = /^[^:]*[;=](BASE64|B)[;:]/i;
const TRANSFER_PARAMETER_PATTERN = /^(CHARSET=.*|(ENCODING=)?(QUOTED-PRINTABLE|7BIT|8BIT)|)$/i;

export function unfoldLine(line) {
  return line.replace(/\r\n[ \t]/g, '');
}

/** Returns the content lines of `text`. Each keeps its standard folding, with CRLF. */
export function splitContentLines(text) {
  const lines = [];
  let parts = null;
  for (const line of text.split(/\r*\n|\r/)) {
    const hasSoftBreak =
      parts?.at(-1).trimEnd().endsWith('=') && QUOTED_PRINTABLE_HEAD_PATTERN.test(parts[0]);
    if (/^(BEGIN|END): *VCARD\s*$/i.test(line)) {
      lines.push([line.replace(/\s/g, '').toUpperCase()]);
      parts = null;
    } else if (hasSoftBreak) {
      parts.push(parts.pop().trimEnd().slice(0, -1), line);
    } else if (/^[ \t]/.test(line)) {
      parts?.push(`\r\n${line}`);
    } else if (/^[\w.-]+ *[;:]/.test(line)) {
      parts = [line];
      lines.push(parts);
    } else if (line !== '') {
      // Some exporters leave base64 lines unindented, or the line breaks of a note unescaped.
      parts?.push(BASE64_HEAD_PATTERN.test(parts[0]) ? `\r\n ${line}` : `\\n${line}`);
    }
  }
  return lines.map((lineParts) => lineParts.join(''));
}

function decodeQuotedPrintable(value, charset) {
  const decoder = new TextDecoder(charset);
  return value.replace(/[\0-\x7F]+/g, (asciiText) => {
    const octets = asciiText.replace(/=([\dA-F]{2})/gi, (_, hex) => String.fromCharCode(parseInt(hex, 16)));
    return decoder.decode(Uint8Array.from(octets, (octet) => octet.charCodeAt(0)));
  });
}

function upgradeParameter(parameter) {
  if (/^(ENCODING=)?BASE64$/i.test(parameter)) return 'ENCODING=b';
  if (/^VALUE=URL$/i.test(parameter)) return 'VALUE=uri';
  return parameter.includes('=') ? parameter : `TYPE=${parameter}`;
}

/**
 * Splits an unfolded content line into the `head` before the colon and the escaped `value`, both in the syntax of
 * vCard 3.0 and later. Returns null when `line` is not a property.
 */
export function upgradeContentLine(line, isVersion21) {
  const [headWithColon] = HEAD_PATTERN.exec(line) ?? [];
  if (!headWithColon) return null;
  const [name, ...parameters] = headWithColon
    .slice(0, -1)
    .match(PARAMETER_PATTERN)
    .map((part) => part.trim());
  const keptParameters = parameters
    .filter((parameter) => !TRANSFER_PARAMETER_PATTERN.test(parameter))
    .map(upgradeParameter);

  let value = line.slice(headWithColon.length);
  if (QUOTED_PRINTABLE_HEAD_PATTERN.test(headWithColon)) {
    value = decodeQuotedPrintable(value, findDeclaredCharset(headWithColon));
  }
  // In vCard 2.1 a comma is literal, and so is a backslash unless it precedes a semicolon.
  if (isVersion21 && !/^(URL|GEO|PHOTO|LOGO|CATEGORIES)$/i.test(name)) {
    value = value.replace(/\\[;,n]|[\\,]/g, (match) => (match.length === 1 ? `\\${match}` : match));
  }
  if (keptParameters.includes('ENCODING=b')) value = value.replace(/\s/g, '');
  if (isVersion21 && /^VERSION$/i.test(name)) value = '3.0';
  return { head: [name, ...keptParameters].join(';'), value: value.replace(/\r\n?|\n/g, '\\n') };
}

/** Returns the first CHARSET parameter in `text` that is not UTF-8, or else UTF-8. */
export function findDeclaredCharset(text) {
  return /; *CHARSET="?(?!utf-?8)([\w-]+)/i.exec(text)?.[1] ?? 'utf-8';
}
