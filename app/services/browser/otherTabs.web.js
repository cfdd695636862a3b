/** Calls `listener` with the new text, or null, whenever another tab changes the stored item `storageKey`. */
export function subscribeToOtherTabs(storageKey, listener) {
  window.addEventListener('storage', ({ key, newValue }) => {
    if (key === storageKey) listener(newValue);
  });
}
