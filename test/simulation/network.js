import { ApiError } from '../../src/api/ApiError';

const FAULTS = ['lostRequest', 'lostResponse', 'duplicatedRequest', 'longDelay'];
const UPLOAD_METHODS = ['sendMessage', 'saveDraft'];
const MAX_LATENCY_MS = 1500;
const MAX_LONG_DELAY_MS = 15_000;

const copyJson = (value) => (value === undefined ? value : JSON.parse(JSON.stringify(value)));

/**
 * Returns `transport` behind an unreliable network. Both directions have random delays, which reorder
 * concurrent requests.
 * @param {() => Promise<void> | undefined} blockIfKilled Never resolves once the app's process is killed.
 */
export function addNetworkFaults(transport, { random, conditions, recordEvent }, blockIfKilled) {
  async function transmitPacket(isLost, maxDelayMs) {
    await random.waitUpTo(maxDelayMs);
    await blockIfKilled();
    if (isLost || conditions.isOffline) throw new ApiError('server_unreachable', 'The connection was lost.');
  }

  async function callMethod(method, parameters) {
    const hasFault = conditions.hasFaults && random.drawBoolean(conditions.networkFaultProbability);
    const fault = hasFault ? random.pickItem(FAULTS) : null;
    const isSlow = fault === 'longDelay' || (conditions.hasFaults && UPLOAD_METHODS.includes(method));
    const maxDelayMs = isSlow ? MAX_LONG_DELAY_MS : MAX_LATENCY_MS;
    if (fault) recordEvent(fault, method);

    async function deliverRequest() {
      await transmitPacket(fault === 'lostRequest', maxDelayMs);
      const [response] = await Promise.allSettled([transport[method](...parameters).then(copyJson)]);
      recordEvent('request', { method, errorCode: response.reason?.code, parameters });
      return response;
    }

    // An HTTP stack repeats a request after a connection reset, and returns only the second response.
    if (fault === 'duplicatedRequest') await deliverRequest();
    const response = await deliverRequest();
    await transmitPacket(fault === 'lostResponse', maxDelayMs);
    if (response.status === 'rejected') throw response.reason;
    return response.value;
  }

  const methods = Object.keys(transport).map((method) => [
    method,
    (...parameters) => callMethod(method, parameters),
  ]);
  return {
    ...Object.fromEntries(methods),
    subscribeToChanges: (onChange) =>
      transport.subscribeToChanges((scope) => conditions.isOffline || onChange(scope)),
  };
}
