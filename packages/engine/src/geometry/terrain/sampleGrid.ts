import { getBoundsArea } from '../../foundation/math/bounds';
import type { Bounds, Point } from '../../foundation/math/point';
import { clampValue } from '../../foundation/math/scalar';

/** A rectangle in which the ground is curved, with the spacing of the mesh vertices there. */
export interface SampleGrid {
  bounds: Bounds;
  step: number;
}

const PREFERRED_STEP = 0.5;
const MIN_SAMPLE_COUNT = 150;
const MAX_SAMPLE_COUNT = 450;
const MIN_STEP = 0.1;

export function createSampleGrid(bounds: Bounds): SampleGrid {
  const area = getBoundsArea(bounds);
  const sampleCount = clampValue(area / PREFERRED_STEP ** 2, MIN_SAMPLE_COUNT, MAX_SAMPLE_COUNT);
  return { bounds, step: Math.max(Math.sqrt(area / sampleCount), MIN_STEP) };
}

/** Returns staggered rows of points that cover the bounds, so that their triangles are nearly equilateral. */
export function getGridPoints({ bounds, step }: SampleGrid): Point[] {
  const points: Point[] = [];
  const rowCount = Math.ceil((bounds.maxY - bounds.minY) / step) + 1;
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
    const startX = bounds.minX - ((rowIndex % 2) * step) / 2;
    for (let x = startX; x < bounds.maxX + step; x += step) points.push([x, bounds.minY + rowIndex * step]);
  }
  return points;
}
