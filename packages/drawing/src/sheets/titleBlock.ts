import { getBoundsCorners, getUnitVector, offsetPoint, type Point } from '@atrio/engine';

import type { Primitive } from '../primitives/primitive';
import {
  createLine,
  createParagraph,
  createShape,
  createText,
  LINE_HEIGHT,
  wrapLines,
} from '../primitives/annotations';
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
const NORTH_RADIUS = 4.4;
const NORTH_LETTER_RADIUS = 6.5;
const NORTH_LETTER_SIZE = 2.6;
const NORTH_BARB_ANGLE = 148;

/** Draws `label`, and `value` at the largest size that fits, in the cell whose lower left corner is `origin`. */
function drawCell(label: string, value: string, [x, y]: Point, width: number): Primitive[] {
  const textWidth = width - 2 * CELL_PADDING;
  const layouts = VALUE_SIZES.map((size) => ({ size, lines: wrapLines(value, size, textWidth) }));
  const { size, lines } =
    layouts.slice(0, 2).find((layout) => layout.lines.length === 1) ??
    layouts.slice(1).find((layout) => layout.lines.length * layout.size * LINE_HEIGHT <= VALUE_HEIGHT) ??
    layouts[layouts.length - 1];
  const firstLineY = y + VALUE_Y + ((lines.length - 1) * size * LINE_HEIGHT) / 2;
  return [
    createLine(
      [
        [x, y],
        [x, y + TITLE_ROW_HEIGHT],
      ],
      'thin',
    ),
    createText(label.toUpperCase(), [x + CELL_PADDING, y + LABEL_Y], LABEL_SIZE, {
      alignment: 'left',
      emphasis: 'muted',
    }),
    ...createParagraph(lines.filter(Boolean), [x + CELL_PADDING, firstLineY], size, {
      alignment: 'left',
      emphasis: 'strong',
    }),
  ];
}

function drawNorthArrow([x, y]: Point, northAngle: number, letter: string): Primitive[] {
  const center: Point = [x + CELL_WIDTHS.north / 2, y + TITLE_ROW_HEIGHT / 2];
  const getPoint = (angle: number, radius: number): Point =>
    offsetPoint(center, getUnitVector(90 - northAngle + angle), radius);
  const [tip, notch] = [getPoint(0, NORTH_RADIUS), getPoint(180, NORTH_RADIUS / 2)];
  return [
    createLine(
      [
        [x, y],
        [x, y + TITLE_ROW_HEIGHT],
      ],
      'thin',
    ),
    {
      type: 'arc',
      layer: 'annotations',
      center,
      radius: NORTH_RADIUS,
      startAngle: 0,
      endAngle: 360,
      lineWeight: 'hairline',
    },
    createShape([tip, getPoint(NORTH_BARB_ANGLE, NORTH_RADIUS), notch], 'layer'),
    createShape([tip, notch, getPoint(-NORTH_BARB_ANGLE, NORTH_RADIUS)], 'background'),
    createText(letter, getPoint(0, NORTH_LETTER_RADIUS), NORTH_LETTER_SIZE, { emphasis: 'strong' }),
  ];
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
    ...drawCell(texts.project, labels.projectTitle, [frame.minX, y], projectMaxX - frame.minX),
    ...drawCell(texts.drawing, content.title, [drawing.minX, drawing.y], northX - drawing.minX),
    ...(content.hasNorthArrow ? drawNorthArrow([northX, drawing.y], project.northAngle, texts.north) : []),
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
