import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getFailureNotice, type Notice } from '@/components/projects/getFailureNotice';
import { Button, ButtonRow, NoticeDialog } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useProjectLibrary } from '@/lib/hooks/useProjectLibrary';
import { navigateToProject, navigateToWalkMode, replaceWithProject } from '@/lib/navigation';
import { showToast } from '@/lib/stores/toastStore';
import { useTemplateLoader } from '@/lib/templates/useTemplateLoader';

interface TemplateActionsProps {
  /** The id of the read-only template's project. */
  projectId: string;
  /** The id of the user's most recently edited copy. */
  copyId?: string;
  isInHeader: boolean;
}

export function TemplateActions({ projectId, copyId, isInHeader }: TemplateActionsProps): ReactNode {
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

  // The header has no room for this button, and the list of copies is directly below it.
  const copyButton = copyId && !isInHeader && (
    <Button label={t('openCopy')} isDisabled={isSaving} onPress={() => navigateToProject(copyId)} />
  );
  const walkButton = (
    <Button
      variant={copyButton ? 'secondary' : 'primary'}
      icon={copyButton ? undefined : 'walk-outline'}
      isCompact={isInHeader}
      label={t('walkThrough')}
      isDisabled={isSaving}
      onPress={() => navigateToWalkMode(projectId)}
    />
  );
  const secondaryButtons = [
    <Button
      key="open"
      variant="secondary"
      isCompact={isInHeader}
      label={t(copyId ? 'openOriginal' : 'openPlan')}
      isDisabled={isSaving}
      onPress={() => navigateToProject(projectId)}
    />,
    <Button
      key="save"
      variant="secondary"
      isCompact={isInHeader}
      label={t(copyId ? 'saveAnotherCopy' : 'saveCopy')}
      isBusy={isSaving}
      onPress={saveCopy}
    />,
  ];

  return (
    <View style={[styles.actions, isInHeader && styles.headerRow]}>
      {copyButton ? (
        <ButtonRow>
          {copyButton}
          {walkButton}
        </ButtonRow>
      ) : (
        walkButton
      )}
      {isInHeader ? secondaryButtons : <ButtonRow>{secondaryButtons}</ButtonRow>}
      {failure && <NoticeDialog {...failure} onRetry={saveCopy} onClose={() => setFailure(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  headerRow: { flexDirection: 'row-reverse', marginRight: spacing.md },
});
