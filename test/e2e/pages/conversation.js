export function getBubbles(page) {
  return page.getByRole('article');
}

/** `text` is a substring of the bubble's text, or a regular expression. */
export function getBubble(page, text) {
  return getBubbles(page).filter({ hasText: text });
}

/** Returns the texts of the rendered bubbles from top to bottom. The list recycles rows in any DOM order. */
export function listBubbleTexts(page) {
  return getBubbles(page).evaluateAll((bubbles) =>
    bubbles
      .sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top)
      .map((bubble) => bubble.innerText),
  );
}

export function openBubbleMenu(page, text) {
  return getBubble(page, text).click({ button: 'right', position: { x: 8, y: 16 } });
}

/** Scrolls the feed with the mouse wheel. A negative `distance` scrolls toward older messages. */
export async function scrollFeed(page, distance) {
  await page.getByTestId('feed').hover();
  await page.mouse.wheel(0, distance);
}

/** Returns to the list in a narrow layout, and does nothing in a wide one. */
export async function leaveConversation(page) {
  const backButton = page.getByRole('button', { name: /^(Back|Zurück)$/ });
  if (await backButton.isVisible()) await backButton.click();
}
