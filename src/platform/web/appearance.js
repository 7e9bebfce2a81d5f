/** Applies the appearance setting to what the browser draws: scroll bars and autofill. */
export function applyAppearance(appearance) {
  document.documentElement.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
}
