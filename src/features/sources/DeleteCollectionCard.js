import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { countObjectsByKind } from '../../database/collections/collectionEditor';
import { deleteCollection } from '../../sync/collections/collectionEdits';
import { Card } from '../../ui/Card';
import { CardRow } from '../../ui/CardRow';
import { requestConfirmation, showToast } from '../../ui/overlays/overlayStore';
import { useRuntime } from '../runtime/RuntimeContext';

/** A CalDAV collection can hold both events and tasks, so the message names every kind in `counts`. */
function describeDeletion({ isLocal }, counts, t) {
  const contents = counts
    .map(({ kind, count }) => t([`counts.${kind}`, 'counts.entry'], { count }))
    .join(', ');
  return [
    contents ? t('editor.contents', { contents }) : t('editor.noContents'),
    t(isLocal ? 'editor.localDeletion' : 'editor.serverDeletion'),
  ].join(' ');
}

export function DeleteCollectionCard({ kind, collection, onDeleted }) {
  const { t } = useTranslation('sources');
  const runtime = useRuntime();
  const { id, name } = collection;
  const label = t(`editor.delete.${kind}`);

  async function deleteAfterConfirmation() {
    const counts = await runtime.database.read((connection) => countObjectsByKind(connection, id));
    const isConfirmed = await requestConfirmation({
      title: t('editor.deleteTitle', { name }),
      message: describeDeletion(collection, counts, t),
      confirmLabel: label,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteCollection(runtime, collection);
    showToast({ message: t('editor.deleted', { name }) });
    onDeleted();
  }

  const { mutate: requestDeletion, isPending } = useMutation({ mutationFn: deleteAfterConfirmation });
  return (
    <Card>
      <CardRow
        isDestructive
        icon={Delete02Icon}
        title={label}
        disabled={isPending}
        onPress={() => requestDeletion()}
        testID="delete-collection"
      />
    </Card>
  );
}
