import type { Project } from '@atrio/engine';
import type { Sh3dImport } from '@atrio/importers';
import { useTranslation } from 'react-i18next';

import { useServices, useSettings } from '@/lib/hooks';
import { useProjectLibrary } from '@/lib/hooks/useProjectLibrary';
import { navigateToProject } from '@/lib/navigation';
import { importFile } from '@/lib/projects/projectImport';
import type { PickedFile } from '@/lib/services/filePicker';
import { showToast } from '@/lib/stores/toastStore';

import type { RunLibraryTask } from './useLibraryTask';

/** Imports the result of `getFile`, unless it is null. Retry calls `getFile` again. */
type RunFileImport = (getFile: () => Promise<PickedFile | null>) => Promise<void>;

function isUnmarkedApartment({ isPartOfBuilding, rooms, roofs, plots, terrainFeatures }: Project): boolean {
  return (
    !isPartOfBuilding &&
    rooms.length > 0 &&
    [roofs, plots, terrainFeatures].every(({ length }) => length === 0)
  );
}

/** `onProjectImport` follows the complete import of an Atrio file with exactly one project. */
export function useFileImport(
  runTask: RunLibraryTask,
  onSh3dImport: (result: Sh3dImport) => void,
  onProjectImport?: (projectId: string) => void,
): RunFileImport {
  const { t } = useTranslation('projects');
  const { unitSystem: unit, palette } = useSettings().settings;
  const { fileStorage } = useServices();
  const library = useProjectLibrary();

  return (getFile) =>
    runTask(async (showProgress) => {
      const file = await getFile();
      if (!file) return;
      const options = {
        ...showProgress({ title: t('import.inProgress'), message: file.name }),
        unit,
        palette,
      };
      const { projects, omissions, sh3dImport } = await importFile(library, fileStorage, file, options);
      if (omissions.length > 0)
        return {
          title: t('import.incomplete'),
          message: t('import.addedCount', { count: projects.length }),
          omissions,
        };
      if (sh3dImport) return onSh3dImport(sh3dImport);
      const message = t('import.success', { count: projects.length });
      if (projects.length !== 1) return showToast({ message });
      const [project] = projects;
      const action = {
        label: t('import.apartmentOffer'),
        onPress: () => navigateToProject(project.id, 'settings'),
      };
      showToast({ message, action: isUnmarkedApartment(project) ? action : undefined });
      onProjectImport?.(project.id);
    });
}
