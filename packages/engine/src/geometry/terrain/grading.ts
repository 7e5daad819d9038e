import { doBoundsIntersect, expandBounds, getBounds, isPointInBounds } from '../../foundation/math/bounds';
import { intersectShapes, offsetShapes, subtractShapes } from '../../foundation/math/clipping';
import { createDistanceField } from '../../foundation/math/distanceField';
import { getIntervalLength } from '../../foundation/math/interval';
import type { Bounds, Point, Region } from '../../foundation/math/point';
import { createPointLookup } from '../../foundation/math/pointLookup';
import { getPolygonDistance } from '../../foundation/math/polygon';
import { clampValue, sumBy, TOLERANCE } from '../../foundation/math/scalar';
import { getBankProfile, getBankWidth, MIN_BANK_WIDTH } from './banks';
import type { HeightField, Relief } from './relief';
import { getNaturalHeightField } from './reliefs';
import type { TerrainSite } from './terrainSite';

/** An area around a building or pool in which the ground is kept between two elevations. */
export interface GradingPad {
  polygon: Point[];
  minElevation: number;
  maxElevation: number;
  /** Returns the distance from `polygon`. */
  getDistance: (point: Point) => number;
  minBankWidth: number;
  maxBankWidth: number;
  /** Contains the polygon, its level apron and its bank. */
  bounds: Bounds;
}

/** Width of the level strip between a pad's polygon and its bank. */
const APRON_WIDTH = 1.5;
/** Around a slope with a datum, banks are at least this wide, so that a path can cross a low one. */
const GENTLE_BANK_WIDTH = 4;
const BANK_NARROWING_PASS_COUNT = 5;

function applyPad(
  height: number,
  { getDistance, minElevation, maxElevation, minBankWidth, bounds }: GradingPad,
  point: Point,
): number {
  if ((height >= minElevation && height <= maxElevation) || !isPointInBounds(point, bounds)) return height;
  const padHeight = clampValue(height, minElevation, maxElevation);
  const excessHeight = height - padHeight;
  const bankDistance = getDistance(point) - APRON_WIDTH;
  return padHeight + excessHeight * getBankProfile(bankDistance / getBankWidth(excessHeight, minBankWidth));
}

function createGrader(pads: GradingPad[]): (naturalHeight: number, point: Point) => number {
  const findPadsNear = createPointLookup(pads, (pad) => pad.bounds);
  return (naturalHeight, point) => {
    const nearbyPads = findPadsNear(point);
    let height = naturalHeight;
    for (let index = 0; index < nearbyPads.length; index++)
      height = applyPad(height, nearbyPads[index], point);
    return height;
  };
}

/** Returns the height of the ground after grading and before cuts. */
export function createGradedHeightField(reliefs: Relief[], pads: GradingPad[]): HeightField {
  const [getNaturalHeight, gradeHeight] = [getNaturalHeightField(reliefs), createGrader(pads)];
  return (point) => gradeHeight(getNaturalHeight(point), point);
}

/** Returns the height that grading adds to the ground, which is negative where it cuts. */
export function createGradingChangeField(reliefs: Relief[], pads: GradingPad[]): HeightField {
  const [getNaturalHeight, gradeHeight] = [getNaturalHeightField(reliefs), createGrader(pads)];
  return (point) => {
    const naturalHeight = getNaturalHeight(point);
    return gradeHeight(naturalHeight, point) - naturalHeight;
  };
}

