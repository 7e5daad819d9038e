import {
  findMinimum,
  flatMapInSteps,
  getClosestSegmentPoint,
  getDistance,
  getLeftNormal,
  type Point,
} from '@atrio/engine';

import type { Drawing } from '../ink/isolateDrawing';
import type { Stage } from '../math/stage';
import { createStrip, getStripPoint, snapDirection, type Strip } from '../math/strip';
import { findExterior } from '../raster/components';
import { splitAtCorners, traceContours } from '../raster/contours';
import { dilateMask, openMask } from '../raster/morphology';
import { fillRuns, forEachRow, getPixel, getRuns, type Mask, thresholdRaster } from '../raster/raster';
import { fillStrips, rasterizeStrips } from '../raster/stripPixels';
import type { DetectedOpening } from './detectedOpening';

const SEAL_MARGIN = 2;
/** In meters. */
const MIN_ROOM_WIDTH = 0.3;
const MIN_ROOM_PERIMETER = 6;
const GLAZING_THICKNESS = 0.16;
const MAX_SNAP_DISTANCE = 0.7;
const STRAIGHTNESS_TOLERANCE = 0.12;
/** A space with more of its perimeter in thin lines is a balcony or a terrace. */
const MAX_OPEN_FRACTION = 0.36;
const MAX_SNAP_SINE = 0.2;
const PROBE_DISTANCE = 3;

function isNearMask(mask: Mask, point: Point): boolean {
  const x = point[0];
  const y = point[1];
  return (
    getPixel(mask, x - PROBE_DISTANCE, y - PROBE_DISTANCE) +
      getPixel(mask, x + PROBE_DISTANCE, y - PROBE_DISTANCE) +
      getPixel(mask, x - PROBE_DISTANCE, y + PROBE_DISTANCE) +
      getPixel(mask, x + PROBE_DISTANCE, y + PROBE_DISTANCE) >
    0
  );
}

/** Returns the parts of the closed `contour` that run along `exterior`. */
function findOpenPaths(contour: Point[], exterior: Mask): Point[][] {
  const paths: Point[][] = [[]];
  const startIndex = Math.max(
    0,
    contour.findIndex((point) => !isNearMask(exterior, point)),
  );
  for (const point of [...contour.slice(startIndex), ...contour.slice(1, startIndex)]) {
    const path = paths[paths.length - 1];
    if (isNearMask(exterior, point)) path.push(point);
    else if (path.length > 0) paths.push([]);
  }
  return paths.filter((path) => path.length > 1);
}

/** Returns the pixels outside all `strips` and all lines, however faint. */
function* findBlankExterior(strips: Strip[], { linework, thinLines }: Drawing): Stage<Mask> {
  const lines = yield* thresholdRaster(thinLines, 1);
  yield* forEachRow(lines.height, (row) => fillRuns(lines, getRuns(linework, row)));
  const barriers = yield* dilateMask(lines, 1);
  yield* fillStrips(barriers, strips, SEAL_MARGIN);
  return yield* findExterior(barriers);
}

/** Returns the nearest point on the center lines of `strips` within `maxDistance`, or else `point`. */
function snapToStrips(point: Point, strips: Strip[], maxDistance: number): Point {
  const targets = strips.map((strip) =>
    getClosestSegmentPoint(
      point,
      getStripPoint(strip, strip.thickness / 2),
      getStripPoint(strip, strip.length - strip.thickness / 2),
    ),
  );
  return findMinimum(targets, (target) => getDistance(target, point), maxDistance) ?? point;
}

/** Returns connected strips that run inside `path`, from one of `strips` to another. */
function createGlazing(path: Point[], strips: Strip[], pixelsPerMeter: number): DetectedOpening[] {
  const thickness = GLAZING_THICKNESS * pixelsPerMeter;
  const [first, last] = [path[0], path[path.length - 1]].map((point) =>
    snapToStrips(point, strips, MAX_SNAP_DISTANCE * pixelsPerMeter),
  );
  const corners = splitAtCorners(path, STRAIGHTNESS_TOLERANCE * pixelsPerMeter)
    .slice(1)
    .map((side) => getStripPoint(createStrip(side[0], side[side.length - 1], 0), 0, -thickness / 2))
    .filter((corner) => [first, last].every((end) => getDistance(corner, end) > 2 * thickness));
  const vertices = [first, ...corners, last];
  const directions = [...strips]
    .sort((a, b) => b.length - a.length)
    .flatMap(({ direction }) => [direction, getLeftNormal(direction)]);
  return vertices
    .slice(1)
    .map((end, index) => createStrip(vertices[index], end, thickness))
    .filter(({ length }) => length > thickness)
    .map((side) => ({
      ...(snapDirection(side, directions, Math.min(MAX_SNAP_SINE, thickness / side.length)) ?? side),
      lineCount: 1,
    }));
}

/** Returns the glazing that closes the rooms which only thin lines separate from the exterior, as in a bay. */
export function* closeOutline(
  strips: Strip[],
  drawing: Drawing,
  pixelsPerMeter: number,
): Stage<DetectedOpening[]> {
  const exterior = yield* findBlankExterior(strips, drawing);
  const unclosed = yield* findExterior(yield* rasterizeStrips(exterior, strips, SEAL_MARGIN));
  yield* forEachRow(exterior.height, (row) => fillRuns(unclosed, getRuns(exterior, row), 0));
  const contours = yield* traceContours(
    yield* openMask(unclosed, Math.ceil(MIN_ROOM_WIDTH * pixelsPerMeter)),
  );
  return yield* flatMapInSteps(contours, (contour) => {
    if (contour.length < MIN_ROOM_PERIMETER * pixelsPerMeter) return [];
    const paths = findOpenPaths(contour, exterior);
    if (paths.flat().length > MAX_OPEN_FRACTION * contour.length) return [];
    return paths.flatMap((path) => createGlazing(path, strips, pixelsPerMeter));
  });
}
