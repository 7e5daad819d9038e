import {
  findMinimum,
  getUnitVector,
  getVectorAngle,
  isInInterval,
  offsetPoint,
  type Opening,
  type Point,
  toRadians,
} from '@atrio/engine';

import { getOrientationBits } from '../ink/thinLines';
import { createStrip, getStripPoint, reverseStrip, type Strip } from '../math/strip';
import { getPixel, type Raster } from '../raster/raster';

interface Match {
  /** From MIN_SCORE for a bare leaf, to 3 for a leaf with its complete arc. */
  score: number;
  /** The matched lines. */
  strokes: Strip[];
}

export interface DoorSymbol extends Match {
  hingeSide: Opening['hingeSide'];
  /** The sign of `across` on the side of the gap that the door opens towards. */
  swingSign: number;
  leafCount: number;
}

/** A direction from a hinge, with the orientations of a leaf along it and of an arc across it. */
interface Ray {
  direction: Point;
  sine: number;
  leafBits: number;
  arcBits: number;
}

const MIN_SCORE = 0.5;
export const LEAF_SCORE = 1;
const MISSING_LEAF_PENALTY = 0.5;
/** The sine of 67°. */
const MAX_AJAR_SINE = 0.92;
/** Of a folding door or a row of wardrobe doors, only the two outer leaves are matched. */
const LEAF_COUNTS = [1, 2, 4, 6];
/** In pixels. */
const LEAF_LENGTHS = { start: 10, end: 180 };
/** In degrees from the closed position. */
const ARC_ANGLES = [12, 19, 26, 33, 40, 47, 54, 61, 68, 75];
const LEAF_ANGLES = [10, 14, 18, 22, 26, 30, 34, 38, 42, 46, 50, 54, 58, 62, 66, 70, 74, 78, 82, 86, 90, 94];
/** Relative to the leaf's length. A line that continues this far is no leaf. */
const OVERSHOOT_POSITION = 1.2;
/** Pixels between the face of the wall and the tip of a leaf, which the lines of a window do not reach. */
const MIN_LEAF_CLEARANCE = 5;
/** Fractions of the leaf's length. */
const LEAF_SAMPLE_POSITIONS = [0.8, 0.72, 0.64, 0.56, 0.48, 0.4, 0.32, 0.24];
const RADIUS_RATIOS = { min: 0.76, max: 1.15 };
const RADIUS_STEP = 2;
const MAX_ARC_MISS_COUNT = 3;
const HINGE_SPACING = 4;

function createRays(gap: Strip, swingSign: number, angles: number[]): Ray[] {
  const gapAngle = getVectorAngle(gap.direction);
  return angles.map((angle) => {
    const rayAngle = gapAngle + swingSign * angle;
    return {
      direction: getUnitVector(rayAngle),
      sine: Math.sin(toRadians(angle)),
      leafBits: getOrientationBits(rayAngle),
      arcBits: getOrientationBits(rayAngle + 90),
    };
  });
}

function getRayPixel(lines: Raster, hinge: Point, { direction }: Ray, distance: number): number {
  return getPixel(lines, hinge[0] + direction[0] * distance, hinge[1] + direction[1] * distance);
}

/** Returns the most complete arc around `hinge`, or null if too much of each is missing. */
function findArc(lines: Raster, hinge: Point, rays: Ray[], leafLength: number): Match | null {
  let bestRadius = 0;
  let minMissCount = MAX_ARC_MISS_COUNT + 1;
  for (
    let radius = RADIUS_RATIOS.min * leafLength;
    radius <= RADIUS_RATIOS.max * leafLength;
    radius += RADIUS_STEP
  ) {
    let missCount = 0;
    for (let index = 0; index < rays.length && missCount < minMissCount; index++) {
      if (!(getRayPixel(lines, hinge, rays[index], radius) & rays[index].arcBits)) missCount++;
    }
    if (missCount >= minMissCount) continue;
    bestRadius = radius;
    minMissCount = missCount;
  }
  if (bestRadius === 0) return null;
  const points = rays.map(({ direction }) => offsetPoint(hinge, direction, bestRadius + 1));
  return {
    score: 2 * (1 - minMissCount / rays.length),
    strokes: points.slice(1).map((point, index) => createStrip(points[index], point, 0)),
  };
}

