import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getCollectionName } from './collectionLabels';
import { listCollections } from '../../database/collections/collections';
import { exportCollection, importIntoCollection, readObjectFile } from '../../sync/collections/objectFiles';
import { requestChoice, showNotice, showToast } from '../../ui/overlays/overlayStore';
import { useRuntime } from '../runtime/RuntimeContext';

/** Resolves with the id of the collection that the user chooses for `count` objects, or with null. */
async function chooseDestination(database, kind, count, t) {
  const collections = await database.read((connection) => listCollections(connection, kind));
  return requestChoice({
    title: t(`import.titles.${kind}`, { count }),
    message: t('import.destination'),
    actions: collections
      .filter(({ isReadOnly }) => !isReadOnly)
      .map((collection) => ({
        label: [getCollectionName(collection, t), collection.sourceName].filter(Boolean).join(' · '),
        value: collection.id,
        variant: 'secondary',
      })),
  });
}

function reportImport({ addedCount, existingCount, unreadableCount }, t) {
  const title = t('import.added', { count: addedCount });
  const remarks = [
    existingCount > 0 && t('import.existing', { count: existingCount }),
    unreadableCount > 0 && t('counts.malformed', { count: unreadableCount }),
  ].filter(Boolean);
  if (unreadableCount > 0) showNotice({ title, message: remarks.join('\n') });
  showToast({ message: [title, ...remarks].join(' · ') });
}

/** Returns the function that picks and imports a file in the format of the given kind. */
export function useFileImport() {
  const { t } = useTranslation('sources');
  const runtime = useRuntime();

  async function importFile(formatKind) {
    // Android gives these files many different MIME types, so the picker has no filter.
    const [file] = await runtime.services.files.pickFiles({ multiple: false });
    if (!file) return;
    const { objectsByKind, unreadableCount } = await readObjectFile(runtime, file, formatKind);
    const imports = [];
    for (const [kind, objects] of objectsByKind) {
      const collectionId = await chooseDestination(runtime.database, kind, objects.length, t);
      if (collectionId === null) return;
      imports.push({ collectionId, objects });
    }

    showToast({ message: t('import.running') });
    const counts = { addedCount: 0, existingCount: 0, unreadableCount };
    for (const { collectionId, objects } of imports) {
      const addedCount = await importIntoCollection(runtime, collectionId, objects);
      counts.addedCount += addedCount;
      counts.existingCount += objects.length - addedCount;
    }
    reportImport(counts, t);
  }

  return useMutation({ mutationFn: importFile }).mutate;
}

/** Returns the function that shares a collection as one file. */
export function useCollectionExport() {
  const { t } = useTranslation('sources');
  const runtime = useRuntime();
  return useMutation({
    mutationFn: (collection) =>
      exportCollection(runtime, collection, collection.name || t(`kinds.${collection.kinds[0]}`)),
  }).mutate;
}
