import moment from 'moment';

import { startReminderScheduling } from './reminders';
import { buildAlarmLines, buildEventText, formatUtcValue } from '../../../test/calendarFixtures';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { LOCAL_COLLECTION_IDS, setCollectionHidden } from '../../database/collections/collections';
import { deleteObject, saveObject } from '../../database/collections/objects';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/icalendar/wallTime';
import { runBackgroundSync } from '../backgroundSync';

const START = moment().add(3, 'days').startOf('hour').valueOf();
const ALARM = buildAlarmLines('TRIGGER:-PT10M');

afterEach(() => jest.useRealTimers());

async function createContext() {
  const context = await createTestRuntime();
  const { notifications } = context.services;
  return {
    ...context,
    notifications,
    storeEvent({ id, start = `DTSTART:${formatUtcValue(START)}`, lines = ALARM } = {}) {
      const object = {
        id,
        collectionId: LOCAL_COLLECTION_IDS.event,
        kind: 'event',
        text: buildEventText(start, ...lines),
      };
      return context.database.write((connection) => saveObject(connection, object));
    },
    async scheduleTimes() {
      await context.runtime.scheduleReminders();
      return (await notifications.listScheduled()).map(({ time }) => time);
    },
  };
}

test.each([
  ['TRIGGER:-PT10M', START - 10 * MINUTE_MS],
  ['TRIGGER;RELATED=END:-PT5M', START + 55 * MINUTE_MS],
  [`TRIGGER;VALUE=DATE-TIME:${formatUtcValue(START - DAY_MS)}`, START - DAY_MS],
])('schedules trigger %#', async (trigger, expected) => {
  const { storeEvent, scheduleTimes } = await createContext();
  await storeEvent({ lines: ['DURATION:PT1H', ...buildAlarmLines(trigger)] });

  expect(await scheduleTimes()).toEqual([expected]);
});

test('an all-day reminder counts from local midnight', async () => {
  const { storeEvent, scheduleTimes } = await createContext();
  await storeEvent({
    start: `DTSTART;VALUE=DATE:${moment(START).format('YYYYMMDD')}`,
    lines: buildAlarmLines('TRIGGER:PT9H'),
  });

  expect(await scheduleTimes()).toEqual([moment(START).hour(9).valueOf()]);
});

test('schedules the soonest 50 of an unbounded series', async () => {
  const { storeEvent, scheduleTimes } = await createContext();
  await storeEvent({ lines: ['RRULE:FREQ=DAILY', ...ALARM] });

  expect(await scheduleTimes()).toEqual(
    Array.from({ length: 50 }, (_, index) => START + index * DAY_MS - 10 * MINUTE_MS),
  );
});

test('moves the reminder with its event', async () => {
  const { storeEvent, scheduleTimes } = await createContext();
  const id = await storeEvent();
  await scheduleTimes();

  await storeEvent({ id, start: `DTSTART:${formatUtcValue(START + HOUR_MS)}` });

  expect(await scheduleTimes()).toEqual([START + 50 * MINUTE_MS]);
});

test.each([
  ['a cancelled event', ['STATUS:CANCELLED', ...ALARM]],
  ['a declined event', ['ATTENDEE;PARTSTAT=DECLINED:mailto:sam@work.example', ...ALARM]],
  ['an alarm that the server mails', buildAlarmLines('TRIGGER:-PT10M', 'EMAIL')],
  ['a time that has passed', buildAlarmLines('TRIGGER:-P1W')],
  ['an invalid trigger', buildAlarmLines('TRIGGER:soon')],
])('schedules nothing for %s', async (_name, lines) => {
  const { storeEvent, scheduleTimes } = await createContext();
  await storeEvent({ lines });

  expect(await scheduleTimes()).toEqual([]);
});

test.each([
  ['deleting the event', deleteObject],
  ['hiding its calendar', (connection) => setCollectionHidden(connection, LOCAL_COLLECTION_IDS.event, true)],
])('%s cancels the reminder', async (_name, applyChange) => {
  const { runtime, database, notifications, storeEvent, scheduleTimes } = await createContext();
  const id = await storeEvent();
  jest.useFakeTimers();
  const stopScheduling = startReminderScheduling(runtime);
  expect(await scheduleTimes()).toHaveLength(1);

  await database.write((connection) => applyChange(connection, id));
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  stopScheduling();

  expect(await notifications.listScheduled()).toEqual([]);
});

test('a reminder that fires during rescheduling is not scheduled again', async () => {
  const { database, notifications, storeEvent, scheduleTimes } = await createContext();
  await storeEvent();
  await scheduleTimes();
  const [{ id }] = await notifications.listScheduled();

  // Holds the database until the scheduler waits for it. Delivery removes a notification from the schedule.
  database.read(() => new Promise(setImmediate).then(() => notifications.cancelScheduled(id)));

  expect(await scheduleTimes()).toEqual([]);
});

test('the background task refills the reminders', async () => {
  const { runtime, notifications, storeEvent } = await createContext();
  const objectId = await storeEvent();

  await runBackgroundSync(runtime);

  expect(await notifications.listScheduled()).toMatchObject([
    { title: 'Review', target: { kind: 'event', objectId } },
  ]);
});
