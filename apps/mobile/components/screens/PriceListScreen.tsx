import { getPriceList, type PriceListEntry } from '@atrio/engine';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CurrencyPicker } from '@/components/budget/CurrencyPicker';
import { PriceListRow } from '@/components/budget/PriceListRow';
import { PriceNotices } from '@/components/budget/PriceNotices';
import { PriceRowList } from '@/components/budget/PriceRowList';
import { ResetAllButton } from '@/components/budget/ResetAllButton';
import { Button, EmptyState, ListRow, Screen, SearchField, SectionHeading, Tabs } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { groupPriceList, type PriceListSection, searchPriceList } from '@/lib/budget/priceListSections';
import { useLanguage, useProject } from '@/lib/hooks';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';

type PriceTab = 'all' | 'overridden';
type Row =
  { type: 'section'; key: string; title: string } | { type: 'entry'; key: string; entry: PriceListEntry };

function createSectionRows({ title, entries }: PriceListSection): Row[] {
  const entryRows = entries.map((entry): Row => ({ type: 'entry', key: `entry:${entry.itemId}`, entry }));
  return [{ type: 'section', key: `section:${title}`, title }, ...entryRows];
}

function renderRow(row: Row, onFocus: () => void): ReactElement {
  return row.type === 'section' ? (
    <SectionHeading title={row.title} />
  ) : (
    <PriceListRow item={row.entry} onFocus={onFocus} />
  );
}

export function PriceListScreen(): ReactNode {
  const { t } = useTranslation('budget');
  const project = useProject();
  const { isLandscape } = useWindowLayout();
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const [tab, setTab] = useState<PriceTab>('all');
  const [isPickingCurrency, setIsPickingCurrency] = useState(false);
  const entries = useMemo(() => getPriceList(project), [project]);

  const overrideCount = project.priceOverrides.length;
  const tabEntries = tab === 'all' ? entries : entries.filter((entry) => entry.isOverridden);
  const sectionTitles = t('priceList.sections', { returnObjects: true });
  const sections = groupPriceList(searchPriceList(tabEntries, query, language), sectionTitles, language);

  const subheader = (
    <>
      <View style={[styles.search, isLandscape && styles.inlineSearch]}>
        <SearchField placeholder={t('priceList.search')} value={query} onChangeText={setQuery} />
      </View>
      <Tabs
        options={[
          { value: 'all', label: t('priceList.allTab') },
          { value: 'overridden', label: t('priceList.overriddenTab', { number: overrideCount }) },
        ]}
        value={tab}
        onChange={setTab}
      />
    </>
  );
  const listHeader = (
    <>
      <ListRow
        icon="swap-horizontal"
        title={t('currency.title')}
        value={project.currency}
        onPress={() => setIsPickingCurrency(true)}
      />
      <PriceNotices />
    </>
  );
  const emptyState =
    tabEntries.length === 0 ? (
      <EmptyState
        icon="pricetag-outline"
        title={t('priceList.noOverrides')}
        message={t('priceList.noOverridesMessage')}
      >
        <Button variant="secondary" label={t('priceList.showAll')} onPress={() => setTab('all')} />
      </EmptyState>
    ) : (
      <EmptyState
        icon="search-outline"
        title={t('priceList.noResults')}
        message={t('priceList.noResultsMessage')}
      >
        <Button variant="secondary" label={t('priceList.clearSearch')} onPress={() => setQuery('')} />
      </EmptyState>
    );

  return (
    <Screen
      title={t('priceList.title')}
      isScrollable={false}
      headerActions={<ResetAllButton overrideCount={overrideCount} />}
      subheader={subheader}
    >
      {sections.length === 0 ? (
        emptyState
      ) : (
        <PriceRowList
          rows={sections.flatMap(createSectionRows)}
          renderRow={renderRow}
          filterKey={`${tab}:${query}`}
          header={tab === 'all' && query === '' ? listHeader : null}
        />
      )}
      {isPickingCurrency && <CurrencyPicker onClose={() => setIsPickingCurrency(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  inlineSearch: { flex: 1, alignSelf: 'center', paddingHorizontal: 0 },
  search: { paddingHorizontal: spacing.lg },
});
