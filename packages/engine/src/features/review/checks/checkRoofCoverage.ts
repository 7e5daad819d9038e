import { intersectShapes, subtractShapes, type Shape } from '../../../foundation/math/clipping';
import { getLabelPosition, getRegionArea } from '../../../foundation/math/polygon';
import { sumBy } from '../../../foundation/math/scalar';
import { getFloorGeometry } from '../../../geometry/floors/floorGeometry';
import {
  getObjectOutline,
  getObjectSize,
  isArchitecturePiece,
} from '../../../geometry/objects/objectGeometry';
import { MIN_HEADROOM } from '../../../geometry/railings/railing';
import { getPlacedRoof } from '../../../geometry/roofs/placedRoof';
import { getUncoveredFootprint } from '../../../geometry/roofs/uncoveredFootprint';
import { getSlabOutline } from '../../../geometry/slabs/slabRegions';
import { getFloorEntities } from '../../../model/queries/entities';
import { getFloor } from '../../../model/queries/floorQueries';
import type { Floor } from '../../../model/schemas/floorSchema';
import type { PlacedObject } from '../../../model/schemas/placedObjectSchema';
import type { Project } from '../../../model/schemas/projectSchema';
import { createIssue, type ReviewIssue } from '../reviewIssue';

const MIN_UNCOVERED_AREA = 0.2;

function getTopElevation(project: Project, object: PlacedObject): number {
  return getFloor(project, object.floorId).elevation + object.z + getObjectSize(object).height;
}

/** Returns the roofs, slabs and architecture pieces, such as domes, that are above `floor`. */
function getCoverShapes(project: Project, floor: Floor): Shape[] {
  const roofRegions = project.roofs
    .map((roof) => getPlacedRoof(project, roof))
    .filter(({ baseElevation }) => baseElevation > floor.elevation)
    .flatMap(({ geometry }) => geometry.regions);
  const slabRegions = project.floors
    .filter(({ index }) => index > floor.index)
    .flatMap(({ id }) => getSlabOutline(project, id));
  const pieceOutlines = project.objects
    .filter(isArchitecturePiece)
    .filter((object) => getTopElevation(project, object) > floor.elevation + MIN_HEADROOM)
    .map(getObjectOutline);
  return [...roofRegions, ...slabRegions, ...pieceOutlines];
}

/** Reports the indoor rooms that are open to the sky, in a project that has a roof. */
export function checkRoofCoverage(project: Project, floorId: string): ReviewIssue[] {
  if (project.roofs.length === 0) return [];
  const exposedFootprint = getUncoveredFootprint(project, floorId, getFloorEntities(project.roofs, floorId));
  if (exposedFootprint.length === 0) return [];
  const openRegions = subtractShapes(exposedFootprint, getCoverShapes(project, getFloor(project, floorId)));

  return getFloorGeometry(project, floorId).rooms.flatMap(({ room }) => {
    const regions = room.isOutdoor ? [] : intersectShapes([room], openRegions);
    const area = sumBy(regions, getRegionArea);
    if (area < MIN_UNCOVERED_AREA) return [];
    const position = getLabelPosition(regions[0]);
    return createIssue('uncoveredRoom', { elementId: room.id, floorId, position, measurement: area });
  });
}
