import { getAppearance } from '@atrio/catalog';
import { memoizeByReference, sumBy } from '@atrio/engine';
import { BufferAttribute, BufferGeometry, Matrix3, Matrix4, type Vector3 } from 'three';

import type { Surface } from '../meshes/meshPart';
import type { AttributeView, ModelPrimitive } from './model';

/** One copy of a model primitive in a merged geometry. */
export interface PrimitivePlacement {
  primitive: ModelPrimitive;
  scale: Vector3;
  /** Rotation about the vertical axis and translation, applied after `scale`. */
  pose: Matrix4;
}

/** `matrix` must keep the y axis vertical, as that of every object does. This halves the arithmetic. */
export function writePositions(target: Float32Array, source: AttributeView, matrix: Matrix4): void {
  const { array, stride, scale } = source;
  const [xx, , xz, , , yy, , , zx, , zz] = matrix.elements.map((element) => element * scale);
  const [translationX, translationY, translationZ] = matrix.elements.slice(12);
  for (let index = 0, offset = source.offset, end = target.length; index < end; offset += stride) {
    const x = array[offset];
    const z = array[offset + 2];
    target[index] = x * xx + z * zx + translationX;
    target[index + 1] = array[offset + 1] * yy + translationY;
    target[index + 2] = x * xz + z * zz + translationZ;
    index += 3;
  }
}

function writeNormals(target: Float32Array, source: AttributeView, matrix: Matrix4): void {
  const { array, stride, scale } = source;
  const { elements } = new Matrix3().getNormalMatrix(matrix);
  // Lengths stay near 1, which a shader of medium precision can normalize.
  const factor = scale / Math.hypot(...elements);
  const [xx, , xz, , yy, , zx, , zz] = elements.map((element) => element * factor);
  for (let index = 0, offset = source.offset, end = target.length; index < end; offset += stride) {
    const x = array[offset];
    const z = array[offset + 2];
    target[index] = x * xx + z * zx;
    target[index + 1] = array[offset + 1] * yy;
    target[index + 2] = x * xz + z * zz;
    index += 3;
  }
}

/** Gives the normals of a merged geometry unit length, in place. The shaders do not need that, but files do. */
export function normalizeNormals(geometry: BufferGeometry): BufferGeometry {
  const normals = geometry.attributes.normal.array;
  for (let index = 0, end = normals.length; index < end; index += 3) {
    const x = normals[index];
    const y = normals[index + 1];
    const z = normals[index + 2];
    const length = Math.sqrt(x * x + y * y + z * z);
    normals[index] = x / length;
    normals[index + 1] = y / length;
    normals[index + 2] = z / length;
  }
  return geometry;
}

const getColors = memoizeByReference(({ colors: source, vertexCount }: ModelPrimitive): Float32Array => {
  const { array, stride, scale } = source;
  const colors = new Float32Array(vertexCount * 3);
  for (let index = 0, offset = source.offset, end = colors.length; index < end; offset += stride) {
    colors[index] = array[offset] * scale;
    colors[index + 1] = array[offset + 1] * scale;
    colors[index + 2] = array[offset + 2] * scale;
    index += 3;
  }
  return colors;
});

/** Projects each vertex along the dominant axis of its normal, in the frame that `matrix` leads to. */
function writeBoxUvs(
  target: Float32Array,
  primitive: ModelPrimitive,
  matrix: Matrix4,
  tileSize: number,
): void {
  const positions = new Float32Array(primitive.vertexCount * 3);
  const normals = new Float32Array(primitive.vertexCount * 3);
  writePositions(positions, primitive.positions, matrix);
  writeNormals(normals, primitive.normals, matrix);
  for (let index = 0, offset = 0; index < target.length; offset += 3) {
    const weightX = Math.abs(normals[offset]);
    const weightZ = Math.abs(normals[offset + 2]);
    const isTop = Math.abs(normals[offset + 1]) > Math.max(weightX, weightZ);
    const isSide = !isTop && weightX > weightZ;
    target[index++] = positions[isSide ? offset + 2 : offset] / tileSize;
    target[index++] = (isTop ? -positions[offset + 2] : positions[offset + 1]) / tileSize;
  }
}

/** Merges `placements` into one geometry with unnormalized normals, and awaits `completePlacement` after each. */
export async function mergePlacements(
  placements: PrimitivePlacement[],
  surface: Surface,
  completePlacement: () => Promise<void>,
): Promise<BufferGeometry> {
  const hasUvs = surface.type === 'appearance';
  const surfaceItemSize = hasUvs ? 2 : 3;
  const vertexCount = sumBy(placements, ({ primitive }) => primitive.vertexCount);
  const positions = new Float32Array(vertexCount * 3);
  const normals = new Float32Array(vertexCount * 3);
  const surfaceValues = new Float32Array(vertexCount * surfaceItemSize);
  const indices = new Uint32Array(sumBy(placements, ({ primitive }) => primitive.indices.length));

  let start = 0;
  let indexCount = 0;
  for (const { primitive, scale, pose } of placements) {
    const end = start + primitive.vertexCount;
    const localMatrix = new Matrix4().scale(scale).multiply(primitive.matrix);
    const matrix = pose.clone().multiply(localMatrix);
    writePositions(positions.subarray(start * 3, end * 3), primitive.positions, matrix);
    writeNormals(normals.subarray(start * 3, end * 3), primitive.normals, matrix);

    const surfaceTarget = surfaceValues.subarray(start * surfaceItemSize, end * surfaceItemSize);
    if (hasUvs) {
      writeBoxUvs(surfaceTarget, primitive, localMatrix, getAppearance(surface.id).texture?.tileSize ?? 1);
    } else {
      surfaceTarget.set(getColors(primitive));
    }

    const sourceIndices = primitive.indices;
    for (let index = 0, count = sourceIndices.length; index < count; index++) {
      indices[indexCount++] = start + sourceIndices[index];
    }
    start = end;
    await completePlacement();
  }

  return new BufferGeometry()
    .setAttribute('position', new BufferAttribute(positions, 3))
    .setAttribute('normal', new BufferAttribute(normals, 3))
    .setAttribute(hasUvs ? 'uv' : 'color', new BufferAttribute(surfaceValues, surfaceItemSize))
    .setIndex(new BufferAttribute(indices, 1));
}
