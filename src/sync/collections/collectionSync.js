import { createStore } from 'zustand/vanilla';

import { downloadChanges } from './downloadChanges';
import { uploadChanges } from './uploadChanges';
import { isRefusal } from '../../api/ApiError';
import {
  getSource,
  insertVendorSources,
  listSources,
  recordSyncResult,
  storeRemoteCollections,
} from '../../database/collections/sources';
import { getGatewayUrl } from '../accounts/gatewayUrl';
import { createSerialTasksByKey } from '../serialTask';
import { createGatewayTokenSource } from '../tokenSources';

/** A collection that the server refuses does not stop the others. Its error is thrown at the end. */
async function syncCollections(runtime, sourceId, transport) {
  const remoteCollections = await transport.listCollections();
  const collections = await runtime.database.write((connection) =>
    storeRemoteCollections(connection, sourceId, remoteCollections),
  );
  let refusal = null;
  for (const collection of collections) {
    const context = { ...runtime, transport, collection };
    try {
      await uploadChanges(context);
      await downloadChanges(context);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      refusal ??= error;
    }
  }
  if (refusal) throw refusal;
}

/** Syncs the calendars, task lists and address books of DAV sources and vendor accounts. */
export function createCollectionSync(runtime) {
  const { database, services, transports } = runtime;
  /** Maps a source id to true while it syncs. */
  const activityStore = createStore(() => ({}));
  const davTransports = new Map();

  function getTransport({ accountId, dav, credentialRef }) {
    if (accountId) return transports.getTransport(accountId);
    const serverUrl = getGatewayUrl(runtime);
    // Every new login has a new credentialRef.
    const key = `${credentialRef} ${serverUrl}`;
    if (!davTransports.has(key)) {
      const tokenSource = createGatewayTokenSource(services, { serverUrl, credentialRef }, { dav });
      davTransports.set(key, services.createTransport({ serverUrl, tokenSource }));
    }
    return davTransports.get(key);
  }

  /** Resolves with the error that it recorded for the source, or with null. */
  const syncSource = createSerialTasksByKey(async (sourceId) => {
    const source = await database.read((connection) => getSource(connection, sourceId));
    if (!source) return null;
    // Repeating a refused login can make the provider lock the account.
    if (source.error?.code === 'wrong_password') return source.error;

    let syncError = null;
    activityStore.setState({ [sourceId]: true });
    try {
      await syncCollections(runtime, sourceId, await getTransport(source));
    } catch (error) {
      syncError = error;
    }
    await database
      .write((connection) => recordSyncResult(connection, source, syncError))
      .catch((error) => console.error(`Recording the sync of source ${sourceId} failed.`, error))
      .finally(() => activityStore.setState({ [sourceId]: false }));
    return syncError;
  });

  function loadSources() {
    return database.write(async (connection) => {
      await insertVendorSources(connection);
      return listSources(connection);
    });
  }

  /** Resolves with the errors of the sources that failed. */
  async function syncAllSources() {
    const errors = await Promise.all((await loadSources()).map(({ id }) => syncSource(id)));
    return errors.filter(Boolean);
  }

  return {
    activityStore,
    getTransport,
    loadSources,
    syncSource,
    syncAllSources,
    discardTransports: () => davTransports.clear(),
  };
}
