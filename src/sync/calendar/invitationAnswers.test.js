import moment from 'moment';

import { sendAnswer } from './invitationAnswers';
import {
  buildAlarmLines,
  buildEventText,
  buildInvitationText,
  formatUtcValue,
} from '../../../test/calendarFixtures';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { ADA, BEN, CLEO } from '../../../test/factories';
import { getInvitationCard } from '../../database/calendar/invitations';
import { listOccurrences, listUpcomingMeetings } from '../../database/calendar/occurrences';
import { LOCAL_COLLECTION_IDS } from '../../database/collections/collections';
import { saveObject } from '../../database/collections/objects';
import { MESSAGE_COLUMNS } from '../../database/messages';
import { markNotSpam } from '../../database/triage/spam';
import { DAY_MS, HOUR_MS, WEEK_MS } from '../../domain/icalendar/wallTime';

const START = moment().add(3, 'days').startOf('hour').valueOf();
const ANSWERS = ['ACCEPTED', 'TENTATIVE', 'DECLINED'];

async function createContext() {
  const context = await createTestRuntime();
  const { runtime, database, mailStore, queryRows } = context;

  async function receiveInvitation({ sender = ADA, mailbox, references = [], ...fields } = {}) {
    const calendarText = buildInvitationText({ start: START, ...fields });
    mailStore.addMessage({ sender, mailbox, references, body: { calendarText } });
    await context.syncMail();
    const [message] = await queryRows(`SELECT ${MESSAGE_COLUMNS} FROM messages ORDER BY id DESC`);
    await runtime.bodyLoader.loadBodies([message.id]);
    return {
      sendAnswer: (answer) => sendAnswer(runtime, message, calendarText, answer),
      getCard: () =>
        database.read((connection) => getInvitationCard(connection, message, calendarText, Date.now())),
    };
  }

  return {
    ...context,
    receiveInvitation,
    async acceptInvitation(fields) {
      const invitation = await receiveInvitation(fields);
      await invitation.sendAnswer('ACCEPTED');
      return invitation;
    },
    listEvents: () => database.read((connection) => listOccurrences(connection, START, START + WEEK_MS)),
    listReplies: () =>
      queryRows(
        'SELECT headers_json, body_json FROM messages JOIN message_bodies ON message_id = id WHERE is_local',
      ),
  };
}

