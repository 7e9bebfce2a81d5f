import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { saveEvent } from '../../../database/calendar/events';
import { listScopes } from '../../../domain/calendar/eventEdits';
import { eventValuesSchema, pickChangedValues } from '../../../domain/calendar/eventValues';
import { formatWeekdayDate } from '../../../i18n/formats';
import { showToast } from '../../../ui/overlays/overlayStore';
import { useDiscardConfirmation } from '../../../ui/useDiscardConfirmation';
import { useShortcuts } from '../../../ui/useShortcuts';
import { useNotificationPermission } from '../../notifications/useNotificationPermission';
import { useDatabaseMutation } from '../../runtime/queries';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useDefaultCollectionId } from '../../sources/useCollections';
import { requestScope } from '../requestScope';

/** `details` is the result of `getEventDetails`, or undefined for a new event, which gets `url`. */
export function useEventForm({ initialValues, details, url }) {
  const { t } = useTranslation('calendar');
  const { services } = useRuntime();
  const [, rememberCalendarId] = useDefaultCollectionId('event');
  const { permission, requestPermission } = useNotificationPermission();
  const { control, formState, handleSubmit, setValue, trigger } = useForm({
    defaultValues: initialValues,
    resolver: zodResolver(eventValuesSchema),
  });
  const values = useWatch({ control });
  const changes = pickChangedValues(initialValues, values);
  const hasChanges = Object.keys(changes).length > 0;
  const closeEditor = useDiscardConfirmation(hasChanges);
  const writeEvent = (connection, edit) =>
    saveEvent(connection, { ...edit, uid: services.createUuid(), now: Date.now() });
  const mutation = useDatabaseMutation(writeEvent, {
    onSuccess() {
      if (!details) rememberCalendarId(values.collectionId);
      // An event made from a message returns to the conversation, where nothing else shows the result.
      if (url) showToast({ message: t('eventSaved', { date: formatWeekdayDate(values.start) }) });
      closeEditor();
    },
  });

  async function saveValues() {
    const scopes = details ? listScopes(details, changes) : ['series'];
    const scope = details?.isRecurring && hasChanges ? await requestScope('save', scopes) : scopes[0];
    if (scope === null) return;
    if (values.reminderMinutes !== null && permission === 'undetermined') requestPermission();
    const target = details && { objectId: details.object.id, recurrenceId: details.occurrence.recurrenceId };
    mutation.mutate({ target, scope, values, changes, url });
  }

  function updateValues(newValues) {
    Object.entries(newValues).forEach(([name, value]) => setValue(name, value));
    trigger(['end', 'repeat']);
  }

  const submitForm = handleSubmit(saveValues);
  const isSaving = mutation.isPending || mutation.isSuccess;
  useShortcuts({ submit: !isSaving && submitForm });

  return {
    control,
    values,
    errors: formState.errors,
    updateValues,
    submitForm,
    isSaving,
  };
}
