import { findMinimum } from '../../foundation/math/collections';
import { isInInterval, type Interval } from '../../foundation/math/interval';
import type { Point } from '../../foundation/math/point';
import {
  getPolygonEdges,
  getRegionDistance,
  orientCounterClockwise,
  removeCollinearPoints,
} from '../../foundation/math/polygon';
import {
  normalizeDegrees,
  roundCoordinate,
  roundToStep,
  TOLERANCE,
  toRadians,
} from '../../foundation/math/scalar';
import { getClosestSegmentPoint, getSegmentDistance } from '../../foundation/math/segment';
import { transformPoints, type PlanTransform } from '../../foundation/math/transform';
import {
  getDirection,
  getDistance,
  getDotProduct,
  getVectorAngle,
  offsetPoint,
  roundPoint,
} from '../../foundation/math/vector';
import { getFloorEntities } from '../../model/queries/entities';
import {
  KITCHEN_UNIT_WIDTHS,
  MAX_KITCHEN_LEG_COUNT,
  MAX_KITCHEN_RUN_LENGTH,
  type KitchenRun,
} from '../../model/schemas/kitchenRunSchema';
import type { Project } from '../../model/schemas/projectSchema';
import { getWallUnion } from '../walls/detectRooms';
import { getWallDirection, getWallLength, getWallPoint, toWallCoordinates } from '../walls/wallAxis';
import { getCenterLineDistance } from '../walls/wallQueries';
import { getKitchenLegs } from './kitchenSpans';

/** The inner faces of the walls around a space. A distance along it runs counter-clockwise and may exceed one lap. */
export interface WallTrack {
  ring: Point[];
  cornerDistances: number[];
  perimeter: number;
}

interface TrackCorner {
  distance: number;
  /** True for an inside corner that a run can turn. */
  isTurnable: boolean;
}

/** A drag may start this far outside a room, in meters. */
const MAX_TRACK_DISTANCE = 0.6;
const CORNER_SNAP_DISTANCE = 0.4;
/** An outer leg is at least as long as a corner unit. */
const MIN_LEG_LENGTH = 0.9;
/** The turn at a corner, in degrees. A smaller one belongs to a curve. */
const TURN_RANGE: Interval = { start: 25, end: 125 };
/** Keeps the two ends of a run around a whole room apart. */
const MIN_END_GAP = 1.3;

/** Returns the track of the walled space at `point`. Dividers do not bound it. */
export function findWallTrack(project: Project, floorId: string, point: Point): WallTrack | undefined {
  const { rooms } = getWallUnion(getFloorEntities(project.walls, floorId));
  const region = findMinimum(rooms, (room) => getRegionDistance(point, room), MAX_TRACK_DISTANCE);
  if (!region) return undefined;
  const ring = removeCollinearPoints(orientCounterClockwise(region.polygon));
  const cornerDistances: number[] = [];
  let perimeter = 0;
  for (const edge of getPolygonEdges(ring)) {
    cornerDistances.push(perimeter);
    perimeter += getDistance(...edge);
  }
  return { ring, cornerDistances, perimeter };
}

/** Returns the distance along `track` of its point nearest to `point`, in the lap nearest to `previousDistance`. */
export function getTrackDistance(track: WallTrack, point: Point, previousDistance: number = 0): number {
  const gaps = getPolygonEdges(track.ring).map((edge) => getSegmentDistance(point, ...edge));
  const index = gaps.indexOf(Math.min(...gaps));
  const [start, end] = getPolygonEdges(track.ring)[index];
  const distance =
    track.cornerDistances[index] + getDistance(start, getClosestSegmentPoint(point, start, end));
  return distance + roundToStep(previousDistance - distance, track.perimeter);
}

function getTrackPoint({ ring, cornerDistances, perimeter }: WallTrack, distance: number): Point {
  const lapDistance = distance - Math.floor(distance / perimeter) * perimeter;
  const index = cornerDistances.findLastIndex((cornerDistance) => cornerDistance <= Math.max(0, lapDistance));
  const direction = getDirection(ring[index], ring[(index + 1) % ring.length]);
  return roundPoint(offsetPoint(ring[index], direction, lapDistance - cornerDistances[index]));
}

/** Returns the corners of the lap of `distance` and of the laps before and after it, in ascending order. */
function getTrackCorners({ ring, cornerDistances, perimeter }: WallTrack, distance: number): TrackCorner[] {
  const angles = getPolygonEdges(ring).map((edge) => getVectorAngle(getDirection(...edge)));
  return [-1, 0, 1].flatMap((lapOffset) =>
    cornerDistances.map((cornerDistance, index) => ({
      distance: cornerDistance + (Math.floor(distance / perimeter) + lapOffset) * perimeter,
      isTurnable: isInInterval(
        normalizeDegrees(angles[index] - angles[(index || angles.length) - 1]),
        TURN_RANGE,
      ),
    })),
  );
}

