/** Applies the appearance setting to what the browser draws: the page, scroll bars and autofill. */
export function applyAppearance(appearance) {
  const colorScheme = appearance === 'system' ? 'light dark' : appearance;
  document.documentElement.style.colorScheme = colorScheme;
  // public/color-scheme.js reads it at the next launch.
  localStorage.setItem('colorScheme', colorScheme);
}

/** Sets the color of the installed app's title bar. */
export function setWindowColor(color) {
  for (const meta of document.querySelectorAll('meta[name="theme-color"]')) meta.content = color;
}
