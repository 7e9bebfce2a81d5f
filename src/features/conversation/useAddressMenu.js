import Copy01Icon from '@hugeicons/core-free-icons/Copy01Icon';
import PencilEdit02Icon from '@hugeicons/core-free-icons/PencilEdit02Icon';
import UserAdd01Icon from '@hugeicons/core-free-icons/UserAdd01Icon';
import UserCheck01Icon from '@hugeicons/core-free-icons/UserCheck01Icon';
import { useTranslation } from 'react-i18next';

import { findIdentity } from '../../domain/identities';
import { showMenu } from '../../ui/overlays/overlayStore';
import { useAddAlias } from '../accounts/useAliases';
import { useOpenComposer } from '../composer/useOpenComposer';
import { useAddContact } from '../contacts/useAddContact';
import { useCopyText } from '../message-content/useCopyText';

/** Returns the function that opens the menu of an address in a message of the account. */
export function useAddressMenu(accountId, identityAddresses) {
  const { t } = useTranslation('conversation');
  const openComposer = useOpenComposer();
  const copyText = useCopyText();
  const addContact = useAddContact();
  const addAlias = useAddAlias();

  return function openAddressMenu(address) {
    const items = [
      {
        label: t('details.write'),
        icon: PencilEdit02Icon,
        onPress: () => openComposer({ accountId, to: [address] }),
      },
      { label: t('details.copyAddress'), icon: Copy01Icon, onPress: () => copyText(address.email) },
      { label: t('contacts:add'), icon: UserAdd01Icon, onPress: () => addContact(address) },
      !findIdentity(address.email, identityAddresses) && {
        label: t('details.addAlias'),
        icon: UserCheck01Icon,
        onPress: () => addAlias({ accountId, address: address.email }),
      },
    ];
    showMenu({ title: address.email, items });
  };
}
