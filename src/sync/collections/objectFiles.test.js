import { exportCollection, importIntoCollection, readObjectFile } from './objectFiles';
import { buildNamedVCard, buildTodo, buildVCard } from '../../../test/objectTexts';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { LOCAL_COLLECTION_IDS } from '../../database/collections/collections';
import { MAX_IMPORT_BYTE_COUNT } from '../../domain/collections/objectFormats';

async function importText(runtime, kind, text) {
  await runtime.services.files.writeText('picked/1', text);
  const { objectsByKind, unreadableCount } = await readObjectFile(
    runtime,
    { path: 'picked/1', size: text.length },
    kind,
  );
  return {
    addedCount: await importIntoCollection(runtime, LOCAL_COLLECTION_IDS[kind], objectsByKind.get(kind)),
    unreadableCount,
  };
}

test('a second import of a file without UIDs adds nothing', async () => {
  const { runtime } = await createTestRuntime();
  const text = buildVCard(['FN:Ada']) + buildVCard(['FN:Ben']);

  expect((await importText(runtime, 'contact', text)).addedCount).toBe(2);
  expect((await importText(runtime, 'contact', text)).addedCount).toBe(0);
});

test('a malformed task is counted and does not stop the import', async () => {
  const { runtime } = await createTestRuntime();
  const text = buildTodo(['DUE:soon'], 'first') + buildTodo(['SUMMARY:Pack'], 'second');

  expect(await importText(runtime, 'task', text)).toEqual({ addedCount: 1, unreadableCount: 1 });
});

test('an oversized file is refused before it is read', async () => {
  const { runtime } = await createTestRuntime();

  await expect(
    readObjectFile(runtime, { path: 'missing', size: MAX_IMPORT_BYTE_COUNT + 1 }, 'contact'),
  ).rejects.toMatchObject({ code: 'import_too_large' });
});

test('an export equals the imported file', async () => {
  const { runtime, services } = await createTestRuntime();
  const text = buildNamedVCard('Ada', ['X-CUSTOM:1']) + buildNamedVCard('Ben');
  await importText(runtime, 'contact', text);

  await exportCollection(runtime, { id: LOCAL_COLLECTION_IDS.contact, kinds: ['contact'] }, 'Team');

  expect(await services.files.readText('exports/collections/Team.vcf')).toBe(text);
  expect(services.files.sharedFiles).toHaveLength(1);
});
