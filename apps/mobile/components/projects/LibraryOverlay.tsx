import type { Sh3dImport } from '@atrio/importers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportSummarySheet } from '@/components/importing/ImportSummarySheet';
import { Dialog, NoticeBanner } from '@/components/ui';
import { useProjectLibrary } from '@/lib/hooks/useProjectLibrary';
import { RETENTION_DAYS } from '@/lib/projects/retention';
import type { ListedProject } from '@/lib/services/projectRepository';
import { StorageFullError } from '@/lib/services/storageFullError';
import { showToast } from '@/lib/stores/toastStore';

import { LibraryMenu } from './LibraryMenu';
import { NewProjectDialog } from './NewProjectDialog';
import { PermanentDeletionDialog } from './PermanentDeletionDialog';
import { ProjectMenu } from './ProjectMenu';
import { ProjectNameDialog } from './ProjectNameDialog';
import type { RunLibraryTask } from './useLibraryTask';

export type LibraryOverlayState =
  | { kind: 'newProject' }
  | { kind: 'libraryMenu' }
  | { kind: 'importSummary'; result: Sh3dImport }
  | { kind: 'projectMenu' | 'rename' | 'delete' | 'deletePermanently'; summary: ListedProject };

interface LibraryOverlayProps {
  overlay: LibraryOverlayState;
  hasProjects: boolean;
  runTask: RunLibraryTask;
  onOverlayChange: (overlay: LibraryOverlayState | null) => void;
  onLibraryChange: () => void;
}

/** The menu or dialog that is open over the home screen. */
export function LibraryOverlay({
  overlay,
  hasProjects,
  runTask,
  onOverlayChange,
  onLibraryChange,
}: LibraryOverlayProps): ReactNode {
  const { t } = useTranslation(['projects', 'common']);
  const library = useProjectLibrary();

  function closeOverlay(): void {
    onOverlayChange(null);
  }

  async function renameProject(summary: ListedProject, name: string): Promise<void> {
    if (name === summary.name) return;
    await library.renameProject(summary.id, name);
    onLibraryChange();
  }

  async function deleteProject(summary: ListedProject): Promise<void> {
    closeOverlay();
    try {
      await library.softDeleteProject(summary.id);
      const undoDeletion = (): Promise<void> => runTask(() => library.restoreProject(summary));
      showToast({
        message: t('deleted'),
        action: { label: t('common:actions.undo'), onPress: undoDeletion },
      });
    } catch (error) {
      if (!(error instanceof StorageFullError)) throw error;
      onOverlayChange({ kind: 'deletePermanently', summary });
    }
  }

  switch (overlay.kind) {
    case 'newProject':
      return <NewProjectDialog onClose={closeOverlay} />;
    case 'libraryMenu':
      return (
        <LibraryMenu
          hasProjects={hasProjects}
          runTask={runTask}
          onSh3dImport={(result) => onOverlayChange({ kind: 'importSummary', result })}
          onClose={closeOverlay}
        />
      );
    case 'importSummary':
      return <ImportSummarySheet result={overlay.result} onClose={closeOverlay} />;
    case 'projectMenu':
      return (
        <ProjectMenu
          summary={overlay.summary}
          runTask={runTask}
          onRename={() => onOverlayChange({ ...overlay, kind: 'rename' })}
          onDelete={() => onOverlayChange({ ...overlay, kind: 'delete' })}
          onClose={closeOverlay}
        />
      );
    case 'rename':
      return (
        <ProjectNameDialog
          title={t('form.renameTitle')}
          submitLabel={t('common:actions.save')}
          initialName={overlay.summary.name}
          onSubmit={(name) => renameProject(overlay.summary, name)}
          onClose={closeOverlay}
        />
      );
    case 'delete':
      return (
        <Dialog
          title={t('deleteDialog.title')}
          message={t('deleteDialog.message', { name: overlay.summary.name, dayCount: RETENTION_DAYS })}
          confirm={{
            label: t('common:actions.delete'),
            isDestructive: true,
            onPress: () => runTask(() => deleteProject(overlay.summary)),
          }}
          onClose={closeOverlay}
        />
      );
    case 'deletePermanently':
      return (
        <PermanentDeletionDialog summaries={[overlay.summary]} runTask={runTask} onClose={closeOverlay}>
          <NoticeBanner tone="warning" message={t('permanentDeletion.storageFull')} />
        </PermanentDeletionDialog>
      );
  }
}
