import { findMinimum } from '../../foundation/math/collections';
import type { Point, Point3 } from '../../foundation/math/point';
import { isPointInPolygon } from '../../foundation/math/polygon';
import {
  getDistance3,
  normalizeVector3,
  offsetPoint3,
  subtractVectors3,
} from '../../foundation/math/vector3';
import { getFaceNormal, getProjectionAxes } from './faces';
import type { Face } from './solid';

/** A linear function that is positive on the side of a plane that is kept. */
export type HalfSpace = (vertex: Point3) => number;

interface Corner {
  vertex: Point3;
  normal?: Point3;
}

/** A vertex this near to the plane counts as removed, so that no face of zero width remains. */
const PLANE_TOLERANCE = 1e-6;

/** Both faces of an edge interpolate from its kept end, so they get the same vertex. */
function getCrossing(kept: Corner, removed: Corner, getValue: HalfSpace): Corner {
  const keptValue = getValue(kept.vertex);
  const ratio = Math.min(keptValue / (keptValue - getValue(removed.vertex)), 1);
  const interpolateVector = (start: Point3, end: Point3): Point3 =>
    offsetPoint3(start, subtractVectors3(end, start), ratio);
  return {
    vertex: interpolateVector(kept.vertex, removed.vertex),
    normal: kept.normal && removed.normal && normalizeVector3(interpolateVector(kept.normal, removed.normal)),
  };
}

function isKept({ vertex }: Corner, getValue: HalfSpace): boolean {
  return getValue(vertex) > PLANE_TOLERANCE;
}

/** Returns the kept parts of a `ring` that crosses the plane. Each starts and ends on the plane. */
function getKeptPaths(ring: Corner[], getValue: HalfSpace): Corner[][] {
  const startIndex = ring.findIndex((corner) => !isKept(corner, getValue));
  if (startIndex < 0) return [];
  const paths: Corner[][] = [];
  for (let index = startIndex; index < startIndex + ring.length; index++) {
    const [start, end] = [ring[index % ring.length], ring[(index + 1) % ring.length]];
    if (isKept(start, getValue)) {
      paths[paths.length - 1].push(isKept(end, getValue) ? end : getCrossing(start, end, getValue));
    } else if (isKept(end, getValue)) {
      paths.push([getCrossing(end, start, getValue), end]);
    }
  }
  return paths;
}

/** Joins `paths` into rings. `findNext` returns the path that follows `path`. */
function joinPaths(
  paths: Corner[][],
  findNext: (path: Corner[], unusedPaths: Set<Corner[]>) => Corner[] | undefined,
): Corner[][] {
  const unusedPaths = new Set(paths);
  return paths.flatMap((firstPath) => {
    const ring: Corner[] = [];
    let path: Corner[] | undefined = firstPath;
    for (; path && unusedPaths.delete(path); path = findNext(path, unusedPaths)) ring.push(...path);
    return ring.length > 0 ? [ring] : [];
  });
}

function getVertices(ring: Corner[]): Point3[] {
  return ring.map(({ vertex }) => vertex);
}

/** Returns the kept parts of `face`, and the edges that they leave open on the plane. */
function clipFace(face: Face, getValue: HalfSpace): { faces: Face[]; capEdges: Corner[][] } {
  if (face.vertices.every((vertex) => isKept({ vertex }, getValue))) return { faces: [face], capEdges: [] };
  const outline = face.vertices.map((vertex, index) => ({ vertex, normal: face.normals?.[index] }));
  const holes = (face.holes ?? []).map((hole) => hole.map((vertex) => ({ vertex })));
  const paths = [outline, ...holes].flatMap((ring) => getKeptPaths(ring, getValue));
  if (paths.length === 0) return { faces: [], capEdges: [] };

  // Along the cut, the face lies between the nth end of a path and the nth start of one.
  const crossings = paths.flatMap((path) => [path[0].vertex, path[path.length - 1].vertex]);
  const origin = findMinimum(crossings, (vertex) => -getDistance3(vertex, crossings[0])) ?? crossings[0];
  const getPosition = ({ vertex }: Corner): number => getDistance3(origin, vertex);
  const pathsByStart = [...paths].sort((a, b) => getPosition(a[0]) - getPosition(b[0]));
  const pathsByEnd = [...paths].sort((a, b) => getPosition(a[a.length - 1]) - getPosition(b[b.length - 1]));

  const [firstAxis, secondAxis] = getProjectionAxes(getFaceNormal(face));
  const projectVertex = (vertex: Point3): Point => [vertex[firstAxis], vertex[secondAxis]];
  const keptHoles = holes.filter((hole) => hole.every((corner) => isKept(corner, getValue))).map(getVertices);
  return {
    faces: joinPaths(paths, (path) => pathsByStart[pathsByEnd.indexOf(path)]).map((ring) => ({
      materialId: face.materialId,
      textureAxis: face.textureAxis,
      vertices: getVertices(ring),
      normals: face.normals && ring.flatMap(({ normal }) => (normal ? [normal] : [])),
      holes: keptHoles.filter(([vertex]) =>
        isPointInPolygon(projectVertex(vertex), getVertices(ring).map(projectVertex)),
      ),
    })),
    capEdges: pathsByEnd.map((path, index) => [pathsByStart[index][0], path[path.length - 1]]),
  };
}

/** Returns the part of the closed polyhedron `faces` that is in a half-space, closed with faces of `capMaterialId`. */
export function clipFaces(faces: Face[], getValue: HalfSpace, capMaterialId: string): Face[] {
  if (faces.every(({ vertices }) => vertices.every((vertex) => getValue(vertex) > -PLANE_TOLERANCE)))
    return faces;
  const parts = faces.map((face) => clipFace(face, getValue));
  const capRings = joinPaths(
    parts.flatMap((part) => part.capEdges),
    ([, end], unusedEdges) =>
      [...unusedEdges].find(([start]) => getDistance3(start.vertex, end.vertex) === 0),
  );
  const caps = capRings
    .map((ring) => ({
      materialId: capMaterialId,
      vertices: getVertices(ring).filter((_, index) => index % 2 === 0),
    }))
    .filter(({ vertices }) => vertices.length >= 3);
  return parts.flatMap((part) => part.faces).concat(caps);
}
