import { catalogItems } from './catalogItems';
import { REGIONAL_WORDS } from './regionalWords';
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

  it.each([
    ['3 seater sofa', 'en', 'sofa-three-seat'],
    ['two seater couch', 'en', 'sofa-loveseat'],
    ['king size bed', 'en', 'bed-upholstered'],
    ['extractor fan', 'en', 'hood-chimney'],
    ['stovetop', 'en', 'kitchen-hob-gas'],
    ['telly', 'en', 'tv'],
    ['countertop', 'en', 'kitchen-base'],
    ['refrigeradora', 'es', 'fridge'],
    ['mesada', 'es', 'kitchen-base'],
    ['anafe', 'es', 'kitchen-hob-gas'],
    ['bacha', 'es', 'kitchen-sink'],
    ['guardarropa', 'es', 'wardrobe'],
    ['poceta', 'es', 'toilet'],
    ['sanitario', 'es', 'toilet'],
    ['lavaplatos', 'es', 'dishwasher'],
    ['lavaplatos', 'es', 'kitchen-sink'],
  ])('lists an item for the everyday term "%s" among the first three', (query, language, expectedId) => {
    expect(searchIds(query, language).slice(0, 3)).toContain(expectedId);
  });

  it.each(['wardrove', 'wadrobe', 'warddrobe', 'wardorbe'])('corrects the typo in "%s"', (query) => {
    expect(searchIds(query)[0]).toBe('wardrobe');
  });

  it.each(['comfy sofa', 'blue sofa', 'sofa blue'])('ignores the word that no sofa has in "%s"', (query) => {
    expect(searchIds(query)).toEqual(searchIds('sofa'));
  });

  it('prefers the rarer of two words that no item has together', () => {
    expect(searchIds('shoe storage')).toEqual(searchIds('shoe'));
  });

  it('ignores no word with requiresEveryWord', () => {
    expect(searchCatalogItems('blue sofa', 'en', { requiresEveryWord: true })).toEqual([]);
  });

  it('has an item for each catalog word of REGIONAL_WORDS', () => {
    const unknownWords = Object.keys(REGIONAL_WORDS).filter(
      (word) => searchCatalogItems(word, 'en', { requiresEveryWord: true }).length === 0,
    );

    expect(unknownWords).toEqual([]);
  });

  it('narrows the result with each word, in any order', () => {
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
