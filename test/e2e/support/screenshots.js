const MAX_ATTEMPT_COUNT = 8;

/**
 * Writes a screenshot once two consecutive ones are equal, because Playwright cannot finish animations that
 * JavaScript drives. A screen that never settles, such as a skeleton, keeps its last attempt.
 * @param {import('@playwright/test').Page} page
 * @param {string} path
 */
export async function captureStableScreenshot(page, path) {
  let previousImage = null;
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    const image = await page.screenshot({ path, animations: 'disabled' });
    if (previousImage?.equals(image)) return;
    previousImage = image;
  }
}
