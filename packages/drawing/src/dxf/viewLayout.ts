import { addVectors, type Bounds, getBounds, getBoundsCorners, type Point, scaleVector } from '@atrio/engine';

import { getTextBounds } from '../primitives/measureText';
import type { TextPrimitive } from '../primitives/primitive';
import { createParagraph, wrapLines } from '../primitives/annotations';
import type { View, ViewGroup } from '../views/view';

interface PlacedView {
  view: View;
  /** In meters. */
  translation: Point;
}

// Lengths are multiples of `textSize`.
const VIEW_GAP = 16;
const TITLE_SIZE = 2;
const TITLE_OFFSET = 3;

/** Puts the plans in one row and the projections in a row beneath. The first plan keeps the project's coordinates. */
export function placeViews(groups: ViewGroup[], textSize: number): PlacedView[] {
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

/** Returns the bounds of `placedViews` and their titles in drawing units. */
export function getLayoutBounds(placedViews: PlacedView[], textSize: number, unitsPerMeter: number): Bounds {
  return getBounds(
    placedViews.flatMap(({ view, translation }) =>
      [view.getBounds(textSize), ...drawViewTitle(view, textSize).map(getTextBounds)]
        .flatMap(getBoundsCorners)
        .map((corner) => scaleVector(addVectors(corner, translation), unitsPerMeter)),
    ),
  );
}

export function drawViewTitle(view: View, textSize: number): TextPrimitive[] {
  const { minX, maxX, minY } = view.getBounds(textSize);
  const lines = wrapLines(view.title, TITLE_SIZE * textSize, maxX - minX);
  return createParagraph(lines, [(minX + maxX) / 2, minY - TITLE_OFFSET * textSize], TITLE_SIZE * textSize);
}
