import { once } from 'node:events';
import { createServer } from 'node:http';

import { createHttpTransport } from './httpTransport';
import { createMemoryFiles } from '../../test/fakes/createMemoryFiles';

const PATH = 'downloads/1/plan.txt';
let server;

afterEach(() => server.close().closeAllConnections());

async function setUpDownload(handleRequest) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const files = createMemoryFiles();
  const tokens = ['first', 'second'];
  const tokenSource = { getToken: async () => tokens[0], discardToken: async () => tokens.shift() };
  const transport = createHttpTransport({
    serverUrl: `http://127.0.0.1:${server.address().port}`,
    tokenSource,
    files,
  });
  return {
    files,
    downloadFile: (options) => transport.downloadAttachment({ uid: 1 }, { path: PATH, ...options }),
  };
}

test('renews an expired token and repeats the download', async () => {
  const { files, downloadFile } = await setUpDownload((request, response) => {
    if (request.headers.authorization === 'Bearer second') response.end('Floor plan');
    else
      response
        .writeHead(401)
        .end(JSON.stringify({ code: 'invalid_token', message: 'Expired.', details: {} }));
  });

  await downloadFile();

  expect(await files.readText(PATH)).toBe('Floor plan');
});

test('leaves no file when the connection ends early', async () => {
  const { files, downloadFile } = await setUpDownload((_request, response) => response.write('Floor'));

  await expect(downloadFile({ onProgress: () => server.closeAllConnections() })).rejects.toMatchObject({
    code: 'server_unreachable',
  });

  expect(files.contentsByPath.size).toBe(0);
});

test('leaves no file when the download is cancelled', async () => {
  const { files, downloadFile } = await setUpDownload((_request, response) => response.write('Floor'));
  const controller = new AbortController();

  await expect(
    downloadFile({ signal: controller.signal, onProgress: () => controller.abort() }),
  ).rejects.toMatchObject({ name: 'AbortError' });

  expect(files.contentsByPath.size).toBe(0);
});

test("reports a proxy's error page as an unreachable server", async () => {
  const { downloadFile } = await setUpDownload((_request, response) =>
    response.writeHead(502).end('<h1>Bad gateway'),
  );

  await expect(downloadFile()).rejects.toMatchObject({ code: 'server_unreachable' });
});

test.each(['downloads/../mail.db', '/mail.db', 'downloads\\..\\mail.db'])(
  'refuses the path %s',
  async (path) => {
    const { downloadFile } = await setUpDownload((_request, response) => response.end('Floor plan'));

    await expect(downloadFile({ path })).rejects.toThrow('must be relative');
  },
);
