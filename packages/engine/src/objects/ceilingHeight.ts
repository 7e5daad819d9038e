import { type FloorGeometry, getFloorGeometry } from '../building/floorGeometry';
import { findFloorAbove, getFloor } from '../floors/floorQueries';
import { type Floor, SLAB_THICKNESS } from '../floors/floorSchema';
import type { Point } from '../math/point';
import { isPointInRegion } from '../math/polygon';
import type { Project } from '../project/projectSchema';
import { memoizeByReference } from '../project/referenceCache';
import type { Room } from '../rooms/roomSchema';

export interface RoomCeiling {
  room: Room;
  elevation: number;
}

/** Lower walls, such as counters, parapets and an attic's knee walls, carry no ceiling. */
const MIN_BEARING_WALL_HEIGHT = 2;
/** Keeps a ceiling clear of a flat roof's underside in a 16-bit depth buffer. */
const CEILING_DROP = 0.03;

const computeRoomCeilings = memoizeByReference(
  ({ walls, rooms }: FloorGeometry, floor: Floor): RoomCeiling[] => {
    const heightsByRoomId = new Map<string | null, number>();
    for (const { wall, left, right } of walls) {
      if (wall.height < MIN_BEARING_WALL_HEIGHT) continue;
      for (const { roomId } of left.concat(right)) {
        heightsByRoomId.set(roomId, Math.min(wall.height, heightsByRoomId.get(roomId) ?? Infinity));
      }
    }
    return rooms.flatMap(({ room }) => {
      const height = heightsByRoomId.get(room.id);
      return room.isOutdoor || height === undefined
        ? []
        : [{ room, elevation: floor.elevation + height - CEILING_DROP }];
    });
  },
);

/** Returns the ceiling of each indoor room, which rests on the room's lowest bearing wall. */
export function getRoomCeilings(project: Project, floor: Floor): RoomCeiling[] {
  return computeRoomCeilings(getFloorGeometry(project, floor.id), floor);
}

/** Returns the height above a floor of the slab or ceiling over `point`, or the floor's height if there is none. */
export function getCeilingHeightAt(project: Project, floorId: string, point: Point): number {
  const floor = getFloor(project, floorId);
  const floorAbove = findFloorAbove(project, floorId);
  const slabRegions = floorAbove ? getFloorGeometry(project, floorAbove.id).footprint : [];
  if (floorAbove && slabRegions.some((region) => isPointInRegion(point, region)))
    return floorAbove.elevation - SLAB_THICKNESS - floor.elevation;
  const ceiling = getRoomCeilings(project, floor).find(({ room }) => isPointInRegion(point, room));
  return ceiling ? ceiling.elevation - floor.elevation : floor.height;
}
