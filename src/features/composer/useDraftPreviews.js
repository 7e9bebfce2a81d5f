import { getDraftPreviews } from '../../database/composing/drafts';
import { useDatabaseQuery } from '../runtime/queries';

const NO_PREVIEWS = {};

/** Returns the text of each conversation's draft by conversation id. */
export function useDraftPreviews() {
  return useDatabaseQuery(['draftPreviews'], getDraftPreviews).data ?? NO_PREVIEWS;
}
