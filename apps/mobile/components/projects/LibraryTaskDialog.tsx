import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog, ProgressIndicator } from '@/components/ui';

import type { LibraryTaskState } from './useLibraryTask';

interface LibraryTaskDialogProps {
  task: LibraryTaskState;
}

/** Displays the progress of the running task, or the notice of the last one. */
export function LibraryTaskDialog({ task }: LibraryTaskDialogProps): ReactNode {
  const { t } = useTranslation();
  if (task.notice) return <Dialog {...task.notice} onClose={task.dismissNotice} />;
  if (!task.progress) return null;

  const { title, progress, onCancel } = task.progress;
  return (
    <Dialog title={title} closeLabel={t('actions.cancel')} onClose={onCancel}>
      <ProgressIndicator label={title} progress={progress} />
    </Dialog>
  );
}
