import {
  type Bounds,
  expandBounds,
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
import type { Primitive } from '../primitives/primitive';
import { createLine, createText, createTextBacking } from '../primitives/annotations';
import { transformPrimitive } from '../views/transformPrimitive';
import type { View, ViewGroup } from '../views/view';
import { getContentBounds, PAPER_TEXT_SIZE, type PaperName } from './paper';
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
function getCapacity(group: ViewGroup, { millimetersPerMeter, textSize }: Scale, paperName: PaperName): Grid {
  const area = getContentBounds(paperName);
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

/** Returns the largest standard scale at which each view of `group` fits on a sheet. */
export function findGroupScale(group: ViewGroup, paperName: PaperName, unitSystem: UnitSystem): Scale {
  return findLargestScale(unitSystem, (scale) => {
    const { columnCount, rowCount } = getCapacity(group, scale, paperName);
    return columnCount > 0 && rowCount > 0;
  });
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

/** Draws `view` and its caption centered on the paper position `center`. */
function* drawPlacedView(view: View, scale: Scale, [x, y]: Point, captionHeight: number): Task<Primitive[]> {
  const { millimetersPerMeter, textSize } = scale;
  const bounds = view.getBounds(textSize);
  const translation = offsetPoint([x, y + captionHeight / 2], getBoundsCenter(bounds), -millimetersPerMeter);
  const dimensions = view.drawDimensions(textSize);
  const backings = dimensions.map((dimension) =>
    createTextBacking(getDimensionText(dimension), 'background'),
  );
  yield 0;
  const primitives = (yield* view.draw(textSize)).concat(backings, dimensions);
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

/** Lays out `group` at its largest scale. Projections share sheets in twos or fours, so sections start a new one. */
export function createViewSheets(
  group: ViewGroup,
  paperName: PaperName,
  unitSystem: UnitSystem,
): SheetContent[] {
  const scale = findGroupScale(group, paperName, unitSystem);
  const capacity = getCapacity(group, scale, paperName);
  const viewCounts = group.kind === 'plan' ? [] : [4, 2];
  const viewsPerSheet = viewCounts.find((count) => count <= capacity.columnCount * capacity.rowCount) ?? 1;

  return splitIntoBatches(group.views, viewsPerSheet).map((views) => ({
    title: joinTitles(views.map((view) => view.title)),
    scale,
    hasNorthArrow: group.kind === 'plan',
    *draw() {
      const columnCount = Math.ceil(views.length / Math.max(capacity.rowCount, 1));
      const grid = { columnCount, rowCount: Math.ceil(views.length / columnCount) };
      let primitives: Primitive[] = [];
      for (const [index, view] of views.entries()) {
        const center = getCellCenter(index, grid, getContentBounds(paperName));
        const task = drawPlacedView(view, scale, center, getCaptionHeight(group));
        primitives = primitives.concat(
          yield* runSubtask(task, index / views.length, (index + 1) / views.length),
        );
      }
      return primitives;
    },
  }));
}
