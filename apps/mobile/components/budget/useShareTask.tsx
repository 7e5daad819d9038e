import { type ReactNode, useState } from 'react';

import { getFailureNotice, type Notice } from '@/components/projects/getFailureNotice';
import { NoticeDialog } from '@/components/ui';
import { useServices } from '@/lib/hooks';
import type { Services } from '@/lib/services/services';

export type ShareTask = (services: Services) => Promise<void>;

interface ShareController {
  runShareTask: (task: ShareTask) => void;
  isSharing: boolean;
  /** Reports the last failure and offers to repeat its task. */
  failureDialog: ReactNode;
}

export function useShareTask(): ShareController {
  const services = useServices();
  const [isSharing, setIsSharing] = useState(false);
  const [failure, setFailure] = useState<{ notice: Notice; task: ShareTask } | null>(null);

  async function runShareTask(task: ShareTask): Promise<void> {
    setFailure(null);
    setIsSharing(true);
    try {
      await task(services);
    } catch (error) {
      setFailure({ notice: getFailureNotice(error), task });
    }
    setIsSharing(false);
  }

  const failureDialog = failure && (
    <NoticeDialog
      {...failure.notice}
      onRetry={() => runShareTask(failure.task)}
      onClose={() => setFailure(null)}
    />
  );
  return { runShareTask, isSharing, failureDialog };
}
