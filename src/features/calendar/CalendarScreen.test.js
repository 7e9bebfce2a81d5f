import { act, screen, waitFor } from '@testing-library/react-native';
import moment from 'moment';

import { buildEventText, formatUtcValue } from '../../../test/calendarFixtures';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { renderApp } from '../../../test/renderApp';
import { LOCAL_COLLECTION_IDS } from '../../database/collections/collections';
import { saveObject } from '../../database/collections/objects';

const START_LINE = `DTSTART:${formatUtcValue(moment().hour(10).startOf('hour'))}`;

async function openCalendar(...eventLines) {
  const context = await createTestRuntime();
  const storeEvent = (id, lines) =>
    context.database.write((connection) =>
      saveObject(connection, {
        id,
        collectionId: LOCAL_COLLECTION_IDS.event,
        kind: 'event',
        text: buildEventText(START_LINE, 'DURATION:PT1H', ...lines),
      }),
    );
  const objectId = await storeEvent(null, eventLines);
  const user = renderApp(context);
  async function pressControls(...controls) {
    for (const [name, role = 'button'] of controls.map((control) => [control].flat())) {
      await user.press((await screen.findAllByRole(role, { name })).at(-1));
    }
  }
  await pressControls(['Calendar', 'tab']);
  await screen.findByText('Review');
  const getStoredText = async () => (await context.queryRows('SELECT text FROM collection_objects'))[0]?.text;
  return {
    ...context,
    user,
    pressControls,
    getStoredText,
    replaceEvent: (...lines) => storeEvent(objectId, lines),
  };
}

test('an end before the start gets an inline error', async () => {
  const { pressControls } = await openCalendar();

  await pressControls(/Review/, 'Edit', /^End, time/, [/^0?8:00/, 'radio'], 'Done');

  expect(await screen.findByRole('alert')).toHaveTextContent('The end can’t be before the start.');
});

test('saving keeps a change that was synced during the edit', async () => {
  const { user, pressControls, getStoredText, replaceEvent } = await openCalendar();
  await pressControls(/Review/, 'Edit');
  await user.type(await screen.findByLabelText('Title'), '!');

  await act(() => replaceEvent('LOCATION:Hall'));
  await pressControls('Save');

  await waitFor(async () => expect(await getStoredText()).toMatch(/SUMMARY:Review![^]*LOCATION:Hall/));
});

test('Undo restores a deleted occurrence', async () => {
  const { pressControls, getStoredText } = await openCalendar('RRULE:FREQ=WEEKLY');
  const originalText = await getStoredText();
  await pressControls(/Review/, 'Delete event', 'This event');
  await screen.findByText('No events');

  await pressControls('Undo');

  await waitFor(async () => expect(await getStoredText()).toBe(originalText));
});

test('hiding a calendar hides its events', async () => {
  const { pressControls } = await openCalendar();

  await pressControls('Calendar menu', ['Calendars', 'menuitem'], [/device/, 'switch'], 'Done');

  expect(await screen.findByText('No events')).toBeOnTheScreen();
});

test('an event of a read-only calendar cannot be edited or deleted', async () => {
  const { database, pressControls } = await openCalendar();
  await act(() => database.write((connection) => connection.run('UPDATE collections SET is_read_only = 1')));

  await pressControls(/Review/);

  await screen.findByText('Read-only');
  expect(screen.queryByRole('button', { name: /^(Edit|Delete event)$/ })).toBeNull();
});
