import type { Point } from '../../foundation/math/point';
import { roundCoordinate, TOLERANCE } from '../../foundation/math/scalar';
import { areTransverse, interpolatePoint } from '../../foundation/math/vector';
import {
  getWallDirection,
  getWallLength,
  getWallPoint,
  getWallSegment,
  getWallStart,
  mapWallAxis,
  toWallCoordinates,
  type WallAxis,
} from '../../geometry/walls/wallAxis';
import { getCenterLineDistance, getWallFaceDistance } from '../../geometry/walls/wallQueries';
import { isDeepEqual } from '../../foundation/caches/equality';
import { findEntity } from '../../model/queries/entities';
import type { Opening } from '../../model/schemas/openingSchema';
import type { Project } from '../../model/schemas/projectSchema';
import { MIN_WALL_LENGTH, type Wall } from '../../model/schemas/wallSchema';

/** The home as it is today, before and after the user edited it. */
export interface Correction {
  original: Project;
  corrected: Project;
}

interface WallMove {
  previousWall: Wall;
  wall: Wall;
}

/** Slides `point`, an end of `line`, along it until it is as far from a moved wall as it was before. */
function followWall(line: WallAxis, point: Point, { previousWall, wall }: WallMove): Point {
  const [start, end] = getWallSegment(line);
  const [startOffset, endOffset] = [start, end].map((lineEnd) => toWallCoordinates(wall, lineEnd)[1]);
  const [, targetOffset] = toWallCoordinates(previousWall, point);
  return interpolatePoint(start, end, (targetOffset - startOffset) / (endOffset - startOffset));
}

function isOnWall(wall: Wall, point: Point): boolean {
  return getWallFaceDistance(wall, point) < TOLERANCE;
}

export function isPartOfWall(line: WallAxis, wall: Wall): boolean {
  return getWallSegment(line).every((point) => getCenterLineDistance(wall, point) < TOLERANCE);
}

/** A remaining part of a moved wall moves onto its new center line. */
function moveWithWall<Line extends WallAxis>(line: Line, moves: WallMove[]): Line {
  const { wall } = moves.find(({ previousWall }) => isPartOfWall(line, previousWall)) ?? {};
  return wall ? mapWallAxis(line, (point) => getWallPoint(wall, toWallCoordinates(wall, point)[0])) : line;
}

function reconnectLine<Line extends WallAxis & { floorId: string }>(line: Line, moves: WallMove[]): Line {
  const floorMoves = moves.filter(({ wall }) => wall.floorId === line.floorId);
  const movedLine = moveWithWall(line, floorMoves);
  if (getWallLength(movedLine) < MIN_WALL_LENGTH) return line;
  const crossingMoves = floorMoves.filter(({ wall }) =>
    areTransverse(getWallDirection(wall), getWallDirection(movedLine)),
  );
  const nextLine = mapWallAxis(movedLine, (point) => {
    const move = crossingMoves.find(({ previousWall }) => isOnWall(previousWall, point));
    return move ? followWall(movedLine, point, move) : point;
  });
  return isDeepEqual(nextLine, line) || getWallLength(nextLine) < MIN_WALL_LENGTH ? line : nextLine;
}

/** Keeps `opening` where it was in a wall whose length changed, or else at the nearest end of that wall. */
function keepPosition(opening: Opening, { previousWall, wall }: WallMove): Opening {
  const length = getWallLength(wall);
  if (Math.abs(length - getWallLength(previousWall)) < TOLERANCE) return opening;
  const [startShift] = toWallCoordinates(wall, getWallStart(previousWall));
  const offset = Math.min(opening.offset + startShift, length - opening.width);
  return { ...opening, offset: Math.max(roundCoordinate(offset), 0) };
}

function hasLine(project: Project, name: 'walls' | 'dividers', line: WallAxis & { id: string }): boolean {
  const otherLine = findEntity(project, name, line.id);
  return otherLine !== undefined && isDeepEqual(getWallSegment(otherLine), getWallSegment(line));
}

/**
 * Makes the walls, dividers and openings that `design` drew itself follow the corrected walls that they touch.
 * `project` is `design` with the correction's entities.
 */
export function reconnectWalls(
  design: Project,
  project: Project,
  { original, corrected }: Correction,
): Project {
  const moves = corrected.walls.flatMap((wall) => {
    const previousWall = findEntity(original, 'walls', wall.id);
    return previousWall && !hasLine(original, 'walls', wall) ? { previousWall, wall } : [];
  });
  if (moves.length === 0) return project;
  const isOwnLine = (name: 'walls' | 'dividers', line: WallAxis & { id: string }): boolean =>
    hasLine(design, name, line) && !hasLine(corrected, name, line);

  const connected = {
    ...project,
    walls: project.walls.map((wall) => (isOwnLine('walls', wall) ? reconnectLine(wall, moves) : wall)),
    dividers: project.dividers.map((line) =>
      isOwnLine('dividers', line) ? reconnectLine(line, moves) : line,
    ),
  };
  const reconnectOpening = (opening: Opening): Opening => {
    const hasOwnOffset = opening.offset !== findEntity(corrected, 'openings', opening.id)?.offset;
    const previousWall = findEntity(hasOwnOffset ? design : project, 'walls', opening.wallId);
    const wall = findEntity(connected, 'walls', opening.wallId);
    return previousWall && wall ? keepPosition(opening, { previousWall, wall }) : opening;
  };
  return { ...connected, openings: project.openings.map(reconnectOpening) };
}
