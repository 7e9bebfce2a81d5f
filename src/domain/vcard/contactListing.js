import { getContactTitle } from './readContact';
import { buildSearchText } from '../collections/searchText';
import { foldText } from '../search/words';

const OTHER_SECTION = '#';
const LAST_SORT_PREFIX = '\uFFFD';

/** Returns how a contact appears in the list. Titles that start with a letter of no alphabet come last. */
export function buildContactListing(contact) {
  const title = getContactTitle(contact);
  const [emails, phones] = [contact.emails, contact.phones].map((entries) =>
    entries.map(({ value }) => value),
  );
  const foldedTitle = foldText(title).replace(/^[^\p{L}\p{N}]+/u, '');
  const initial = foldedTitle.match(/^\p{Ll}/u)?.[0];
  return {
    title,
    subtitle:
      [contact.organization, ...emails, ...phones].find((text) => text !== '' && text !== title) ?? '',
    email: emails[0]?.toLowerCase() ?? null,
    section: initial?.toUpperCase() ?? OTHER_SECTION,
    sortKey: initial ? foldedTitle : LAST_SORT_PREFIX + foldedTitle,
    searchText: buildSearchText([
      contact.name,
      contact.organization,
      contact.jobTitle,
      ...emails,
      ...phones.map((phone) => phone.replace(/\D/g, '')),
    ]),
  };
}

/** Returns the addresses under which mail finds a contact. A name that only repeats an address is left out. */
export function listMailNames({ name, organization, emails }) {
  const addresses = emails.map(({ value }) => value.toLowerCase());
  const mailName = addresses.includes(name.toLowerCase()) ? '' : name || organization;
  return addresses.map((email) => ({
    email,
    name: mailName,
    searchText: buildSearchText([mailName, email]),
  }));
}
