import { memoizeByReference, type PlacedObject } from '@atrio/engine';
import { Matrix4 } from 'three';

import { type ModelPrimitive, VERTEX_LAYOUT, WORD_BYTES } from './model';

const REFLECTION = new Matrix4().makeScale(-1, 1, 1);

/** Negates x and reverses the winding. A negative scale could not share a draw call with unmirrored objects. */
const mirrorPrimitive = memoizeByReference((primitive: ModelPrimitive): ModelPrimitive => {
  const vertices = primitive.vertices.slice();
  const bytes = new Int8Array(vertices.buffer);
  for (let offset = 0; offset < vertices.length; offset += VERTEX_LAYOUT.stride) {
    vertices[offset + VERTEX_LAYOUT.position] *= -1;
    bytes[(offset + VERTEX_LAYOUT.normal) * WORD_BYTES] *= -1;
  }
  const bounds = primitive.bounds.clone().applyMatrix4(REFLECTION);
  return { ...primitive, vertices, indices: primitive.indices.slice().reverse(), bounds };
});

/** Returns the `primitives` of the model of `object`, mirrored if it is. */
export function orientModel(primitives: ModelPrimitive[], { isMirrored }: PlacedObject): ModelPrimitive[] {
  return isMirrored ? primitives.map((primitive) => mirrorPrimitive(primitive)) : primitives;
}
