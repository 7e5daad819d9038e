import { isDeepEqual } from '../../foundation/caches/equality';
import { doBoundsIntersect, getBounds } from '../../foundation/math/bounds';
import { intersectShapes, subtractShapes } from '../../foundation/math/clipping';
import { findMinimum } from '../../foundation/math/collections';
import type { Region } from '../../foundation/math/point';
import { getRegionArea, getRegionRings } from '../../foundation/math/polygon';
import { removeSlivers } from '../../foundation/math/regionEdges';
import { sumBy, TOLERANCE } from '../../foundation/math/scalar';
import { getCenterLineFootprint } from '../../geometry/floors/centerLineFootprint';
import { getDownpipeCount } from '../../geometry/roofs/placedRoof';
import { doRegionsOverlap, removeThinParts } from '../../geometry/roofs/regionCleanup';
import { getOutlineRegion } from '../../geometry/roofs/roofCoverage';
import { getUncoveredFootprint, MIN_ROOF_WIDTH } from '../../geometry/roofs/uncoveredFootprint';
import { getAffectedFloors } from '../../model/queries/affectedFloors';
import { getFloorEntities } from '../../model/queries/entities';
import { findFloorAbove } from '../../model/queries/floorQueries';
import { createId } from '../../model/schemas/ids';
import type { Project } from '../../model/schemas/projectSchema';
import { MAX_ROOF_CORNER_COUNT, type Roof } from '../../model/schemas/roofSchema';
import { syncLeanToRoofs } from './syncLeanToRoofs';
import { syncPorchRoofs } from './syncPorchRoofs';

function getOverlapArea(roof: Roof, region: Region): number {
  if (!doBoundsIntersect(getBounds(roof.outline), getBounds(region.polygon))) return 0;
  if (isDeepEqual(getOutlineRegion(roof), region)) return getRegionArea(region);
  return sumBy(removeThinParts(intersectShapes([getOutlineRegion(roof)], [region])), getRegionArea);
}

function replaceOutline(roof: Roof, region: Region): Roof {
  return isDeepEqual(getOutlineRegion(roof), region)
    ? roof
    : { ...roof, outline: region.polygon, holes: region.holes };
}

/**
 * Returns the replacements for the roofs of a floor that follow its walls. Each uncovered region goes to the
 * roof that overlaps it most, so a roof splits and merges with its footprint. A roof that overlaps no region,
 * as when a wall is removed to be drawn again, keeps its outline.
 */
function matchRoofsToFootprint(project: Project, floorId: string): [Roof, Roof[]][] {
  const floorRoofs = getFloorEntities(project.roofs, floorId);
  const followingRoofs = floorRoofs.filter((roof) => roof.followsWalls);
  if (followingRoofs.length === 0) return [];
  const drawnRoofs = floorRoofs.filter((roof) => !roof.followsWalls);
  const regions = getUncoveredFootprint(project, floorId, drawnRoofs)
    .filter((region) => getRegionRings(region).every((ring) => ring.length <= MAX_ROOF_CORNER_COUNT))
    .sort((a, b) => getRegionArea(b) - getRegionArea(a));
  const owners = regions.map((region) =>
    findMinimum(followingRoofs, (roof) => -getOverlapArea(roof, region), -TOLERANCE),
  );

  return followingRoofs.map((roof) => {
    const [largestRegion, ...otherRegions] = regions.filter((_, index) => owners[index] === roof);
    if (largestRegion) {
      const splitRoofs = otherRegions.map((region) => ({ ...replaceOutline(roof, region), id: createId() }));
      return [roof, [replaceOutline(roof, largestRegion), ...splitRoofs]];
    }
    const isMerged = regions.some((region) => getOverlapArea(roof, region) > TOLERANCE);
    return [roof, isMerged ? [] : [roof]];
  });
}

function replaceRoofs(
  project: Project,
  floorIds: string[],
  getReplacement: (project: Project, roof: Roof) => Roof | Roof[],
): Project {
  const roofs = project.roofs.flatMap((roof) =>
    floorIds.includes(roof.floorId) ? getReplacement(project, roof) : roof,
  );
  const isUnchanged =
    roofs.length === project.roofs.length && roofs.every((roof, index) => roof === project.roofs[index]);
  return isUnchanged ? project : { ...project, roofs };
}

export function syncDownpipeCount(project: Project, roof: Roof): Roof {
  const downpipeCount = getDownpipeCount(project, roof);
  return downpipeCount === roof.downpipeCount ? roof : { ...roof, downpipeCount };
}

/**
 * Moves a roof that follows the walls onto the floor above once the rooms there cover all of it. If such a roof is
 * already over those rooms, that one takes its place.
 */
function raiseCoveredRoof(project: Project, roof: Roof): Roof | Roof[] {
  const floorAbove = roof.followsWalls && findFloorAbove(project, roof.floorId);
  if (!floorAbove) return roof;
  const upperRegions = getCenterLineFootprint(project, floorAbove.id);
  const exposedRegions = subtractShapes([getOutlineRegion(roof)], upperRegions);
  if (removeSlivers(removeThinParts(exposedRegions), MIN_ROOF_WIDTH / 2).length > 0) return roof;
  const coveringRegions = upperRegions.filter((region) =>
    doRegionsOverlap([region], [getOutlineRegion(roof)]),
  );
  const upperRoofs = getFloorEntities(project.roofs, floorAbove.id).filter(
    ({ followsWalls }) => followsWalls,
  );
  return doRegionsOverlap(coveringRegions, upperRoofs.map(getOutlineRegion))
    ? []
    : { ...roof, floorId: floorAbove.id };
}

function syncOutlines(project: Project, floorIds: string[]): Project {
  const replacements = new Map(floorIds.flatMap((floorId) => matchRoofsToFootprint(project, floorId)));
  return replaceRoofs(project, floorIds, (_, roof) => replacements.get(roof) ?? roof);
}

/**
 * Updates the roofs that follow walls or porches, and the downpipe counts. Returns `editedProject` if none changes.
 * Only the floors that the edit of `previousProject` affects are processed.
 */
export function syncRoofs(editedProject: Project, previousProject: Project): Project {
  const project = syncPorchRoofs(previousProject, editedProject);
  if (project.roofs.length === 0) return project;
  const getFloorIds = (nextProject: Project): string[] =>
    getAffectedFloors(previousProject, nextProject).map(({ id }) => id);
  const withRaisedRoofs = replaceRoofs(project, getFloorIds(project), raiseCoveredRoof);
  const floorIds = getFloorIds(withRaisedRoofs);
  const withOutlines = syncOutlines(withRaisedRoofs, floorIds);
  return replaceRoofs(syncLeanToRoofs(previousProject, withOutlines, floorIds), floorIds, syncDownpipeCount);
}
