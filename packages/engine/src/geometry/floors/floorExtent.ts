import { memoizeByReference } from '../../foundation/caches/referenceCache';
import { applyOffsets } from '../../foundation/math/clipping';
import type { Region } from '../../foundation/math/point';
import { TOLERANCE } from '../../foundation/math/scalar';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';
import { getFloorEnclosures } from '../walls/enclosures';
import { getFloorFootprint, getFloorGeometry, type FloorGeometry } from './floorGeometry';

const extendFootprint = memoizeByReference(({ footprint, walls }: FloorGeometry, rooms: Room[]): Region[] => {
  const roomIds = new Set<string | null>(rooms.map(({ id }) => id));
  const wallOutlines = walls
    .filter(({ left, right }) => left.concat(right).some(({ roomId }) => roomIds.has(roomId)))
    .map(({ outline }) => outline);
  return applyOffsets([...footprint, ...rooms, ...wallOutlines], [TOLERANCE, -TOLERANCE]);
});

/** Returns the footprint of a floor together with the porches and balconies that dividers close. */
export function getFloorExtent(project: Project, floorId: string): Region[] {
  const { unenclosedRooms } = getFloorEnclosures(project, floorId);
  return unenclosedRooms.length === 0
    ? getFloorFootprint(project, floorId)
    : extendFootprint(getFloorGeometry(project, floorId), unenclosedRooms);
}
