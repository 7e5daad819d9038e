import { catalogItems } from './catalogItems';
import { searchCatalogItems } from './searchCatalogItems';

function searchIds(query, language = 'en') {
  return searchCatalogItems(query, language).map((item) => item.id);
}

describe('searchCatalogItems', () => {
  it('ignores case and accents', () => {
    expect(searchIds('BANERA', 'es')).toContain('bathtub');
  });

  it('accepts accents that are typed as combining characters', () => {
    expect(searchIds('sofa\u0301', 'es')).toContain('sofa-three-seat');
  });

  it.each([
    ['couch', 'en', 'sofa-three-seat'],
    ['closet', 'en', 'wardrobe'],
    ['wc', 'en', 'toilet'],
    ['nevera', 'es', 'fridge'],
    ['heladera', 'es', 'fridge'],
    ['computadora', 'es', 'laptop'],
  ])('finds the synonym "%s"', (query, language, expectedId) => {
    expect(searchIds(query, language)).toContain(expectedId);
  });

  it('finds a Spanish name while the language is English', () => {
    expect(searchIds('litera', 'en')).toEqual(['bunk-bed']);
  });

  it.each([
    ['chairs', 'chair-windsor'],
    ['benches', 'dining-bench'],
    ['bookshelves', 'bookcase-tall'],
    ['sillones', 'armchair'],
    ['luces', 'floor-lamp'],
  ])('finds the singular of "%s"', (query, expectedId) => {
    expect(searchIds(query)).toContain(expectedId);
  });

  it('matches a word that is partly typed', () => {
    expect(searchIds('chesterf')).toEqual(['sofa-chesterfield']);
  });

  it('does not match inside a word', () => {
    expect(searchIds('esterfield')).toEqual([]);
  });

  it('requires every word, in any order', () => {
    expect(searchIds('lamp tripod')).toEqual(['floor-lamp-tripod']);
  });

  it('ignores articles and prepositions', () => {
    expect(searchIds('mesa para el billar', 'es')).toEqual(['pool-table']);
  });

  it('treats a lone preposition as the start of a word', () => {
    expect(searchIds('de')).toContain('desk');
  });

  it('treats a hyphen as a space', () => {
    expect(searchIds('3 seat sofa')).toContain('sofa-three-seat');
  });

  it('finds the items of a category by its name', () => {
    expect(searchIds('appliances')).toContain('tumble-dryer');
  });

  it.each([
    ['table', 'en'],
    ['mesa', 'es'],
  ])('ranks a table above a table lamp for "%s"', (query, language) => {
    const rankedIds = searchIds(query, language).filter((id) => id === 'pool-table' || id === 'table-lamp');

    expect(rankedIds).toEqual(['pool-table', 'table-lamp']);
  });

  it('ranks a tree above an item that is only named like one', () => {
    const rankedIds = searchIds('tree').filter((id) => id === 'tree-oak' || id === 'cat-tree');

    expect(rankedIds).toEqual(['tree-oak', 'cat-tree']);
  });

  it('returns every item in catalog order for a blank query', () => {
    expect(searchIds('  ')).toEqual(catalogItems.map((item) => item.id));
  });

  it.each(['xyzzy', '[a-z]+', '\\', '沙发'])('returns nothing for "%s"', (query) => {
    expect(searchIds(query)).toEqual([]);
  });
});
