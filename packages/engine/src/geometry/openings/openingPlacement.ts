import { getArcDistance, getArcLength } from '../../foundation/math/arc';
import { findMinimum } from '../../foundation/math/collections';
import {
  createCenteredInterval,
  getIntervalLength,
  subtractIntervals,
  type Interval,
} from '../../foundation/math/interval';
import type { Point } from '../../foundation/math/point';
import { clampValue, roundCoordinate, roundToStep, TOLERANCE } from '../../foundation/math/scalar';
import { findEntity } from '../../model/queries/entities';
import { getFloor, isAttic } from '../../model/queries/floorQueries';
import type { Project } from '../../model/schemas/projectSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import { createChord } from '../walls/arcWalls';
import { findPierBack, getPierIntervals } from '../walls/piers';
import { getWallLength, getWallPoint, sliceWall, toWallCoordinates, type WallSide } from '../walls/wallAxis';
import { findWallCurve, getAttachedEndpoints, getWallRun, type WallCurve } from '../walls/wallCurves';
import { findWallBody, getFloorWallGraph } from '../walls/wallGraph';
import { findWallAt, getJoinIntervals, getWallFaceDistance } from '../walls/wallQueries';
import { findFreeSlot, getJambWidth, getOpeningSlot, getSlotLength, getSlotPosition } from './curveOpenings';
import { type OpeningRectangle } from './openingFit';
import { findFreeOffsetUnderRoof, getMaxHeadHeight, getOpeningHost } from './openingHost';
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
  /** On a curve, the line of the chord that the opening will get. */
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

function createObstacle({ start, end }: Interval, height: number): OpeningRectangle {
  return { offset: start, width: end - start, sill: 0, height };
}

/** Returns the parts of a wall that other walls cover, as obstacles of its full height. */
function getJoinObstacles(project: Project, wallId: string): OpeningRectangle[] {
  const body = findWallBody(project, wallId);
  if (!body) return [];
  const intervals = getJoinIntervals(getFloorWallGraph(project, body.wall.floorId), body);
  return intervals.map((interval) =>
    createObstacle(interval, isAttic(getFloor(project, body.wall.floorId)) ? Infinity : body.wall.height),
  );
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
  project: Project,
  { width, height, sill }: PlacementOptions,
  wall: Wall,
  joins: OpeningRectangle[],
): Omit<OpeningRectangle, 'offset'> {
  const joinIntervals = joins.map(getOpeningInterval);
  const freeLengths = subtractIntervals({ start: 0, end: getWallLength(wall) }, joinIntervals).map(
    getIntervalLength,
  );
  const freeLength = Math.max(0, ...freeLengths);
  const maxHeadHeight = roundCoordinate(getMaxHeadHeight(project, wall, width + 2 * SHRUNK_MARGIN));
  const shrunkHeight = Math.min(height, maxHeadHeight);
  return {
    width:
      width <= freeLength + TOLERANCE
        ? width
        : clampValue(roundCoordinate(freeLength - 2 * SHRUNK_MARGIN), MIN_SHRUNK_SIZE, width),
    height: shrunkHeight,
    sill: Math.min(sill, roundCoordinate(maxHeadHeight - shrunkHeight)),
  };
}

function snapOffset(offset: number, width: number, { start, end }: CornerDistances, step: number): number {
  const centeredOffset = (start + end - width) / 2;
  return Math.abs(offset - centeredOffset) < step / 2
    ? centeredOffset
    : start + roundToStep(offset - start, step);
}

