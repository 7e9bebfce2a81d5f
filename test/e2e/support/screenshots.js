const MAX_ATTEMPT_COUNT = 8;

/** Removes the hover tint of the last click. Moving the mouse instead would change a drag in progress. */
function clearHover(page) {
  return page.locator('[role]:hover').evaluateAll((elements) => {
    for (const element of elements) {
      element.dispatchEvent(new PointerEvent('pointerleave', { pointerType: 'mouse' }));
    }
  });
}

/**
 * Writes a screenshot once two consecutive ones are equal, because Playwright cannot finish animations that
 * JavaScript drives. A screen that never settles, such as a skeleton, keeps its last attempt.
 * @param {import('@playwright/test').Page} page
 * @param {string} path
 */
export async function captureStableScreenshot(page, path) {
  let previousImage = null;
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    await clearHover(page);
    const image = await page.screenshot({ path, animations: 'disabled' });
    if (previousImage?.equals(image)) return;
    previousImage = image;
  }
}
