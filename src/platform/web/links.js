/** Keeps the app's address from the hosts of remote images and links. */
export function disableReferrer() {
  document.head.append(
    Object.assign(document.createElement('meta'), { name: 'referrer', content: 'no-referrer' }),
  );
}

/** expo-linking would navigate the app's own tab. */
export async function openUrl(url) {
  window.open(url, '_blank', 'noopener,noreferrer');
}
