import {
  addVectors,
  type Bounds,
  getBounds,
  getBoundsCorners,
  groupItems,
  mergeBounds,
  type Point,
  scaleVector,
  type UnitSystem,
} from '@atrio/engine';

import { getTextBounds } from '../primitives/measureText';
import type { TextPrimitive } from '../primitives/primitive';
import { createParagraph, wrapLines } from '../primitives/annotations';
import { PAPER_SIZES } from '../sheets/paper';
import { findGroupLayout } from '../sheets/viewSheets';
import type { View, ViewGroup } from '../views/view';

interface PlacedView {
  view: View;
  /** In meters. */
  translation: Point;
  textSize: number;
}

// Lengths are multiples of `textSize`.
const VIEW_GAP = 16;
const TITLE_SIZE = 2;
const TITLE_OFFSET = 3;

/**
 * Puts the plans in one row and the projections in a row beneath. The first view keeps the project's coordinates.
 * Annotations have the size that they would have on A3.
 */
export function placeViews(groups: ViewGroup[], unitSystem: UnitSystem): PlacedView[] {
  const sizedViews = groups.flatMap((group) => {
    const { textSize } = findGroupLayout(group, PAPER_SIZES.a3, unitSystem).scale;
    return group.views.map((view) => ({
      view,
      textSize,
      kind: group.kind,
      bounds: view.getBounds(textSize),
    }));
  });
  const origin = sizedViews[0].bounds;
  const gap = VIEW_GAP * Math.max(...sizedViews.map(({ textSize }) => textSize));
  const placedViews: PlacedView[] = [];
  let rowTop: number | null = null;
  for (const row of groupItems(sizedViews, ({ kind }) => kind).values()) {
    const rowBounds = mergeBounds(row.map(({ bounds }) => bounds));
    const offsetY: number = rowTop === null ? 0 : rowTop - rowBounds.maxY;
    let x = origin.minX;
    for (const { view, textSize, bounds } of row) {
      placedViews.push({ view, textSize, translation: [x - bounds.minX, offsetY] });
      x += bounds.maxX - bounds.minX + gap;
    }
    rowTop = rowBounds.minY + offsetY - gap;
  }
  return placedViews;
}

/** Returns the bounds of `placedViews` and their titles in drawing units. */
export function getLayoutBounds(placedViews: PlacedView[], unitsPerMeter: number): Bounds {
  return getBounds(
    placedViews.flatMap(({ view, translation, textSize }) =>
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
