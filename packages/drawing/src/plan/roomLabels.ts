import {
  type Bounds,
  type DisplayFormat,
  formatArea,
  formatElevation,
  getBounds,
  getRoomLevel,
  internArray,
  memoizeByReference,
  type RoomGeometry,
} from '@atrio/engine';

import type { TextPrimitive } from '../primitives/primitive';
import { getBlockBounds, type PlacedBlock, placeNearTarget, placeOverSymbols } from './blockPlacement';
import { getRoomSpaces, subtractObstacles } from './freeSpace';
import { createCompactBlocks, createFullBlock, drawBlock, type LabelBlock, rotateBlock } from './labelBlocks';
import type { LabelLayout } from './labelLayout';
import type { SymbolOptions } from './planOptions';
import { getFloorFill } from './wallPrimitives';

/** The search for free space is quadratic in the symbols, so a room with more only gets sampled positions. */
const MAX_SUBTRACTED_SYMBOL_COUNT = 100;
/** A label that would hide a larger fraction of a furnished room loses its area. */
const MAX_HIDDEN_AREA_RATIO = 0.4;
/** A rotated name with a larger fraction on symbols, such as one along a stair, is omitted. */
const MAX_ROTATED_OVERLAP_RATIO = 0.5;

/** Returns the parts of `spaces` between `obstacles` that may hold one of `blocks`. */
function findSpaces(blocks: LabelBlock[], spaces: Bounds[], obstacles: Bounds[]): Bounds[] {
  return subtractObstacles(spaces, obstacles, {
    width: Math.min(...blocks.map((block) => block.width)),
    height: Math.min(...blocks.map((block) => block.height)),
  });
}

/** Returns the area of a room, with its level if it is raised or sunk. A room without a floor has neither. */
function getAreaText({ room, area }: RoomGeometry, displayFormat: DisplayFormat): string {
  if (room.isOpenToBelow) return '';
  const level = getRoomLevel(room);
  const areaText = formatArea(area, displayFormat);
  return level === 0 ? areaText : `${areaText} (${formatElevation(level, displayFormat)})`;
}

/** Returns the most complete form of a room's label that fits. Each form prefers the bare floor, and then a rug. */
function placeRoomLabel(
  geometry: RoomGeometry,
  symbols: Bounds[],
  coverings: Bounds[],
  labels: Bounds[],
  { displayFormat, textSize }: SymbolOptions,
  name: string,
  detail: string,
): PlacedBlock | null {
  const { area, labelPosition } = geometry;
  const areaText = detail || getAreaText(geometry, displayFormat);
  const fullBlock = createFullBlock(name, areaText, textSize);
  const roomSpaces = getRoomSpaces(geometry);

  function placeOnFloor(blocks: LabelBlock[]): PlacedBlock | null {
    if (symbols.length > MAX_SUBTRACTED_SYMBOL_COUNT) return null;
    const freeSpaces = findSpaces(blocks, roomSpaces, symbols.concat(labels));
    const bareSpaces = findSpaces(blocks, freeSpaces, coverings.slice(0, MAX_SUBTRACTED_SYMBOL_COUNT));
    return (
      placeNearTarget(blocks, bareSpaces, labelPosition) ?? placeNearTarget(blocks, freeSpaces, labelPosition)
    );
  }

  function placeOnSymbols(blocks: LabelBlock[], coveredAreaLimit?: number): PlacedBlock | null {
    return placeOverSymbols(blocks, findSpaces(blocks, roomSpaces, labels), symbols, coveredAreaLimit);
  }

  function placeNameAndArea(): PlacedBlock | null {
    const blocks = createCompactBlocks(name, areaText, textSize);
    const smallBlocks = blocks.filter(({ width, height }) => width * height <= MAX_HIDDEN_AREA_RATIO * area);
    return placeOnFloor([fullBlock, ...blocks]) ?? placeOnSymbols(smallBlocks);
  }

  function placeName(): PlacedBlock | null {
    if (name === '') return null;
    const blocks = createCompactBlocks(name, '', textSize);
    const rotatedBlocks = blocks.map(rotateBlock);
    const coveredAreaLimit = MAX_ROTATED_OVERLAP_RATIO * blocks[0].width * blocks[0].height;
    return (
      placeOnFloor(blocks) ??
      placeOnSymbols(blocks) ??
      placeOnFloor(rotatedBlocks) ??
      placeOnSymbols(rotatedBlocks, coveredAreaLimit)
    );
  }

  return placeNameAndArea() ?? placeName() ?? placeOnFloor(createCompactBlocks('', areaText, textSize));
}

const getCachedPlacement = memoizeByReference(placeRoomLabel);
const getCachedBounds = memoizeByReference(getBlockBounds);

/** Returns `name` over `detail` or the room's area, on a backing in the tint of its floor, or nothing if no form fits. */
export function drawRoomLabel(
  geometry: RoomGeometry,
  name: string,
  layout: LabelLayout,
  options: SymbolOptions,
  detail: string = '',
): TextPrimitive[] {
  const { id: elementId, polygon } = geometry.room;
  const roomBounds = getBounds(polygon);
  // The order of search results depends on the whole floor, so they are sorted to be stable cache keys.
  const [symbols, coverings, labels] = [
    layout.searchSymbols(roomBounds),
    layout.searchCoverings(roomBounds),
    layout.searchLabels(roomBounds),
  ].map((results) => internArray(results.sort((a, b) => a.minX - b.minX || a.minY - b.minY)));
  const placement = getCachedPlacement(
    geometry,
    symbols,
    coverings,
    labels,
    options,
    name.replace(/\s+/g, ' ').trim(),
    detail,
  );
  if (!placement) return [];
  layout.reserveBounds(getCachedBounds(placement));
  return drawBlock(placement.block, placement.center, {
    layer: 'rooms',
    elementId,
    backing: getFloorFill(geometry.room),
  });
}
