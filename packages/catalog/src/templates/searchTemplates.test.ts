import { searchTemplates } from './searchTemplates';
import type { TemplateSummary } from './templateSummary';

const SIZE = { area: 100, areaKind: 'floor', floorCount: 1, bedroomCount: 1 } as const;
const SUMMARIES: TemplateSummary[] = [
  {
    ...SIZE,
    id: 'keep',
    category: 'castles',
    name: { en: 'Norman keep', es: 'Torreón normando' },
    description: { en: 'It has a garden.', es: 'Tiene un jardín.' },
  },
  {
    ...SIZE,
    id: 'house',
    category: 'houses',
    name: { en: 'Garden house', es: 'Casa con jardín' },
    description: { en: 'It has a pool.', es: 'Tiene piscina.' },
  },
];

function searchIds(query: string) {
  return searchTemplates(
    SUMMARIES.map((summary) => ({ summary })),
    query,
  ).map(({ summary }) => summary.id);
}

it('returns every template in order for a blank query', () => {
  expect(searchIds('  ')).toEqual(['keep', 'house']);
});

it('ranks a name above a description', () => {
  expect(searchIds('garden')).toEqual(['house', 'keep']);
});

it('ignores case and diacritics', () => {
  expect(searchIds('TORREON')).toEqual(['keep']);
});

it('matches the start of a category name', () => {
  expect(searchIds('castill')).toEqual(['keep']);
});

it('matches a plural to its singular', () => {
  expect(searchIds('pools')).toEqual(['house']);
});

it('requires every word except stop words', () => {
  expect(searchIds('garden with pool')).toEqual(['house']);
});
