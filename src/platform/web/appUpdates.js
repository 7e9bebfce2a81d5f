import { createStore } from 'zustand/vanilla';

const UPDATE_CHECK_INTERVAL_MS = 60 * 60_000;

/**
 * Registers the service worker that `npm run build:web` generates. A downloaded version waits until
 * `applyUpdate` or until every window has closed, so a running app never loads files of another version.
 */
export function registerServiceWorker() {
  const { serviceWorker } = navigator;
  if (!serviceWorker) return undefined;
  const store = createStore(() => ({ waitingWorker: null }));

  function watchRegistration(registration) {
    // The first installation is no update.
    const reportWaitingWorker = () =>
      store.setState({ waitingWorker: serviceWorker.controller && registration.waiting });
    const watchInstallation = () =>
      registration.installing?.addEventListener('statechange', reportWaitingWorker);
    // A check fails while the server is unreachable, and the next one repeats it.
    const checkForUpdate = () => Promise.allSettled([registration.update()]);

    reportWaitingWorker();
    watchInstallation();
    registration.addEventListener('updatefound', watchInstallation);
    window.addEventListener('online', checkForUpdate);
    setInterval(checkForUpdate, UPDATE_CHECK_INTERVAL_MS);
  }

  // A window that waits for the window lock reloads too, because its old code must not open a migrated database.
  let hasController = Boolean(serviceWorker.controller);
  serviceWorker.addEventListener('controllerchange', () => {
    if (hasController) window.location.reload();
    hasController = true;
  });
  serviceWorker
    .register('/service-worker.js')
    .then(watchRegistration, (error) => console.error('Registering the service worker failed.', error));

  return { store, applyUpdate: () => store.getState().waitingWorker?.postMessage({ type: 'SKIP_WAITING' }) };
}
