import type { Scene } from 'three';
import { GLTFExporter, type GLTFWriter } from 'three/examples/jsm/exporters/GLTFExporter.js';

/** The members of three's GLTFWriter that its type declarations omit. */
interface WriterInternals extends GLTFWriter {
  json: { buffers: { byteLength: number }[]; bufferViews: object[]; images?: object[] };
  buffers: ArrayBuffer[];
  byteOffset: number;
  processBuffer(buffer: ArrayBufferLike): number;
  processImage(image: Uint8Array): number;
  processInputAsync(input: unknown): Promise<void>;
  processMeshAsync(mesh: unknown): Promise<number | null>;
  options: object;
}

const GLB_MAGIC = 0x46546c67;
const GLB_VERSION = 2;
const JSON_CHUNK_TYPE = 0x4e4f534a;
const BINARY_CHUNK_TYPE = 0x004e4942;
/** The file header and the headers of both chunks. */
const HEADER_BYTE_COUNT = 28;
const ALIGNMENT = 4;
const SPACE_CODE = 0x20;

function alignBytes(bytes: Uint8Array, paddingValue: number): Uint8Array {
  const alignedBytes = new Uint8Array(Math.ceil(bytes.length / ALIGNMENT) * ALIGNMENT);
  alignedBytes.set(bytes);
  return alignedBytes.fill(paddingValue, bytes.length);
}

function encodeWords(...words: number[]): Uint8Array {
  return new Uint8Array(new Uint32Array(words).buffer);
}

function appendJpegImage(writer: WriterInternals, image: Uint8Array): number {
  const { json, byteOffset } = writer;
  const alignedImage = alignBytes(image, 0);
  const buffer = writer.processBuffer(alignedImage.buffer);
  writer.byteOffset += alignedImage.length;
  const bufferView = json.bufferViews.push({ buffer, byteOffset, byteLength: image.length }) - 1;
  json.images ??= [];
  return json.images.push({ mimeType: 'image/jpeg', bufferView }) - 1;
}

function createFileChunks({ json, buffers, byteOffset: binaryByteCount }: WriterInternals): Uint8Array[] {
  const gltf = { ...json, buffers: [{ byteLength: binaryByteCount }] };
  const jsonBytes = alignBytes(new TextEncoder().encode(JSON.stringify(gltf)), SPACE_CODE);
  const fileByteCount = HEADER_BYTE_COUNT + jsonBytes.length + binaryByteCount;
  return [
    encodeWords(GLB_MAGIC, GLB_VERSION, fileByteCount, jsonBytes.length, JSON_CHUNK_TYPE),
    jsonBytes,
    encodeWords(binaryByteCount, BINARY_CHUNK_TYPE),
    ...buffers.map((buffer) => new Uint8Array(buffer)),
  ];
}

/**
 * Returns the chunks of the GLB file of `scene`, whose textures hold JPEG bytes as their `image`.
 * `completeMesh` is awaited after each mesh.
 *
 * GLTFExporter encodes images with a canvas and joins its buffers with Blob and FileReader, none of which works
 * on Hermes, so a plugin replaces those two steps.
 */
export async function writeGlb(scene: Scene, completeMesh: () => Promise<void>): Promise<Uint8Array[]> {
  let chunks: Uint8Array[] = [];
  const exporter = new GLTFExporter().register((publicWriter) => {
    const writer = publicWriter as WriterInternals;
    const processMesh = writer.processMeshAsync.bind(writer);
    writer.processMeshAsync = async (mesh) => {
      const meshIndex = await processMesh(mesh);
      await completeMesh();
      return meshIndex;
    };
    writer.processImage = (image) => appendJpegImage(writer, image);
    writer.writeAsync = async (input, onDone) => {
      writer.options = { binary: true, trs: true, animations: [] };
      await writer.processInputAsync(input);
      chunks = createFileChunks(writer);
      onDone(writer.json);
    };
    return {};
  });
  await exporter.parseAsync(scene);
  return chunks;
}