function isLineDrawn(lines: Raster, hinge: Point, ray: Ray, distance: number): boolean {
  return (getRayPixel(lines, hinge, ray, distance) & ray.leafBits) !== 0;
}

function isLeafDrawn(lines: Raster, hinge: Point, ray: Ray, leafLength: number): boolean {
  for (let index = 0; index < LEAF_SAMPLE_POSITIONS.length; index++) {
    if (!isLineDrawn(lines, hinge, ray, LEAF_SAMPLE_POSITIONS[index] * leafLength)) return false;
  }
  return true;
}

function scoreSymbol(arc: Match | null, leaf: Ray | undefined): number {
  if (arc) return arc.score + (leaf ? LEAF_SCORE : -MISSING_LEAF_PENALTY);
  if (!leaf) return 0;
  // Without an arc, a perpendicular line may be the edge of a fixture.
  return leaf.sine < MAX_AJAR_SINE ? LEAF_SCORE : MIN_SCORE;
}

/** Matches a leaf that is hinged at the start of `gap`, for each of `leafCounts`. */
function matchLeaves(lines: Raster, gap: Strip, swingSign: number, leafCounts: number[]): Match[] {
  const [arcRays, leafRays] = [ARC_ANGLES, LEAF_ANGLES].map((angles) => createRays(gap, swingSign, angles));
  const spacing = Math.max(HINGE_SPACING, gap.thickness / 4);
  return leafCounts.map((leafCount) => {
    const leafLength = gap.length / leafCount;
    let bestMatch: Match = { score: 0, strokes: [] };
    if (!isInInterval(leafLength, LEAF_LENGTHS)) return bestMatch;
    for (let depth = 0; depth <= gap.thickness; depth += spacing) {
      const hinge = getStripPoint(gap, 1, swingSign * (gap.thickness / 2 - depth));
      const arc = findArc(lines, hinge, arcRays, leafLength);
      const isBareLeaf = (ray: Ray): boolean =>
        (leafCount <= 2 || ray.sine < MAX_AJAR_SINE) &&
        !isLineDrawn(lines, hinge, ray, OVERSHOOT_POSITION * leafLength + RADIUS_STEP);
      const leaf = leafRays.find(
        (ray) =>
          ray.sine * leafLength > depth + MIN_LEAF_CLEARANCE &&
          isLeafDrawn(lines, hinge, ray, leafLength) &&
          (arc || isBareLeaf(ray)),
      );
      const score = scoreSymbol(arc, leaf);
      const leafStrokes = leaf ? [createStrip(hinge, offsetPoint(hinge, leaf.direction, leafLength), 0)] : [];
      if (score > bestMatch.score) bestMatch = { score, strokes: [...leafStrokes, ...(arc?.strokes ?? [])] };
    }
    return bestMatch;
  });
}

/** Returns the hinged or folding door whose leaves and arcs best match the thin `lines` beside `gap`. */
export function findDoorSymbol(lines: Raster, gap: Strip, cornerCount: number): DoorSymbol | undefined {
  // More leaves match by chance more easily, so they need more distinct jambs.
  const leafCounts = LEAF_COUNTS.slice(0, cornerCount);
  const symbols = [1, -1].flatMap((swingSign) => {
    const startMatches = matchLeaves(lines, gap, swingSign, leafCounts);
    const endMatches = matchLeaves(lines, reverseStrip(gap), -swingSign, leafCounts);
    return leafCounts.flatMap((leafCount, index): DoorSymbol[] => {
      const [start, end] = [startMatches[index], endMatches[index]];
      return leafCount === 1
        ? [
            { ...start, hingeSide: 'start', swingSign, leafCount },
            { ...end, hingeSide: 'end', swingSign, leafCount },
          ]
        : [
            {
              score: Math.min(start.score, end.score),
              strokes: [...start.strokes, ...end.strokes],
              hingeSide: 'start',
              swingSign,
              leafCount,
            },
          ];
    });
  });
  return findMinimum(symbols, ({ score }) => -score, -MIN_SCORE);
}