/** Returns the path along the whole wall face at `distance`. */
export function traceWholeFace(track: WallTrack, distance: number): Point[] {
  const corners = getTrackCorners(track, distance);
  const index = corners.findIndex((corner) => corner.distance > distance);
  return traceKitchenPath(track, corners[index - 1].distance, corners[index].distance);
}

/** Returns `distance` at a nearby corner, or else a multiple of `step` from the nearest corner. */
export function snapTrackDistance(track: WallTrack, distance: number, step: number): number {
  const corner = findMinimum(getTrackCorners(track, distance), (other) =>
    Math.abs(other.distance - distance),
  );
  const offset = distance - (corner?.distance ?? 0);
  return distance - offset + (Math.abs(offset) < CORNER_SNAP_DISTANCE ? 0 : roundToStep(offset, step));
}

/**
 * Returns the path of a run from `origin` towards `target`, which are distances along `track`. It ends early at a corner
 * that it cannot turn, and is empty if it would be shorter than a unit.
 */
export function traceKitchenPath(track: WallTrack, origin: number, target: number): Point[] {
  const sign = target < origin ? -1 : 1;
  const maxReach = Math.min(Math.abs(target - origin), track.perimeter - MIN_END_GAP, MAX_KITCHEN_RUN_LENGTH);
  const corners = getTrackCorners(track, origin)
    .map(({ distance, isTurnable }) => ({ reach: sign * (distance - origin), isTurnable }))
    .filter(({ reach }) => reach > TOLERANCE && reach < maxReach - TOLERANCE)
    .sort((a, b) => a.reach - b.reach);
  const stop = corners.find(({ isTurnable }, index) => !isTurnable || index === MAX_KITCHEN_LEG_COUNT - 1);
  const endReach = stop?.reach ?? maxReach;
  const reaches = [0, ...corners.map(({ reach }) => reach).filter((reach) => reach < endReach), endReach];
  if (reaches.length > 2 && reaches[1] < MIN_LEG_LENGTH - TOLERANCE) reaches.shift();
  if (reaches.length > 2 && endReach - reaches[reaches.length - 2] < MIN_LEG_LENGTH - TOLERANCE)
    reaches.pop();
  if (reaches[reaches.length - 1] - reaches[0] < KITCHEN_UNIT_WIDTHS.min) return [];
  const path = reaches.map((reach) => getTrackPoint(track, origin + sign * reach));
  return sign > 0 ? path : path.reverse();
}

/** Returns the fields of `run` with `path`. A chosen unit keeps its plan position along the nearest leg of its direction. */
export function getPathChanges(run: KitchenRun, path: Point[]): Pick<KitchenRun, 'path' | 'chosenUnits'> {
  const [previousLegs, legs] = [run.path, path].map(getKitchenLegs);
  const chosenUnits = run.chosenUnits.flatMap((unit) => {
    const previousLeg = previousLegs.at(unit.legIndex);
    if (!previousLeg) return [];
    const point = getWallPoint(previousLeg, unit.distance);
    const leg = findMinimum(
      legs.filter(
        (other) =>
          getDotProduct(getWallDirection(other), getWallDirection(previousLeg)) >
          Math.cos(toRadians(TURN_RANGE.start)),
      ),
      (other) => getCenterLineDistance(other, point),
    );
    return leg
      ? [
          {
            ...unit,
            legIndex: legs.indexOf(leg),
            distance: roundCoordinate(toWallCoordinates(leg, point)[0]),
          },
        ]
      : [];
  });
  return { path, chosenUnits };
}

/** Returns the fields of `run` after `transform`. A reflection reverses the path, which keeps the units to its left. */
export function transformKitchenRun(run: KitchenRun, transform: PlanTransform): Partial<KitchenRun> {
  const path = transformPoints(run.path, transform);
  if (!transform.isMirrored) return { path };
  const lengths = getKitchenLegs(run.path).map(getWallLength);
  const chosenUnits = run.chosenUnits
    .filter(({ legIndex }) => legIndex < lengths.length)
    .map((unit) => ({
      ...unit,
      legIndex: lengths.length - 1 - unit.legIndex,
      distance: roundCoordinate(lengths[unit.legIndex] - unit.distance),
    }));
  return { path: path.reverse(), chosenUnits };
}
