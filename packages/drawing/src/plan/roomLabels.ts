import {
  type Bounds,
  formatArea,
  getBounds,
  internArray,
  memoizeByReference,
  type RoomGeometry,
} from '@atrio/engine';

import type { TextPrimitive } from '../primitives/primitive';
import { getBlockBounds, type PlacedBlock, placeNearTarget, placeOverSymbols } from './blockPlacement';
import { getRoomSpaces, subtractObstacles } from './freeSpace';
import { createCompactBlocks, createFullBlock, drawBlock, type LabelBlock, rotateBlock } from './labelBlocks';
import type { LabelLayout } from './labelLayout';
import type { PlanOptions } from './planOptions';

/** The search for free space is quadratic in the symbols, so a room with more only gets sampled positions. */
const MAX_SUBTRACTED_SYMBOL_COUNT = 100;
/** A label that would hide a larger fraction of a furnished room loses its area. */
const MAX_HIDDEN_AREA_RATIO = 0.4;

const getFreeSpaces = memoizeByReference((geometry: RoomGeometry, symbols: Bounds[]): Bounds[] =>
  symbols.length > MAX_SUBTRACTED_SYMBOL_COUNT ? [] : subtractObstacles(getRoomSpaces(geometry), symbols),
);

/** Returns the most complete form of a room's label that fits. Each form prefers the free floor. */
function placeRoomLabel(
  geometry: RoomGeometry,
  layout: LabelLayout,
  options: PlanOptions,
): PlacedBlock | null {
  const { room, area, labelPosition } = geometry;
  const { textSize } = options;
  const name = options.getRoomName(room).replace(/\s+/g, ' ');
  const areaText = formatArea(area, options.displayFormat);
  const roomBounds = getBounds(room.polygon);
  const labels = layout.searchLabels(roomBounds);
  // The order of search results depends on the whole floor, so they are sorted to be a stable cache key.
  const symbols = internArray(
    layout.searchSymbols(roomBounds).sort((a, b) => a.minX - b.minX || a.minY - b.minY),
  );
  const freeSpaces = subtractObstacles(getFreeSpaces(geometry, symbols), labels);
  const roomSpaces = subtractObstacles(getRoomSpaces(geometry), labels);

  function placeBlocks(blocks: LabelBlock[], maxHiddenArea: number = Infinity): PlacedBlock | null {
    const smallBlocks = blocks.filter(({ width, height }) => width * height <= maxHiddenArea);
    return (
      placeNearTarget(blocks, freeSpaces, labelPosition) ?? placeOverSymbols(smallBlocks, roomSpaces, symbols)
    );
  }

  function placeName(): PlacedBlock | null {
    const blocks = name ? createCompactBlocks(name, '', textSize) : [];
    return placeBlocks(blocks) ?? placeBlocks(blocks.map(rotateBlock));
  }

  return (
    placeNearTarget([createFullBlock(name, areaText, textSize)], freeSpaces, labelPosition) ??
    placeBlocks(createCompactBlocks(name, areaText, textSize), MAX_HIDDEN_AREA_RATIO * area) ??
    placeName() ??
    placeNearTarget(createCompactBlocks('', areaText, textSize), freeSpaces, labelPosition)
  );
}

/** Returns the name and area of a room on a backing in the tint of its floor, or nothing if no form fits. */
export function drawRoomLabel(
  geometry: RoomGeometry,
  layout: LabelLayout,
  options: PlanOptions,
): TextPrimitive[] {
  const placement = placeRoomLabel(geometry, layout, options);
  if (!placement) return [];
  layout.reserveBounds(getBlockBounds(placement));
  const { id: elementId, floorMaterialId: materialId } = geometry.room;
  return drawBlock(placement.block, placement.center, { layer: 'rooms', elementId, backing: { materialId } });
}
