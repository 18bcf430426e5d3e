/**
 * Groups items by key, in order of first appearance. Hermes lacks `Map.groupBy`.
 * @template Item, Key
 * @param {Item[]} items
 * @param {(item: Item) => Key} getKey
 * @returns {Map<Key, Item[]>}
 */
export function groupByKey(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/**
 * Returns `nextItems` with each item passed through `reuseItem`, which returns the previous item of
 * the same key if that is unchanged. Returns `previousItems` itself if the whole list is unchanged.
 * @template Item
 * @param {Item[]} previousItems
 * @param {Item[]} nextItems
 * @param {{ getKey: (item: Item) => string, reuseItem: (previous: Item | undefined, next: Item) => Item }} options
 * @returns {Item[]}
 */
export function reuseUnchangedItems(previousItems, nextItems, { getKey, reuseItem }) {
  const previousByKey = new Map(previousItems.map((item) => [getKey(item), item]));
  const items = nextItems.map((item) => reuseItem(previousByKey.get(getKey(item)), item));
  const isUnchanged =
    items.length === previousItems.length &&
    items.every((item, index) => item === previousItems[index]);
  return isUnchanged ? previousItems : items;
}
