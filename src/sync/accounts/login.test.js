import { addImapAccount, addVendorAccount } from './addAccount';
import { changeGatewayUrl, getGatewayUrl } from './gatewayUrl';
import { createSessionRevoker, startSessionRevocation } from './sessionRevoker';
import { signInToImapAccount, signInToVendorAccount } from './signIn';
import { signOutOfAccount } from './signOut';
import { DAV_LOGIN, openAddressBook } from '../../../test/addressBook';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { buildAccount, SAM } from '../../../test/factories';
import { FAKE_PASSWORD } from '../../../test/fakes/FakeServer';
import { listAccounts } from '../../database/accounts';
import { listIdentities } from '../../database/identities';

const { imap, smtp } = buildAccount();
const IMAP_LOGIN = { email: SAM.email, displayName: SAM.name, password: FAKE_PASSWORD, imap, smtp };
const VENDOR_LOGIN = {
  email: 'sam@vendor.example',
  password: FAKE_PASSWORD,
  serverUrl: 'https://vendor.example',
};
const VENDOR_ALIAS = 'hello@vendor.example';
const OWN_GATEWAY_URL = 'https://own.example';

let runtime;
let server;
let writtenSecrets;

beforeEach(async () => {
  ({ runtime, server } = await createTestRuntime({ hasAccount: false }));
  writtenSecrets = jest.spyOn(runtime.services.secretStore, 'setSecret').mock.calls;
});

afterEach(() => runtime.mailSync.stopAllAccounts());

async function listSecrets() {
  const keys = [...new Set(writtenSecrets.map(([key]) => key))];
  return (await Promise.all(keys.map(runtime.services.secretStore.getSecret))).filter(Boolean);
}

const listCalls = (method) => server.calls.filter((call) => call.method === method);
const listStoredAccounts = () => runtime.database.read(listAccounts);

function setVendorProfile(loginEmail) {
  const profile = { displayName: SAM.name, addresses: [VENDOR_LOGIN.email, VENDOR_ALIAS] };
  server.getMailStore(loginEmail).getProfile = () => profile;
}

describe('IMAP account', () => {
  test('the first sync uses the session of the login test', async () => {
    const account = await addImapAccount(runtime, IMAP_LOGIN);

    expect(await runtime.mailSync.syncAccountFully(account.id)).toBe(true);
    expect(listCalls('createGatewaySession')).toHaveLength(1);
  });

  test('tests the SMTP login too', async () => {
    await addImapAccount(runtime, IMAP_LOGIN);

    expect(listCalls('createGatewaySession')[0].parameters[0].mail.shouldTestSmtp).toBe(true);
  });

  test('keeps the password only in the keychain', async () => {
    await addImapAccount(runtime, IMAP_LOGIN);

    expect(await listSecrets()).toEqual([FAKE_PASSWORD]);
    expect(JSON.stringify(await listStoredAccounts())).not.toContain(FAKE_PASSWORD);
  });

  test('stores nothing after a wrong password', async () => {
    await expect(addImapAccount(runtime, { ...IMAP_LOGIN, password: 'wrong' })).rejects.toMatchObject({
      code: 'wrong_password',
    });

    expect(await listStoredAccounts()).toEqual([]);
    expect(await listSecrets()).toEqual([]);
  });

  test('refuses a duplicate', async () => {
    await addImapAccount(runtime, IMAP_LOGIN);

    await expect(addImapAccount(runtime, IMAP_LOGIN)).rejects.toMatchObject({ code: 'duplicate_account' });
  });

  test('saves new server settings with the stored password', async () => {
    const account = await addImapAccount(runtime, IMAP_LOGIN);

    await signInToImapAccount(runtime, account, { imap: { ...imap, port: 1993 }, smtp, password: '' });
    await runtime.mailSync.refreshAccount(account.id);

    expect(listCalls('createGatewaySession').at(-1).parameters).toMatchObject([
      { password: FAKE_PASSWORD, mail: { imap: { port: 1993 }, shouldTestSmtp: false } },
    ]);
  });

  test('keeps the working login when a new one fails', async () => {
    const account = await addImapAccount(runtime, IMAP_LOGIN);
    const login = { imap: { ...imap, port: 1993 }, smtp, password: 'wrong' };

    await expect(signInToImapAccount(runtime, account, login)).rejects.toMatchObject({
      code: 'wrong_password',
    });

    expect(await listStoredAccounts()).toMatchObject([{ state: 'active', imap }]);
    expect(await listSecrets()).toEqual([FAKE_PASSWORD]);
  });
});

