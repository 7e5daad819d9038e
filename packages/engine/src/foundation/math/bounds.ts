import type { Bounds, Point, Point3 } from './point';

/** Returns the plan bounds of `points`. For an empty array, the minima are Infinity and the maxima -Infinity. */
export function getBounds(points: readonly (Point | Point3)[]): Bounds {
  let minX = Infinity;
  let minY = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;
  for (let index = 0; index < points.length; index++) {
    const x = points[index][0];
    const y = points[index][1];
    if (x < minX) minX = x;
    if (x > maxX) maxX = x;
    if (y < minY) minY = y;
    if (y > maxY) maxY = y;
  }
  return { minX, minY, maxX, maxY };
}

/** Returns the smallest bounds that contain all of `boundsList`. */
export function mergeBounds(boundsList: readonly Bounds[]): Bounds {
  const merged = getBounds([]);
  for (let index = 0; index < boundsList.length; index++) {
    const { minX, minY, maxX, maxY } = boundsList[index];
    if (minX < merged.minX) merged.minX = minX;
    if (maxX > merged.maxX) merged.maxX = maxX;
    if (minY < merged.minY) merged.minY = minY;
    if (maxY > merged.maxY) merged.maxY = maxY;
  }
  return merged;
}

export function getBoundsArea({ minX, minY, maxX, maxY }: Bounds): number {
  return (maxX - minX) * (maxY - minY);
}

export function expandBounds({ minX, minY, maxX, maxY }: Bounds, margin: number): Bounds {
  return { minX: minX - margin, minY: minY - margin, maxX: maxX + margin, maxY: maxY + margin };
}

export function getBoundsCenter({ minX, minY, maxX, maxY }: Bounds): Point {
  return [(minX + maxX) / 2, (minY + maxY) / 2];
}

/** Returns the corners of `bounds` counter-clockwise from (minX, minY). */
export function getBoundsCorners({ minX, minY, maxX, maxY }: Bounds): Point[] {
  return [
    [minX, minY],
    [maxX, minY],
    [maxX, maxY],
    [minX, maxY],
  ];
}

export function doBoundsIntersect(a: Bounds, b: Bounds): boolean {
  return a.minX <= b.maxX && b.minX <= a.maxX && a.minY <= b.maxY && b.minY <= a.maxY;
}

export function isPointInBounds(point: Point, bounds: Bounds): boolean {
  return (
    point[0] >= bounds.minX && point[0] <= bounds.maxX && point[1] >= bounds.minY && point[1] <= bounds.maxY
  );
}

/** Returns the parts of `bounds` east, west, north and south of an `obstacle` that intersects it. */
export function getBoundsAround(bounds: Bounds, obstacle: Bounds): Bounds[] {
  return [
    { ...bounds, minX: obstacle.maxX },
    { ...bounds, maxX: obstacle.minX },
    { ...bounds, minY: obstacle.maxY },
    { ...bounds, maxY: obstacle.minY },
  ].filter(({ minX, minY, maxX, maxY }) => minX < maxX && minY < maxY);
}
