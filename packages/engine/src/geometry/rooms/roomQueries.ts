import { memoizeByFloor } from '../../foundation/caches/referenceCache';
import { getBounds } from '../../foundation/math/bounds';
import type { Point } from '../../foundation/math/point';
import { createPointLookup } from '../../foundation/math/pointLookup';
import { isPointInRegion } from '../../foundation/math/polygon';
import { getFloorEntities } from '../../model/queries/entities';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';

const getRoomLookup = memoizeByFloor(
  (rooms: Room[]) => createPointLookup(rooms, (room) => getBounds(room.polygon)),
  (rooms) => rooms[0]?.floorId,
);

export function findRoomAt(project: Project, floorId: string, point: Point): Room | undefined {
  const findRoomsNear = getRoomLookup(getFloorEntities(project.rooms, floorId));
  return findRoomsNear(point).find((room) => isPointInRegion(point, room));
}
