import { interpolatePoint } from '../../foundation/math/vector';
import type { RoofGeometry } from './roofGeometry';
import type { RoofLine } from './roofLines';
import { getSurfaceElevation, type RoofPlacement } from './roofPlacement';
import { EDGE_TOLERANCE, getSegmentOverlap, subtractOverlaps } from './segmentOverlap';

type GutteredRoof = RoofPlacement & { geometry: Pick<RoofGeometry, 'eaves'> };

/** An eave drains into the gutter of another roof that is up to this many meters lower. */
const MAX_EAVE_STEP = 0.4;

/**
 * Returns the parts of the eaves of `roofs[index]` that need a gutter. Eaves that coincide in plan share the gutter
 * of the lower one, or that of the earlier roof if they are level.
 */
export function removeSharedEaves(roofs: GutteredRoof[], index: number): RoofLine[] {
  return roofs[index].geometry.eaves.flatMap((eave) => {
    const overlaps = roofs.flatMap((otherRoof, otherIndex) => {
      if (otherIndex === index) return [];
      const minStep = otherIndex < index ? -EDGE_TOLERANCE : EDGE_TOLERANCE;
      return otherRoof.geometry.eaves.flatMap((otherEave) => {
        const overlap = getSegmentOverlap(eave.segment, otherEave.segment);
        if (!overlap) return [];
        const midpoint = interpolatePoint(...overlap, 0.5);
        const step =
          getSurfaceElevation(roofs[index], eave.plane, midpoint) -
          getSurfaceElevation(otherRoof, otherEave.plane, midpoint);
        return step > minStep && step <= MAX_EAVE_STEP ? [overlap] : [];
      });
    });
    if (overlaps.length === 0) return eave;
    return subtractOverlaps(eave.segment, overlaps).map((segment) => ({ ...eave, segment }));
  });
}
