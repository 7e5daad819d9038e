/** Groups `items` by key, in their original order. */
export function groupItems<Item, Key>(items: readonly Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  items.forEach((item) => {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  });
  return groups;
}

/** Returns the first item with the lowest value, ignoring values above `maxValue`. */
export function findMinimum<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
  maxValue: number = Infinity,
): Item | undefined {
  let minItem: Item | undefined;
  let minValue = Infinity;
  items.forEach((item) => {
    const value = getValue(item);
    if (value < minValue && value <= maxValue) {
      minItem = item;
      minValue = value;
    }
  });
  return minItem;
}

/** Splits `items` into arrays of at most `size` items. */
export function splitIntoBatches<Item>(items: readonly Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}
