/** Returns `task` with its rejections logged. For work that timers start and repeat, as on a full disk. */
export function logFailures(description, task) {
  return (...parameters) =>
    task(...parameters).catch((error) => console.error(`${description} failed.`, error));
}
