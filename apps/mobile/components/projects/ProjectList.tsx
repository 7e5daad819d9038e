import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import type { ListedProject } from '@/lib/services/projectRepository';

import { ProjectCard } from './ProjectCard';

export interface ProjectListProps {
  summaries: ListedProject[];
  onOpenMenu: (summary: ListedProject) => void;
}

export function ProjectList({ summaries, onOpenMenu }: ProjectListProps): ReactNode {
  const listRef = useRef<FlashListRef<ListedProject>>(null);
  const firstProjectId = summaries[0].id;

  // A project that was just added, renamed or edited becomes the first.
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: true });
  }, [firstProjectId]);

  return (
    <FlashList
      ref={listRef}
      data={summaries}
      keyExtractor={(summary) => summary.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <ProjectCard summary={item} onOpenMenu={onOpenMenu} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg, paddingBottom: spacing.xs },
  item: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
