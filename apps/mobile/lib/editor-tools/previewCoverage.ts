import { getDimensionText, getTextBounds, type Primitive, type TextPrimitive } from '@atrio/drawing';
import {
  type Bounds,
  doBoundsIntersect,
  expandBounds,
  getBounds,
  memoizeByReference,
  mergeBounds,
  type Point,
} from '@atrio/engine';

import type { HandleMarker, ToolPreview } from './editorTool';
import type { PlacedLabel } from './labelPlacement';

// Sizes are in screen points.
export const HANDLE_RADII: Record<HandleMarker['type'], number> = {
  vertex: 10,
  midpoint: 6,
  rotation: 13,
  size: 8,
  bay: 13,
  bend: 13,
};
export const VERTEX_RADIUS = 6;

/** Returns the areas that the opaque marks of `preview` cover: its `placedLabels`, handles, vertices and cursor. */
export function getCoveredBounds(
  { handles = [], vertices = [], snap }: ToolPreview,
  placedLabels: PlacedLabel[],
  metersPerPoint: number,
): Bounds[] {
  const getMarkBounds = (center: Point, radius: number): Bounds =>
    expandBounds(getBounds([center]), radius * metersPerPoint);
  return [
    ...placedLabels.map(({ bounds }) => bounds),
    ...handles.map(({ type, position }) => getMarkBounds(position, HANDLE_RADII[type])),
    ...vertices.map((vertex) => getMarkBounds(vertex, VERTEX_RADIUS)),
    ...(snap ? [getMarkBounds(snap.point, HANDLE_RADII.vertex)] : []),
  ];
}

const getPlanTexts = memoizeByReference((primitives: Primitive[]) =>
  primitives
    .map((primitive) => (primitive.type === 'dimension' ? getDimensionText(primitive) : primitive))
    .filter((primitive) => primitive.type === 'text')
    .filter(({ layer }) => layer !== 'notes')
    .map((text) => ({ text, bounds: getTextBounds(text), roomId: text.layer === 'rooms' && text.elementId })),
);

/**
 * Returns the texts of the plan's `primitives` under `coveredBounds`. A room's label counts as a whole. Notes are
 * excluded, because their frames stay visible.
 */
export function findCoveredTexts(primitives: Primitive[], coveredBounds: Bounds[]): TextPrimitive[] {
  if (coveredBounds.length === 0) return [];
  const planTexts = getPlanTexts(primitives);
  const extent = mergeBounds(coveredBounds);
  const hits = planTexts.filter(
    ({ bounds }) =>
      doBoundsIntersect(bounds, extent) &&
      coveredBounds.some((covered) => doBoundsIntersect(bounds, covered)),
  );
  const hitKeys = new Set(hits.map(({ text, roomId }) => roomId || text));
  return planTexts.filter(({ text, roomId }) => hitKeys.has(roomId || text)).map(({ text }) => text);
}
