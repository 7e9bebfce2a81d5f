import { useDeferredValue } from 'react';

/**
 * Returns true in the first render with `contentKey`, and false in the interruptible one that follows it.
 * A view leaves out what is off screen in the first, so that it paints sooner.
 */
export function useIsFirstRender(contentKey) {
  return useDeferredValue(contentKey, null) !== contentKey;
}
