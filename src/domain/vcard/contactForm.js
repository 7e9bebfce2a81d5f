/** The rules of the contact editor. Each error message is a key of the i18n catalog. */
import { z } from 'zod';

import { getContactTitle } from './readContact';
import { emailSchema } from '../accountForms';

export const ENTRY_LABELS = {
  emails: ['home', 'work', 'other'],
  phones: ['cell', 'home', 'work', 'fax', 'other'],
};

/** A list without entries gets an empty one to type into. */
export function buildContactFormValues(
  { name, organization, jobTitle, emails, phones, notes },
  collectionId,
) {
  return {
    name,
    organization,
    jobTitle,
    emails: emails.length > 0 ? emails : [{ value: '', label: '' }],
    phones: phones.length > 0 ? phones : [{ value: '', label: 'cell' }],
    notes,
    collectionId,
  };
}

function createEntriesSchema(valueSchema) {
  return z
    .array(z.object({ value: valueSchema, label: z.string(), source: z.string().optional() }))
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
      notes: z.string().trim(),
      collectionId: z.number(),
    })
    .refine((contact) => getContactTitle(contact) !== '', {
      path: ['name'],
      error: 'contacts:editor.nameRequired',
    });
}
