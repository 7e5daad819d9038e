import type { Interval } from '../../foundation/math/interval';
import type { Point } from '../../foundation/math/point';
import { TOLERANCE } from '../../foundation/math/scalar';
import { getFloorEntities } from '../../model/queries/entities';
import type { Project } from '../../model/schemas/projectSchema';
import { MIN_WALL_LENGTH, type Wall } from '../../model/schemas/wallSchema';
import { getWallLength, getWallPoint, getWallSegment, toWallCoordinates } from './wallAxis';
import { findWallCurve } from './wallCurves';
import { findWallBody, getFloorWallGraph } from './wallGraph';
import { getJoinIntervals, getWallFaceDistance } from './wallQueries';

/** Returns the sorted distances along `wall` at which other walls and dividers meet it. */
function getJunctionDistances(project: Project, wall: Wall): number[] {
  const body = findWallBody(project, wall.id);
  const joins = body ? getJoinIntervals(getFloorWallGraph(project, wall.floorId), body) : [];
  const dividerEnds = getFloorEntities(project.dividers, wall.floorId)
    .flatMap((divider) => getWallSegment(divider))
    .filter((point) => getWallFaceDistance(wall, point) <= TOLERANCE);
  return [
    ...joins.map(({ start, end }) => (start + end) / 2),
    ...dividerEnds.map((point) => toWallCoordinates(wall, point)[0]),
  ].sort((a, b) => a - b);
}

/** Returns the parts of the center line of `wall` between its junctions, from its start. A curve is not divided. */
export function getWallStretches(project: Project, wall: Wall): Interval[] {
  const length = getWallLength(wall);
  if (findWallCurve(project, wall.id)) return [{ start: 0, end: length }];
  const minLength = Math.max(MIN_WALL_LENGTH, wall.thickness) + TOLERANCE;
  const starts = [0];
  for (const distance of getJunctionDistances(project, wall)) {
    if (Math.min(distance - starts[starts.length - 1], length - distance) > minLength) starts.push(distance);
  }
  return starts.map((start, index) => ({ start, end: starts[index + 1] ?? length }));
}

/** Returns the stretch with `stretchIndex`, or the whole wall if there is none. */
export function getWallStretch(project: Project, wall: Wall, stretchIndex?: number): Interval {
  const stretch = stretchIndex === undefined ? undefined : getWallStretches(project, wall)[stretchIndex];
  return stretch ?? { start: 0, end: getWallLength(wall) };
}

/** Returns the index of the stretch beside `point`, or undefined if `wall` has only one. */
export function findStretchIndex(project: Project, wall: Wall, point: Point): number | undefined {
  const laterStretches = getWallStretches(project, wall).slice(1);
  const [distance] = toWallCoordinates(wall, point);
  return laterStretches.length > 0
    ? laterStretches.filter(({ start }) => start <= distance).length
    : undefined;
}

export function isWholeWall(wall: Wall, { start, end }: Interval): boolean {
  return start === 0 && end === getWallLength(wall);
}

/** Returns the counter-clockwise rectangle of `wall` within `stretch`. */
export function getStretchOutline(wall: Wall, { start, end }: Interval): Point[] {
  const halfThickness = wall.thickness / 2;
  return [
    getWallPoint(wall, start, halfThickness),
    getWallPoint(wall, start, -halfThickness),
    getWallPoint(wall, end, -halfThickness),
    getWallPoint(wall, end, halfThickness),
  ];
}
