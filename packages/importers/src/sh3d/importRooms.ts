import {
  flatMapInSteps,
  getBounds,
  getPolygonArea,
  getRegionArea,
  getRoomUsages,
  groupItems,
  intersectShapes,
  ROOM_TEMPLATES,
  ROOM_TYPES,
  sumBy,
  type Bounds,
  type Room,
  type Task,
} from '@atrio/engine';
import RBush from 'rbush';

import type { HomeRoom } from './homeSchema';
import type { PlacedItem } from './importFloors';
import type { ImportReport } from './importReport';
import { importName, normalizeWords } from './itemNames';

/** The share of a polygon in the file that must be inside a room for the room to take its name. */
const MIN_INSIDE_RATIO = 0.5;
/** A larger relative difference between a room's area and that of its polygon in the file is reported. */
const MAX_AREA_DEVIATION = 0.05;
const NAME_SEPARATOR = ' / ';
const OUTDOOR_PATTERN = /terra(ce|za|sse)|balcon|patio|courtyard|garden|jardin|deck/;

function isInsideRoom({ floor, points }: PlacedItem<HomeRoom>, room: Room): boolean {
  return (
    room.floorId === floor.id &&
    sumBy(intersectShapes([points], [room]), getRegionArea) > MIN_INSIDE_RATIO * getPolygonArea(points)
  );
}

function nameRoom(room: Room, sources: HomeRoom[], report: ImportReport): Room {
  const largestFirst = [...sources].sort((a, b) => getPolygonArea(b.points) - getPolygonArea(a.points));
  const names = new Set(largestFirst.map((source) => source.name).filter(Boolean));
  const name = importName('room', [...names].join(NAME_SEPARATOR), report);
  const [largest] = largestFirst;
  if (sources.length > 1) {
    report.adjustedItems.push({ kind: 'room', name, reason: 'roomsMerged' });
  } else if (Math.abs(getRegionArea(room) / getPolygonArea(largest.points) - 1) > MAX_AREA_DEVIATION) {
    report.adjustedItems.push({ kind: 'room', name, reason: 'roomReshaped' });
  }

  const isOutdoor = !largest.ceilingVisible && OUTDOOR_PATTERN.test(normalizeWords(largest.name));
  if (sources.some((source) => !source.floorVisible || (!source.ceilingVisible && !isOutdoor)))
    report.adjustedItems.push({ kind: 'room', name, reason: 'surfaceAdded' });

  const [usage] = getRoomUsages({ ...room, name });
  const templateType = ROOM_TYPES.find((type) => type === usage);
  return {
    ...room,
    ...(templateType && { templateType, floorMaterialId: ROOM_TEMPLATES[templateType].floorMaterialId }),
    name,
    isOutdoor,
  };
}

/** Gives the `rooms` that walls enclose the names of the `sources` inside them, which are independent of walls. */
export function* importRooms(
  rooms: Room[],
  sources: PlacedItem<HomeRoom>[],
  report: ImportReport,
): Task<{ rooms: Room[]; unenclosedRooms: PlacedItem<HomeRoom>[] }> {
  const index = new RBush<Bounds & { room: Room }>().load(
    rooms.map((room) => ({ ...getBounds(room.polygon), room })),
  );
  const locatedSources = yield* flatMapInSteps(sources, (source) => {
    const match = index.search(getBounds(source.points)).find(({ room }) => isInsideRoom(source, room));
    return [{ ...source, enclosingRoom: match?.room }];
  });
  const sourcesByRoom = groupItems(locatedSources, (source) => source.enclosingRoom);
  const namedRooms = rooms.map((room) => {
    const roomSources = sourcesByRoom.get(room);
    return roomSources ? nameRoom(room, roomSources, report) : room;
  });
  return { rooms: namedRooms, unenclosedRooms: sourcesByRoom.get(undefined) ?? [] };
}
