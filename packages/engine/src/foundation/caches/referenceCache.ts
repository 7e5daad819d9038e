interface CacheNode<Result> {
  objectChildren?: WeakMap<object, CacheNode<Result>>;
  primitiveChildren?: Map<unknown, CacheNode<Result>>;
  entry?: { result: Result };
}

function getLeafNode<Result>(root: CacheNode<Result>, keys: unknown[]): CacheNode<Result> {
  let node = root;
  for (let index = 0; index < keys.length; index++) {
    const key = keys[index];
    const isObject = typeof key === 'object' && key !== null;
    let child = isObject ? node.objectChildren?.get(key) : node.primitiveChildren?.get(key);
    if (!child) {
      child = {};
      if (isObject) (node.objectChildren ??= new WeakMap()).set(key, child);
      else (node.primitiveChildren ??= new Map()).set(key, child);
    }
    node = child;
  }
  return node;
}

/**
 * Caches the results of the pure function `computeResult` by the identity of its arguments.
 * An entry is released with any of its object arguments. Callers must not mutate a result.
 */
export function memoizeByReference<Arguments extends [object, ...unknown[]], Result>(
  computeResult: (...args: Arguments) => Result,
): (...args: Arguments) => Result {
  const root: CacheNode<Result> = {};
  return (...args) => {
    const node = getLeafNode(root, args);
    node.entry ??= { result: computeResult(...args) };
    return node.entry.result;
  };
}

interface CacheGenerations<Result> {
  current: CacheNode<Result>;
  previous: CacheNode<Result>;
  currentEntryCount: number;
}

const ENTRIES_PER_GENERATION = 4;

/**
 * Like `memoizeByReference`, but keeps only the recently used entries of each floor. It is for results that
 * describe a whole floor, of which the undo history would otherwise retain one for each step.
 */
export function memoizeByFloor<Arguments extends [object, ...unknown[]], Result>(
  computeResult: (...args: Arguments) => Result,
  getFloorId: NoInfer<(...args: Arguments) => string | undefined>,
): (...args: Arguments) => Result {
  const generationsByFloorId = new Map<string | undefined, CacheGenerations<Result>>();
  return (...args) => {
    const floorId = getFloorId(...args);
    const generations = generationsByFloorId.get(floorId) ?? {
      current: {},
      previous: {},
      currentEntryCount: 0,
    };
    const node = getLeafNode(generations.current, args);
    if (node.entry) return node.entry.result;

    node.entry = getLeafNode(generations.previous, args).entry ?? { result: computeResult(...args) };
    const isFull = ++generations.currentEntryCount === ENTRIES_PER_GENERATION;
    generationsByFloorId.set(
      floorId,
      isFull ? { current: {}, previous: generations.current, currentEntryCount: 0 } : generations,
    );
    return node.entry.result;
  };
}

const EMPTY_ARRAY: never[] = [];
const MAX_INTERNED_ARRAY_COUNT = 4;
const internedArraysByFirstItem = new WeakMap<object, object[][]>();

/** Returns a recently interned array with the same items as `items`, so that it can be a cache key. */
export function internArray<Item extends object>(items: Item[]): Item[] {
  if (items.length === 0) return EMPTY_ARRAY;
  const candidates = internedArraysByFirstItem.get(items[0]) ?? [];
  const match = candidates.find(
    (candidate) =>
      candidate.length === items.length && candidate.every((item, index) => item === items[index]),
  );
  if (match) return match as Item[];
  internedArraysByFirstItem.set(items[0], [items, ...candidates].slice(0, MAX_INTERNED_ARRAY_COUNT));
  return items;
}
