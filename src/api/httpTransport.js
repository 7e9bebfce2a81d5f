import { create as createHttpClient, isAxiosError, isCancel } from 'axios';
import { z } from 'zod';

import { createApiError } from './ApiError';
import * as schemas from './generated/schemas';
import { subscribeToChanges } from './liveUpdates';
import { uploadWithStallTimeout } from './stallTimeout';

const REQUEST_TIMEOUT_MS = 30_000;
// The gateway waits up to 60 s for each DAV request, and can need two.
const COLLECTION_SYNC_CONFIG = { timeout: 125_000 };

const compiledSchemas = new Map();

/** Without a JIT compiler, a compiled schema is 8 times as fast. Where CSP forbids eval, it is the original. */
function getCompiledSchema(schema) {
  if (!compiledSchemas.has(schema)) compiledSchemas.set(schema, z.compile(schema));
  return compiledSchemas.get(schema);
}

/**
 * @typedef {object} TokenSource
 * @property {() => Promise<string>} getToken
 * @property {(token: string) => Promise<void>} discardToken Called with a token that the server rejected.
 *   Rejects when no other token can be obtained.
 */

/** @typedef {ReturnType<typeof createHttpTransport>} MailTransport */

/**
 * Returns the MailTransport of one account. Every method rejects with an ApiError.
 * @param {{serverUrl: string, tokenSource?: TokenSource, files: object}} options The sign-in calls need no
 *   `tokenSource`.
 */
export function createHttpTransport({ serverUrl, tokenSource, files }) {
  const client = createHttpClient({ baseURL: serverUrl, timeout: REQUEST_TIMEOUT_MS });

  async function sendRequest(config, responseSchema) {
    try {
      const response = await client.request({ method: 'post', ...config });
      return responseSchema?.parse(response.data);
    } catch (error) {
      if (!isAxiosError(error) || isCancel(error)) throw error;
      throw createApiError(error.response?.status, error.response?.data);
    }
  }

  /** Calls `send` with the Authorization header, and once more when the server rejects the token. */
  async function sendWithToken(send) {
    const token = await tokenSource.getToken();
    try {
      return await send(createAuthorizationHeaders(token));
    } catch (error) {
      if (error.code !== 'invalid_token') throw error;
      await tokenSource.discardToken(token);
      return send(createAuthorizationHeaders(await tokenSource.getToken()));
    }
  }

  const getJson = (url, schema) =>
    sendWithToken((headers) => sendRequest({ method: 'get', url, headers }, schema));
  const postJson = (url, data, schema, config) =>
    sendWithToken((headers) => sendRequest({ url, data, headers, ...config }, schema));

  /** @param {{path: string, onProgress?: (byteCount: number) => void, signal?: AbortSignal}} destination */
  function downloadFile(url, params, destination) {
    return sendWithToken((headers) =>
      files.downloadFile({ url: client.getUri({ url, params }), headers, ...destination }),
    );
  }

  /** `filePaths` has the content of each entry of `message.attachments`. */
  function uploadMessage(config, message, filePaths, schema) {
    return sendWithToken(async (authorizationHeaders) => {
      const data = new FormData();
      data.append('message', JSON.stringify(message));
      for (const filePath of filePaths) data.append('files', await files.createFormPart(filePath));
      const headers = { ...authorizationHeaders, 'Content-Type': 'multipart/form-data' };
      return uploadWithStallTimeout((options) =>
        sendRequest({ ...config, ...options, data, headers }, schema),
      );
    });
  }

  return {
    checkHealth: () => sendRequest({ method: 'get', url: '/health/ready' }),
    createSession: (login) => sendRequest({ url: '/session', data: login }, schemas.zSession),
    renewSession: (token) =>
      sendRequest({ url: '/session/renewal', headers: createAuthorizationHeaders(token) }, schemas.zSession),
    deleteSession: (token) =>
      sendRequest({ method: 'delete', url: '/session', headers: createAuthorizationHeaders(token) }),
    createGatewaySession: (login) => sendRequest({ url: '/gateway/session', data: login }, schemas.zSession),
    discoverSettings: (email) =>
      sendRequest({ url: '/gateway/autoconfig', data: { email } }, schemas.zDiscoverSettingsResponse),

    getProfile: () => getJson('/profile', schemas.zGetProfileResponse),
    listMailboxes: () => getJson('/mailboxes', schemas.zListMailboxesResponse),
    ensureMailbox: (role) => postJson('/mailboxes', { role }, schemas.zEnsureMailboxResponse),
    fetchSummaries: (query) =>
      postJson('/messages/summaries', query, getCompiledSchema(schemas.zFetchSummariesResponse)),
    fetchChanges: (query) => postJson('/messages/changes', query, schemas.zFetchChangesResponse),
    fetchBodies: (query) =>
      postJson('/messages/bodies', query, getCompiledSchema(schemas.zFetchBodiesResponse)),
    searchMessages: (query) => postJson('/messages/search', query, schemas.zSearchMessagesResponse),
    downloadAttachment: (reference, destination) =>
      downloadFile('/messages/attachment', reference, destination),
    downloadSource: (reference, destination) => downloadFile('/messages/source', reference, destination),
    setFlags: (update) => postJson('/messages/flags', update, schemas.zSetFlagsResponse),
    moveMessages: (request) => postJson('/messages/move', request, schemas.zMoveMessagesResponse),
    expungeMessages: (selection) => postJson('/messages/expunge', selection),
    sendMessage: (idempotencyKey, message, filePaths) =>
      uploadMessage({ url: '/outbox', params: { idempotencyKey } }, message, filePaths, schemas.zSendResult),
    saveDraft: (message, filePaths) =>
      uploadMessage({ url: '/drafts' }, message, filePaths, schemas.zSavedDraft),
    postUnsubscribe: (url) => postJson('/unsubscribe', { url }),

    listCollections: () => getJson('/collections', schemas.zListCollectionsResponse),
    createCollection: (creation) =>
      postJson('/collections/create', creation, schemas.zCreateCollectionResponse),
    updateCollection: (update) => postJson('/collections/update', update),
    deleteCollection: (reference) => postJson('/collections/remove', reference),
    syncCollection: (query) =>
      postJson('/collections/changes', query, schemas.zSyncCollectionResponse, COLLECTION_SYNC_CONFIG),
    fetchObjects: (query) =>
      postJson('/collections/objects', query, schemas.zFetchObjectsResponse, COLLECTION_SYNC_CONFIG),
    putObject: (write) => postJson('/collections/write', write, schemas.zPutObjectResponse),
    deleteObject: (deletion) => postJson('/collections/delete', deletion),

    subscribeToChanges: (onChange) => subscribeToChanges({ serverUrl, tokenSource, onChange }),
  };
}

function createAuthorizationHeaders(token) {
  return { Authorization: `Bearer ${token}` };
}
