import { findCatalogItem, searchCatalogItems } from '@atrio/catalog';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getCategoryGroups, type ItemGroup } from '@/lib/catalog/catalogRows';
import type { CatalogFilter } from '@/lib/editor-tools/objects/objectTool';
import { useLanguage, useSettings } from '@/lib/hooks';

/** Returns the matches of `query` in the whole catalog, or the items of `filter` if `query` is empty. */
export function useCatalogGroups(filter: CatalogFilter, query: string): ItemGroup[] {
  const { t } = useTranslation('objects');
  const language = useLanguage();
  const { recentCatalogIds } = useSettings().settings;
  return useMemo(() => {
    if (query) {
      const items = searchCatalogItems(query, language);
      return [{ title: t('catalog.resultCount', { count: items.length }), items }];
    }
    if (filter !== 'recent') return getCategoryGroups(filter, language);
    return [
      {
        title: t('catalog.recentHeading'),
        items: recentCatalogIds.flatMap((id) => findCatalogItem(id) ?? []),
      },
    ];
  }, [filter, language, query, recentCatalogIds, t]);
}
