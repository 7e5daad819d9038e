import {
  acceptCommand,
  addDesign,
  captureExistingState,
  type Command,
  getPlannedProject,
} from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu, type MenuAction } from '@/components/ui';
import { useCommandErrorMessage, useServices } from '@/lib/hooks';
import { useProjectLibrary } from '@/lib/hooks/useProjectLibrary';
import { navigateToProject } from '@/lib/navigation';
import { appendNameSuffix } from '@/lib/projects/projectNames';
import { shareProjectFile } from '@/lib/projects/projectSharing';
import type { ListedProject } from '@/lib/services/projectRepository';
import { setInitialUndoStep } from '@/lib/stores/initialUndoStep';
import { showToast } from '@/lib/stores/toastStore';

import type { Notice } from './getFailureNotice';
import type { RunLibraryTask } from './useLibraryTask';

interface ProjectMenuProps {
  summary: ListedProject;
  runTask: RunLibraryTask;
  onRename: () => void;
  onDelete: () => void;
  onClose: () => void;
}

/** A project that already has the home as it is today keeps it. */
const startRenovation: Command = (project) =>
  project.existingState ? acceptCommand(getPlannedProject(project)) : captureExistingState(project);

export function ProjectMenu({ summary, runTask, onRename, onDelete, onClose }: ProjectMenuProps): ReactNode {
  const { t } = useTranslation(['projects', 'common', 'designs']);
  const services = useServices();
  const getErrorMessage = useCommandErrorMessage();
  const library = useProjectLibrary();

  async function duplicateProject(): Promise<void> {
    await library.duplicateProject(summary.id, appendNameSuffix(summary.name, t('copySuffix')));
    showToast({ message: t('duplicated') });
  }

  async function shareProject(): Promise<Notice | void> {
    const { omissions } = await shareProjectFile(services, await library.loadProject(summary.id));
    if (omissions.length > 0) return { title: t('omissions.pictureTitle'), message: t('omissions.picture') };
  }

  /** Opens the project with `command` as its first undo step. */
  async function openWithCommand(command: Command): Promise<Notice | void> {
    const project = await library.loadProject(summary.id);
    if (project.walls.length === 0)
      return { title: t('designs:drawFirst.title'), message: t('designs:drawFirst.message') };
    const result = await library.applyCommand(summary.id, command);
    if (!result.ok) return { title: summary.name, message: getErrorMessage(result.error) };
    setInitialUndoStep(project);
    navigateToProject(summary.id);
  }

  const actions: MenuAction[] = [
    { label: t('open'), icon: 'open-outline', onPress: () => navigateToProject(summary.id) },
    { label: t('common:actions.duplicate'), icon: 'copy-outline', onPress: () => runTask(duplicateProject) },
    { label: t('common:actions.rename'), icon: 'create-outline', onPress: onRename },
    {
      label: t('designs:renovation.start'),
      description: t('designs:renovation.description'),
      icon: 'hammer-outline',
      onPress: () => runTask(() => openWithCommand(startRenovation)),
    },
    {
      label: t('designs:add'),
      icon: 'layers-outline',
      onPress: () => runTask(() => openWithCommand(addDesign)),
    },
    { label: t('shareJson'), icon: 'share-outline', onPress: () => runTask(shareProject) },
    { label: t('common:actions.delete'), icon: 'trash-outline', isDestructive: true, onPress: onDelete },
  ];
  return <ActionMenu title={summary.name} actions={actions} onClose={onClose} />;
}
