import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog, NoticeDialog, ProgressBar } from '@/components/ui';

import { OmissionList } from './OmissionList';
import type { LibraryTaskState } from './useLibraryTask';

interface LibraryTaskDialogProps {
  task: LibraryTaskState;
}

/** Displays the progress of the running task, or the notice of the last one. */
export function LibraryTaskDialog({ task }: LibraryTaskDialogProps): ReactNode {
  const { t } = useTranslation();
  if (task.notice) {
    const { omissions = [], ...notice } = task.notice;
    return (
      <NoticeDialog {...notice} onClose={task.dismissNotice}>
        <OmissionList omissions={omissions} />
      </NoticeDialog>
    );
  }
  if (!task.progressDialog) return null;

  const { title, message, onCancel } = task.progressDialog;
  return (
    <Dialog title={title} message={message} closeLabel={t('actions.cancel')} onClose={onCancel}>
      <ProgressBar label={title} progress={task.progress} />
    </Dialog>
  );
}
