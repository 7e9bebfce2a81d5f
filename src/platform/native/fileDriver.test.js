import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { fileDriver } from './fileDriver';
import { createFileStore } from '../fileStore';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PDF_MIME = 'application/pdf';
const files = createFileStore(fileDriver);

afterEach(() => jest.clearAllMocks());

test.each([
  ['drafts/1/plan.pdf', `${Paths.document.uri}private/`],
  ['backup/snapshot.json', Paths.document.uri],
  ['downloads/1/plan.pdf', Paths.cache.uri],
])('stores %s below %s', async (path, rootUri) => {
  await files.writeText(path, 'content');
  expect(await new File(rootUri + path).text()).toBe('content');
});

test('replaces a file whose name has spaces and non-ASCII letters', async () => {
  await files.writeText('downloads/2/Смета 2027.txt', 'a longer first version');
  await files.writeText('downloads/2/Смета 2027.txt', 'Grüße');
  expect(await files.readText('downloads/2/Смета 2027.txt')).toBe('Grüße');
});

test('reads at most maxByteCount bytes', async () => {
  await files.writeText('downloads/3/log.txt', 'abcdef');
  expect([...(await files.readBytes('downloads/3/log.txt', 2))]).toEqual([97, 98]);
});

test('a copy in a draft survives the deletion of the downloads', async () => {
  await files.writeText('downloads/4/plan.txt', 'content');
  await files.copy('downloads/4/plan.txt', 'drafts/4/a/plan.txt');
  await files.delete('downloads');
  expect(await files.getDirectorySize('downloads')).toBe(0);
  expect(await files.readText('drafts/4/a/plan.txt')).toBe('content');
});

test('measures a picked file, whose size the picker can omit', async () => {
  const pickedFile = new File(Paths.cache, 'picked.pdf');
  pickedFile.write('12345');
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: pickedFile.uri, name: 'Plan.pdf', mimeType: PDF_MIME }],
  });
  expect(await files.pickFiles()).toMatchObject([{ filename: 'Plan.pdf', mime: PDF_MIME, size: 5 }]);
});

test('picks no files when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pickFiles()).toEqual([]);
});

test('a form part has the type without which Android refuses an upload', async () => {
  expect(await files.createFormPart('drafts/5/plan.pdf')).toEqual({
    uri: `${Paths.document.uri}private/drafts/5/plan.pdf`,
    name: 'file',
    type: 'application/octet-stream',
  });
});

test('opens a file in a viewer on Android, and in the share sheet on iOS', async () => {
  await files.open('downloads/6/plan.pdf', PDF_MIME);
  expect([startActivityAsync, shareAsync].map(({ mock }) => mock.calls.length)).toEqual(
    Platform.select({ android: [1, 0], ios: [0, 1] }),
  );
});

test('shares a file that no installed viewer opens', async () => {
  startActivityAsync.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));
  await files.open('downloads/6/plan.pdf', PDF_MIME);
  expect(shareAsync).toHaveBeenCalledWith(`${Paths.cache.uri}downloads/6/plan.pdf`, { mimeType: PDF_MIME });
});
