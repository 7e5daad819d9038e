import { createWallGroup } from '../groups';
import { createPieceAgainstWall, createRun } from '../pieces';
import { getCornerCost, placeAgainstWall, placeFreestanding } from '../placement';
import type { RoomLayout } from '../roomLayout';
import { placeOnFreeWall, placePlant } from './decoration';

const SEATING_IDS = [
  ['garden-chair-folding', 'garden-table-bistro', 'garden-chair-folding'],
  ['garden-chair-folding', 'garden-chair-folding'],
];
const SEATING_GAP = 0.08;

export function furnishBalcony(layout: RoomLayout): void {
  const seatingGroups = SEATING_IDS.map((ids) => ({
    pieces: createRun(
      ids.map((id) => createPieceAgainstWall(id)),
      SEATING_GAP,
    ),
  }));
  if (!placeAgainstWall(layout, seatingGroups, { getCost: getCornerCost }))
    placeFreestanding(layout, seatingGroups);
  placePlant(layout);
  placeOnFreeWall(layout, [createWallGroup('planter-trough', { clearance: 0 })]);
}
