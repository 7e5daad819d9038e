import { expandBounds, getBounds, getBoundsCorners } from '../../foundation/math/bounds';
import { createDistanceField } from '../../foundation/math/distanceField';
import { getValueRange } from '../../foundation/math/interval';
import { clampValue, interpolateValue, TOLERANCE } from '../../foundation/math/scalar';
import type { SlopeDatum, TerrainFeature } from '../../model/schemas/terrainFeatureSchema';
import { getBankProfile, getBankWidth } from './banks';
import { createFeatureAxis, getDownhillVector } from './featureAxis';
import type { HeightField, Relief } from './relief';
import { createSampleGrid } from './sampleGrid';

/** The bank of natural land is this many times as wide as a graded bank of its height. */
const NATURAL_BANK_FACTOR = 2;
/** Beyond its top and its foot, a slope levels out within this fraction of the height of that edge. */
const ROUNDING_RATIO = 0.15;

/** Fades `getSurfaceHeight` to 0 within `bankWidth` of the outline of `feature`. */
function addBank(
  feature: TerrainFeature,
  bankWidth: number,
  getSurfaceHeight: HeightField,
): Pick<Relief, 'feature' | 'grid' | 'getHeight'> {
  const getDistance = createDistanceField(feature.polygon);
  return {
    feature,
    grid: createSampleGrid(expandBounds(getBounds(feature.polygon), bankWidth)),
    getHeight: (point) => getSurfaceHeight(point) * getBankProfile(1 - getDistance(point) / bankWidth),
  };
}

/** The foot is at level 0, or the top if the height is negative. */
function createEdgeLevelRelief(feature: TerrainFeature): Relief {
  const { polygon, depthOrHeight: height } = feature;
  const { getDescentRatio } = createFeatureAxis(polygon, getDownhillVector(feature));
  const heightRange = getValueRange([0, height]);
  const getSurfaceHeight: HeightField = (point) =>
    interpolateValue(heightRange.end, heightRange.start, clampValue(getDescentRatio(point), 0, 1));
  return {
    ...addBank(feature, getBankWidth(height), getSurfaceHeight),
    heightRange,
    getMaxHeight: () => Math.abs(height),
  };
}

/** The plane passes through `datum` and curves into its bank without a crease. */
function createDatumRelief(feature: TerrainFeature, datum: SlopeDatum): Relief {
  const fall = Math.abs(feature.depthOrHeight);
  const { length, getDescentRatio } = createFeatureAxis(feature.polygon, getDownhillVector(feature));
  const topHeight = datum.elevation + fall * clampValue(getDescentRatio(datum.position), 0, 1);
  const footHeight = topHeight - fall;
  const getSurfaceHeight: HeightField = (point) => {
    const planeHeight = topHeight - fall * getDescentRatio(point);
    const edgeHeight = clampValue(planeHeight, footHeight, topHeight);
    const maxExcess = ROUNDING_RATIO * Math.abs(edgeHeight) + TOLERANCE ** 2;
    return edgeHeight + maxExcess * Math.tanh((planeHeight - edgeHeight) / maxExcess);
  };
  // A bank of half the length is about as gentle as the slope.
  const bankWidth = Math.max(
    NATURAL_BANK_FACTOR * getBankWidth(Math.max(topHeight, -footHeight)),
    length / 2,
  );
  const relief = addBank(feature, bankWidth, getSurfaceHeight);
  return {
    ...relief,
    heightRange: getValueRange([0, ...getBoundsCorners(relief.grid.bounds).map(getSurfaceHeight)]),
    getMaxHeight: (bounds) => Math.max(...getBoundsCorners(bounds).map(getSurfaceHeight).map(Math.abs)),
  };
}

/** A slope is one plane inside its polygon, with a bank that returns to the surrounding ground outside it. */
export function createSlopeRelief(feature: TerrainFeature): Relief {
  return feature.datum ? createDatumRelief(feature, feature.datum) : createEdgeLevelRelief(feature);
}
