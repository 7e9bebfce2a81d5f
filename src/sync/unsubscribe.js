/** Carries out a 'oneClick' result of `chooseUnsubscribeMethod` for `message`. */
export async function requestUnsubscription(runtime, message, method) {
  const transport = await runtime.transports.getTransport(message.accountId);
  await transport.postUnsubscribe(method.url);
}
