import {
  getBounds,
  getBoundsCorners,
  type Point,
  rotatePoint,
  roundPoint,
  type Segment,
  type TraceImage,
} from '@atrio/engine';
import type { TracingGuides } from '@atrio/importers';

/** Converts `guides` from fractions of the picture to plan coordinates. */
export function placeTracingGuides(
  guides: TracingGuides,
  { x, y, width, height, rotation }: TraceImage,
): TracingGuides {
  const placePoint = ([column, row]: Point): Point =>
    roundPoint(rotatePoint([x + (column - 0.5) * width, y + (0.5 - row) * height], rotation, [x, y]));
  return {
    wallLines: guides.wallLines.map(([start, end]): Segment => [placePoint(start), placePoint(end)]),
    textBounds: guides.textBounds.map((bounds) => getBounds(getBoundsCorners(bounds).map(placePoint))),
  };
}
