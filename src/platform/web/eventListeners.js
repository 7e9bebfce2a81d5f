/** Adds each of `listenersByType` to `target`. Returns the function that removes them. */
export function addEventListeners(target, listenersByType, options) {
  const controller = new AbortController();
  for (const [type, listener] of Object.entries(listenersByType)) {
    target.addEventListener(type, listener, { ...options, signal: controller.signal });
  }
  return () => controller.abort();
}
