import { COLLECTION_METHODS, FakeCollectionStore } from './FakeCollectionStore';
import { FakeMailStore } from './FakeMailStore';
import { ApiError } from '../../src/api/ApiError';
import { buildAccount, SAM } from '../factories';

export const FAKE_PASSWORD = 'correct horse';

export const UNTRUSTED_CERTIFICATE = {
  protocol: 'imap',
  host: 'mail.work.example',
  subject: 'CN=mail.work.example',
  issuer: 'CN=Unknown CA',
  expiresAt: '2030-01-01T00:00:00+00:00',
  fingerprint: 'ab'.repeat(32),
};

export const UNTRUSTED_SMTP_CERTIFICATE = {
  ...UNTRUSTED_CERTIFICATE,
  protocol: 'smtp',
  fingerprint: 'cd'.repeat(32),
};

const SESSION_LIFETIME_MS = 60 * 60 * 1000;
const MAIL_METHODS = [
  'getProfile',
  'listMailboxes',
  'ensureMailbox',
  'fetchSummaries',
  'fetchChanges',
  'fetchBodies',
  'searchMessages',
  'postUnsubscribe',
  'setFlags',
  'moveMessages',
  'expungeMessages',
  'sendMessage',
  'saveDraft',
];

/** Serves fake MailTransports from canned mailboxes, and can be slow, refuse, or have a bad certificate. */
export class FakeServer {
  /** Every call so far, as `{method, parameters}`. */
  calls = [];
  hasUntrustedCertificate = false;
  hasUntrustedSmtpCertificate = false;
  /** Overrides properties of the result of `discoverSettings`. */
  discoveredSettings = {};
  collectionStore = new FakeCollectionStore();
  #storesByEmail = new Map();
  #errorsByMethod = new Map();
  #gatesByMethod = new Map();

  getMailStore(email = SAM.email) {
    if (!this.#storesByEmail.has(email)) this.#storesByEmail.set(email, new FakeMailStore(email));
    return this.#storesByEmail.get(email);
  }

  /** Makes `method`, or every method for '*', fail with the error `code`. Returns the function that ends it. */
  failCalls(method, code, message = `Simulated ${code}.`) {
    this.#errorsByMethod.set(method, new ApiError(code, message));
    return () => this.#errorsByMethod.delete(method);
  }

  /** Makes calls of `method` wait. Returns the function that lets them continue. */
  blockCalls(method) {
    let unblockCalls;
    this.#gatesByMethod.set(method, new Promise((resolve) => (unblockCalls = resolve)));
    return unblockCalls;
  }

  /** The `createTransport` service. A token is the account's address. */
  createTransport = ({ tokenSource, files }) => {
    const openMailStore = async () => this.getMailStore(await tokenSource.getToken());
    const handlers = {
      checkHealth: () => undefined,
      discoverSettings: (email) => this.#discoverSettings(email),
      createSession: ({ email, password }) => this.#createSession(email, password),
      renewSession: (token) => this.#createSession(token, FAKE_PASSWORD),
      deleteSession: () => undefined,
      createGatewaySession: (login) => this.#createGatewaySession(login),
    };
    for (const method of MAIL_METHODS) {
      handlers[method] = async (...parameters) => (await openMailStore())[method](...parameters);
    }
    for (const method of COLLECTION_METHODS) {
      handlers[method] = async (request) => {
        await tokenSource.getToken();
        return this.collectionStore[method](request);
      };
    }
    for (const method of ['downloadAttachment', 'downloadSource']) {
      handlers[method] = async (reference, { path, signal }) => {
        if (signal?.aborted) throw new Error(`The download of "${path}" was aborted.`);
        await files.writeText(path, (await openMailStore()).getContent(reference));
      };
    }
    const methods = Object.entries(handlers).map(([method, handler]) => [
      method,
      (...parameters) => this.#handleCall(method, handler, parameters),
    ]);
    return {
      ...Object.fromEntries(methods),
      subscribeToChanges: (onChange) => subscribeWhenOpen(openMailStore, onChange),
    };
  };

  async #handleCall(method, handler, parameters) {
    this.calls.push({ method, parameters });
    await this.#gatesByMethod.get(method);
    const error = this.#errorsByMethod.get(method) ?? this.#errorsByMethod.get('*');
    if (error) throw error;
    return handler(...parameters);
  }

  #discoverSettings(email) {
    const { imap, smtp } = buildAccount({ email });
    return { imap, smtp, source: 'autoconfig', provider: null, ...this.discoveredSettings };
  }

  #createSession(email, password) {
    if (password !== FAKE_PASSWORD) throw new ApiError('wrong_password', 'The server refused the login.');
    return { token: email, expiresAt: new Date(Date.now() + SESSION_LIFETIME_MS).toISOString() };
  }

  #createGatewaySession({ mail, dav, password }) {
    const { certificateFingerprint } = mail?.imap ?? dav;
    if (this.hasUntrustedCertificate && certificateFingerprint !== UNTRUSTED_CERTIFICATE.fingerprint) {
      throw new ApiError('certificate_invalid', 'The issuer is unknown.', UNTRUSTED_CERTIFICATE);
    }
    const isSmtpTrusted = mail?.smtp.certificateFingerprint === UNTRUSTED_SMTP_CERTIFICATE.fingerprint;
    if (this.hasUntrustedSmtpCertificate && mail?.shouldTestSmtp && !isSmtpTrusted) {
      throw new ApiError('certificate_invalid', 'The issuer is unknown.', UNTRUSTED_SMTP_CERTIFICATE);
    }
    return this.#createSession(mail?.email ?? dav.username, password);
  }
}

function subscribeWhenOpen(openMailStore, onChange) {
  // A signed-out account has no subscription to end.
  const subscription = Promise.allSettled([
    openMailStore().then((store) => store.subscribeToChanges(onChange)),
  ]);
  return () => void subscription.then(([{ value: unsubscribe }]) => unsubscribe?.());
}
