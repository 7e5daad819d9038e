import {
  createId,
  type Dimension,
  flatMapInSteps,
  getDistance,
  MAX_DIMENSION_COUNT,
  MAX_NOTE_COUNT,
  MAX_NOTE_LENGTH,
  MIN_DIMENSION_LENGTH,
  type Note,
  type Project,
  type Segment,
  snapMeasurement,
  type Task,
  TOLERANCE,
} from '@atrio/engine';

import type { HomeDimension, HomeLabel } from './homeSchema';
import type { PlacedItem } from './importFloors';
import type { ImportItemKind, ImportReport } from './importReport';
import { truncateText } from './itemNames';

/** Dimension lines are drawn by hand, so their ends miss the faces by up to this distance. */
const ATTACHMENT_DISTANCE = 0.03;
/** Attaching a dimension must not change the figure that its author saw. */
const MAX_LENGTH_CHANGE = 0.005;

function limitItemCount<Item>(
  kind: ImportItemKind,
  items: Item[],
  maxCount: number,
  report: ImportReport,
): Item[] {
  items
    .slice(maxCount)
    .forEach(() => report.skippedItems.push({ kind, name: '', reason: 'tooManyAnnotations' }));
  return items.slice(0, maxCount);
}

export function importNotes(labels: PlacedItem<HomeLabel>[], report: ImportReport): Note[] {
  return limitItemCount('label', labels, MAX_NOTE_COUNT, report).map(({ floor, x, y, text: fullText }) => {
    const text = truncateText(fullText, MAX_NOTE_LENGTH);
    if (fullText.length > MAX_NOTE_LENGTH)
      report.adjustedItems.push({ kind: 'label', name: text, reason: 'textShortened' });
    return { id: createId(), floorId: floor.id, position: [x, y], text, arrowTip: null };
  });
}

function attachEnds(project: Project, floorId: string, ends: Segment): Segment {
  const options = { tolerance: ATTACHMENT_DISTANCE, gridSize: TOLERANCE };
  const [start, end] = snapMeasurement(project, floorId, ends, options).map(({ kind, point }, index) =>
    kind === 'grid' ? ends[index] : point,
  );
  return Math.abs(getDistance(start, end) - getDistance(...ends)) < MAX_LENGTH_CHANGE ? [start, end] : ends;
}

export function importDimensions(
  project: Project,
  lines: PlacedItem<HomeDimension>[],
  report: ImportReport,
): Task<Dimension[]> {
  return flatMapInSteps(limitItemCount('dimensionLine', lines, MAX_DIMENSION_COUNT, report), (line) => {
    const ends: Segment = [
      [line.xStart, line.yStart],
      [line.xEnd, line.yEnd],
    ];
    // A line that measures a height has no length in the plan.
    if (getDistance(...ends) < MIN_DIMENSION_LENGTH) {
      report.skippedItems.push({ kind: 'dimensionLine', name: '', reason: 'unsupported' });
      return [];
    }
    const [start, end] = attachEnds(project, line.floor.id, ends);
    return [{ id: createId(), floorId: line.floor.id, start, end, offset: line.offset }];
  });
}
