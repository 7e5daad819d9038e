import { memoizeByReference } from '../../foundation/caches/referenceCache';
import { subtractShapes } from '../../foundation/math/clipping';
import type { Point, Region } from '../../foundation/math/point';
import { getPolygonEdges, getSignedArea } from '../../foundation/math/polygon';
import { getOutwardNormal, removeSlivers } from '../../foundation/math/regionEdges';
import type { Segment } from '../../foundation/math/segment';
import {
  getDistance,
  getUnitVector,
  getVectorAngle,
  offsetPoint,
  scaleVector,
} from '../../foundation/math/vector';
import type { Plot, PlotSide } from '../../model/schemas/plotSchema';

export interface PlotSideGeometry extends PlotSide {
  segment: Segment;
  length: number;
  /** Unit vector. */
  outward: Point;
}

const HALF_CIRCLE_SEGMENT_COUNT = 16;

export const getPlotSides = memoizeByReference(({ polygon, sides }: Plot): PlotSideGeometry[] => {
  const winding = getSignedArea(polygon) < 0 ? -1 : 1;
  return getPolygonEdges(polygon).map((segment, index) => ({
    ...sides[index],
    segment,
    length: getDistance(...segment),
    outward: scaleVector(getOutwardNormal(segment), winding),
  }));
});

/** Returns the outline of everything that is nearer to `side` than its setback. */
function createSetbackZone({ segment, setback }: PlotSideGeometry): Point[] {
  const leftAngle = getVectorAngle(getOutwardNormal(segment)) + 180;
  return segment.flatMap((center, endIndex) =>
    Array.from({ length: HALF_CIRCLE_SEGMENT_COUNT + 1 }, (_, index) =>
      offsetPoint(
        center,
        getUnitVector(leftAngle + 180 * (endIndex + index / HALF_CIRCLE_SEGMENT_COUNT)),
        setback,
      ),
    ),
  );
}

/** Returns the part of `plot` that its setbacks leave for buildings. */
export const getBuildableRegions = memoizeByReference((plot: Plot): Region[] => {
  const zones = getPlotSides(plot)
    .filter(({ setback }) => setback > 0)
    .map(createSetbackZone);
  return removeSlivers(subtractShapes([plot.polygon], zones));
});
