import { startTransition, useEffect, useState } from 'react';

/**
 * Returns true until a frame has shown `contentKey`. A view leaves out what is slow or off screen meanwhile, so
 * that it paints sooner.
 */
export function useIsFirstFrame(contentKey) {
  const [shownKey, setShownKey] = useState(null);
  useEffect(() => {
    const requestId = requestAnimationFrame(() => startTransition(() => setShownKey(contentKey)));
    return () => cancelAnimationFrame(requestId);
  }, [contentKey]);
  return shownKey !== contentKey;
}
