import { CATALOG_CATEGORIES, catalogItems, findCatalogItem } from '@atrio/catalog';

import { createCatalogRows, getCategoryGroups } from './catalogRows';
import { formatFootprint } from './formatFootprint';
import { getMaterialChoice } from './objectMaterials';
import { addRecentId, MAX_RECENT_ITEM_COUNT } from './recentItems';

describe('catalog rows', () => {
  it('lists every item in exactly one category', () => {
    const groups = CATALOG_CATEGORIES.flatMap((category) => getCategoryGroups(category, 'en'));
    expect(groups.flatMap(({ items }) => items.map(({ id }) => id)).sort()).toEqual(
      catalogItems.map(({ id }) => id).sort(),
    );
  });

  it('splits a group into a heading and rows of columnCount items', () => {
    const items = catalogItems.slice(0, 4);
    expect(createCatalogRows([{ title: 'Sofas', items }], 3)).toEqual([
      { type: 'heading', title: 'Sofas' },
      { type: 'items', items: items.slice(0, 3) },
      { type: 'items', items: items.slice(3) },
    ]);
  });

  it('omits the heading of an empty group', () => {
    expect(createCatalogRows([{ title: 'Sofas', items: [] }], 3)).toEqual([]);
  });
});

describe('addRecentId', () => {
  it('moves a repeated id to the front', () => {
    expect(addRecentId(['a', 'b', 'c'], 'b')).toEqual(['b', 'a', 'c']);
  });

  it('drops the oldest id of a full list', () => {
    const ids = Array.from({ length: MAX_RECENT_ITEM_COUNT }, (_, index) => `item-${index}`);
    expect(addRecentId(ids, 'new')).toEqual(['new', ...ids.slice(0, -1)]);
  });
});

it.each([
  { unitSystem: 'metric', language: 'en', expected: '2.30 × 0.91 m' },
  { unitSystem: 'metric', language: 'es', expected: '2,30 × 0,91 m' },
  { unitSystem: 'imperial', language: 'en', expected: `7' 7" × 3'` },
] as const)('formats a $unitSystem footprint in $language as $expected', ({ expected, ...format }) => {
  expect(formatFootprint({ width: 2.3, depth: 0.91 }, format)).toBe(expected);
});

it.each([
  ['topiary-cone', 'pot'],
  ['plant-monstera', 'pot'],
  ['flower-bed-round', 'edging'],
  ['dining-table', 'body'],
])('offers materials for %s that replace its %s', (catalogId, expectedPart) => {
  expect(getMaterialChoice(findCatalogItem(catalogId))?.part).toBe(expectedPart);
});

it('features only fabrics for a sofa', () => {
  const { featuredMaterials } = getMaterialChoice(catalogItems.find(({ kind }) => kind === 'sofa'));
  expect(new Set(featuredMaterials.map(({ category }) => category))).toEqual(new Set(['fabric']));
});

it('offers no material for a tree', () => {
  expect(getMaterialChoice(findCatalogItem('tree-oak'))).toBeNull();
});

it('formats a depth below one inch as a fraction', () => {
  const format = { unitSystem: 'imperial', language: 'en' } as const;

  expect(formatFootprint({ width: 0.08, depth: 0.01 }, format)).toBe('3" × ⅜"');
});
