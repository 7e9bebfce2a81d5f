import { createEncryptedSecretStore } from './secretStore';

const PASSPHRASE = 'lantern orchard tide';

let items;

/** Returns the store of a new launch on the same storage. */
function launchStore() {
  const secretStore = createEncryptedSecretStore({
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, value) => items.set(key, value),
    removeItem: (key) => items.delete(key),
  });
  secretStore.passphraseLock.refreshState();
  return { ...secretStore, ...secretStore.passphraseLock };
}

function waitForCreationPrompt({ store }) {
  return new Promise((resolve) => store.subscribe(({ prompt }) => prompt === 'create' && resolve()));
}

async function launchStoreWithSecret() {
  const secretStore = launchStore();
  await Promise.all([
    waitForCreationPrompt(secretStore).then(() => secretStore.createPassphrase(PASSPHRASE)),
    secretStore.setSecret('account.1', 'mail password'),
  ]);
  return secretStore;
}

async function readAfterLaunch(passphrase, key) {
  const secretStore = launchStore();
  await secretStore.unlockSecrets(passphrase);
  return secretStore.getSecret(key);
}

beforeEach(() => {
  items = new Map();
});

test('a store without secrets answers without a passphrase', async () => {
  expect(await launchStore().getSecret('account.1')).toBeNull();
});

test('a read of a locked store waits through a wrong passphrase for the right one', async () => {
  await launchStoreWithSecret();
  const secretStore = launchStore();
  const secret = secretStore.getSecret('account.1');

  await expect(secretStore.unlockSecrets('wrong')).rejects.toMatchObject({ code: 'wrong_passphrase' });
  await secretStore.unlockSecrets(PASSPHRASE);

  expect(await secret).toBe('mail password');
});

test('cancelling the creation of a passphrase rejects the write and stores nothing', async () => {
  const secretStore = launchStore();
  waitForCreationPrompt(secretStore).then(secretStore.cancelCreation);

  await expect(secretStore.setSecret('account.1', 'mail password')).rejects.toMatchObject({
    code: 'passphrase_required',
  });
  expect(items.size).toBe(0);
});

test('discarding the locked secrets answers a waiting read with null', async () => {
  await launchStoreWithSecret();
  const secretStore = launchStore();
  const secret = secretStore.getSecret('account.1');
  secretStore.discardLockedSecrets();

  expect(await secret).toBeNull();
});

test('concurrent writes keep each other', async () => {
  const secretStore = await launchStoreWithSecret();
  await Promise.all([
    secretStore.setSecret('account.2', 'token'),
    secretStore.setSecret('source.1', 'other'),
  ]);

  expect(await readAfterLaunch(PASSPHRASE, 'account.2')).toBe('token');
});

test('every write uses a new initialization vector', async () => {
  const secretStore = await launchStoreWithSecret();
  const { iv } = JSON.parse(items.get('secrets'));
  await secretStore.setSecret('account.1', 'mail password');

  expect(JSON.parse(items.get('secrets')).iv).not.toBe(iv);
});

test('after the last secret is deleted, the next launch has nothing to unlock', async () => {
  await (await launchStoreWithSecret()).deleteSecret('account.1');

  expect(launchStore().store.getState().prompt).toBeNull();
});

test('changing the passphrase requires the current one', async () => {
  const secretStore = await launchStoreWithSecret();

  await expect(secretStore.changePassphrase('wrong', 'gravel kettle north')).rejects.toMatchObject({
    code: 'wrong_passphrase',
  });
});

test('a changed passphrase replaces the previous one', async () => {
  await (await launchStoreWithSecret()).changePassphrase(PASSPHRASE, 'gravel kettle north');

  expect(await readAfterLaunch('gravel kettle north', 'account.1')).toBe('mail password');
  await expect(readAfterLaunch(PASSPHRASE, 'account.1')).rejects.toMatchObject({ code: 'wrong_passphrase' });
});
