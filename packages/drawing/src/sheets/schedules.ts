import { findMaterial, findOpeningStyle } from '@atrio/catalog';
import {
  formatArea,
  formatLength,
  getFloorGeometry,
  getRegionEdges,
  getSortedFloors,
  getTotalLength,
  type RoomGeometry,
  sumBy,
} from '@atrio/engine';

import { getOpeningTypes } from '../views/openingTypes';
import type { SheetInput } from './sheet';
import type { Table, TableRow } from './tables';

/** Returns the rooms by floor, with each floor's area and the total. */
export function createRoomSchedule({ project, displayFormat, labels }: SheetInput): Table {
  const texts = labels.roomSchedule;
  const getMaterialName = (id: string): string => findMaterial(id)?.name[displayFormat.language] ?? id;

  function createRoomRow({ room, area }: RoomGeometry): TableRow {
    const finishes = [room.floorMaterialId, room.wallPaintId].map(getMaterialName);
    const perimeter = formatLength(getTotalLength(getRegionEdges(room)), displayFormat);
    return { cells: [labels.getRoomName(room), ...finishes, perimeter, formatArea(area, displayFormat)] };
  }

  function createTotalRow(name: string, rooms: RoomGeometry[]): TableRow {
    const area = sumBy(rooms, (room) => room.area);
    return { cells: [name, '', '', '', formatArea(area, displayFormat)], isStrong: true };
  }

  const floors = getSortedFloors(project)
    .map((floor) => ({ name: labels.getFloorName(floor), rooms: getFloorGeometry(project, floor.id).rooms }))
    .filter(({ rooms }) => rooms.length > 0);
  const rows = floors.flatMap(({ name, rooms }) => [
    createTotalRow(name, rooms),
    ...rooms.map(createRoomRow),
  ]);
  if (floors.length > 1)
    rows.push(
      createTotalRow(
        texts.total,
        floors.flatMap(({ rooms }) => rooms),
      ),
    );
  return {
    title: texts.title,
    columns: [
      { heading: texts.room, weight: 5, alignment: 'left' },
      { heading: texts.floorFinish, weight: 4, alignment: 'left' },
      { heading: texts.wallFinish, weight: 4, alignment: 'left' },
      { heading: texts.perimeter, weight: 2.5, alignment: 'right' },
      { heading: texts.area, weight: 2.5, alignment: 'right' },
    ],
    rows,
  };
}

/** Returns one row for each tag of the drawings. */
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
    rows: getOpeningTypes(input).map(({ tag, openings }) => {
      const [{ styleId, width, height, sill }] = openings;
      const name = findOpeningStyle(styleId)?.name[displayFormat.language] ?? styleId;
      const lengths = [width, height, sill].map((length) => formatLength(length, displayFormat, 'inches'));
      return { cells: [tag, name, ...lengths, String(openings.length)] };
    }),
  };
}
