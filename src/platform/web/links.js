/** expo-linking would navigate the app's own tab. */
export async function openUrl(url) {
  window.open(url, '_blank', 'noopener,noreferrer');
}
