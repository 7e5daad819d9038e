import { getBoundsCorners, type Point, sumBy } from '@atrio/engine';

import type { Primitive, TextPrimitive } from '../primitives/primitive';
import { createLine, createShape, createText, LINE_HEIGHT, wrapLines } from '../primitives/annotations';
import { drawNorthArrow } from './northArrow';
import { getFrameBounds, getTitleRowCount, type PageSize, TITLE_ROW_HEIGHT } from './paper';
import { drawScaleBar } from './scaleBar';
import type { Sheet, SheetContent, SheetInput } from './sheet';

export type TitleBlockInput = Pick<
  SheetInput,
  'project' | 'labels' | 'paperName' | 'dateText' | 'displayFormat'
>;

const CELL_WIDTHS = { north: 18, scale: 66, date: 28, sheet: 22 };
const CELL_PADDING = 3;
const LABEL_SIZE = 2;
/** Heights above the frame's lower edge. */
const LABEL_Y = 14.8;
const VALUE_Y = 7.2;
const SCALE_BAR_Y = 3.6;
const VALUE_HEIGHT = 11.5;
const VALUE_SIZES = [4.2, 3.4, 2.8, 2.2, 1.7];
const SCALE_LABEL_SIZE = 3.4;
/** The size of a note under a value, as a multiple of the value's size. */
const NOTE_SIZE_RATIO = 0.68;

type CellLine = Pick<TextPrimitive, 'text' | 'size' | 'emphasis'>;

function getTextHeight(lines: CellLine[]): number {
  return LINE_HEIGHT * sumBy(lines, ({ size }) => size);
}

/** Returns the lines of `value` and `notes` at the largest size that fits a cell. */
function fitCellLines(value: string, notes: string[], textWidth: number): CellLine[] {
  const wrapText = (text: string, size: number, emphasis: CellLine['emphasis']): CellLine[] =>
    wrapLines(text, size, textWidth).map((line) => ({ text: line, size, emphasis }));
  const layouts = VALUE_SIZES.map((size) => [
    ...wrapText(value, size, 'strong'),
    ...notes.flatMap((note) => wrapText(note, NOTE_SIZE_RATIO * size, 'regular')),
  ]);
  return (
    layouts.slice(0, 2).find((lines) => lines.length === 1) ??
    layouts.slice(1).find((lines) => getTextHeight(lines) <= VALUE_HEIGHT) ??
    layouts[layouts.length - 1]
  );
}

function drawCellEdge([x, y]: Point): Primitive {
  return createLine(
    [
      [x, y],
      [x, y + TITLE_ROW_HEIGHT],
    ],
    'thin',
  );
}

/** Draws `label`, `value` and `notes` in the cell whose lower left corner is (`x`, `y`). */
function drawCell(
  label: string,
  value: string,
  [x, y]: Point,
  width: number,
  notes: string[] = [],
): Primitive[] {
  const lines = fitCellLines(value, notes, width - 2 * CELL_PADDING).filter(({ text }) => text !== '');
  const top = y + VALUE_Y + getTextHeight(lines) / 2;
  return [
    drawCellEdge([x, y]),
    createText(label.toUpperCase(), [x + CELL_PADDING, y + LABEL_Y], LABEL_SIZE, {
      alignment: 'left',
      emphasis: 'muted',
    }),
    ...lines.map(({ text, size, emphasis }, index) => {
      const lineY = top - getTextHeight(lines.slice(0, index)) - (size * LINE_HEIGHT) / 2;
      return createText(text, [x + CELL_PADDING, lineY], size, { alignment: 'left', emphasis });
    }),
  ];
}

function drawNorthCell([x, y]: Point, northAngle: number, letter: string): Primitive[] {
  const center: Point = [x + CELL_WIDTHS.north / 2, y + TITLE_ROW_HEIGHT / 2];
  return [drawCellEdge([x, y]), ...drawNorthArrow(center, northAngle, letter)];
}

function drawScaleCell(
  { labels, displayFormat }: TitleBlockInput,
  { scale }: SheetContent,
  [x, y]: Point,
): Primitive[] {
  const texts = labels.titleBlock;
  if (!scale) return drawCell(texts.scale, texts.noScale, [x, y], CELL_WIDTHS.scale);
  const labelPosition: Point = [
    x + CELL_WIDTHS.scale - CELL_PADDING,
    y + LABEL_Y - (SCALE_LABEL_SIZE - LABEL_SIZE) / 2,
  ];
  return [
    ...drawCell(texts.scale, '', [x, y], CELL_WIDTHS.scale),
    createText(scale.label, labelPosition, SCALE_LABEL_SIZE, { alignment: 'right', emphasis: 'strong' }),
    ...drawScaleBar(scale, [x + CELL_PADDING + 1, y + SCALE_BAR_Y], displayFormat),
  ];
}

/** Returns the sheet's frame, and the title block along its lower edge. In two rows, the upper one names the drawing. */
function drawTitleBlock(
  input: TitleBlockInput,
  content: SheetContent,
  page: PageSize,
  sheetNumber: string,
): Primitive[] {
  const { project, labels, dateText } = input;
  const texts = labels.titleBlock;
  const { contactName = '', address = '' } = project.drawingSettings ?? {};
  const contactLines = [contactName, address].filter(Boolean);
  const frame = getFrameBounds(page);
  const y = frame.minY;
  const sheetX = frame.maxX - CELL_WIDTHS.sheet;
  const dateX = sheetX - CELL_WIDTHS.date;
  const scaleX = dateX - CELL_WIDTHS.scale;
  const hasOneRow = getTitleRowCount(page) === 1;
  const projectMaxX = hasOneRow ? (frame.minX + scaleX - CELL_WIDTHS.north) / 2 : scaleX;
  const drawing = hasOneRow ? { minX: projectMaxX, maxX: scaleX, y } : { ...frame, y: y + TITLE_ROW_HEIGHT };
  const northX = drawing.maxX - (content.hasNorthArrow ? CELL_WIDTHS.north : 0);
  const rules = [...new Set([y, drawing.y])].map((rowY) =>
    createLine(
      [frame.minX, frame.maxX].map((x) => [x, rowY + TITLE_ROW_HEIGHT]),
      'medium',
    ),
  );
  return [
    createShape(getBoundsCorners(frame), undefined, 'medium'),
    ...rules,
    ...drawCell(texts.project, labels.projectTitle, [frame.minX, y], projectMaxX - frame.minX, contactLines),
    ...drawCell(texts.drawing, content.title, [drawing.minX, drawing.y], northX - drawing.minX),
    ...(content.hasNorthArrow ? drawNorthCell([northX, drawing.y], project.northAngle, texts.north) : []),
    ...drawScaleCell(input, content, [scaleX, y]),
    ...drawCell(texts.date, dateText, [dateX, y], CELL_WIDTHS.date),
    ...drawCell(texts.sheet, sheetNumber, [sheetX, y], CELL_WIDTHS.sheet),
  ];
}

/** Turns `contents` into numbered sheets. */
export function addTitleBlocks(input: TitleBlockInput, contents: SheetContent[], page: PageSize): Sheet[] {
  return contents.map((content, index) => ({
    title: content.title,
    scale: content.scale,
    page,
    *draw() {
      const primitives = yield* content.draw();
      return primitives.concat(drawTitleBlock(input, content, page, `${index + 1} / ${contents.length}`));
    },
  }));
}
