import { updateProject } from '@atrio/engine';
import type { ReactNode } from 'react';

import { DesignActions } from '@/components/plan-editor/designs/DesignActions';
import { PartOfBuildingRow } from '@/components/settings/PartOfBuildingRow';
import { ProjectNameField } from '@/components/settings/ProjectNameField';
import { useApplyCommand, useProject } from '@/lib/hooks';
import { navigateBack } from '@/lib/navigation';
import type { Settings } from '@/lib/stores/settingsStore';

import { SettingsScreen } from './SettingsScreen';

/** Settings opened from a project, whose name, kind, units and palette they change. */
export function ProjectSettingsScreen(): ReactNode {
  const project = useProject();
  const applyCommand = useApplyCommand();

  function changeProject({
    unitSystem: unit = project.unit,
    palette = project.palette,
  }: Partial<Settings>): void {
    applyCommand((currentProject) => updateProject(currentProject, { unit, palette }));
  }

  return (
    <SettingsScreen
      projectSettings={{ unitSystem: project.unit, palette: project.palette }}
      onChange={changeProject}
    >
      <ProjectNameField />
      <PartOfBuildingRow
        value={project.isPartOfBuilding ?? false}
        onChange={(isPartOfBuilding) =>
          applyCommand((currentProject) => updateProject(currentProject, { isPartOfBuilding }))
        }
      />
      <DesignActions onDone={navigateBack} />
    </SettingsScreen>
  );
}
