import { memoizeByReference } from '@atrio/engine';

import { type ModelPrimitive, VERTEX_LAYOUT } from '../assets/model';
import { OpenEdges } from '../meshes/openEdges';

const WORD_VALUE_COUNT = 2 ** 16;

/** Maps each vertex to the first one at its position. Vertices are duplicated wherever their normals differ. */
function weldVertices({ vertices, vertexCount }: ModelPrimitive): Uint16Array {
  const indicesByPosition = new Map<number, number>();
  return new Uint16Array(vertexCount).map((_, index) => {
    const offset = index * VERTEX_LAYOUT.stride + VERTEX_LAYOUT.position;
    const key =
      (vertices[offset] * WORD_VALUE_COUNT + vertices[offset + 1]) * WORD_VALUE_COUNT + vertices[offset + 2];
    const firstIndex = indicesByPosition.get(key);
    if (firstIndex === undefined) indicesByPosition.set(key, index);
    return firstIndex ?? index;
  });
}

/** Returns `primitive` with triangles over the holes that a model leaves where it is hidden, such as under a dome. */
export const getClosedPrimitive = memoizeByReference((primitive: ModelPrimitive): ModelPrimitive => {
  const { indices } = primitive;
  const weldedIndices = weldVertices(primitive);
  const openEdges = new OpenEdges<number>();
  for (let index = 0, end = indices.length; index < end; index += 3) {
    openEdges.addTriangle(
      weldedIndices[indices[index]],
      weldedIndices[indices[index + 1]],
      weldedIndices[indices[index + 2]],
    );
  }
  const closingIndices = openEdges.closeHoles().flat();
  const closedIndices = new Uint16Array(indices.length + closingIndices.length);
  closedIndices.set(indices);
  closedIndices.set(closingIndices, indices.length);
  return { ...primitive, indices: closedIndices };
});
