import { findMinimum } from '../../foundation/math/collections';
import type { Region } from '../../foundation/math/point';
import {
  getPolygonDistance,
  getRegionArea,
  getRegionDistance,
  getRegionRings,
} from '../../foundation/math/polygon';
import { sumBy } from '../../foundation/math/scalar';
import { doRegionsOverlap } from '../../geometry/roofs/regionCleanup';
import { getOutlineRegion, WALL_CONTACT_DISTANCE } from '../../geometry/roofs/roofCoverage';
import { getUncoveredFootprint, getUpperFootprint } from '../../geometry/roofs/uncoveredFootprint';
import { findEntity, getFloorEntities } from '../../model/queries/entities';
import { getFloor } from '../../model/queries/floorQueries';
import { createId } from '../../model/schemas/ids';
import type { Project } from '../../model/schemas/projectSchema';
import { MAX_ROOF_CORNER_COUNT, type Roof } from '../../model/schemas/roofSchema';

/** At this pitch, a lean-to that is 2.5 m deep stays below the window sills of the floor above. */
const MAX_LEAN_TO_PITCH = 15;
/** A smaller change, in m², comes from rounding. */
const MIN_AREA_CHANGE = 0.05;

function touchesUpperFloor(project: Project, floorId: string, region: Region): boolean {
  const corners = getRegionRings(region).flat();
  return getUpperFootprint(project, floorId).some((upperRegion) =>
    corners.some((corner) => getRegionDistance(corner, upperRegion) <= WALL_CONTACT_DISTANCE),
  );
}

/** Returns a roof over `region` that matches the nearest roof of a higher floor, if there is one. */
function createLeanTo(project: Project, floorId: string, { polygon, holes }: Region): Roof[] {
  const floorIndex = getFloor(project, floorId).index;
  const mainRoof = findMinimum(
    project.roofs.filter((roof) => getFloor(project, roof.floorId).index > floorIndex),
    ({ outline }) => getPolygonDistance(polygon[0], outline),
  );
  if (!mainRoof || [polygon, ...holes].some((ring) => ring.length > MAX_ROOF_CORNER_COUNT)) return [];
  const { type, pitch, overhang, materialId, gutters } = mainRoof;
  return [
    {
      id: createId(),
      floorId,
      type: type === 'flat' ? 'flat' : 'hip',
      outline: polygon,
      holes,
      pitch: Math.min(pitch, MAX_LEAN_TO_PITCH),
      overhang,
      materialId,
      gutters,
      downpipeCount: 0,
      followsWalls: true,
      hasAutomaticDownpipes: true,
    },
  ];
}

function syncFloorRoofs(previousProject: Project, project: Project, floorId: string): Roof[] {
  const [previousRegions, regions] = [previousProject, project].map((version) =>
    getUncoveredFootprint(version, floorId, []),
  );
  const areaChange = sumBy(regions, getRegionArea) - sumBy(previousRegions, getRegionArea);
  const floorRoofs = getFloorEntities(project.roofs, floorId);
  if (areaChange > MIN_AREA_CHANGE) {
    const leanTos = getUncoveredFootprint(project, floorId, floorRoofs)
      .filter(
        (region) =>
          !doRegionsOverlap([region], previousRegions) && touchesUpperFloor(project, floorId, region),
      )
      .flatMap((region) => createLeanTo(project, floorId, region));
    return [...project.roofs, ...leanTos];
  }
  if (areaChange > -MIN_AREA_CHANGE) return project.roofs;

  // A detached room needs its roof again when its walls are closed.
  const coveredRegions = [...regions, ...getFloorEntities(project.detachedRooms, floorId)];
  const obsoleteRoofs = floorRoofs.filter((roof) => {
    const outline = getOutlineRegion(roof);
    return (
      roof.followsWalls &&
      touchesUpperFloor(project, floorId, outline) &&
      !doRegionsOverlap([outline], coveredRegions)
    );
  });
  return project.roofs.filter((roof) => !obsoleteRoofs.includes(roof));
}

/**
 * In a house with a roof, covers each area that an edit of the walls brought out from under the floor above, and
 * removes the roof of an area that went back under it.
 */
export function syncLeanToRoofs(previousProject: Project, project: Project, floorIds: string[]): Project {
  return floorIds
    .filter(
      (floorId) =>
        findEntity(previousProject, 'floors', floorId) && getUpperFootprint(project, floorId).length > 0,
    )
    .reduce((current, floorId) => {
      const roofs = syncFloorRoofs(previousProject, current, floorId);
      return roofs.length === current.roofs.length ? current : { ...current, roofs };
    }, project);
}
