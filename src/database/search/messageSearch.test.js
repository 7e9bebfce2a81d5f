import { findMatchingMessageIds, searchMessages } from './messageSearch';
import { searchPeople } from './peopleSearch';
import { openAddressBook } from '../../../test/addressBook';
import { addTestAccount, createTestRuntime } from '../../../test/createTestRuntime';
import { ADA, BEN, buildHeaders, CLEO, SAM } from '../../../test/factories';
import { buildNamedVCard } from '../../../test/objectTexts';
import { removeAccount } from '../../sync/accounts/removeAccount';
import { storeLocalMessage } from '../messageStorage';

let context;

beforeEach(async () => {
  context = await createTestRuntime();
});

async function receiveMessages(...messages) {
  messages.forEach((message) => context.mailStore.addMessage(message));
  await context.syncMail();
}

const findResults = (text, scope, limit = 50) =>
  context.database.read((connection) => searchMessages(connection, { text, ...scope }, limit));
const findSubjects = async (...parameters) =>
  (await findResults(...parameters)).map(({ headers }) => headers.subject);
const countIndexRows = async () => (await context.queryRows('SELECT 1 FROM message_search')).length;

describe('matching', () => {
  test.each([
    ['a sender name', 'okafor', { sender: BEN }],
    ['a sender address', 'ben@shop.example', { sender: BEN }],
    ['a Cc recipient', 'cleo', { cc: [CLEO] }],
    ['the subject', 'expected', {}],
    ['the body', 'harbour', { text: 'Meet at the harbour.' }],
    ['a file name', 'plan.pdf', { body: { attachments: [{ filename: 'floor_plan.pdf' }] } }],
    ['a prefix', 'harb', { text: 'Harbour' }],
    ['words from different fields', 'harbour ben', { sender: BEN, text: 'Harbour' }],
    ['accented text without accents', 'CAFE zurich', { text: 'Café in Zürich' }],
    ['plain text with accents', 'résumé', { text: 'My resume' }],
    ['decomposed accents', 'Zürich', { text: 'Zürich'.normalize('NFD') }],
    ['letters without a decomposition', 'strasse lodz', { text: 'Straße in Łódź' }],
    ['a word with a soft hyphen', 'rechnung', { text: 'Rech\u00ADnung' }],
    ['a word in typographic quotes', 'harbour', { text: '“Harbour”—soon' }],
    ['a word after an emoji', 'harbour', { text: '❤️Harbour' }],
    ['Cyrillic in another case', 'ОТЧЕТ', { text: 'Годовой отчёт готов' }],
    ['Chinese inside a sentence', '会议', { text: '明天的会议取消了' }],
    ['Japanese inside a sentence', 'プロジェクト', { text: '新しいプロジェクトについて' }],
    ['Korean before a particle', '회의', { text: '내일 회의는 취소' }],
    ['Latin text inside Chinese', 'excel', { text: '请用Excel打开' }],
    ['an operator as a word', 'this OR that', { text: 'This or that' }],
    ['an unbalanced quote', '"harbour', { text: 'Harbour' }],
    ['query syntax as punctuation', '-near:(harbour*) ^', { text: 'Near harbour' }],
  ])('finds %s', async (_description, text, message) => {
    await receiveMessages({ subject: 'Other', text: 'This' }, { subject: 'Expected', ...message });
    expect(await findSubjects(text)).toEqual(['Expected']);
  });

  test.each([
    ['the middle of a word', 'bour', 'Harbour'],
    ['only one of two words', 'harbour ferry', 'Harbour'],
    ['Chinese characters in another order', '议会', '明天的会议'],
    ['"й" as "и"', 'мои', 'мой'],
    ['punctuation alone', '"*"', 'Harbour'],
    ['the account token', '§1', 'Harbour'],
    ['the account as a recipient', SAM.email, 'Harbour'],
  ])('does not match %s', async (_description, query, text) => {
    await receiveMessages({ text });
    expect(await findSubjects(query)).toEqual([]);
  });

  test.each([3, 8, 9, 30])('finds all %i completions of a prefix', async (count) => {
    await receiveMessages(...Array.from({ length: count }, (_, index) => ({ text: `order${index || ''}` })));
    expect(await findSubjects('order')).toHaveLength(count);
  });

  test('returns the newest matches regardless of their arrival order', async () => {
    await receiveMessages(
      ...[2021, 2024, 1999, 2023].map((year) => ({
        subject: `Tax ${year}`,
        date: `${year}-05-01T10:00:00Z`,
      })),
    );
    expect(await findSubjects('tax', {}, 2)).toEqual(['Tax 2024', 'Tax 2023']);
  });
});

