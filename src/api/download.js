import { createApiError } from './ApiError';

const IDLE_TIMEOUT_MS = 60_000;

/**
 * Passes each chunk of a response body to `writeChunk`. Rejects with an ApiError when the request fails or
 * stalls, and with the error of `fetch` when `signal` aborts it.
 * @param {{url: string, headers: object, onProgress?: (byteCount: number) => void, signal?: AbortSignal}} request
 */
export async function streamDownload({ url, headers, onProgress, signal }, writeChunk) {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  if (signal?.aborted) abortRequest();
  signal?.addEventListener('abort', abortRequest);

  async function awaitNetwork(promise) {
    const timer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);
    try {
      return await promise;
    } catch (error) {
      throw signal?.aborted ? error : createApiError();
    } finally {
      clearTimeout(timer);
    }
  }

  try {
    const response = await awaitNetwork(fetch(url, { headers, signal: controller.signal }));
    if (!response.ok) throw createApiError(response.status, await awaitNetwork(response.json()));
    const reader = response.body.getReader();
    let byteCount = 0;
    let result = await awaitNetwork(reader.read());
    while (!result.done) {
      byteCount += result.value.length;
      await writeChunk(result.value);
      onProgress?.(byteCount);
      result = await awaitNetwork(reader.read());
    }
  } catch (error) {
    abortRequest();
    throw error;
  } finally {
    signal?.removeEventListener('abort', abortRequest);
  }
}
