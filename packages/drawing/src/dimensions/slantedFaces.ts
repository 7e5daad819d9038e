import {
  areTransverse,
  findMinimum,
  getCrossProduct,
  getLeftNormal,
  getVectorAngle,
  interpolatePoint,
  normalizeDegrees,
  offsetPoint,
  type Point,
  roundToStep,
  subtractVectors,
  type Task,
} from '@atrio/engine';

import type { AxisSurvey } from './axisSurvey';
import { createChain, type InsideChain, TICK_TOLERANCE } from './chain';
import { isPerpendicular, type WallFace } from './wallFaces';

/** The open angle between two faces, counter-clockwise from `startAngle`, in degrees. */
export interface CornerAngle {
  corner: Point;
  startAngle: number;
  sweep: number;
}

interface SlantedDimensions {
  chains: InsideChain[];
  angles: CornerAngle[];
  /** The faces whose length must be dimensioned. */
  measuredFaces: Set<WallFace>;
}

/** A shorter face is a sliver between two walls that almost meet, in meters. */
const MIN_FACE_LENGTH = 0.01;
/** An angle is marked only between faces of at least this length, in meters. */
const MIN_ANGLE_LEG_LENGTH = 0.25;
/** A corner that is nearer to square has no angle, in degrees. Its position fixes the wall more exactly. */
const MIN_SKEW = 0.5;
/** A shorter face between two others needs no length or angle, and a row of them has one thickness. In meters. */
const MAX_FACET_LENGTH = 1.5;
const THICKNESS_POSITION_RATIOS = [0.3, 0.7, 0.15, 0.85, 0.5];

function getLineDistance(point: Point, { start, direction }: WallFace): number {
  return Math.abs(getCrossProduct(direction, subtractVectors(point, start)));
}

/** Returns the dimension across the wall behind `face`, at a position that satisfies `isClear` if there is one. */
export function createThicknessChain(
  face: WallFace,
  thickness: number,
  isClear: (point: Point) => boolean,
): InsideChain {
  const crossings = THICKNESS_POSITION_RATIOS.map((ratio) => {
    const point = interpolatePoint(face.start, face.end, ratio);
    return [point, offsetPoint(point, getLeftNormal(face.direction), thickness)];
  });
  const [start, end] = crossings.find((points) => points.every(isClear)) ?? crossings[0];
  return { ...createChain(start, end), side: 'center' };
}

function createCornerAngle(incoming: WallFace, outgoing: WallFace): CornerAngle[] {
  if ([incoming, outgoing].some(({ curve, length }) => curve || length < MIN_ANGLE_LEG_LENGTH)) return [];
  const startAngle = normalizeDegrees(getVectorAngle(incoming.direction) + 180);
  const sweep = normalizeDegrees(getVectorAngle(outgoing.direction) - startAngle);
  return Math.abs(sweep - roundToStep(sweep, 90)) < MIN_SKEW
    ? []
    : [{ corner: outgoing.start, startAngle, sweep }];
}

/**
 * Locates the straight faces that follow neither axis: the first face of a wall by its two corners and an angle,
 * and the other by the wall's thickness. `isClear` tells where a dimension can cross a face.
 */
