import { useTranslation } from 'react-i18next';

import { applyContactName } from './messageLabels';
import { useAddressMenu } from './useAddressMenu';
import { formatByteCount, formatDateTime } from '../../i18n/formats';
import { getDisplayName } from '../../i18n/names';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { CardRow } from '../../ui/CardRow';
import { PersonAvatar } from '../../ui/ConversationAvatar';
import { Sheet } from '../../ui/overlays/Sheet';
import { useModalChoice } from '../../ui/overlays/useModalChoice';

function listAddressFields({ sender, replyTo, to, cc, bcc, deliveredTo }) {
  const recipientEmails = [...to, ...cc].map(({ email }) => email);
  const deliveryAddresses = deliveredTo
    .filter((email) => !recipientEmails.includes(email))
    .map((email) => ({ name: '', email }));
  const fields = { from: sender ? [sender] : [], replyTo, to, cc, bcc, deliveredTo: deliveryAddresses };
  return Object.entries(fields).filter(([, addresses]) => addresses.length > 0);
}

function AddressRow({ person, onPress }) {
  return (
    <CardRow
      leading={<PersonAvatar person={person} size={36} />}
      title={getDisplayName(person)}
      subtitle={person.name && person.email}
      onPress={onPress}
    />
  );
}

export function MessageDetailsSheet({ message, identityAddresses, onClose }) {
  const { t } = useTranslation('conversation');
  const openAddressMenu = useAddressMenu(message.accountId, identityAddresses);
  const { layerProps, chooseValue } = useModalChoice((address) => {
    onClose();
    if (address) openAddressMenu(address);
  });
  const { headers, date, size } = message;
  return (
    <Sheet title={t('details.title')} {...layerProps}>
      <Card>
        <CardRow
          title={headers.subject || t('details.noSubject')}
          subtitle={[formatDateTime(date), size > 0 && formatByteCount(size)].filter(Boolean).join(' · ')}
        />
      </Card>
      {listAddressFields(headers).map(([field, addresses]) => (
        <Card key={field} title={t(`details.${field}`)}>
          {addresses.map((address, index) => (
            <AddressRow
              key={index}
              person={applyContactName(message, address)}
              onPress={() => chooseValue(address)}
            />
          ))}
        </Card>
      ))}
      <Button label={t('general:done')} variant="secondary" onPress={layerProps.onClose} />
    </Sheet>
  );
}
