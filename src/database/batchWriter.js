const MIN_BATCH_SIZE = 50;
const INITIAL_BATCH_SIZE = 125;
const MAX_BATCH_SIZE = 500;
const MAX_TRANSACTION_MS = 50;
const MAX_INTERACTIVE_TRANSACTION_MS = 25;
const GROWTH_FACTOR = 1.5;

export function adjustBatchSize(batchSize, transactionMs, isUserActive) {
  const maxMs = isUserActive ? MAX_INTERACTIVE_TRANSACTION_MS : MAX_TRANSACTION_MS;
  if (transactionMs * GROWTH_FACTOR < maxMs) return Math.min(batchSize * GROWTH_FACTOR, MAX_BATCH_SIZE);
  if (transactionMs > maxMs) return Math.max(batchSize * 0.75, MIN_BATCH_SIZE);
  return batchSize;
}

/**
 * Returns `writeInBatches(items, writeBatch)`, which calls `writeBatch(connection, batch)` in one transaction per
 * batch and resolves to the results. The UI's queries wait for a running transaction, so the batch size follows
 * the speed of the device, and is smaller while the user is active. With `isUserAction`, the first and the last
 * batch are not bulk tasks, so they show at once.
 */
export function createBatchWriter(database, { isUserAction = false } = {}) {
  let batchSize = INITIAL_BATCH_SIZE;

  return async function writeInBatches(items, writeBatch) {
    const remainingItems = [...items];
    const results = [];
    while (remainingItems.length > 0) {
      const batchCount = Math.ceil(remainingItems.length / batchSize);
      const batch = remainingItems.splice(0, Math.ceil(remainingItems.length / batchCount));
      const isBulk = !isUserAction || (results.length > 0 && remainingItems.length > 0);
      let startTime;
      const startBatch = (connection) => {
        startTime = Date.now();
        return writeBatch(connection, batch);
      };
      results.push(await database.write(startBatch, { isBulk }));
      batchSize = adjustBatchSize(batchSize, Date.now() - startTime, database.isUserActive());
    }
    return results;
  };
}
