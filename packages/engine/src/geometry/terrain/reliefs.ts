import { memoizeByReference } from '../../foundation/caches/referenceCache';
import { expandBounds, getBounds, isPointInBounds } from '../../foundation/math/bounds';
import { createDistanceField } from '../../foundation/math/distanceField';
import type { Point } from '../../foundation/math/point';
import { createPointLookup } from '../../foundation/math/pointLookup';
import { getPolygonEdges, isPointInPolygon } from '../../foundation/math/polygon';
import { clampValue, interpolateValue, TOLERANCE } from '../../foundation/math/scalar';
import { getSegmentDistance } from '../../foundation/math/segment';
import { getVectorAngle, rotatePoint } from '../../foundation/math/vector';
import type { TerrainFeature } from '../../model/schemas/terrainFeatureSchema';
import { createFeatureAxis, getDownhillVector, getOutlineAxis } from './featureAxis';
import { createSampleGrid, getGridPoints, type SampleGrid } from './sampleGrid';
import { TERRAIN_KIND_TRAITS } from './terrainKinds';

export type HeightField = (point: Point) => number;

/** The continuous height that a slope or mound adds to the ground. It is 0 outside `grid.bounds`. */
export interface Relief {
  feature: TerrainFeature;
  grid: SampleGrid;
  getHeight: HeightField;
}

/** Plan width of an earth bank for each meter of its height. */
const BANK_RUN_RATIO = 2.5;
const MIN_BANK_WIDTH = 1.5;

export function getBankWidth(height: number): number {
  return Math.max(MIN_BANK_WIDTH, BANK_RUN_RATIO * Math.abs(height));
}

/** Returns the S-shaped profile of a bank, from 0 at a `ratio` of 0 to 1 at a `ratio` of 1. */
export function getBankProfile(ratio: number): number {
  const clampedRatio = clampValue(ratio, 0, 1);
  return clampedRatio * clampedRatio * (3 - 2 * clampedRatio);
}

/** A slope is one plane inside its polygon, with a bank that returns to the surrounding ground outside it. */
function createSlopeRelief(feature: TerrainFeature): Relief {
  const { polygon, depthOrHeight: height } = feature;
  const { getDescentRatio } = createFeatureAxis(polygon, getDownhillVector(feature));
  const getDistance = createDistanceField(polygon);
  const bankWidth = getBankWidth(height);
  const [topHeight, bottomHeight] = [Math.max(height, 0), Math.min(height, 0)];
  return {
    feature,
    grid: createSampleGrid(expandBounds(getBounds(polygon), bankWidth)),
    getHeight: (point) =>
      interpolateValue(topHeight, bottomHeight, clampValue(getDescentRatio(point), 0, 1)) *
      getBankProfile(1 - getDistance(point) / bankWidth),
  };
}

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
