import { listAllDrafts } from '../../database/composing/serverDrafts';
import { useDatabaseQuery } from '../runtime/queries';

export function useDraftList() {
  return useDatabaseQuery(['draftList'], listAllDrafts);
}
