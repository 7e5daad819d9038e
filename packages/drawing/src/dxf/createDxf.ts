import {
  addVectors,
  flatMapInSteps,
  getBounds,
  getBoundsCorners,
  type Point,
  runSubtask,
  scaleVector,
  splitIntoBatches,
  type Task,
} from '@atrio/engine';

import { findGroupScale } from '../sheets/viewSheets';
import { createParagraph, wrapLines } from '../views/annotations';
import { createViewGroups } from '../views/createViewGroups';
import { transformPrimitive } from '../views/transformPrimitive';
import type { DrawingInput, View, ViewGroup } from '../views/view';
import { EntityWriter } from './dxfEntities';
import { formatDxfFile } from './dxfFile';
import { HandleSequence } from './dxfTags';
import { DXF_UNITS } from './dxfUnits';

interface PlacedView {
  view: View;
  /** In meters. */
  translation: Point;
}

/** Annotations have the size that they would have on this paper. */
const ANNOTATION_PAPER_NAME = 'a3';
// Lengths are multiples of `textSize`.
const VIEW_GAP = 16;
const TITLE_SIZE = 2;
const TITLE_OFFSET = 3;
const LAYOUT_PROGRESS = 0.1;
const DRAWING_PROGRESS = 0.8;
const PRIMITIVES_PER_CHUNK = 50;

/** Puts the plans in one row and the projections in a row beneath. The first plan keeps the project's coordinates. */
function placeViews(groups: ViewGroup[], textSize: number): PlacedView[] {
  const origin = groups[0].views[0].getBounds(textSize);
  const placedViews: PlacedView[] = [];
  let rowTop: number | null = null;
  for (const kind of ['plan', 'projection']) {
    const views = groups.flatMap((group) => (group.kind === kind ? group.views : []));
    const rowBounds = getBounds(views.flatMap((view) => getBoundsCorners(view.getBounds(textSize))));
    const offsetY: number = rowTop === null ? 0 : rowTop - rowBounds.maxY;
    let x = origin.minX;
    for (const view of views) {
      const { minX, maxX } = view.getBounds(textSize);
      placedViews.push({ view, translation: [x - minX, offsetY] });
      x += maxX - minX + VIEW_GAP * textSize;
    }
    rowTop = rowBounds.minY + offsetY - VIEW_GAP * textSize;
  }
  return placedViews;
}

function* formatView(
  { view, translation }: PlacedView,
  textSize: number,
  unitsPerMeter: number,
  writer: EntityWriter,
): Task<string[]> {
  const { minX, maxX, minY } = view.getBounds(textSize);
  const titleLines = wrapLines(view.title, TITLE_SIZE * textSize, maxX - minX);
  const title = createParagraph(
    titleLines,
    [(minX + maxX) / 2, minY - TITLE_OFFSET * textSize],
    TITLE_SIZE * textSize,
  );
  const primitives = yield* runSubtask(view.draw(textSize), 0, DRAWING_PROGRESS);
  const offset = scaleVector(translation, unitsPerMeter);
  const formatTask = flatMapInSteps(
    splitIntoBatches(primitives.concat(title), PRIMITIVES_PER_CHUNK),
    (batch) => [
      batch
        .map((primitive) => writer.formatPrimitive(transformPrimitive(primitive, unitsPerMeter, offset)))
        .join(''),
    ],
  );
  return yield* runSubtask(formatTask, DRAWING_PROGRESS, 1);
}

/** Returns the chunks of a DXF file with every plan, elevation and section at 1:1. The project must not be empty. */
export function* createDxf(input: DrawingInput): Task<string[]> {
  const { displayFormat } = input;
  const { unitsPerMeter } = DXF_UNITS[displayFormat.unitSystem];
  const groups = yield* runSubtask(createViewGroups(input), 0, LAYOUT_PROGRESS);
  if (groups.length === 0) throw new RangeError(`Project ${input.project.id} has no element to draw`);
  const { textSize } = findGroupScale(groups[0], ANNOTATION_PAPER_NAME, displayFormat.unitSystem);
  const placedViews = placeViews(groups, textSize);

  const handles = new HandleSequence();
  const writer = new EntityWriter(handles);
  const getProgress = (viewCount: number): number =>
    LAYOUT_PROGRESS + ((1 - LAYOUT_PROGRESS) * viewCount) / placedViews.length;
  let entityChunks: string[] = [];
  for (const [index, placedView] of placedViews.entries()) {
    const task = formatView(placedView, textSize, unitsPerMeter, writer);
    entityChunks = entityChunks.concat(yield* runSubtask(task, getProgress(index), getProgress(index + 1)));
  }

  const corners = placedViews.flatMap(({ view, translation }) =>
    getBoundsCorners(view.getBounds(textSize)).map((corner) =>
      scaleVector(addVectors(corner, translation), unitsPerMeter),
    ),
  );
  const settings = {
    bounds: getBounds(corners),
    textSize: textSize * unitsPerMeter,
    displayFormat,
    blocks: writer.blocks,
  };
  return formatDxfFile(entityChunks, settings, handles);
}
