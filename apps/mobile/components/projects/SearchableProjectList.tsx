import { normalizeSearchText } from '@atrio/catalog';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, FilterBar, SearchField } from '@/components/ui';
import { useBackHandler } from '@/lib/hooks';
import type { ListedProject } from '@/lib/services/projectRepository';

import { ProjectList, type ProjectListProps } from './ProjectList';

/** A shorter list is faster to scroll than to search. */
const MIN_SEARCHABLE_COUNT = 6;

function searchProjects(summaries: ListedProject[], query: string): ListedProject[] {
  const terms = normalizeSearchText(query).split(' ');
  return summaries.filter(({ name }) => terms.every((term) => normalizeSearchText(name).includes(term)));
}

export function SearchableProjectList({ summaries, onOpenMenu }: ProjectListProps): ReactNode {
  const { t } = useTranslation('projects');
  const [query, setQuery] = useState('');
  const [previousCount, setPreviousCount] = useState(summaries.length);
  const hasQuery = query !== '';
  const matches = hasQuery ? searchProjects(summaries, query) : summaries;
  useBackHandler(() => setQuery(''), hasQuery);

  if (summaries.length !== previousCount) {
    setPreviousCount(summaries.length);
    // The search could hide a project that was just added.
    if (summaries.length > previousCount) setQuery('');
  }

  return (
    <>
      {(hasQuery || summaries.length >= MIN_SEARCHABLE_COUNT) && (
        <FilterBar>
          <SearchField placeholder={t('search.placeholder')} value={query} onChangeText={setQuery} />
        </FilterBar>
      )}
      {matches.length > 0 ? (
        <ProjectList summaries={matches} onOpenMenu={onOpenMenu} />
      ) : (
        <EmptyState
          icon="search-outline"
          title={t('search.noResults')}
          message={t('search.noResultsMessage')}
        >
          <Button variant="secondary" label={t('search.clear')} onPress={() => setQuery('')} />
        </EmptyState>
      )}
    </>
  );
}
