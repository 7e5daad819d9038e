import type { ModelMaterialName } from '@atrio/catalog';
import { Box3, Vector3 } from 'three';

import { type ModelPrimitive, QUANTIZATION_SCALES, VERTEX_LAYOUT, WORD_BYTES } from '../../assets/model';

export interface MeshVertex {
  /** In meters at the size of the object, in the axes of its model. */
  position: Vector3;
  normal: Vector3;
  /** The three bytes of the linear color. */
  color: ArrayLike<number>;
}

/** A model primitive as plain vertices. */
export interface EditableMesh {
  materialName: ModelMaterialName;
  vertices: MeshVertex[];
  indices: number[];
}

export function decodeMesh(primitive: ModelPrimitive, scale: Vector3): EditableMesh {
  const { vertices: words, vertexCount, metersPerUnit, materialName } = primitive;
  const bytes = new Int8Array(words.buffer, words.byteOffset);
  const vertices = Array.from({ length: vertexCount }, (_, index): MeshVertex => {
    const offset = index * VERTEX_LAYOUT.stride;
    const colorOffset = (offset + VERTEX_LAYOUT.color) * WORD_BYTES;
    return {
      position: new Vector3()
        .fromArray(words, offset + VERTEX_LAYOUT.position)
        .multiplyScalar(metersPerUnit)
        .multiply(scale),
      normal: new Vector3()
        .fromArray(bytes, (offset + VERTEX_LAYOUT.normal) * WORD_BYTES)
        .divide(scale)
        .normalize(),
      color: bytes.subarray(colorOffset, colorOffset + 3),
    };
  });
  return { materialName, vertices, indices: Array.from(primitive.indices) };
}

/** The inverse of `decodeMesh`. */
export function encodeMesh(
  { materialName, vertices, indices }: EditableMesh,
  scale: Vector3,
): ModelPrimitive {
  const positions = vertices.map(({ position }) => position.clone().divide(scale));
  const bounds = new Box3().setFromPoints(positions);
  const metersPerUnit =
    Math.max(...[...bounds.min, ...bounds.max].map(Math.abs)) / QUANTIZATION_SCALES.position;
  const words = new Int16Array(vertices.length * VERTEX_LAYOUT.stride);
  const bytes = new Int8Array(words.buffer);
  vertices.forEach(({ normal, color }, index) => {
    const offset = index * VERTEX_LAYOUT.stride;
    positions[index]
      .divideScalar(metersPerUnit)
      .round()
      .toArray(words, offset + VERTEX_LAYOUT.position);
    const storedNormal = normal.clone().multiply(scale).setLength(QUANTIZATION_SCALES.normal).round();
    storedNormal.toArray(bytes, (offset + VERTEX_LAYOUT.normal) * WORD_BYTES);
    bytes.set(color, (offset + VERTEX_LAYOUT.color) * WORD_BYTES);
  });
  return {
    materialName,
    vertexCount: vertices.length,
    vertices: words,
    indices: new Uint16Array(indices),
    metersPerUnit,
    bounds,
  };
}

/** Returns `mesh` after `editVertex` has changed a copy of each vertex. */
export function editVertices(mesh: EditableMesh, editVertex: (vertex: MeshVertex) => void): EditableMesh {
  const vertices = mesh.vertices.map(({ position, normal, color }) => ({
    position: position.clone(),
    normal: normal.clone(),
    color,
  }));
  vertices.forEach(editVertex);
  return { ...mesh, vertices };
}
