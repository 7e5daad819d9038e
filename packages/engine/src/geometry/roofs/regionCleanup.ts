import { intersectShapes, offsetShapes, subtractShapes } from '../../foundation/math/clipping';
import type { Point, Region } from '../../foundation/math/point';
import { getRegionRings, getSignedArea } from '../../foundation/math/polygon';
import { getRegionEdges, getTotalLength, removeSlivers } from '../../foundation/math/regionEdges';
import { TOLERANCE } from '../../foundation/math/scalar';
import { getDistance } from '../../foundation/math/vector';
import { EDGE_TOLERANCE } from './segmentOverlap';

// Clipping rounds vertices to 0.01 mm, so two oblique edges that coincide leave a hairline strip or gap between them.
// Left in place, it would link regions, enclose a hole or count as an edge, depending on the rotation of the house.

/** Keeps a corner as sharp as 6°. */
const MITER_LIMIT = 20;

export function isConvex({ polygon, holes }: Region): boolean {
  return (
    holes.length === 0 &&
    polygon.every(
      (point, index) =>
        getSignedArea([
          point,
          polygon[(index + 1) % polygon.length],
          polygon[(index + 2) % polygon.length],
        ]) >= 0,
    )
  );
}

function getPerimeter(regions: Region[]): number {
  return getTotalLength(regions.flatMap(getRegionEdges));
}

/** Offsets each ring by itself, because Clipper takes a hole that touches the outline for the outline. */
function shrinkRegion({ polygon, holes }: Region, distance: number): Region[] {
  const cores = offsetShapes([polygon], -distance, MITER_LIMIT);
  return holes.length === 0 ? cores : subtractShapes(cores, offsetShapes(holes, distance, MITER_LIMIT));
}

/** Offsets `regions` by `distance` and each resulting part back again. The vertices that remain are unchanged. */
function offsetAndRestore(regions: Region[], distance: number): Region[] {
  const vertices = regions.flatMap(getRegionRings).flat();
  const restoreRing = (ring: Point[]): Point[] =>
    ring.map((point) => vertices.find((vertex) => getDistance(vertex, point) < TOLERANCE) ?? point);
  return (
    distance < 0
      ? regions.flatMap((region) => shrinkRegion(region, -distance))
      : offsetShapes(regions, distance, MITER_LIMIT)
  )
    .flatMap((part) => offsetShapes([part], -distance, MITER_LIMIT))
    .map(({ polygon, holes }) => ({ polygon: restoreRing(polygon), holes: holes.map(restoreRing) }));
}

/** Like `removeThinParts`, but two parts that meet at a point are always separate regions. */
export function splitAtThinParts(region: Region): Region[] {
  return removeSlivers(
    isConvex(region) ? [region] : offsetAndRestore([region], -EDGE_TOLERANCE / 2),
    EDGE_TOLERANCE,
  );
}

/** Removes the parts of `regions` that are narrower than `EDGE_TOLERANCE`. */
export function removeThinParts(regions: Region[]): Region[] {
  return regions.flatMap((region) => {
    const parts = splitAtThinParts(region);
    const isOnlySplit = parts.length > 1 && getPerimeter([region]) - getPerimeter(parts) < EDGE_TOLERANCE;
    return isOnlySplit ? removeSlivers([region]) : parts;
  });
}

/** Returns false for regions that only touch. */
export function doRegionsOverlap(a: Region[], b: Region[]): boolean {
  return removeThinParts(intersectShapes(a, b)).length > 0;
}

/** Returns the union of `regions`, without the gaps that are narrower than `EDGE_TOLERANCE`. */
export function mergeRegions(regions: Region[]): Region[] {
  return removeSlivers(offsetAndRestore(regions, EDGE_TOLERANCE / 2));
}
