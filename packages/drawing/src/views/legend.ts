import { type Bounds, type Point } from '@atrio/engine';

import { createLine, createText } from '../primitives/annotations';
import { measureText } from '../primitives/measureText';
import type { Primitive } from '../primitives/primitive';

export interface LegendEntry {
  text: string;
  /** Draws the symbol inside `bounds`. */
  drawSymbol(bounds: Bounds, textSize: number): Primitive[];
}

// Lengths are multiples of `textSize`.
const SYMBOL_SIZE = { width: 3, height: 1.3 };
const TEXT_INDENT = 3.8;
const COLUMN_GAP = 2;
const ROW_HEIGHT = 2.1;
const RULE_GAP = 0.6;
const FONT_SIZE = 0.9;

/** Returns the columns that fit beneath `drawingBounds`. The width is in meters. */
function getColumns(
  entries: LegendEntry[],
  { minX, maxX }: Bounds,
  textSize: number,
): { columnWidth: number; rowCount: number } {
  const textWidth = Math.max(...entries.map(({ text }) => measureText(text, FONT_SIZE)));
  const columnWidth = (TEXT_INDENT + textWidth + COLUMN_GAP) * textSize;
  const columnCount = Math.max(Math.floor((maxX - minX) / columnWidth), 1);
  return { columnWidth, rowCount: Math.ceil(entries.length / columnCount) };
}

/** Returns `drawingBounds` with room for the legend beneath them. */
export function addLegendBounds(drawingBounds: Bounds, entries: LegendEntry[], textSize: number): Bounds {
  if (entries.length === 0) return drawingBounds;
  const { minX, minY, maxX } = drawingBounds;
  const { columnWidth, rowCount } = getColumns(entries, drawingBounds, textSize);
  return {
    ...drawingBounds,
    maxX: Math.max(maxX, minX + columnWidth),
    minY: minY - (2 * RULE_GAP + rowCount * ROW_HEIGHT) * textSize,
  };
}

/** Draws `entries` in columns under a rule beneath `drawingBounds`. */
export function drawLegend(drawingBounds: Bounds, entries: LegendEntry[], textSize: number): Primitive[] {
  if (entries.length === 0) return [];
  const { columnWidth, rowCount } = getColumns(entries, drawingBounds, textSize);
  const ruleY = drawingBounds.minY - RULE_GAP * textSize;
  const rule = [drawingBounds.minX, drawingBounds.maxX].map((x): Point => [x, ruleY]);
  const rows = entries.flatMap(({ text, drawSymbol }, index) => {
    const x = drawingBounds.minX + Math.floor(index / rowCount) * columnWidth;
    const y = ruleY - (RULE_GAP + ((index % rowCount) + 0.5) * ROW_HEIGHT) * textSize;
    const halfHeight = (SYMBOL_SIZE.height * textSize) / 2;
    const symbolBounds = {
      minX: x,
      maxX: x + SYMBOL_SIZE.width * textSize,
      minY: y - halfHeight,
      maxY: y + halfHeight,
    };
    return [
      ...drawSymbol(symbolBounds, textSize),
      createText(text, [x + TEXT_INDENT * textSize, y], FONT_SIZE * textSize, { alignment: 'left' }),
    ];
  });
  return [createLine(rule, 'hairline'), ...rows];
}