/** Positions an opening on `curve` as near to `point` as other openings and joined walls allow. */
function placeOnCurve(
  project: Project,
  curve: WallCurve,
  point: Point,
  options: PlacementOptions,
): WallPlacement {
  const { arc, bodies, chords } = curve;
  const [firstChord] = chords;
  const { width } = options;
  const { height, sill } = options.allowsShrinking ? shrinkToWall(project, options, firstChord, []) : options;
  const joins = getAttachedEndpoints(bodies).map((endpoint) =>
    createCenteredInterval(getArcDistance(arc, endpoint.point), endpoint.body.halfThickness),
  );
  const otherSlots = chords.flatMap((chord) =>
    getWallOpenings(project, chord.id)
      .filter(({ id }) => id !== options.openingId)
      .map((opening) => getOpeningSlot(arc, chord, opening)),
  );
  const middle = getArcLength(arc) / 2;
  const distanceFromMiddle = getArcDistance(arc, point) - middle;
  const centerDistance =
    middle + (options.step ? roundToStep(distanceFromMiddle, options.step) : distanceFromMiddle);
  const freeSlot = findFreeSlot(arc, centerDistance, getSlotLength(arc, firstChord, width), [
    ...joins,
    ...otherSlots,
  ]);
  const slot = freeSlot ?? createCenteredInterval(centerDistance, width);
  const { wallId, offset } = getSlotPosition(curve, slot);
  const chord = createChord({ ...firstChord, id: wallId }, arc, slot);
  return {
    wall: sliceWall(chord, { start: getJambWidth(chord) - offset, end: getWallLength(chord) }),
    position: { wallId, offset, width, height, sill },
    fits: freeSlot !== undefined && sill + height <= firstChord.height + TOLERANCE,
  };
}

/** Positions an opening on a wall as near to `centerDistance` as other openings, joined walls and piers allow. */
export function placeOpening(
  project: Project,
  wallId: string,
  centerDistance: number,
  options: PlacementOptions,
): WallPlacement | null {
  const wall = findEntity(project, 'walls', wallId);
  if (!wall) return null;
  const curve = findWallCurve(project, wallId);
  if (curve) return placeOnCurve(project, curve, getWallPoint(wall, centerDistance), options);
  const joins = [
    ...getJoinObstacles(project, wallId),
    ...getPierIntervals(project, wall).map((interval) =>
      createObstacle(interval, interval.coveringWall.height),
    ),
  ];
  const { width, height, sill } = options.allowsShrinking
    ? shrinkToWall(project, options, wall, joins)
    : options;
  const exactOffset = centerDistance - width / 2;
  const preferredOffset = options.step
    ? snapOffset(exactOffset, width, getCornerDistances(project, wall, centerDistance), options.step)
    : exactOffset;
  const offset = Math.max(Math.min(preferredOffset, getWallLength(wall) - width), 0);
  const obstacles = [
    ...joins,
    ...getWallOpenings(project, wallId).filter(({ id }) => id !== options.openingId),
  ];
  const freeOffset = findFreeOffsetUnderRoof(project, { offset, width, height, sill }, wall, obstacles);
  const position = { wallId, offset: freeOffset ?? offset, width, height, sill };
  const fits = freeOffset !== undefined;
  return { wall: fits ? getOpeningHost(project, position, wall) : wall, position, fits };
}

/** Positions an opening on the wall within `tolerance` of the pointer at `point`. A moved opening prefers its own wall. */
export function findOpeningPlacement(
  project: Project,
  floorId: string,
  point: Point,
  options: PlacementOptions & { tolerance: number; currentWallId?: string },
): (WallPlacement & { pointerSide: WallSide }) | null {
  const host = findEntity(project, 'walls', options.currentWallId ?? '');
  const currentWall =
    host && findMinimum(getWallRun(project, host), (part) => getWallFaceDistance(part, point));
  const maxDistance = currentWall ? getWallFaceDistance(currentWall, point) - WALL_CHANGE_DISTANCE : Infinity;
  const nearerWall =
    maxDistance >= 0
      ? findWallAt(project, floorId, point, Math.min(options.tolerance, maxDistance))
      : undefined;
  const wall = nearerWall ? (findPierBack(project, nearerWall)?.coveringWall ?? nearerWall) : currentWall;
  if (!wall) return null;
  const [distance, leftOffset] = toWallCoordinates(wall, point);
  const curve = findWallCurve(project, wall.id);
  const placement = curve
    ? placeOnCurve(project, curve, point, options)
    : placeOpening(project, wall.id, distance, options);
  return placement && { ...placement, pointerSide: leftOffset >= 0 ? 'left' : 'right' };
}
