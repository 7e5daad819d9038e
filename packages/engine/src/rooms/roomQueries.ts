import { getBounds } from '../math/bounds';
import type { Point } from '../math/point';
import { createPointLookup } from '../math/pointLookup';
import { isPointInRegion } from '../math/polygon';
import { getFloorEntities } from '../project/entities';
import type { Project } from '../project/projectSchema';
import { memoizeByFloor } from '../project/referenceCache';
import type { Room } from './roomSchema';

const getRoomLookup = memoizeByFloor(
  (rooms: Room[]) => createPointLookup(rooms, (room) => getBounds(room.polygon)),
  (rooms) => rooms[0]?.floorId,
);

export function findRoomAt(project: Project, floorId: string, point: Point): Room | undefined {
  const findRoomsNear = getRoomLookup(getFloorEntities(project.rooms, floorId));
  return findRoomsNear(point).find((room) => isPointInRegion(point, room));
}
