import { acceptCommand, fixAllReviewIssues, reviewProject, runInSlices } from '@atrio/engine';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useProjectStoreApi, useUndoToast } from '@/lib/hooks';
import { showToast } from '@/lib/stores/toastStore';

/** Applies every automatic fix as one undo step. Leaving the screen or another edit discards the result. */
export function FixAllButton(): ReactNode {
  const { t } = useTranslation('review');
  const projectStore = useProjectStoreApi();
  const showUndoToast = useUndoToast();
  const [isBusy, setIsBusy] = useState(false);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function applyAllFixes(): Promise<void> {
    const { project, applyCommand } = projectStore.getState();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setIsBusy(true);
    try {
      const fixedProject = await runInSlices(fixAllReviewIssues(project), { signal });
      if (projectStore.getState().project !== project || fixedProject === project) return;
      const count = reviewProject(fixedProject).length;
      applyCommand(() => acceptCommand(fixedProject));
      showUndoToast(count > 0 ? t('fixAll.partialResult', { count }) : t('fixAll.result'));
    } catch {
      if (!signal.aborted) showToast({ tone: 'danger', message: t('failure.title') });
    } finally {
      setIsBusy(false);
    }
  }

  return (
    <Button
      icon="sparkles-outline"
      label={t('fixAll.action')}
      isCompact
      isBusy={isBusy}
      onPress={() => void applyAllFixes()}
    />
  );
}
