import releasedFootprints from '@test/fixtures/released-footprints.json';

import { LANGUAGES } from '../localizedText';
import { CATALOG_CATEGORIES } from './catalogItem';
import { catalogItems, catalogSections, findCatalogItem } from './catalogItems';

function getIdsWhere(predicate) {
  return catalogItems.filter(predicate).map((item) => item.id);
}

function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

describe('catalogItems', () => {
  it('keeps the id and footprint of every released item, from which saved projects scale', () => {
    const footprints = catalogItems.map(({ id, footprint: { w, d, h } }) => [id, [w, d, h]]);

    expect(Object.fromEntries(footprints)).toMatchObject(releasedFootprints);
  });

  it('has at least 620 objects', () => {
    expect(getIdsWhere((item) => item.category !== 'architecture').length).toBeGreaterThanOrEqual(620);
  });

  it('has at least 110 architecture pieces', () => {
    expect(getIdsWhere((item) => item.category === 'architecture').length).toBeGreaterThanOrEqual(110);
  });

  it('has at least 200 kinds', () => {
    expect(new Set(catalogItems.map((item) => item.kind)).size).toBeGreaterThanOrEqual(200);
  });

  it('has at most six variants of a kind', () => {
    const kinds = [...new Set(catalogItems.map((item) => item.kind))];

    expect(kinds.filter((kind) => getIdsWhere((item) => item.kind === kind).length > 6)).toEqual([]);
  });

  it('has items in every category', () => {
    expect(new Set(catalogItems.map((item) => item.category))).toEqual(new Set(CATALOG_CATEGORIES));
  });

  it('has kebab-case ids', () => {
    expect(getIdsWhere((item) => !/^[a-z][a-z0-9]*(-[a-z0-9]+)*$/.test(item.id))).toEqual([]);
  });

  it('has ids that stay distinct as Android resource names, which drop hyphens', () => {
    expect(findDuplicates(catalogItems.map((item) => item.id.replaceAll('-', '')))).toEqual([]);
  });

  it.each(LANGUAGES)('names every item in "%s"', (language) => {
    expect(getIdsWhere((item) => !item.name[language])).toEqual([]);
  });

  it.each(LANGUAGES)('has distinct names in "%s"', (language) => {
    expect(findDuplicates(catalogItems.map((item) => item.name[language]))).toEqual([]);
  });

  it('has a positive price for every item', () => {
    expect(getIdsWhere((item) => !(item.defaultPrice > 0))).toEqual([]);
  });

  it('assigns every item to a section of its category', () => {
    const categoriesBySectionId = new Map(catalogSections.map(({ id, category }) => [id, category]));

    expect(getIdsWhere((item) => categoriesBySectionId.get(item.sectionId) !== item.category)).toEqual([]);
  });

  it('lists the items section by section', () => {
    const sectionStarts = catalogItems.filter(
      (item, index) => item.sectionId !== catalogItems[index - 1]?.sectionId,
    );

    expect(findDuplicates(sectionStarts.map((item) => item.sectionId))).toEqual([]);
  });

  it('has a light position for every lamp', () => {
    expect(getIdsWhere((item) => item.category === 'lighting' && !item.lightPosition)).toEqual([]);
  });

  it('keeps every supporting surface within the height of its item', () => {
    expect(getIdsWhere((item) => item.surfaceHeight > item.footprint.h + 0.001)).toEqual([]);
  });

  it('fits every indoor wall item under a default ceiling of 2.5 m', () => {
    const indoorCategories = CATALOG_CATEGORIES.slice(0, CATALOG_CATEGORIES.indexOf('vegetation'));
    const wallItems = catalogItems.filter(
      (item) => item.mounting.type === 'wall' && indoorCategories.includes(item.category),
    );

    expect(wallItems.filter((item) => item.mounting.elevation + item.footprint.h > 2.5)).toEqual([]);
  });
});

describe('findCatalogItem', () => {
  it('returns the item with the id', () => {
    expect(findCatalogItem('sofa-three-seat').name).toEqual({ en: '3-seat sofa', es: 'Sofá de 3 plazas' });
  });

  it.each(['unknown', '__proto__'])('returns undefined for "%s"', (id) => {
    expect(findCatalogItem(id)).toBeUndefined();
  });
});
