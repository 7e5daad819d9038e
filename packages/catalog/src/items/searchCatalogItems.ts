import type { Language, LocalizedText } from '../localizedText';
import { createWordList, getSearchTerms, getWordForms, isMisspelling } from '../searchWords';
import type { CatalogItem } from './catalogItem';
import { catalogItems } from './catalogItems';
import { CATALOG_CATEGORY_NAMES } from './categoryNames';
import { getQueryReadings, isRegionalWord } from './regionalWords';
import { DESCRIPTIVE_WORDS, GENERIC_WORDS } from './vagueWords';

/** Each text is normalized and has a space at both ends, so that a space marks every word boundary. */
interface IndexEntry {
  item: CatalogItem;
  names: LocalizedText;
  /** Both names and the keywords. */
  allWords: string;
}

type Scores = Map<CatalogItem, number>;

interface ReadingResult {
  scores: Scores;
  ignoredTermCount: number;
}

const SCORES = {
  headNoun: 6,
  nameWord: 5,
  keyword: 4,
  namePrefix: 3,
  keywordPrefix: 2,
  category: 1,
  none: 0,
};
/** Added if the term says what the item is, which ranks an oak above a cat tree for "tree". */
const KIND_BONUS = 3;
const SPECIFICITIES = { noun: 4, word: 3, genericNoun: 2, partialWord: 1, description: 0 };

/** A shorter word is one letter away from too many others. */
const MIN_MISSPELLING_LENGTH = 4;
/** Limits the work for a pasted paragraph. */
const MAX_QUERY_LENGTH = 80;

let searchIndex: IndexEntry[] | undefined;
let vocabulary: string[] | undefined;

function createIndexEntry(item: CatalogItem): IndexEntry {
  const names = { en: createWordList(item.name.en), es: createWordList(item.name.es) };
  return { item, names, allWords: `${names.en}${names.es}${item.keywords.join(' ')} ` };
}

function createTermScorer(term: string, language: Language): (entry: IndexEntry) => number {
  const wordForms = getWordForms(term);
  const prefix = ` ${term}`;
  const hasWord = (wordList: string): boolean => wordForms.some((word) => wordList.includes(word));
  const matchingCategories = Object.entries(CATALOG_CATEGORY_NAMES)
    .filter(([, name]) => hasWord(createWordList(`${name.en} ${name.es}`)))
    .map(([category]) => category);

  // The head noun ends an English phrase ("table lamp") and starts a Spanish one ("lámpara de mesa").
  const hasHeadNoun = (phrase: string): boolean =>
    wordForms.some((word) => (language === 'en' ? phrase.endsWith(word) : phrase.startsWith(word)));

  return ({ item, names, allWords }) => {
    const name = names[language];
    if (hasWord(allWords)) {
      const kindScore = item.keywords.some((keyword) => hasHeadNoun(` ${keyword} `)) ? KIND_BONUS : 0;
      if (hasHeadNoun(name)) return kindScore + SCORES.headNoun;
      return kindScore + (hasWord(name) ? SCORES.nameWord : SCORES.keyword);
    }
    if (allWords.includes(prefix)) return name.includes(prefix) ? SCORES.namePrefix : SCORES.keywordPrefix;
    return matchingCategories.includes(item.category) ? SCORES.category : SCORES.none;
  };
}

function getSearchIndex(): IndexEntry[] {
  return (searchIndex ??= catalogItems.map(createIndexEntry));
}

function findCorrections(term: string): string[] {
  if (term.length < MIN_MISSPELLING_LENGTH) return [];
  vocabulary ??= [...new Set(getSearchIndex().flatMap(({ allWords }) => allWords.split(' ')))];
  return vocabulary.filter((word) => isMisspelling(term, word));
}

/** Returns the best score of each item in any of the `alternatives`. */
function mergeScores(alternatives: Scores[]): Scores {
  const merged: Scores = new Map();
  for (const scores of alternatives)
    scores.forEach((score, item) => merged.set(item, Math.max(score, merged.get(item) ?? 0)));
  return merged;
}

function searchWord(word: string, language: Language): Scores {
  const getScore = createTermScorer(word, language);
  const scores: Scores = new Map();
  for (const entry of getSearchIndex()) {
    const score = getScore(entry);
    if (score > SCORES.none) scores.set(entry.item, score);
  }
  return scores;
}

function searchTerm(term: string, language: Language): Scores {
  const scores = searchWord(term, language);
  if (scores.size > 0 || isRegionalWord(term)) return scores;
  return mergeScores(findCorrections(term).map((word) => searchWord(word, language)));
}

/** Returns a rank for how well a term says what the item is. */
function getSpecificity({ term, scores }: { term: string; scores: Scores }): number {
  const bestScore = Math.max(...scores.values());
  if (DESCRIPTIVE_WORDS.has(term)) return SPECIFICITIES.description;
  if (bestScore < SCORES.keyword) return SPECIFICITIES.partialWord;
  if (GENERIC_WORDS.has(term)) return SPECIFICITIES.genericNoun;
  return bestScore < SCORES.headNoun ? SPECIFICITIES.word : SPECIFICITIES.noun;
}

/** Narrows the matches term by term, the most specific one first. A term that would leave none is ignored. */
function searchReading(reading: string, language: Language): ReadingResult {
  const terms = getSearchTerms(reading);
  const [headScores, ...otherScores] = (language === 'en' ? terms.reverse() : terms)
    .map((term) => ({ term, scores: searchTerm(term, language) }))
    .sort((a, b) => getSpecificity(b) - getSpecificity(a))
    .map(({ scores }) => scores);
  let items = [...headScores.keys()];
  const usedScores = items.length > 0 ? [headScores] : [];
  for (const termScores of otherScores) {
    if (!items.some((item) => termScores.has(item))) continue;
    items = items.filter((item) => termScores.has(item));
    usedScores.push(termScores);
  }
  const getMeanScore = (item: CatalogItem): number =>
    usedScores.reduce((sum, scores) => sum + (scores.get(item) ?? 0), 0) / usedScores.length;
  return {
    scores: new Map(items.map((item) => [item, getMeanScore(item)])),
    ignoredTermCount: terms.length - usedScores.length,
  };
}

/**
 * Returns the items that match the most words of `query` in either language, best match first. Names in `language`
 * rank above synonyms. Case, diacritics, plurals and one typo in a word are ignored. A blank query matches all items.
 */
export function searchCatalogItems(
  query: string,
  language: Language,
  { requiresEveryWord = false }: { requiresEveryWord?: boolean } = {},
): CatalogItem[] {
  const results = getQueryReadings(query.slice(0, MAX_QUERY_LENGTH)).map((reading) =>
    searchReading(reading, language),
  );
  const maxIgnoredTermCount = requiresEveryWord
    ? 0
    : Math.min(...results.map((result) => result.ignoredTermCount));
  const bestResults = results.filter(({ ignoredTermCount }) => ignoredTermCount <= maxIgnoredTermCount);
  return [...mergeScores(bestResults.map(({ scores }) => scores))]
    .sort((a, b) => b[1] - a[1])
    .map(([item]) => item);
}
