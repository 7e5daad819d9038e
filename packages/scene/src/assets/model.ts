import type { ModelMaterialName } from '@atrio/catalog';
import type { Box3, Matrix4, Vector3 } from 'three';

/**
 * A vertex of a model file in 16-bit words. The position is three signed words, the normal three signed bytes
 * and the linear color three unsigned bytes.
 */
export const VERTEX_LAYOUT = { stride: 8, position: 0, normal: 4, color: 6 };
export const WORD_BYTES = 2;
export const VERTEX_BYTES = VERTEX_LAYOUT.stride * WORD_BYTES;
/** The stored integers that represent 1. */
export const QUANTIZATION_SCALES = { position: 32_767, normal: 127, color: 255 };

/** The triangles of a catalog model that share a material, as its file stores them. */
export interface ModelPrimitive {
  materialName: ModelMaterialName;
  vertexCount: number;
  /** See `VERTEX_LAYOUT`. */
  vertices: Int16Array;
  indices: Uint16Array;
  /** Converts a stored position to meters in the model's frame. */
  metersPerUnit: number;
  /** In meters. */
  bounds: Box3;
}

/** One copy of a model primitive. */
export interface PrimitivePlacement {
  primitive: ModelPrimitive;
  scale: Vector3;
  /** Rotation about the vertical axis and translation, applied after `scale`. */
  pose: Matrix4;
}