/** Returns no pad where the ground is flat anyway. */
function createPads(
  reliefs: Relief[],
  limits: Pick<GradingPad, 'polygon' | 'minElevation' | 'maxElevation'>,
): GradingPad[] {
  const minBankWidth = reliefs.some(({ feature }) => feature.datum) ? GENTLE_BANK_WIDTH : MIN_BANK_WIDTH;
  const apronBounds = expandBounds(getBounds(limits.polygon), APRON_WIDTH);
  const nearbyReliefs = reliefs.filter(({ grid, heightRange }) =>
    doBoundsIntersect(
      grid.bounds,
      expandBounds(apronBounds, getBankWidth(getIntervalLength(heightRange), minBankWidth)),
    ),
  );
  const padHeight = Math.abs(clampValue(0, limits.minElevation, limits.maxElevation));
  if (nearbyReliefs.length === 0 && padHeight === 0) return [];
  let maxBankWidth = getBankWidth(
    padHeight + sumBy(nearbyReliefs, ({ heightRange }) => getIntervalLength(heightRange)),
    minBankWidth,
  );
  // Only the ground within the bank decides its width, so each pass can narrow it.
  for (let passIndex = 0; passIndex < BANK_NARROWING_PASS_COUNT; passIndex++) {
    const bounds = expandBounds(apronBounds, maxBankWidth);
    const maxHeight = sumBy(nearbyReliefs, ({ getMaxHeight }) => getMaxHeight(bounds));
    maxBankWidth = Math.min(maxBankWidth, getBankWidth(padHeight + maxHeight, minBankWidth));
  }
  return [
    {
      ...limits,
      getDistance: createDistanceField(limits.polygon),
      minBankWidth,
      maxBankWidth,
      bounds: expandBounds(apronBounds, maxBankWidth),
    },
  ];
}

function doPolygonsTouch(a: Point[], b: Point[]): boolean {
  return (
    doBoundsIntersect(expandBounds(getBounds(a), TOLERANCE), getBounds(b)) &&
    (a.some((point) => getPolygonDistance(point, b) < TOLERANCE) ||
      intersectShapes(offsetShapes([a], TOLERANCE), [b]).length > 0)
  );
}

/**
 * Beside a building the ground lies between its lowest floor and its ground floor, so a falling site
 * exposes a basement. Around a pool it is level with the ground at the pool's center.
 */
export function createGradingPads(reliefs: Relief[], site: TerrainSite): GradingPad[] {
  if (reliefs.length === 0) return [];
  // Overlapping banks depend on the order of their pads, so the order must not change when the site rotates.
  const origin = reliefs[0].feature.polygon[0];
  const foundations = [...site.foundations].sort(
    (a, b) =>
      a.elevation - b.elevation ||
      getPolygonDistance(origin, a.region.polygon) - getPolygonDistance(origin, b.region.polygon),
  );
  const buildingPads = foundations.flatMap(({ region: { polygon }, elevation }) => {
    const lowestFoundation = foundations.find(({ region }) => doPolygonsTouch(polygon, region.polygon));
    return createPads(reliefs, {
      polygon,
      minElevation: Math.min(lowestFoundation?.elevation ?? elevation, 0),
      maxElevation: Math.max(elevation, site.groundFloorElevation),
    });
  });
  const getGradedHeight = createGradedHeightField(reliefs, buildingPads);
  const pitPads = site.pits.flatMap(({ polygon, center }) => {
    const elevation = getGradedHeight(center);
    return createPads(reliefs, { polygon, minElevation: elevation, maxElevation: elevation });
  });
  return [...buildingPads, ...pitPads];
}

/**
 * Divides the ground that `pads` can change into the pads with their aprons, and rings around them. Each ring is
 * wider than the last, because only a wide and therefore smooth bank reaches far from its pad.
 */
export function getGradingZones(pads: GradingPad[]): Region[][] {
  const polygons = pads.map(({ polygon }) => polygon);
  const maxBankWidth = Math.max(...pads.map((pad) => pad.maxBankWidth));
  const distances = [0];
  for (let distance = 0; distance < maxBankWidth; distances.push(distance))
    distance = 2 * distance + MIN_BANK_WIDTH;
  return distances
    .map((distance) => offsetShapes(polygons, APRON_WIDTH + distance))
    .map((area, index, areas) => (index === 0 ? area : subtractShapes(area, areas[index - 1])));
}
