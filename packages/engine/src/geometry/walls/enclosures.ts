import { internArray, memoizeByFloor } from '../../foundation/caches/referenceCache';
import { getBounds } from '../../foundation/math/bounds';
import type { Region } from '../../foundation/math/point';
import { createPointLookup } from '../../foundation/math/pointLookup';
import { getLabelPosition, isPointInRegion } from '../../foundation/math/polygon';
import { getFloorEntities } from '../../model/queries/entities';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import { getWallUnion } from './detectRooms';

/** An enclosure is a region that walls alone bound. The rooms of one enclosure are open to each other. */
export interface FloorEnclosures {
  enclosuresByRoomId: Map<string | null, Region>;
  /** The rooms in no enclosure, which only dividers separate from the open air. */
  unenclosedRooms: Room[];
}

function createEnclosureLookup(walls: Wall[]): (room: Room) => Region | undefined {
  const findRegionsNear = createPointLookup(getWallUnion(walls).rooms, ({ polygon }) => getBounds(polygon));
  return (room) => {
    const point = getLabelPosition(room);
    return findRegionsNear(point).find((region) => isPointInRegion(point, region));
  };
}

const computeEnclosures = memoizeByFloor(
  (rooms: Room[], walls: Wall[], hasDividers: boolean): FloorEnclosures => {
    const findRegion = hasDividers ? createEnclosureLookup(walls) : (room: Room) => room;
    const enclosuresByRoomId = new Map<string | null, Region>();
    for (const room of rooms) {
      const enclosure = findRegion(room);
      if (enclosure) enclosuresByRoomId.set(room.id, enclosure);
    }
    const unenclosedRooms = internArray(rooms.filter(({ id }) => !enclosuresByRoomId.has(id)));
    return { enclosuresByRoomId, unenclosedRooms };
  },
  (rooms) => rooms[0]?.floorId,
);

export function getFloorEnclosures(project: Project, floorId: string): FloorEnclosures {
  return computeEnclosures(
    getFloorEntities(project.rooms, floorId),
    getFloorEntities(project.walls, floorId),
    getFloorEntities(project.dividers, floorId).length > 0,
  );
}

export function findEnclosure(project: Project, room: Room): Region | undefined {
  return getFloorEnclosures(project, room.floorId).enclosuresByRoomId.get(room.id);
}
