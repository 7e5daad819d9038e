import { MODEL_MATERIAL_NAMES } from '@atrio/catalog';
import { strFromU8 } from 'fflate';
import { Box3, Vector3 } from 'three';

import { type ModelPrimitive, QUANTIZATION_SCALES, VERTEX_BYTES, VERTEX_LAYOUT, WORD_BYTES } from './model';

/** The part of glTF that the asset generator writes: one uniformly scaled node with one mesh. */
interface ModelDocument {
  nodes: { scale?: number[] }[];
  meshes: { primitives: { attributes: Record<string, number>; indices: number; material: number }[] }[];
  materials: { name: string }[];
  accessors: { bufferView: number; byteOffset: number; count: number; min: number[]; max: number[] }[];
  bufferViews: { byteOffset: number; byteStride?: number }[];
}

const FILE_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;

function splitChunks(glb: ArrayBuffer): { document: ModelDocument; binaryOffset: number } {
  const jsonOffset = FILE_HEADER_BYTES + CHUNK_HEADER_BYTES;
  const jsonByteCount = new DataView(glb).getUint32(FILE_HEADER_BYTES, true);
  // The JSON is ASCII, and decoding it as Latin-1 avoids the slow TextDecoder of Hermes.
  const document = JSON.parse(strFromU8(new Uint8Array(glb, jsonOffset, jsonByteCount), true));
  return { document, binaryOffset: jsonOffset + jsonByteCount + CHUNK_HEADER_BYTES };
}

function hasVertexLayout(
  { accessors, bufferViews }: ModelDocument,
  attributes: Record<string, number>,
): boolean {
  const { bufferView } = accessors[attributes.POSITION];
  const offsets = {
    POSITION: VERTEX_LAYOUT.position,
    NORMAL: VERTEX_LAYOUT.normal,
    COLOR_0: VERTEX_LAYOUT.color,
  };
  return (
    bufferViews[bufferView].byteStride === VERTEX_BYTES &&
    Object.entries(offsets).every(
      ([name, offset]) => accessors[attributes[name]].byteOffset === offset * WORD_BYTES,
    )
  );
}

/** Returns the primitives of a catalog GLB file as views of `glb`. GLTFLoader would create objects that nothing uses. */
export function parseModel(glb: ArrayBuffer): ModelPrimitive[] {
  const { document, binaryOffset } = splitChunks(glb);
  const { nodes, meshes, materials, accessors, bufferViews } = document;
  const metersPerUnit = (nodes[0].scale?.[0] ?? 1) / QUANTIZATION_SCALES.position;

  function getByteOffset(accessorIndex: number): number {
    const { bufferView, byteOffset } = accessors[accessorIndex];
    return binaryOffset + bufferViews[bufferView].byteOffset + byteOffset;
  }

  return meshes[0].primitives.map(({ attributes, indices, material }) => {
    const { name } = materials[material];
    const materialName = MODEL_MATERIAL_NAMES.find((candidate) => candidate === name);
    if (!materialName) throw new RangeError(`Unknown model material name "${name}"`);
    if (!hasVertexLayout(document, attributes))
      throw new TypeError(`The vertices of the "${name}" primitive do not match VERTEX_LAYOUT`);
    const { count, min, max } = accessors[attributes.POSITION];
    return {
      materialName,
      vertexCount: count,
      vertices: new Int16Array(glb, getByteOffset(attributes.POSITION), count * VERTEX_LAYOUT.stride),
      indices: new Uint16Array(glb, getByteOffset(indices), accessors[indices].count),
      metersPerUnit,
      bounds: new Box3(
        new Vector3().fromArray(min).multiplyScalar(metersPerUnit),
        new Vector3().fromArray(max).multiplyScalar(metersPerUnit),
      ),
    };
  });
}
