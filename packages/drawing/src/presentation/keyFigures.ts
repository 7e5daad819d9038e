import {
  type DisplayFormat,
  formatArea,
  getPolygonArea,
  getRoomUsages,
  isUsableIndoorRoom,
  type Project,
  type RoomType,
  sumBy,
} from '@atrio/engine';

import { type AreaName, EXCLUDED_AREA_NAMES, measureHomeAreas } from './homeAreas';

export type FigureName = AreaName | 'bedrooms' | 'bathrooms' | 'floors' | 'plotArea';

interface KeyFigure {
  name: FigureName;
  value: number;
  text: string;
}

/** Returns what a listing states about a home. A figure of zero is omitted. */
export function getKeyFigures(project: Project, displayFormat: DisplayFormat): KeyFigure[] {
  const { rooms, plots } = project;
  const areas = measureHomeAreas(project, rooms);
  const indoorRooms = rooms.filter(isUsableIndoorRoom);
  const countRooms = (type: RoomType): number =>
    indoorRooms.filter((room) => getRoomUsages(room)[0] === type).length;
  const createCount = (name: FigureName, value: number): KeyFigure => ({ name, value, text: String(value) });
  const createArea = (name: FigureName, value: number): KeyFigure => ({
    name,
    value,
    text: formatArea(value, displayFormat),
  });
  return [
    createArea('livingArea', areas.livingArea),
    createCount('bedrooms', countRooms('bedroom')),
    createCount('bathrooms', countRooms('bathroom')),
    createCount('floors', new Set(indoorRooms.map(({ floorId }) => floorId)).size),
    ...EXCLUDED_AREA_NAMES.map((name) => createArea(name, areas[name])),
    createArea(
      'plotArea',
      sumBy(plots, ({ polygon }) => getPolygonArea(polygon)),
    ),
  ].filter(({ value }) => value > 0);
}
