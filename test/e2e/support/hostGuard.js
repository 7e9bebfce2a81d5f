import { networkInterfaces } from 'node:os';

const NETWORK_PROTOCOLS = ['http:', 'https:', 'ws:', 'wss:'];
// The stack has all of these names: `npm run dev` serves images at the address that a phone can reach.
const LOCAL_HOSTNAMES = [
  'localhost',
  ...Object.values(networkInterfaces()).flatMap((entries) => entries.map(({ address }) => address)),
];

/** Records the requests of browser contexts that go to another server than the local ones of `allowedUrls`. */
export function createHostGuard(allowedUrls) {
  const allowedPorts = new Set(allowedUrls.map((url) => new URL(url).port));
  const requestedUrls = new Set();
  const recordRequest = (request) => requestedUrls.add(request.url());

  function isForeign(url) {
    const { protocol, hostname, port } = new URL(url);
    return (
      NETWORK_PROTOCOLS.includes(protocol) && !(LOCAL_HOSTNAMES.includes(hostname) && allowedPorts.has(port))
    );
  }

  return {
    /** Covers the pages, frames, workers and WebSockets that `context` opens from now on. */
    watchContext(context) {
      context.on('request', recordRequest);
      context.on('page', (page) => page.on('websocket', recordRequest));
    },
    allowServer: (url) => allowedPorts.add(new URL(url).port),
    listForeignRequests: () => [...requestedUrls].filter(isForeign),
  };
}
