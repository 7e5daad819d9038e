import {
  type Bounds,
  clampValue,
  findMinimum,
  getBoundsCenter,
  getDistance,
  getVectorLength,
  type Point,
} from '@atrio/engine';

import type { LabelBlock } from './labelBlocks';

export interface PlacedBlock {
  block: LabelBlock;
  center: Point;
}

/** Distance that a block keeps from the edges of its space where it can, as a multiple of its font size. */
const CLEARANCE = 0.8;
const CANDIDATE_RATIOS = [0, 0.45, -0.45, 0.9, -0.9];
/** Offsets from the center of a space as fractions of the margin around the block, nearest first. */
const CANDIDATE_OFFSETS = CANDIDATE_RATIOS.flatMap((x) => CANDIDATE_RATIOS.map((y): Point => [x, y])).sort(
  (a, b) => getVectorLength(a) - getVectorLength(b),
);
/** A later candidate replaces an earlier one if it covers less than this fraction of its area. */
const IMPROVEMENT_RATIO = 0.9;

export function getBlockBounds({ block: { width, height }, center }: PlacedBlock): Bounds {
  return {
    minX: center[0] - width / 2,
    minY: center[1] - height / 2,
    maxX: center[0] + width / 2,
    maxY: center[1] + height / 2,
  };
}

function getFittingSpaces({ width, height }: LabelBlock, spaces: Bounds[]): Bounds[] {
  return spaces.filter((space) => space.maxX - space.minX >= width && space.maxY - space.minY >= height);
}

/** Returns the coordinate nearest to `target` that is `inset` from `min` and `max`, or their middle if there is none. */
function clampWithInset(target: number, min: number, max: number, inset: number): number {
  const limitedInset = Math.min(inset, (max - min) / 2);
  return clampValue(target, min + limitedInset, max - limitedInset);
}

/** Returns the first of `blocks` that fits in one of `spaces`, as near to `target` as possible. */
export function placeNearTarget(blocks: LabelBlock[], spaces: Bounds[], target: Point): PlacedBlock | null {
  for (const block of blocks) {
    const clearance = CLEARANCE * block.lines[0].size;
    const centers = getFittingSpaces(block, spaces).map((space): Point => [
      clampWithInset(target[0], space.minX, space.maxX, block.width / 2 + clearance),
      clampWithInset(target[1], space.minY, space.maxY, block.height / 2 + clearance),
    ]);
    const center = findMinimum(centers, (candidate) => getDistance(candidate, target));
    if (center) return { block, center };
  }
  return null;
}

/** Returns the total area of `symbols` inside `bounds`. It stops adding at `maxArea`. */
function getCoveredArea({ minX, minY, maxX, maxY }: Bounds, symbols: Bounds[], maxArea: number): number {
  let area = 0;
  for (let index = 0; index < symbols.length && area < maxArea; index++) {
    const symbol = symbols[index];
    if (symbol.minX >= maxX || symbol.maxX <= minX || symbol.minY >= maxY || symbol.maxY <= minY) continue;
    const width = Math.min(maxX, symbol.maxX) - Math.max(minX, symbol.minX);
    area += width * (Math.min(maxY, symbol.maxY) - Math.max(minY, symbol.minY));
  }
  return area;
}

/**
 * Returns the one of `blocks`, and its position in `spaces`, that covers the least area of `symbols`.
 * That area must be less than `coveredAreaLimit`.
 */
export function placeOverSymbols(
  blocks: LabelBlock[],
  spaces: Bounds[],
  symbols: Bounds[],
  coveredAreaLimit: number = Infinity,
): PlacedBlock | null {
  let bestPlacement: PlacedBlock | null = null;
  let maxCoveredArea = coveredAreaLimit;
  for (const block of blocks) {
    for (const space of getFittingSpaces(block, spaces)) {
      const [x, y] = getBoundsCenter(space);
      const rangeX = (space.maxX - space.minX - block.width) / 2;
      const rangeY = (space.maxY - space.minY - block.height) / 2;
      for (const offset of CANDIDATE_OFFSETS) {
        const placement: PlacedBlock = { block, center: [x + offset[0] * rangeX, y + offset[1] * rangeY] };
        const coveredArea = getCoveredArea(getBlockBounds(placement), symbols, maxCoveredArea);
        if (coveredArea >= maxCoveredArea) continue;
        bestPlacement = placement;
        maxCoveredArea = IMPROVEMENT_RATIO * coveredArea;
      }
    }
  }
  return bestPlacement;
}
