import { rejectCommand, updateProject } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DraftField, type CommitResult } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useApplyCommand, useProjectStore } from '@/lib/hooks';
import { parseProjectName } from '@/lib/projects/projectNames';

export function ProjectNameField(): ReactNode {
  const { t } = useTranslation('projects');
  const currentName = useProjectStore((state) => state.project.name);
  const applyCommand = useApplyCommand();

  function renameProject(text: string): CommitResult {
    const name = parseProjectName(text);
    if (name === null) return rejectCommand('invalidName');
    return applyCommand((project) => updateProject(project, { name }));
  }

  return (
    <DraftField
      label={t('form.name')}
      value={currentName}
      onCommit={renameProject}
      containerStyle={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  field: { marginTop: spacing.lg },
});
