import { applyReversal } from './reversal';
import { markNotSpam, markSpam } from './spam';
import { createListTestRuntime } from '../../../test/createListTestRuntime';
import { ADA, BEN, CLEO, SAM } from '../../../test/factories';
import { addAlias } from '../../sync/accounts/aliases';

let context;

beforeEach(async () => {
  context = await createListTestRuntime();
});

async function receiveMessage(fields) {
  context.mailStore.addMessage(fields);
  await context.syncMail();
}

async function receiveAndMarkSpam(fields) {
  await receiveMessage({ text: 'First', ...fields });
  return context.applyAction('main', markSpam);
}

test('later mail from a recorded sender moves to Spam, also when it has other recipients', async () => {
  await receiveAndMarkSpam();

  await receiveMessage({ text: 'Later', cc: [BEN] });

  expect(context.getServerTexts()).toEqual({ Junk: ['First', 'Later'] });
});

test('no commit and no event exposes mail from a recorded sender', async () => {
  await receiveAndMarkSpam();
  const rowReads = [];
  const events = [];
  context.database.subscribe(() => rowReads.push(context.listRows(), context.listRows('unread')));
  context.runtime.events.subscribe('newMessages', (event) => events.push(event));

  await receiveMessage();

  expect(rowReads).not.toEqual([]);
  expect((await Promise.all(rowReads)).flat()).toEqual([]);
  expect(events).toEqual([]);
});

test('marking a group records the conversation and not its members', async () => {
  await receiveAndMarkSpam({ cc: [BEN] });

  await receiveMessage({ text: 'Group', sender: BEN, cc: [ADA] });
  await receiveMessage({ text: 'Private' });

  expect(context.getServerTexts()).toEqual({ INBOX: ['Private'], Junk: ['First', 'Group'] });
});

test('marking mail with a forged own address does not divert notes to self', async () => {
  await receiveAndMarkSpam({ sender: SAM });

  await receiveMessage({ text: 'Note', sender: SAM });

  expect(context.getServerTexts()).toEqual({ INBOX: ['Note'], Junk: ['First'] });
});

test.each([
  ['sender', {}],
  ['group', { cc: [BEN] }],
])('"Not spam" removes the record of a %s', async (_, fields) => {
  await receiveAndMarkSpam(fields);
  await context.applyAction('spam', markNotSpam);

  await receiveMessage({ text: 'Later', ...fields });

  expect(context.getServerTexts()).toEqual({ INBOX: ['First', 'Later'] });
});

test('"Not spam" on a group removes the sender record that diverted its mail', async () => {
  await receiveAndMarkSpam();
  await receiveMessage({ text: 'Group', cc: [BEN] });
  const [{ id: groupId }] = await context.listRows('spam');
  await context.database.write((connection) => markNotSpam(connection, [groupId]));

  await receiveMessage({ text: 'Later', cc: [BEN] });

  expect(context.getServerTexts()).toEqual({ INBOX: ['Group', 'Later'], Junk: ['First'] });
});

test('the record follows a conversation that a new identity regroups', async () => {
  const alias = { name: '', email: 'sam@home.example' };
  await receiveAndMarkSpam({ to: [alias] });
  await addAlias(context.runtime, context.account.id, alias.email);

  await receiveMessage({ text: 'Later', to: [alias] });

  expect(context.getServerTexts()).toEqual({ Junk: ['First', 'Later'] });
});

test('a group record that a late parent merges still covers the group and not its members', async () => {
  await receiveAndMarkSpam({ cc: [BEN], inReplyTo: 'parent@mail.example' });
  await receiveMessage({ text: 'Parent', messageId: 'parent@mail.example' });

  await receiveMessage({ text: 'Group', cc: [BEN], inReplyTo: 'parent@mail.example' });
  await receiveMessage({ text: 'Private' });

  expect(context.getServerTexts()).toEqual({ INBOX: ['Parent', 'Private'], Junk: ['First', 'Group'] });
});

test('Undo removes the record', async () => {
  const reversal = await receiveAndMarkSpam();
  await context.database.write((connection) => applyReversal(connection, reversal));

  await receiveMessage({ text: 'Later' });

  expect(context.getServerTexts()).toEqual({ INBOX: ['First', 'Later'] });
});

test('"Not spam" records the name of the sender', async () => {
  await receiveMessage({ mailbox: 'Junk', sender: CLEO });

  await context.applyAction('spam', markNotSpam);

  const correspondents = await context.queryRows('SELECT name, email FROM correspondents');
  expect(correspondents).toContainEqual(CLEO);
});
