import {
  doBoundsIntersect,
  expandBounds,
  getBounds,
  getBoundsCenter,
  isPointInBounds,
} from '../../foundation/math/bounds';
import type { Bounds, Point } from '../../foundation/math/point';
import { createPointLookup } from '../../foundation/math/pointLookup';
import { getPolygonDistance } from '../../foundation/math/polygon';
import { clampValue, sumBy } from '../../foundation/math/scalar';
import {
  getBankProfile,
  getBankWidth,
  getNaturalHeightField,
  type HeightField,
  type Relief,
} from './reliefs';
import type { TerrainSite } from './terrainSite';

/** An area around a building or pool in which the ground is kept between two elevations. */
export interface GradingPad {
  polygon: Point[];
  minElevation: number;
  maxElevation: number;
  /** Contains the polygon, its level apron and its bank. */
  bounds: Bounds;
}

/** Width of the level strip between a pad's polygon and its bank. */
const APRON_WIDTH = 1.5;

function applyPad(
  height: number,
  { polygon, minElevation, maxElevation, bounds }: GradingPad,
  point: Point,
): number {
  if ((height >= minElevation && height <= maxElevation) || !isPointInBounds(point, bounds)) return height;
  const padHeight = clampValue(height, minElevation, maxElevation);
  const excessHeight = height - padHeight;
  const bankDistance = getPolygonDistance(point, polygon) - APRON_WIDTH;
  return padHeight + excessHeight * getBankProfile(bankDistance / getBankWidth(excessHeight));
}

/** Returns the height of the ground after grading and before cuts. */
export function createGradedHeightField(reliefs: Relief[], pads: GradingPad[]): HeightField {
  const getNaturalHeight = getNaturalHeightField(reliefs);
  const findPadsNear = createPointLookup(pads, (pad) => pad.bounds);
  return (point) =>
    findPadsNear(point).reduce((height, pad) => applyPad(height, pad, point), getNaturalHeight(point));
}

/** Returns no pad where the ground is flat anyway. */
function createPads(reliefs: Relief[], limits: Omit<GradingPad, 'bounds'>): GradingPad[] {
  const apronBounds = expandBounds(getBounds(limits.polygon), APRON_WIDTH);
  const nearbyReliefs = reliefs.filter(({ grid, feature }) =>
    doBoundsIntersect(grid.bounds, expandBounds(apronBounds, getBankWidth(feature.depthOrHeight))),
  );
  if (nearbyReliefs.length === 0) return [];
  const maxBankHeight = sumBy(nearbyReliefs, ({ feature }) => Math.abs(feature.depthOrHeight));
  return [{ ...limits, bounds: expandBounds(apronBounds, getBankWidth(maxBankHeight)) }];
}

/**
 * Beside a building the ground lies between its lowest floor and its ground floor, so a falling site
 * exposes a basement. Around a pool it is level with the ground at the pool's center.
 */
export function createGradingPads(reliefs: Relief[], site: TerrainSite): GradingPad[] {
  if (reliefs.length === 0) return [];
  const buildingPads = site.foundations.flatMap(({ region: { polygon }, elevation }) => {
    const bounds = getBounds(polygon);
    const lowestFoundation = site.foundations.find(({ region }) =>
      doBoundsIntersect(bounds, getBounds(region.polygon)),
    );
    return createPads(reliefs, {
      polygon,
      minElevation: Math.min(lowestFoundation?.elevation ?? elevation, 0),
      maxElevation: Math.max(elevation, site.groundFloorElevation),
    });
  });
  const getGradedHeight = createGradedHeightField(reliefs, buildingPads);
  const pitPads = site.pits.flatMap(({ polygon }) => {
    const elevation = getGradedHeight(getBoundsCenter(getBounds(polygon)));
    return createPads(reliefs, { polygon, minElevation: elevation, maxElevation: elevation });
  });
  return [...buildingPads, ...pitPads];
}
