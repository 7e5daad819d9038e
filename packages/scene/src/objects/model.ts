import { MODEL_MATERIAL_NAMES, type ModelMaterialName } from '@atrio/catalog';
import {
  InterleavedBufferAttribute,
  MathUtils,
  Mesh,
  type BufferAttribute,
  type BufferGeometry,
  type Matrix4,
  type TypedArray,
} from 'three';
import { GLTFLoader } from 'three/examples/jsm/loaders/GLTFLoader.js';

/** Component `c` of vertex `i` is `array[offset + i * stride + c] * scale`. */
export interface AttributeView {
  array: TypedArray;
  offset: number;
  stride: number;
  scale: number;
}

/** The triangles of a catalog model that share a material, still quantized. */
export interface ModelPrimitive {
  materialName: ModelMaterialName;
  vertexCount: number;
  positions: AttributeView;
  normals: AttributeView;
  colors: AttributeView;
  indices: ArrayLike<number>;
  /** Transforms `positions` to meters in the model's frame, by a scale and a translation. */
  matrix: Matrix4;
}

function createAttributeView(attribute: BufferAttribute | InterleavedBufferAttribute): AttributeView {
  const { array, itemSize, normalized } = attribute;
  const scale = normalized ? MathUtils.denormalize(1, array as Int16Array) : 1;
  return attribute instanceof InterleavedBufferAttribute
    ? { array, offset: attribute.offset, stride: attribute.data.stride, scale }
    : { array, offset: 0, stride: itemSize, scale };
}

export function createModelPrimitive(
  geometry: BufferGeometry,
  materialName: ModelMaterialName,
  matrix: Matrix4,
): ModelPrimitive {
  const { position, normal, color } = geometry.attributes;
  if (!geometry.index) throw new TypeError(`The "${materialName}" primitive has no index`);
  return {
    materialName,
    vertexCount: position.count,
    positions: createAttributeView(position),
    normals: createAttributeView(normal),
    colors: createAttributeView(color),
    indices: geometry.index.array,
    matrix,
  };
}

/** Reads the primitives of a catalog GLB file. */
export async function parseModel(glb: ArrayBuffer): Promise<ModelPrimitive[]> {
  const { scene } = await new GLTFLoader().parseAsync(glb, '');
  const primitives: ModelPrimitive[] = [];
  scene.updateMatrixWorld();
  scene.traverse((node) => {
    if (!(node instanceof Mesh)) return;
    const materialName = MODEL_MATERIAL_NAMES.find((name) => name === node.material.name);
    if (!materialName) throw new RangeError(`Unknown model material name "${node.material.name}"`);
    primitives.push(createModelPrimitive(node.geometry, materialName, node.matrixWorld));
  });
  return primitives;
}