describe('answering', () => {
  test.each([
    ['ACCEPTED', 1],
    ['TENTATIVE', 1],
    ['DECLINED', 0],
  ])('%s shows %i events', async (answer, eventCount) => {
    const { receiveInvitation, listEvents } = await createContext();

    await (await receiveInvitation()).sendAnswer(answer);

    expect(await listEvents()).toHaveLength(eventCount);
  });

  test.each(ANSWERS)('the card shows the answer %s', async (answer) => {
    const invitation = await (await createContext()).receiveInvitation();

    await invitation.sendAnswer(answer);

    expect(await invitation.getCard()).toMatchObject({ state: 'open', answer });
  });

  test.each(ANSWERS)('%s queues the reply to the organizer', async (answer) => {
    const { receiveInvitation, listReplies, services } = await createContext();
    const invitation = await receiveInvitation({ sequence: 2 });

    await invitation.sendAnswer(answer);

    const [{ headers, body }] = await listReplies();
    const replyText = await services.files.readText(body.attachments[0].localPath);
    expect(headers.to).toEqual([ADA]);
    expect(replyText.match(/^(METHOD|UID|SEQUENCE|ATTENDEE).*/gm)).toEqual([
      'METHOD:REPLY',
      'UID:event-1',
      'SEQUENCE:2',
      `ATTENDEE;PARTSTAT=${answer}:MAILTO:sam@work.example`,
    ]);
  });

  test('a reply in a long thread stays within the 100 References that the server accepts', async () => {
    const { receiveInvitation, listReplies } = await createContext();
    const references = Array.from({ length: 100 }, (_, index) => `ancestor-${index}@mail.example`);
    const invitation = await receiveInvitation({ references });

    await invitation.sendAnswer('ACCEPTED');

    const [{ headers }] = await listReplies();
    expect(headers.references.length).toBeLessThanOrEqual(100);
  });

  test("changing the answer keeps the user's edits", async () => {
    const { database, acceptInvitation, listEvents, queryRows } = await createContext();
    const invitation = await acceptInvitation();
    const [object] = await queryRows('SELECT * FROM collection_objects');
    await database.write((connection) =>
      saveObject(connection, { ...object, text: object.text.replace('Review', 'Renamed') }),
    );

    await invitation.sendAnswer('TENTATIVE');

    expect(await listEvents()).toMatchObject([{ event: { title: 'Renamed' } }]);
  });

  test('an unanswered invitation stays out of the calendar', async () => {
    const { receiveInvitation, listEvents } = await createContext();

    await receiveInvitation();

    expect(await listEvents()).toEqual([]);
  });

  test('sends no mail when the CalDAV server does the scheduling', async () => {
    const { database, acceptInvitation, listReplies } = await createContext();
    await database.write((connection) => connection.run('UPDATE collections SET has_server_scheduling = 1'));

    await acceptInvitation();

    expect(await listReplies()).toEqual([]);
  });

  test("replaces the sender's alarms with the default reminder", async () => {
    const { acceptInvitation, listEvents } = await createContext();

    await acceptInvitation({
      lines: [...buildAlarmLines('TRIGGER:-PT7H'), ...buildAlarmLines('TRIGGER:-PT8H')],
    });

    expect((await listEvents())[0].event.alarms).toEqual([{ minutes: 10 }]);
  });

  test('lists only overlapping busy events as clashes', async () => {
    const { database, acceptInvitation } = await createContext();
    for (const [title, start, ...lines] of [
      ['Clash', START],
      ['Next', START + HOUR_MS],
      ['Free', START, 'TRANSP:TRANSPARENT'],
    ]) {
      const text = buildEventText(
        `UID:${title}`,
        `SUMMARY:${title}`,
        `DTSTART:${formatUtcValue(start)}`,
        'DURATION:PT30M',
        ...lines,
      );
      await database.write((connection) =>
        saveObject(connection, { collectionId: LOCAL_COLLECTION_IDS.event, kind: 'event', text }),
      );
    }

    const { clashes } = await (await acceptInvitation()).getCard();

    expect(clashes.map(({ event }) => event.title)).toEqual(['Clash']);
  });

  test('an accepted series is one upcoming meeting with its participants only', async () => {
    const { database, acceptInvitation } = await createContext();
    await acceptInvitation({ lines: ['RRULE:FREQ=DAILY'] });

    const listMeetings = ({ email }) =>
      database.read((connection) => listUpcomingMeetings(connection, [email], Date.now()));

    expect(await Promise.all([ADA, BEN, CLEO].map(listMeetings))).toMatchObject([
      [{ start: START }],
      [{ start: START }],
      [],
    ]);
  });
});

