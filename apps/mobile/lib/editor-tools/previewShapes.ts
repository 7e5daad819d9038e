import type { LineWeight, Primitive } from '@atrio/drawing';
import {
  type DisplayFormat,
  formatAngle,
  formatLength,
  getDirection,
  getDistance,
  getLeftNormal,
  getVectorAngle,
  interpolatePoint,
  normalizeDegrees,
  type Point,
  scaleVector,
  subtractVectors,
  TOLERANCE,
} from '@atrio/engine';

import type { PreviewLabel } from './editorTool';

/** Returns a closed outline with a translucent fill. */
export function createOutlinePreview(points: Point[], holes?: Point[][]): Primitive {
  return { type: 'polygon', layer: 'annotations', points, holes, lineWeight: 'heavy', fill: 'background' };
}

export function createLinePreview(points: Point[], lineWeight: LineWeight = 'heavy'): Primitive {
  return { type: 'polyline', layer: 'annotations', points, lineWeight };
}

/** Returns the length of a segment as a label above it, or to its left if it is vertical. */
export function createLengthLabel(start: Point, end: Point, displayFormat: DisplayFormat): PreviewLabel {
  const normal = getLeftNormal(getDirection(start, end));
  const isReversed = Math.abs(normal[1]) < TOLERANCE ? normal[0] > 0 : normal[1] < 0;
  return {
    text: formatLength(getDistance(start, end), displayFormat),
    position: interpolatePoint(start, end, 0.5),
    direction: isReversed ? scaleVector(normal, -1) : normal,
  };
}

/** Returns the length label of a segment, followed by its angle from plan +x. */
export function createPolarLabel(start: Point, end: Point, displayFormat: DisplayFormat): PreviewLabel {
  const label = createLengthLabel(start, end, displayFormat);
  const angle = normalizeDegrees(getVectorAngle(subtractVectors(end, start)));
  return { ...label, text: `${label.text} · ${formatAngle(angle, displayFormat.language)}` };
}
