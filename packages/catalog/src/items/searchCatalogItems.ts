import type { Language, LocalizedText } from '../localizedText';
import { createWordList, getSearchTerms, getWordForms } from '../searchWords';
import type { CatalogItem } from './catalogItem';
import { catalogItems } from './catalogItems';
import { CATALOG_CATEGORY_NAMES } from './categoryNames';

/** Each text is normalized and has a space at both ends, so that a space marks every word boundary. */
interface IndexEntry {
  item: CatalogItem;
  names: LocalizedText;
  /** Both names and the keywords. */
  allWords: string;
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

let searchIndex: IndexEntry[] | undefined;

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

/**
 * Returns the items that match every word of `query` in either language, best match first. Names in
 * `language` rank above synonyms. Case, diacritics and plurals are ignored. A blank query matches all items.
 */
export function searchCatalogItems(query: string, language: Language): CatalogItem[] {
  searchIndex ??= catalogItems.map(createIndexEntry);

  let matches = searchIndex.map((entry) => ({ entry, score: 0 }));
  for (const term of getSearchTerms(query)) {
    if (matches.length === 0) break;
    const getTermScore = createTermScorer(term, language);
    matches = matches.flatMap(({ entry, score }) => {
      const termScore = getTermScore(entry);
      return termScore === SCORES.none ? [] : { entry, score: score + termScore };
    });
  }
  return matches.sort((a, b) => b.score - a.score).map(({ entry }) => entry.item);
}
