import { FIXTURE_APPEARANCES } from '@atrio/catalog';

import {
  createCenteredInterval,
  doIntervalsOverlap,
  getIntervalLength,
  intersectIntervals,
  splitInterval,
  subtractIntervals,
  type Interval,
} from '../../foundation/math/interval';
import type { Point, Point3 } from '../../foundation/math/point';
import { clampValue, interpolateValue, TOLERANCE } from '../../foundation/math/scalar';
import { normalizeVector3 } from '../../foundation/math/vector3';
import { SLAB_THICKNESS } from '../../model/schemas/floorSchema';
import type { Face } from '../solids/solid';
import { extrudeProfile, getCutDistance } from '../wall-pieces/wallExtrusion';
import type { WallPiece } from '../wall-pieces/wallPieces';
import type { WallCut } from '../walls/wallGeometry';
import { hasCenterVertex } from '../walls/wallOutline';
import { getDistancesBelowRake, type Gable, type GableStyle } from './gable';
import { clipArea, getProfileArea, isSharpCorner, type WallArea } from './wallMembers';

interface SectionPoint {
  leftOffset: number;
  height: number;
  normal: Point3;
}

const COURSE_HEIGHT = 0.225;
/** Vertical radius of a log. It exceeds half a course, so logs rest on each other with flat faces. */
const LOG_RADIUS = 0.128;
const FACETS_PER_SIDE = 4;
/** Length of a log beyond the outer face of a corner. */
const CORNER_PROJECTION = 0.22;
/** Logs continue into the slab above, so that a crossed corner has no gap there. */
const SLAB_PENETRATION = SLAB_THICKNESS - 0.02;
const SPANDREL_THICKNESS_RATIO = 0.6;
/** Thinner than the joint between two logs, so that it shows only beyond their ends. */
const GABLE_CORE_THICKNESS_RATIO = 0.4;

/** Returns the part of a log's cross-section within `heights`: up the left side, then down the right side. */
function createSection({ geometry }: WallPiece, axisHeight: number, heights: Interval): SectionPoint[] {
  const halfThickness = geometry.wall.thickness / 2;
  const [dx, dy] = geometry.direction;
  const createSide = (sign: number): SectionPoint[] =>
    Array.from({ length: FACETS_PER_SIDE + 1 }, (_, index) => {
      const height = interpolateValue(heights.start, heights.end, index / FACETS_PER_SIDE);
      const sine = (height - axisHeight) / LOG_RADIUS;
      const cosine = sign * Math.sqrt(1 - sine * sine);
      const lateral = cosine / halfThickness;
      return {
        leftOffset: cosine * halfThickness,
        height,
        normal: normalizeVector3([-dy * lateral, dx * lateral, sine / LOG_RADIUS]),
      };
    });
  return [...createSide(1), ...createSide(-1).reverse()];
}

/** Returns the planar cut at which the logs end. At a corner they cross the other wall, in the direction of `sign`. */
function getLogCut(cut: WallCut, thickness: number, sign: number): WallCut {
  const isCrossed = isSharpCorner(cut, thickness);
  if (!isCrossed && !hasCenterVertex(cut)) return cut;
  const distance = cut.center + (isCrossed ? sign * (thickness / 2 + CORNER_PROJECTION) : 0);
  return { ...cut, left: distance, center: distance, right: distance };
}

/** Returns `piece` with the cuts and the extent of its logs. */
function extendAtCorners(piece: WallPiece): WallPiece {
  const { geometry } = piece;
  const startCut = getLogCut(geometry.startCut, geometry.wall.thickness, -1);
  const endCut = getLogCut(geometry.endCut, geometry.wall.thickness, 1);
  return {
    ...piece,
    geometry: { ...geometry, startCut, endCut },
    height: Math.min(geometry.wall.height, piece.height + SLAB_PENETRATION),
    start: piece.start <= geometry.startCut.center ? Math.min(startCut.left, startCut.right) : piece.start,
    end: piece.end >= geometry.endCut.center ? Math.max(endCut.left, endCut.right) : piece.end,
  };
}

function projectSection(
  { geometry, elevation }: WallPiece,
  section: SectionPoint[],
  distance: number,
): Point3[] {
  const { wall, direction, startCut, endCut } = geometry;
  return section.map(({ leftOffset, height }) => {
    const sideRatio = (2 * leftOffset) / wall.thickness;
    const along = clampValue(
      distance,
      getCutDistance(startCut, sideRatio),
      getCutDistance(endCut, sideRatio),
    );
    return [
      wall.x1 + direction[0] * along - direction[1] * leftOffset,
      wall.y1 + direction[1] * along + direction[0] * leftOffset,
      elevation + height,
    ];
  });
}

