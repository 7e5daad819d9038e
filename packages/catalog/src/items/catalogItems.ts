import type { CatalogItem, CatalogSection } from './catalogItem';

/** In display order: the items of one section are adjacent. */
export const catalogItems: CatalogItem[] = require('../generated/items.json');

export const catalogSections: CatalogSection[] = require('../generated/sections.json');

const itemsById = new Map(catalogItems.map((item) => [item.id, item]));

export function findCatalogItem(id: string): CatalogItem | undefined {
  return itemsById.get(id);
}
