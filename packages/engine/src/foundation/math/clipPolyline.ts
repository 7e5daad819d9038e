import type { Point } from './point';
import { TOLERANCE } from './scalar';
import { getDistance, interpolatePoint } from './vector';

type PointTest = (point: Point) => boolean;

function findBoundaryPoint(inside: Point, outside: Point, isInside: PointTest): Point {
  if (getDistance(inside, outside) < TOLERANCE) return inside;
  const midpoint = interpolatePoint(inside, outside, 0.5);
  return isInside(midpoint)
    ? findBoundaryPoint(midpoint, outside, isInside)
    : findBoundaryPoint(inside, midpoint, isInside);
}

/** Returns the parts of a line that `isInside` accepts. Each segment is assumed to cross the boundary at most once. */
export function clipPolyline(points: Point[], isInside: PointTest): Point[][] {
  const parts: Point[][] = [[]];
  const insideFlags = points.map(isInside);
  points.forEach((point, index) => {
    const isCrossing = index > 0 && insideFlags[index] !== insideFlags[index - 1];
    if (isCrossing && insideFlags[index]) parts.push([findBoundaryPoint(point, points[index - 1], isInside)]);
    const part = parts[parts.length - 1];
    if (insideFlags[index]) part.push(point);
    else if (isCrossing) part.push(findBoundaryPoint(points[index - 1], point, isInside));
  });
  const isOpenedLoop = parts.length > 1 && getDistance(points[0], points[points.length - 1]) === 0;
  const joinedParts = isOpenedLoop
    ? [...parts.slice(1, -1), parts[parts.length - 1].concat(parts[0].slice(1))]
    : parts;
  return joinedParts.filter((part) => part.length > 1);
}
