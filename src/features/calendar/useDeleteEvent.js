import { useTranslation } from 'react-i18next';

import { requestScope } from './requestScope';
import { deleteEvent } from '../../database/calendar/events';
import { listScopes } from '../../domain/calendar/eventEdits';
import { useDatabaseMutation } from '../runtime/queries';
import { useUndoToast } from '../sources/useObjectDeletion';

/** Returns the function that deletes the event of a result of `getEventDetails`, with Undo. */
export function useDeleteEvent(onDeleted) {
  const { t } = useTranslation('calendar');
  const showUndoToast = useUndoToast();
  const { mutate, isPending } = useDatabaseMutation(deleteEvent, {
    onSuccess(object) {
      if (object) showUndoToast(t('eventDeleted'), object);
      onDeleted();
    },
  });
  return async function requestDeletion(details) {
    const scope = details.isRecurring ? await requestScope('delete', listScopes(details)) : 'series';
    if (!scope || isPending) return;
    mutate({
      objectId: details.object.id,
      recurrenceId: details.occurrence.recurrenceId,
      scope,
      now: Date.now(),
    });
  };
}
