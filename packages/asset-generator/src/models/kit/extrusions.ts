import { ShapeUtils, Vector2 } from 'three';
import { addMesh, type PartOptions } from './mesh';
import type { Model, Vec2, Vec3 } from './model';
import { withTransform, type Transform } from './transforms';

/** Limits the inset of a sharp corner to about twice the bevel. */
const MIN_MITER_DIVISOR = 0.5;

interface ExtrusionOptions extends PartOptions {
  /** A simple polygon, in either winding. */
  outline: readonly Vec2[];
  holes?: readonly (readonly Vec2[])[];
  /** Chamfer around both end faces. It does not enlarge the part. */
  bevel?: number;
}

/** Returns `outline` without repeated points, in the requested winding. */
function createLoop(outline: readonly Vec2[], isClockwise: boolean): Vector2[] {
  const loop = outline
    .map((point) => new Vector2(...point))
    .filter((point, index, points) => point.distanceTo(points[(index + 1) % points.length]) > 1e-7);
  return ShapeUtils.isClockWise(loop) === isClockwise ? loop : loop.reverse();
}

/** Moves every edge of `loop` to its left by `distance`. */
function insetLoop(loop: Vector2[], distance: number): Vector2[] {
  const edgeNormals = loop.map((point, index) => {
    const next = loop[(index + 1) % loop.length];
    return new Vector2(point.y - next.y, next.x - point.x).normalize();
  });
  return loop.map((point, index) => {
    const incoming = edgeNormals[(index + loop.length - 1) % loop.length];
    const outgoing = edgeNormals[index];
    const miterLength = distance / Math.max(1 + incoming.dot(outgoing), MIN_MITER_DIVISOR);
    return point.clone().addScaledVector(incoming.clone().add(outgoing), miterLength);
  });
}

/** Returns `outline` counter-clockwise, with its edges moved outwards by `distance` (inwards if negative). */
export function offsetOutline(outline: readonly Vec2[], distance: number): Vec2[] {
  return insetLoop(createLoop(outline, false), -distance).map(({ x, y }) => [x, y]);
}

/** Extrudes a plan outline of [x, y] points from z = 0 up to `height`. */
export function addPrism(model: Model, options: ExtrusionOptions & { height: number }): void {
  const { outline, holes = [], height, bevel = 0 } = options;
  const loops = [createLoop(outline, false), ...holes.map((hole) => createLoop(hole, true))];
  const layers = bevel
    ? [
        { inset: bevel, z: 0 },
        { inset: 0, z: bevel },
        { inset: 0, z: height - bevel },
        { inset: bevel, z: height },
      ]
    : [
        { inset: 0, z: 0 },
        { inset: 0, z: height },
      ];
  const vertices = layers.flatMap(({ inset, z }) =>
    loops.flatMap((loop) => insetLoop(loop, inset)).map(({ x, y }): Vec3 => [x, y, z]),
  );
  const layerSize = vertices.length / layers.length;
  const topOffset = vertices.length - layerSize;
  const faces = ShapeUtils.triangulateShape(loops[0], loops.slice(1)).flatMap((triangle) => [
    [...triangle].reverse(),
    triangle.map((index) => index + topOffset),
  ]);
  let loopStart = 0;
  while (loopStart < topOffset) {
    for (const loop of loops) {
      for (let index = 0; index < loop.length; index++) {
        const current = loopStart + index;
        const next = loopStart + ((index + 1) % loop.length);
        faces.push([current, next, next + layerSize, current + layerSize]);
      }
      loopStart += loop.length;
    }
  }
  addMesh(model, { ...options, vertices, faces });
}

function addOrientedPrism(
  model: Model,
  options: ExtrusionOptions,
  height: number,
  orientation: Transform,
): void {
  const { position, rotation, scale, ...shape } = options;
  withTransform(model, { position, rotation, scale }, () =>
    addPrism(model, { ...shape, ...orientation, height }),
  );
}

/** Extrudes a front view of [x, z] points along y, from -depth / 2 to depth / 2. */
export function addFrontProfile(model: Model, options: ExtrusionOptions & { depth: number }): void {
  addOrientedPrism(model, options, options.depth, {
    position: [0, options.depth / 2, 0],
    rotation: [90, 0, 0],
  });
}

/** Extrudes a side view of [y, z] points along x, from -width / 2 to width / 2. */
export function addSideProfile(model: Model, options: ExtrusionOptions & { width: number }): void {
  addOrientedPrism(model, options, options.width, {
    position: [-options.width / 2, 0, 0],
    rotation: [90, 0, 90],
  });
}
