import { startFolderSorting } from './folderSorting';
import { createListTestRuntime } from '../../test/createListTestRuntime';
import { ADA, BEN, SAM } from '../../test/factories';
import { previewFolder } from '../database/dialogue-folders/folderPreview';
import { updateFolders } from '../database/dialogue-folders/folders';

const STUDIO = { name: 'Studio', rules: [{ type: 'domain', value: 'studio.example' }] };
const WORK = { name: 'Work', rules: [{ type: 'recipient', value: SAM.email }] };

let context;

beforeEach(async () => {
  context = await createListTestRuntime();
  context.mailStore.addMessage({ sender: ADA });
  context.mailStore.addMessage({ sender: BEN });
});

const changeFolders = (update) => context.database.write((connection) => updateFolders(connection, update));
const listFolderTitles = ({ id }) => context.listTitles('main', { folderId: id });

function waitUntilSorted() {
  return new Promise((resolve) => {
    context.database.subscribe(async () => {
      const [{ nextConversationId }] = await context.queryRows('SELECT * FROM folder_sorting');
      if (nextConversationId === null) resolve();
    });
  });
}

test('arriving mail goes to the first matching folder and stays in "All"', async () => {
  const [studio, work] = await changeFolders(() => [STUDIO, WORK]);

  await context.syncMail();

  expect(await listFolderTitles(studio)).toEqual([ADA.name]);
  expect(await listFolderTitles(work)).toEqual([BEN.name]);
  expect(await context.listTitles()).toEqual([BEN.name, ADA.name]);
});

test('reordering folders sorts the top of the list in the same transaction', async () => {
  await changeFolders(() => [STUDIO, WORK]);
  await context.syncMail();

  const [work, studio] = await changeFolders((folders) => folders.reverse());

  expect(await listFolderTitles(work)).toEqual([BEN.name, ADA.name]);
  expect(await listFolderTitles(studio)).toEqual([]);
});

test('deleting a folder passes its conversations to the next match', async () => {
  await changeFolders(() => [STUDIO, WORK]);
  await context.syncMail();

  const [work] = await changeFolders((folders) => folders.slice(1));

  expect(await listFolderTitles(work)).toEqual([BEN.name, ADA.name]);
});

test('sorting that was interrupted resumes at the next start', async () => {
  for (let index = 0; index < 1100; index += 1) {
    context.mailStore.addMessage({ sender: { name: '', email: `person${index}@studio.example` } });
  }
  await context.syncMail();
  const [studio] = await changeFolders(() => [STUDIO]);
  expect((await listFolderTitles(studio)).length).toBeLessThan(1101);

  const stopSorting = startFolderSorting(context.runtime);
  await waitUntilSorted();
  stopSorting();

  expect(await listFolderTitles(studio)).toHaveLength(1101);
});

test('the preview separates members from matches that a preceding folder takes', async () => {
  await context.syncMail();

  const preview = await context.database.read((connection) =>
    previewFolder(connection, WORK.rules, [STUDIO]),
  );

  expect(preview).toMatchObject({ rows: [{ participants: [BEN] }], memberCount: 1, shadowedCount: 1 });
});
