import {
  getDistance,
  getVectorAngle,
  interpolatePoint,
  rotatePoint,
  subtractShapes,
  subtractVectors,
} from '@atrio/engine';
import type { Shape } from '@atrio/engine';
import {
  addLoft,
  addWalkableSurface,
  asPrimary,
  createFinish,
  createRectangle,
  FINISHES,
  getCellCenters,
  liftOutline,
  offsetOutline,
  setGroundCut,
} from '../../kit';
import type { Finish, Model, Vec2 } from '../../kit';
import { addRegion } from './regions';
import { closePath } from './shapes';

export const SURFACE_HEIGHT = 0.05;
/** The terrain is cut away below a surface, so that the two cannot z-fight at a distance. */
const FOUNDATION_DEPTH = 0.4;
export const TURF = createFinish('#4C9440');
export const LINE_PAINT = FINISHES.white;

interface SurfaceLayer {
  shapes: Shape[];
  material: Finish;
}

/** Returns the area that a line of `width` covers along each of `paths`. */
export function createMarkings(paths: Vec2[][], width: number): Shape[] {
  return paths.flatMap((path) =>
    path.slice(1).map((end, index) => {
      const start = path[index];
      const center = interpolatePoint(start, end, 0.5);
      const angle = getVectorAngle(subtractVectors(end, start));
      return createRectangle({ size: [getDistance(start, end) + width, width], center }).map((corner) =>
        rotatePoint(corner, angle, center),
      );
    }),
  );
}

/** Returns `paths` together with their mirror images in the other half of the field. */
export function mirrorPaths(paths: Vec2[][]): Vec2[][] {
  return [...paths, ...paths.map((path) => path.map(([x, y]): Vec2 => [-x, y]))];
}

/** Returns the line across a field of `width` at `x`. */
export function createCrossLine(x: number, width: number): Vec2[] {
  return [
    [x, -width / 2],
    [x, width / 2],
  ];
}

/** Returns the closed outline of an area of `size` that adjoins the end line at `endX`. */
export function createEndArea(endX: number, size: Vec2): Vec2[] {
  return closePath(createRectangle({ size, center: [endX - size[0] / 2, 0] }));
}

export function createMowingStripes([length, width]: Vec2): SurfaceLayer {
  const stripeCount = 9;
  const stripeWidth = length / stripeCount / 2;
  const shapes = getCellCenters(stripeCount, length).map((x) =>
    createRectangle({ size: [stripeWidth, width], center: [x + stripeWidth / 2, 0] }),
  );
  return { shapes, material: { ...createFinish('#5DA64B'), isBackground: true } };
}

/** Adds a walkable slab. Each of `layers` is inlaid into the ones before it, so no faces overlap. */
export function addMarkedSurface(
  model: Model,
  options: { outline: Vec2[]; material: Finish; layers: SurfaceLayer[] },
): void {
  const { outline } = options;
  const base = { shapes: [outline], material: { ...asPrimary(options.material), isBackground: true } };
  [base, ...options.layers].forEach(({ shapes, material }, index) => {
    const upperShapes = options.layers.slice(index).flatMap((layer) => layer.shapes);
    for (const region of subtractShapes(shapes, upperShapes))
      addRegion(model, { region, position: [0, 0, SURFACE_HEIGHT], material });
  });
  addLoft(model, {
    sections: [liftOutline(outline, -FOUNDATION_DEPTH), liftOutline(outline, SURFACE_HEIGHT)],
    capped: false,
    material: base.material,
  });
  setGroundCut(model, { outline: offsetOutline(outline, -0.05), depth: FOUNDATION_DEPTH });
  addWalkableSurface(model, { outline, height: SURFACE_HEIGHT });
}
