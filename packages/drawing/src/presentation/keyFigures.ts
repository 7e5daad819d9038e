import {
  type DisplayFormat,
  formatArea,
  getPolygonArea,
  getRegionArea,
  getRoomUsages,
  isUsableIndoorRoom,
  type Project,
  type RoomType,
  sumBy,
} from '@atrio/engine';

import { getIndoorArea } from './presentedFloors';

export type FigureName = 'indoorArea' | 'bedrooms' | 'bathrooms' | 'floors' | 'outdoorArea' | 'plotArea';

interface KeyFigure {
  name: FigureName;
  value: number;
  text: string;
}

/** Returns what a listing states about a home. A figure of zero is omitted. */
export function getKeyFigures({ rooms, plots }: Project, displayFormat: DisplayFormat): KeyFigure[] {
  const indoorRooms = rooms.filter(isUsableIndoorRoom);
  const outdoorRooms = rooms.filter(
    ({ isOutdoor, isVoid, isOpenToBelow }) => isOutdoor && !isVoid && !isOpenToBelow,
  );
  const countRooms = (type: RoomType): number =>
    indoorRooms.filter((room) => getRoomUsages(room)[0] === type).length;
  const createCount = (name: FigureName, value: number): KeyFigure => ({ name, value, text: String(value) });
  const createArea = (name: FigureName, value: number): KeyFigure => ({
    name,
    value,
    text: formatArea(value, displayFormat),
  });
  return [
    createArea('indoorArea', getIndoorArea(rooms)),
    createCount('bedrooms', countRooms('bedroom')),
    createCount('bathrooms', countRooms('bathroom')),
    createCount('floors', new Set(indoorRooms.map(({ floorId }) => floorId)).size),
    createArea('outdoorArea', sumBy(outdoorRooms, getRegionArea)),
    createArea(
      'plotArea',
      sumBy(plots, ({ polygon }) => getPolygonArea(polygon)),
    ),
  ].filter(({ value }) => value > 0);
}