describe('vendor account', () => {
  test('sends the password once and keeps only the token', async () => {
    const account = await addVendorAccount(runtime, VENDOR_LOGIN);
    await runtime.mailSync.syncAccountFully(account.id);

    expect(server.calls.filter((call) => JSON.stringify(call).includes(FAKE_PASSWORD))).toHaveLength(1);
    expect((await listSecrets()).map(JSON.parse)).toEqual([
      { token: VENDOR_LOGIN.email, expiresAt: expect.any(String), renewAt: expect.any(Number) },
    ]);
  });

  test('takes its name and addresses from the profile', async () => {
    setVendorProfile(VENDOR_ALIAS);

    const account = await addVendorAccount(runtime, { ...VENDOR_LOGIN, email: VENDOR_ALIAS });

    expect(account).toMatchObject({ email: VENDOR_LOGIN.email, displayName: SAM.name });
    expect(await runtime.database.read(listIdentities)).toMatchObject([
      { address: VENDOR_LOGIN.email },
      { address: VENDOR_ALIAS },
    ]);
  });

  describe('that is added again under an alias', () => {
    let result;

    beforeEach(async () => {
      await addVendorAccount(runtime, VENDOR_LOGIN);
      setVendorProfile(VENDOR_ALIAS);
      [result] = await Promise.allSettled([
        addVendorAccount(runtime, { ...VENDOR_LOGIN, email: VENDOR_ALIAS }),
      ]);
    });

    test('is refused as a duplicate', () => {
      expect(result.reason).toMatchObject({ code: 'duplicate_account' });
    });

    test('keeps no second session', async () => {
      await runtime.sessionRevoker.revokeSessions();

      expect(await listSecrets()).toHaveLength(1);
      expect(listCalls('deleteSession')).toMatchObject([{ parameters: [VENDOR_ALIAS] }]);
    });
  });

  test('signs out without waiting for the server to revoke the session', async () => {
    const account = await addVendorAccount(runtime, VENDOR_LOGIN);
    server.blockCalls('deleteSession');

    await signOutOfAccount(runtime, account);

    expect(await listStoredAccounts()).toMatchObject([{ state: 'needsLogin' }]);
  });

  describe('after an offline sign-out', () => {
    let stopFailing;
    let stopRevocation;

    beforeEach(async () => {
      jest.useFakeTimers();
      stopRevocation = startSessionRevocation(runtime);
      stopFailing = server.failCalls('deleteSession', 'server_unreachable');
      await signOutOfAccount(runtime, await addVendorAccount(runtime, VENDOR_LOGIN));
      await jest.advanceTimersByTimeAsync(0);
      server.calls.length = 0;
    });

    afterEach(() => {
      stopRevocation();
      jest.useRealTimers();
    });

    test('revokes the session once when the server is reachable again', async () => {
      stopFailing();
      await jest.advanceTimersByTimeAsync(20 * 60_000);

      expect(listCalls('deleteSession')).toMatchObject([{ parameters: [VENDOR_LOGIN.email] }]);
    });

    test('revokes the session after a restart', async () => {
      await createSessionRevoker(runtime).revokeSessions();

      expect(listCalls('deleteSession')).toMatchObject([{ parameters: [VENDOR_LOGIN.email] }]);
    });

    test('deletes the token when it has expired', async () => {
      await jest.advanceTimersByTimeAsync(70 * 60_000);

      expect(await listSecrets()).toEqual([]);
    });
  });

  test('syncs again after a new sign-in', async () => {
    const account = await addVendorAccount(runtime, VENDOR_LOGIN);
    await signOutOfAccount(runtime, account);

    await signInToVendorAccount(runtime, account, FAKE_PASSWORD);

    expect(await runtime.mailSync.refreshAccount(account.id)).toBe(true);
  });
});

describe('gateway address', () => {
  test('applies to IMAP accounts and not to vendor accounts', async () => {
    await addImapAccount(runtime, IMAP_LOGIN);
    await addVendorAccount(runtime, VENDOR_LOGIN);

    await changeGatewayUrl(runtime, OWN_GATEWAY_URL);

    expect(getGatewayUrl(runtime)).toBe(OWN_GATEWAY_URL);
    expect(await listStoredAccounts()).toMatchObject([
      { serverUrl: OWN_GATEWAY_URL },
      { serverUrl: VENDOR_LOGIN.serverUrl },
    ]);
  });

  test('applies to the existing DAV sources', async () => {
    const { syncSources } = await openAddressBook(runtime, DAV_LOGIN);
    const { calls } = jest.spyOn(runtime.services, 'createTransport').mock;

    await changeGatewayUrl(runtime, OWN_GATEWAY_URL);
    await syncSources();

    expect(calls.flat().filter(({ tokenSource }) => tokenSource)).toMatchObject([
      { serverUrl: OWN_GATEWAY_URL },
    ]);
  });

  test('stays the same when the new server does not answer', async () => {
    server.failCalls('checkHealth', 'server_unreachable');

    await expect(changeGatewayUrl(runtime, OWN_GATEWAY_URL)).rejects.toMatchObject({
      code: 'server_unreachable',
    });

    expect(getGatewayUrl(runtime)).toBe(runtime.services.defaultServerUrl);
  });
});
