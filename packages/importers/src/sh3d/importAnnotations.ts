import {
  createId,
  type Dimension,
  getDistance,
  MAX_DIMENSION_COUNT,
  MAX_NOTE_COUNT,
  MAX_NOTE_LENGTH,
  MIN_DIMENSION_LENGTH,
  type Note,
  type Point,
} from '@atrio/engine';

import type { HomeDimension, HomeLabel } from './homeSchema';
import type { PlacedItem } from './importFloors';
import type { ImportItemKind, ImportReport } from './importReport';
import { truncateText } from './itemNames';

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

export function importDimensions(lines: PlacedItem<HomeDimension>[], report: ImportReport): Dimension[] {
  return limitItemCount('dimensionLine', lines, MAX_DIMENSION_COUNT, report).flatMap((line) => {
    const start: Point = [line.xStart, line.yStart];
    const end: Point = [line.xEnd, line.yEnd];
    // A line that measures a height has no length in the plan.
    if (getDistance(start, end) < MIN_DIMENSION_LENGTH) {
      report.skippedItems.push({ kind: 'dimensionLine', name: '', reason: 'unsupported' });
      return [];
    }
    return [{ id: createId(), floorId: line.floor.id, start, end, offset: line.offset }];
  });
}
