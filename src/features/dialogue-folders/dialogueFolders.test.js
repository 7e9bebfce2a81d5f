import { fireEvent, screen, within } from '@testing-library/react-native';

import { createListTestRuntime } from '../../../test/createListTestRuntime';
import { ADA, BEN } from '../../../test/factories';
import { chooseListMenuItem, pressButton, renderMailScreen, runRowAction } from '../../../test/mailScreen';
import { listFolders, updateFolders } from '../../database/dialogue-folders/folders';

let context;

beforeEach(async () => {
  context = await createListTestRuntime();
});

const renderList = (...messages) => renderMailScreen(context, messages);

const SHOPS = { name: 'Shops', rules: [{ type: 'domain', value: 'shop.example' }] };

beforeEach(() => context.database.write((connection) => updateFolders(connection, () => [SHOPS])));

test('the editor previews matches while the user types', async () => {
  await renderList({ sender: ADA });
  await chooseListMenuItem('Dialogue folders');
  await pressButton('New folder');

  fireEvent.changeText(await screen.findByLabelText('Their domain'), 'Studio.example');
  expect(await screen.findByText('1 conversation matches')).toBeOnTheScreen();
});

test('the editor refuses a name that another folder has', async () => {
  await renderList({ sender: ADA });
  await chooseListMenuItem('Dialogue folders');
  await pressButton('New folder');

  fireEvent.changeText(await screen.findByLabelText('Name'), 'shops');
  await pressButton('Save');

  expect(await screen.findByText('Another folder has this name.')).toBeOnTheScreen();
});

test('names the rule that sorted a conversation', async () => {
  await renderList({ sender: BEN });

  await runRowAction(BEN, 'folder');

  expect(await screen.findByText('Rule: Anyone at shop.example')).toBeOnTheScreen();
});

test('creates a rule from a conversation in two steps', async () => {
  await renderList({ sender: ADA });

  await runRowAction(ADA, 'folder');
  await pressButton('Add the rule to Shops');

  const folderTab = within(await screen.findByRole('tab', { name: /^Shops/ }));
  expect(await folderTab.findByText('1')).toBeOnTheScreen();
});

test('a faulty rule file changes nothing and its faulty entry is named', async () => {
  const content = JSON.stringify({
    version: 1,
    folders: [{ name: 'Valid', rules: [] }, { name: 'Faulty' }],
  });
  context.services.files.setPickedFiles([{ filename: 'rules.json', mime: 'application/json', content }]);
  await renderList();
  await chooseListMenuItem('Dialogue folders');

  await pressButton('Import rules');

  expect(await screen.findByText(/^Folder 2 \(“Faulty”\)/)).toBeOnTheScreen();
  expect(await context.database.read(listFolders)).toMatchObject([SHOPS]);
});
