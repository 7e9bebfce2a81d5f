/** Like `Promise.all`, but rejects only when all have settled, so that no task still writes after a failure. */
export function waitForAll(promises) {
  return Promise.all(promises).finally(() => Promise.allSettled(promises));
}
