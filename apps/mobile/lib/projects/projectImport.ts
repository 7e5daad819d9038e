import {
  assertFileSize,
  assignNewImageIds,
  type CompleteStep,
  createSubtask,
  createTaskScheduler,
  parseProjectBundles,
  type Project,
  ProjectFileError,
  runInSlices,
  runSubtask,
  type Task,
  type TaskOptions,
} from '@atrio/engine';
import { assertSh3dFileSize, parseSh3dFileInSteps, type Sh3dImport } from '@atrio/importers';

import type { PickedFile } from '../services/filePicker';
import { type FileStorage, TextDecodingError } from '../services/fileStorage';
import type { ProjectLibrary } from './projectLibrary';

/** The fraction of the progress that parsing takes. Saving takes the rest. */
const PARSING_PROGRESS = 0.85;

function parseInSlices<Result>(task: Task<Result>, options: TaskOptions): Promise<Result> {
  return runInSlices(runSubtask(task, 0, PARSING_PROGRESS), options);
}

function createSaveScheduler(options: TaskOptions): CompleteStep {
  return createSubtask(createTaskScheduler(options), PARSING_PROGRESS, 1);
}

/**
 * Adds the projects of `file` to `library` and deletes the temporary `file`. After a ProjectFileError or an
 * abort, nothing is stored.
 */
export async function importProjectFile(
  library: ProjectLibrary,
  fileStorage: FileStorage,
  file: PickedFile,
  options: TaskOptions = {},
): Promise<Project[]> {
  try {
    assertFileSize(file.byteCount);
    const text = await fileStorage.readText(file.uri).catch((error: unknown) => {
      throw error instanceof TextDecodingError ? new ProjectFileError('invalidJson') : error;
    });
    const bundles = (await parseInSlices(parseProjectBundles(text), options)).map(assignNewImageIds);
    const projects = bundles.map(({ project }) => project);
    if (projects.length === 0) throw new ProjectFileError('notAProject');
    // A single project goes to the top of the list. A restored library keeps its dates and its order.
    const updatedAt = new Date().toISOString();
    return await library.addProjects(
      projects.length === 1 ? [{ ...projects[0], updatedAt }] : projects,
      bundles.flatMap(({ images }) => images),
      createSaveScheduler(options),
    );
  } finally {
    await fileStorage.deleteFile(file.uri);
  }
}

/**
 * Adds the home in `file` to `library` and deletes the temporary `file`. After a Sh3dFileError or an abort,
 * nothing is stored.
 */
export async function importSh3dFile(
  library: ProjectLibrary,
  fileStorage: FileStorage,
  file: PickedFile,
  { unit, palette, ...options }: Pick<Project, 'unit' | 'palette'> & TaskOptions,
): Promise<Sh3dImport> {
  try {
    assertSh3dFileSize(file.byteCount);
    const bytes = await fileStorage.readBytes(file.uri);
    const result = await parseInSlices(
      parseSh3dFileInSteps(bytes, { fileName: file.name, unit, palette }),
      options,
    );
    const [project] = await library.addProjects([result.project], [], createSaveScheduler(options));
    return { ...result, project };
  } finally {
    await fileStorage.deleteFile(file.uri);
  }
}
