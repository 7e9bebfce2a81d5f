import { once } from 'node:events';
import { createServer, request as createRequest } from 'node:http';

/**
 * Forwards HTTP to `apiUrl`. `failNextSend(fault)` disturbs the next send request, and resolves once it has:
 * - `cutRequest` closes the connection before the API sees the request.
 * - `cutResponse` closes it after the API has answered.
 * - `holdRequest` and `holdResponse` leave it open for good at those points.
 */
export async function startFaultProxy(apiUrl) {
  const pendingFaults = [];

  const server = createServer((request, response) => {
    const { fault, onApplied } = (request.url.startsWith('/outbox') && pendingFaults.shift()) || {};

    function applyFault() {
      if (fault.startsWith('cut')) request.socket.destroy();
      onApplied();
    }

    if (fault?.endsWith('Request')) return applyFault();
    const { method, headers } = request;
    const apiRequest = createRequest(
      apiUrl + request.url,
      { method, headers, agent: false },
      (apiResponse) => {
        if (fault) apiResponse.resume().on('end', applyFault);
        else apiResponse.pipe(response.writeHead(apiResponse.statusCode, apiResponse.headers));
      },
    );
    request.pipe(apiRequest).on('error', (error) => response.destroy(error));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    failNextSend: (fault) => new Promise((onApplied) => pendingFaults.push({ fault, onApplied })),
    stop: () => server.close().closeAllConnections(),
  };
}
