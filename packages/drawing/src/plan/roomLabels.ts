import {
  type Bounds,
  formatArea,
  getBounds,
  getBoundsCenter,
  getBoundsCorners,
  getRegionRings,
  getVectorLength,
  isPointInBounds,
  isPointInRegion,
  type Point,
  type Room,
  type RoomGeometry,
} from '@atrio/engine';

import { measureText } from '../primitives/measureText';
import type { TextPrimitive } from '../primitives/primitive';
import type { LabelLayout } from './labelLayout';
import type { PlanOptions } from './planOptions';

type LabelLine = Pick<TextPrimitive, 'text' | 'emphasis'>;

interface LabelBlock {
  lines: LabelLine[];
  size: number;
  width: number;
  height: number;
}

const LINE_HEIGHT = 1.25;
/** The smallest legible label, relative to `textSize`. */
const COMPACT_SIZE_RATIO = 0.8;
const CANDIDATE_RATIOS = [0, 0.3, -0.3, 0.6, -0.6, 0.9, -0.9];
/** Offsets from a room's center as fractions of the space around the label, nearest first. */
const CANDIDATE_OFFSETS = CANDIDATE_RATIOS.flatMap((x) => CANDIDATE_RATIOS.map((y): Point => [x, y])).sort(
  (a, b) => getVectorLength(a) - getVectorLength(b),
);

/** Splits `text` at the space nearest to its middle. */
function wrapText(text: string): string[] {
  const spaceIndices = [...text.matchAll(/ /g)].map((match) => match.index);
  const middle = text.length / 2;
  const [splitIndex] = spaceIndices.sort((a, b) => Math.abs(a - middle) - Math.abs(b - middle));
  return splitIndex === undefined ? [text] : [text.slice(0, splitIndex), text.slice(splitIndex + 1)];
}

/** Yields the forms of a label, from the most complete to the smallest. */
function* generateBlocks(name: string, areaText: string, textSize: number): Generator<LabelBlock> {
  const nameLine: LabelLine = { text: name, emphasis: 'strong' };
  const areaLine: LabelLine = { text: areaText, emphasis: 'muted' };
  const compactSize = textSize * COMPACT_SIZE_RATIO;
  yield createBlock([nameLine, areaLine], textSize);
  yield createBlock([nameLine, areaLine], compactSize);
  const wrappedLines = wrapText(name).map((text) => ({ ...nameLine, text }));
  yield createBlock([...wrappedLines, areaLine], compactSize);
  yield createBlock([nameLine], compactSize);
  yield createBlock([areaLine], compactSize);
}

function createBlock(lines: LabelLine[], size: number): LabelBlock {
  const width = Math.max(...lines.map((line) => measureText(line.text, size)));
  return { lines, size, width, height: lines.length * size * LINE_HEIGHT };
}

function getBlockBounds({ width, height }: LabelBlock, center: Point): Bounds {
  return {
    minX: center[0] - width / 2,
    minY: center[1] - height / 2,
    maxX: center[0] + width / 2,
    maxY: center[1] + height / 2,
  };
}

export function areBoundsInRoom(bounds: Bounds, room: Room): boolean {
  return (
    getBoundsCorners(bounds).every((corner) => isPointInRegion(corner, room)) &&
    !getRegionRings(room).some((ring) => ring.some((vertex) => isPointInBounds(vertex, bounds)))
  );
}

/** Returns the total area of `symbols` inside `bounds`. It stops adding at `maxArea`. */
function getCoveredArea({ minX, minY, maxX, maxY }: Bounds, symbols: Bounds[], maxArea: number): number {
  let area = 0;
  for (const symbol of symbols) {
    if (symbol.minX >= maxX || symbol.maxX <= minX || symbol.minY >= maxY || symbol.maxY <= minY) continue;
    const width = Math.min(maxX, symbol.maxX) - Math.max(minX, symbol.minX);
    area += width * (Math.min(maxY, symbol.maxY) - Math.max(minY, symbol.minY));
    if (area >= maxArea) break;
  }
  return area;
}

/** Returns the position inside the room that is free of labels and covers the least area of symbols. */
function findBlockPosition(
  block: LabelBlock,
  geometry: RoomGeometry,
  roomBounds: Bounds,
  layout: LabelLayout,
): Point | null {
  const [centerX, centerY] = getBoundsCenter(roomBounds);
  const rangeX = (roomBounds.maxX - roomBounds.minX - block.width) / 2;
  const rangeY = (roomBounds.maxY - roomBounds.minY - block.height) / 2;
  if (rangeX < 0 || rangeY < 0) return null;
  const symbolBounds = layout.searchSymbols(roomBounds);

  let bestPosition: Point | null = null;
  let minCoveredArea = Infinity;
  for (const offset of [null, ...CANDIDATE_OFFSETS]) {
    const position: Point = offset
      ? [centerX + offset[0] * rangeX, centerY + offset[1] * rangeY]
      : geometry.labelPosition;
    const bounds = getBlockBounds(block, position);
    const coveredArea = getCoveredArea(bounds, symbolBounds, minCoveredArea);
    if (coveredArea >= minCoveredArea) continue;
    if (!areBoundsInRoom(bounds, geometry.room) || layout.overlapsLabel(bounds)) continue;
    if (coveredArea === 0) return position;
    bestPosition = position;
    minCoveredArea = coveredArea;
  }
  return bestPosition;
}

/** Returns the name and area of a room in the largest form that fits, or nothing if none does. */
export function drawRoomLabel(
  geometry: RoomGeometry,
  layout: LabelLayout,
  options: PlanOptions,
): TextPrimitive[] {
  const { room, area } = geometry;
  const roomBounds = getBounds(room.polygon);
  const name = options.getRoomName(room).replace(/\s+/g, ' ');
  for (const block of generateBlocks(name, formatArea(area, options.displayFormat), options.textSize)) {
    const center = findBlockPosition(block, geometry, roomBounds, layout);
    if (!center) continue;
    layout.reserveBounds(getBlockBounds(block, center));
    return block.lines.map(({ text, emphasis }, index) => ({
      type: 'text',
      layer: 'rooms',
      elementId: room.id,
      text,
      emphasis,
      position: [center[0], center[1] + block.height / 2 - (index + 0.5) * block.size * LINE_HEIGHT],
      size: block.size,
      rotation: 0,
      alignment: 'center',
    }));
  }
  return [];
}
