import { getIntervalLength, subtractIntervals } from '../../foundation/math/interval';
import type { Point } from '../../foundation/math/point';
import { clampValue, roundCoordinate, roundToStep, TOLERANCE } from '../../foundation/math/scalar';
import { findEntity } from '../../model/queries/entities';
import type { Project } from '../../model/schemas/projectSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import { getWallLength, toWallCoordinates, type WallSide } from '../walls/wallAxis';
import { findWallBody, getFloorWallGraph } from '../walls/wallGraph';
import { findWallAt, getJoinIntervals, getWallFaceDistance } from '../walls/wallQueries';
import { findFreeOffset, type OpeningRectangle } from './openingFit';
import { getOpeningInterval, getWallOpenings } from './openingQueries';

export interface PlacementOptions extends Omit<OpeningRectangle, 'offset'> {
  /** The opening that is being moved, which is no obstacle to itself. */
  openingId?: string;
  /** The distance to the previous corner snaps to multiples of this step, and the opening to the middle. */
  step?: number;
  /** Reduces the size to that of a wall that is too small for it. */
  allowsShrinking?: boolean;
}

export interface WallPlacement {
  wall: Wall;
  /** The fields to pass to `addOpening` or `updateOpening`. */
  position: OpeningRectangle & { wallId: string };
  /** False if the wall has no free position. */
  fits: boolean;
}

/** Distances along a wall of the nearest wall face or wall end on either side of an opening. */
interface CornerDistances {
  start: number;
  end: number;
}

/** A dragged opening stays on its wall unless another wall is nearer to the pointer by this distance. */
const WALL_CHANGE_DISTANCE = 0.3;
const MIN_SHRUNK_SIZE = 0.4;
const SHRUNK_MARGIN = 0.1;

/** Returns the parts of a wall that other walls cover, as obstacles of its full height. */
function getJoinObstacles(project: Project, wallId: string): OpeningRectangle[] {
  const body = findWallBody(project, wallId);
  if (!body) return [];
  const intervals = getJoinIntervals(getFloorWallGraph(project, body.wall.floorId), body);
  return intervals.map(({ start, end }) => ({
    offset: start,
    width: end - start,
    sill: 0,
    height: body.wall.height,
  }));
}

/** Returns the corners on either side of the point at `distance` along a wall. */
export function getCornerDistances(project: Project, wall: Wall, distance: number): CornerDistances {
  const faces = getJoinObstacles(project, wall.id).flatMap(({ offset, width }) => [offset, offset + width]);
  return {
    start: Math.max(0, ...faces.filter((face) => face <= distance)),
    end: Math.min(getWallLength(wall), ...faces.filter((face) => face > distance)),
  };
}

function shrinkToWall(
  { width, height, sill }: PlacementOptions,
  wall: Wall,
  joins: OpeningRectangle[],
): Omit<OpeningRectangle, 'offset'> {
  const joinIntervals = joins.map(getOpeningInterval);
  const freeLengths = subtractIntervals({ start: 0, end: getWallLength(wall) }, joinIntervals).map(
    getIntervalLength,
  );
  const freeLength = Math.max(0, ...freeLengths);
  const shrunkHeight = Math.min(height, wall.height);
  return {
    width:
      width <= freeLength + TOLERANCE
        ? width
        : clampValue(roundCoordinate(freeLength - 2 * SHRUNK_MARGIN), MIN_SHRUNK_SIZE, width),
    height: shrunkHeight,
    sill: Math.min(sill, roundCoordinate(wall.height - shrunkHeight)),
  };
}

function snapOffset(offset: number, width: number, { start, end }: CornerDistances, step: number): number {
  const centeredOffset = (start + end - width) / 2;
  return Math.abs(offset - centeredOffset) < step / 2
    ? centeredOffset
    : start + roundToStep(offset - start, step);
}

/** Positions an opening on a wall as near to `centerDistance` as other openings and joined walls allow. */
export function placeOpening(
  project: Project,
  wallId: string,
  centerDistance: number,
  options: PlacementOptions,
): WallPlacement | null {
  const wall = findEntity(project, 'walls', wallId);
  if (!wall) return null;
  const joins = getJoinObstacles(project, wallId);
  const { width, height, sill } = options.allowsShrinking ? shrinkToWall(options, wall, joins) : options;
  const exactOffset = centerDistance - width / 2;
  const preferredOffset = options.step
    ? snapOffset(exactOffset, width, getCornerDistances(project, wall, centerDistance), options.step)
    : exactOffset;
  const offset = Math.max(Math.min(preferredOffset, getWallLength(wall) - width), 0);
  const obstacles = [
    ...joins,
    ...getWallOpenings(project, wallId).filter(({ id }) => id !== options.openingId),
  ];
  const freeOffset = findFreeOffset({ offset, width, height, sill }, wall, obstacles);
  return {
    wall,
    position: { wallId, offset: freeOffset ?? offset, width, height, sill },
    fits: freeOffset !== undefined,
  };
}

/** Positions an opening on the wall within `tolerance` of the pointer at `point`. A moved opening prefers its own wall. */
export function findOpeningPlacement(
  project: Project,
  floorId: string,
  point: Point,
  options: PlacementOptions & { tolerance: number; currentWallId?: string },
): (WallPlacement & { pointerSide: WallSide }) | null {
  const currentWall = findEntity(project, 'walls', options.currentWallId ?? '');
  const maxDistance = currentWall ? getWallFaceDistance(currentWall, point) - WALL_CHANGE_DISTANCE : Infinity;
  const nearerWall =
    maxDistance >= 0
      ? findWallAt(project, floorId, point, Math.min(options.tolerance, maxDistance))
      : undefined;
  const wall = nearerWall ?? currentWall;
  if (!wall) return null;
  const [distance, leftOffset] = toWallCoordinates(wall, point);
  const placement = placeOpening(project, wall.id, distance, options);
  return placement && { ...placement, pointerSide: leftOffset >= 0 ? 'left' : 'right' };
}