describe('scopes', () => {
  test.each([
    ['feed', 'INBOX'],
    ['spam', 'Junk'],
    ['trash', 'Trash'],
  ])('the %s scope contains only mail in %s', async (visibility, expectedMailbox) => {
    await receiveMessages(...['INBOX', 'Junk', 'Trash'].map((mailbox) => ({ mailbox, subject: mailbox })));
    expect(await findSubjects('ada', { visibility })).toEqual([expectedMailbox]);
  });

  test('an account scope excludes the other accounts', async () => {
    const account = await addTestAccount(context.runtime, { email: 'sam@home.example' });
    context.server.getMailStore(account.email).addMessage({ subject: 'Home' });
    await context.runtime.mailSync.syncAccountFully(account.id);
    await receiveMessages({ subject: 'Work' });
    expect(await findSubjects('ada', { accountId: account.id })).toEqual(['Home']);
  });

  test('a conversation scope excludes the other conversations', async () => {
    await receiveMessages({ sender: ADA }, { sender: BEN });
    const [{ id, conversationId }] = await findResults('ada');
    const query = { text: 'plans', conversationId };
    expect(await context.database.read((connection) => findMatchingMessageIds(connection, query))).toEqual([
      id,
    ]);
  });
});

describe('index maintenance', () => {
  const storeOutgoingMessage = () =>
    context.database.write((connection) =>
      storeLocalMessage(connection, context.account.id, buildHeaders({ sender: SAM, to: [BEN] })),
    );

  test('finds a queued message', async () => {
    await storeOutgoingMessage();
    expect(await findSubjects('okafor')).toEqual(['Plans']);
  });

  test('keeps one entry when the server copy changes the date of a sent message', async () => {
    const { headers } = await storeOutgoingMessage();
    await receiveMessages({ mailbox: 'Sent', ...headers });
    expect(await findSubjects('okafor')).toEqual(['Plans']);
    expect(await countIndexRows()).toBe(1);
  });

  test('keeps the body searchable when a second copy arrives', async () => {
    const headers = buildHeaders();
    await receiveMessages({ ...headers, text: 'Harbour' });
    await receiveMessages({ ...headers, text: 'Harbour', mailbox: 'Archive' });
    expect(await findSubjects('harbour')).toEqual(['Plans']);
  });

  test('removes a message that was deleted on the server', async () => {
    await receiveMessages({}, {});
    context.mailStore.getMailbox('INBOX').messages.pop();
    await context.syncMail();
    expect(await countIndexRows()).toBe(1);
  });

  test('retains no word of a removed account', async () => {
    await receiveMessages({ text: 'xylophone' });
    await removeAccount(context.runtime, context.account.id);
    const sql = "SELECT id FROM message_search_data WHERE instr(block, CAST('ylophone' AS BLOB))";
    expect(await countIndexRows()).toBe(0);
    expect(await context.queryRows(sql)).toEqual([]);
  });
});

describe('people', () => {
  async function findNames(text) {
    const rows = await context.database.read((connection) => searchPeople(connection, { text }, 5));
    return rows.map(({ participants }) => participants[0].name);
  }

  test.each(['jose', 'NÚÑ jo', 'jn@tapas.ex'])('finds a person by "%s"', async (text) => {
    await receiveMessages({ sender: { name: 'José Núñez', email: 'jn@tapas.example' } }, { sender: BEN });
    expect(await findNames(text)).toEqual(['José Núñez']);
  });

  test('finds a person by the name of their latest message', async () => {
    await receiveMessages({ sender: ADA });
    await receiveMessages({ sender: { ...ADA, name: 'Ada Lindqvist' } });
    expect(await findNames('lind')).toEqual(['Ada Lindqvist']);
  });

  test('finds a person by the name of their contact', async () => {
    await receiveMessages({ sender: ADA });
    const { createContact } = await openAddressBook(context.runtime);
    await createContact(buildNamedVCard('Mum', [`EMAIL:${ADA.email}`]));
    expect(await findNames('mum')).toEqual(['Mum']);
  });

  test('omits a sender who has only spam', async () => {
    await receiveMessages({ mailbox: 'Junk' });
    expect(await findNames('ada')).toEqual([]);
  });
});
