import { listUnreadCounts } from '../../database/conversation-list/unreadCounts';
import { useDatabaseQuery } from '../runtime/queries';

/**
 * Returns a function that counts the unread Inbox messages. A filter that is null or absent matches all.
 * @returns {(filter?: {accountId?: number | null, folderId?: number | null}) => number}
 */
export function useUnreadCounter() {
  const { data: groups = [] } = useDatabaseQuery(['unreadCounts'], listUnreadCounts);
  return ({ accountId, folderId } = {}) =>
    groups
      .filter(
        (group) =>
          (!accountId || group.accountId === accountId) && (!folderId || group.folderId === folderId),
      )
      .reduce((sum, { unreadCount }) => sum + unreadCount, 0);
}
