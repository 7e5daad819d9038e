import { memoizeByReference } from '../../foundation/caches/referenceCache';
import type { Point } from '../../foundation/math/point';
import { orientCounterClockwise } from '../../foundation/math/polygon';
import { interpolateValue, TOLERANCE } from '../../foundation/math/scalar';
import {
  getDirection,
  getDistance,
  getDotProduct,
  getLeftNormal,
  interpolatePoint,
  offsetPoint,
  subtractVectors,
} from '../../foundation/math/vector';
import type { Ramp } from '../../model/schemas/rampSchema';
import { getMiterVector } from '../railings/railingSegments';

/** A level line across a ramp. */
interface RampSection {
  left: Point;
  center: Point;
  right: Point;
  /** Length of the center line from the start of the path. */
  distance: number;
}

export type RampPlan = Pick<Ramp, 'path' | 'width'>;

function removeRepeatedPoints(path: Point[]): Point[] {
  const points = path.filter(
    (point, index) => index === 0 || getDistance(point, path[index - 1]) > TOLERANCE,
  );
  // An imported path may repeat a single point. It gets a minimal length, so that it has an outline.
  return points.length > 1 ? points : [points[0], offsetPoint(points[0], [1, 0], 10 * TOLERANCE)];
}

function createSection(center: Point, leftVector: Point, width: number, distance: number): RampSection {
  return {
    left: offsetPoint(center, leftVector, width / 2),
    center,
    right: offsetPoint(center, leftVector, -width / 2),
    distance,
  };
}

/** Returns a mitered section at each vertex of the path. */
export const getRampSections = memoizeByReference(({ path, width }: RampPlan): RampSection[] => {
  const points = removeRepeatedPoints(path);
  const directions = points.slice(1).map((end, index) => getDirection(points[index], end));
  let distance = 0;
  return points.map((center, index) => {
    distance += getDistance(center, points[index - 1] ?? center);
    const miter = getMiterVector(directions[index - 1] ?? directions[0], directions[index]);
    return createSection(center, miter, width, distance);
  });
});

function interpolateSection(sections: RampSection[], distance: number): RampSection {
  const endIndex = Math.max(
    sections.findIndex((section) => section.distance >= distance),
    1,
  );
  const [start, end] = [sections[endIndex - 1], sections[endIndex]];
  const ratio = (distance - start.distance) / (end.distance - start.distance);
  return {
    left: interpolatePoint(start.left, end.left, ratio),
    center: interpolatePoint(start.center, end.center, ratio),
    right: interpolatePoint(start.right, end.right, ratio),
    distance: interpolateValue(start.distance, end.distance, ratio),
  };
}

/**
 * Returns the sections of the ramp's surface. A square section on each side of a bend confines the twist of its
 * miter to the bend, so that the straight runs have no cross slope.
 */
export const getSurfaceSections = memoizeByReference((ramp: RampPlan): RampSection[] =>
  getRampSections(ramp).flatMap((start, index, sections) => {
    const end = sections.at(index + 1);
    if (!end) return [start];
    const direction = getDirection(start.center, end.center);
    const normal = getLeftNormal(direction);
    const length = end.distance - start.distance;
    const getTwistLength = ({ left, right }: RampSection): number =>
      Math.abs(getDotProduct(subtractVectors(left, right), direction));
    const [runStart, runEnd] = [getTwistLength(start), length - getTwistLength(end)];
    if (runEnd - runStart < TOLERANCE) return [start];
    const squareSections = [runStart, runEnd]
      .filter((offset) => offset > TOLERANCE && offset < length - TOLERANCE)
      .map((offset) =>
        createSection(
          offsetPoint(start.center, direction, offset),
          normal,
          ramp.width,
          start.distance + offset,
        ),
      );
    return [start, ...squareSections];
  }),
);

/** Returns the part of `sections` between two distances that lie within the path's length. */
export function sliceSections(
  sections: RampSection[],
  startDistance: number,
  endDistance: number,
): RampSection[] {
  return [
    interpolateSection(sections, startDistance),
    ...sections.filter(
      ({ distance }) => distance > startDistance + TOLERANCE && distance < endDistance - TOLERANCE,
    ),
    interpolateSection(sections, endDistance),
  ];
}

export function getSectionsOutline(sections: RampSection[]): Point[] {
  return orientCounterClockwise([
    ...sections.map(({ right }) => right),
    ...sections.map(({ left }) => left).reverse(),
  ]);
}
