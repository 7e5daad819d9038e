const STOP_WORDS = new Set([
  'a',
  'and',
  'for',
  'of',
  'the',
  'with',
  'con',
  'de',
  'del',
  'el',
  'en',
  'la',
  'para',
  'un',
  'una',
  'y',
]);
const PLURAL_SUFFIXES = [
  { plural: 's', singular: '' },
  { plural: 'es', singular: '' },
  { plural: 'ies', singular: 'y' },
  { plural: 'ves', singular: 'f' },
  { plural: 'ces', singular: 'z' },
];
const MIN_SINGULAR_LENGTH = 2;

/** Returns the words of `text` in lowercase without diacritics, separated by single spaces. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[\s\-_.,;:·'’"()/¿?¡!]+/g, ' ')
    .trim();
}

/** Returns the normalized words of `text` with a space at both ends, so that a space marks every word boundary. */
export function createWordList(text: string): string {
  return ` ${normalizeSearchText(text)} `;
}

/** Returns `term` and its possible singular forms, each between spaces. */
export function getWordForms(term: string): string[] {
  const singulars = PLURAL_SUFFIXES.filter(({ plural }) => term.endsWith(plural))
    .map(({ plural, singular }) => term.slice(0, -plural.length) + singular)
    .filter((singular) => singular.length >= MIN_SINGULAR_LENGTH);
  return [term, ...singulars].map((word) => ` ${word} `);
}

/** Returns the distinct normalized words of `query`, without its stop words unless it has no others. */
export function getSearchTerms(query: string): string[] {
  const words = [...new Set(normalizeSearchText(query).split(' '))];
  const significantWords = words.filter((word) => !STOP_WORDS.has(word));
  return significantWords.length > 0 ? significantWords : words;
}

/** Returns true if one letter that is wrong, missing, extra or swapped with the next turns `word` into `term`. */
export function isMisspelling(term: string, word: string): boolean {
  if (Math.abs(term.length - word.length) > 1) return false;
  let prefixLength = 0;
  while (prefixLength < term.length && term[prefixLength] === word[prefixLength]) prefixLength++;
  const typed = term.slice(prefixLength);
  const expected = word.slice(prefixLength);
  return (
    typed.slice(1) === expected.slice(1) ||
    typed === expected.slice(1) ||
    typed.slice(1) === expected ||
    typed === expected.charAt(1) + expected.charAt(0) + expected.slice(2)
  );
}
