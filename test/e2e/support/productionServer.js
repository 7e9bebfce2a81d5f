import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { request as requestHttp } from 'node:http';
import { createServer } from 'node:https';
import { connect } from 'node:net';
import path from 'node:path';
import { pipeline } from 'node:stream';

const CONTENT_TYPES = {
  '.css': 'text/css',
  '.html': 'text/html',
  '.ico': 'image/x-icon',
  '.js': 'text/javascript',
  '.json': 'application/json',
  '.mjs': 'text/javascript',
  '.png': 'image/png',
  '.wasm': 'application/wasm',
};

export function readStackCertificate({ caPath }) {
  const readPem = (filename) => readFileSync(path.join(path.dirname(caPath), filename));
  return { cert: readPem('certificate.pem'), key: readPem('key.pem') };
}

/** Serves `buildDirectory` over HTTPS and forwards all other paths to the stack's API, as a reverse proxy does. */
export async function startProductionServer(stack, buildDirectory) {
  const api = new URL(stack.apiUrl);
  const sockets = new Set();
  // The API accepts WebSockets only from the origins of its configuration.
  const getApiHeaders = ({ headers }) => ({ ...headers, origin: stack.appUrl });

  function forwardRequest(request, response) {
    const options = { path: request.url, method: request.method, headers: getApiHeaders(request) };
    const apiRequest = requestHttp(api, options, (apiResponse) =>
      apiResponse.pipe(response.writeHead(apiResponse.statusCode, apiResponse.headers)),
    );
    request.pipe(apiRequest).on('error', () => response.destroy());
  }

  function forwardWebSocket(request, socket) {
    const apiSocket = connect(api.port, api.hostname);
    const headerLines = Object.entries(getApiHeaders(request)).map(
      ([name, value]) => `${name}: ${value}\r\n`,
    );
    apiSocket.write(`GET ${request.url} HTTP/1.1\r\n${headerLines.join('')}\r\n`);
    pipeline(socket, apiSocket, socket, () => apiSocket.destroy());
  }

  const server = createServer(readStackCertificate(stack), (request, response) => {
    const { pathname } = new URL(request.url, api);
    const filePath = path.join(buildDirectory, pathname === '/' ? 'index.html' : pathname);
    if (!existsSync(filePath)) return forwardRequest(request, response);
    response.writeHead(200, {
      'Content-Type': CONTENT_TYPES[path.extname(filePath)],
      'Cache-Control': 'no-store',
    });
    response.end(readFileSync(filePath));
  });
  server.on('upgrade', forwardWebSocket).on('connection', (socket) => sockets.add(socket));
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `https://localhost:${server.address().port}`,
    stop() {
      server.close();
      sockets.forEach((socket) => socket.destroy());
    },
  };
}
