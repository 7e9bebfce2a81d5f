import { Buffer } from 'node:buffer';

import { create as createHttpClient } from 'axios';

import { buildMessage, parseMessage } from './messages';

const httpClient = createHttpClient({ proxy: false, validateStatus: null });

async function sendRequest(method, url, body) {
  const response = await httpClient.request({ method, url, data: body });
  if (response.status >= 400) {
    throw new Error(`${method} ${url} answered ${response.status}: ${response.data.message}`);
  }
  return response.data;
}

/** `account` is the result of a create method, or any object with `email`. */
function createMailMethods(controlUrl) {
  const sendAccountRequest = (method, account, path, body) =>
    sendRequest(method, `${controlUrl}/accounts/${encodeURIComponent(account.email)}/${path}`, body);

  async function deliverAll(account, deliveries) {
    const results = [];
    const messages = [];
    for (const { mailbox, flags, receivedAt, ...fields } of deliveries) {
      const result = fields.raw ? fields : await buildMessage({ to: account.email, ...fields });
      const raw = Buffer.from(result.raw).toString('base64');
      results.push(result);
      messages.push({ raw, mailbox, flags, receivedAt: receivedAt ?? fields.date });
    }
    await sendAccountRequest('POST', account, 'messages', { messages });
    return results;
  }

  async function fetchMessages(account, path) {
    const messages = await sendAccountRequest('GET', account, path);
    return Promise.all(messages.map(parseMessage));
  }

  const createImapOperation = (path) => (account, options) =>
    sendAccountRequest('POST', account, path, { mailbox: 'INBOX', ...options });

  return {
    /** Takes `raw` or the fields of `buildMessage`, and optionally `mailbox`, `flags` and `receivedAt`. */
    deliver: async (account, delivery = {}) => (await deliverAll(account, [delivery]))[0],
    deliverAll,
    /** Returns the messages in UID order, each with `uid`, `flags`, `raw` and the fields of `parseMessage`. */
    listMessages: (account, mailbox = 'INBOX') =>
      fetchMessages(account, `messages?mailbox=${encodeURIComponent(mailbox)}`),
    /** Returns what the SMTP server accepted, each with `envelope` and the fields of `parseMessage`. */
    listSubmissions: (account) => fetchMessages(account, 'submissions'),
    setPassword: (account, password) => sendAccountRequest('PUT', account, 'password', { password }),
    /** Takes `{ refusedRecipients, dataReply, savesSentCopy, disconnect }`. `{}` restores normal behavior. */
    setSmtpBehavior: (account, behavior) => sendAccountRequest('PUT', account, 'smtp-behavior', behavior),
    /** Takes `{ mailbox, uids, add, remove }`. */
    changeFlags: createImapOperation('flag-changes'),
    /** Takes `{ mailbox, uids, destination }`. */
    moveMessages: createImapOperation('moves'),
    /** Takes `{ mailbox, uids }`. */
    expungeMessages: createImapOperation('expunges'),
    /** Takes `{ mailbox }`. */
    changeUidValidity: createImapOperation('uid-validity-changes'),
  };
}

/** `collection` is "calendar", "tasks" or "contacts". */
function createDavMethods(controlUrl) {
  const sendDavRequest = (method, account, segments, body) => {
    const path = [account.username, ...segments].map(encodeURIComponent).join('/');
    return sendRequest(method, `${controlUrl}/dav-accounts/${path}`, body);
  };
  return {
    /** Returns the iCalendar or vCard text of each object by its name. */
    listDavObjects: (account, collection) => sendDavRequest('GET', account, ['collections', collection]),
    putDavObject: (account, collection, name, text) =>
      sendDavRequest('PUT', account, ['collections', collection, name], { text }),
    deleteDavObject: (account, collection, name) =>
      sendDavRequest('DELETE', account, ['collections', collection, name]),
    setDavPassword: (account, password) => sendDavRequest('PUT', account, ['password'], { password }),
  };
}

/** Returns the addresses of the stack at `controlUrl`, and a method for each route of its control API. */
export async function connectStack(controlUrl) {
  const createAccountFactory =
    (path) =>
    (options = {}) =>
      sendRequest('POST', `${controlUrl}/${path}`, options);
  return {
    ...(await sendRequest('GET', controlUrl)),
    ...createMailMethods(controlUrl),
    ...createDavMethods(controlUrl),
    /** Takes `{ email, password, mailboxes, demo: 'work' | 'home' }`. */
    createImapAccount: createAccountFactory('imap-accounts'),
    /** Takes `{ email, password, displayName, aliases, demo: true }`. */
    createVendorAccount: createAccountFactory('vendor-accounts'),
    /** Takes `{ username, password, demo: true }`. */
    createDavAccount: createAccountFactory('dav-accounts'),
    createStandInAccount: createAccountFactory('vendor-stand-ins'),
    /** `fault` is "401", "500", "hang" or null. */
    setStandInFault: (account, fault) => sendRequest('PUT', `${account.serverUrl}/fault`, { fault }),
    /** Returns the path and query of every request to `imageUrl`, from all tests. */
    listImageRequests: () => sendRequest('GET', `${controlUrl}/image-requests`),
    /** Returns the URL of every POST to https://letters.work.example/unsubscribe/…, from all tests. */
    listUnsubscribeRequests: () => sendRequest('GET', `${controlUrl}/unsubscribe-requests`),
    readServerLog: async () => (await sendRequest('GET', `${controlUrl}/server-log`)).text,
  };
}
