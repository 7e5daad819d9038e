import { internArray, memoizeByReference } from '../../foundation/caches/referenceCache';
import { applyOffsets, subtractShapes } from '../../foundation/math/clipping';
import type { Region } from '../../foundation/math/point';
import { findFloorAbove } from '../../model/queries/floorQueries';
import type { Project } from '../../model/schemas/projectSchema';
import type { Roof } from '../../model/schemas/roofSchema';
import { getCenterLineFootprint } from '../floors/centerLineFootprint';
import { mergeRegions, splitAtThinParts } from './regionCleanup';
import { getOutlineRegion } from './roofCoverage';

/**
 * A narrower strip, such as the ledge between two floors with different walls, takes no roof. The value is off the
 * grid, so that rounding never decides a comparison with it.
 */
export const MIN_ROOF_WIDTH = 0.405;

/** Returns the area that the floor above covers with its rooms and terraces. */
export function getUpperFootprint(project: Project, floorId: string): Region[] {
  const floorAbove = findFloorAbove(project, floorId);
  return floorAbove
    ? getCenterLineFootprint(project, floorAbove.id, { includesOutdoorRooms: true })
    : internArray([]);
}

/** Clipping returns two wings that meet at a corner as one region or as two, depending on their rotation. */
function separateAtCorners(region: Region): Region[] {
  const parts = splitAtThinParts(region);
  return parts.length > 1 ? parts : [region];
}

const subtractCoveredAreas = memoizeByReference(
  (footprint: Region[], upperFootprint: Region[], roofs: Roof[]): Region[] => {
    const coveredRegions = [...upperFootprint, ...roofs.map(getOutlineRegion)];
    if (coveredRegions.length === 0) return footprint.flatMap(separateAtCorners);
    const openRegions = subtractShapes(footprint, coveredRegions);
    return mergeRegions(applyOffsets(openRegions, [-MIN_ROOF_WIDTH / 2, MIN_ROOF_WIDTH / 2])).flatMap(
      splitAtThinParts,
    );
  },
);

/** Returns the indoor area of a floor, by wall center lines, that is beneath neither `roofs` nor the floor above. */
export function getUncoveredFootprint(project: Project, floorId: string, roofs: Roof[]): Region[] {
  const footprint = getCenterLineFootprint(project, floorId);
  return subtractCoveredAreas(footprint, getUpperFootprint(project, floorId), internArray(roofs));
}
