import { readFile } from 'node:fs/promises';

/** Returns `{file, ...inspectContent(buffer)}` for each file, or `{file, error}` for one that is refused. */
export function inspectFiles(files, inspectContent) {
  return Promise.all(
    files.map(async (file) => {
      try {
        return { file, ...(await inspectContent(await readFile(file))) };
      } catch (error) {
        return { file, error: error.message };
      }
    }),
  );
}
