import { splitIntoBatches, sumBy } from '@atrio/engine';
import type { BufferAttribute, BufferGeometry, TypedArray } from 'three';

const ALIGNMENT = 4;
const COMPONENT_TYPES = { unsignedInt: 5125, float: 5126 };
const TARGETS = { vertices: 34962, indices: 34963 };
/** Each chunk is one write to the file, and most views have only a few kilobytes. */
const VIEWS_PER_CHUNK = 16;

/** Returns `bytes`, or a copy that is padded to the alignment that GLB requires. */
export function alignBytes(bytes: Uint8Array, paddingValue: number): Uint8Array {
  if (bytes.length % ALIGNMENT === 0) return bytes;
  const alignedBytes = new Uint8Array(Math.ceil(bytes.length / ALIGNMENT) * ALIGNMENT);
  alignedBytes.set(bytes);
  return alignedBytes.fill(paddingValue, bytes.length);
}

function getPositionRange(positions: TypedArray): { min: number[]; max: number[] } {
  const ranges = [0, 1, 2].map((axis) => {
    let min = Infinity;
    let max = -Infinity;
    for (let index = axis, end = positions.length; index < end; index += 3) {
      const value = positions[index];
      if (value < min) min = value;
      if (value > max) max = value;
    }
    return { min, max };
  });
  return { min: ranges.map(({ min }) => min), max: ranges.map(({ max }) => max) };
}

/** The binary chunk of a GLB file. It refers to the arrays that it is given, which must not change afterwards. */
export class GlbBuffer {
  byteLength = 0;
  private readonly views: Uint8Array[] = [];
  private readonly bufferViews: object[] = [];
  private readonly accessors: object[] = [];
  private readonly images: object[] = [];

  /** Returns the index of the new accessor. An index must be a `Uint32Array`, and any other attribute a `Float32Array`. */
  addAccessor(attribute: BufferAttribute, geometry: BufferGeometry): number {
    const { array, count, itemSize } = attribute;
    const isIndex = attribute === geometry.index;
    const bytes = new Uint8Array(array.buffer, array.byteOffset, array.byteLength);
    const accessor = {
      bufferView: this.addView(bytes, isIndex ? TARGETS.indices : TARGETS.vertices),
      componentType: isIndex ? COMPONENT_TYPES.unsignedInt : COMPONENT_TYPES.float,
      type: isIndex ? 'SCALAR' : `VEC${itemSize}`,
      count,
      ...(attribute === geometry.attributes.position ? getPositionRange(array) : {}),
    };
    return this.accessors.push(accessor) - 1;
  }

  /** Returns the index of the new image. */
  addJpegImage(bytes: Uint8Array): number {
    return this.images.push({ mimeType: 'image/jpeg', bufferView: this.addView(bytes) }) - 1;
  }

  /** Returns the members of the glTF document that describe the buffer. glTF forbids an empty array. */
  getDefinitions(): object {
    const { byteLength, bufferViews, accessors, images } = this;
    return { buffers: [{ byteLength }], bufferViews, accessors, ...(images.length > 0 ? { images } : {}) };
  }

  *createChunks(): Generator<Uint8Array> {
    for (const views of splitIntoBatches(this.views, VIEWS_PER_CHUNK)) {
      const chunk = new Uint8Array(sumBy(views, (view) => view.length));
      let offset = 0;
      for (const view of views) {
        chunk.set(view, offset);
        offset += view.length;
      }
      yield chunk;
    }
  }

  private addView(bytes: Uint8Array, target?: number): number {
    const bufferView = { buffer: 0, byteOffset: this.byteLength, byteLength: bytes.length, target };
    const view = alignBytes(bytes, 0);
    this.views.push(view);
    this.byteLength += view.length;
    return this.bufferViews.push(bufferView) - 1;
  }
}
