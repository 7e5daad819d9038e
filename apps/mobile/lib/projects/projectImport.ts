import { assertFileSize, parseProjectFile, ProjectFileError, type Project } from '@atrio/engine';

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
    const projects = parseProjectFile(await fileStorage.readText(file.uri));
    if (projects.length === 0) throw new ProjectFileError('notAProject');
    // A single project goes to the top of the list. A restored library keeps its dates and its order.
    const updatedAt = new Date().toISOString();
    return await library.addProjects(projects.length === 1 ? [{ ...projects[0], updatedAt }] : projects);
  } finally {
    await fileStorage.deleteFile(file.uri);
  }
}
