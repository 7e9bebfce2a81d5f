// Other tests trust the stack to prepare and observe the servers, so its control API is tested here.
import { randomUUID } from 'node:crypto';

import { expect, test } from './support/fixtures';

const VCARD = 'BEGIN:VCARD\r\nVERSION:3.0\r\nUID:ada\r\nFN:Ada Byron\r\nN:Byron;Ada;;;\r\nEND:VCARD\r\n';

async function createGatewaySession(request, stack, { email, password, imap, smtp }) {
  const data = { password, mail: { email, imap, smtp, shouldTestSmtp: true }, dav: null };
  return (await request.post(`${stack.apiUrl}/gateway/session`, { data })).json();
}

async function createVendorHeaders(request, { serverUrl, email, password }) {
  const response = await request.post(`${serverUrl}/session`, { data: { email, password } });
  return { Authorization: `Bearer ${(await response.json()).token}` };
}

async function createGatewayHeaders(request, stack, account) {
  return { Authorization: `Bearer ${(await createGatewaySession(request, stack, account)).token}` };
}

async function sendMessage(request, stack, headers, sender, recipient) {
  const message = {
    messageId: `${randomUUID()}@test.example`,
    sender: { name: '', email: sender.email },
    to: [{ name: '', email: recipient.email }],
    cc: [],
    bcc: [],
    subject: 'Submitted',
    html: '<p>Hello</p>',
    inReplyTo: null,
    references: [],
    attachments: [],
  };
  const options = {
    headers,
    params: { idempotencyKey: randomUUID() },
    multipart: { message: JSON.stringify(message) },
  };
  return (await request.post(`${stack.apiUrl}/outbox`, options)).json();
}

async function listSubjects(stack, account, mailbox) {
  return (await stack.listMessages(account, mailbox)).map(({ subject }) => subject);
}

async function deliverAndGetUids(stack, account, subject) {
  await stack.deliver(account, { subject });
  return (await stack.listMessages(account)).map(({ uid }) => uid);
}

test('the gateway accepts the settings of a new IMAP account', async ({ request, stack, imapAccount }) => {
  expect(await createGatewaySession(request, stack, imapAccount)).toHaveProperty('token');
});

test('a changed password makes the old one wrong', async ({ request, stack, imapAccount }) => {
  await stack.setPassword(imapAccount, 'another-password');

  expect(await createGatewaySession(request, stack, imapAccount)).toMatchObject({ code: 'wrong_password' });
});

test('the closed port is unreachable', async ({ request, stack, imapAccount }) => {
  imapAccount.imap.port = stack.ports.closed;

  expect(await createGatewaySession(request, stack, imapAccount)).toMatchObject({
    code: 'server_unreachable',
  });
});

test('the untrusted port works once its certificate is pinned', async ({ request, stack, imapAccount }) => {
  imapAccount.imap.port = stack.ports.untrustedImap;
  const refusal = await createGatewaySession(request, stack, imapAccount);
  expect(refusal.code).toBe('certificate_invalid');

  imapAccount.imap.certificateFingerprint = refusal.details.fingerprint;

  expect(await createGatewaySession(request, stack, imapAccount)).toHaveProperty('token');
});

test('a reply has the threading headers of its parent', async ({ stack, imapAccount }) => {
  const parent = await stack.deliver(imapAccount, { subject: 'Größe' });
  await stack.deliver(imapAccount, { parent, mailbox: 'Sent' });

  expect(await stack.listMessages(imapAccount, 'Sent')).toMatchObject([
    { subject: 'Re: Größe', inReplyTo: parent.messageId, references: [parent.messageId] },
  ]);
});

test('automatic setup finds the local servers', async ({ request, stack, imapAccount }) => {
  const response = await request.post(`${stack.apiUrl}/gateway/autoconfig`, {
    data: { email: imapAccount.email },
  });

  expect(await response.json()).toMatchObject({
    imap: { host: 'imap.test.example', port: stack.ports.imapTls },
  });
});

test('mail from an IMAP account reaches a vendor account', async ({ request, stack, imapAccount }) => {
  const recipient = await stack.createVendorAccount();
  const headers = await createGatewayHeaders(request, stack, imapAccount);

  await sendMessage(request, stack, headers, imapAccount, recipient);

  expect(await listSubjects(stack, recipient, 'INBOX')).toEqual(['Submitted']);
});

