import { getDistance, getUnitVector, offsetPoint, type Point } from '@atrio/engine';

const SHIFT_DIRECTIONS = [0, 180, 60, 240, 120, 300].map(getUnitVector);

/** Returns `points`, each moved to the nearest position that is `spacing` clear of those before it, if any is. */
export function spreadMarkers(points: Point[], spacing: number): Point[] {
  const positions: Point[] = [];
  const isFree = (candidate: Point): boolean =>
    positions.every((position) => Math.round(getDistance(position, candidate)) >= spacing);
  for (const point of points) {
    const shiftedPoints = [spacing / 2, spacing].flatMap((distance) =>
      SHIFT_DIRECTIONS.map((direction) => offsetPoint(point, direction, distance)),
    );
    positions.push([point, ...shiftedPoints].find(isFree) ?? point);
  }
  return positions;
}
