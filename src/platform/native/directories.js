/** iOS moves these directories with each app update, so no absolute URI is stored. */
import { Directory, Paths } from 'expo-file-system';

import { systemIntegration } from './systemIntegration';

/** The system neither evicts this directory nor includes it in a backup. */
const getPrivateDirectory = () => new Directory(Paths.document, 'private');

export async function preparePrivateDirectory() {
  const directory = getPrivateDirectory();
  directory.create({ idempotent: true });
  await systemIntegration?.excludeFromBackup(directory.uri);
  return directory;
}

/** Returns the directory to which a `path` of `services.files` is relative. */
export function getRootDirectory(path) {
  const [firstSegment] = path.split('/');
  if (firstSegment === 'drafts') return getPrivateDirectory();
  return firstSegment === 'backup' ? Paths.document : Paths.cache;
}
