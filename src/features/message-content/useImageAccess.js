import { useMemo } from 'react';
import { create } from 'zustand';

import { listImagePermissions, setImagePermission } from '../../database/imagePermissions';
import { decideImageAccess } from '../../domain/content/imagePolicy';
import { showErrorToast } from '../../ui/overlays/overlayStore';
import { useDatabaseQuery } from '../runtime/queries';
import { useRuntime, useSetting } from '../runtime/RuntimeContext';

/** True by message id after "Load once", until the app restarts. */
export const useLoadedOnceStore = create(() => ({}));

export function useImagePermissions() {
  return useDatabaseQuery(['imagePermissions'], listImagePermissions, { gcTime: Infinity });
}

/** Returns the inputs of `getImageAccess` that all messages share. */
export function useImagePolicies() {
  const { database } = useRuntime();
  const [defaultPolicy] = useSetting('imagePolicy');
  const { data: permissions } = useImagePermissions();
  return useMemo(() => ({ database, defaultPolicy, permissions }), [database, defaultPolicy, permissions]);
}

/**
 * `access` is a result of `decideImageAccess`, or null while the permissions load or the body has no remote image.
 * `allowSender` and `blockSender` are undefined where they do not apply.
 */
export function getImageAccess({ database, defaultPolicy, permissions, isLoadedOnce }, message, body) {
  if (!body?.remoteImageUrls.length || !permissions) return { access: null };

  const senderEmail = message.headers.sender?.email.toLowerCase();
  const senderPolicy = permissions.find((permission) => permission.senderEmail === senderEmail)?.policy;
  const isSpam = message.visibility === 'spam';
  const setSenderPolicy = (policy) =>
    database
      .write((connection) => setImagePermission(connection, { senderEmail, policy }))
      .catch(showErrorToast);
  return {
    access: decideImageAccess({ isLoadedOnce, isSpam, senderPolicy, defaultPolicy }),
    loadOnce: () => useLoadedOnceStore.setState({ [message.id]: true }),
    // Anyone can forge the sender of spam.
    allowSender: senderEmail && !isSpam ? () => setSenderPolicy('always') : undefined,
    blockSender:
      senderEmail && senderPolicy !== 'never'
        ? () => setSenderPolicy('never').then(() => useLoadedOnceStore.setState({ [message.id]: false }))
        : undefined,
  };
}

export function useImageAccess(message, body) {
  const policies = useImagePolicies();
  const isLoadedOnce = useLoadedOnceStore((state) => Boolean(state[message.id]));
  return getImageAccess({ ...policies, isLoadedOnce }, message, body);
}
