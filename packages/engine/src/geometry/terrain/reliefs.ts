import { memoizeByReference } from '../../foundation/caches/referenceCache';
import { getBounds, isPointInBounds } from '../../foundation/math/bounds';
import { getValueRange } from '../../foundation/math/interval';
import type { Point } from '../../foundation/math/point';
import { createPointLookup } from '../../foundation/math/pointLookup';
import { getPolygonEdges, isPointInPolygon } from '../../foundation/math/polygon';
import { TOLERANCE } from '../../foundation/math/scalar';
import { getSegmentDistance } from '../../foundation/math/segment';
import { getVectorAngle, rotatePoint } from '../../foundation/math/vector';
import type { TerrainFeature } from '../../model/schemas/terrainFeatureSchema';
import { getOutlineAxis } from './featureAxis';
import type { HeightField, Relief } from './relief';
import { createSampleGrid, getGridPoints } from './sampleGrid';
import { createSlopeRelief } from './slopeRelief';
import { TERRAIN_KIND_TRAITS } from './terrainKinds';

/** Returns points that cover `polygon` and rotate with it. */
function getAlignedGridPoints(polygon: Point[]): Point[] {
  const degrees = getVectorAngle(getOutlineAxis(polygon));
  const grid = createSampleGrid(getBounds(polygon.map((point) => rotatePoint(point, -degrees))));
  return getGridPoints(grid).map((point) => rotatePoint(point, degrees));
}

function createMoundRelief(feature: TerrainFeature): Relief {
  const { polygon, depthOrHeight: height } = feature;
  const edges = getPolygonEdges(polygon);
  // Unlike the distance to the nearest edge, this blend of all edge distances has no creases.
  const getSmoothDistance = (point: Point): number =>
    isPointInPolygon(point, polygon)
      ? 1 / edges.reduce((sum, edge) => sum + 1 / getSegmentDistance(point, edge[0], edge[1]), 0)
      : 0;
  const peakDistance = getAlignedGridPoints(polygon).reduce(
    (distance, point) => Math.max(distance, getSmoothDistance(point)),
    TOLERANCE,
  );
  return {
    feature,
    grid: createSampleGrid(getBounds(polygon)),
    // The cube flattens the foot of the mound into the lawn.
    getHeight: (point) => height * Math.min(getSmoothDistance(point) / peakDistance, 1) ** 3,
    heightRange: getValueRange([0, height]),
    getMaxHeight: () => Math.abs(height),
  };
}

function createReliefs(features: TerrainFeature[]): Relief[] {
  return features
    .filter((feature) => !TERRAIN_KIND_TRAITS[feature.kind].isCut)
    .map((feature) => (feature.kind === 'slope' ? createSlopeRelief(feature) : createMoundRelief(feature)));
}

export const getReliefs = memoizeByReference(createReliefs);

/** Returns the height of the ground before grading and cuts. */
export const getNaturalHeightField = memoizeByReference((reliefs: Relief[]): HeightField => {
  const findReliefsNear = createPointLookup(reliefs, (relief) => relief.grid.bounds);
  return (point) =>
    findReliefsNear(point).reduce(
      (height, relief) =>
        isPointInBounds(point, relief.grid.bounds) ? height + relief.getHeight(point) : height,
      0,
    );
});
