import { createTableGroup, createWallGroup } from '../groups';
import { createPiece } from '../pieces';
import { placeFreestanding } from '../placement';
import type { RoomLayout } from '../roomLayout';
import {
  placeCeilingLight,
  placeCurtains,
  placeInCorner,
  placeOnFreeWall,
  placePicture,
  placePlant,
} from './decoration';

const MIN_DISPLAY_CABINET_AREA = 16;
const MIN_BANQUET_AREA = 30;

export function placeDiningTable(layout: RoomLayout): void {
  const { selection, floorArea } = layout;
  const tables = [selection.diningTable, 'dining-table', 'dining-table-round'].map((tableId) =>
    createTableGroup({
      tableId,
      chairId: selection.diningChair,
      centerpieceId: selection.ornament,
      pendantId: selection.pendant,
      rugId: selection.rug,
    }),
  );
  const [banquetTable, smallTable] = ['dining-set-ten', 'dining-set-two'].map((id) => ({
    pieces: [createPiece(id)],
    extras: [[createPiece(selection.pendant)]],
  }));
  placeFreestanding(layout, [
    ...(floorArea >= MIN_BANQUET_AREA ? [banquetTable] : []),
    ...tables,
    smallTable,
  ]);
}

export function furnishDiningRoom(layout: RoomLayout): void {
  const { selection, floorArea } = layout;
  placeDiningTable(layout);
  placeCeilingLight(layout);
  placeCurtains(layout);
  placeOnFreeWall(layout, [
    createWallGroup(selection.sideboard, {
      clearance: 0.55,
      topIds: ['fruit-bowl', 'vase-trio'],
      aboveId: selection.picture,
    }),
  ]);
  if (floorArea >= MIN_DISPLAY_CABINET_AREA) placeInCorner(layout, [createWallGroup('display-cabinet')]);
  placePlant(layout);
  placePicture(layout);
}
