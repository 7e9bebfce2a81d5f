import { queueMessage } from './outbox/queueMessage';

/** Carries out a 'oneClick' or 'mail' result of `chooseUnsubscribeMethod` for a message. */
export async function requestUnsubscription(runtime, { accountId, receivingAddress }, method) {
  if (method.kind === 'mail') {
    await queueMessage(runtime, { accountId, senderAddress: receivingAddress, ...method.mail });
  } else {
    const transport = await runtime.transports.getTransport(accountId);
    await transport.postUnsubscribe(method.url);
  }
}
