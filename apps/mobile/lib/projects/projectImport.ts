import {
  assertFileSize,
  assignNewImageIds,
  type CompleteStep,
  createSubtask,
  createTaskScheduler,
  parseFileContent,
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
import type { Omission } from './projectBundles';
import type { ProjectLibrary } from './projectLibrary';

/** The fraction of the progress that parsing takes. Saving takes the rest. */
const PARSING_PROGRESS = 0.85;
/** A Sweet Home 3D file is a zip archive. No JSON text starts with these characters. */
const ZIP_SIGNATURE = 'PK';

/** `unit` and `palette` apply to a Sweet Home 3D file, which has neither. */
type ImportOptions = Partial<Pick<Project, 'unit' | 'palette'>> & TaskOptions;

interface FileImport {
  projects: Project[];
  omissions: Omission[];
  /** Present if the file is from Sweet Home 3D. */
  sh3dImport?: Sh3dImport;
}

function parseInSlices<Result>(task: Task<Result>, options: TaskOptions): Promise<Result> {
  return runInSlices(runSubtask(task, 0, PARSING_PROGRESS), options);
}

function createSaveScheduler(options: TaskOptions): CompleteStep {
  return createSubtask(createTaskScheduler(options), PARSING_PROGRESS, 1);
}

async function importProjectFile(
  library: ProjectLibrary,
  fileStorage: FileStorage,
  file: PickedFile,
  options: TaskOptions,
): Promise<FileImport> {
  assertFileSize(file.byteCount);
  const text = await fileStorage.readText(file.uri).catch((error: unknown) => {
    throw error instanceof TextDecodingError ? new ProjectFileError('invalidJson') : error;
  });
  const { isBackup, omissions, ...content } = await parseInSlices(parseFileContent(text), options);
  const bundles = content.bundles.map(assignNewImageIds);
  if (bundles.length === 0) throw omissions.at(0)?.error ?? new ProjectFileError('notAProject');
  // A project file goes to the top of the list. A backup keeps its dates and its order.
  const updatedAt = new Date().toISOString();
  const projects = await library.addProjects(
    bundles.map(({ project }) => (isBackup ? project : { ...project, updatedAt })),
    bundles.flatMap(({ images }) => images),
    createSaveScheduler(options),
  );
  return { projects, omissions };
}

async function importSh3dFile(
  library: ProjectLibrary,
  fileStorage: FileStorage,
  file: PickedFile,
  { unit, palette, ...options }: ImportOptions,
): Promise<FileImport> {
  assertSh3dFileSize(file.byteCount);
  const bytes = await fileStorage.readBytes(file.uri);
  const result = await parseInSlices(
    parseSh3dFileInSteps(bytes, { fileName: file.name, unit, palette }),
    options,
  );
  const projects = await library.addProjects([result.project], [], createSaveScheduler(options));
  return { projects, omissions: [], sh3dImport: { ...result, project: projects[0] } };
}

/**
 * Adds the projects of `file` to `library` and deletes the temporary `file`. Its content, not its name, decides
 * whether it is read as an Atrio file or a Sweet Home 3D file. After an error or an abort, nothing is stored.
 */
export async function importFile(
  library: ProjectLibrary,
  fileStorage: FileStorage,
  file: PickedFile,
  options: ImportOptions = {},
): Promise<FileImport> {
  try {
    const header = await fileStorage.readHeader(file.uri, ZIP_SIGNATURE.length);
    const importContent =
      String.fromCharCode(...header) === ZIP_SIGNATURE ? importSh3dFile : importProjectFile;
    return await importContent(library, fileStorage, file, options);
  } finally {
    await fileStorage.deleteFile(file.uri);
  }
}
