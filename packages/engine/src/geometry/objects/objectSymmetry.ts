import { getPlanSymbol } from '@atrio/catalog';

import { intersectShapes } from '../../foundation/math/clipping';
import { getRegionArea } from '../../foundation/math/polygon';
import { sumBy } from '../../foundation/math/scalar';
import { createReflection, createRotation, transformRegion } from '../../foundation/math/transform';
import { getItemSize } from './objectGeometry';

/** A quarter turn of a less square item would move it into its neighbors. */
const MAX_ASPECT_RATIO = 1.05;
/** The share of a turned item that must coincide with its mirror image. */
const MIN_OVERLAP_RATIO = 0.95;
/** The factor by which a quarter turn must increase the overlap with the mirror image. */
const MIN_OVERLAP_FACTOR = 1.05;

/** Returns the rotation in degrees that makes an item resemble its mirror image: ±90 for a corner unit, otherwise 0. */
export function getMirrorRotation(catalogId: string): number {
  const { width, depth } = getItemSize(catalogId);
  if (Math.max(width, depth) > MAX_ASPECT_RATIO * Math.min(width, depth)) return 0;
  const regions = getPlanSymbol(catalogId)?.regions ?? [];
  const mirrorImage = regions.map((region) => transformRegion(region, createReflection(0)));
  const getOverlapArea = (degrees: number): number => {
    const rotatedRegions = regions.map((region) => transformRegion(region, createRotation(degrees, [0, 0])));
    return sumBy(intersectShapes(rotatedRegions, mirrorImage), getRegionArea);
  };
  const minArea = MIN_OVERLAP_FACTOR * getOverlapArea(0);
  const area = sumBy(regions, getRegionArea);
  return (
    [90, -90].find((degrees) => getOverlapArea(degrees) > Math.max(minArea, MIN_OVERLAP_RATIO * area)) ?? 0
  );
}
