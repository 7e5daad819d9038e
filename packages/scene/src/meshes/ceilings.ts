import { FIXTURE_APPEARANCES } from '@atrio/catalog';
import {
  createRegionFace,
  findFloorAbove,
  getFloorGeometry,
  memoizeByReference,
  reverseFace,
  subtractShapes,
  toPoint3,
  type Floor,
  type FloorGeometry,
  type Project,
  type Room,
  type Solid,
} from '@atrio/engine';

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

/** Returns the parts of the ceilings that have no floor above. They are invisible from above. */
export function createCeilingSolids(project: Project, floor: Floor): Solid[] {
  const upperFloor = findFloorAbove(project, floor.id);
  const upperFootprint = upperFloor ? getFloorGeometry(project, upperFloor.id).footprint : [];
  return getRoomCeilings(project, floor).map(({ room, elevation }) => ({
    elementId: room.id,
    layer: 'rooms',
    faces: subtractShapes([room], upperFootprint).map((region) =>
      reverseFace(
        createRegionFace(region, FIXTURE_APPEARANCES.ceiling.id, (point) => toPoint3(point, elevation)),
      ),
    ),
  }));
}
