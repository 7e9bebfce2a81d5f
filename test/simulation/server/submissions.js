import { ApiError } from '../../../src/api/ApiError';

const OUTCOME_WEIGHTS = {
  accepted: 5,
  deferred: 1,
  refused: 1,
  lostBeforeAcceptance: 1,
  lostAfterAcceptance: 1,
};
const SMTP_DETAILS = { protocol: 'smtp' };

const buildResult = (status) => ({ status, refusedRecipients: [], isSentCopySaved: false });

/** Returns a `sendMessage` that follows the states of the gateway's send attempts. `saveSentCopy` is idempotent. */
export function createSubmissionHandler({ random, conditions }, { recordDelivery, saveSentCopy }) {
  const outcomesByKey = new Map();
  const drawFault = () => conditions.hasFaults && random.drawBoolean(0.2);

  function submitMessage(message) {
    const outcome = conditions.hasFaults ? random.pickKey(OUTCOME_WEIGHTS) : 'accepted';
    if (outcome === 'deferred') throw new ApiError('server_unreachable', 'SMTP reply 451.', SMTP_DETAILS);
    if (outcome === 'refused') throw new ApiError('message_refused', 'SMTP reply 554.', SMTP_DETAILS);
    if (outcome !== 'lostBeforeAcceptance') recordDelivery(message);
    return outcome;
  }

  return function sendMessage(idempotencyKey, message) {
    if (!outcomesByKey.has(idempotencyKey)) outcomesByKey.set(idempotencyKey, submitMessage(message));
    else if (drawFault()) return buildResult('in_progress');
    if (outcomesByKey.get(idempotencyKey) !== 'accepted') return buildResult('delivery_unknown');
    return drawFault() ? buildResult('sent') : saveSentCopy(idempotencyKey, message);
  };
}
