import { inspectFiles } from './files';
import { decodeObjectFile, getObjectFormat } from '../../src/domain/collections/objectFormats';
import { parseContact } from '../../src/domain/vcard/readContact';

const listValues = (entries) => entries.map(({ value }) => value);

export function inspectContacts(files) {
  return inspectFiles(files, (bytes) => {
    const { texts, malformedCount } = getObjectFormat('contact').splitFile(decodeObjectFile(bytes));
    const contacts = texts
      .map(parseContact)
      .map(({ name, emails, phones }) => ({ name, emails: listValues(emails), phones: listValues(phones) }));
    return malformedCount > 0 ? { contacts, malformedCount } : { contacts };
  });
}
