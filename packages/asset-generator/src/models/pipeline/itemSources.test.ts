import { filterItemSources, listItemSources } from './itemSources';

const name = { en: 'Test', es: 'Prueba' };

function createFamily(kind, ids) {
  const variants = ids.map((id) => ({ id, name, price: 1, build: jest.fn() }));
  return { kind, category: 'living' as const, name, variants };
}

const sources = listItemSources([
  {
    id: 'seats',
    name,
    families: [createFamily('sofa', ['sofa-low', 'sofa-tall']), createFamily('stool', ['stool-low'])],
  },
]);

describe('filterItemSources', () => {
  it('returns each item that matches a filter once', () => {
    const matches = filterItemSources(sources, ['sofa', 'sofa-low']);

    expect(matches.map(({ definition }) => definition.id)).toEqual(['sofa-low', 'sofa-tall']);
  });

  it('throws for a filter that matches no item', () => {
    expect(() => filterItemSources(sources, ['sofa', 'stol'])).toThrow('received [stol]');
  });
});
