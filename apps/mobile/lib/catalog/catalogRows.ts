import {
  type CatalogCategory,
  type CatalogItem,
  catalogItems,
  catalogSections,
  type Language,
} from '@atrio/catalog';

export interface ItemGroup {
  title: string;
  items: CatalogItem[];
}

export type CatalogRow = { type: 'heading'; title: string } | { type: 'items'; items: CatalogItem[] };

export function getCategoryGroups(category: CatalogCategory, language: Language): ItemGroup[] {
  const items = catalogItems.filter((item) => item.category === category);
  return catalogSections
    .filter((section) => section.category === category)
    .map(({ id, name }) => ({ title: name[language], items: items.filter((item) => item.sectionId === id) }));
}

/** Returns a heading and rows of up to `columnCount` items for each group that has items. */
export function createCatalogRows(groups: ItemGroup[], columnCount: number): CatalogRow[] {
  return groups
    .filter(({ items }) => items.length > 0)
    .flatMap(({ title, items }): CatalogRow[] => [
      { type: 'heading', title },
      ...Array.from({ length: Math.ceil(items.length / columnCount) }, (_, rowIndex): CatalogRow => ({
        type: 'items',
        items: items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
      })),
    ]);
}
