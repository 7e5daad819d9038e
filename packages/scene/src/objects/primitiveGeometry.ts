import { BufferAttribute, BufferGeometry, Matrix3, Matrix4 } from 'three';

import {
  type ModelPrimitive,
  type PrimitivePlacement,
  QUANTIZATION_SCALES,
  VERTEX_BYTES,
  VERTEX_LAYOUT,
  WORD_BYTES,
} from '../assets/model';
import type { Surface } from '../meshes/meshPart';
import { getTilesPerMeter } from '../meshes/textureScale';

/** Returns positions in meters. `matrix` must keep the y axis vertical, as that of every object does. */
export function decodePositions(primitive: ModelPrimitive, matrix: Matrix4): Float32Array {
  const { vertices, vertexCount, metersPerUnit } = primitive;
  const { stride } = VERTEX_LAYOUT;
  const [xx, , xz, , , yy, , , zx, , zz] = matrix.elements.map((element) => element * metersPerUnit);
  const [translationX, translationY, translationZ] = matrix.elements.slice(12);
  const positions = new Float32Array(vertexCount * 3);
  for (let index = 0, offset = VERTEX_LAYOUT.position, end = positions.length; index < end; index += 3) {
    const x = vertices[offset];
    const z = vertices[offset + 2];
    positions[index] = x * xx + z * zx + translationX;
    positions[index + 1] = vertices[offset + 1] * yy + translationY;
    positions[index + 2] = x * xz + z * zz + translationZ;
    offset += stride;
  }
  return positions;
}

function decodeNormals({ vertices, vertexCount }: ModelPrimitive, matrix: Matrix4): Float32Array {
  const bytes = new Int8Array(vertices.buffer, vertices.byteOffset + VERTEX_LAYOUT.normal * WORD_BYTES);
  const [xx, , xz, , yy, , zx, , zz] = new Matrix3().getNormalMatrix(matrix).elements;
  const normals = new Float32Array(vertexCount * 3);
  for (let index = 0, offset = 0, end = normals.length; index < end; index += 3, offset += VERTEX_BYTES) {
    const x = bytes[offset] * xx + bytes[offset + 2] * zx;
    const y = bytes[offset + 1] * yy;
    const z = bytes[offset] * xz + bytes[offset + 2] * zz;
    const length = Math.sqrt(x * x + y * y + z * z);
    normals[index] = x / length;
    normals[index + 1] = y / length;
    normals[index + 2] = z / length;
  }
  return normals;
}

function decodeColors({ vertices, vertexCount }: ModelPrimitive): Float32Array {
  const bytes = new Uint8Array(vertices.buffer, vertices.byteOffset + VERTEX_LAYOUT.color * WORD_BYTES);
  const scale = 1 / QUANTIZATION_SCALES.color;
  const colors = new Float32Array(vertexCount * 3);
  for (let index = 0, offset = 0, end = colors.length; index < end; index += 3, offset += VERTEX_BYTES) {
    colors[index] = bytes[offset] * scale;
    colors[index + 1] = bytes[offset + 1] * scale;
    colors[index + 2] = bytes[offset + 2] * scale;
  }
  return colors;
}

/** Projects each vertex along the dominant axis of its normal, in the frame that `matrix` leads to. */
function computeBoxUvs(primitive: ModelPrimitive, matrix: Matrix4, tilesPerMeter: number): Float32Array {
  const positions = decodePositions(primitive, matrix);
  const normals = decodeNormals(primitive, matrix);
  const uvs = new Float32Array(primitive.vertexCount * 2);
  for (let index = 0, offset = 0, end = uvs.length; index < end; offset += 3) {
    const weightX = Math.abs(normals[offset]);
    const weightZ = Math.abs(normals[offset + 2]);
    const isTop = Math.abs(normals[offset + 1]) > Math.max(weightX, weightZ);
    const isSide = !isTop && weightX > weightZ;
    uvs[index++] = positions[isSide ? offset + 2 : offset] * tilesPerMeter;
    uvs[index++] = (isTop ? -positions[offset + 2] : positions[offset + 1]) * tilesPerMeter;
  }
  return uvs;
}

/** Returns the vertices of a placement as floats, for files. The viewer computes the same values in `placementShader.ts`. */
export function createPrimitiveGeometry(
  { primitive, scale, pose }: PrimitivePlacement,
  surface: Surface,
): BufferGeometry {
  const matrix = pose.clone().scale(scale);
  const geometry = new BufferGeometry()
    .setAttribute('position', new BufferAttribute(decodePositions(primitive, matrix), 3))
    .setAttribute('normal', new BufferAttribute(decodeNormals(primitive, matrix), 3))
    .setIndex(new BufferAttribute(new Uint32Array(primitive.indices), 1));
  if (surface.type === 'model')
    return geometry.setAttribute('color', new BufferAttribute(decodeColors(primitive), 3));
  const uvs = computeBoxUvs(primitive, new Matrix4().scale(scale), getTilesPerMeter(surface.id));
  return geometry.setAttribute('uv', new BufferAttribute(uvs, 2));
}
