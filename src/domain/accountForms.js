/** The rules of the account forms. Each error message is a key of the i18n catalog. */
import { parseOneAddress } from 'email-addresses';
import { z } from 'zod';

const DEFAULT_PORTS = { imap: { ssl: 993, starttls: 143 }, smtp: { ssl: 465, starttls: 587 } };
export const MAX_LINE_LENGTH = 254;
const HOST_PATTERN = /^([\p{L}\p{M}\p{N}_-]+(\.[\p{L}\p{M}\p{N}_-]+)*|[\da-f]*(:[\da-f]*){2,7})$/u;

export const MAIL_PROTOCOLS = Object.keys(DEFAULT_PORTS);

const lineSchema = z.string().trim().max(MAX_LINE_LENGTH, 'accounts:validation.tooLong');

// A phone keyboard inserts a space after a period or a completed word.
const removeInsertedSpaces = (text) => text.replace(/\s*([.@])\s*/g, '$1');

export const emailSchema = lineSchema
  .transform((text) => parseOneAddress(removeInsertedSpaces(text))?.address?.toLowerCase() ?? '')
  .pipe(z.string().min(1, 'accounts:validation.email'));

export const displayNameSchema = lineSchema.transform((name) => name.replace(/\s+/g, ' '));

export const passwordSchema = z.string().min(1, 'accounts:validation.password');

const serverSettingsSchema = z
  .object({
    host: lineSchema
      .transform((host) => removeInsertedSpaces(host).toLowerCase().replace(/\.$/, ''))
      .pipe(z.string().regex(HOST_PATTERN, 'accounts:validation.host')),
    port: z
      .string()
      .trim()
      .refine((port) => /^\d+$/.test(port) && port >= 1 && port <= 65535, 'accounts:validation.port')
      .transform(Number),
    security: z.enum(['ssl', 'starttls']),
    username: lineSchema.min(1, 'accounts:validation.username'),
    trustedCertificate: z.object({ host: z.string(), fingerprint: z.string().nullable() }),
  })
  .transform(({ trustedCertificate, ...settings }) => ({
    ...settings,
    certificateFingerprint: trustedCertificate.host === settings.host ? trustedCertificate.fingerprint : null,
  }));

const mailServersSchema = z.object({ imap: serverSettingsSchema, smtp: serverSettingsSchema });

export const imapAccountSchema = mailServersSchema.extend({
  email: emailSchema,
  displayName: displayNameSchema,
  password: passwordSchema,
});

/** An empty password stands for the stored one, which is never sent to another host or after a refusal. */
export function createImapSignInSchema(account) {
  const canReusePassword = (servers) =>
    account.state !== 'needsLogin' &&
    MAIL_PROTOCOLS.every((protocol) => servers[protocol].host === account[protocol].host);
  return mailServersSchema
    .extend({ password: z.string() })
    .refine((values) => values.password !== '' || canReusePassword(values), {
      path: ['password'],
      error: 'accounts:validation.password',
    });
}

/** Returns the schema of a Kithmail server's base URL. A URL without a scheme gets HTTPS. */
export function createServerUrlSchema({ allowsHttpServers }) {
  return lineSchema
    .transform((text) => removeInsertedSpaces(text.includes('://') ? text : `https://${text}`))
    .pipe(z.url({ protocol: /^https?$/, error: 'accounts:validation.serverUrl' }))
    .transform((text) => new URL(text))
    .refine(({ username }) => username === '', 'accounts:validation.serverUrl')
    .refine(({ protocol }) => protocol === 'https:' || allowsHttpServers, 'accounts:validation.https')
    .transform(({ origin, pathname }) => origin + pathname.replace(/\/+$/, ''));
}

/** Converts stored or discovered server settings to the values of their form fields. */
function convertSettingsToFieldValues({ host, port, security, username, certificateFingerprint = null }) {
  const trustedCertificate = { host, fingerprint: certificateFingerprint };
  return { host, port: String(port), security, username, trustedCertificate };
}

/** Returns the field values of both servers. A server that `settings` lacks has no host and the usual port. */
export function buildServerFieldValues(email, settings) {
  const buildValues = (protocol) =>
    convertSettingsToFieldValues(
      settings?.[protocol] ?? {
        host: '',
        port: DEFAULT_PORTS[protocol].ssl,
        security: 'ssl',
        username: email,
      },
    );
  return { imap: buildValues('imap'), smtp: buildValues('smtp') };
}

/** Returns the standard port of `security`, unless `port` is one that the user chose. */
export function adjustPort(protocol, port, security) {
  const ports = DEFAULT_PORTS[protocol];
  return Object.values(ports).includes(Number(port)) ? String(ports[security]) : port;
}
