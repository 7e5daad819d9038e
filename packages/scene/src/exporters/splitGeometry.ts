import { BufferAttribute, BufferGeometry } from 'three';

/** Returns consecutive runs of at most `maxTriangleCount` triangles, each with the range of vertices that it uses. */
export function splitGeometry(geometry: BufferGeometry, maxTriangleCount: number): BufferGeometry[] {
  const indices = geometry.index?.array ?? new Uint32Array();
  const runLength = maxTriangleCount * 3;
  if (indices.length <= runLength) return [geometry];

  return Array.from({ length: Math.ceil(indices.length / runLength) }, (_, runIndex) => {
    const run = indices.subarray(runIndex * runLength, (runIndex + 1) * runLength);
    const start = Math.min(...run);
    const end = Math.max(...run) + 1;
    const part = new BufferGeometry().setIndex(
      new BufferAttribute(
        run.map((index) => index - start),
        1,
      ),
    );
    for (const [name, { array, itemSize }] of Object.entries(geometry.attributes)) {
      part.setAttribute(name, new BufferAttribute(array.slice(start * itemSize, end * itemSize), itemSize));
    }
    return part;
  });
}
