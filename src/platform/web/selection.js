/** The caret of a removed field stays in the page, and Chromium then searches every hidden screen in each frame. */
export function clearSelection() {
  if (!document.activeElement?.matches('input, textarea, [contenteditable]'))
    getSelection().removeAllRanges();
}
