import { expect, test } from './support/fixtures';

test('the host guard reports requests and WebSockets to a server that is not configured', async ({
  page,
  stack,
  hostGuard,
}) => {
  const socketUrl = stack.controlUrl.replace('http', 'ws');
  await page.goto('/manifest.json');
  await page.evaluate((url) => fetch(url, { mode: 'no-cors' }), stack.controlUrl);
  await page.evaluate((url) => void new WebSocket(url), socketUrl);

  await expect.poll(hostGuard.listForeignRequests).toEqual([`${stack.controlUrl}/`, `${socketUrl}/`]);
  hostGuard.allowServer(stack.controlUrl);
});
