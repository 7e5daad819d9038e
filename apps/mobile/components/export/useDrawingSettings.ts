import { type CommandResult, type DrawingSettings, updateProject } from '@atrio/engine';

import { useApplyCommand, useProject } from '@/lib/hooks';

interface DrawingSettingsController {
  settings: DrawingSettings;
  updateSettings: (changes: DrawingSettings) => CommandResult;
}

export function useDrawingSettings(): DrawingSettingsController {
  const applyCommand = useApplyCommand();
  return {
    settings: useProject().drawingSettings ?? {},
    updateSettings: (changes) =>
      applyCommand((project) =>
        updateProject(project, { drawingSettings: { ...project.drawingSettings, ...changes } }),
      ),
  };
}
