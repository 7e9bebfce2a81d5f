import { useTranslation } from 'react-i18next';

import { deleteObject, saveObject } from '../../database/collections/objects';
import { showToast } from '../../ui/overlays/overlayStore';
import { useDatabaseMutation } from '../runtime/queries';

/** Returns the function that shows `message` with an Undo that saves `previousObject` again. */
export function useUndoToast() {
  const { t } = useTranslation();
  const { mutate: restoreObject } = useDatabaseMutation(saveObject);
  return (message, previousObject) =>
    showToast({ message, action: { label: t('undo'), onPress: () => restoreObject(previousObject) } });
}

/** Returns the function that deletes an object by its id and offers Undo. */
export function useObjectDeletion(message, onDeleted) {
  const showUndoToast = useUndoToast();
  return useDatabaseMutation(deleteObject, {
    onSuccess(deletedObject) {
      if (deletedObject) showUndoToast(message, deletedObject);
      onDeleted?.();
    },
  }).mutate;
}