test('the worker relays vendor mail to a new IMAP account', async ({ request, stack, vendorAccount }) => {
  const recipient = { email: `${randomUUID()}@example.org` };
  const headers = await createVendorHeaders(request, vendorAccount);

  await sendMessage(request, stack, headers, vendorAccount, recipient);

  await expect.poll(() => stack.listSubmissions(vendorAccount)).toHaveLength(1);
  expect(await listSubjects(stack, recipient, 'INBOX')).toEqual(['Submitted']);
});

test('the SMTP server refuses a message on request', async ({ request, stack, imapAccount }) => {
  const headers = await createGatewayHeaders(request, stack, imapAccount);
  await stack.setSmtpBehavior(imapAccount, { dataReply: '554 5.7.1 Refused' });

  const result = await sendMessage(request, stack, headers, imapAccount, imapAccount);

  expect(result.code).toBe('message_refused');
});

test('another client changes flags', async ({ stack, imapAccount }) => {
  const uids = await deliverAndGetUids(stack, imapAccount, 'Flag me');

  await stack.changeFlags(imapAccount, { uids, add: ['\\Seen', '\\Flagged'] });
  await stack.changeFlags(imapAccount, { uids, remove: ['\\Seen'] });

  expect(await stack.listMessages(imapAccount)).toMatchObject([{ flags: ['\\Flagged'] }]);
});

test('another client moves a message', async ({ stack, imapAccount }) => {
  const uids = await deliverAndGetUids(stack, imapAccount, 'Move me');

  await stack.moveMessages(imapAccount, { uids, destination: 'Receipts' });

  expect(await listSubjects(stack, imapAccount, 'INBOX')).toEqual([]);
  expect(await listSubjects(stack, imapAccount, 'Receipts')).toEqual(['Move me']);
});

test('a UIDVALIDITY change gives an old UID to another message', async ({ stack, imapAccount }) => {
  await stack.deliverAll(imapAccount, [{ subject: 'First' }, { subject: 'Second' }]);
  const [{ uid }] = await stack.listMessages(imapAccount);

  await stack.changeUidValidity(imapAccount);

  expect((await stack.listMessages(imapAccount))[0]).toMatchObject({ uid, subject: 'Second' });
});

test('a vendor account lists delivered mail', async ({ stack, vendorAccount }) => {
  await stack.deliver(vendorAccount, { subject: 'Stored', flags: ['\\Seen'] });

  expect(await stack.listMessages(vendorAccount)).toMatchObject([{ subject: 'Stored', flags: ['\\Seen'] }]);
});

for (const [fault, expectedStatus] of [
  [null, 200],
  ['401', 401],
  ['500', 500],
]) {
  test(`the vendor stand-in answers ${expectedStatus}`, async ({ request, stack, standInAccount }) => {
    const headers = await createVendorHeaders(request, standInAccount);

    await stack.setStandInFault(standInAccount, fault);

    const response = await request.get(`${standInAccount.serverUrl}/mailboxes`, { headers });
    expect(response.status()).toBe(expectedStatus);
  });
}

test('the vendor stand-in hangs', async ({ request, stack, standInAccount }) => {
  await stack.setStandInFault(standInAccount, 'hang');

  await expect(request.get(`${standInAccount.serverUrl}/mailboxes`, { timeout: 200 })).rejects.toThrow(
    /Timeout/,
  );
});

test('the image log lists the requests of this test', async ({ request, remoteImages }) => {
  await request.get(remoteImages.getUrl('banner.png'));

  expect(await remoteImages.listRequests()).toEqual(['banner.png']);
});

test('the unsubscribe log lists one-click requests', async ({ request, stack, imapAccount }) => {
  const url = `https://letters.work.example/unsubscribe/${randomUUID()}`;
  const headers = await createGatewayHeaders(request, stack, imapAccount);

  await request.post(`${stack.apiUrl}/unsubscribe`, { headers, data: { url } });

  expect(await stack.listUnsubscribeRequests()).toContain(url);
});

test('another client writes a DAV object', async ({ stack, davAccount }) => {
  await stack.putDavObject(davAccount, 'contacts', 'ada.vcf', VCARD);

  expect(await stack.listDavObjects(davAccount, 'contacts')).toEqual({
    'ada.vcf': expect.stringContaining('FN:Ada Byron'),
  });
});

test('every server accepts the demo data', async ({ stack, demoAccount, demoDavAccount }) => {
  const demoVendorAccount = await stack.createVendorAccount({ demo: true });

  expect(await listSubjects(stack, demoAccount, 'INBOX')).toContain('The jellyfish room');
  expect(await listSubjects(stack, demoVendorAccount, 'INBOX')).toContain('New address');
  expect(Object.values(await stack.listDavObjects(demoDavAccount, 'calendar')).join()).toContain(
    'Hang the squid',
  );
});
