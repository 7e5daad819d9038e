import { intersectShapes, subtractShapes, type Shape } from '../../../foundation/math/clipping';
import { groupItems } from '../../../foundation/math/collections';
import type { Region } from '../../../foundation/math/point';
import { getLabelPosition, getRegionArea } from '../../../foundation/math/polygon';
import { sumBy } from '../../../foundation/math/scalar';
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
import { getFloor, isAttic } from '../../../model/queries/floorQueries';
import type { Floor } from '../../../model/schemas/floorSchema';
import type { PlacedObject } from '../../../model/schemas/placedObjectSchema';
import type { Project } from '../../../model/schemas/projectSchema';
import type { Room } from '../../../model/schemas/roomSchema';
import { createIssue, type ReviewIssue } from '../reviewIssue';

interface UncoveredPart {
  room: Room;
  regions: Region[];
  area: number;
}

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

/** Returns the part of each of `rooms` that is inside `openRegion`, largest first. */
function getUncoveredParts(rooms: Room[], openRegion: Region): UncoveredPart[] {
  return rooms
    .map((room) => {
      const regions = intersectShapes([room], [openRegion]);
      return { room, regions, area: sumBy(regions, getRegionArea) };
    })
    .filter(({ area }) => area >= MIN_UNCOVERED_AREA)
    .sort((a, b) => b.area - a.area);
}

/** Returns true for a whole building that has an attic, or a roof other than those of its porches. */
export function requiresRoof({ isPartOfBuilding, floors, roofs }: Project): boolean {
  return !isPartOfBuilding && (floors.some(isAttic) || roofs.some(({ porchId }) => !porchId));
}

/** Reports each indoor area that is open to the sky at its largest room, in a project that requires a roof. */
export function checkRoofCoverage(project: Project, floorId: string): ReviewIssue[] {
  if (!requiresRoof(project)) return [];
  const exposedFootprint = getUncoveredFootprint(project, floorId, getFloorEntities(project.roofs, floorId));
  if (exposedFootprint.length === 0) return [];
  const openRegions = subtractShapes(exposedFootprint, getCoverShapes(project, getFloor(project, floorId)));
  const rooms = getFloorEntities(project.rooms, floorId).filter(
    ({ isOutdoor, isVoid }) => !isOutdoor && !isVoid,
  );

  const gaps = openRegions
    .map((region) => getUncoveredParts(rooms, region))
    .filter((parts) => parts.length > 0);
  return [...groupItems(gaps, ([largestPart]) => largestPart.room)].map(([room, roomGaps]) => {
    const parts = roomGaps.flat();
    return createIssue('uncoveredRoom', {
      elementId: room.id,
      floorId,
      position: getLabelPosition(parts[0].regions[0]),
      measurement: sumBy(parts, ({ area }) => area),
      messageKey: parts.every((part) => part.room === room) ? 'uncoveredRoom' : 'uncoveredRooms',
    });
  });
}
