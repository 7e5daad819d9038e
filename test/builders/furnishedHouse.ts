import { catalogItems, type CatalogCategory } from '@atrio/catalog';
import type { PlacedObject, Project } from '@atrio/engine';

import { buildPlacedObject } from './objects';
import { buildGardenHouse } from './projects';

const INDOOR_CATEGORIES: CatalogCategory[] = [
  'living',
  'dining',
  'bedroom',
  'kitchen',
  'bathroom',
  'lighting',
];
const OUTDOOR_CATEGORIES: CatalogCategory[] = ['vegetation', 'garden'];
const ITEMS_PER_CATEGORY = 8;

/** Returns a row of items that are spread evenly over `category`. */
function buildObjectRow(category: CatalogCategory, y: number): PlacedObject[] {
  const items = catalogItems.filter((item) => item.category === category);
  return Array.from({ length: ITEMS_PER_CATEGORY }, (_, index) =>
    buildPlacedObject(items[Math.floor((index * items.length) / ITEMS_PER_CATEGORY)].id, {
      x: 1 + 1.1 * index,
      y,
    }),
  );
}

/** Returns the garden house with 64 different catalog models in and behind it. */
export function buildFurnishedHouse(): Project {
  const indoorObjects = INDOOR_CATEGORIES.flatMap((category, index) => buildObjectRow(category, 0.5 + index));
  const outdoorObjects = OUTDOOR_CATEGORIES.flatMap((category, index) =>
    buildObjectRow(category, 12 + 4 * index),
  );
  return { ...buildGardenHouse(), objects: [...indoorObjects, ...outdoorObjects] };
}
