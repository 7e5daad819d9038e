import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useBottomInset } from '@/lib/hooks/useBottomInset';
import { useColumnCount } from '@/lib/hooks/useContentWidth';
import type { ListedProject } from '@/lib/services/projectRepository';

import { ProjectCard } from './ProjectCard';

const MIN_COLUMN_WIDTH = 240;

export interface ProjectListProps {
  summaries: ListedProject[];
  onOpenMenu: (summary: ListedProject) => void;
}

export function ProjectList({ summaries, onOpenMenu }: ProjectListProps): ReactNode {
  const listRef = useRef<FlashListRef<ListedProject>>(null);
  const bottomInset = useBottomInset();
  const columnCount = useColumnCount(MIN_COLUMN_WIDTH);
  const firstProjectId = summaries[0].id;

  // A project that was just added, renamed or edited becomes the first.
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: true });
  }, [firstProjectId]);

  return (
    <FlashList
      ref={listRef}
      data={summaries}
      numColumns={columnCount}
      keyExtractor={(summary) => summary.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <ProjectCard summary={item} onOpenMenu={onOpenMenu} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg, paddingHorizontal: spacing.sm },
  item: { paddingHorizontal: spacing.sm, paddingBottom: spacing.lg },
});
