import { subtractShapes } from '../../foundation/math/clipping';
import { findMinimum } from '../../foundation/math/collections';
import {
  createCenteredInterval,
  getIntervalLength,
  type Interval,
  intersectIntervals,
} from '../../foundation/math/interval';
import type { Point } from '../../foundation/math/point';
import { findLargestRegion, getPolygonEdges, removeCollinearPoints } from '../../foundation/math/polygon';
import { createOutwardStrip, removeSlivers } from '../../foundation/math/regionEdges';
import { roundToStep } from '../../foundation/math/scalar';
import { getFloorFootprint } from '../../geometry/floors/floorGeometry';
import { getOpeningCenter, getWallOpenings } from '../../geometry/openings/openingQueries';
import { getAxisPart, projectOnAxis } from '../../geometry/walls/dividerGeometry';
import {
  createWallAxis,
  getWallLength,
  getWallPoint,
  toWallCoordinates,
  type WallAxis,
} from '../../geometry/walls/wallAxis';
import { getCenterLineDistance } from '../../geometry/walls/wallQueries';
import { getFloorEntities } from '../../model/queries/entities';
import type { Project } from '../../model/schemas/projectSchema';
import type { RoomType } from '../../model/schemas/roomSchema';
import { ROOM_TEMPLATES } from './roomTemplates';

interface AttachmentInput {
  floorId: string;
  roomType: RoomType;
  /** One tapped point, or two opposite corners. */
  points: Point[];
  gridSize: number;
}

/** A gesture that stays farther from every facade attaches to none. */
const MAX_FACADE_DISTANCE = 3;
/** A side within this distance of the end of its facade moves to that end. */
const CORNER_SNAP_DISTANCE = 0.45;
const MIN_SIDE_LENGTH = 0.5;

/** Returns the distances along `facade` that `points` span. */
function getSpan(facade: WallAxis, points: Point[]): Interval {
  return intersectIntervals(projectOnAxis(facade, points), { start: 0, end: getWallLength(facade) });
}

function getDepth(facade: WallAxis, points: Point[]): number {
  return Math.max(...points.map((point) => -toWallCoordinates(facade, point)[1]));
}

/** Returns the outer face, with the building on its left, that `points` are nearest to and span most of. */
function findFacade(project: Project, floorId: string, points: Point[]): WallAxis | undefined {
  const getGap = (facade: WallAxis): number =>
    Math.min(...points.map((point) => getCenterLineDistance(facade, point)));
  const facades = getFloorFootprint(project, floorId)
    .flatMap(({ polygon }) => getPolygonEdges(removeCollinearPoints(polygon)))
    .map((edge) => createWallAxis(...edge))
    .filter((facade) => getGap(facade) <= MAX_FACADE_DISTANCE)
    .filter((facade) => points.length === 1 || getDepth(facade, points) > 0);
  return findMinimum(facades, (facade) => getGap(facade) - getIntervalLength(getSpan(facade, points)));
}

/** Returns a span of `width` along `facade`, centered on the door nearest to `point` within it, or else on `point`. */
function getTappedSpan(
  project: Project,
  floorId: string,
  facade: WallAxis,
  point: Point,
  width: number,
): Interval {
  const [tappedDistance] = toWallCoordinates(facade, point);
  const doorDistances = getFloorEntities(project.walls, floorId).flatMap((wall) =>
    getWallOpenings(project, wall.id)
      .filter(({ kind }) => kind === 'door')
      .map((door) => getWallPoint(wall, getOpeningCenter(door)))
      .filter((center) => getCenterLineDistance(facade, center) <= wall.thickness)
      .map((center) => toWallCoordinates(facade, center)[0]),
  );
  const doorDistance = findMinimum(
    doorDistances,
    (distance) => Math.abs(distance - tappedDistance),
    width / 2,
  );
  return createCenteredInterval(doorDistance ?? tappedDistance, width);
}

/** Returns the span of `width` from `start`, moved to the end of `facade` that it is near, or stretched to both. */
function snapToCorners(facade: WallAxis, start: number, width: number): Interval {
  const length = getWallLength(facade);
  const isAtEnd = Math.max(start, 0) + width > length - CORNER_SNAP_DISTANCE;
  if (start < CORNER_SNAP_DISTANCE) return { start: 0, end: isAtEnd ? length : width };
  return isAtEnd ? { start: Math.max(length - width, 0), end: length } : { start, end: start + width };
}

/**
 * Returns the outline of a porch or balcony against the facade at `points`, whatever its angle, or null if no facade
 * is near. A tap gives the default size of `roomType`.
 */
export function getAttachedOutline(
  project: Project,
  { floorId, roomType, points, gridSize }: AttachmentInput,
): Point[] | null {
  const facade = findFacade(project, floorId, points);
  if (!facade) return null;
  const template = ROOM_TEMPLATES[roomType];
  const isTap = points.length === 1;
  const span = isTap
    ? getTappedSpan(project, floorId, facade, points[0], template.width)
    : getSpan(facade, points);
  const roundSize = (size: number): number => Math.max(roundToStep(size, gridSize), MIN_SIDE_LENGTH);
  const { width, depth } = isTap
    ? template
    : { width: roundSize(getIntervalLength(span)), depth: roundSize(getDepth(facade, points)) };
  const rectangle = createOutwardStrip(getAxisPart(facade, snapToCorners(facade, span.start, width)), depth);
  const occupiedRegions = [
    ...getFloorFootprint(project, floorId),
    ...getFloorEntities(project.rooms, floorId),
  ];
  const region = findLargestRegion(removeSlivers(subtractShapes([rectangle], occupiedRegions)));
  return region ? removeCollinearPoints(region.polygon) : null;
}
