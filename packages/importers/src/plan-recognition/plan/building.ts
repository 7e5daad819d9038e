import { flatMapInSteps, sumBy } from '@atrio/engine';

import type { Stage } from '../math/stage';
import type { Strip } from '../math/strip';
import type { DetectedOpening } from '../openings/detectedOpening';
import { findComponents, getExtent } from '../raster/components';
import { createRaster, fillRuns, getPixel, type Mask, type Raster } from '../raster/raster';
import { countCoveredSides, getStripPixel, rasterizeStrips } from '../raster/stripPixels';
import { CONTACT_DISTANCE } from './mergeStrips';

/** The building that a picture shows if its walls are drawn in one particular style. */
export interface Building {
  /** Pieces of wall, including those that span the openings. */
  pieces: Strip[];
  openings: DetectedOpening[];
  exterior: Mask;
  /** In square pixels. */
  roomArea: number;
  pixelsPerMeter: number;
}

/** In square meters. */
const MIN_ROOM_AREA = 2;
/** In meters. */
const MIN_GROUP_EXTENT = 1.2;

/** Keeps the connected groups of `pieces` that bound a room or stand in one, unlike a compass or a title. */
export function* isolateBuilding(
  pieces: Strip[],
  openings: DetectedOpening[],
  raster: Raster,
  pixelsPerMeter: number,
): Stage<Building> {
  const mask = yield* rasterizeStrips(raster, pieces, CONTACT_DISTANCE / 2);
  const [background, ...enclosures] = yield* findComponents(mask, 0);
  const largeEnclosures = enclosures.filter(({ area }) => area >= MIN_ROOM_AREA * pixelsPerMeter ** 2);
  const rooms = createRaster(mask);
  for (const { runs } of largeEnclosures) fillRuns(rooms, runs);
  for (const group of yield* findComponents(mask)) {
    const touchesRoom = group.runs.some(({ row, end }) => getPixel(rooms, end, row));
    if (!touchesRoom || getExtent(group) < MIN_GROUP_EXTENT * pixelsPerMeter) fillRuns(mask, group.runs, 0);
  }
  const exterior = createRaster(mask);
  fillRuns(exterior, background.runs);
  const isKept = (strip: Strip): boolean => getStripPixel(mask, strip, strip.length / 2, 0) === 1;
  return {
    pieces: pieces.filter(isKept),
    openings: openings.filter(isKept),
    exterior,
    roomArea: sumBy(largeEnclosures, ({ area }) => area),
    pixelsPerMeter,
  };
}

export function isInFacade(strip: Strip, { exterior }: Building): boolean {
  return countCoveredSides(exterior, strip, 2 * CONTACT_DISTANCE) === 1;
}

export function filterFacades(strips: Strip[], building: Building): Stage<Strip[]> {
  return flatMapInSteps(strips, (strip) => (isInFacade(strip, building) ? [strip] : []));
}
