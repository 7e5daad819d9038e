import type { Point } from './point';
import { getPolygonEdges } from './polygon';

/** Returns `getPolygonDistance` for many points and one `polygon`. Without a JIT compiler, it takes half the time. */
export function createDistanceField(polygon: readonly Point[]): (point: Point) => number {
  const edges = getPolygonEdges(polygon).map(([[startX, startY], [endX, endY]]) => {
    const [dx, dy] = [endX - startX, endY - startY];
    return { startX, startY, endY, dx, dy, squaredLength: dx * dx + dy * dy };
  });
  const edgeCount = edges.length;
  return ({ 0: pointX, 1: pointY }) => {
    let isInside = false;
    let minSquaredDistance = Infinity;
    for (let index = 0; index < edgeCount; index++) {
      const { startX, startY, endY, dx, dy, squaredLength } = edges[index];
      let x = pointX - startX;
      let y = pointY - startY;
      if (startY > pointY !== endY > pointY && x < (y * dx) / dy) isInside = !isInside;
      const projection = x * dx + y * dy;
      if (projection > 0) {
        const ratio = projection < squaredLength ? projection / squaredLength : 1;
        x -= dx * ratio;
        y -= dy * ratio;
      }
      const squaredDistance = x * x + y * y;
      if (squaredDistance < minSquaredDistance) minSquaredDistance = squaredDistance;
    }
    return isInside ? 0 : Math.sqrt(minSquaredDistance);
  };
}
