import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ScrollFrame, SectionHeading } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { type CatalogRow, createCatalogRows, type ItemGroup } from '@/lib/catalog/catalogRows';
import { useBottomInset } from '@/lib/hooks/useBottomInset';
import { useContentWidth } from '@/lib/hooks/useContentWidth';

import { CatalogTile } from './CatalogTile';

interface CatalogListProps {
  groups: ItemGroup[];
  header?: ReactElement;
  onSelect: (catalogId: string) => void;
}

/** At the default text size. */
const MIN_TILE_WIDTH = 100;
const MIN_COLUMN_COUNT = 2;
const TILE_GAP = spacing.sm;

function getRowKey(row: CatalogRow): string {
  return row.type === 'heading' ? row.title : row.items[0].id;
}

export function CatalogList({ groups, header, onSelect }: CatalogListProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const bottomInset = useBottomInset();
  const rowWidth = useContentWidth() - 2 * spacing.lg + TILE_GAP;
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.floor(rowWidth / (MIN_TILE_WIDTH * fontScale + TILE_GAP)),
  );
  const rows = useMemo(() => createCatalogRows(groups, columnCount), [columnCount, groups]);
  const listRef = useRef<FlashListRef<CatalogRow>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [groups]);

  function renderRow({ item: row }: { item: CatalogRow }): ReactElement {
    if (row.type === 'heading') return <SectionHeading title={row.title} />;
    return (
      <View style={styles.row}>
        {row.items.map((item, columnIndex) => (
          // A key by column lets FlashList reuse the tiles of a recycled row.
          <CatalogTile
            key={columnIndex}
            item={item}
            width={rowWidth / columnCount - TILE_GAP}
            onPress={() => onSelect(item.id)}
          />
        ))}
      </View>
    );
  }

  return (
    <ScrollFrame bottomInset={bottomInset}>
      {(scrollProps) => (
        <FlashList
          ref={listRef}
          data={rows}
          ListHeaderComponent={header}
          renderItem={renderRow}
          keyExtractor={getRowKey}
          getItemType={(row) => row.type}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          {...scrollProps}
        />
      )}
    </ScrollFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: TILE_GAP, paddingBottom: spacing.md },
});
