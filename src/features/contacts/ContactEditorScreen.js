import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BirthdayCard } from './BirthdayCard';
import { EntryFields, NAME_INPUT_PROPS } from './EntryFields';
import { PhotoField } from './PhotoField';
import { useOpenContact } from './useOpenContact';
import { buildContactFormValues, createContactSchema } from '../../domain/vcard/contactForm';
import { createContactText, EMPTY_CONTACT, patchContact } from '../../domain/vcard/editContact';
import { Card } from '../../ui/Card';
import { FormTextField } from '../../ui/TextField';
import { CollectionRow } from '../sources/CollectionRow';
import { ObjectEditorPage } from '../sources/ObjectEditorPage';
import { ObjectPlaceholderPage } from '../sources/ObjectPlaceholderPage';
import { useEditedObject } from '../sources/useParsedObject';

function ContactForm({ object, fields: contact, collectionId }) {
  const { t } = useTranslation('contacts');
  const openContact = useOpenContact();
  const form = useForm({
    resolver: zodResolver(createContactSchema(contact)),
    defaultValues: buildContactFormValues(contact, collectionId),
  });
  const { control } = form;
  const { value: addressBookId, onChange: setAddressBookId } = useController({
    control,
    name: 'collectionId',
  }).field;

  return (
    <ObjectEditorPage
      kind="contact"
      object={object}
      form={form}
      createText={createContactText}
      patchText={(text, values) => patchContact(text, contact, values)}
      labels={{
        title: t(object ? 'editor.title' : 'editor.newTitle'),
        delete: t('delete'),
        deleted: t('results.deleted'),
      }}
      onCreated={openContact}
    >
      <PhotoField control={control} contact={contact} />
      <FormTextField
        control={control}
        name="name"
        label={t('fields.name')}
        autoFocus={!object}
        testID="contact-name-field"
        {...NAME_INPUT_PROPS}
      />
      <EntryFields control={control} name="emails" inputMode="email" />
      <EntryFields control={control} name="phones" inputMode="tel" />
      <EntryFields control={control} name="postalAddresses" />
      <EntryFields control={control} name="urls" inputMode="url" />
      <FormTextField
        control={control}
        name="organization"
        label={t('fields.organization')}
        {...NAME_INPUT_PROPS}
      />
      <FormTextField control={control} name="jobTitle" label={t('fields.jobTitle')} autoComplete="off" />
      <BirthdayCard control={control} />
      <FormTextField control={control} name="notes" label={t('fields.notes')} multiline />
      <Card>
        <CollectionRow
          kind="contact"
          label={t('fields.addressBook')}
          value={addressBookId}
          onChange={setAddressBookId}
        />
      </Card>
    </ObjectEditorPage>
  );
}

/** Edits the contact `contactId`, or creates one in the optional address book `collectionId`. */
export function ContactEditorScreen({ navigation, route }) {
  const { t } = useTranslation('contacts');
  const { contactId, collectionId } = route.params ?? {};
  const { edited, query } = useEditedObject('contact', contactId, EMPTY_CONTACT, collectionId);
  if (!edited) return <ObjectPlaceholderPage title={t('title')} query={query} onBack={navigation.goBack} />;
  return <ContactForm {...edited} />;
}
