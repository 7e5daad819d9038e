import { isDeepEqual } from '../../foundation/caches/equality';
import { doBoundsIntersect, getBounds } from '../../foundation/math/bounds';
import { intersectShapes, subtractShapes } from '../../foundation/math/clipping';
import { groupItems } from '../../foundation/math/collections';
import type { Region } from '../../foundation/math/point';
import { getPolygonEdges, getRegionArea, getRegionDistance } from '../../foundation/math/polygon';
import { sumBy } from '../../foundation/math/scalar';
import { getDistance } from '../../foundation/math/vector';
import { isOpenToBelow } from '../../geometry/slabs/slabRegions';
import { getWallPoint, toWallCoordinates } from '../../geometry/walls/wallAxis';
import { findWallAt } from '../../geometry/walls/wallQueries';
import { getFloorEntities } from '../../model/queries/entities';
import type { Project } from '../../model/schemas/projectSchema';
import { DEFAULT_WALL_PAINT_ID, type Room } from '../../model/schemas/roomSchema';
import type { ComparisonSide } from './comparison';
import {
  POSITION_TOLERANCE,
  type Repair,
  type SurfaceChange,
  type WallChange,
  type WallStrip,
} from './renovationChanges';
import { findWallMatches } from './wallMatches';

type Surface = SurfaceChange['surface'];

const SURFACES: Surface[] = ['floor', 'ceiling'];

function getMaterialId(project: Project, room: Room, surface: Surface): string | null {
  if (room.isVoid) return null;
  if (surface === 'floor') return isOpenToBelow(project, room) ? null : room.floorMaterialId;
  return room.ceilingMaterialId ?? (room.isOutdoor ? null : DEFAULT_WALL_PAINT_ID);
}

/** False for the sliver between two edges that differ by rounding. */
function hasWidth(region: Region): boolean {
  const perimeter = sumBy(getPolygonEdges(region.polygon), (edge) => getDistance(...edge));
  return (2 * getRegionArea(region)) / perimeter > POSITION_TOLERANCE;
}

function hasSameShape(room: Room, otherRoom: Room): boolean {
  return isDeepEqual(room.polygon, otherRoom.polygon) && isDeepEqual(room.holes, otherRoom.holes);
}

/** Divides `room` among the existing rooms under it. The part that was no room has no `existingRoom`. */
function overlayRoom(design: ComparisonSide, room: Room): { existingRoom?: Room; regions: Region[] }[] {
  const existingFloorId = design.otherFloorIds.get(room.floorId);
  const existingRooms = existingFloorId ? getFloorEntities(design.otherProject.rooms, existingFloorId) : [];
  const sameRoom = existingRooms.find((existingRoom) => hasSameShape(room, existingRoom));
  if (sameRoom) return [{ existingRoom: sameRoom, regions: [{ polygon: room.polygon, holes: room.holes }] }];

  const bounds = getBounds(room.polygon);
  const nearbyRooms = existingRooms.filter(({ polygon }) => doBoundsIntersect(bounds, getBounds(polygon)));
  return [
    ...nearbyRooms.map((existingRoom) => ({
      existingRoom,
      regions: intersectShapes([room], [existingRoom]).filter(hasWidth),
    })),
    { regions: subtractShapes([room], nearbyRooms).filter(hasWidth) },
  ].filter(({ regions }) => regions.length > 0);
}

function compareRoom(design: ComparisonSide, room: Room): SurfaceChange[] {
  const parts = overlayRoom(design, room);
  return SURFACES.flatMap((surface) => {
    const materialId = getMaterialId(design.project, room, surface);
    const isRedone = materialId !== null && room.redoneSurfaces?.includes(surface);
    const partsByMaterialId = groupItems(parts, ({ existingRoom }) =>
      existingRoom ? getMaterialId(design.otherProject, existingRoom, surface) : null,
    );
    return [...partsByMaterialId]
      .filter(([existingMaterialId]) => isRedone || existingMaterialId !== materialId)
      .map(([existingMaterialId, equalParts]) => {
        const regions = equalParts.flatMap((part) => part.regions);
        return { surface, room, regions, materialId, existingMaterialId };
      });
  });
}

/** Overlays the floors and ceilings of the design on those of the existing home. */
export function compareSurfaces(design: ComparisonSide): SurfaceChange[] {
  return design.project.rooms.flatMap((room) => compareRoom(design, room));
}

/** Returns a strip for each end of a removed part that touched a remaining wall of `room`. */
function getWallStrips(
  design: ComparisonSide,
  room: Room,
  { geometry: { wall }, distances }: WallChange,
): WallStrip[] {
  const center = getWallPoint(wall, (distances.start + distances.end) / 2);
  return [distances.start, distances.end].flatMap((distance): WallStrip | [] => {
    const point = getWallPoint(wall, distance);
    const touchedWall = findWallAt(design.project, room.floorId, point, POSITION_TOLERANCE);
    if (!touchedWall || findWallMatches(design, touchedWall).length === 0) return [];
    const isInRoom = getRegionDistance(point, room) < touchedWall.thickness / 2 + POSITION_TOLERANCE;
    if (!isInRoom) return [];
    return {
      wallId: touchedWall.id,
      side: toWallCoordinates(touchedWall, center)[1] > 0 ? 'left' : 'right',
      distance: toWallCoordinates(touchedWall, point)[0],
      size: [wall.thickness, Math.min(wall.height, touchedWall.height)],
    };
  });
}

/** Returns the parts of the design's rooms on which a removed wall stood. */
export function findRepairs(design: ComparisonSide, wallChanges: WallChange[]): Repair[] {
  const removedWalls = wallChanges.filter(
    ({ action, heights }) => action === 'remove' && heights.start === 0,
  );
  return design.project.rooms.flatMap((room) => {
    const bounds = getBounds(room.polygon);
    const clipToRoom = (changes: WallChange[]): Region[] =>
      intersectShapes(
        [room],
        changes.map(({ outline }) => outline),
      ).filter(hasWidth);
    const roomWalls = removedWalls.filter(
      (change) =>
        change.geometry.wall.floorId === design.otherFloorIds.get(room.floorId) &&
        doBoundsIntersect(bounds, getBounds(change.outline)) &&
        clipToRoom([change]).length > 0,
    );
    if (roomWalls.length === 0) return [];
    const wallStrips = roomWalls.flatMap((change) => getWallStrips(design, room, change));
    return { room, regions: clipToRoom(roomWalls), wallStrips };
  });
}
