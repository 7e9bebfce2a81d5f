import { listFolders, updateFolders } from '../../database/dialogue-folders/folders';
import { useDatabaseMutation, useDatabaseQuery } from '../runtime/queries';

export function useFolders() {
  return useDatabaseQuery(['dialogueFolders'], listFolders, { isPrimary: true });
}

/** The mutation's variable is a function from the stored folders to the new ones. */
export function useFolderUpdate(options) {
  return useDatabaseMutation(updateFolders, options);
}
