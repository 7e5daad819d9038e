import {
  type BackupEntry,
  CancellationError,
  completeTask,
  createBackupEntry,
  createFileName,
  createTaskScheduler,
  type Project,
  serializeBackupFiles,
  serializeProjectBundle,
  type TaskOptions,
} from '@atrio/engine';

import type { Services } from '../services/services';
import { loadProjectBundle, type Omission } from './projectBundles';
import type { ProjectLibrary } from './projectLibrary';

const JSON_MIME_TYPE = 'application/json';

type SharingServices = Pick<Services, 'fileStorage' | 'projectRepository' | 'shareSheet'>;

/** Writes the project file of `project` and opens the share sheet. Rejects with StorageFullError on a full disk. */
export async function shareProjectFile(
  { fileStorage, projectRepository, shareSheet }: SharingServices,
  project: Project,
): Promise<{ omissions: Omission[] }> {
  const { omissions, ...bundle } = await loadProjectBundle(projectRepository, project);
  const text = serializeProjectBundle(bundle);
  const uri = await fileStorage.writeFile(createFileName(project.name, 'json'), [text]);
  await shareSheet.shareFile(uri, JSON_MIME_TYPE);
  return { omissions };
}

interface BackupOptions extends TaskOptions {
  /** The file name without its extension. Further files get a number. */
  title: string;
}

/**
 * Writes all that an import can restore to backup files, then shares each file. `omissions` names the rest.
 * If a write fails or `signal` aborts, no file remains.
 */
export async function shareBackup(
  { fileStorage, projectRepository, shareSheet }: SharingServices,
  library: ProjectLibrary,
  { title, onProgress, signal }: BackupOptions,
): Promise<{ fileCount: number; omissions: Omission[] }> {
  const summaries = await library.listProjects();
  const omissions: Omission[] = [];
  const uris: string[] = [];
  const completeStep = createTaskScheduler({ signal });
  let progress = 0;

  async function createEntry(id: string): Promise<BackupEntry> {
    const bundle = await loadProjectBundle(projectRepository, await library.loadProject(id));
    const entry = await completeTask(createBackupEntry(bundle), completeStep);
    omissions.push(...bundle.omissions);
    return entry;
  }

  async function* createEntries(): AsyncGenerator<BackupEntry> {
    for (const [index, { id, name }] of summaries.entries()) {
      try {
        yield await createEntry(id);
      } catch (error) {
        if (error instanceof CancellationError) throw error;
        omissions.push({ part: 'project', projectName: name, error });
      }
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
    for await (const chunks of serializeBackupFiles(createEntries())) {
      const numberedTitle = uris.length === 0 ? title : `${title} (${uris.length + 1})`;
      uris.push(await fileStorage.writeFile(createFileName(numberedTitle, 'json'), streamInSlices(chunks)));
    }
  } catch (error) {
    await Promise.all(uris.map((uri) => fileStorage.deleteFile(uri)));
    throw error;
  }

  for (const uri of uris) await shareSheet.shareFile(uri, JSON_MIME_TYPE);
  return { fileCount: uris.length, omissions };
}
