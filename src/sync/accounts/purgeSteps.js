import { deleteCredential } from './signOut';
import { deleteAccountDownloads } from '../attachments';
import { deleteAccountDraftFiles } from '../drafts/attachmentFiles';

/**
 * Each step is `(runtime, account) => Promise` and deletes what no foreign key to `accounts` reaches. The steps
 * run before the account's rows are deleted, and again after an interrupted removal.
 */
export const PURGE_STEPS = [
  deleteCredential,
  // The notifications of its mail.
  ({ mailNotifier }) => mailNotifier.requestUpdate(),
  deleteAccountDownloads,
  deleteAccountDraftFiles,
];
