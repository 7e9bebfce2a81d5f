import { ApiError, isRefusal, isTransientError } from '../../api/ApiError';
import { deleteSource, listSources, saveDavSource } from '../../database/collections/sources';
import { getSourceHost, isSameLogin } from '../../domain/collections/sourceForm';
import { getGatewayUrl } from '../accounts/gatewayUrl';

function testLogin(runtime, dav, password) {
  return runtime.services
    .createTransport({ serverUrl: getGatewayUrl(runtime) })
    .createGatewaySession({ dav, password });
}

/** Returns the `logins` whose protocol the server offers. Throws the first error when it offers none. */
async function filterWorkingLogins(runtime, logins, password) {
  const workingLogins = [];
  let firstError = null;
  for (const dav of logins) {
    try {
      await testLogin(runtime, dav, password);
      workingLogins.push(dav);
    } catch (error) {
      const isProtocolMissing = isRefusal(error) || (workingLogins.length > 0 && !isTransientError(error));
      if (!isProtocolMissing) throw error;
      firstError ??= error;
    }
  }
  if (workingLogins.length === 0) throw firstError;
  return workingLogins;
}

async function storeLogin({ services, database, collectionSync }, id, dav, password) {
  const credentialRef = `source.${services.createUuid()}`;
  await services.secretStore.setSecret(credentialRef, password);
  try {
    const source = { id, dav, credentialRef, name: getSourceHost(dav.url) };
    collectionSync.syncSource(await database.write((connection) => saveDavSource(connection, source)));
  } catch (error) {
    await services.secretStore.deleteSecret(credentialRef);
    throw error;
  }
}

async function deleteLogin({ services, collectionSync }, { credentialRef }) {
  collectionSync.discardTransports();
  await services.secretStore.deleteSecret(credentialRef);
}

/** Adds a source for each of `types` that the server offers, and starts its sync. */
export async function addDavSources(runtime, { types, password, ...login }) {
  const sources = await runtime.database.read(listSources);
  const newLogins = types
    .map((type) => ({ type, ...login }))
    .filter((dav) => !sources.some((source) => source.dav && isSameLogin(source.dav, dav)));
  if (newLogins.length === 0)
    throw new ApiError('duplicate_account', `A source with the URL ${login.url} exists.`);

  for (const dav of await filterWorkingLogins(runtime, newLogins, password))
    await storeLogin(runtime, null, dav, password);
}

export async function changeDavLogin(runtime, source, { url, username, certificateFingerprint, password }) {
  const dav = { type: source.dav.type, url, username, certificateFingerprint };
  await testLogin(runtime, dav, password);
  await storeLogin(runtime, source.id, dav, password);
  await deleteLogin(runtime, source);
}

/** Deletes the source's data and password from the device. The server is not changed. */
export async function removeDavSource(runtime, source) {
  await deleteLogin(runtime, source);
  await runtime.database.write((connection) => deleteSource(connection, source.id));
}
