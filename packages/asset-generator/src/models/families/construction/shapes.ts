import { getDistance, getVectorAngle, interpolatePoint, subtractVectors } from '@atrio/engine';
import {
  createArc,
  createSymmetricOutline,
  getCellCenters,
  getPolarPoint,
  withTransform,
  type Model,
  type Transform,
  type Vec2,
} from '../../kit';

interface RingSectorOptions {
  innerRadius: number;
  outerRadius: number;
  startAngle: number;
  endAngle: number;
  center?: Vec2;
  segments?: number;
}

export function createRingSector({ innerRadius, outerRadius, ...arc }: RingSectorOptions): Vec2[] {
  return [
    ...createArc({ ...arc, radius: outerRadius }),
    ...createArc({ ...arc, radius: innerRadius }).reverse(),
  ];
}

/** Returns an outline that alternates between `radius` and `innerRadius`, for ribs and flutes. */
export function createStar(options: { radius: number; innerRadius: number; pointCount: number }): Vec2[] {
  return getCellCenters(options.pointCount * 2, 360).map((angle, index) =>
    getPolarPoint(index % 2 === 0 ? options.radius : options.innerRadius, angle),
  );
}

/** Returns the front view of a gabled wall. */
export function createGableOutline(options: { width: number; eaveHeight: number; rise: number }): Vec2[] {
  const { width, eaveHeight, rise } = options;
  return createSymmetricOutline([
    [width / 2, 0],
    [width / 2, eaveHeight],
    [0, eaveHeight + rise],
  ]);
}

/** Calls `addParts` for each edge of `path`, in a frame centered on the edge with +x along it. */
export function repeatAlongEdges(
  model: Model,
  path: readonly Vec2[],
  addParts: (length: number, index: number) => void,
): void {
  path.slice(1).forEach((end, index) => {
    const start = path[index];
    const transform: Transform = {
      position: [...interpolatePoint(start, end, 0.5), 0],
      rotation: [0, 0, getVectorAngle(subtractVectors(end, start))],
    };
    withTransform(model, transform, () => addParts(getDistance(start, end), index));
  });
}

export function closePath(outline: readonly Vec2[]): Vec2[] {
  return [...outline, outline[0]];
}
