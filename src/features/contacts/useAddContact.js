import { useTranslation } from 'react-i18next';

import { useOpenContact } from './useOpenContact';
import { ensureContact } from '../../database/contacts/contacts';
import { getDisplayName } from '../../i18n/names';
import { showToast } from '../../ui/overlays/overlayStore';
import { useDatabaseMutation } from '../runtime/queries';
import { useRuntime } from '../runtime/RuntimeContext';
import { usePreferredCollectionIds } from '../sources/useCollections';

/** Returns the function that saves a mail address `{name, email}` as a contact, unless a contact has it. */
export function useAddContact() {
  const { t } = useTranslation('contacts');
  const { createUuid } = useRuntime().services;
  const preferredIds = usePreferredCollectionIds('contact');
  const openContact = useOpenContact();
  const addContact = (connection, address) => ensureContact(connection, address, createUuid(), preferredIds);

  return useDatabaseMutation(addContact, {
    onSuccess: ({ contactId, isNew }, address) =>
      showToast({
        message: t(isNew ? 'results.added' : 'results.exists', { name: getDisplayName(address) }),
        action: { label: t('view'), onPress: () => openContact(contactId) },
      }),
  }).mutate;
}
