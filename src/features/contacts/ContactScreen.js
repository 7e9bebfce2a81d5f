import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import PencilEdit01Icon from '@hugeicons/core-free-icons/PencilEdit01Icon';
import Share08Icon from '@hugeicons/core-free-icons/Share08Icon';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactButtons } from './ContactButtons';
import { ContactCards } from './ContactCards';
import { PROFILE_AVATAR_SIZE, ProfileHeading } from './ProfileHeading';
import { buildContactListing } from '../../domain/vcard/contactListing';
import { shareObjects } from '../../sync/collections/objectFiles';
import { Avatar } from '../../ui/Avatar';
import { Card } from '../../ui/Card';
import { CardRow } from '../../ui/CardRow';
import { HeaderButton } from '../../ui/Header';
import { Page } from '../../ui/Page';
import { useRuntime } from '../runtime/RuntimeContext';
import { getCollectionName } from '../sources/collectionLabels';
import { ObjectPlaceholderPage } from '../sources/ObjectPlaceholderPage';
import { ObjectSyncNotice } from '../sources/ObjectSyncNotice';
import { useObjectDeletion } from '../sources/useObjectDeletion';
import { useParsedObject } from '../sources/useParsedObject';

function ContactDetails({ object, collection, fields: contact, onBack }) {
  const { t } = useTranslation('contacts');
  const navigation = useNavigation();
  const runtime = useRuntime();
  const { title, email } = buildContactListing(contact);
  const displayTitle = title || t('unnamed');
  const { isReadOnly } = collection;
  const deleteContact = useObjectDeletion(t('results.deleted'));
  const { mutate: shareContact } = useMutation({
    mutationFn: () => shareObjects(runtime, 'contact', displayTitle, [object.text]),
  });

  const editButton = !isReadOnly && (
    <HeaderButton
      icon={PencilEdit01Icon}
      label={t('general:edit')}
      onPress={() => navigation.navigate('ContactEditor', { contactId: object.id })}
      testID="edit-contact"
    />
  );
  const location = [
    getCollectionName(collection, t),
    collection.sourceName,
    isReadOnly && t('sources:readOnly'),
  ];
  return (
    <Page title={t('title')} onBack={onBack} actions={editButton}>
      <ObjectSyncNotice object={object} />
      <ProfileHeading
        avatar={
          <Avatar name={title} seed={email ?? title} photoUri={contact.photoUri} size={PROFILE_AVATAR_SIZE} />
        }
        title={displayTitle}
        subtitle={[contact.jobTitle, contact.organization]
          .filter((text) => text && text !== title)
          .join(' · ')}
      />
      <ContactButtons contactId={object.id} contact={contact} />
      <ContactCards contact={contact} />
      <Card footnote={location.filter(Boolean).join(' · ')}>
        <CardRow icon={Share08Icon} title={t('share')} trailing={null} onPress={() => shareContact()} />
        {!isReadOnly && (
          <CardRow
            isDestructive
            icon={Delete02Icon}
            title={t('delete')}
            onPress={() => deleteContact(object.id)}
          />
        )}
      </Card>
    </Page>
  );
}

/** `onDeleted` is called when the contact no longer exists, whoever deleted it. */
export function ContactPage({ contactId, onBack, onDeleted }) {
  const { t } = useTranslation('contacts');
  const query = useParsedObject('contact', contactId);
  const shouldClose = useIsFocused() && query.data === null;
  useEffect(() => {
    if (shouldClose) onDeleted();
  }, [shouldClose, onDeleted]);

  if (!query.data) return <ObjectPlaceholderPage title={t('title')} query={query} onBack={onBack} />;
  return <ContactDetails {...query.data} onBack={onBack} />;
}

export function ContactScreen({ navigation, route }) {
  return (
    <ContactPage
      contactId={route.params.contactId}
      onBack={navigation.goBack}
      onDeleted={navigation.goBack}
    />
  );
}
