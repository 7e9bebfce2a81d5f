import { once } from 'node:events';
import { createServer } from 'node:http';

import { createHttpTransport } from './httpTransport';
import { STALL_TIMEOUT_MS } from './stallTimeout';

const PROFILE = { displayName: 'Sam', addresses: [] };
const buildError = (code) => ({ code, message: `Server text of ${code}.`, details: {} });

let server;
let responses;
let authorizationHeaders;
let transport;

beforeEach(async () => {
  authorizationHeaders = [];
  server = createServer((request, response) => {
    authorizationHeaders.push(request.headers.authorization);
    if (responses.length === 0) return;
    const [status, body] = responses.shift();
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const tokens = ['first', 'second'];
  const tokenSource = { getToken: async () => tokens[0], discardToken: async () => tokens.shift() };
  transport = createHttpTransport({ serverUrl: `http://127.0.0.1:${server.address().port}`, tokenSource });
});

afterEach(() => {
  jest.useRealTimers();
  server.close();
});

test('repeats a request with a new token after the server rejects the old one', async () => {
  responses = [
    [401, buildError('invalid_token')],
    [200, PROFILE],
  ];

  await transport.getProfile();

  expect(authorizationHeaders).toEqual(['Bearer first', 'Bearer second']);
});

test("passes on the server's code and message of a refusal", async () => {
  responses = [[403, buildError('operation_refused')]];

  await expect(transport.getProfile()).rejects.toMatchObject(buildError('operation_refused'));
});

test.each([
  ['a server error', [500, buildError('internal_error')]],
  ["a proxy's error page", [404, '<h1>Not Found</h1>']],
])('reports %s as an unreachable server', async (_description, response) => {
  responses = [response];

  await expect(transport.getProfile()).rejects.toMatchObject({ code: 'server_unreachable' });
});

test('rejects a response that does not match its schema', async () => {
  responses = [[200, { displayName: 1 }]];

  await expect(transport.getProfile()).rejects.toMatchObject({ name: 'ZodError' });
});

test('reports an upload without progress as an unreachable server', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  responses = [];
  const results = Promise.allSettled([transport.sendMessage('key', {}, [])]);
  const [request] = await once(server, 'request');
  await once(request.resume(), 'end');

  await jest.advanceTimersByTimeAsync(2 * STALL_TIMEOUT_MS);

  expect(await results).toMatchObject([{ reason: { code: 'server_unreachable' } }]);
});
