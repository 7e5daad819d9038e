import { UNIT_SYSTEMS } from '@atrio/engine';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, SegmentedControl } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useSettings } from '@/lib/hooks';
import { useProjectLibrary } from '@/lib/hooks/useProjectLibrary';
import { navigateToProject } from '@/lib/navigation';

import { ProjectNameDialog } from './ProjectNameDialog';

interface NewProjectDialogProps {
  onClose: () => void;
}

export function NewProjectDialog({ onClose }: NewProjectDialogProps): ReactNode {
  const { t } = useTranslation(['projects', 'common']);
  const library = useProjectLibrary();
  const { settings } = useSettings();
  const [unit, setUnit] = useState(settings.unitSystem);
  const unitOptions = UNIT_SYSTEMS.map((value) => ({ value, label: t(`common:unitSystems.${value}`) }));

  async function createProject(name: string): Promise<void> {
    navigateToProject(await library.createProject({ name, unit, palette: settings.palette }));
  }

  return (
    <ProjectNameDialog
      title={t('newProject')}
      submitLabel={t('form.create')}
      onSubmit={createProject}
      onClose={onClose}
    >
      <View style={styles.field}>
        <AppText variant="caption" color="textSecondary">
          {t('form.units')}
        </AppText>
        <SegmentedControl
          accessibilityLabel={t('form.units')}
          options={unitOptions}
          value={unit}
          onChange={setUnit}
        />
      </View>
    </ProjectNameDialog>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
