import { useTranslation } from 'react-i18next';

import { requestScope } from './requestScope';
import { deleteEvent } from '../../database/calendar/events';
import { saveObject } from '../../database/collections/objects';
import { listScopes } from '../../domain/calendar/eventEdits';
import { showToast } from '../../ui/overlays/overlayStore';
import { useDatabaseMutation } from '../runtime/queries';

/** Returns the function that deletes the event of a result of `getEventDetails`, with Undo. */
export function useDeleteEvent(onDeleted) {
  const { t } = useTranslation('calendar');
  const { mutate: restoreObject } = useDatabaseMutation(saveObject);
  const { mutate, isPending } = useDatabaseMutation(deleteEvent, {
    onSuccess(object) {
      showToast({ message: t('eventDeleted'), action: object && { label: t('general:undo'), onPress: () => restoreObject(object) } });
      onDeleted();
    },
  });
  return async function requestDeletion(details) {
    const scope = details.isRecurring ? await requestScope('delete', listScopes(details)) : 'series';
    if (!scope || isPending) return;
    mutate({ objectId: details.object.id, recurrenceId: details.occurrence.recurrenceId, scope, now: Date.now() });
  };
}
