import { findOpeningStyle, resolveRoofOpeningStyle } from '@atrio/catalog';
import {
  flatMapInSteps,
  findProjectMaterial,
  formatArea,
  formatLength,
  getFloorGeometry,
  getHeadroomArea,
  getRegionEdges,
  getRoofCuts,
  getRoomWallMaterialIds,
  getSortedFloors,
  getTotalLength,
  groupItems,
  hasLowHeadroom,
  isUsableIndoorRoom,
  MIN_USABLE_HEADROOM,
  type RoomGeometry,
  runSubtask,
  sumBy,
  type Task,
} from '@atrio/engine';

import { getOpeningTypes } from '../views/openingTypes';
import type { SheetInput } from './sheet';
import type { Table, TableRow } from './tables';

/** Returns the rooms by floor, with each floor's area and the total. Outdoor rooms follow, as they count in neither. */
export function* createRoomSchedule({ project, displayFormat, labels }: SheetInput): Task<Table> {
  const texts = labels.roomSchedule;
  const getMaterialName = (id: string): string =>
    findProjectMaterial(project, id)?.name[displayFormat.language] ?? id;

  const showsHeadroom = project.rooms.some(
    (room) => isUsableIndoorRoom(room) && hasLowHeadroom(project, room),
  );

  function createAreaCells(rooms: RoomGeometry[]): string[] {
    const areas = [sumBy(rooms, ({ area }) => area)];
    if (showsHeadroom) areas.push(sumBy(rooms, ({ room }) => getHeadroomArea(project, room)));
    return areas.map((area) => formatArea(area, displayFormat));
  }

  function createRoomRow(geometry: RoomGeometry): TableRow {
    const { room } = geometry;
    const wallNames = getRoomWallMaterialIds(project, room).map(getMaterialName);
    const finishes = [getMaterialName(room.floorMaterialId), wallNames.join(', ')];
    const perimeter = formatLength(getTotalLength(getRegionEdges(room)), displayFormat);
    return { cells: [labels.getRoomName(room), ...finishes, perimeter, ...createAreaCells([geometry])] };
  }

  function createTotalRow(name: string, rooms: RoomGeometry[]): TableRow {
    return { cells: [name, '', '', '', ...createAreaCells(rooms)], isStrong: true };
  }

  function* createGroupRows(name: string, rooms: RoomGeometry[]): Task<TableRow[]> {
    const roomRows = yield* runSubtask(
      flatMapInSteps(rooms, (room) => [createRoomRow(room)]),
      1,
      1,
    );
    return rooms.length > 0 ? [createTotalRow(name, rooms), ...roomRows] : [];
  }

  const floors = getSortedFloors(project);
  const allRooms = floors
    .flatMap(({ id }) => getFloorGeometry(project, id).rooms)
    .filter(({ room }) => !room.isVoid && !room.isOpenToBelow);
  const indoorRooms = allRooms.filter(({ room }) => !room.isOutdoor);
  const outdoorRooms = allRooms.filter(({ room }) => room.isOutdoor);
  const roomsByFloorId = groupItems(indoorRooms, ({ room }) => room.floorId);
  const rows: TableRow[] = [];
  for (const floor of floors) {
    rows.push(...(yield* createGroupRows(labels.getFloorName(floor), roomsByFloorId.get(floor.id) ?? [])));
  }
  if (roomsByFloorId.size > 1) rows.push(createTotalRow(texts.total, indoorRooms));
  rows.push(...(yield* createGroupRows(texts.outdoor, outdoorRooms)));
  const headroomHeading = `${texts.headroom} ${formatLength(MIN_USABLE_HEADROOM, displayFormat)}`;
  return {
    title: texts.title,
    columns: [
      { heading: texts.room, weight: 5, alignment: 'left' },
      { heading: texts.floorFinish, weight: 4, alignment: 'left' },
      { heading: texts.wallFinish, weight: 4, alignment: 'left' },
      { heading: texts.perimeter, weight: 2.5, alignment: 'right' },
      { heading: texts.area, weight: 2.5, alignment: 'right' },
      ...(showsHeadroom ? [{ heading: headroomHeading, weight: 4, alignment: 'right' as const }] : []),
    ],
    rows,
  };
}

/** Returns one row, without a tag or a sill, for each style and size of the built roof windows and dormers. */
function createRoofOpeningRows({ project, displayFormat }: SheetInput): TableRow[] {
  const descriptions = project.floors
    .flatMap(({ id }) => getRoofCuts(project, id))
    .map(({ opening: { styleId, width, height } }) => [
      resolveRoofOpeningStyle(styleId).name[displayFormat.language],
      ...[width, height].map((length) => formatLength(length, displayFormat, 'inches')),
    ]);
  return [...groupItems(descriptions, (cells) => cells.join()).values()].map((group) => ({
    cells: ['', ...group[0], '', String(group.length)],
  }));
}

/** Returns one row for each tag of the drawings, followed by the openings in the roofs. */
export function createOpeningSchedule(input: SheetInput): Table {
  const { displayFormat } = input;
  const texts = input.labels.openingSchedule;
  return {
    title: texts.title,
    columns: [
      { heading: texts.tag, weight: 1, alignment: 'left' },
      { heading: texts.type, weight: 4, alignment: 'left' },
      ...[texts.width, texts.height, texts.sill, texts.count].map((heading) => ({
        heading,
        weight: 1.3,
        alignment: 'right' as const,
      })),
    ],
    rows: getOpeningTypes(input)
      .map(({ tag, openings }): TableRow => {
        const [{ styleId, width, height, sill }] = openings;
        const name = findOpeningStyle(styleId)?.name[displayFormat.language] ?? styleId;
        const lengths = [width, height, sill].map((length) => formatLength(length, displayFormat, 'inches'));
        return { cells: [tag, name, ...lengths, String(openings.length)] };
      })
      .concat(createRoofOpeningRows(input)),
  };
}
