import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DeletedProjectRow } from '@/components/projects/DeletedProjectRow';
import { LibraryError } from '@/components/projects/LibraryError';
import { LibraryTaskDialog } from '@/components/projects/LibraryTaskDialog';
import { PermanentDeletionDialog } from '@/components/projects/PermanentDeletionDialog';
import { useLibraryTask } from '@/components/projects/useLibraryTask';
import { AppText, Button, EmptyState, LoadingView, Screen } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useAsyncValue } from '@/lib/hooks';
import { useProjectLibrary } from '@/lib/hooks/useProjectLibrary';
import { navigateHome } from '@/lib/navigation';
import { RETENTION_DAYS } from '@/lib/projects/retention';
import type { DeletedProject } from '@/lib/services/projectRepository';
import { showToast } from '@/lib/stores/toastStore';

export function RecentlyDeletedScreen(): ReactNode {
  const { t } = useTranslation('projects');
  const library = useProjectLibrary();
  const summaries = useAsyncValue(library.listDeletedProjects);
  const task = useLibraryTask(summaries.reload);
  const [pendingDeletions, setPendingDeletions] = useState<DeletedProject[]>([]);
  const projects = summaries.status === 'loaded' ? summaries.value : [];

  async function restoreProject(summary: DeletedProject): Promise<void> {
    await library.restoreProject(summary);
    showToast({ message: t('recentlyDeleted.restored') });
  }

  function renderProjects(): ReactNode {
    const explanation = t('recentlyDeleted.explanation', { dayCount: RETENTION_DAYS });
    if (summaries.status === 'loading') return <LoadingView />;
    if (summaries.status === 'failed')
      return <LibraryError error={summaries.error} onRetry={summaries.reload} />;
    if (projects.length === 0) {
      return (
        <EmptyState icon="trash-outline" title={t('recentlyDeleted.empty')} message={explanation}>
          <Button variant="secondary" label={t('backToProjects')} onPress={navigateHome} />
        </EmptyState>
      );
    }
    return (
      <FlashList
        data={projects}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <AppText color="textSecondary" style={styles.explanation}>
            {explanation}
          </AppText>
        }
        renderItem={({ item }) => (
          <DeletedProjectRow
            summary={item}
            onRestore={() => task.runTask(() => restoreProject(item))}
            onDelete={() => setPendingDeletions([item])}
          />
        )}
      />
    );
  }

  return (
    <Screen
      title={t('recentlyDeleted.title')}
      isScrollable={false}
      footer={
        projects.length > 0 && (
          <Button
            variant="secondary"
            icon="trash-outline"
            label={t('recentlyDeleted.deleteAll')}
            onPress={() => setPendingDeletions(projects)}
          />
        )
      }
    >
      {renderProjects()}
      {pendingDeletions.length > 0 && (
        <PermanentDeletionDialog
          summaries={pendingDeletions}
          runTask={task.runTask}
          onClose={() => setPendingDeletions([])}
        />
      )}
      <LibraryTaskDialog task={task} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  explanation: { marginBottom: spacing.xs },
});
