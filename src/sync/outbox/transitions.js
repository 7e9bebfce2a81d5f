/** Computes the next state of an Outbox item from the outcome of a request. */
import { isLoginError, isTransientError } from '../../api/ApiError';

const RETRY_DELAYS_MS = [1, 5, 15].map((minutes) => minutes * 60_000);
const IN_PROGRESS_DELAY_MS = 15_000;

/** A request ahead of the schedule, as after a reconnection, uses up no attempt. */
function scheduleRetry({ attemptCount, nextAttemptAt }, now) {
  if (now < nextAttemptAt) return { attemptCount, nextAttemptAt };
  const delay = RETRY_DELAYS_MS[attemptCount];
  return { attemptCount: attemptCount + 1, nextAttemptAt: delay === undefined ? null : now + delay };
}

/** The gateway contacts the SMTP server only while no request with the same key has been accepted. */
function provesNotSent(error) {
  return error.code === 'message_refused' || error.details?.protocol === 'smtp';
}

/** A password that only the SMTP server refuses fails the message, and leaves the account readable. */
export function requiresSignIn(error) {
  return isLoginError(error) && !provesNotSent(error);
}

/** @param {import('../../api/generated/schemas').SendResult} result */
export function applySendResult(item, { status, refusedRecipients, isSentCopySaved }, now) {
  const answered = { ...item, isPossiblySent: true, lastError: null, nextAttemptAt: null };
  if (item.state === 'sent') return isSentCopySaved ? answered : { ...item, ...scheduleRetry(item, now) };
  if (status === 'delivery_unknown') return { ...answered, state: 'deliveryUnknown' };
  if (status === 'in_progress')
    return { ...answered, state: 'queued', nextAttemptAt: now + IN_PROGRESS_DELAY_MS };
  const sent = { ...answered, state: 'sent', refusedRecipients };
  return isSentCopySaved ? sent : { ...sent, ...scheduleRetry({ attemptCount: 0, nextAttemptAt: now }, now) };
}

/**
 * @param {object} item The item as it was before the attempt.
 * @param {{now: number, isOnline: boolean, wasRequested: boolean}} context `wasRequested` is false when the
 *   attempt failed before the request that submits the message.
 */
export function applySendError(item, error, { now, isOnline, wasRequested }) {
  // An error of another class can stem from a response that the app could not read.
  const isResponseLost = wasRequested && (error.code === 'server_unreachable' || error.name !== 'ApiError');
  const attempted = {
    ...item,
    isPossiblySent: provesNotSent(error) ? item.isResent : item.isPossiblySent || isResponseLost,
    lastError: { code: error.code, message: error.message },
  };
  if (requiresSignIn(error) || (isTransientError(error) && !isOnline)) return attempted;
  if (item.state === 'sent') return { ...item, ...scheduleRetry(item, now) };
  const retry = isTransientError(error) ? scheduleRetry(item, now) : { nextAttemptAt: null };
  return { ...attempted, ...retry, state: retry.nextAttemptAt === null ? 'failed' : 'queued' };
}
