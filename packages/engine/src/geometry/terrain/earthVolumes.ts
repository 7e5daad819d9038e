import type { Point, Region } from '../../foundation/math/point';
import { getPolygonArea, getRegionArea } from '../../foundation/math/polygon';
import { visitQuadraturePoints, type QuadratureGrid } from '../../foundation/math/quadrature';
import { clampValue, sumBy } from '../../foundation/math/scalar';
import { getOutlineAxis } from './featureAxis';
import type { HeightField, Relief } from './relief';

/** Volumes in m³. */
export interface EarthVolumes {
  cutVolume: number;
  fillVolume: number;
}

interface Estimate extends EarthVolumes {
  sampleCount: number;
}

const MIN_SAMPLE_COUNT = 13;
/** An estimate from this many samples is not refined. */
const MAX_SAMPLE_COUNT = 6000;
/** The number of samples that an area as large as the smallest slope or mound receives at least. */
const MIN_RELIEF_SAMPLE_COUNT = 7;
/** Halving the sample spacing must change each volume by less than these. */
const RELATIVE_TOLERANCE = 0.004;
const VOLUME_TOLERANCE = 0.002;

function sampleZone(zone: Region[], grid: QuadratureGrid, getHeightChange: HeightField): Estimate {
  const estimate = { cutVolume: 0, fillVolume: 0, sampleCount: 0 };
  visitQuadraturePoints(zone, grid, (point, area) => {
    const volume = area * getHeightChange(point);
    if (volume < 0) estimate.cutVolume -= volume;
    else estimate.fillVolume += volume;
    estimate.sampleCount++;
  });
  return estimate;
}

function hasChanged(coarse: EarthVolumes, fine: EarthVolumes, otherVolumes: EarthVolumes): boolean {
  return (['cutVolume', 'fillVolume'] as const).some(
    (key) =>
      Math.abs(fine[key] - coarse[key]) >
      VOLUME_TOLERANCE + RELATIVE_TOLERANCE * (fine[key] + otherVolumes[key]),
  );
}

/**
 * Integrates `getHeightChange` over the disjoint `zones`, refining each until it converges. The samples are aligned
 * with the first of `reliefs`, so the result does not depend on the position or rotation of the site.
 */
export function integrateVolumes(
  zones: Region[][],
  reliefs: Relief[],
  getHeightChange: HeightField,
): EarthVolumes {
  const polygons = reliefs.map(({ feature }) => feature.polygon);
  const axis: Point = polygons.length > 0 ? getOutlineAxis(polygons[0]) : [1, 0];
  const maxSampleArea = Math.min(...polygons.map(getPolygonArea)) / MIN_RELIEF_SAMPLE_COUNT;
  const total = { cutVolume: 0, fillVolume: 0 };
  for (const zone of zones) {
    const area = sumBy(zone, getRegionArea);
    const sampleCount = clampValue(area / maxSampleArea, MIN_SAMPLE_COUNT, MAX_SAMPLE_COUNT);
    const grid = { axis, maxSpacing: Math.sqrt(area / sampleCount), refinementLevel: 0 };
    let estimate = sampleZone(zone, grid, getHeightChange);
    for (let refinementLevel = 1; estimate.sampleCount < MAX_SAMPLE_COUNT; refinementLevel++) {
      const coarseEstimate = estimate;
      estimate = sampleZone(zone, { ...grid, refinementLevel }, getHeightChange);
      if (!hasChanged(coarseEstimate, estimate, total)) break;
    }
    total.cutVolume += estimate.cutVolume;
    total.fillVolume += estimate.fillVolume;
  }
  return total;
}
