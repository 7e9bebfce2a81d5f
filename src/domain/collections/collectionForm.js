/** The rules of the calendar and task list editor. Each error message is a key of the i18n catalog. */
import { z } from 'zod';

export const MAX_COLLECTION_NAME_LENGTH = 200;

export const collectionSchema = z.object({
  name: z
    .string()
    .transform((name) => name.replace(/[\s\p{Cc}]+/gu, ' ').trim())
    .pipe(z.string().min(1, 'sources:editor.nameRequired')),
  color: z.string(),
  sourceId: z.number().nullable(),
});

/** A vendor account holds every kind, and a DAV source those of its protocol. */
export function acceptsKind({ dav }, kind) {
  return !dav || (dav.type === 'carddav') === (kind === 'contact');
}
