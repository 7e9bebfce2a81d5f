import UserAdd01Icon from '@hugeicons/core-free-icons/UserAdd01Icon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getDisplayName } from '../../i18n/names';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { CardRow } from '../../ui/CardRow';
import { PersonAvatar } from '../../ui/ConversationAvatar';
import { IconButton } from '../../ui/IconButton';
import { SIZES } from '../../ui/tokens';
import { useAddContact } from '../contacts/useAddContact';
import { useOpenContact } from '../contacts/useOpenContact';

const COLLAPSED_ROW_COUNT = 6;

/** Each of `people` opens their contact, or can be added as one. */
export function ParticipantsCard({ people }) {
  const { t } = useTranslation('contacts');
  const addContact = useAddContact();
  const openContact = useOpenContact();
  const [rowCount, setRowCount] = useState(COLLAPSED_ROW_COUNT);

  function renderRow(person) {
    const { email, name, contactId } = person;
    const addButton = (
      <IconButton
        icon={UserAdd01Icon}
        label={t('addNamed', { name: getDisplayName(person) })}
        color="accentText"
        fill="selected"
        size={SIZES.touchTarget}
        iconSize={20}
        onPress={() => addContact(person)}
      />
    );
    const action = contactId ? { onPress: () => openContact(contactId) } : { trailing: addButton };
    return (
      <CardRow
        key={email}
        leading={<PersonAvatar person={person} size={36} />}
        title={getDisplayName(person)}
        subtitle={name && email}
        subtitleLineCount={1}
        {...action}
      />
    );
  }

  return (
    <Card title={t('details.people')}>
      {people.slice(0, rowCount).map(renderRow)}
      {people.length > rowCount && (
        <Button variant="plain" label={t('details.showMore')} onPress={() => setRowCount(rowCount * 10)} />
      )}
    </Card>
  );
}
