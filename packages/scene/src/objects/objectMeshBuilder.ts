import { getAppearance } from '@atrio/catalog';
import { sumBy } from '@atrio/engine';
import { BufferAttribute, BufferGeometry, Matrix3, Matrix4, type Vector3 } from 'three';

import type { Surface } from '../meshes/meshPart';
import type { AttributeView, ModelPrimitive } from './model';

/** One copy of a model primitive in a merged geometry. */
export interface PrimitivePlacement {
  primitive: ModelPrimitive;
  scale: Vector3;
  /** Rotation and translation, applied after `scale`. */
  pose: Matrix4;
}

export function writePositions(target: Float32Array, source: AttributeView, matrix: Matrix4): void {
  const { array, stride, scale } = source;
  const [xx, xy, xz, , yx, yy, yz, , zx, zy, zz] = matrix.elements.map((element) => element * scale);
  const [translationX, translationY, translationZ] = matrix.elements.slice(12);
  for (let index = 0, offset = source.offset, end = target.length; index < end; offset += stride) {
    const x = array[offset];
    const y = array[offset + 1];
    const z = array[offset + 2];
    target[index++] = x * xx + y * yx + z * zx + translationX;
    target[index++] = x * xy + y * yy + z * zy + translationY;
    target[index++] = x * xz + y * yz + z * zz + translationZ;
  }
}

function writeNormals(target: Float32Array, source: AttributeView, matrix: Matrix4): void {
  const { array, stride } = source;
  const [xx, xy, xz, yx, yy, yz, zx, zy, zz] = new Matrix3().getNormalMatrix(matrix).elements;
  for (let index = 0, offset = source.offset, end = target.length; index < end; offset += stride) {
    const sourceX = array[offset];
    const sourceY = array[offset + 1];
    const sourceZ = array[offset + 2];
    const x = sourceX * xx + sourceY * yx + sourceZ * zx;
    const y = sourceX * xy + sourceY * yy + sourceZ * zy;
    const z = sourceX * xz + sourceY * yz + sourceZ * zz;
    const length = Math.sqrt(x * x + y * y + z * z);
    target[index++] = x / length;
    target[index++] = y / length;
    target[index++] = z / length;
  }
}

function writeColors(target: Float32Array, source: AttributeView): void {
  const { array, stride, scale } = source;
  for (let index = 0, offset = source.offset, end = target.length; index < end; offset += stride) {
    target[index++] = array[offset] * scale;
    target[index++] = array[offset + 1] * scale;
    target[index++] = array[offset + 2] * scale;
  }
}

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

/** Merges `placements` into one geometry, and awaits `completePlacement` after each. */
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
      writeColors(surfaceTarget, primitive.colors);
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
