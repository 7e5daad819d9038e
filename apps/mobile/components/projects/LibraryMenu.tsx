import type { Sh3dImport } from '@atrio/importers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu, type MenuAction } from '@/components/ui';
import { useServices } from '@/lib/hooks';
import { useProjectLibrary } from '@/lib/hooks/useProjectLibrary';
import { navigateToRecentlyDeleted } from '@/lib/navigation';
import { shareBackup } from '@/lib/projects/projectSharing';
import { RETENTION_DAYS } from '@/lib/projects/retention';
import { dismissAllToasts } from '@/lib/stores/toastStore';

import { useFileImport } from './useFileImport';
import type { RunLibraryTask } from './useLibraryTask';

interface LibraryMenuProps {
  hasProjects: boolean;
  runTask: RunLibraryTask;
  onSh3dImport: (result: Sh3dImport) => void;
  onClose: () => void;
}

/** Returns the local date as YYYY-MM-DD. */
function formatFileDate(date: Date): string {
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
}

function openRecentlyDeleted(): void {
  // The Undo of a deletion would not update that screen's list.
  dismissAllToasts();
  navigateToRecentlyDeleted();
}

export function LibraryMenu({ hasProjects, runTask, onSh3dImport, onClose }: LibraryMenuProps): ReactNode {
  const { t } = useTranslation(['projects', 'importer']);
  const services = useServices();
  const library = useProjectLibrary();
  const runFileImport = useFileImport(runTask, onSh3dImport);

  function importPickedFile(): Promise<void> {
    return runFileImport(() => services.filePicker.pickFile());
  }

  function backUpLibrary(): Promise<void> {
    return runTask(async (showProgress) => {
      const title = t('backup.fileName', { date: formatFileDate(new Date()) });
      const options = showProgress({ title: t('backup.inProgress'), message: title });
      const { fileCount, omissions } = await shareBackup(services, library, { ...options, title });
      if (fileCount === 0)
        return { title: t('backup.failed'), message: t('backup.nothingReadable'), omissions };
      if (omissions.length > 0)
        return {
          title: t('backup.incomplete'),
          message: t('backup.remainder', { count: fileCount }),
          omissions,
        };
      if (fileCount > 1) return { title: t('backup.split', { fileCount }), message: t('backup.splitAdvice') };
    });
  }

  const actions: MenuAction[] = [
    {
      label: t('import.action'),
      description: t('import.description'),
      icon: 'download-outline',
      onPress: importPickedFile,
    },
    {
      label: t('importer:sh3d.action'),
      description: t('importer:sh3d.description'),
      icon: 'home-outline',
      onPress: importPickedFile,
    },
  ];
  if (hasProjects) {
    actions.push({
      label: t('backup.action'),
      description: t('backup.description'),
      icon: 'archive-outline',
      onPress: backUpLibrary,
    });
  }
  actions.push({
    label: t('recentlyDeleted.title'),
    description: t('recentlyDeleted.description', { dayCount: RETENTION_DAYS }),
    icon: 'trash-outline',
    onPress: openRecentlyDeleted,
  });
  return <ActionMenu title={t('libraryMenu')} actions={actions} onClose={onClose} />;
}