describe('mailed changes', () => {
  test('a new time moves the event with its reminder', async () => {
    const { acceptInvitation, receiveInvitation, listEvents } = await createContext();
    await acceptInvitation();

    await receiveInvitation({ sequence: 1, start: START + HOUR_MS });

    expect(await listEvents()).toMatchObject([
      { start: START + HOUR_MS, event: { alarms: [{ minutes: 10 }] } },
    ]);
  });

  test('a new time asks for the answer again', async () => {
    const { acceptInvitation, receiveInvitation } = await createContext();
    await acceptInvitation();

    const update = await receiveInvitation({ sequence: 1, start: START + HOUR_MS });

    expect(await update.getCard()).toMatchObject({ state: 'open', answer: 'NEEDS-ACTION' });
  });

  test('an update makes the first invitation outdated', async () => {
    const { acceptInvitation, receiveInvitation } = await createContext();
    const original = await acceptInvitation();

    await receiveInvitation({ sequence: 1, start: START + HOUR_MS });

    expect(await original.getCard()).toMatchObject({ state: 'outdated' });
  });

  test('a new location with the same SEQUENCE keeps the answer', async () => {
    const { acceptInvitation, receiveInvitation, listEvents } = await createContext();
    await acceptInvitation();

    const update = await receiveInvitation({ lines: ['LOCATION:Hall'] });

    expect(await listEvents()).toMatchObject([{ event: { location: 'Hall' } }]);
    expect(await update.getCard()).toMatchObject({ answer: 'ACCEPTED' });
  });

  test.each([
    ['the series', [], [true, true]],
    ['an instance that ends after the year 9999', ['RECURRENCE-ID:99991231T235959Z'], [false, false]],
    ['a range', [`RECURRENCE-ID;RANGE=THISANDFUTURE:${formatUtcValue(START)}`], [true, true]],
    ['one occurrence', [`RECURRENCE-ID:${formatUtcValue(START + DAY_MS)}`], [false, true]],
  ])('the organizer cancels %s', async (_name, lines, expected) => {
    const { acceptInvitation, receiveInvitation, listEvents } = await createContext();
    await acceptInvitation({ lines: ['RRULE:FREQ=DAILY;COUNT=2'] });

    await receiveInvitation({ method: 'CANCEL', sequence: 1, lines });

    expect((await listEvents()).map(({ event }) => event.isCancelled)).toEqual(expected);
  });

  describe.each(['REQUEST', 'CANCEL'])('a %s', (method) => {
    test.each([
      ['from someone other than the stored organizer', { sender: BEN, sequence: 3 }],
      ['with an older SEQUENCE', { sequence: 1 }],
      ['in Spam', { mailbox: 'Junk', sequence: 3 }],
    ])('%s changes nothing', async (_name, fields) => {
      const { acceptInvitation, receiveInvitation, listEvents } = await createContext();
      const original = await acceptInvitation({ sequence: 2 });

      const change = await receiveInvitation({ method, start: START + HOUR_MS, ...fields });

      expect(await listEvents()).toMatchObject([{ start: START, event: { isCancelled: false } }]);
      expect((await change.getCard()).state).toMatch(/unverified|outdated/);
      expect((await original.getCard()).state).toBe('open');
    });
  });

  test('a cancellation in Spam applies after "Not spam"', async () => {
    const { database, acceptInvitation, receiveInvitation, listEvents, queryRows } = await createContext();
    await acceptInvitation();
    await receiveInvitation({ method: 'CANCEL', sequence: 1, mailbox: 'Junk' });
    const [{ id }] = await queryRows('SELECT id FROM conversations');

    await database.write((connection) => markNotSpam(connection, [id]));

    expect(await listEvents()).toMatchObject([{ event: { isCancelled: true } }]);
  });

  test('a cancellation applies after another client moves it out of Spam', async () => {
    const { acceptInvitation, receiveInvitation, listEvents, mailStore, syncMail } = await createContext();
    await acceptInvitation();
    await receiveInvitation({ method: 'CANCEL', sequence: 1, mailbox: 'Junk' });
    const { uidValidity } = mailStore.getMailbox('Junk');
    mailStore.moveMessages({ mailbox: 'Junk', uidValidity, uids: [1], destination: 'INBOX' });

    await syncMail();

    expect(await listEvents()).toMatchObject([{ event: { isCancelled: true } }]);
  });

  test('an invitation that was cancelled before the answer says so', async () => {
    const { receiveInvitation } = await createContext();
    const invitation = await receiveInvitation();

    await receiveInvitation({ method: 'CANCEL', sequence: 1 });

    expect(await invitation.getCard()).toMatchObject({ state: 'cancelled' });
  });
});
