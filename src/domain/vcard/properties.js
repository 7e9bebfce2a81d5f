/** A vCard as a list of properties that keep their source text, so that an edit rewrites only its own lines. */
import ICAL from 'ical.js';

import { splitContentLines, unfoldLine, upgradeContentLine } from './legacySyntax';

/**
 * @typedef {object} VCardProperty
 * @property {string} name In lower case, without the group.
 * @property {Record<string, string | string[]>} parameters As ical.js parses them, including `group`.
 * @property {string} head The text before the colon.
 * @property {string} value The escaped text after the colon.
 * @property {string} source The folded content line.
 */

const COMPONENT_PATTERN = /(?:\\.|[^;])*;/g;

export function escapeText(text) {
  return text.replace(/[\\;,]/g, '\\$&').replace(/\r\n?|\n/g, '\\n');
}

/** Apple and Google also escape colons and quotation marks, which RFC 6350, section 3.4, does not. */
export function unescapeText(value) {
  return value.replace(/\\([\\;,:"nN])/g, (_, character) => (/n/i.test(character) ? '\n' : character)).trim();
}

/** Returns the escaped components of a structured value, such as that of N. */
export function splitComponents(value) {
  return `${value};`.match(COMPONENT_PATTERN).map((component) => component.slice(0, -1));
}

/** @returns {VCardProperty} */
export function createProperty(head, value, source = ICAL.helpers.foldline(`${head}:${value}`)) {
  const [name, parameters] = ICAL.parse.property(`${head}:`, ICAL.design.vcard3);
  return { name, parameters, head, value, source };
}

/** Returns the content lines of each vCard in `text`. `isComplete` is false for one that has no end. */
export function splitCards(text) {
  const cards = [];
  let depth = 0;
  for (const line of splitContentLines(
    text
      .replace(/\uFEFF/g, '')
      .replace(/(END:VCARD)(BEGIN:)/gi, '$1\n$2')
      .trim(),
  )) {
    const card = cards.at(-1);
    // vCard 2.1 nests the card of an AGENT, and vCard 3.0 escapes it (RFC 2426, section 3.5.4).
    const isNested =
      depth > 1 || (depth === 1 && line === 'BEGIN:VCARD' && /^AGENT\b.*:$/i.test(card.lines.at(-1)));
    if (isNested) {
      card.lines.push(`${card.lines.pop()}${escapeText(unfoldLine(line))}\\n`);
      depth += Number(line === 'BEGIN:VCARD') - Number(line === 'END:VCARD');
    } else if (line === 'BEGIN:VCARD') {
      cards.push({ lines: [], isComplete: false });
      depth = 1;
    } else if (depth === 1 && line === 'END:VCARD') {
      card.isComplete = true;
      depth = 0;
    } else if (depth === 1) {
      card.lines.push(line);
    }
  }
  return cards;
}

/** Returns the properties of an element of `splitCards`. Throws when the card is malformed. */
export function parseCard({ lines, isComplete }) {
  if (!isComplete) throw new Error('The vCard has no END:VCARD line.');
  const isVersion21 = lines.some((line) => /^VERSION: *2\.1/i.test(line));
  return lines.flatMap((source) => {
    const line = unfoldLine(source);
    const { head, value } = upgradeContentLine(line, isVersion21) ?? {};
    if (!head) return [];
    return createProperty(head, value, `${head}:${value}` === line ? source : undefined);
  });
}

/** Returns the properties of the first vCard in `text`. */
export function parseProperties(text) {
  const [card] = splitCards(text);
  if (!card) throw new Error('The text has no BEGIN:VCARD line.');
  return parseCard(card);
}

export function formatProperties(properties) {
  return ['BEGIN:VCARD', ...properties.map(({ source }) => source), 'END:VCARD', ''].join('\r\n');
}

export function filterProperties(properties, name) {
  return properties.filter((property) => property.name === name);
}

/** Returns the escaped value of the first property `name`, or '' when there is none. */
export function getValue(properties, name) {
  return properties.find((property) => property.name === name)?.value ?? '';
}

/** Returns `properties` with a new escaped `value` for the first property `name`, which keeps its parameters. */
export function setValue(properties, name, value) {
  const [target] = filterProperties(properties, name);
  // FN is required, also for a contact without a name (RFC 6350, section 6.2.1).
  const newProperties =
    value === '' && name !== 'fn' ? [] : [createProperty(target?.head ?? name.toUpperCase(), value)];
  if (!target) return [...properties, ...newProperties];
  return properties.flatMap((property) => (property === target ? newProperties : property));
}
