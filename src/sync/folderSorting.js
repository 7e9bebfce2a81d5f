import { logFailures } from './logFailures';
import { sortNextBatch } from '../database/dialogue-folders/folders';

/**
 * Sorts conversations after a rule change, and resumes a sorting that was interrupted. Each batch is a
 * transaction whose commit requests the next one. Returns the function that stops it.
 */
export function startFolderSorting({ database }) {
  let timer = null;
  const sortBatch = logFailures('Folder sorting', () => database.write(sortNextBatch, { isBulk: true }));

  function scheduleBatch() {
    clearTimeout(timer);
    timer = setTimeout(sortBatch);
  }

  scheduleBatch();
  const unsubscribe = database.subscribe((tables) => tables.has('folder_sorting') && scheduleBatch());
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
