import { CATALOG_CATEGORIES, CATALOG_CATEGORY_NAMES } from '@atrio/catalog';
import { MAX_NAME_LENGTH } from '@atrio/engine';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ChipRow, type ChoiceOption, EmptyState, SearchField, Sheet } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { type CatalogFilter, DEFAULT_CATALOG_FILTER } from '@/lib/editor-tools/objects/objectTool';
import { useLanguage } from '@/lib/hooks';

import { CatalogList } from './CatalogList';
import { type KitchenRunAction, KitchenRunRow } from './KitchenRunRow';
import { useCatalogGroups } from './useCatalogGroups';

interface CatalogSheetProps {
  filter: CatalogFilter;
  onFilterChange: (filter: CatalogFilter) => void;
  /** `name` is the search text, for a plain box that stands for what the search did not find. */
  onSelect: (catalogId: string, name?: string) => void;
  /** Offers a kitchen run above the kitchen items. */
  kitchenRunAction?: KitchenRunAction;
  onClose: () => void;
}

const PLAIN_BOX_ID = 'plain-box';

function CatalogBrowser({
  filter,
  onFilterChange,
  onSelect,
  kitchenRunAction,
}: Omit<CatalogSheetProps, 'onClose'>): ReactNode {
  const { t } = useTranslation('objects');
  const language = useLanguage();
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());
  const groups = useCatalogGroups(filter, query);
  const filterOptions: ChoiceOption<CatalogFilter>[] = [
    { value: 'recent', label: t('catalog.recent') },
    ...CATALOG_CATEGORIES.map((value) => ({ value, label: CATALOG_CATEGORY_NAMES[value][language] })),
  ];
  const showsKitchenItems = groups[0]?.items[0]?.category === 'kitchen';
  const emptyStateKey = query ? 'catalog.noResults' : 'catalog.noRecentItems';

  return (
    <>
      <View style={styles.controls}>
        <SearchField placeholder={t('catalog.search')} value={searchText} onChangeText={setSearchText} />
        {!query && (
          <ChipRow
            accessibilityLabel={t('catalog.categories')}
            options={filterOptions}
            value={filter}
            onChange={onFilterChange}
          />
        )}
      </View>
      {groups.some(({ items }) => items.length > 0) ? (
        <CatalogList
          groups={groups}
          header={kitchenRunAction && showsKitchenItems ? <KitchenRunRow {...kitchenRunAction} /> : undefined}
          onSelect={onSelect}
        />
      ) : (
        <EmptyState
          icon={query ? 'search-outline' : 'time-outline'}
          title={t(`${emptyStateKey}.title`)}
          message={t(`${emptyStateKey}.message`)}
        >
          {query !== '' && (
            <Button
              label={t('catalog.addPlainBox')}
              onPress={() => onSelect(PLAIN_BOX_ID, query.slice(0, MAX_NAME_LENGTH))}
            />
          )}
          <Button
            variant="secondary"
            label={t(`${emptyStateKey}.action`)}
            onPress={() => (query ? setSearchText('') : onFilterChange(DEFAULT_CATALOG_FILTER))}
          />
        </EmptyState>
      )}
    </>
  );
}

export function CatalogSheet({ onClose, ...browserProps }: CatalogSheetProps): ReactNode {
  const { t } = useTranslation('objects');
  return (
    <Sheet title={t('catalog.title')} isScrollable={false} onClose={onClose}>
      <CatalogBrowser {...browserProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs, paddingHorizontal: spacing.lg },
});
