import { screen } from '@testing-library/react-native';

import { DAV_LOGIN, openAddressBook } from '../../../test/addressBook';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { buildTodo } from '../../../test/objectTexts';
import { renderApp } from '../../../test/renderApp';

/** Opens the menu of Tasks, with the list "Errands" and its one task on a CalDAV server. */
async function openTasksMenu() {
  const context = await createTestRuntime();
  context.server.collectionStore.setObject('tasks', '1.ics', buildTodo(['SUMMARY:Pack']));
  await openAddressBook(context.runtime, { ...DAV_LOGIN, types: ['caldav'] });
  const user = renderApp(context);
  await user.press(await screen.findByTestId('section-Tasks'));
  await screen.findByText('Pack');
  await user.press(screen.getByTestId('task-menu'));
  const pressControl = async (role, name) => user.press((await screen.findAllByRole(role, { name })).at(-1));
  return { ...context, user, pressControl };
}

test('a new list reaches the server with its name and color', async () => {
  const { user, server, pressControl } = await openTasksMenu();
  await pressControl('menuitem', 'New list');
  await user.paste(await screen.findByLabelText('Name'), ' Garden ');
  await pressControl('radio', 'Green');

  await pressControl('button', 'Save');

  await screen.findByText('“Garden” created');
  expect(server.collectionStore.collections.at(-1)).toMatchObject({
    name: 'Garden',
    color: '#2FBF8F',
    kinds: ['task'],
  });
});

test('Tasks shows a list once it is created', async () => {
  const { user, pressControl } = await openTasksMenu();
  await pressControl('menuitem', 'New list');
  await user.paste(await screen.findByLabelText('Name'), 'Garden');

  await pressControl('button', 'Save');

  expect(await screen.findByRole('button', { name: 'Garden, choose a list' })).toBeOnTheScreen();
});

test('a list without a name gets an inline error', async () => {
  const { pressControl } = await openTasksMenu();
  await pressControl('menuitem', 'New list');

  await pressControl('button', 'Save');

  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
});

test('a refused list stays in the editor', async () => {
  const { user, server, pressControl } = await openTasksMenu();
  server.failCalls('createCollection', 'operation_refused', 'Quota exceeded.');
  await pressControl('menuitem', 'New list');
  await user.paste(await screen.findByLabelText('Name'), 'Garden');

  await pressControl('button', 'Save');

  await screen.findByText('Quota exceeded.');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Garden');
});

test('deleting a list asks first, with the number of its tasks', async () => {
  const { pressControl } = await openTasksMenu();
  await pressControl('menuitem', 'Edit list');
  await pressControl('menuitem', /^Errands/);

  await pressControl('button', 'Delete list');

  expect(await screen.findByText(/^This also deletes 1 task\./)).toBeOnTheScreen();
});
