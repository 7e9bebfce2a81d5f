import { useInsertionEffect } from 'react';
import { createStore } from 'zustand/vanilla';

/** Counts the components that have unsaved changes. */
export const unsavedChangesStore = createStore(() => ({ componentCount: 0 }));

function changeComponentCount(difference) {
  unsavedChangesStore.setState(({ componentCount }) => ({ componentCount: componentCount + difference }));
}

/** While `hasUnsavedChanges`, the browser asks before it closes or reloads the desktop window. */
export function useCloseConfirmation(hasUnsavedChanges) {
  // Other effects are cleaned up while an Activity hides the component, although its typed text remains.
  useInsertionEffect(() => {
    if (!hasUnsavedChanges) return undefined;
    changeComponentCount(1);
    return () => changeComponentCount(-1);
  }, [hasUnsavedChanges]);
}
