import { ApiError } from './ApiError';

// Includes the time in which the gateway hands a complete upload to the SMTP and IMAP servers.
export const STALL_TIMEOUT_MS = 90_000;

/**
 * Calls `upload` with axios options that abort it once it stops making progress. A limit on the total time
 * would either fail on a slow link or let a dead connection block the Outbox.
 */
export async function uploadWithStallTimeout(upload) {
  const abortController = new AbortController();
  let timer;
  function restartTimer() {
    clearTimeout(timer);
    timer = setTimeout(() => abortController.abort(), STALL_TIMEOUT_MS);
  }

  restartTimer();
  try {
    return await upload({ timeout: 0, signal: abortController.signal, onUploadProgress: restartTimer });
  } catch (error) {
    if (!abortController.signal.aborted) throw error;
    throw new ApiError('server_unreachable', `The upload made no progress for ${STALL_TIMEOUT_MS} ms.`);
  } finally {
    clearTimeout(timer);
  }
}
