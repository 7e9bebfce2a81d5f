import { isRefusal } from '../../api/ApiError';

/** A request for this UID opens the mailbox and reads no message. Some servers parse UIDs as signed integers. */
export const UNUSED_UID = 2 ** 31 - 1;

const ATTEMPTS_PER_ITEM = 3;
const MAX_FAILED_ITEM_COUNT = 10;

/** Dovecot closes the connection when it cannot read a message, which the gateway reports as unreachable. */
function canStemFromMessage(error) {
  return isRefusal(error) || error.code === 'server_unreachable' || error.name === 'ZodError';
}

/**
 * Calls `fetchRange(range)` and bisects a range that fails, so that a message on which the server always fails
 * does not block the others. Returns the error of each number that failed alone.
 * @param {{first: number, last: number}} range UIDs or indexes.
 * @param {() => Promise<unknown>} probeMailbox Makes the same request for UNUSED_UID. Its failure shows that no
 *   message is the cause, and is thrown.
 * @returns {Promise<Map<number, Error>>}
 */
export async function fetchIsolatingFailures(range, fetchRange, probeMailbox) {
  const errorsByNumber = new Map();

  async function attemptRange({ first, last }, attemptNumber) {
    try {
      await fetchRange({ first, last });
    } catch (error) {
      if (!canStemFromMessage(error) || errorsByNumber.size === MAX_FAILED_ITEM_COUNT) throw error;
      await probeMailbox();
      if (first < last) {
        const middle = Math.floor((first + last) / 2);
        await attemptRange({ first: middle + 1, last }, 1);
        await attemptRange({ first, last: middle }, 1);
      } else if (attemptNumber < ATTEMPTS_PER_ITEM) {
        await attemptRange({ first, last }, attemptNumber + 1);
      } else {
        errorsByNumber.set(first, error);
      }
    }
  }

  await attemptRange(range, 1);
  return errorsByNumber;
}
