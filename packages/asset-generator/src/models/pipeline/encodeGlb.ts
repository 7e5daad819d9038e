import type { ModelMaterialName } from '@atrio/catalog';
import { groupItems } from '@atrio/engine';
import {
  Document,
  NodeIO,
  type Accessor,
  type Material,
  type Primitive,
  type TypedArray,
} from '@gltf-transform/core';
import { KHRMeshQuantization } from '@gltf-transform/extensions';
import type { ModelPart } from '../kit';
import { separateCoplanarFaces } from './coplanarFaces';
import { getModelBounds } from './partGeometry';

const MAX_INT8 = 127;
const MAX_UINT8 = 255;
const MAX_INT16 = 32_767;
const MAX_VERTEX_COUNT = 65_535;
/** The gap between coplanar faces in units of the stored positions, which rounding cannot close. */
const FACE_GAP_UNITS = 2;

interface MaterialProperties {
  roughness: number;
  opacity?: number;
  emission?: [red: number, green: number, blue: number];
  isDoubleSided?: boolean;
}

const MATERIAL_PROPERTIES: Record<ModelMaterialName, MaterialProperties> = {
  primary: { roughness: 0.7 },
  matte: { roughness: 0.85 },
  gloss: { roughness: 0.3 },
  glass: { roughness: 0.1, opacity: 0.35 },
  water: { roughness: 0.15, opacity: 0.7 },
  emissive: { roughness: 0.9, emission: [0.45, 0.33, 0.14] },
  evergreen: { roughness: 0.8, isDoubleSided: true },
  deciduous: { roughness: 0.8, isDoubleSided: true },
};

function createMaterial(document: Document, name: ModelMaterialName): Material {
  const { roughness, opacity = 1, emission = [0, 0, 0], isDoubleSided = false } = MATERIAL_PROPERTIES[name];
  return document
    .createMaterial(name)
    .setMetallicFactor(0)
    .setRoughnessFactor(roughness)
    .setBaseColorFactor([1, 1, 1, opacity])
    .setAlphaMode(opacity < 1 ? 'BLEND' : 'OPAQUE')
    .setEmissiveFactor(emission)
    .setDoubleSided(isDoubleSided);
}

/** Converts z-up vectors to glTF's y-up axes and rounds each component times `scale` to an integer. */
function quantizeVectors(components: number[], scale: number): number[] {
  const converted: number[] = [];
  for (let index = 0; index < components.length; index += 3) {
    converted.push(components[index], components[index + 2], -components[index + 1]);
  }
  return converted.map((component) => Math.round(component * scale));
}

function getExtent(parts: ModelPart[]): number {
  const { min, max } = getModelBounds(parts);
  return Math.max(...[...min, ...max].map(Math.abs));
}

function mergeIndices(parts: ModelPart[]): number[] {
  const indices: number[] = [];
  let vertexCount = 0;
  for (const part of parts) {
    for (const index of part.indices) indices.push(vertexCount + index);
    vertexCount += part.positions.length / 3;
  }
  if (vertexCount > MAX_VERTEX_COUNT) {
    throw new RangeError(
      `vertexCount of one material must not exceed ${MAX_VERTEX_COUNT}, received ${vertexCount}`,
    );
  }
  return indices;
}

function createPrimitive(document: Document, parts: ModelPart[], extent: number): Primitive {
  const [buffer] = document.getRoot().listBuffers();
  const createAccessor = (type: 'VEC3' | 'SCALAR', array: TypedArray): Accessor =>
    document
      .createAccessor()
      .setBuffer(buffer)
      .setType(type)
      .setArray(array)
      .setNormalized(type === 'VEC3');
  const positions = quantizeVectors(
    parts.flatMap((part) => part.positions),
    MAX_INT16 / extent,
  );
  const normals = quantizeVectors(
    parts.flatMap((part) => part.normals),
    MAX_INT8,
  );
  const colors = parts.flatMap((part) => part.colors).map((channel) => Math.round(channel * MAX_UINT8));
  return document
    .createPrimitive()
    .setAttribute('POSITION', createAccessor('VEC3', new Int16Array(positions)))
    .setAttribute('NORMAL', createAccessor('VEC3', new Int8Array(normals)))
    .setAttribute('COLOR_0', createAccessor('VEC3', new Uint8Array(colors)))
    .setIndices(createAccessor('SCALAR', new Uint16Array(mergeIndices(parts))));
}

/**
 * Encodes `parts` as one mesh with a primitive for each material. Positions are normalized 16-bit
 * integers (KHR_mesh_quantization), which the node's uniform scale converts to meters.
 */
export function encodeGlb(parts: ModelPart[]): Promise<Uint8Array> {
  const document = new Document();
  document.createBuffer();
  document.createExtension(KHRMeshQuantization).setRequired(true);

  const separatedParts = separateCoplanarFaces(parts, (FACE_GAP_UNITS * getExtent(parts)) / MAX_INT16);
  const extent = getExtent(separatedParts);
  const mesh = document.createMesh();
  for (const [materialName, materialParts] of groupItems(separatedParts, (part) => part.finish.material)) {
    mesh.addPrimitive(
      createPrimitive(document, materialParts, extent).setMaterial(createMaterial(document, materialName)),
    );
  }
  const node = document.createNode().setMesh(mesh).setScale([extent, extent, extent]);
  document.getRoot().setDefaultScene(document.createScene().addChild(node));
  return new NodeIO().registerExtensions([KHRMeshQuantization]).writeBinary(document);
}
