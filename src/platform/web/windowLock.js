import { createStore } from 'zustand/vanilla';

const CHANNEL_NAME = 'kithmail-window';
const HOLDER_KEY = 'holdsWindowLock';

/** A duplicated tab inherits the session storage, but its navigation type differs. */
function isReloadOfHolder() {
  const wasHolder = sessionStorage.getItem(HOLDER_KEY) !== null;
  sessionStorage.removeItem(HOLDER_KEY);
  return wasHolder && performance.getEntriesByType('navigation')[0]?.type === 'reload';
}

/**
 * Tracks the lock that public/database-launcher.js has requested. The `status` in `store` is 'pending',
 * 'held', 'blocked' (another window holds it), 'refused' (that window has unsaved changes) or 'unsupported'.
 * Only a reply from the holder counts as blocked: after a reload, the old page holds the lock for a moment longer.
 */
export function trackWindowLock({ hasUnsavedChanges, onAcquired }) {
  const isSupported = 'databaseLauncher' in window;
  const store = createStore(() => ({ status: isSupported ? 'pending' : 'unsupported' }));
  if (!isSupported) return { store };

  const channel = new BroadcastChannel(CHANNEL_NAME);
  let isTakingOver = isReloadOfHolder();

  function answerWaitingWindow(message) {
    if (message === 'probe') channel.postMessage('held');
    if (message !== 'release') return;
    if (hasUnsavedChanges()) {
      channel.postMessage('refused');
    } else {
      // Unloading releases the lock, closes the database and erases the decrypted secrets.
      sessionStorage.removeItem(HOLDER_KEY);
      window.location.reload();
    }
  }

  function answerHolder(message) {
    if (message === 'held' && isTakingOver) {
      channel.postMessage('release');
    } else if (message === 'held') {
      store.setState({ status: 'blocked' });
    } else if (message === 'refused' && isTakingOver) {
      isTakingOver = false;
      store.setState({ status: 'refused' });
    }
  }

  channel.onmessage = ({ data }) =>
    store.getState().status === 'held' ? answerWaitingWindow(data) : answerHolder(data);
  channel.postMessage('probe');
  window.databaseLauncher.lockPromise.then(() => {
    sessionStorage.setItem(HOLDER_KEY, 'true');
    onAcquired();
    store.setState({ status: 'held' });
    channel.postMessage('held');
  });

  return {
    store,
    requestTakeover() {
      isTakingOver = true;
      channel.postMessage('release');
    },
  };
}
