import { getPriceList } from '@atrio/engine';
import { buildWallWithDoor } from '@test/builders/budgets';

import { groupPriceList, searchPriceList } from './priceListSections';

const entries = getPriceList(buildWallWithDoor());

describe('searchPriceList', () => {
  it.each([
    ['CANALON', 'gutter'],
    ['gutters', 'gutter'],
    ['canalones', 'gutter'],
    ['paint whi', 'paint-white'],
    ['roofing', 'slate'],
    ['ducha', 'shower-square'],
  ])('finds by %p the item %s', (query, itemId) => {
    expect(searchPriceList(entries, query, 'en').map((entry) => entry.itemId)).toContain(itemId);
  });

  it('requires every word to match', () => {
    expect(searchPriceList(entries, 'gutter marble', 'en')).toEqual([]);
  });
});

describe('groupPriceList', () => {
  it('puts the used items before the categories', () => {
    const titles = { used: 'Used', construction: 'Work', opening: 'Openings', unknown: 'Other' };
    const [firstSection, secondSection] = groupPriceList(entries, titles, 'en');
    expect(firstSection.entries.map((entry) => entry.itemId)).toEqual([
      'brick',
      'paint-white',
      'door-hinged',
      'labor-builder',
      'labor-painter',
      'labor-carpenter',
    ]);
    expect(secondSection.title).toBe('Labour');
  });
});
