import {
  type Face,
  getCrossProduct3,
  getDotProduct3,
  getFaceNormal,
  type Point3,
  type Solid,
  subtractVectors3,
  sumBy,
} from '@atrio/engine';

const PLANARITY_TOLERANCE = 1e-6;

function getFaceEdges({ vertices, holes = [] }: Face): [Point3, Point3][] {
  return [vertices, ...holes].flatMap((ring) =>
    ring.map((vertex, index): [Point3, Point3] => [vertex, ring[(index + 1) % ring.length]]),
  );
}

export function getSolidVertices(solids: Solid[]): Point3[] {
  return solids.flatMap(({ faces }) => faces.flatMap((face) => face.vertices));
}

/** Returns the volume by the divergence theorem. It is negative if the faces point inwards. */
export function getSolidVolume({ faces }: Solid): number {
  const toLocal = (vertex: Point3) => subtractVectors3(vertex, faces[0].vertices[0]);
  return sumBy(faces, (face) =>
    sumBy(
      getFaceEdges(face),
      ([start, end]) =>
        getDotProduct3(toLocal(face.vertices[0]), getCrossProduct3(toLocal(start), toLocal(end))) / 6,
    ),
  );
}

function isPlanar(face: Face): boolean {
  if (new Set(face.vertices.map(String)).size <= 3) return true;
  const normal = getFaceNormal(face);
  return face.vertices.every(
    (vertex) =>
      Math.abs(getDotProduct3(subtractVectors3(vertex, face.vertices[0]), normal)) < PLANARITY_TOLERANCE,
  );
}

function findSolidDefect(solid: Solid): string | null {
  const edges = solid.faces.flatMap(getFaceEdges);
  const edgeKeys = new Set(edges.map(([start, end]) => `${start}>${end}`));
  if (!edges.flat(2).every(Number.isFinite)) return 'has a non-finite coordinate';
  if (!edges.every(([start, end]) => edgeKeys.has(`${end}>${start}`))) return 'has an open edge';
  if (!solid.faces.every(isPlanar)) return 'has a non-planar face';
  return getSolidVolume(solid) > 0 ? null : 'has no positive volume';
}

/** Describes each of `solids` that is not a closed, outward-facing polyhedron with planar faces. */
export function findSolidDefects(solids: Solid[]): string[] {
  return solids.flatMap((solid, index) => {
    const defect = findSolidDefect(solid);
    return defect ? [`solid ${index} of ${solid.elementId} ${defect}`] : [];
  });
}
