import type { BufferAttribute, BufferGeometry, Scene } from 'three';
import { GLTFExporter, type GLTFWriter } from 'three/examples/jsm/exporters/GLTFExporter.js';

import { alignBytes, GlbBuffer } from './glbBuffer';

/** The members of three's GLTFWriter that its type declarations omit. */
interface WriterInternals extends GLTFWriter {
  json: Record<string, unknown>;
  options: object;
  processAccessor(attribute: BufferAttribute, geometry: BufferGeometry): number;
  processImage(image: Uint8Array): number;
  processInputAsync(input: unknown): Promise<void>;
  processMeshAsync(mesh: unknown): Promise<number | null>;
}

const GLB_MAGIC = 0x46546c67;
const GLB_VERSION = 2;
const JSON_CHUNK_TYPE = 0x4e4f534a;
const BINARY_CHUNK_TYPE = 0x004e4942;
/** The file header and the headers of both chunks. */
const HEADER_BYTE_COUNT = 28;
const SPACE_CODE = 0x20;

function encodeWords(...words: number[]): Uint8Array {
  return new Uint8Array(new Uint32Array(words).buffer);
}

function* createFileChunks(json: object, buffer: GlbBuffer): Generator<Uint8Array> {
  const gltf = { ...json, ...buffer.getDefinitions() };
  const jsonBytes = alignBytes(new TextEncoder().encode(JSON.stringify(gltf)), SPACE_CODE);
  const fileByteCount = HEADER_BYTE_COUNT + jsonBytes.length + buffer.byteLength;
  yield encodeWords(GLB_MAGIC, GLB_VERSION, fileByteCount, jsonBytes.length, JSON_CHUNK_TYPE);
  yield jsonBytes;
  yield encodeWords(buffer.byteLength, BINARY_CHUNK_TYPE);
  yield* buffer.createChunks();
}

/**
 * Returns the chunks of the GLB file of `scene`, whose textures hold JPEG bytes as their `image`.
 * `completeMesh` is awaited after each mesh.
 *
 * GLTFExporter encodes images with a canvas and joins its buffers with Blob and FileReader, none of which works
 * on Hermes, and it copies each attribute value by value. A plugin replaces those three steps.
 */
export async function writeGlb(
  scene: Scene,
  completeMesh: () => Promise<void>,
): Promise<Iterable<Uint8Array>> {
  const buffer = new GlbBuffer();
  const exporter = new GLTFExporter().register((publicWriter) => {
    const writer = publicWriter as WriterInternals;
    const processMesh = writer.processMeshAsync.bind(writer);
    writer.processMeshAsync = async (mesh) => {
      const meshIndex = await processMesh(mesh);
      await completeMesh();
      return meshIndex;
    };
    writer.processAccessor = (attribute, geometry) => buffer.addAccessor(attribute, geometry);
    writer.processImage = (image) => buffer.addJpegImage(image);
    writer.writeAsync = async (input, onDone) => {
      writer.options = { binary: true, trs: true, animations: [] };
      await writer.processInputAsync(input);
      onDone(writer.json);
    };
    return {};
  });
  return createFileChunks(await exporter.parseAsync(scene), buffer);
}
