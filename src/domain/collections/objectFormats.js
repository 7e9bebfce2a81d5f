import { getBOMEncoding, legacyHookDecode, normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';

import { deriveUid } from './objectText';
import { duplicateCalendarObject, joinCalendarObjects, splitCalendarFile } from '../icalendar/objects';
import { duplicateContactText, joinContactTexts, splitContactFile } from '../vcard/contactFiles';
import { findDeclaredCharset } from '../vcard/legacySyntax';

export const MAX_IMPORT_BYTE_COUNT = 50 * 1024 * 1024;

/** `code` is a key of the `errors` catalog. */
export class ObjectFileError extends Error {
  constructor(code, message) {
    super(message);
    this.code = code;
  }
}

/** Some exporters fold a line between the octets of one UTF-8 character (RFC 6350, section 3.2). */
function rejoinSplitCharacters(bytes) {
  return latin1fromString(latin1toString(bytes).replace(/\r?\n[ \t](?=[\x80-\xBF])/g, ''));
}

/** Reads UTF-8, or the encoding that a byte order mark or a CHARSET parameter of vCard 2.1 declares. */
export function decodeObjectFile(bytes) {
  if (getBOMEncoding(bytes)?.startsWith('utf-16')) return legacyHookDecode(bytes);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(rejoinSplitCharacters(bytes));
  } catch {
    const encoding = normalizeEncoding(findDeclaredCharset(legacyHookDecode(bytes)));
    if (encoding && encoding !== 'utf-8') return legacyHookDecode(bytes, encoding);
    throw new ObjectFileError(
      'import_encoding',
      'The file is not UTF-8 and declares no other known charset.',
    );
  }
}

const VCARD_FORMAT = {
  extension: '.vcf',
  mime: 'text/vcard',
  joinTexts: joinContactTexts,
  duplicateText: duplicateContactText,
  splitFile(fileText) {
    const result = splitContactFile(fileText);
    if (result.texts.length > 0) return result;
    throw result.malformedCount > 0
      ? new ObjectFileError('contacts_malformed', 'Every vCard in the file is cut off or malformed.')
      : new ObjectFileError('contacts_missing', 'The file has no BEGIN:VCARD line.');
  },
};

const ICALENDAR_FORMAT = {
  extension: '.ics',
  mime: 'text/calendar',
  joinTexts: joinCalendarObjects,
  duplicateText: duplicateCalendarObject,
  splitFile(fileText) {
    let fileUid;
    let uidCount = 0;
    const { objects, errors } = splitCalendarFile(fileText, () => {
      fileUid ??= deriveUid(fileText);
      uidCount += 1;
      return `${fileUid}-${uidCount}`;
    });
    return { texts: objects.map(({ text }) => text), malformedCount: errors.length };
  },
};

/** Returns how objects of `kind` are named, copied, and split from and joined into a file. */
export function getObjectFormat(kind) {
  return kind === 'contact' ? VCARD_FORMAT : ICALENDAR_FORMAT;
}
