import { sumBy } from '@atrio/engine';

import type { Stage } from '../math/stage';
import { getWeightedQuantile } from '../math/statistics';
import type { Strip } from '../math/strip';
import type { DetectedOpening } from '../openings/detectedOpening';
import { findComponents, getExtent } from '../raster/components';
import { createRaster, fillRuns, getPixel, type Mask, type Raster } from '../raster/raster';
import { getStripPixel, rasterizeStrips } from '../raster/stripPixels';
import { CONTACT_DISTANCE } from './mergeStrips';

/** The building that a picture shows if its walls are drawn in one particular style. */
export interface Building {
  /** Pieces of wall, including those that span the openings. */
  pieces: Strip[];
  openings: DetectedOpening[];
  rooms: Mask;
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
  const [, ...enclosures] = yield* findComponents(mask, 0);
  const largeEnclosures = enclosures.filter(({ area }) => area >= MIN_ROOM_AREA * pixelsPerMeter ** 2);
  const rooms = createRaster(mask);
  for (const { runs } of largeEnclosures) fillRuns(rooms, runs);
  for (const group of yield* findComponents(mask)) {
    const touchesRoom = group.runs.some(({ row, end }) => getPixel(rooms, end, row));
    if (!touchesRoom || getExtent(group) < MIN_GROUP_EXTENT * pixelsPerMeter) fillRuns(mask, group.runs, 0);
  }
  for (const { runs } of enclosures) fillRuns(rooms, runs);
  const isKept = (strip: Strip): boolean => getStripPixel(mask, strip, strip.length / 2, 0) === 1;
  return {
    pieces: pieces.filter(isKept),
    openings: openings.filter(isKept),
    rooms,
    roomArea: sumBy(largeEnclosures, ({ area }) => area),
    pixelsPerMeter,
  };
}

const MIN_CLEAR_DOOR_SCORE = 2.5;
/** In pixels. Smaller arcs match letters and textures by chance. */
const MIN_CLEAR_DOOR_WIDTH = 22;
/** In pixels. Thinner main walls are more likely single lines of another wall style. */
const MIN_USUAL_THICKNESS = 7;
const CONCLUSIVE_DOOR_COUNT = 2;
const CONCLUSIVE_REGULARITY = 0.55;
const MIN_REGULARITY = 0.4;
/** Relative to the side of a square with the area of all rooms. */
const MIN_LONG_WALL_RATIO = 0.13;
const MIN_LONG_WALL_ASPECT_RATIO = 4;
const MIN_ROOM_AREA_FRACTION = 0.03;

function countClearDoors({ openings }: Building): number {
  return openings.filter(
    ({ symbol, length }) => symbol && symbol.score >= MIN_CLEAR_DOOR_SCORE && length >= MIN_CLEAR_DOOR_WIDTH,
  ).length;
}

function getMainThickness({ pieces }: Building): number {
  return getWeightedQuantile(
    pieces.map(({ length, thickness }) => ({ value: thickness, weight: length })),
    0.7,
  );
}

/** Returns the fraction of the wall length that is in long straight walls. Misread furniture and textures have few. */
function getRegularity({ pieces, roomArea }: Building): number {
  const minLength = MIN_LONG_WALL_RATIO * Math.sqrt(roomArea);
  const longPieces = pieces.filter(
    ({ length, thickness }) => length >= Math.max(minLength, MIN_LONG_WALL_ASPECT_RATIO * thickness),
  );
  return sumBy(longPieces, ({ length }) => length) / sumBy(pieces, ({ length }) => length);
}

/** Returns how well `building` explains its picture, or 0 if it does not resemble a floor plan. */
export function scoreBuilding(building: Building): number {
  const { pieces, openings, rooms, roomArea } = building;
  const isPlan =
    openings.length > 0 &&
    roomArea >= MIN_ROOM_AREA_FRACTION * rooms.data.length &&
    roomArea >= sumBy(pieces, ({ length, thickness }) => length * thickness) &&
    getRegularity(building) >= MIN_REGULARITY;
  if (!isPlan) return 0;
  return (
    roomArea *
    (3 + countClearDoors(building)) *
    getRegularity(building) ** 2 *
    Math.min(1, getMainThickness(building) / MIN_USUAL_THICKNESS) ** 2
  );
}

/** Returns true if no other wall style needs to be tried. */
export function isConclusive(building: Building): boolean {
  return (
    countClearDoors(building) >= CONCLUSIVE_DOOR_COUNT &&
    getMainThickness(building) >= MIN_USUAL_THICKNESS &&
    getRegularity(building) >= CONCLUSIVE_REGULARITY
  );
}
