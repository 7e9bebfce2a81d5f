import { useLayoutEffect } from 'react';
import { createStore } from 'zustand/vanilla';

/** Counts the components that have unsaved changes. */
export const unsavedChangesStore = createStore(() => ({ componentCount: 0 }));

function changeComponentCount(difference) {
  unsavedChangesStore.setState(({ componentCount }) => ({ componentCount: componentCount + difference }));
}

/** While `hasUnsavedChanges`, the browser asks before it closes or reloads the desktop window. */
export function useCloseConfirmation(hasUnsavedChanges) {
  useLayoutEffect(() => {
    if (!hasUnsavedChanges) return undefined;
    changeComponentCount(1);
    return () => changeComponentCount(-1);
  }, [hasUnsavedChanges]);
}
