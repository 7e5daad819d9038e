import {
  searchTemplates,
  TEMPLATE_CATEGORIES,
  TEMPLATE_CATEGORY_NAMES,
  type TemplateCategory,
} from '@atrio/catalog';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { bundledTemplates } from '@/assets/templates';
import { Button, ChipRow, EmptyState, FilterBar, SearchField, type ChoiceOption } from '@/components/ui';
import { useBackHandler, useLanguage } from '@/lib/hooks';

import { CategoryCarousels } from './CategoryCarousels';
import { TemplateResults } from './TemplateResults';

type CategoryFilter = TemplateCategory | 'all';

interface GalleryFilter {
  category: CategoryFilter;
  query: string;
}

const NO_FILTER: GalleryFilter = { category: 'all', query: '' };

/** A search covers all categories, and choosing a category clears the search. */
export function TemplateGallery(): ReactNode {
  const { t } = useTranslation('templates');
  const language = useLanguage();
  const [{ category, query }, setFilter] = useState(NO_FILTER);
  const isFiltered = category !== 'all' || query.trim() !== '';
  const categoryOptions: ChoiceOption<CategoryFilter>[] = [
    { value: 'all', label: t('allCategories') },
    ...TEMPLATE_CATEGORIES.map((value) => ({ value, label: TEMPLATE_CATEGORY_NAMES[value][language] })),
  ];
  useBackHandler(clearFilter, isFiltered);

  function clearFilter(): void {
    setFilter(NO_FILTER);
  }

  function selectCategory(nextCategory: CategoryFilter): void {
    setFilter({ ...NO_FILTER, category: nextCategory });
  }

  function renderTemplates(): ReactNode {
    if (!isFiltered)
      return <CategoryCarousels templates={bundledTemplates} onSelectCategory={selectCategory} />;
    const templates =
      category === 'all'
        ? searchTemplates(bundledTemplates, query)
        : bundledTemplates.filter(({ summary }) => summary.category === category);
    if (templates.length > 0) return <TemplateResults templates={templates} isCompact={category === 'all'} />;
    return (
      <EmptyState icon="search-outline" title={t('noResults.title')} message={t('noResults.message')}>
        <Button variant="secondary" label={t('noResults.action')} onPress={clearFilter} />
      </EmptyState>
    );
  }

  const categoryChips = (
    <ChipRow
      accessibilityLabel={t('categories')}
      options={categoryOptions}
      value={category}
      onChange={selectCategory}
    />
  );

  return (
    <>
      <FilterBar filters={categoryChips}>
        <SearchField
          placeholder={t('search')}
          value={query}
          onChangeText={(text) => setFilter({ ...NO_FILTER, query: text })}
        />
      </FilterBar>
      {renderTemplates()}
    </>
  );
}
