import { Quaternion, ShapeUtils, Vector2, Vector3 } from 'three';
import { addMesh, type PartOptions } from './mesh';
import type { Model, Vec3 } from './model';
import { smoothPath } from './outlines';
import { spaceEvenly } from './transforms';

const Z_AXIS = new Vector3(0, 0, 1);

/** Returns the quads of a row-major vertex grid. With `wraps`, the last column joins the first. */
export function createGridFaces(rowCount: number, columnCount: number, wraps: boolean): number[][] {
  const faces: number[][] = [];
  for (let row = 0; row < rowCount - 1; row++) {
    for (let column = 0; column < (wraps ? columnCount : columnCount - 1); column++) {
      const current = row * columnCount + column;
      const next = row * columnCount + ((column + 1) % columnCount);
      faces.push([current, next, next + columnCount, current + columnCount]);
    }
  }
  return faces;
}

/** Triangulates a near-planar simple polygon, keeping its winding. */
function triangulatePolygon(polygon: readonly Vec3[]): number[][] {
  const points = polygon.map((point) => new Vector3(...point));
  const normal = new Vector3();
  points.forEach((point, index) => normal.add(point.clone().cross(points[(index + 1) % points.length])));
  if (normal.lengthSq() === 0) return [];
  const toPlane = new Quaternion().setFromUnitVectors(normal.normalize(), Z_AXIS);
  const planarPoints = points
    .map((point) => point.applyQuaternion(toPlane))
    .map(({ x, y }) => new Vector2(x, y));
  return ShapeUtils.triangulateShape(planarPoints, []);
}

function reverseFaces(faces: number[][]): number[][] {
  return faces.map((face) => [...face].reverse());
}

function getSignedVolume(vertices: Vec3[], faces: number[][]): number {
  let volume = 0;
  for (const face of faces) {
    const points = face.map((index) => new Vector3(...vertices[index]));
    for (let index = 2; index < points.length; index++) {
      volume += points[0].dot(points[index - 1].clone().cross(points[index])) / 6;
    }
  }
  return volume;
}

interface LoftOptions extends PartOptions {
  /** Closed loops with equal point counts, in either winding. */
  sections: readonly (readonly Vec3[])[];
  /** Whether the first and last sections are filled. Defaults to true. */
  capped?: boolean;
}

/** Adds a solid whose surface passes through `sections`. */
export function addLoft(model: Model, options: LoftOptions): void {
  const { sections, capped = true } = options;
  const vertices = sections.flat();
  const lastSection = sections[sections.length - 1];
  const lastOffset = vertices.length - lastSection.length;
  const sides = createGridFaces(sections.length, lastSection.length, true);
  const solid = [
    ...sides,
    ...reverseFaces(triangulatePolygon(sections[0])),
    ...triangulatePolygon(lastSection).map((face) => face.map((index) => index + lastOffset)),
  ];
  const faces = capped ? solid : sides;
  addMesh(model, {
    ...options,
    vertices,
    faces: getSignedVolume(vertices, solid) < 0 ? reverseFaces(faces) : faces,
  });
}

function addTwoSidedMesh(
  model: Model,
  options: PartOptions,
  vertices: readonly Vec3[],
  faces: number[][],
): void {
  const backFaces = reverseFaces(faces).map((face) => face.map((index) => index + vertices.length));
  addMesh(model, { ...options, vertices: [...vertices, ...vertices], faces: [...faces, ...backFaces] });
}

/** Adds a flat polygon without thickness, visible from both sides. */
export function addPolygon(model: Model, options: PartOptions & { points: readonly Vec3[] }): void {
  addTwoSidedMesh(model, options, options.points, triangulatePolygon(options.points));
}

interface SurfaceOptions extends PartOptions {
  /** Cell counts along u and v. */
  segments: readonly [number, number];
  /** Maps u and v in [0, 1] to a position. */
  getPoint: (u: number, v: number) => Vec3;
}

