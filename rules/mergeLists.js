// A three-way merge for the hostel's lists. An item is a string or a guide section, and has no stored id.

export function getItemTitle(item) {
  return typeof item === 'string' ? item : item.title;
}

/** Either item may be undefined, which stands for an absent one. */
function areItemsEqual(first, second) {
  if (typeof first !== 'object' || typeof second !== 'object') return first === second;
  return first.title === second.title && first.body === second.body;
}

/** Returns, for each of `items`, the index in `baseItems` that it derives from, or undefined for a new item. */
function findBaseIndexes(items, baseItems) {
  const baseIndexes = items.map(() => undefined);

  function matchRemainingItems(isMatch) {
    for (const index of items.keys()) {
      baseIndexes[index] ??= [...baseItems.keys()].find(
        (baseIndex) => !baseIndexes.includes(baseIndex) && isMatch(index, baseIndex),
      );
    }
  }

  matchRemainingItems((index, baseIndex) => areItemsEqual(items[index], baseItems[baseIndex]));
  matchRemainingItems(
    (index, baseIndex) => getItemTitle(items[index]) === getItemTitle(baseItems[baseIndex]),
  );
  // A renamed section or a corrected contact still follows the same predecessor.
  matchRemainingItems((index, baseIndex) =>
    index === 0 ? baseIndex === 0 : baseIndexes[index - 1] === baseIndex - 1,
  );
  return baseIndexes;
}

/** Returns `items` as an ordered Map. The id is the item's base index, or for a new item derives from its title. */
function mapItemsById(items, baseItems) {
  const baseIndexes = findBaseIndexes(items, baseItems);
  const titles = items.map(getItemTitle);
  return new Map(
    items.map((item, index) => {
      const duplicateCount = titles.slice(0, index).filter((title) => title === titles[index]).length;
      return [baseIndexes[index] ?? `${duplicateCount}:${titles[index]}`, item];
    }),
  );
}

function isReordered(ids) {
  const baseIndexes = ids.filter(Number.isInteger);
  return baseIndexes.some((baseIndex, index) => index > 0 && baseIndex < baseIndexes[index - 1]);
}

/** Returns `primaryIds` with each id that only `secondaryIds` has inserted: before its successor, or last. */
function combineIds(primaryIds, secondaryIds) {
  const ids = [...primaryIds];
  let successorIndex = ids.length;
  for (const id of [...secondaryIds].reverse()) {
    if (!ids.includes(id)) ids.splice(successorIndex, 0, id);
    successorIndex = ids.indexOf(id);
  }
  return ids;
}

function mergeOrder(localIds, remoteIds, preferredSide) {
  const sharedLocalIds = localIds.filter((id) => remoteIds.includes(id));
  const sharedRemoteIds = remoteIds.filter((id) => localIds.includes(id));
  const hasOrderConflict =
    isReordered(sharedLocalIds) &&
    isReordered(sharedRemoteIds) &&
    sharedLocalIds.some((id, index) => id !== sharedRemoteIds[index]);
  const isLocalOrderUsed = hasOrderConflict ? preferredSide === 'local' : isReordered(sharedLocalIds);
  return {
    ids: isLocalOrderUsed ? combineIds(localIds, remoteIds) : combineIds(remoteIds, localIds),
    hasOrderConflict,
  };
}

/**
 * Merges `local` and `remote`, two edits of the list `base`. Returns `{ items, conflicts, hasOrderConflict }`.
 * A conflict is the `{ baseItem, remoteItem }` of an item that the edits changed differently; `baseItem` is
 * undefined for an addition and `remoteItem` for a removal. `preferredSide`, local or remote, wins conflicts.
 */
export function mergeLists({ base, local, remote, preferredSide = 'local' }) {
  const localItemsById = mapItemsById(local, base);
  const remoteItemsById = mapItemsById(remote, base);
  const { ids, hasOrderConflict } = mergeOrder(
    [...localItemsById.keys()],
    [...remoteItemsById.keys()],
    preferredSide,
  );
  const baseItemsById = new Map(base.entries());
  const items = [];
  const conflicts = [];

  for (const id of ids) {
    const baseItem = baseItemsById.get(id);
    const localItem = localItemsById.get(id);
    const remoteItem = remoteItemsById.get(id);
    const isLocalChanged = !areItemsEqual(localItem, baseItem);
    const isConflict =
      isLocalChanged && !areItemsEqual(remoteItem, baseItem) && !areItemsEqual(remoteItem, localItem);
    const isLocalUsed = isConflict ? preferredSide === 'local' : isLocalChanged;
    const item = isLocalUsed ? localItem : remoteItem;
    if (item !== undefined) items.push(item);
    if (isConflict) conflicts.push({ baseItem, remoteItem });
  }
  return { items, conflicts, hasOrderConflict };
}
