// The manifest's protocol handler puts the link in the fragment, which no server receives.
const FRAGMENT_PARAMETER = 'link';

/** The browser passes a later launch of the installed app to its open window, without navigating it. */
export function copyLaunchesToFragment() {
  window.launchQueue?.setConsumer(({ targetURL }) => {
    const { hash } = new URL(targetURL);
    if (hash) window.location.replace(hash);
  });
}

/** Reports the URL that the browser opened the app for. */
export const incomingLinks = {
  subscribe(listener) {
    function reportLink() {
      const url = new URLSearchParams(window.location.hash.slice(1)).get(FRAGMENT_PARAMETER);
      if (url === null) return;
      // A reload must not open the link again.
      window.history.replaceState(null, '', window.location.pathname);
      listener(url);
    }

    // The navigator accepts actions only after the render that subscribes.
    queueMicrotask(reportLink);
    window.addEventListener('hashchange', reportLink);
    return () => window.removeEventListener('hashchange', reportLink);
  },
};
