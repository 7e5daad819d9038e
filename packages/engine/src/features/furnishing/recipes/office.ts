import { clampValue } from '../../../foundation/math/scalar';
import { getItemSize } from '../../../geometry/objects/objectGeometry';
import { createRunGroup, createWallGroup } from '../groups';
import { createStackedPiece, type FurnitureGroup } from '../pieces';
import { getCenterCost, getNearestDistance, placeAgainstWall } from '../placement';
import type { RoomLayout } from '../roomLayout';
import {
  placeCeilingLight,
  placeCurtains,
  placeInCorner,
  placeOnFreeWall,
  placePicture,
  placePlant,
} from './decoration';

const CENTERING_WEIGHT = 0.25;
const AREA_PER_DESK = 12;
const MAX_DESK_COUNT = 8;
const MIN_READING_CORNER_AREA = 8.5;
const MIN_MONITOR_DESK_WIDTH = 1.3;
/** Distance from the end of a desk to the center of its lamp. */
const LAMP_INSET = 0.16;

function createDeskGroup({ selection }: RoomLayout, deskId: string): FurnitureGroup {
  const { width } = getItemSize(deskId);
  const { extras = [], ...group } = createWallGroup(deskId, {
    seatId: selection.deskChair,
    topIds: [width >= MIN_MONITOR_DESK_WIDTH ? 'computer-desktop' : 'laptop'],
    aboveId: 'cork-board',
  });
  const lamp = createStackedPiece('desk-lamp-banker', group.pieces[0], { x: LAMP_INSET - width / 2 });
  return { ...group, extras: [...extras, [lamp]] };
}

/** Places the first of `deskIds` that fits, with its chair, as near to a window as possible. */
export function placeDesk(layout: RoomLayout, deskIds: string[]): boolean {
  return placeAgainstWall(
    layout,
    deskIds.map((id) => createDeskGroup(layout, id)),
    {
      getCost: (position) =>
        getNearestDistance(position, layout.windows) + CENTERING_WEIGHT * getCenterCost(position),
    },
  );
}

export function furnishOffice(layout: RoomLayout): void {
  const { selection, floorArea } = layout;
  const deskCount = clampValue(Math.floor(floorArea / AREA_PER_DESK), 1, MAX_DESK_COUNT);
  for (let deskIndex = 0; deskIndex < deskCount; deskIndex++)
    placeDesk(layout, [selection.desk, 'desk-writing']);
  placeCurtains(layout);
  placeOnFreeWall(layout, [
    createRunGroup([selection.bookcase, selection.bookcase]),
    createWallGroup(selection.bookcase),
    createWallGroup('bookcase-ladder'),
  ]);
  if (floorArea >= MIN_READING_CORNER_AREA)
    placeOnFreeWall(layout, [
      createWallGroup(selection.armchair, { aboveId: selection.picture, materialId: selection.accentColor }),
    ]);
  placePlant(layout);
  placeInCorner(layout, [createWallGroup('filing-cabinet')]);
  placePicture(layout);
  placeCeilingLight(layout);
}
