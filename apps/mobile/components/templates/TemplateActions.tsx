import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getFailureNotice, type Notice } from '@/components/projects/getFailureNotice';
import { Button, Dialog } from '@/components/ui';
import { spacing } from '@/constants/theme';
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
      <View style={styles.row}>
        <Button
          variant="secondary"
          label={t('openPlan')}
          isDisabled={isSaving}
          style={styles.button}
          onPress={() => navigateToProject(projectId)}
        />
        <Button
          variant="secondary"
          label={t('saveCopy')}
          isBusy={isSaving}
          style={styles.button}
          onPress={() => void saveCopy()}
        />
      </View>
      {failure && <Dialog {...failure} onClose={() => setFailure(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
