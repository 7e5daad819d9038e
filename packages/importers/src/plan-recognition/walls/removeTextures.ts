import { flatMapInSteps } from '@atrio/engine';

import type { Stage } from '../math/stage';
import { getQuantile, getWeightedQuantile } from '../math/statistics';
import type { Strip } from '../math/strip';
import type { Raster } from '../raster/raster';
import { getStripPixel } from '../raster/stripPixels';

const SAMPLE_SPACING = 2;
/** A wall's roughness is at most this multiple of the typical one, plus a margin for noise. */
const MAX_ROUGHNESS_RATIO = 2;
const ROUGHNESS_MARGIN = 14;
const DENSITY_MARGIN = 25;
/** Fractions of the length and of the thickness of a strip. */
const SAMPLE_POSITIONS = [0.2, 0.35, 0.5, 0.65, 0.8];

/** Returns the median change of density between samples along the center line of `strip`. */
function measureRoughness(ink: Raster, strip: Strip): number {
  const changes = [0];
  for (let along = SAMPLE_SPACING; along + 2 * SAMPLE_SPACING <= strip.length; along += SAMPLE_SPACING) {
    changes.push(
      Math.abs(getStripPixel(ink, strip, along, 0) - getStripPixel(ink, strip, along + SAMPLE_SPACING, 0)),
    );
  }
  return getQuantile(changes, 0.5);
}

function measureDensity(ink: Raster, strip: Strip): number {
  const densities = SAMPLE_POSITIONS.flatMap((along) =>
    SAMPLE_POSITIONS.map((across) =>
      getStripPixel(ink, strip, along * strip.length, (across - 0.5) * strip.thickness),
    ),
  );
  return getQuantile(densities, 0.5);
}

/** Removes the `strips` that are rougher or darker than the others: dense details of furniture, and words. */
export function* removeTextures(strips: Strip[], ink: Raster): Stage<Strip[]> {
  const fills = yield* flatMapInSteps(strips, (strip) => [
    { strip, roughness: measureRoughness(ink, strip), density: measureDensity(ink, strip) },
  ]);
  const getTypicalValue = (field: 'roughness' | 'density', fraction: number): number =>
    getWeightedQuantile(
      fills.map((fill) => ({ value: fill[field], weight: fill.strip.length })),
      fraction,
    );
  const typicalRoughness = getTypicalValue('roughness', 0.5);
  const maxRoughness = MAX_ROUGHNESS_RATIO * typicalRoughness + ROUGHNESS_MARGIN;
  const maxDensity = getTypicalValue('density', 0.75) + typicalRoughness + DENSITY_MARGIN;
  return fills
    .filter(({ roughness, density }) => roughness <= maxRoughness && density <= maxDensity)
    .map(({ strip }) => strip);
}