function buildLog(piece: WallPiece, section: SectionPoint[], distances: Interval): Face[] {
  const { wall, direction } = piece.geometry;
  const start = projectSection(piece, section, distances.start);
  const end = projectSection(piece, section, distances.end);
  const textureAxis: Point3 = [direction[0], direction[1], 0];
  const facets = section.map((point, index): Face => {
    const nextIndex = (index + 1) % section.length;
    const next = section[nextIndex];
    const vertices = [start[index], start[nextIndex], end[nextIndex], end[index]];
    if (point.height === next.height) return { materialId: piece.edgeMaterialId, vertices };
    const materialId = point.leftOffset > 0 ? piece.leftMaterialId : piece.rightMaterialId;
    return {
      materialId,
      vertices,
      normals: [point.normal, next.normal, next.normal, point.normal],
      textureAxis,
    };
  });
  const endMaterialId =
    piece.edgeMaterialId === wall.materialId ? FIXTURE_APPEARANCES.lightWood.id : piece.edgeMaterialId;
  return [
    ...facets,
    { materialId: endMaterialId, vertices: end },
    { materialId: endMaterialId, vertices: start.reverse() },
  ];
}

/** Builds the whole logs of a course between `openings`, and the sawn ones above and below them. */
function buildCourse(piece: WallPiece, axisHeight: number, openings: WallArea[]): Face[][] {
  const heights = intersectIntervals(createCenteredInterval(axisHeight, COURSE_HEIGHT), {
    start: 0,
    end: piece.height,
  });
  const courseOpenings = openings.filter((opening) => doIntervalsOverlap(opening.heights, heights));
  const limits = courseOpenings.flatMap(({ distances }) => [distances.start, distances.end]);
  return splitInterval(piece, limits).flatMap((distances) => {
    const gaps = courseOpenings.filter((opening) => doIntervalsOverlap(opening.distances, distances));
    return subtractIntervals(
      heights,
      gaps.map((opening) => opening.heights),
    ).map((logHeights) => buildLog(piece, createSection(piece, axisHeight, logHeights), distances));
  });
}

/** North–south walls are offset by half a course, so that logs interlock at corners. */
function getAxisHeights({ geometry: { direction }, height }: WallPiece): number[] {
  const firstAxisHeight = Math.abs(direction[0]) >= Math.abs(direction[1]) ? COURSE_HEIGHT / 2 : 0;
  const courseCount = Math.ceil(height / COURSE_HEIGHT) + 1;
  return Array.from({ length: courseCount }, (_, index) => firstAxisHeight + index * COURSE_HEIGHT);
}

/** Continues the courses of a wall into `gable`. Each log ends where its middle reaches the roof. */
function buildLogGable({ piece, rake }: Gable): Face[][] {
  const logPiece = { ...extendAtCorners(piece), height: piece.height };
  const gableHeights = { start: piece.geometry.wall.height, end: piece.height };
  return getAxisHeights(logPiece).flatMap((axisHeight) => {
    const heights = intersectIntervals(createCenteredInterval(axisHeight, COURSE_HEIGHT), gableHeights);
    const distances = getDistancesBelowRake({ piece: logPiece, rake }, (heights.start + heights.end) / 2);
    if (Math.min(getIntervalLength(heights), getIntervalLength(distances)) <= TOLERANCE) return [];
    return [buildLog(logPiece, createSection(logPiece, axisHeight, heights), distances)];
  });
}

/** Builds stacked round logs. */
export function buildLogWall(piece: WallPiece, openings: Point[][]): Face[][] {
  const { wall } = piece.geometry;
  const logPiece = extendAtCorners(piece);
  const openingAreas = openings.map(getProfileArea);
  const logs = getAxisHeights(logPiece).map((axisHeight) => buildCourse(logPiece, axisHeight, openingAreas));
  const spandrels = openingAreas
    .flatMap((area) => clipArea(piece, area, openings))
    .map((profile) => extrudeProfile(piece, profile, wall.thickness * SPANDREL_THICKNESS_RATIO));
  return [...logs.flat(), ...spandrels];
}

export const LOG_GABLE: GableStyle = {
  coreThicknessRatio: GABLE_CORE_THICKNESS_RATIO,
  buildTimbers: buildLogGable,
};
