import { ProjectFileError } from '@atrio/engine';
import { Sh3dFileError } from '@atrio/importers';

import { i18n } from '@/lib/i18n/i18n';
import type { Omission } from '@/lib/projects/projectBundles';
import { UnreadableFileError } from '@/lib/services/filePicker';
import { NewerDataError } from '@/lib/services/newerDataError';
import { StorageFullError } from '@/lib/services/storageFullError';

export interface Notice {
  title: string;
  message: string;
  omissions?: Omission[];
}

/** A rejected file or newer data would be rejected again. */
export function isRetryable(error: unknown): boolean {
  return !(
    error instanceof ProjectFileError ||
    error instanceof Sh3dFileError ||
    error instanceof NewerDataError
  );
}

/** Returns the user's description of a failed library operation. */
export function getFailureNotice(error: unknown): Notice {
  if (error instanceof StorageFullError) {
    return { title: i18n.t('storageFull.title'), message: i18n.t('storageFull.message') };
  }
  if (error instanceof NewerDataError) {
    return {
      title: i18n.t('projects:newerData.title'),
      message: i18n.t(`projects:newerData.${error.scope}`),
    };
  }
  if (error instanceof ProjectFileError) {
    const { code, path, value } = error;
    return {
      title: i18n.t('projects:import.invalid'),
      message: i18n.t(`projects:fileErrors.${code}`, { path, value }),
    };
  }
  if (error instanceof UnreadableFileError) {
    return {
      title: i18n.t('importer:unreadableFile.title'),
      message: i18n.t('importer:unreadableFile.message'),
    };
  }
  if (error instanceof Sh3dFileError) {
    return { title: i18n.t('importer:sh3d.failed'), message: i18n.t(`importer:fileErrors.${error.code}`) };
  }
  return { title: i18n.t('projects:actionFailed.title'), message: i18n.t('projects:actionFailed.message') };
}