/** Adds a curved sheet without thickness (cloth, a leaf, a shade), visible from both sides. */
export function addSurface(model: Model, options: SurfaceOptions): void {
  const [columnCount, rowCount] = options.segments.map((count) => count + 1);
  const vertices = spaceEvenly(rowCount, 0, 1).flatMap((v) =>
    spaceEvenly(columnCount, 0, 1).map((u) => options.getPoint(u, v)),
  );
  addTwoSidedMesh(
    model,
    { creaseAngle: 80, ...options },
    vertices,
    createGridFaces(rowCount, columnCount, false),
  );
}

interface TubeOptions extends PartOptions {
  path: readonly Vec3[];
  radius: number;
  endRadius?: number;
  /** Sides of the cross-section. Defaults to 6. */
  segments?: number;
  /** Above 1, the tube follows a spline through `path` with this many edges for each of its edges. */
  subdivisions?: number;
  closed?: boolean;
  capped?: boolean;
}

/** Adds a round tube along `path`. */
export function addTube(model: Model, options: TubeOptions): void {
  const { radius, endRadius = radius, segments = 6, subdivisions = 1, closed = false } = options;
  const path = subdivisions > 1 ? smoothPath(options.path, subdivisions, closed) : options.path;
  const getPoint = (index: number): Vector3 =>
    new Vector3(
      ...path[closed ? (index + path.length) % path.length : Math.min(Math.max(index, 0), path.length - 1)],
    );
  const angles = spaceEvenly(segments + 1, 0, 2 * Math.PI).slice(0, -1);
  const orientation = new Quaternion();
  let previousTangent = Z_AXIS;
  const sections = spaceEvenly(closed ? path.length + 1 : path.length, radius, endRadius).map(
    (sectionRadius, index) => {
      const center = getPoint(index);
      const incoming = center
        .clone()
        .sub(getPoint(index - 1))
        .normalize();
      const tangent = getPoint(index + 1)
        .sub(center)
        .normalize()
        .add(incoming)
        .normalize();
      orientation.premultiply(new Quaternion().setFromUnitVectors(previousTangent, tangent));
      previousTangent = tangent;
      return angles.map((angle) =>
        new Vector3(Math.cos(angle), Math.sin(angle), 0)
          .multiplyScalar(sectionRadius)
          .applyQuaternion(orientation)
          .add(center)
          .toArray(),
      );
    },
  );
  addLoft(model, { creaseAngle: 80, capped: !closed, ...options, sections });
}

interface RodOptions extends Omit<TubeOptions, 'path' | 'subdivisions' | 'closed'> {
  start: Vec3;
  end: Vec3;
}

/** Adds a straight round bar from `start` to `end`. */
export function addRod(model: Model, options: RodOptions): void {
  addTube(model, { ...options, path: [options.start, options.end] });
}

interface BeamOptions extends PartOptions {
  start: Vec3;
  end: Vec3;
  /** Horizontal size of the cross-section; along x for a vertical beam. */
  width: number;
  /** The other size of the cross-section. Defaults to `width`. */
  height?: number;
}

/** Adds a straight rectangular bar whose axis runs from `start` to `end`. */
export function addBeam(model: Model, options: BeamOptions): void {
  const { start, end, width, height = width } = options;
  const axis = new Vector3(...end).sub(new Vector3(...start)).normalize();
  const isVertical = Math.hypot(axis.x, axis.y) < 1e-6;
  const side = isVertical ? new Vector3(1, 0, 0) : axis.clone().cross(Z_AXIS).normalize();
  const up = side.clone().cross(axis);
  const cornerSigns = [
    [1, 1],
    [-1, 1],
    [-1, -1],
    [1, -1],
  ];
  const sections = [start, end].map((center) =>
    cornerSigns.map(([sideSign, upSign]) =>
      new Vector3(...center)
        .addScaledVector(side, (sideSign * width) / 2)
        .addScaledVector(up, (upSign * height) / 2)
        .toArray(),
    ),
  );
  addLoft(model, { ...options, sections });
}
