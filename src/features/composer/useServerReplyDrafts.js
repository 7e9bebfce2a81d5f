import { getServerReplyDrafts } from '../../database/composing/serverDrafts';
import { useDatabaseQuery } from '../runtime/queries';

const NO_DRAFTS = {};

export function useServerReplyDrafts() {
  return useDatabaseQuery(['serverReplyDrafts'], getServerReplyDrafts).data ?? NO_DRAFTS;
}
