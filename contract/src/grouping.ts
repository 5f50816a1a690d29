/** Does what `Map.groupBy` does, which Node 20 lacks. Groups and their items keep the order of `items`. */
export function groupIntoMap<Item, Key>(
  items: Item[],
  getKey: (item: Item) => Key,
): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
