import {
  clampValue,
  findMinimum,
  flatMapInSteps,
  getDotProduct,
  getLeftNormal,
  getUnitVector,
  getVectorAngle,
  offsetPoint,
  type Point,
  scaleVector,
  subtractVectors,
  sumBy,
} from '@atrio/engine';

import type { Stage } from '../math/stage';
import { getWeightedQuantile } from '../math/statistics';
import { snapDirection, type Strip } from '../math/strip';
import { splitAtCorners, traceContours } from '../raster/contours';
import type { Mask } from '../raster/raster';

const STRAIGHTNESS_TOLERANCE = 1.8;
const MIN_FACE_LENGTH = 3;
/** Contour points at each end of a face that belong to its rounded corners. */
const CORNER_POINT_COUNT = 2;
/** A face turns to a common direction if that moves its ends by at most this distance relative to each other. */
const MAX_SNAP_DISTANCE = 2.6;
const MAX_SNAP_SINE = 0.6;
/** The sine of 1°. */
const NEGLIGIBLE_SINE = 0.0175;
const MIN_REFERENCE_LENGTH = 24;
const MIN_STRAIGHT_LENGTH = 40;
const MIN_STRAIGHT_FRACTION = 0.33;
/** Several times the count of a large house. The later stages compare all pairs of walls. */
const MAX_FACE_COUNT = 1500;
const SIMILAR_LENGTH_TOLERANCE = 0.2;
const AXIS_FACE_COUNT = 60;
const AXIS_TOLERANCE_DEGREES = 1.5;
/** A picture that is rotated by less is upright. */
const MIN_ROTATION_DEGREES = 0.25;

/** Returns the least-squares line through `path`, as a strip without thickness. */
function fitLine(path: readonly Point[]): Strip {
  const trimCount = Math.min(CORNER_POINT_COUNT, Math.floor(path.length / 4));
  const points = path.slice(trimCount, path.length - trimCount);
  const meanX = sumBy(points, (point) => point[0]) / points.length;
  const meanY = sumBy(points, (point) => point[1]) / points.length;
  const covariance = sumBy(points, (point) => (point[0] - meanX) * (point[1] - meanY));
  const varianceDifference = sumBy(points, (point) => (point[0] - meanX) ** 2 - (point[1] - meanY) ** 2);
  const axis = getUnitVector(getVectorAngle([varianceDifference, 2 * covariance]) / 2);
  const signedLength = getDotProduct(subtractVectors(path[path.length - 1], path[0]), axis);
  const mean: Point = [meanX, meanY];
  return {
    origin: offsetPoint(mean, axis, getDotProduct(subtractVectors(path[0], mean), axis)),
    direction: signedLength < 0 ? scaleVector(axis, -1) : axis,
    length: Math.abs(signedLength),
    thickness: 0,
  };
}

/** Returns the equivalent of `degrees` modulo 90, from -45 to 45. */
function reduceAngle(degrees: number): number {
  return degrees - 90 * Math.round(degrees / 90);
}

/** Returns the direction to which most of the length of `faces` is parallel or perpendicular. */
function findMainAxis(faces: Strip[]): Point {
  const angles = faces.map(({ direction, length }) => ({ value: getVectorAngle(direction), weight: length }));
  const clusters = angles.map((center) =>
    angles
      .map(({ value, weight }) => ({ value: center.value + reduceAngle(value - center.value), weight }))
      .filter(({ value }) => Math.abs(value - center.value) <= AXIS_TOLERANCE_DEGREES),
  );
  const mainCluster = findMinimum(clusters, (cluster) => -sumBy(cluster, ({ weight }) => weight)) ?? [];
  const angle = reduceAngle(getWeightedQuantile(mainCluster, 0.5));
  return getUnitVector(Math.abs(angle) < MIN_ROTATION_DEGREES ? 0 : angle);
}

/**
 * Returns the straight edges of `mask`, longest first, as strips without thickness that have the mask at negative
 * `across`. Edges that are nearly parallel or perpendicular become exactly so.
 */
export function* findFaces(mask: Mask): Stage<Strip[]> {
  const contours = yield* traceContours(mask);
  const paths = yield* flatMapInSteps(contours, (contour) => splitAtCorners(contour, STRAIGHTNESS_TOLERANCE));
  const lines = yield* flatMapInSteps(paths, (path) => [fitLine(path)]);
  const faces = lines.filter(({ length }) => length >= MIN_FACE_LENGTH).sort((a, b) => b.length - a.length);
  const mainAxis = findMainAxis(faces.slice(0, AXIS_FACE_COUNT));
  const directions = [mainAxis, getLeftNormal(mainAxis)];
  return yield* flatMapInSteps(faces, (face) => {
    const maxSine = clampValue(MAX_SNAP_DISTANCE / face.length, NEGLIGIBLE_SINE, MAX_SNAP_SINE);
    const snappedFace = snapDirection(face, directions, maxSine);
    if (!snappedFace && face.length >= MIN_REFERENCE_LENGTH) {
      directions.push(face.direction, getLeftNormal(face.direction));
    }
    return [snappedFace ?? face];
  });
}

function getStraightLength(faces: Strip[]): number {
  return sumBy(faces, ({ length }) => (length >= MIN_STRAIGHT_LENGTH ? length : 0));
}

/** Returns false for the ragged outlines of a photo or of text. */
export function areFacesStraight(faces: Strip[]): boolean {
  const totalLength = sumBy(faces, ({ length }) => length);
  return faces.length <= MAX_FACE_COUNT && getStraightLength(faces) > MIN_STRAIGHT_FRACTION * totalLength;
}

/** Returns true if `a` and `b` are probably the faces of the same walls. */
export function haveSimilarLength(a: Strip[], b: Strip[]): boolean {
  return Math.abs(getStraightLength(a) / getStraightLength(b) - 1) < SIMILAR_LENGTH_TOLERANCE;
}
