import { searchTemplates, type TemplateSummary } from '@atrio/catalog';
import { formatQuantity } from '@atrio/engine';

import { bundledTemplates } from '@/assets/templates';

function searchIds(query: string) {
  return searchTemplates(bundledTemplates, query).map(({ summary }) => summary.id);
}

function filterIds(isMatch: (summary: TemplateSummary) => boolean) {
  return bundledTemplates.filter(({ summary }) => isMatch(summary)).map(({ summary }) => summary.id);
}

describe('figures', () => {
  it.each(['3 bedrooms', '3 dormitorios', 'three-bedroom', 'tres habitaciones', '3 recámaras', '3br', '3 b'])(
    'finds exactly the templates with three bedrooms for "%s"',
    (query) => {
      expect(searchIds(query)).toEqual(filterIds(({ bedroomCount }) => bedroomCount === 3));
    },
  );

  it.each(['2 floors', '2 plantas', 'two-storey', '2 story', 'dos pisos'])(
    'finds exactly the templates with two floors for "%s"',
    (query) => {
      expect(searchIds(query)).toEqual(filterIds(({ floorCount }) => floorCount === 2));
    },
  );

  it('reads a plus sign as a minimum', () => {
    expect(searchIds('4+ bedrooms')).toEqual(filterIds(({ bedroomCount }) => bedroomCount >= 4));
  });

  it.each([
    { language: 'en', unitSystem: 'imperial' },
    { language: 'es', unitSystem: 'metric' },
  ] as const)('finds each template by the area on its card in $language, $unitSystem', (format) => {
    const formatArea = (area: number) => formatQuantity(area, 'm2', format, { fractionDigits: 0 });

    expect(filterIds(({ id, area }) => !searchIds(formatArea(area)).includes(id))).toEqual([]);
  });

  it('requires every figure of a card', () => {
    expect(searchIds('75 m² · 1 floor · 2 bedrooms')).toEqual(['garden-house']);
  });

  it('combines a figure with words', () => {
    expect(searchIds('piso de 3 habitaciones')).toEqual(['barcelona-apartment']);
  });

  it('finds nothing for a figure that no template has', () => {
    expect(searchIds('9 bedrooms')).toEqual([]);
  });
});

describe('words', () => {
  it.each(['en', 'es'] as const)('finds each template by its name in %s', (language) => {
    expect(filterIds(({ id, name }) => !searchIds(name[language]).includes(id))).toEqual([]);
  });

  it.each(['flat', 'condo', 'departamento'])('lists the apartments first for "%s"', (query) => {
    const expectedIds = filterIds(({ category }) => category === 'apartments');

    expect(searchIds(query).slice(0, expectedIds.length)).toEqual(expectedIds);
  });

  it('finds only the smallest templates for "tiny"', () => {
    expect(searchIds('tiny')).toEqual([
      'compact-studio',
      'treehouse',
      'fishing-cabin',
      'container-cabin',
      'yurt-camp',
    ]);
  });

  it.each([
    ['chalet', 'log-lodge'],
    ['chalet con piscina', 'garden-house'],
    ['house by the sea', 'beach-house'],
    ['casa de una sola planta', 'garden-house'],
    ['coffee shop', 'corner-cafe'],
    ['log cabin', 'log-lodge'],
    ['townhouse', 'mansard-town-house'],
    ['monoambiente', 'compact-studio'],
    ['casa prefabricada', 'container-cabin'],
    ['casa con cochera', 'hillside-house'],
  ])('ranks the best match for "%s" first', (query, expectedId) => {
    expect(searchIds(query)[0]).toBe(expectedId);
  });
});
