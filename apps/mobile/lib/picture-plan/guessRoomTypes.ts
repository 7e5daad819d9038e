import {
  acceptCommand,
  chainCommands,
  type Command,
  type CommandResult,
  findRoomAt,
  getDistance,
  getFloorEntities,
  getPolygonEdges,
  getRegionArea,
  getWallOpenings,
  getWallPoint,
  type Opening,
  type Project,
  type Room,
  type RoomType,
  setRoomType,
  sumBy,
  updateRoom,
} from '@atrio/engine';

import { getRoomSizeLines } from '../floor-scale/scaleReferences';

interface RoomFacts {
  room: Room;
  area: number;
  length: number;
  width: number;
  /** The side of a square room, and about twice the width of a corridor. */
  meanSize: number;
  hasWindow: boolean;
  doorCount: number;
  /** The doors that do not lead to a cupboard. */
  passageCount: number;
}

// Areas are in square meters, and lengths in meters.
const MAX_CUPBOARD_AREA = 1.7;
const MAX_BATHROOM_AREA = 5.5;
const MAX_WINDOWLESS_BATHROOM_AREA = 6.5;
const MAX_KITCHEN_AREA = 14;
const MAX_KITCHEN_WIDTH = 2.9;
const MIN_KITCHEN_ASPECT_RATIO = 1.35;
const MAX_LANDING_WIDTH = 2.5;
const MAX_CUPBOARD_SIZE = 1.1;
const MAX_CORRIDOR_SIZE = 1.6;
const MAX_HALL_SIZE = 3.3;
const PROBE_DISTANCE = 0.1;

/** Returns the rooms on both sides of each opening of `kind`. `undefined` is the outside. */
function getOpeningSides(project: Project, floorId: string, kind: Opening['kind']): (Room | undefined)[][] {
  return getFloorEntities(project.walls, floorId).flatMap((wall) =>
    getWallOpenings(project, wall.id)
      .filter((opening) => opening.kind === kind)
      .map(({ offset, width }) =>
        [1, -1].map((sign) => {
          const point = getWallPoint(wall, offset + width / 2, sign * (wall.thickness / 2 + PROBE_DISTANCE));
          return findRoomAt(project, floorId, point);
        }),
      ),
  );
}

/** Returns the largest room first. */
function collectRoomFacts(project: Project, floorId: string): RoomFacts[] {
  const doorSides = getOpeningSides(project, floorId, 'door');
  const litRooms = getOpeningSides(project, floorId, 'window').flat();
  return getFloorEntities(project.rooms, floorId)
    .map((room) => {
      const area = getRegionArea(room);
      const perimeter = sumBy(getPolygonEdges(room.polygon), (edge) => getDistance(...edge));
      const doors = doorSides.filter((sides) => sides.includes(room));
      const passages = doors.filter((sides) =>
        sides.every((side) => !side || side === room || getRegionArea(side) > MAX_CUPBOARD_AREA),
      );
      const [length, width] = getRoomSizeLines(room).map((line) => getDistance(...line));
      return {
        room,
        area,
        length,
        width,
        meanSize: (4 * area) / perimeter,
        hasWindow: litRooms.includes(room),
        doorCount: doors.length,
        passageCount: passages.length,
      };
    })
    .sort((a, b) => b.area - a.area);
}

/** Returns the type that a room's own shape and doors imply, or undefined for a main room. */
function findServiceType({
  area,
  width,
  meanSize,
  hasWindow,
  passageCount,
}: RoomFacts): RoomType | undefined {
  if (passageCount >= 3 && (hasWindow ? width <= MAX_LANDING_WIDTH : meanSize <= MAX_HALL_SIZE))
    return 'hall';
  if (passageCount >= 2 && meanSize <= MAX_CORRIDOR_SIZE) return 'hall';
  if (area <= MAX_CUPBOARD_AREA || meanSize <= MAX_CUPBOARD_SIZE) return 'storage';
  return area <= (hasWindow ? MAX_BATHROOM_AREA : MAX_WINDOWLESS_BATHROOM_AREA) ? 'bathroom' : undefined;
}

/** A separate kitchen is usually oblong, and a small bedroom nearly square. */
function hasKitchenShape({ area, length, width }: RoomFacts): boolean {
  return area <= MAX_KITCHEN_AREA && width <= MAX_KITCHEN_WIDTH && length >= MIN_KITCHEN_ASPECT_RATIO * width;
}

/** Gives each room without a type its most likely one. A cupboard without a door becomes an unused space. */
export function guessRoomTypes(project: Project, floorId: string): CommandResult {
  const rooms = collectRoomFacts(project, floorId).filter(({ room }) => !room.templateType && !room.isVoid);
  const mainRooms = rooms.filter((facts) => !findServiceType(facts));
  const lacksType = (type: RoomType): boolean =>
    project.rooms.every(({ templateType }) => templateType !== type);
  const livingRoom = lacksType('livingRoom') ? mainRooms[0] : undefined;
  const kitchen =
    livingRoom && lacksType('kitchen') && mainRooms.length > 2
      ? mainRooms.slice(1).find(hasKitchenShape)
      : undefined;

  function getMainType(facts: RoomFacts): RoomType {
    if (facts === livingRoom) return 'livingRoom';
    return facts === kitchen ? 'kitchen' : 'bedroom';
  }

  function createCommand(facts: RoomFacts): Command {
    const { room, area, doorCount } = facts;
    if (doorCount === 0 && area <= MAX_CUPBOARD_AREA)
      return (next) => updateRoom(next, room.id, { isVoid: true });
    return (next) => setRoomType(next, room.id, findServiceType(facts) ?? getMainType(facts));
  }
  return chainCommands(acceptCommand(project), ...rooms.map(createCommand));
}
