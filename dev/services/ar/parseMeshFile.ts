import type { ByteRange, MeshEntry } from '@atrio/scene';
import { BufferAttribute, BufferGeometry } from 'three';

export interface ParsedMesh {
  entry: MeshEntry;
  geometry: BufferGeometry;
  /** A JPEG file. */
  image: ArrayBuffer | null;
}

const HEADER_BYTE_COUNT = 4;

/** Reads the iOS model file, as `MeshFile.swift` does. */
export function parseMeshFile(file: Uint8Array): ParsedMesh[] {
  const bodyOffset = HEADER_BYTE_COUNT + new DataView(file.buffer, file.byteOffset).getUint32(0, true);
  const entries: MeshEntry[] = JSON.parse(
    new TextDecoder().decode(file.subarray(HEADER_BYTE_COUNT, bodyOffset)),
  );
  const readRange = ({ offset, length }: ByteRange): ArrayBuffer =>
    new Uint8Array(file.subarray(bodyOffset + offset, bodyOffset + offset + length)).buffer;
  const readAttribute = (range: ByteRange, itemSize: number): BufferAttribute =>
    new BufferAttribute(new Float32Array(readRange(range)), itemSize);

  return entries.map((entry) => {
    const geometry = new BufferGeometry()
      .setAttribute('position', readAttribute(entry.positions, 3))
      .setAttribute('normal', readAttribute(entry.normals, 3))
      .setIndex(new BufferAttribute(new Uint32Array(readRange(entry.indices)), 1));
    if (entry.vertexColors) geometry.setAttribute('color', readAttribute(entry.vertexColors, 3));
    if (entry.uvs) geometry.setAttribute('uv', readAttribute(entry.uvs, 2));
    return { entry, geometry, image: entry.image ? readRange(entry.image) : null };
  });
}
