import type { EditableMesh } from './editableMesh';

/** A primitive has 16-bit indices. */
const MAX_VERTEX_COUNT = 2 ** 16 - 1;

/** Halves every edge that is longer than `maxLength` in plan, so neighboring triangles divide their common edge alike. */
export function subdivideMesh(mesh: EditableMesh, maxLength: number): EditableMesh {
  const vertices = [...mesh.vertices];
  const indices: number[] = [];
  const midpointIndices = new Map<string, number>();

  function getPlanLength(startIndex: number, endIndex: number): number {
    const [start, end] = [vertices[startIndex].position, vertices[endIndex].position];
    return Math.hypot(end.x - start.x, end.z - start.z);
  }

  function getMidpointIndex(startIndex: number, endIndex: number): number {
    const key = `${Math.min(startIndex, endIndex)} ${Math.max(startIndex, endIndex)}`;
    const [start, end] = [vertices[startIndex], vertices[endIndex]];
    const index =
      midpointIndices.get(key) ??
      vertices.push({
        position: start.position.clone().add(end.position).divideScalar(2),
        normal: start.normal.clone().add(end.normal).normalize(),
        color: start.color,
      }) - 1;
    midpointIndices.set(key, index);
    return index;
  }

  function addTriangle(corners: number[]): void {
    const lengths = corners.map((corner, index) => getPlanLength(corner, corners[(index + 1) % 3]));
    const longestIndex = lengths.indexOf(Math.max(...lengths));
    if (lengths[longestIndex] <= maxLength) {
      indices.push(...corners);
      return;
    }
    const [start, end, apex] = corners.map((_, index) => corners[(longestIndex + index) % 3]);
    const midpoint = getMidpointIndex(start, end);
    addTriangle([start, midpoint, apex]);
    addTriangle([midpoint, end, apex]);
  }

  for (let index = 0; index < mesh.indices.length; index += 3)
    addTriangle(mesh.indices.slice(index, index + 3));
  return vertices.length > MAX_VERTEX_COUNT
    ? subdivideMesh(mesh, 2 * maxLength)
    : { ...mesh, vertices, indices };
}