export function* dimensionSlantedFaces(
  faces: WallFace[],
  surveys: AxisSurvey[],
  isClear: (point: Point) => boolean,
): Task<SlantedDimensions> {
  const isSquare = (face: WallFace): boolean =>
    surveys.some(({ direction }) => isPerpendicular(face, direction));
  const slantedFaces = faces.filter(
    (face) => !face.curve && !isSquare(face) && face.length >= MIN_FACE_LENGTH,
  );
  const facesByStart = new Map(faces.map((face) => [face.start, face]));
  const facesByEnd = new Map(faces.map((face) => [face.end, face]));
  const locatedFaces = new Set<WallFace>();

  const getCornerFaces = (corner: Point): WallFace[] =>
    [facesByEnd, facesByStart].flatMap((facesByCorner) => facesByCorner.get(corner) ?? []);
  const getNeighbors = ({ start, end }: WallFace): WallFace[] => [start, end].flatMap(getCornerFaces);
  const isFacet = (face: WallFace): boolean =>
    face.length < MAX_FACET_LENGTH && getNeighbors(face).every(({ wall }) => wall);
  const measuredFaces = new Set(slantedFaces.filter((face) => face.wall && !isFacet(face)));
  const countMissingTies = ({ start, end }: WallFace): number =>
    surveys.flatMap((survey) => [start, end].filter((corner) => !survey.isLocated(corner))).length;
  const isOnLocatedLine = (points: Point[]): boolean =>
    [...locatedFaces].some((face) => points.every((point) => getLineDistance(point, face) < TICK_TOLERANCE));

  function isFixedCorner(corner: Point): boolean {
    const [incoming, outgoing] = getCornerFaces(corner);
    const isIntersection =
      [incoming, outgoing].every((face) => isSquare(face) || locatedFaces.has(face)) &&
      areTransverse(incoming.direction, outgoing.direction);
    return isIntersection || surveys.every((survey) => survey.isLocated(corner));
  }

  /** A corner is also known from the length of a located face that leads to it from a fixed one. */
  const isKnownCorner = (corner: Point): boolean =>
    isFixedCorner(corner) ||
    getCornerFaces(corner).some(
      (face) =>
        locatedFaces.has(face) && measuredFaces.has(face) && [face.start, face.end].some(isFixedCorner),
    );

  const chains: InsideChain[] = [];
  const offsetFaces = new Set<WallFace>();
  const anglesByCorner = new Map<Point, CornerAngle>();
  function locateFace(face: WallFace): void {
    const { start, end, direction, wall } = face;
    const corners = [start, end];
    if (isOnLocatedLine(corners)) return;
    if (
      wall &&
      isOnLocatedLine(corners.map((corner) => offsetPoint(corner, getLeftNormal(direction), wall.thickness)))
    ) {
      offsetFaces.add(face);
      return;
    }
    for (const corner of corners.filter((candidate) => !isKnownCorner(candidate)))
      chains.push(...surveys.flatMap((survey) => survey.locateAny([corner])));
    const angles = [...measuredFaces]
      .filter((other) => other.wall === wall)
      .flatMap((other) => [other.start, other.end].map(getCornerFaces))
      .flatMap(([incoming, outgoing]) => createCornerAngle(incoming, outgoing))
      .filter(({ corner }) => !anglesByCorner.has(corner));
    const angle = findMinimum(angles, ({ sweep }) => sweep);
    if (angle) anglesByCorner.set(angle.corner, angle);
  }

  // A long face fixes the direction of its wall best, and one that the exterior chains reach needs no ties.
  const getPriority = (face: WallFace): number =>
    face.wall ? face.length / (1 + countMissingTies(face)) : 0;
  for (const face of slantedFaces.sort((a, b) => getPriority(b) - getPriority(a))) {
    locateFace(face);
    locatedFaces.add(face);
    yield locatedFaces.size / slantedFaces.length;
  }
  for (const face of offsetFaces) {
    const [previous] = getCornerFaces(face.start);
    const continuesRow =
      offsetFaces.has(previous) &&
      [previous, face].every(isFacet) &&
      previous.wall?.thickness === face.wall?.thickness;
    // A closed ring of facets has no first one, so the facet at which it turns through west stands for it.
    const closesRing = Math.abs(getVectorAngle(previous.direction) - getVectorAngle(face.direction)) > 180;
    if (face.wall && (!continuesRow || closesRing))
      chains.push(createThicknessChain(face, face.wall.thickness, isClear));
    yield 1;
  }
  return { chains, angles: [...anglesByCorner.values()], measuredFaces };
}
