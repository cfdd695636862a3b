import { useState } from 'react';

/**
 * Returns `[retainedIds, resetRetainedIds]`: every id that `currentIds` has held since the last reset, in order
 * of first appearance. A list uses it to keep a changed row, so that a second tap cannot reach the next row.
 */
export function useRetainedIds(currentIds) {
  const [storedIds, setStoredIds] = useState(new Set());
  const retainedIds = new Set([...storedIds, ...currentIds]);
  if (retainedIds.size > storedIds.size) setStoredIds(retainedIds);
  return [retainedIds, () => setStoredIds(new Set())];
}
