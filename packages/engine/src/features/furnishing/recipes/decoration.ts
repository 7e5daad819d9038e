import { getItemSize, getMountingType } from '../../../geometry/objects/objectGeometry';
import { placeGroup } from '../groupFit';
import { createWallGroup } from '../groups';
import { createPiece, type FurnitureGroup } from '../pieces';
import {
  getCenterCost,
  getCornerCost,
  getNearestDistance,
  placeAgainstWall,
  placeFreestanding,
} from '../placement';
import type { RoomLayout } from '../roomLayout';

/** How far a curtain extends beyond each side and above the head of its window. */
const CURTAIN_OVERLAP = 0.3;
const CURTAIN_RISE = 0.18;
const MIN_CURTAIN_WINDOW_HEIGHT = 0.9;
const MAX_CURTAIN_WINDOW_WIDTH = 3.6;
const MAX_CORNER_GAP = 0.05;
const MIN_PENDANT_CLEARANCE = 2.15;
/** Beyond this distance from other furniture, one wall position is as free as another. */
const FREE_DISTANCE = 1.5;

export function placeCurtains(layout: RoomLayout): void {
  for (const window of layout.windows) {
    if (window.height < MIN_CURTAIN_WINDOW_HEIGHT || window.width > MAX_CURTAIN_WINDOW_WIDTH) continue;
    const curtains = createPiece(layout.selection.curtains, {
      y: (window.depth - getItemSize(layout.selection.curtains).depth) / 2,
      width: window.width + 2 * CURTAIN_OVERLAP,
      height: window.z + window.height + CURTAIN_RISE,
      materialId: 'paint-linen',
      isWindowTreatment: true,
    });
    placeGroup(layout, { pieces: [curtains] }, window);
  }
}

/** Hangs a light in the middle of a room that has none: `catalogId`, or else a pendant where the ceiling is high enough. */
export function placeCeilingLight(layout: RoomLayout, catalogId?: string): void {
  if (layout.contents.addedPieces.some((piece) => getMountingType(piece.catalogId) === 'ceiling')) return;
  const { pendant, ceilingLight } = layout.selection;
  const hasHighCeiling =
    layout.getCeilingHeight(layout.center) - getItemSize(pendant).height >= MIN_PENDANT_CLEARANCE;
  const ids = [catalogId ?? (hasHighCeiling ? pendant : ceilingLight), 'ceiling-light'];
  placeFreestanding(
    layout,
    ids.map((id) => ({ pieces: [createPiece(id)] })),
  );
}

/** Places the first of `alternatives` that fits exactly in a corner. */
export function placeInCorner(layout: RoomLayout, alternatives: FurnitureGroup[]): boolean {
  return placeAgainstWall(layout, alternatives, {
    getCost: (position) =>
      getCornerCost(position) > MAX_CORNER_GAP ? Infinity : getNearestDistance(position, layout.windows),
  });
}

export function placePlant(layout: RoomLayout): void {
  placeInCorner(
    layout,
    [layout.selection.plant, 'plant-snake'].map((id) => createWallGroup(id, { clearance: 0 })),
  );
}

/** Places the first of `alternatives` that fits, at the wall position that is farthest from furniture and openings. */
export function placeOnFreeWall(layout: RoomLayout, alternatives: FurnitureGroup[]): boolean {
  const obstacles = [...layout.contents.solids, ...layout.entrances, ...layout.windows];
  return placeAgainstWall(layout, alternatives, {
    getCost: (position) =>
      getCenterCost(position) - 2 * Math.min(FREE_DISTANCE, getNearestDistance(position, obstacles)),
  });
}

export function placePicture(layout: RoomLayout): void {
  const usedIds = new Set(layout.contents.addedPieces.map(({ catalogId }) => catalogId));
  const ids = [layout.selection.picture, 'picture-abstract', 'picture-botanical'].filter(
    (id) => !usedIds.has(id),
  );
  placeOnFreeWall(
    layout,
    ids.map((id) => createWallGroup(id, { clearance: 0.3 })),
  );
}
