/** The rules of the contact editor. Each error message is a key of the i18n catalog. */
import { z } from 'zod';

import { EMPTY_ADDRESS_PARTS } from './postalAddresses';
import { getContactTitle } from './readContact';
import { emailSchema } from '../accountForms';

export const ENTRY_LABELS = {
  emails: ['home', 'work', 'other'],
  phones: ['cell', 'home', 'work', 'fax', 'other'],
  postalAddresses: ['home', 'work', 'other'],
  urls: ['home', 'work', 'other'],
};

export function createEmptyEntry(listName) {
  return {
    value: '',
    label: '',
    ...(listName === 'postalAddresses' && { parts: { ...EMPTY_ADDRESS_PARTS } }),
  };
}

/** A list of e-mails or phones without entries gets an empty one to type into. */
export function buildContactFormValues(
  { name, organization, jobTitle, emails, phones, postalAddresses, urls, birthday, notes, photoUri },
  collectionId,
) {
  return {
    name,
    organization,
    jobTitle,
    emails: emails.length > 0 ? emails : [{ value: '', label: '' }],
    phones: phones.length > 0 ? phones : [{ value: '', label: 'cell' }],
    postalAddresses,
    urls,
    birthday,
    notes,
    photoUri,
    collectionId,
  };
}

const entrySchema = z.object({ value: z.string(), label: z.string(), source: z.string().optional() });

const postalAddressesSchema = z
  .array(entrySchema.extend({ parts: z.record(z.string(), z.string().trim()) }))
  .transform((addresses) => addresses.filter(({ parts }) => Object.values(parts).some(Boolean)));

function createEntriesSchema(valueSchema) {
  return z
    .array(entrySchema.extend({ value: valueSchema }))
    .transform((entries) => entries.filter(({ value }) => value !== ''));
}

/** An address that `storedContact` already has is accepted as it is, so that it blocks no other edit. */
export function createContactSchema(storedContact) {
  const storedEmails = new Set(storedContact.emails.map(({ value }) => value));
  const emailValueSchema = z
    .string()
    .trim()
    .transform((value) =>
      value === '' || storedEmails.has(value) ? value : emailSchema.safeParse(value).data,
    )
    .pipe(z.string('accounts:validation.email'));

  return z
    .object({
      name: z
        .string()
        .trim()
        .transform((name) => name.replace(/[ \t\n]+/g, ' ')),
      organization: z.string().trim(),
      jobTitle: z.string().trim(),
      emails: createEntriesSchema(emailValueSchema),
      phones: createEntriesSchema(z.string().trim()),
      postalAddresses: postalAddressesSchema,
      urls: createEntriesSchema(z.string().trim()),
      birthday: z.object({ year: z.number().nullable(), month: z.number(), day: z.number() }).nullable(),
      notes: z.string().trim(),
      photoUri: z.string().nullable(),
      collectionId: z.number(),
    })
    .refine((contact) => getContactTitle(contact) !== '', {
      path: ['name'],
      error: 'contacts:editor.nameRequired',
    });
}
