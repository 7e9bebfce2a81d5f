const MIN_BATCH_SIZE = 50;
const INITIAL_BATCH_SIZE = 125;
// Keeps a transaction under 50 ms of JavaScript without a JIT compiler, as on Hermes.
const MAX_BATCH_SIZE = 250;
const SHORT_TRANSACTION_MS = 30;
const LONG_TRANSACTION_MS = 50;

export function adjustBatchSize(batchSize, transactionMs) {
  if (transactionMs < SHORT_TRANSACTION_MS) return Math.min(batchSize * 1.5, MAX_BATCH_SIZE);
  if (transactionMs > LONG_TRANSACTION_MS) return Math.max(batchSize * 0.75, MIN_BATCH_SIZE);
  return batchSize;
}

/**
 * Returns `writeInBatches(items, writeBatch)`, which calls `writeBatch(connection, batch)` in one transaction per
 * batch and resolves to the results. The UI's queries wait for a running transaction, so the batch size follows
 * the speed of the device. With `isUserAction`, the first and the last batch are not bulk tasks, so they show at once.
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
      batchSize = adjustBatchSize(batchSize, Date.now() - startTime);
    }
    return results;
  };
}
