import { catalogItems, type CatalogItem } from '@atrio/catalog';
import { findMinimum, getItemSize, groupItems, sumBy } from '@atrio/engine';

import { GENERIC_TERMS, PREFERRED_ITEMS, UNMATCHED_PATTERN } from './catalogTerms';
import type { HomePiece } from './homeSchema';
import { getPieceDescriptions, normalizeWords } from './itemNames';

/** A phrase that denotes `item`. A lower `cost` is a closer meaning. */
interface CatalogTerm {
  phrase: string;
  item: CatalogItem;
  cost: number;
}

// A cost of 1 equals one dimension that differs by a factor of e.
const TERM_COSTS = { preferred: -1.5, name: -0.5, headNoun: 0, keyword: 0.3 };
const ADDITIONAL_WORD_COST = -1.5;
const MOUNTING_MISMATCH_COST = 1;
const MAX_SIZE_COST = 3.5;
/** Smaller dimensions count as this size, so that the thickness of a rug or a mirror decides nothing. */
const MIN_COMPARED_SIZE = 0.1;
const MIN_MOUNTED_ELEVATION = 0.25;
const MAX_PHRASE_WORD_COUNT = 4;
const DIMENSIONS = ['width', 'depth', 'height'] as const;
/** The words after one of these describe an accessory or a location, as in "desk with lamp". */
const QUALIFIER_PATTERN = / (with|for|on|under|con|para|avec) .*/;

let termsByPhrase: Map<string, CatalogTerm[]> | undefined;

function getMainWords(description: string): string[] {
  return description
    .replace(QUALIFIER_PATTERN, '')
    .split(' ')
    .map((word) => word.replace(/s$/, ''));
}

function createItemTerms(item: CatalogItem): CatalogTerm[] {
  const getWords = (text: string): string[] => getMainWords(normalizeWords(text));
  const createTerms = (phrases: string[][], cost: number): CatalogTerm[] =>
    phrases.map((words) => ({
      phrase: words.join(' '),
      item,
      cost: cost + (words.length - 1) * ADDITIONAL_WORD_COST,
    }));
  const [id, kind, english, spanish] = [item.id, item.kind, item.name.en, item.name.es].map(getWords);
  const commonNames = PREFERRED_ITEMS.flatMap(([names, catalogIds]) =>
    catalogIds.includes(item.id) ? names : [],
  );
  return [
    ...createTerms(commonNames.map(getWords), TERM_COSTS.preferred),
    ...createTerms([id, english, spanish], TERM_COSTS.name),
    ...createTerms([kind, english.slice(-1), spanish.slice(0, 1)], TERM_COSTS.headNoun),
    ...createTerms(item.keywords.map(getWords), TERM_COSTS.keyword),
  ].filter(({ phrase }) => !GENERIC_TERMS.has(phrase));
}

function findTerms(description: string): CatalogTerm[] {
  const index = (termsByPhrase ??= groupItems(catalogItems.flatMap(createItemTerms), (term) => term.phrase));
  const words = getMainWords(description);
  return words.flatMap((_, start) =>
    words
      .slice(start, start + MAX_PHRASE_WORD_COUNT)
      .flatMap((_word, lastIndex, run) => index.get(run.slice(0, lastIndex + 1).join(' ')) ?? []),
  );
}

function getSizeCost(piece: HomePiece, item: CatalogItem): number {
  const itemSize = getItemSize(item.id);
  return sumBy(DIMENSIONS, (dimension) =>
    Math.abs(
      Math.log(
        Math.max(piece[dimension], MIN_COMPARED_SIZE) / Math.max(itemSize[dimension], MIN_COMPARED_SIZE),
      ),
    ),
  );
}

/** Returns the item that is closest to `piece` in name and size, or undefined if none resembles it. */
export function findNearestCatalogItem(piece: HomePiece): CatalogItem | undefined {
  const descriptions = getPieceDescriptions(piece);
  if (descriptions.some((description) => UNMATCHED_PATTERN.test(description))) return undefined;
  const isOnFloor = piece.elevation < MIN_MOUNTED_ELEVATION;
  return findMinimum([...new Set(descriptions)].flatMap(findTerms), ({ item, cost }) => {
    const sizeCost = getSizeCost(piece, item);
    const mountingCost = isOnFloor === (item.mounting.type === 'floor') ? 0 : MOUNTING_MISMATCH_COST;
    return sizeCost > MAX_SIZE_COST ? Infinity : cost + sizeCost + mountingCost;
  })?.item;
}
