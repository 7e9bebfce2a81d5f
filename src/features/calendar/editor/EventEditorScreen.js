import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReminderCard } from './ReminderCard';
import { RepeatCard } from './RepeatCard';
import { useEventForm } from './useEventForm';
import { prepareEditor } from '../../../database/calendar/events';
import { moveStart, switchAllDay } from '../../../domain/calendar/eventValues';
import { Card } from '../../../ui/Card';
import { Page } from '../../../ui/Page';
import { DateTimeRow } from '../../../ui/pickers/DateTimeRow';
import { SaveButton } from '../../../ui/SaveButton';
import { SwitchRow } from '../../../ui/SwitchRow';
import { FormTextField } from '../../../ui/TextField';
import { useDatabaseQuery } from '../../runtime/queries';
import { useRuntime } from '../../runtime/RuntimeContext';
import { CollectionRow } from '../../sources/CollectionRow';
import { MessageLinkCard } from '../../sources/MessageLinkCard';
import { ObjectPlaceholderPage } from '../../sources/ObjectPlaceholderPage';

function EventForm({ source, ...pageProps }) {
  const { t } = useTranslation('calendar');
  const { control, values, errors, updateValues, submitForm, isSaving } = useEventForm(source);
  const { start, end, isAllDay } = values;
  return (
    <Page {...pageProps} actions={<SaveButton isSaving={isSaving} onPress={submitForm} />}>
      <FormTextField
        control={control}
        name="title"
        label={t('fields.title')}
        autoFocus={source.initialValues.title === ''}
        enterKeyHint="done"
      />
      <Card>
        <SwitchRow
          title={t('fields.allDay')}
          isOn={isAllDay}
          onChange={(isOn) => updateValues(switchAllDay(values, isOn))}
        />
        <DateTimeRow
          title={t('fields.start')}
          value={start}
          hasTime={!isAllDay}
          onChange={(value) => updateValues(moveStart(values, value))}
        />
        <DateTimeRow
          title={t('fields.end')}
          value={end}
          hasTime={!isAllDay}
          error={errors.end && t(errors.end.message)}
          onChange={(value) => updateValues({ end: value })}
        />
      </Card>
      <FormTextField control={control} name="location" label={t('fields.location')} enterKeyHint="done" />
      {source.details?.hasMaster !== false && (
        <RepeatCard
          repeat={values.repeat}
          start={start}
          hasCustomRule={source.initialValues.repeat.frequency === 'custom'}
          error={errors.repeat && t(errors.repeat.message)}
          onChange={(repeat) => updateValues({ repeat })}
        />
      )}
      <ReminderCard
        minutes={values.reminderMinutes}
        isAllDay={isAllDay}
        onChange={(reminderMinutes) => updateValues({ reminderMinutes })}
      />
      <Card>
        <CollectionRow
          kind="event"
          label={t('fields.calendar')}
          value={values.collectionId}
          onChange={(collectionId) => updateValues({ collectionId })}
        />
      </Card>
      <FormTextField control={control} name="notes" label={t('fields.notes')} multiline />
      {Boolean(source.url) && <MessageLinkCard url={source.url} />}
    </Page>
  );
}

/** Edits `route.params.target` (`{objectId, recurrenceId}`), or creates an event from `route.params.draft`. */
export function EventEditorScreen({ navigation, route: { params } }) {
  const { t } = useTranslation('calendar');
  const { settings } = useRuntime();
  const [source, setSource] = useState();
  const query = useDatabaseQuery(
    ['eventEditor', params],
    (connection) => prepareEditor(connection, params, settings.getState().lastCollectionIds.event),
    { enabled: !source, gcTime: 0 },
  );
  // The form keeps what it started with, whatever a sync changes meanwhile.
  if (query.data && !source) setSource(query.data);
  const pageProps = { title: t(params.target ? 'editEvent' : 'newEvent'), onBack: navigation.goBack };
  return source ? (
    <EventForm source={source} {...pageProps} />
  ) : (
    <ObjectPlaceholderPage query={query} {...pageProps} />
  );
}
