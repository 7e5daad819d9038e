import { memoizeByReference } from '../../foundation/caches/referenceCache';
import type { Point, Region } from '../../foundation/math/point';
import { getLabelPosition, getRegionArea } from '../../foundation/math/polygon';
import { getFloorEntities } from '../../model/queries/entities';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';
import { getWallUnion, type WallUnion } from '../walls/detectRooms';
import { getFloorWalls, type FloorWalls } from '../walls/wallGeometry';

export interface RoomGeometry {
  room: Room;
  area: number;
  labelPosition: Point;
}

export interface FloorGeometry extends FloorWalls {
  /** The joined bodies of the walls, without gaps for openings. */
  wallRegions: Region[];
  rooms: RoomGeometry[];
  /** The outer faces of each group of walls that encloses a room. */
  footprint: Region[];
}

const getRoomGeometry = memoizeByReference((room: Room): RoomGeometry => ({
  room,
  area: getRegionArea(room),
  labelPosition: getLabelPosition(room),
}));

const computeFloorGeometry = memoizeByReference(
  (floorWalls: FloorWalls, { wallRegions, footprint }: WallUnion, rooms: Room[]): FloorGeometry => ({
    ...floorWalls,
    wallRegions,
    rooms: rooms.map((room) => getRoomGeometry(room)),
    footprint,
  }),
);

/** Returns the `footprint` of `getFloorGeometry` without computing the rest. */
export function getFloorFootprint(project: Project, floorId: string): Region[] {
  return getWallUnion(getFloorEntities(project.walls, floorId)).footprint;
}

/** Returns the plan geometry of a floor. It keeps its identity until a wall or room of that floor changes. */
export function getFloorGeometry(project: Project, floorId: string): FloorGeometry {
  return computeFloorGeometry(
    getFloorWalls(project, floorId),
    getWallUnion(getFloorEntities(project.walls, floorId)),
    getFloorEntities(project.rooms, floorId),
  );
}
