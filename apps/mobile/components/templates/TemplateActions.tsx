import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getFailureNotice, type Notice } from '@/components/projects/getFailureNotice';
import { Button, ButtonRow, NoticeDialog } from '@/components/ui';
import { useProjectLibrary } from '@/lib/hooks/useProjectLibrary';
import { navigateToProject, navigateToWalkMode, replaceWithProject } from '@/lib/navigation';
import { showToast } from '@/lib/stores/toastStore';
import { useTemplateLoader } from '@/lib/templates/useTemplateLoader';

/** `projectId` is that of the read-only template. */
export function TemplateActions({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation('templates');
  const library = useProjectLibrary();
  const loadTemplate = useTemplateLoader();
  const [isSaving, setIsSaving] = useState(false);
  const [failure, setFailure] = useState<Notice | null>(null);

  async function saveCopy(): Promise<void> {
    setFailure(null);
    setIsSaving(true);
    try {
      const template = await loadTemplate(projectId);
      const timestamp = new Date().toISOString();
      const [copy] = await library.addProjects([{ ...template, createdAt: timestamp, updatedAt: timestamp }]);
      replaceWithProject(copy.id);
      showToast({ message: t('copySaved') });
    } catch (error) {
      setFailure(getFailureNotice(error));
      setIsSaving(false);
    }
  }

  return (
    <>
      <Button
        icon="walk-outline"
        label={t('walkThrough')}
        isDisabled={isSaving}
        onPress={() => navigateToWalkMode(projectId)}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('openPlan')}
          isDisabled={isSaving}
          onPress={() => navigateToProject(projectId)}
        />
        <Button variant="secondary" label={t('saveCopy')} isBusy={isSaving} onPress={saveCopy} />
      </ButtonRow>
      {failure && <NoticeDialog {...failure} onRetry={saveCopy} onClose={() => setFailure(null)} />}
    </>
  );
}
