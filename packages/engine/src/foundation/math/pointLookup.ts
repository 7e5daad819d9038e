import { getBoundsArea, isPointInBounds, mergeBounds } from './bounds';
import type { Bounds, Point } from './point';
import { sumBy, TOLERANCE } from './scalar';

/** Returns, in their original order, all items whose bounds contain `point` and some whose bounds are near it. */
export type PointLookup<Item> = (point: Point) => readonly Item[];

/** Up to this many items, testing each one is faster than finding a cell. */
const MAX_UNINDEXED_COUNT = 4;
const NO_ITEMS: never[] = [];

/** Indexes `items` in a uniform grid. Without a JIT compiler, it is several times faster than an R-tree. */
export function createPointLookup<Item>(
  items: readonly Item[],
  getItemBounds: (item: Item) => Bounds,
): PointLookup<Item> {
  if (items.length <= MAX_UNINDEXED_COUNT) return () => items;
  const itemBounds = items.map(getItemBounds);
  const extent = mergeBounds(itemBounds);
  const { minX, minY, maxX, maxY } = extent;
  // The cells grow with the overlap of the items, which limits the number of entries.
  const area = Math.max(getBoundsArea(extent), sumBy(itemBounds, getBoundsArea));
  const cellSize = Math.max(
    Math.sqrt(area / items.length),
    (maxX - minX + maxY - minY) / items.length,
    TOLERANCE,
  );
  const columnCount = Math.floor((maxX - minX) / cellSize) + 1;
  const rowCount = Math.floor((maxY - minY) / cellSize) + 1;

  const cells = new Array<Item[] | undefined>(columnCount * rowCount);
  itemBounds.forEach((bounds, index) => {
    const firstColumn = Math.floor((bounds.minX - minX) / cellSize);
    const lastColumn = (bounds.maxX - minX) / cellSize;
    const lastRow = (bounds.maxY - minY) / cellSize;
    for (let row = Math.floor((bounds.minY - minY) / cellSize); row <= lastRow; row++) {
      for (let column = firstColumn; column <= lastColumn; column++)
        (cells[row * columnCount + column] ??= []).push(items[index]);
    }
  });

  return (point) => {
    if (!isPointInBounds(point, extent)) return NO_ITEMS;
    const row = Math.floor((point[1] - minY) / cellSize);
    return cells[row * columnCount + Math.floor((point[0] - minX) / cellSize)] ?? NO_ITEMS;
  };
}
