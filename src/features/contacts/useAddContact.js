import { useTranslation } from 'react-i18next';

import { useOpenContact } from './useOpenContact';
import { findContactId } from '../../database/contacts/contacts';
import { createContactText } from '../../domain/vcard/editContact';
import { getDisplayName } from '../../i18n/names';
import { showToast } from '../../ui/overlays/overlayStore';
import { useDatabaseMutation } from '../runtime/queries';
import { useRuntime } from '../runtime/RuntimeContext';
import { useDefaultCollectionWriter } from '../sources/useCollections';

/** Returns the function that saves a mail address `{name, email}` as a contact, unless a contact has it. */
export function useAddContact() {
  const { t } = useTranslation('contacts');
  const { createUuid } = useRuntime().services;
  const createObject = useDefaultCollectionWriter('contact');
  const openContact = useOpenContact();

  async function addContact(connection, { name, email }) {
    const existingId = await findContactId(connection, email);
    if (existingId) return { contactId: existingId, result: 'exists' };
    const text = createContactText(createUuid(), { name, emails: [{ value: email, label: '' }] });
    return { contactId: await createObject(connection, text), result: 'added' };
  }

  return useDatabaseMutation(addContact, {
    onSuccess: ({ contactId, result }, address) =>
      showToast({
        message: t(`results.${result}`, { name: getDisplayName(address) }),
        action: { label: t('view'), onPress: () => openContact(contactId) },
      }),
  }).mutate;
}
