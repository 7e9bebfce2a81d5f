import { z } from 'zod';

import { createMessageUrl } from '../collections/messageLinks';
import { stripSubjectPrefixes } from '../subjects';

export const EMPTY_TASK = { title: '', notes: '', due: null, url: '' };

export function buildTaskFromMessage(message) {
  const subject = stripSubjectPrefixes(message.headers.subject);
  return {
    title: subject || message.snippet,
    notes: subject && message.snippet,
    url: createMessageUrl(message),
  };
}

/** Each error message is a key of the i18n catalog. Values are not normalized, so an untouched field stays unchanged. */
export const taskSchema = z.object({
  title: z.string().regex(/\S/, 'tasks:editor.titleRequired'),
  notes: z.string(),
  dueDate: z.string().nullable(),
  collectionId: z.number(),
});
