import type { CompleteStep } from '@atrio/engine';
import { Color, SRGBColorSpace, type TypedArray } from 'three';

import type { ExportPart } from '../exporters/exportModel';

/** A range of bytes, counted from the end of the JSON list. */
export interface ByteRange {
  offset: number;
  length: number;
}

/** An item of a mesh file's JSON list. `MeshFile.swift` declares the same fields. */
export interface MeshEntry {
  /** Three 32-bit floats for each vertex. */
  positions: ByteRange;
  normals: ByteRange;
  /** Linear RGB. */
  vertexColors?: ByteRange;
  /** Two 32-bit floats for each vertex, with the origin at the image's top left corner. */
  uvs?: ByteRange;
  /** Three unsigned 32-bit integers for each counter-clockwise triangle. */
  indices: ByteRange;
  /** A JPEG file. */
  image?: ByteRange;
  /** sRGB components from 0 to 1. */
  color: number[];
  opacity: number;
  roughness: number;
  metalness: number;
  isDoubleSided: boolean;
}

function flipVerticalAxis(uvs: TypedArray): TypedArray {
  const flippedUvs = uvs.slice();
  for (let index = 1, end = uvs.length; index < end; index += 2) flippedUvs[index] = -uvs[index];
  return flippedUvs;
}

function createEntry(
  { geometry, material }: ExportPart,
  appendArray: (array: TypedArray) => ByteRange,
): MeshEntry {
  const { position, normal, color, uv } = geometry.attributes;
  const { image, opacity, roughness, metalness, isDoubleSided = false } = material;
  const { r, g, b } = new Color(material.color).getRGB(new Color(), SRGBColorSpace);
  return {
    positions: appendArray(position.array),
    normals: appendArray(normal.array),
    indices: appendArray(geometry.index?.array ?? new Uint32Array()),
    ...(color && { vertexColors: appendArray(color.array) }),
    ...(image && { uvs: appendArray(flipVerticalAxis(uv.array)), image: appendArray(image) }),
    color: [r, g, b],
    opacity,
    roughness,
    metalness,
    isDoubleSided,
  };
}

/**
 * Yields the chunks of a little-endian mesh file: the byte length of a JSON list as an unsigned 32-bit integer, that
 * list of `MeshEntry`, and the bytes that its ranges refer to.
 */
export async function* encodeMeshFile(
  meshes: ExportPart[],
  completeStep: CompleteStep,
): AsyncGenerator<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  function appendArray({ buffer, byteOffset, byteLength }: TypedArray): ByteRange {
    const range = { offset: byteCount, length: byteLength };
    chunks.push(new Uint8Array(buffer, byteOffset, byteLength));
    byteCount += byteLength;
    return range;
  }

  const entries = meshes.map((mesh) => createEntry(mesh, appendArray));
  const jsonBytes = new TextEncoder().encode(JSON.stringify(entries));
  yield new Uint8Array(Uint32Array.of(jsonBytes.length).buffer);
  yield jsonBytes;
  for (const [index, chunk] of chunks.entries()) {
    await completeStep(index / chunks.length);
    yield chunk;
  }
}
