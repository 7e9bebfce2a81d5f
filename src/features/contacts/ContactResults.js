import { ContactRow } from './ContactRow';
import { useOpenContact } from './useOpenContact';

/** The rows of `contacts` among the results of a mail search. */
export function ContactResults({ contacts }) {
  const openContact = useOpenContact();
  return contacts.map((contact) => <ContactRow key={contact.id} contact={contact} onOpen={openContact} />);
}
