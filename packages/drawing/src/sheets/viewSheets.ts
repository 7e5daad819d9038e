import {
  type Bounds,
  expandBounds,
  findMinimum,
  flatMapInSteps,
  getBoundsCenter,
  offsetPoint,
  type Point,
  runSubtask,
  splitIntoBatches,
  type Task,
  type UnitSystem,
} from '@atrio/engine';

import { getDimensionText } from '../primitives/expandDimension';
import { measureText } from '../primitives/measureText';
import type { DimensionPrimitive, Primitive } from '../primitives/primitive';
import { createLine, createText, createTextBacking } from '../primitives/annotations';
import { transformPrimitive } from '../views/transformPrimitive';
import type { View, ViewGroup } from '../views/view';
import { getContentBounds, PAPER_TEXT_SIZE, type PageSize } from './paper';
import { findLargestScale, type Scale } from './scales';
import { joinTitles, type SheetContent } from './sheet';

const VIEW_PADDING = 2;
const CAPTION_HEIGHT = 13;
const CAPTION_SIZE = 3.6;
/** Distances below the view. */
const CAPTION_OFFSETS = { title: 5.5, rule: 8.3, scale: 10.8 };
const PRIMITIVES_PER_STEP = 500;

interface Grid {
  columnCount: number;
  rowCount: number;
}

/** The title block names a plan, which has a sheet to itself. Projections can share one, so they have captions. */
function getCaptionHeight({ kind }: ViewGroup): number {
  return kind === 'plan' ? 0 : CAPTION_HEIGHT;
}

/** Returns how many of the group's largest view fit across and down a sheet. */
function getCapacity(group: ViewGroup, { millimetersPerMeter, textSize }: Scale, page: PageSize): Grid {
  const area = getContentBounds(page);
  const viewBounds = group.views.map((view) =>
    expandBounds(view.getBounds(textSize), VIEW_PADDING / millimetersPerMeter),
  );
  const width = Math.max(...viewBounds.map(({ minX, maxX }) => maxX - minX)) * millimetersPerMeter;
  const height = Math.max(...viewBounds.map(({ minY, maxY }) => maxY - minY)) * millimetersPerMeter;
  return {
    columnCount: Math.floor((area.maxX - area.minX) / width),
    rowCount: Math.floor((area.maxY - area.minY) / (height + getCaptionHeight(group))),
  };
}

/** Returns the number of views on a sheet, and their largest standard scale, that cover most of the paper. */
export function findGroupLayout(
  group: ViewGroup,
  page: PageSize,
  unitSystem: UnitSystem,
): { viewCount: number; scale: Scale } {
  const layouts = group.viewCounts
    .map((count) => Math.min(count, group.views.length))
    .map((viewCount) => ({
      viewCount,
      scale: findLargestScale(unitSystem, (scale) => {
        const { columnCount, rowCount } = getCapacity(group, scale, page);
        return columnCount * rowCount >= viewCount;
      }),
    }));
  return (
    findMinimum(layouts, ({ viewCount, scale }) => -viewCount * scale.millimetersPerMeter ** 2) ?? layouts[0]
  );
}

function drawCaption(title: string, scale: Scale, [x, y]: Point): Primitive[] {
  const halfWidth = measureText(title, CAPTION_SIZE) / 2;
  const ruleY = y - CAPTION_OFFSETS.rule;
  return [
    createText(title, [x, y - CAPTION_OFFSETS.title], CAPTION_SIZE, { emphasis: 'strong' }),
    createLine(
      [
        [x - halfWidth, ruleY],
        [x + halfWidth, ruleY],
      ],
      'medium',
    ),
    createText(scale.label, [x, y - CAPTION_OFFSETS.scale], PAPER_TEXT_SIZE, { emphasis: 'muted' }),
  ];
}

/** The backing of a figure hides the drawing but no tick, and that of a label hides the dimension lines too. */
function addDimensions(drawing: Primitive[], dimensions: DimensionPrimitive[]): Primitive[] {
  const isLabel = (primitive: Primitive): boolean => primitive.type === 'text' && primitive.layer === 'rooms';
  return drawing
    .filter((primitive) => !isLabel(primitive))
    .concat(
      dimensions.map((dimension) =>
        createTextBacking(getDimensionText(dimension), dimension.textBacking ?? 'background'),
      ),
      dimensions.map((dimension) => ({ ...dimension, textBacking: undefined })),
      drawing.filter(isLabel),
    );
}

/** Draws `view` and its caption centered on the paper position `center`. */
function* drawPlacedView(view: View, scale: Scale, [x, y]: Point, captionHeight: number): Task<Primitive[]> {
  const { millimetersPerMeter, textSize } = scale;
  const bounds = view.getBounds(textSize);
  const translation = offsetPoint([x, y + captionHeight / 2], getBoundsCenter(bounds), -millimetersPerMeter);
  const dimensions = yield* runSubtask(view.drawDimensions(textSize), 0, 0);
  yield 0;
  const primitives = addDimensions(yield* view.draw(textSize), dimensions);
  const transformTask = flatMapInSteps(splitIntoBatches(primitives, PRIMITIVES_PER_STEP), (batch) =>
    batch.map((primitive) => transformPrimitive(primitive, millimetersPerMeter, translation)),
  );
  const bottom = bounds.minY * millimetersPerMeter + translation[1];
  const caption = captionHeight > 0 ? drawCaption(view.title, scale, [x, bottom]) : [];
  return (yield* runSubtask(transformTask, 1, 1)).concat(caption);
}

function getCellCenter(index: number, { columnCount, rowCount }: Grid, area: Bounds): Point {
  return [
    area.minX + (((index % columnCount) + 0.5) * (area.maxX - area.minX)) / columnCount,
    area.maxY - ((Math.floor(index / columnCount) + 0.5) * (area.maxY - area.minY)) / rowCount,
  ];
}

/** Lays out `group` on sheets of its own. */
export function createViewSheets(group: ViewGroup, page: PageSize, unitSystem: UnitSystem): SheetContent[] {
  const { viewCount, scale } = findGroupLayout(group, page, unitSystem);
  const capacity = getCapacity(group, scale, page);

  return splitIntoBatches(group.views, viewCount).map((views) => ({
    title: group.title ?? joinTitles(views.map((view) => view.title)),
    scale,
    hasNorthArrow: group.kind === 'plan',
    *draw() {
      const columnCount = Math.ceil(views.length / Math.max(capacity.rowCount, 1));
      const grid = { columnCount, rowCount: Math.ceil(views.length / columnCount) };
      let primitives: Primitive[] = [];
      for (const [index, view] of views.entries()) {
        const center = getCellCenter(index, grid, getContentBounds(page));
        const task = drawPlacedView(view, scale, center, getCaptionHeight(group));
        primitives = primitives.concat(
          yield* runSubtask(task, index / views.length, (index + 1) / views.length),
        );
      }
      return primitives;
    },
  }));
}
