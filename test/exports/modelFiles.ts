import { catalogItems } from '@atrio/catalog';
import type { Project } from '@atrio/engine';

import { buildPlacedObject } from '../builders/objects';
import { buildGardenHouse } from '../builders/projects';

export { fileLoaders } from '../../scripts/export-project/fileLoaders';

export const BUILDING_ONLY = { includesFurniture: false, includesTerrain: false };
export const WHOLE_SITE = { includesFurniture: true, includesTerrain: true };
export const INJECTION_NAME = '</text><script>\nv 9 9 9';

export const SOFA_ITEM = catalogItems.find((item) => item.category === 'living')!;
export const COLUMN_ITEM = catalogItems.find(
  (item) => item.category === 'architecture' && /column/.test(item.id),
)!;

/** Returns the garden house with a sofa inside and a column 3 m east of it. */
export function buildDecoratedHouse(): Project {
  const objects = [
    buildPlacedObject(SOFA_ITEM.id, { x: 3, y: 4, rotation: 30 }),
    buildPlacedObject(COLUMN_ITEM.id, { x: 13, y: 4, materialId: 'marble-carrara' }),
  ];
  return { ...buildGardenHouse(), objects };
}

export async function collectChunks(chunks: AsyncIterable<string | Uint8Array>): Promise<Buffer> {
  const buffers: Buffer[] = [];
  for await (const chunk of chunks) buffers.push(Buffer.from(chunk));
  return Buffer.concat(buffers);
}

/** Returns a matcher for an array whose numbers are within 0.001 of `values`. */
export function expectCloseValues(...values: number[]) {
  return values.map((value) => expect.closeTo(value, 3));
}
