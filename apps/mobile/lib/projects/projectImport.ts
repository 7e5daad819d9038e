import {
  assertFileSize,
  assertSh3dFileSize,
  assignNewImageIds,
  parseProjectBundles,
  parseSh3dFile,
  ProjectFileError,
  type Project,
  type Sh3dImport,
} from '@atrio/engine';

import type { PickedFile } from '../services/filePicker';
import type { FileStorage } from '../services/fileStorage';
import type { ProjectLibrary } from './projectLibrary';

/** Adds the projects of `file` to `library` and deletes the temporary `file`. Rejects with ProjectFileError. */
export async function importProjectFile(
  library: ProjectLibrary,
  fileStorage: FileStorage,
  file: PickedFile,
): Promise<Project[]> {
  try {
    assertFileSize(file.byteCount);
    const bundles = parseProjectBundles(await fileStorage.readText(file.uri)).map(assignNewImageIds);
    const projects = bundles.map(({ project }) => project);
    if (projects.length === 0) throw new ProjectFileError('notAProject');
    // A single project goes to the top of the list. A restored library keeps its dates and its order.
    const updatedAt = new Date().toISOString();
    return await library.addProjects(
      projects.length === 1 ? [{ ...projects[0], updatedAt }] : projects,
      bundles.flatMap(({ images }) => images),
    );
  } finally {
    await fileStorage.deleteFile(file.uri);
  }
}

/** Adds the home in `file` to `library` and deletes the temporary `file`. Rejects with Sh3dFileError. */
export async function importSh3dFile(
  library: ProjectLibrary,
  fileStorage: FileStorage,
  file: PickedFile,
  settings: Pick<Project, 'unit' | 'palette'>,
): Promise<Sh3dImport> {
  try {
    assertSh3dFileSize(file.byteCount);
    const result = parseSh3dFile(await fileStorage.readBytes(file.uri), { ...settings, fileName: file.name });
    const [project] = await library.addProjects([result.project]);
    return { ...result, project };
  } finally {
    await fileStorage.deleteFile(file.uri);
  }
}
