import {
  CATALOG_CATEGORY_NAMES,
  findCatalogItem,
  findMaterial,
  type Language,
  type LocalizedText,
  MATERIAL_CATEGORY_NAMES,
  normalizeSearchText,
  searchCatalogItems,
} from '@atrio/catalog';
import { BOM_GROUP_NAMES, groupItems, memoizeByReference, type PriceListEntry } from '@atrio/engine';

export interface PriceListSection {
  title: string;
  entries: PriceListEntry[];
}

/** The titles of the sections that are not a material or catalog category. */
type SectionTitles = Record<'used' | 'construction' | 'opening' | 'unknown', string>;

const getWordList = memoizeByReference(
  (name: LocalizedText) => ` ${normalizeSearchText(`${name.en} ${name.es}`)}`,
);

function findCategoryName({ itemId, itemKind }: PriceListEntry): LocalizedText | undefined {
  if (itemKind === 'labor') return BOM_GROUP_NAMES.labor;
  const material = findMaterial(itemId);
  if (material) return MATERIAL_CATEGORY_NAMES[material.category];
  const item = findCatalogItem(itemId);
  return item && CATALOG_CATEGORY_NAMES[item.category];
}

/** Returns the `entries` whose name, category or catalog synonyms match each word of `query`, in either language. */
export function searchPriceList(
  entries: PriceListEntry[],
  query: string,
  language: Language,
): PriceListEntry[] {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === '') return entries;
  const stems = normalizedQuery.split(' ').map((word) => word.replace(/(...)e?s$/, '$1'));
  const catalogMatchIds = new Set(
    searchCatalogItems(query, language, { requiresEveryWord: true }).map((item) => item.id),
  );
  return entries.filter((entry) => {
    const wordList = getWordList(entry.name) + getWordList(findCategoryName(entry) ?? entry.name);
    return catalogMatchIds.has(entry.itemId) || stems.every((stem) => wordList.includes(` ${stem}`));
  });
}

export function groupPriceList(
  entries: PriceListEntry[],
  titles: SectionTitles,
  language: Language,
): PriceListSection[] {
  function getSectionTitle(entry: PriceListEntry): string {
    if (entry.isUsed) return titles.used;
    if (entry.itemKind === 'construction' || entry.itemKind === 'opening') return titles[entry.itemKind];
    return findCategoryName(entry)?.[language] ?? titles.unknown;
  }
  return [...groupItems(entries, getSectionTitle)].map(([title, sectionEntries]) => ({
    title,
    entries: sectionEntries,
  }));
}
