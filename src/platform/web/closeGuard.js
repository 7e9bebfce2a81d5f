/** Makes the browser ask before it closes or reloads a window that has unsaved changes. */
export function createCloseGuard() {
  let hasUnsavedChanges = false;
  window.addEventListener('beforeunload', (event) => {
    if (hasUnsavedChanges) event.preventDefault();
  });
  return {
    hasUnsavedChanges: () => hasUnsavedChanges,
    setHasUnsavedChanges(value) {
      hasUnsavedChanges = value;
    },
  };
}
