import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui';
import { useProjectLibrary } from '@/lib/hooks/useProjectLibrary';
import type { ListedProject } from '@/lib/services/projectRepository';

import type { RunLibraryTask } from './useLibraryTask';

interface PermanentDeletionDialogProps {
  summaries: ListedProject[];
  runTask: RunLibraryTask;
  onClose: () => void;
  children?: ReactNode;
}

export function PermanentDeletionDialog({
  summaries,
  runTask,
  onClose,
  children,
}: PermanentDeletionDialogProps): ReactNode {
  const { t } = useTranslation(['projects', 'common']);
  const library = useProjectLibrary();

  async function deleteProjects(): Promise<void> {
    onClose();
    await library.deleteProjects(summaries.map(({ id }) => id));
  }

  return (
    <Dialog
      title={t('permanentDeletion.title')}
      message={t('permanentDeletion.message', { count: summaries.length, name: summaries[0].name })}
      confirm={{
        label: t('common:actions.delete'),
        isDestructive: true,
        onPress: () => runTask(deleteProjects),
      }}
      onClose={onClose}
    >
      {children}
    </Dialog>
  );
}
