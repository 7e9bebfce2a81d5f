import { zErrorResponse } from './generated/schemas';

/** A failed API call. `code` is the server's stable error code. */
export class ApiError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.details = details;
  }
}

/** Returns the ApiError for an HTTP response. `status` is undefined when no response arrived. */
export function createApiError(status, body) {
  const { data: response } = zErrorResponse.safeParse(body);
  // A body of another shape comes from a proxy or a captive portal, so the API did not refuse anything.
  if (!response || status >= 500) {
    const code = status === 413 ? 'too_large' : 'server_unreachable';
    return new ApiError(
      code,
      response?.message ?? `The request failed with status ${status}.`,
      response?.details,
    );
  }
  return new ApiError(response.code, response.message, response.details);
}

/** Returns true when the same request can succeed later without any action of the user. */
export function isTransientError(error) {
  return ['server_unreachable', 'rate_limited', 'invalid_token'].includes(error.code);
}

/** Returns true when the user must sign in again. */
export function isLoginError(error) {
  return error.code === 'wrong_password' || error.code === 'signed_out';
}

/** Returns true when the server refuses this one request for good, while the account itself works. */
export function isRefusal(error) {
  return ['operation_refused', 'not_found', 'invalid_request', 'too_large'].includes(error.code);
}

/** The errors that only another password or other server settings resolve. */
export const LOGIN_SETTINGS_CODES = [
  'wrong_password',
  'certificate_invalid',
  'tls_unavailable',
  'destination_refused',
];
