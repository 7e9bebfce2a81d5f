const SECRET_KEY_PREFIX = 'dev-secret:';

/** Runs in the page. SQLite keeps the database and its write-ahead log in the origin private file system. */
async function readOriginFiles() {
  async function readEntry(handle) {
    if (handle.kind === 'file') return (await handle.getFile()).text();
    const entries = await Array.fromAsync(handle.values());
    return (await Promise.all(entries.map(readEntry))).join('\n');
  }
  return readEntry(await navigator.storage.getDirectory());
}

/** Closes the app, so that its files no longer change, and returns all that it stored. */
export async function readDeviceStorage(page) {
  await page.goto('/database-worker.js');
  const items = await page.evaluate(() => Object.entries({ ...localStorage, ...sessionStorage }));
  const isSecret = ([key]) => key.startsWith(SECRET_KEY_PREFIX);
  return {
    sqlite: await page.evaluate(readOriginFiles),
    asyncStorage: JSON.stringify(items.filter((item) => !isSecret(item))),
    secrets: items.filter(isSecret).map(([, secret]) => secret),
  };
}
