import { listContactConversations, listContacts, searchContactsWithoutConversation } from './contacts';
import { openAddressBook } from '../../../test/addressBook';
import { buildNamedVCard } from '../../../test/objectTexts';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { ADA } from '../../../test/factories';
import { deleteObject } from '../collections/objects';
import { getPeople } from '../correspondents';

async function createContacts(...texts) {
  const { runtime, database, mailStore, syncMail } = await createTestRuntime();
  mailStore.addMessage({ sender: ADA });
  await syncMail();
  const { createContact } = await openAddressBook(runtime);
  return { database, ids: await Promise.all(texts.map(createContact)) };
}

const getPerson = async (database, email) =>
  (await database.read((connection) => getPeople(connection, [email]))).get(email);

test('sorts by letter without regard to accents, and puts other titles last', async () => {
  const { database } = await createContacts(
    ...['Zoe', '24h Taxi', 'Émile', 'Яна', 'eva'].map((name) => buildNamedVCard(name)),
  );

  const contacts = await database.read(listContacts);

  expect(contacts.map(({ section, title }) => `${section} ${title}`)).toEqual([
    'E Émile',
    'E eva',
    'Z Zoe',
    'Я Яна',
    '# 24h Taxi',
  ]);
});

test.each(['mull jur', 'druck', 'jm@example', '030 1234', '4567'])('finds a contact by %j', async (query) => {
  const { database } = await createContacts(
    buildNamedVCard('Jürgen Müller', ['ORG:Druckerei', 'EMAIL:jm@example.org', 'TEL:+49 (30) 123-4567']),
    buildNamedVCard('Ada'),
  );

  expect(await database.read((connection) => listContacts(connection, { query }))).toMatchObject([
    { title: 'Jürgen Müller' },
  ]);
});

test('mail shows the name and the embedded photo of a contact until it is deleted', async () => {
  const { database, ids } = await createContacts(
    buildNamedVCard('Mum', ['EMAIL:Ada@Example.org', 'PHOTO;ENCODING=b:/9j/4AAQ']),
  );
  expect(await getPerson(database, 'ada@example.org')).toMatchObject({
    name: 'Mum',
    photoUri: 'data:image/jpeg;base64,/9j/4AAQ',
  });

  await database.write((connection) => deleteObject(connection, ids[0]));

  expect(await getPerson(database, 'ada@example.org')).toMatchObject({ name: '', photoUri: null });
});

test('finds the conversation with any address of a contact', async () => {
  const { database, ids } = await createContacts(
    buildNamedVCard('Ada', ['EMAIL:a@example.org', `EMAIL:${ADA.email}`]),
  );

  expect(await database.read((connection) => listContactConversations(connection, ids[0]))).toMatchObject([
    { email: ADA.email },
  ]);
});

test('mail search lists a contact only when no conversation stands for it', async () => {
  const { database } = await createContacts(
    buildNamedVCard('Ada', [`EMAIL:${ADA.email}`]),
    buildNamedVCard('Adam'),
  );

  expect(
    await database.read((connection) => searchContactsWithoutConversation(connection, 'ada', 5)),
  ).toMatchObject([{ title: 'Adam' }]);
});
