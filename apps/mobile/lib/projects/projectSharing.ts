import {
  createFileName,
  createTaskScheduler,
  type Project,
  type ProjectBundle,
  serializeBackupFiles,
  serializeProjectBundle,
  type TaskOptions,
} from '@atrio/engine';

import type { Services } from '../services/services';
import { loadProjectBundle } from './projectBundles';
import type { ProjectLibrary } from './projectLibrary';

const JSON_MIME_TYPE = 'application/json';

type SharingServices = Pick<Services, 'fileStorage' | 'projectRepository' | 'shareSheet'>;

/** Writes the project file of `project` and opens the share sheet. Rejects with StorageFullError on a full disk. */
export async function shareProjectFile(
  { fileStorage, projectRepository, shareSheet }: SharingServices,
  project: Project,
): Promise<void> {
  const text = serializeProjectBundle(await loadProjectBundle(projectRepository, project));
  const uri = await fileStorage.writeFile(createFileName(project.name, 'json'), [text]);
  await shareSheet.shareFile(uri, JSON_MIME_TYPE);
}

interface BackupOptions extends TaskOptions {
  /** The file name without its extension. Further files get a number. */
  title: string;
}

/**
 * Writes every readable project to backup files, then shares each file. `skippedNames` are the unreadable
 * projects. If a write fails or `signal` aborts, no file remains.
 */
export async function shareBackup(
  { fileStorage, projectRepository, shareSheet }: SharingServices,
  library: ProjectLibrary,
  { title, onProgress, signal }: BackupOptions,
): Promise<{ fileCount: number; skippedNames: string[] }> {
  const summaries = await library.listProjects();
  const skippedNames: string[] = [];
  const uris: string[] = [];
  const completeStep = createTaskScheduler({ signal });
  let progress = 0;

  async function* loadReadableProjects(): AsyncGenerator<ProjectBundle> {
    for (const [index, { id, name }] of summaries.entries()) {
      const project = await library.loadProject(id).catch(() => null);
      if (project) yield await loadProjectBundle(projectRepository, project);
      else skippedNames.push(name);
      progress = (index + 1) / summaries.length;
      onProgress?.(progress);
      await completeStep(progress);
    }
  }

  async function* streamInSlices(chunks: string[]): AsyncGenerator<string> {
    for (const chunk of chunks) {
      yield chunk;
      await completeStep(progress);
    }
  }

  try {
    for await (const chunks of serializeBackupFiles(loadReadableProjects())) {
      const numberedTitle = uris.length === 0 ? title : `${title} (${uris.length + 1})`;
      uris.push(await fileStorage.writeFile(createFileName(numberedTitle, 'json'), streamInSlices(chunks)));
    }
  } catch (error) {
    await Promise.all(uris.map((uri) => fileStorage.deleteFile(uri)));
    throw error;
  }

  for (const uri of uris) await shareSheet.shareFile(uri, JSON_MIME_TYPE);
  return { fileCount: uris.length, skippedNames };
}
