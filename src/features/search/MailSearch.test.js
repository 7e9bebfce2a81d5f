import { act, screen } from '@testing-library/react-native';

import { createTestRuntime } from '../../../test/createTestRuntime';
import { renderApp } from '../../../test/renderApp';

let context;
let user;

const pressButton = async (name) => user.press(await screen.findByRole('button', { name }));

beforeEach(async () => {
  context = await createTestRuntime();
  context.mailStore.addMessage({ date: '2019-05-01T10:00:00Z', subject: 'Lease', text: 'The deposit' });
  context.mailStore.addMessage({ subject: 'Ferry', text: 'It leaves the harbour at noon' });
  context.mailStore.addMessage({ subject: 'Dinner', text: 'By the harbour?' });
  await context.syncMail();
  user = renderApp(context);
  await pressButton('Search');
});

const searchMail = (text) => user.paste(screen.getByLabelText('Search mail'), text);

test('finds stored mail offline and offers no server search', async () => {
  act(() => context.services.connectivity.setOnline(false));
  await searchMail('noon');
  expect(await screen.findByRole('button', { name: /^Ada Byrne, Ferry/ })).toBeOnTheScreen();
  expect(screen.getByTestId('search-match')).toHaveTextContent('noon');
  expect(screen.queryByRole('button', { name: 'Search on the server' })).toBeNull();
});

test('a failed server search names the account and can be repeated', async () => {
  const endFailure = context.server.failCalls('searchMessages', 'server_unreachable');
  await searchMail('deposit');
  await pressButton('Search on the server');
  expect(await screen.findByText('Couldn’t search sam@work.example')).toBeOnTheScreen();
  endFailure();
  await pressButton('Search on the server');
  expect(await screen.findByRole('button', { name: /^Ada Byrne, Lease, The deposit/ })).toBeOnTheScreen();
});

test('steps through the matches inside a conversation', async () => {
  await searchMail('ada');
  await pressButton('Ada Byrne, ada@studio.example');
  await screen.findByTestId('feed');
  await pressButton('More actions');
  await user.press(await screen.findByText('Search in conversation'));
  await user.paste(await screen.findByPlaceholderText('Search in conversation'), 'harbour');
  await screen.findByText('1 of 2');
  await pressButton('Older result');
  expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Older result' })).toBeDisabled();
});
