import { addAlias, removeAlias } from './aliases';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { ADA, SAM } from '../../../test/factories';
import { listAliasSuggestions, listIdentities } from '../../database/identities';
import { IDENTITY_COLORS } from '../../domain/identityColors';

const ALIAS = 'hello@work.example';

async function receiveMailAtAlias(headers) {
  const { runtime, database, account, mailStore, syncMail, queryRows } = await createTestRuntime();
  mailStore.addMessage({ to: [{ name: '', email: ALIAS }], deliveredTo: [ALIAS, SAM.email], ...headers });
  await syncMail();
  return {
    database,
    changeAlias: (change) => change(runtime, account.id, ALIAS),
    listConversations: () =>
      queryRows("SELECT participant_key, receiving_address FROM conversations WHERE state = 'active'"),
    listSuggestions: () => database.read((connection) => listAliasSuggestions(connection, account.id)),
  };
}

test('adding an alias regroups its mail', async () => {
  const { changeAlias, listConversations } = await receiveMailAtAlias();

  await changeAlias(addAlias);

  expect(await listConversations()).toEqual([{ participantKey: ADA.email, receivingAddress: ALIAS }]);
});

test('removing an alias regroups its mail', async () => {
  const { changeAlias, listConversations } = await receiveMailAtAlias();
  const expectedConversations = await listConversations();
  await changeAlias(addAlias);

  await changeAlias(removeAlias);

  expect(await listConversations()).toEqual(expectedConversations);
});

test('a removed alias can be added again, and has the second palette color', async () => {
  const { database, changeAlias } = await receiveMailAtAlias();

  for (const change of [addAlias, removeAlias, addAlias]) await changeAlias(change);

  expect((await database.read(listIdentities))[1]).toMatchObject({
    address: ALIAS,
    color: IDENTITY_COLORS[1],
  });
});

test('suggests a Delivered-To address that is not an identity', async () => {
  const { listSuggestions } = await receiveMailAtAlias();

  expect(await listSuggestions()).toEqual([{ address: ALIAS, messageCount: 1 }]);
});

test.each([
  ['a "+tag" form of an identity', { deliveredTo: ['sam+shop@work.example'] }],
  ['the address of a discussion list', { listId: 'hello.work.example', listPost: ALIAS }],
])('does not suggest %s', async (_description, headers) => {
  const { listSuggestions } = await receiveMailAtAlias(headers);

  expect(await listSuggestions()).toEqual([]);
});

test('does not suggest an alias that the user removed', async () => {
  const { changeAlias, listSuggestions } = await receiveMailAtAlias();

  for (const change of [addAlias, removeAlias]) await changeAlias(change);

  expect(await listSuggestions()).toEqual([]);
});
