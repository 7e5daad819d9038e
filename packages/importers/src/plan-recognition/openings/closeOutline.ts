import { flatMapInSteps, type Point } from '@atrio/engine';

import type { Stage } from '../math/stage';
import { createStrip, expandStrip, sliceStrip, type Strip } from '../math/strip';
import { findComponents, findExterior } from '../raster/components';
import { splitAtCorners, traceContours } from '../raster/contours';
import { dilateMask, openMask } from '../raster/morphology';
import { fillRuns, getPixel, type Mask } from '../raster/raster';
import { fillStrip, rasterizeStrips } from '../raster/stripPixels';
import type { DetectedOpening } from './detectedOpening';

const SEAL_MARGIN = 2;
/** In meters. */
const MIN_ROOM_WIDTH = 0.3;
const MIN_ROOM_PERIMETER = 6;
const GLAZING_THICKNESS = 0.16;
const STRAIGHTNESS_TOLERANCE = 0.12;
/** A space with more of its perimeter in thin lines is a balcony or a terrace. */
const MAX_OPEN_FRACTION = 0.36;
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

/** Returns the glazing that closes the rooms which only thin lines separate from the exterior, as in a bay. */
export function* closeOutline(
  strips: Strip[],
  linework: Mask,
  pixelsPerMeter: number,
): Stage<DetectedOpening[]> {
  const sealedLinework = yield* dilateMask(linework, 1);
  for (const strip of strips) {
    fillStrip(sealedLinework, expandStrip(strip, SEAL_MARGIN));
    yield;
  }
  const exterior = yield* findExterior(sealedLinework);
  const unclosed = yield* findExterior(yield* rasterizeStrips(linework, strips, SEAL_MARGIN));
  for (const { runs } of yield* findComponents(exterior)) fillRuns(unclosed, runs, 0);
  const contours = yield* traceContours(
    yield* openMask(unclosed, Math.round(MIN_ROOM_WIDTH * pixelsPerMeter)),
  );

  const thickness = GLAZING_THICKNESS * pixelsPerMeter;
  return yield* flatMapInSteps(contours, (contour) => {
    if (contour.length < MIN_ROOM_PERIMETER * pixelsPerMeter) return [];
    const paths = findOpenPaths(contour, exterior);
    if (paths.flat().length > MAX_OPEN_FRACTION * contour.length) return [];
    return paths
      .flatMap((path) => splitAtCorners(path, STRAIGHTNESS_TOLERANCE * pixelsPerMeter))
      .map((path) => {
        const face = createStrip(path[0], path[path.length - 1], 0);
        const along = { start: -SEAL_MARGIN, end: face.length + SEAL_MARGIN };
        return { ...sliceStrip(face, { along, across: { start: -thickness, end: 0 } }), lineCount: 1 };
      });
  });
}
