import {
  flatMapInSteps,
  getFloorEnclosures,
  getOpenEdges,
  getPolygonArea,
  getRegionArea,
  getRoomUsages,
  groupItems,
  ROOM_TEMPLATES,
  ROOM_TYPES,
  type Project,
  type Room,
  type Task,
} from '@atrio/engine';

import type { AdjustmentReason, ImportReport } from './importReport';
import { importName, normalizeWords } from './itemNames';
import { coversRegion, type RoomSource } from './roomSources';

/** A larger relative difference between a room's area and that of its polygon in the file is reported. */
const MAX_AREA_DEVIATION = 0.05;
/** A file with up to this many polygons may have drawn only its terraces. */
const MAX_TERRACE_COUNT = 3;
const NAME_SEPARATOR = ' / ';
const OUTDOOR_FLOOR_MATERIAL_ID = 'pavers';
const OUTDOOR_PATTERN = /terra(ce|za|sse)|balcon|patio|courtyard|garden|jardin|deck|porch/;

interface NamingContext {
  project: Project;
  report: ImportReport;
  /** True if the author hid every ceiling, to look inside. */
  areCeilingsHidden: boolean;
}

function isOutsideWalls(project: Project, room: Room): boolean {
  return project.walls.length > 0 && getFloorEnclosures(project, room.floorId).unenclosedRooms.includes(room);
}

/** Neither its walls, its ceiling nor its name is reliable alone, so two of them must agree. */
function isOutdoorRoom(
  { project, areCeilingsHidden }: NamingContext,
  room: Room,
  { name, ceilingVisible }: RoomSource,
): boolean {
  return (
    [
      isOutsideWalls(project, room),
      !ceilingVisible && !areCeilingsHidden,
      OUTDOOR_PATTERN.test(normalizeWords(name)),
    ].filter(Boolean).length >= 2
  );
}

function nameRoom(context: NamingContext, room: Room, sources: RoomSource[]): Room {
  const { project, report } = context;
  const largestFirst = [...sources].sort((a, b) => getPolygonArea(b.points) - getPolygonArea(a.points));
  const names = new Set(largestFirst.map((source) => source.name).filter(Boolean));
  const name = importName('room', [...names].join(NAME_SEPARATOR), report);
  const [largest] = largestFirst;
  const area = getRegionArea(room);
  const reportAdjustment = (reason: AdjustmentReason): void => {
    report.adjustedItems.push({ kind: 'room', name, reason, area });
  };
  if (sources.length > 1) reportAdjustment('roomsMerged');
  else if (Math.abs(area / getPolygonArea(largest.points) - 1) > MAX_AREA_DEVIATION)
    reportAdjustment('roomReshaped');
  if (getOpenEdges(project, room).length > 0) reportAdjustment('dividersAdded');

  const isOutdoor = isOutdoorRoom(context, room, largest);
  if (sources.some((source) => !source.floorVisible || (!source.ceilingVisible && !isOutdoor)))
    reportAdjustment('surfaceAdded');

  const [usage] = getRoomUsages({ ...room, name });
  const templateType = ROOM_TYPES.find((type) => type === usage);
  return {
    ...room,
    ...(isOutdoor && { floorMaterialId: OUTDOOR_FLOOR_MATERIAL_ID }),
    ...(templateType && { templateType, floorMaterialId: ROOM_TEMPLATES[templateType].floorMaterialId }),
    ...(largest.floorColor && { floorMaterialId: largest.floorColor }),
    ...(largest.ceilingColor && { ceilingMaterialId: largest.ceilingColor }),
    name,
    isOutdoor,
  };
}

/** Gives the rooms of `project` the names of the `sources` inside them, and reports those that have no partner. */
export function importRooms(project: Project, sources: RoomSource[], report: ImportReport): Task<Room[]> {
  const sourcesByRoom = groupItems(sources, (source) => source.enclosingRoom);
  const unenclosedSources = sourcesByRoom.get(undefined) ?? [];
  for (const { name, points } of unenclosedSources)
    report.skippedItems.push({ kind: 'room', name, reason: 'notEnclosed', area: getPolygonArea(points) });

  const areCeilingsHidden =
    sources.length > MAX_TERRACE_COUNT && sources.every(({ ceilingVisible }) => !ceilingVisible);
  const sourcesByFloorId = groupItems(sources, ({ floor }) => floor.id);
  // On other floors the author drew only walls, or only terraces, so a missing polygon means nothing.
  const floorIdsWithRooms = new Set(
    sources.flatMap(({ enclosingRoom, floorVisible }) =>
      floorVisible && enclosingRoom && !isOutsideWalls(project, enclosingRoom) ? enclosingRoom.floorId : [],
    ),
  );
  return flatMapInSteps(project.rooms, (room) => {
    const roomSources = sourcesByRoom.get(room) ?? [];
    const isDrawn =
      roomSources.some(({ floorVisible, name }) => floorVisible || name !== '') ||
      sourcesByFloorId
        .get(room.floorId)
        ?.some(({ floorVisible, points }) => floorVisible && coversRegion(points, room));
    const reportAddition = (reason: AdjustmentReason): void => {
      report.adjustedItems.push({ kind: 'room', name: '', reason, area: getRegionArea(room) });
    };
    if (!isDrawn && floorIdsWithRooms.has(room.floorId)) {
      reportAddition('voidAdded');
      return [{ ...room, isVoid: true }];
    }
    if (roomSources.length > 0) return [nameRoom({ project, report, areCeilingsHidden }, room, roomSources)];
    if (!isDrawn) reportAddition('roomAdded');
    return [room];
  });
}
