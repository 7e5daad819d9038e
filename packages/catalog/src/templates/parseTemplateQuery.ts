import { getSearchTerms, normalizeSearchText } from '../searchWords';
import type { TemplateSummary } from './templateSummary';

type FigureFilter = (summary: TemplateSummary) => boolean;

interface TemplateQuery {
  /** One filter for each figure of the query, such as "3 bedrooms". */
  figureFilters: FigureFilter[];
  /** The remaining normalized words. */
  terms: string[];
}

/** A figure of a template's card. */
interface Figure {
  /** The normalized words that can follow the number. A prefix of one, such as its singular, also matches. */
  nouns: string;
  getValue: (summary: TemplateSummary) => number;
  /** Relative to the number in the query. */
  tolerance: number;
}

const SQUARE_FEET_PER_SQUARE_METER = 10.7639;
const AREA_TOLERANCE = 0.15;

const FIGURES: Figure[] = [
  {
    nouns: 'bedrooms bedroomed beds br bdrms rooms dormitorios habitaciones recamaras cuartos alcobas piezas',
    getValue: ({ bedroomCount }) => bedroomCount,
    tolerance: 0,
  },
  {
    nouns: 'floors storeys story stories levels plantas pisos niveles alturas',
    getValue: ({ floorCount }) => floorCount,
    tolerance: 0,
  },
  { nouns: 'm² m2 sqm meters metres metros', getValue: ({ area }) => area, tolerance: AREA_TOLERANCE },
  {
    nouns: 'ft² ft2 sqft feet foot pies',
    getValue: ({ area }) => area * SQUARE_FEET_PER_SQUARE_METER,
    tolerance: AREA_TOLERANCE,
  },
];

/** The words for 1, 2, 3 and so on. */
const NUMBER_WORDS = [
  ['one', 'single', 'un', 'una'],
  ['two', 'dos'],
  ['three', 'tres'],
  ['four', 'cuatro'],
  ['five', 'cinco'],
  ['six', 'seis'],
  ['seven', 'siete'],
  ['eight', 'ocho'],
  ['nine', 'nueve'],
  ['ten', 'diez'],
];

/** Words without a meaning of their own, as in "90 square metres", "una sola planta" or "house by the sea". */
const IGNORED_WORDS = new Set(
  'sq square cuadrados sola solo style estilo an by in on near al los las junto'.split(' '),
);

/** Keeps "1,200" as one word, and splits "3br" and "90m2". */
function splitWords(query: string): string[] {
  const withoutGroupSeparators = query.replace(/(\d)[.,](?=\d{3})/g, '$1');
  return normalizeSearchText(withoutGroupSeparators)
    .replace(/([\d+])(m|[a-z]{2})/g, '$1 $2')
    .split(' ')
    .filter((word) => !IGNORED_WORDS.has(word));
}

/** Returns the value of a numeral or a number word, or null for any other `word`. */
function parseNumber(word: string): number | null {
  if (/^\d+\+?$/.test(word)) return parseInt(word, 10);
  const index = NUMBER_WORDS.findIndex((numberWords) => numberWords.includes(word));
  return index === -1 ? null : index + 1;
}

function createFigureFilter(figures: Figure[], expectedValue: number, isMinimum: boolean): FigureFilter {
  return (summary) =>
    figures.some(({ getValue, tolerance }) => {
      const difference = getValue(summary) - expectedValue;
      return isMinimum ? difference >= 0 : Math.abs(difference) <= tolerance * expectedValue;
    });
}

/** A number at the end of `query` matches any figure, since its noun is still to be typed. "3+" is a minimum. */
export function parseTemplateQuery(query: string): TemplateQuery {
  const words = splitWords(query);
  const figureFilters: FigureFilter[] = [];
  const otherWords: string[] = [];
  for (let index = 0; index < words.length; index += 1) {
    const [word, noun = ''] = words.slice(index);
    const value = parseNumber(word);
    const figures = FIGURES.filter(({ nouns }) => ` ${nouns}`.includes(` ${noun}`));
    if (value === null || figures.length === 0) {
      otherWords.push(word);
    } else {
      figureFilters.push(createFigureFilter(figures, value, word.endsWith('+')));
      index += 1;
    }
  }
  const terms = getSearchTerms(words.join(' ')).filter((term) => otherWords.includes(term));
  return { figureFilters, terms };
}
