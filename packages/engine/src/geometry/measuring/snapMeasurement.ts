import { getBounds } from '../../foundation/math/bounds';
import { findMinimum } from '../../foundation/math/collections';
import type { Point } from '../../foundation/math/point';
import { isPointInPolygon } from '../../foundation/math/polygon';
import { roundToStep } from '../../foundation/math/scalar';
import {
  getClosestSegmentPoint,
  getProjectionRatio,
  getSegmentDistance,
  type Segment,
} from '../../foundation/math/segment';
import { getDistance, interpolatePoint, roundPoint } from '../../foundation/math/vector';
import type { Project } from '../../model/schemas/projectSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import { getWallPoint, toWallCoordinates } from '../walls/wallAxis';
import { findWallGeometry } from '../walls/wallGeometry';
import { getFloorWallGraph } from '../walls/wallGraph';
import {
  CONTACT_DISTANCE,
  intersectEdgeLines,
  isPointOnEdge,
  searchEdges,
  type MeasurableEdge,
} from './measurableEdges';

interface MeasureSnap {
  point: Point;
  kind: 'perpendicular' | 'corner' | 'edge' | 'grid';
  /** The edges that `point` lies on. */
  guides: Segment[];
  /** Identifies the target, and stays equal while `point` slides along it. Null for the grid. */
  key: string | null;
}

export interface MeasureSnapOptions {
  /** Snap distance in meters. */
  tolerance: number;
  gridSize: number;
}

interface SnapScope extends MeasureSnapOptions {
  project: Project;
  floorId: string;
}

/** Limits the pairs of edges that are tested for corners in a distant view. */
const MAX_EDGE_COUNT = 16;
/** A measurement that meets an edge within about 8° of a right angle becomes perpendicular to it. */
const PERPENDICULAR_SLOPE = 0.14;

function createSnap(kind: MeasureSnap['kind'], point: Point, edges: MeasurableEdge[]): MeasureSnap {
  return {
    point: roundPoint(point),
    kind,
    guides: edges.map(({ segment }) => segment),
    key: [kind, ...edges.map(({ element, index }) => `${element.id}/${index}`)].join(':'),
  };
}

/** Returns the walls between whose faces `point` lies. */
function findSurroundingWalls({ project, floorId }: SnapScope, point: Point): Wall[] {
  const walls = getFloorWallGraph(project, floorId)
    .index.search(getBounds([point]))
    .map(({ wall }) => wall)
    .filter((wall) => Math.abs(toWallCoordinates(wall, point)[1]) < wall.thickness / 2 - CONTACT_DISTANCE);
  const isInWall = walls.some(({ id }) =>
    isPointInPolygon(point, findWallGeometry(project, id)?.outline ?? []),
  );
  return isInWall ? walls : [];
}

/** Moves a `point` inside a wall to the face towards `target` if that is within reach, or else to the nearer face. */
function moveToFace(scope: SnapScope, point: Point, target: Point): Point {
  return findSurroundingWalls(scope, point).reduce((position, wall) => {
    const halfThickness = wall.thickness / 2;
    const [distance, leftOffset] = toWallCoordinates(wall, position);
    const [targetDistance, targetOffset] = toWallCoordinates(wall, target);
    const facingOffset = Math.sign(targetOffset) * halfThickness;
    const isAcross =
      Math.abs(targetOffset) >
      Math.max(halfThickness, PERPENDICULAR_SLOPE * Math.abs(targetDistance - distance));
    const isReachable =
      Math.abs(facingOffset - leftOffset) <= Math.max(scope.tolerance, halfThickness) + CONTACT_DISTANCE;
    if (isAcross && isReachable) return getWallPoint(wall, distance, facingOffset);
    return getWallPoint(wall, distance, leftOffset < 0 ? -halfThickness : halfThickness);
  }, point);
}

function findCorners(edges: MeasurableEdge[]): MeasureSnap[] {
  return edges.flatMap((edge, index) =>
    edges.slice(index + 1).flatMap((other) => {
      const corner = intersectEdgeLines(edge, other);
      return corner && isPointOnEdge(corner, edge) && isPointOnEdge(corner, other)
        ? createSnap('corner', corner, [edge, other])
        : [];
    }),
  );
}

function findPerpendicularFeet(edges: MeasurableEdge[], origin: Point): MeasureSnap[] {
  return edges.flatMap((edge) => {
    const foot = interpolatePoint(...edge.segment, getProjectionRatio(origin, ...edge.segment));
    return isPointOnEdge(foot, edge) && !isPointOnEdge(origin, edge)
      ? createSnap('perpendicular', foot, [edge])
      : [];
  });
}

/** Snaps to whole grid steps from `origin`, or to its row or column. */
function snapToGridSteps({ tolerance, gridSize }: SnapScope, point: Point, origin?: Point): MeasureSnap {
  const [x, y] = point.map((value, axis) => {
    if (!origin) return roundToStep(value, gridSize);
    const delta = value - origin[axis];
    return origin[axis] + (Math.abs(delta) <= tolerance / 2 ? 0 : roundToStep(delta, gridSize));
  });
  return { point: roundPoint([x, y]), kind: 'grid', guides: [], key: null };
}

/** Snaps one end. `target` is the other end, from which a perpendicular is dropped if `isTargetFixed`. */
function snapEnd(scope: SnapScope, pointer: Point, target: Point, isTargetFixed: boolean): MeasureSnap {
  const { project, floorId, tolerance } = scope;
  const point = moveToFace(scope, pointer, target);
  const edges = searchEdges(project, floorId, point, tolerance)
    .sort((a, b) => getSegmentDistance(point, ...a.segment) - getSegmentDistance(point, ...b.segment))
    .slice(0, MAX_EDGE_COUNT);
  const findNearest = (snaps: MeasureSnap[], radius: number): MeasureSnap | undefined =>
    findMinimum(
      snaps.filter((snap) => snap.kind !== 'edge' || findSurroundingWalls(scope, snap.point).length === 0),
      (snap) => getDistance(snap.point, point),
      radius,
    );
  const feet = isTargetFixed ? findPerpendicularFeet(edges, target) : [];
  const closestPoints = edges.map((edge) =>
    createSnap('edge', getClosestSegmentPoint(point, ...edge.segment), [edge]),
  );
  return (
    findNearest(feet, tolerance) ??
    findNearest(findCorners(edges), tolerance) ??
    findNearest(feet, PERPENDICULAR_SLOPE * getDistance(point, target)) ??
    findNearest(closestPoints, tolerance) ??
    snapToGridSteps(scope, pointer, isTargetFixed ? target : undefined)
  );
}

/** Snaps both ends of a measurement to wall faces, dividers, jambs, objects and their corners. */
export function snapMeasurement(
  project: Project,
  floorId: string,
  [startPointer, endPointer]: Segment,
  options: MeasureSnapOptions,
): [start: MeasureSnap, end: MeasureSnap] {
  const scope = { ...options, project, floorId };
  const start = snapEnd(scope, startPointer, endPointer, false);
  const end = snapEnd(scope, endPointer, start.point, true);
  const canStartSlide = start.kind === 'edge' && end.kind === 'corner';
  return [canStartSlide ? snapEnd(scope, startPointer, end.point, true) : start, end];
}

/** Snaps one end of a measurement whose other end stays at `origin`. */
export function snapMeasurementEnd(
  project: Project,
  floorId: string,
  [origin, pointer]: Segment,
  options: MeasureSnapOptions,
): MeasureSnap {
  return snapEnd({ ...options, project, floorId }, pointer, origin, true);
}
