/**
 * Appends the ids that `savedIds` lacks. Returns `savedIds` itself when there are none.
 * @param {string[]} savedIds
 * @param {string[]} listedIds
 * @returns {string[]}
 */
export function appendNewIds(savedIds, listedIds) {
  const knownIds = new Set(savedIds);
  const newIds = listedIds.filter((id) => !knownIds.has(id));
  return newIds.length === 0 ? savedIds : [...savedIds, ...newIds];
}

/**
 * Applies a new order of the visible machines. A machine that is absent for now keeps its index,
 * except that the first visible machine always comes first: on the free plan it is the live one.
 * @param {string[]} savedIds
 * @param {string[]} visibleIds
 * @returns {string[]}
 */
export function applyVisibleOrder(savedIds, visibleIds) {
  const visibleIdSet = new Set(visibleIds);
  let visibleIndex = 0;
  const mergedIds = appendNewIds([...new Set(savedIds)], visibleIds).map((id) =>
    visibleIdSet.has(id) ? visibleIds[visibleIndex++] : id,
  );
  return [...new Set([...visibleIds.slice(0, 1), ...mergedIds])];
}

/**
 * Returns a copy of `items` with one item moved.
 * @template Item
 * @param {Item[]} items
 * @param {number} fromIndex
 * @param {number} toIndex Clamped to the list.
 * @returns {Item[]}
 */
export function moveItem(items, fromIndex, toIndex) {
  const movedItems = [...items];
  movedItems.splice(Math.max(toIndex, 0), 0, ...movedItems.splice(fromIndex, 1));
  return movedItems;
}
