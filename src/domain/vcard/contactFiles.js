import {
  createProperty,
  escapeText,
  formatProperties,
  getValue,
  parseCard,
  parseProperties,
  setValue,
  splitCards,
} from './properties';
import { readContact } from './readContact';
import { deriveUid } from '../collections/objectText';

/** Adds what a CardDAV server requires (RFC 6352, section 5.1; RFC 2426, section 1). */
function completeProperties(properties, contact, uid) {
  let result = getValue(properties, 'version')
    ? properties
    : [createProperty('VERSION', '3.0'), ...properties];
  if (!getValue(result, 'fn').trim()) result = setValue(result, 'fn', escapeText(contact.name));
  if (!getValue(result, 'n') && getValue(result, 'version') === '3.0') result = setValue(result, 'n', ';;;;');
  return contact.uid === uid ? result : setValue(result, 'uid', uid);
}

/** Returns the text of each vCard in a file, ready to upload, and the number of cards that cannot be read. */
export function splitContactFile(fileText) {
  const texts = [];
  const sourcesByUid = new Map();
  let malformedCount = 0;
  for (const card of splitCards(fileText)) {
    try {
      // PROFILE only repeats BEGIN (RFC 2426, section 2.1.3), and Radicale refuses a card that has it.
      const properties = parseCard(card).filter(({ name }) => name !== 'profile');
      const contact = readContact(properties);
      const source = card.lines.join('\n');
      // Some exporters give every card the same UID.
      const hasOwnUid = contact.uid !== null && (sourcesByUid.get(contact.uid) ?? source) === source;
      const uid = hasOwnUid ? contact.uid : deriveUid(source);
      sourcesByUid.set(uid, source);
      texts.push(formatProperties(completeProperties(properties, contact, uid)));
    } catch {
      malformedCount += 1;
    }
  }
  return { texts, malformedCount };
}

export function joinContactTexts(texts) {
  return texts.map((text) => `${text.trim().replace(/\r?\n/g, '\r\n')}\r\n`).join('');
}

export function duplicateContactText(text, uid) {
  return formatProperties(setValue(parseProperties(text), 'uid', uid));
}
