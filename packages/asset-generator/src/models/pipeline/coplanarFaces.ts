import { groupItems } from '@atrio/engine';
import { Box3, Plane, type Triangle, Vector3 } from 'three';
import type { ModelPart } from '../kit';
import { getPartTriangles } from './partGeometry';

/** The triangles of one part in one plane. */
interface PartFace {
  plane: Plane;
  triangles: Triangle[];
  bounds: Box3;
  /** The number of gaps by which the face moves outwards. */
  level: number;
}

const PLANE_TOLERANCE = 1e-5;
const KEY_FACTOR = 10_000;
/** A long chain of overlapping faces starts again at level 0. */
const LEVEL_COUNT = 12;

function createKey(values: number[]): string {
  return values.map((value) => Math.round(value * KEY_FACTOR)).join();
}

function getPlaneKey({ normal, constant }: Plane): string {
  return createKey([...normal.toArray(), constant]);
}

const FLOOR_PLANE_KEY = getPlaneKey(new Plane(new Vector3(0, 0, 1), 0));

function getPartFaces(part: ModelPart): PartFace[] {
  const getPlane = (triangle: Triangle): Plane => triangle.getPlane(new Plane());
  const groups = groupItems(
    getPartTriangles(part).filter((triangle) => triangle.getArea() > PLANE_TOLERANCE ** 2),
    (triangle) => getPlaneKey(getPlane(triangle)),
  );
  return Array.from(groups.values(), (triangles) => ({
    plane: getPlane(triangles[0]),
    triangles,
    bounds: new Box3()
      .setFromPoints(triangles.flatMap(({ a, b, c }) => [a, b, c]))
      .expandByScalar(PLANE_TOLERANCE),
    level: 0,
  }));
}

/** Returns true if `other` lies outside one edge of a triangle in its plane. */
function hasSeparatingEdge({ a, b, c }: Triangle, other: Triangle, normal: Vector3): boolean {
  return [
    [a, b],
    [b, c],
    [c, a],
  ].some(([start, end]) => {
    const outwardNormal = end.clone().sub(start).cross(normal).normalize();
    const edgePlane = new Plane().setFromNormalAndCoplanarPoint(outwardNormal, start);
    return [other.a, other.b, other.c].every((point) => edgePlane.distanceToPoint(point) > -PLANE_TOLERANCE);
  });
}

function doFacesOverlap({ plane: { normal }, bounds, triangles }: PartFace, other: PartFace): boolean {
  return (
    bounds.intersectsBox(other.bounds) &&
    triangles.some((a) =>
      other.triangles.some((b) => !hasSeparatingEdge(a, b, normal) && !hasSeparatingEdge(b, a, normal)),
    )
  );
}

function raiseFaces(part: ModelPart, faces: PartFace[], gap: number): ModelPart {
  const positions = [...part.positions];
  for (let offset = 0; offset < positions.length; offset += 3) {
    const point = new Vector3().fromArray(positions, offset);
    const pointFaces = faces.filter(
      ({ plane, bounds }) =>
        bounds.containsPoint(point) && Math.abs(plane.distanceToPoint(point)) < PLANE_TOLERANCE,
    );
    for (const { plane, level } of pointFaces)
      point.addScaledVector(plane.normal, Math.max(0, level * gap - plane.distanceToPoint(point)));
    point.toArray(positions, offset);
  }
  return { ...part, positions };
}

/** Moves both sides of a sheet without thickness outwards. Their vertices coincide and have opposite normals. */
function separateSheetSides(part: ModelPart, gap: number): ModelPart {
  const vertices = Array.from({ length: part.positions.length / 3 }, (_, index) => ({
    point: new Vector3().fromArray(part.positions, 3 * index),
    normal: new Vector3().fromArray(part.normals, 3 * index),
  }));
  const vertexKeys = new Set(vertices.map(({ point, normal }) => createKey([...point, ...normal])));
  const positions = vertices.flatMap(({ point, normal }) => {
    const isOnSheet = vertexKeys.has(createKey([...point, ...normal.clone().negate()]));
    return point.addScaledVector(normal, isOnSheet ? gap : 0).toArray();
  });
  return { ...part, positions };
}

/**
 * Moves each face outwards by multiples of `gap`, clear of its own back, of the floor and of the earlier faces that it
 * overlaps in one plane. A path tracer shades coinciding faces black.
 */
export function separateCoplanarFaces(parts: ModelPart[], gap: number): ModelPart[] {
  const facesByPlaneKey = new Map<string, PartFace[]>();
  return parts.map((originalPart) => {
    const part = separateSheetSides(originalPart, gap);
    const faces = getPartFaces(part);
    for (const face of faces) {
      const planeKey = getPlaneKey(face.plane);
      const earlierFaces = facesByPlaneKey.get(planeKey) ?? [];
      const usedLevels = earlierFaces
        .filter((other) => doFacesOverlap(face, other))
        .map(({ level }) => level);
      if (planeKey === FLOOR_PLANE_KEY) usedLevels.push(0);
      face.level = (Math.max(-1, ...usedLevels) + 1) % LEVEL_COUNT;
      while (usedLevels.includes(face.level)) face.level++;
      facesByPlaneKey.set(planeKey, [...earlierFaces, face]);
    }
    return raiseFaces(
      part,
      faces.filter(({ level }) => level > 0),
      gap,
    );
  });
}
