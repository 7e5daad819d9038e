import { memoizeByReference } from '../../foundation/caches/referenceCache';
import {
  getIntervalLength,
  getValueRange,
  subtractIntervals,
  type Interval,
} from '../../foundation/math/interval';
import type { Point } from '../../foundation/math/point';
import { orientCounterClockwise } from '../../foundation/math/polygon';
import { getUnitVector, scaleVector } from '../../foundation/math/vector';
import { getHingedLeafCount } from '../../geometry/opening-models/doorParts';
import { getOpeningPlacement, getPlacementPoint } from '../../geometry/opening-models/openingPlacement';
import type { OpeningRectangle } from '../../geometry/openings/openingFit';
import { getOpeningInterval } from '../../geometry/openings/openingQueries';
import { toWallCoordinates } from '../../geometry/walls/wallAxis';
import type { Opening } from '../../model/schemas/openingSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import { createWallZone, type Zone } from './zones';

const APPROACH_DEPTH = 0.5;
/** An obstacle may reach this far past a jamb or into the arc of a leaf. */
export const CLEARANCE_TOLERANCE = 0.1;
/** Zones start this far from the wall's face, so that they exclude the walls that continue it. */
const FACE_OFFSET = 0.02;
/** A leaf that opens to the last of these angles leaves enough room to pass. */
const SWING_ANGLES = [0, 25, 50, 70];
/** A person steps over an obstacle below this range above the sill, and passes under one above it. */
export const PASSAGE_HEIGHTS = { start: 0.2, end: 1.9 };
export const MIN_PASSAGE_WIDTH = 0.6;

export function getPassageHeights({ sill, height }: OpeningRectangle): Interval {
  return { start: sill + PASSAGE_HEIGHTS.start, end: sill + Math.min(height, PASSAGE_HEIGHTS.end) };
}

/** Returns the rectangles in front of both sides of an opening, narrowed by `inset` at each jamb. */
export function getApproachZones(
  wall: Wall,
  { offset, width }: OpeningRectangle,
  { depth = APPROACH_DEPTH, inset = 0 } = {},
): Zone[] {
  const distances = { start: offset + inset, end: offset + width - inset };
  const nearOffset = wall.thickness / 2 + FACE_OFFSET;
  const farOffset = wall.thickness / 2 + depth;
  return [
    createWallZone(wall, distances, { start: nearOffset, end: farOffset }),
    createWallZone(wall, distances, { start: -farOffset, end: -nearOffset }),
  ];
}

/** Returns the sector that each hinged leaf of `door` sweeps. */
export const getSwingZones = memoizeByReference((wall: Wall, door: Opening): Zone[] => {
  const placement = getOpeningPlacement(door, wall, null);
  const leafCount = placement && getHingedLeafCount(placement.style);
  if (!placement || !leafCount) return [];
  const { width } = placement.size;
  const radius = width / leafCount - CLEARANCE_TOLERANCE;
  if (radius <= CLEARANCE_TOLERANCE) return [];

  const sector: Point[] = [
    [CLEARANCE_TOLERANCE, 0],
    ...SWING_ANGLES.map((angle) => scaleVector(getUnitVector(angle), radius)),
  ];
  const faceDepth = wall.thickness / 2 + FACE_OFFSET;
  return Array.from({ length: leafCount }, (_, leafIndex) =>
    orientCounterClockwise(
      sector.map(([x, depth]) =>
        getPlacementPoint(placement, leafIndex === 0 ? x : width - x, faceDepth + depth),
      ),
    ),
  );
});

/** Returns the plan polygons in which an object can block `door`. */
export function getDoorClearances(wall: Wall, door: Opening): Zone[] {
  return [...getApproachZones(wall, door), ...getSwingZones(wall, door)];
}

/** Returns true if a person can walk through `door` past `obstructions`, which are clipped to one approach zone. */
export function hasPassage(wall: Wall, door: Opening, obstructions: Point[][]): boolean {
  const requiredWidth = Math.min(MIN_PASSAGE_WIDTH, door.width - CLEARANCE_TOLERANCE);
  const blockedIntervals = obstructions
    .filter((points) => points.length > 0)
    .map((points) => getValueRange(points.map((point) => toWallCoordinates(wall, point)[0])));
  return subtractIntervals(getOpeningInterval(door), blockedIntervals).some(
    (passage) => getIntervalLength(passage) >= requiredWidth,
  );
}
