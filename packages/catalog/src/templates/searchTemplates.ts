import { createWordList, getSearchTerms, getWordForms } from '../searchWords';
import { parseTemplateQuery } from './parseTemplateQuery';
import { getTemplateKeywords, SYNONYMS } from './templateKeywords';
import type { TemplateSummary } from './templateSummary';

/** A term matches a word list that contains one of its forms. */
type TermForms = string[];

function getLiteralForms(term: string): TermForms {
  return [` ${term}`, ...getWordForms(term)];
}

function containsForm(wordList: string, forms: TermForms): boolean {
  return forms.some((form) => wordList.includes(form));
}

function addSynonymForms(forms: TermForms): TermForms {
  const words = Object.keys(SYNONYMS).filter((word) => containsForm(` ${SYNONYMS[word]} `, forms));
  return [...forms, ...words.flatMap((word) => [` ${word} `, ` ${word}s `])];
}

function getNames({ name }: TemplateSummary): string[] {
  return Object.values(name);
}

function getNamesAndKeywords(summary: TemplateSummary): string[] {
  return [...getNames(summary), ...getTemplateKeywords(summary)];
}

function getAllTexts(summary: TemplateSummary): string[] {
  return [...getNamesAndKeywords(summary), ...Object.values(summary.description)];
}

function filterByTerms<Template extends { summary: TemplateSummary }>(
  templates: Template[],
  terms: TermForms[],
  getTexts: (summary: TemplateSummary) => string[],
): Template[] {
  return templates.filter(({ summary }) => {
    const wordList = createWordList(getTexts(summary).join(' '));
    return terms.every((forms) => containsForm(wordList, forms));
  });
}

/**
 * Returns the templates that match every figure and every word of `query`, in either language. Matches by name come
 * first, then those by a synonym of the name, by category or size, and by description. Case, diacritics and plurals
 * are ignored. A blank query matches all templates.
 */
export function searchTemplates<Template extends { summary: TemplateSummary }>(
  templates: Template[],
  query: string,
): Template[] {
  const { figureFilters, terms } = parseTemplateQuery(query);
  const expandedTerms = terms.map(getLiteralForms).map(addSynonymForms);
  const candidates = templates.filter(({ summary }) => figureFilters.every((isMatch) => isMatch(summary)));
  const matches = filterByTerms(candidates, expandedTerms, getAllTexts);
  return [
    ...new Set([
      // A name can contain what parses as a figure, as "Five-storey pagoda" does.
      ...filterByTerms(templates, getSearchTerms(query).map(getLiteralForms), getNames),
      ...filterByTerms(matches, expandedTerms, getNames),
      ...filterByTerms(matches, expandedTerms, getNamesAndKeywords),
      ...matches,
    ]),
  ];
}
