import { internArray, memoizeByReference } from '../../foundation/caches/referenceCache';
import { intersectShapes, subtractShapes } from '../../foundation/math/clipping';
import type { Point, Region } from '../../foundation/math/point';
import { getLabelPosition } from '../../foundation/math/polygon';
import { getFloorEntities } from '../../model/queries/entities';
import { findFloorBelow } from '../../model/queries/floorQueries';
import { getRoomLevel } from '../../model/queries/roomUsage';
import { SLAB_THICKNESS } from '../../model/schemas/floorSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';
import { getFloorExtent } from '../floors/floorExtent';
import { getOpeningCenter, getWallOpenings } from '../openings/openingQueries';
import { getLeveledThresholds, getStepFlights, type LevelSurface } from '../room-levels/levelSteps';
import { getOpenEdges } from '../rooms/openEdges';
import { getLeveledRooms, getSlabBottom } from '../rooms/roomLevels';
import { findRoomAt } from '../rooms/roomQueries';
import { getFloorWalls } from '../walls/wallGeometry';
import { getSpanAt } from '../walls/wallSpans';
import { getSlabVoids } from './slabVoids';

function hasDoor(project: Project, room: Room): boolean {
  return getFloorWalls(project, room.floorId).walls.some(({ wall, left, right }) =>
    getWallOpenings(project, wall.id).some(
      (opening) =>
        opening.kind === 'door' &&
        [left, right].some((spans) => getSpanAt(spans, getOpeningCenter(opening)).roomId === room.id),
    ),
  );
}

/**
 * Returns true for a room without a slab: one that is marked as open to below, or the upper part of a courtyard, which is
 * an outdoor room above another one with no door or divider around it.
 */
export function isOpenToBelow(project: Project, room: Room): boolean {
  if (room.isOpenToBelow) return true;
  const floorBelow = room.isOutdoor && findFloorBelow(project, room.floorId);
  if (!floorBelow) return false;
  const roomBelow = findRoomAt(project, floorBelow.id, getLabelPosition(room));
  return roomBelow?.isOutdoor === true && !hasDoor(project, room) && getOpenEdges(project, room).length === 0;
}

const subtractHoles = memoizeByReference((regions: Region[], holes: Region[] | Point[][]) =>
  holes.length === 0 ? regions : subtractShapes(regions, holes),
);

/** Returns the outlines of the floor below. Beyond them, a room that is open to below keeps its slab. */
export function getOutlinesBelow(project: Project, floorId: string): Point[][] {
  const floorBelow = findFloorBelow(project, floorId);
  return internArray(floorBelow ? getFloorExtent(project, floorBelow.id).map(({ polygon }) => polygon) : []);
}

const getOpenRegions = memoizeByReference((room: Room, outlinesBelow: Point[][]): Region[] =>
  room.isOpenToBelow ? intersectShapes([room], outlinesBelow) : [room],
);

/** Returns the area of a floor's slab before stairs, ramps and elevators cut their voids. */
export function getSlabOutline(project: Project, floorId: string): Region[] {
  const openRooms = getFloorEntities(project.rooms, floorId).filter((room) => isOpenToBelow(project, room));
  const openRegions = openRooms.flatMap((room) => getOpenRegions(room, getOutlinesBelow(project, floorId)));
  return subtractHoles(getFloorExtent(project, floorId), internArray(openRegions));
}

/** Returns the walkable area of a floor's slab, up to the outer wall faces. */
export function getSlabRegions(project: Project, floorId: string): Region[] {
  return subtractHoles(getSlabOutline(project, floorId), getSlabVoids(project, floorId));
}

/** Returns the surfaces of a floor that a person stands on: its slab at each room's level, thresholds and steps. */
export function getFloorSurfaces(project: Project, floorId: string): LevelSurface[] {
  const slabRegions = getSlabRegions(project, floorId);
  const rooms = getLeveledRooms(project, floorId);
  const thresholds = rooms.flatMap((room) => getLeveledThresholds(project, room));
  return [
    ...subtractHoles(slabRegions, internArray([...rooms, ...thresholds.map(({ region }) => region)])).map(
      (region) => ({ region, level: 0, thickness: SLAB_THICKNESS }),
    ),
    ...rooms.flatMap((room) => {
      const level = getRoomLevel(room);
      return intersectShapes([room], slabRegions).map((region) => ({
        region,
        level,
        thickness: level - getSlabBottom(room),
      }));
    }),
    ...thresholds,
    ...getStepFlights(project, floorId).flatMap(({ treads }) => treads),
  ];
}
