import type { Point } from '../../foundation/math/point';
import { orientClockwise } from '../../foundation/math/polygon';
import { getOutwardNormal } from '../../foundation/math/regionEdges';
import { getDirection, offsetPoint } from '../../foundation/math/vector';
import { normalizeVector3, subtractVectors3, toPoint3 } from '../../foundation/math/vector3';
import { createLoft } from '../solids/primitives';
import type { Face } from '../solids/solid';
import type { RoofLine } from './roofLines';
import { getSurfaceElevation, type RoofPlacement } from './roofPlacement';

interface SweepOptions {
  /** The cross-section, as [distance to the right of the line, height above it]. */
  profile: Point[];
  materialId: string;
  /** Plan distance by which the sweep passes both ends of the line. */
  extension?: number;
  /** Additional extension at the start and the end, for each meter to the right of the line. */
  miters?: readonly [start: number, end: number];
}

/** Returns the faces of the solid that `profile` sweeps along `line` on the roof's upper surface. */
export function sweepRoofLine(
  placedRoof: RoofPlacement,
  { segment, plane }: RoofLine,
  options: SweepOptions,
): Face[] {
  const { profile, materialId, extension = 0, miters = [0, 0] } = options;
  const direction = getDirection(...segment);
  const right = getOutwardNormal(segment);
  const section = orientClockwise(profile);
  const createCap = (endIndex: 0 | 1): Face => ({
    materialId,
    vertices: section.map((point) => {
      const distance = (extension + point[0] * miters[endIndex]) * (endIndex === 0 ? -1 : 1);
      const axisPoint = offsetPoint(segment[endIndex], direction, distance);
      const elevation = getSurfaceElevation(placedRoof, plane, axisPoint) + point[1];
      return toPoint3(offsetPoint(axisPoint, right, point[0]), elevation);
    }),
  });
  const start = createCap(0);
  const end = createCap(1);
  return createLoft(
    start,
    end,
    materialId,
    normalizeVector3(subtractVectors3(end.vertices[0], start.vertices[0])),
  );
}
