import type { LocalizedText } from '../localizedText';
import { createWordList, getSearchTerms, getWordForms } from '../searchWords';
import { TEMPLATE_CATEGORY_NAMES, type TemplateSummary } from './templateSummary';

function containsTerms(texts: LocalizedText[], terms: string[]): boolean {
  const wordList = createWordList(texts.flatMap((text) => Object.values(text)).join(' '));
  return terms.every((term) => [` ${term}`, ...getWordForms(term)].some((form) => wordList.includes(form)));
}

/**
 * Returns the templates whose name, category or description matches every word of `query` in either language.
 * Matches by name come first. Case, diacritics and plurals are ignored. A blank query matches all templates.
 */
export function searchTemplates<Template extends { summary: TemplateSummary }>(
  templates: Template[],
  query: string,
): Template[] {
  const terms = getSearchTerms(query);
  const matches = templates.filter(({ summary }) =>
    containsTerms([summary.name, TEMPLATE_CATEGORY_NAMES[summary.category], summary.description], terms),
  );
  const nameMatches = matches.filter(({ summary }) => containsTerms([summary.name], terms));
  return [...new Set([...nameMatches, ...matches])];
}
