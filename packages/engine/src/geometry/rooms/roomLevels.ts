import { internArray, memoizeByReference } from '../../foundation/caches/referenceCache';
import type { Point } from '../../foundation/math/point';
import { getRegionDistance } from '../../foundation/math/polygon';
import { TOLERANCE } from '../../foundation/math/scalar';
import { getFloorEntities } from '../../model/queries/entities';
import { getRoomLevel } from '../../model/queries/roomUsage';
import { SLAB_THICKNESS } from '../../model/schemas/floorSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';

const selectLeveledRooms = memoizeByReference((rooms: Room[]) =>
  internArray(rooms.filter((room) => getRoomLevel(room) !== 0)),
);

/** Returns the raised and sunken rooms of a floor. The array is a valid cache key. */
export function getLeveledRooms(project: Project, floorId: string): Room[] {
  return selectLeveledRooms(getFloorEntities(project.rooms, floorId));
}

export function getSunkenRooms(project: Project, floorId: string): Room[] {
  return internArray(getLeveledRooms(project, floorId).filter((room) => getRoomLevel(room) < 0));
}

export function hasLeveledRooms(project: Project): boolean {
  return selectLeveledRooms(project.rooms).length > 0;
}

/** A point on the outline of a raised or sunken room belongs to it. */
export function getLevelAt(project: Project, floorId: string, point: Point): number {
  if (!hasLeveledRooms(project)) return 0;
  return getRoomLevel(
    getLeveledRooms(project, floorId).find((room) => getRegionDistance(point, room) < TOLERANCE / 3),
  );
}

/** Returns the height of the underside of the slab of `room` above the elevation of its storey. */
export function getSlabBottom(room: Room | undefined): number {
  return Math.min(getRoomLevel(room), 0) - SLAB_THICKNESS;
}
