/** The rules of the DAV source form. Each error message is a key of the i18n catalog. */
import { z } from 'zod';

import { passwordSchema } from '../accountForms';

export const DAV_TYPES = ['caldav', 'carddav'];

const lineSchema = z.string().trim().max(1000, 'accounts:validation.tooLong');

/** Returns the host and port of a URL that may lack its scheme. */
function getAuthority(url) {
  return url
    .replace(/^https:\/\//, '')
    .split(/[/?#]/)[0]
    .toLowerCase();
}

export function getSourceHost(url) {
  return getAuthority(url).replace(/:\d+$/, '');
}

export function isSameLogin(first, second) {
  const normalizeUrl = (url) => url.replace(/^https:\/\/|\/+$/g, '').toLowerCase();
  return (
    first.type === second.type &&
    first.username === second.username &&
    normalizeUrl(first.url) === normalizeUrl(second.url)
  );
}

/** A bare domain stays bare, because the gateway then looks up its SRV record. A mail address stands for its domain. */
function normalizeAddress(text) {
  return text
    .replace(/\s*\.\s*/g, '.')
    .replace(/^(https|caldavs?|carddavs?):\/\//i, 'https://')
    .replace(/^[^/:@]+@/, '');
}

const urlSchema = lineSchema
  .transform(normalizeAddress)
  .refine((url) => !/^http:\/\//i.test(url), { error: 'accounts:validation.https', abort: true })
  .refine(
    (url) => /^([\p{L}\p{M}\p{N}._-]+|\[[\da-f:]+\])(:\d+)?$/u.test(getAuthority(url)),
    'sources:form.invalidUrl',
  );

export const sourceSchema = z
  .object({
    type: z.enum(['both', ...DAV_TYPES]),
    url: urlSchema,
    username: lineSchema.min(1, 'accounts:validation.username'),
    password: passwordSchema,
    trustedCertificate: z.object({ url: z.string(), fingerprint: z.string().nullable() }),
  })
  .transform(({ type, trustedCertificate, ...login }) => ({
    ...login,
    types: type === 'both' ? DAV_TYPES : [type],
    certificateFingerprint:
      getAuthority(trustedCertificate.url) === getAuthority(login.url)
        ? trustedCertificate.fingerprint
        : null,
  }));

/** Returns the form's values for the login `dav`, or for a new source. */
export function buildSourceFormValues(dav) {
  const { type = 'both', url = '', username = '', certificateFingerprint = null } = dav ?? {};
  return {
    type,
    url,
    username,
    password: '',
    trustedCertificate: { url, fingerprint: certificateFingerprint },
  };
}
