import { syncRoomsInSteps } from '../../commands/synchronization/syncRooms';
import { runSubtask, runTask, type Task } from '../../foundation/tasks/task';
import { parseBundledImages, type ProjectBundle } from '../../model/files/projectBundle';
import { assertSchemaVersion, parseJson, type DocumentPath } from '../../model/files/projectDocument';
import { ProjectFileError } from '../../model/files/projectFileError';
import { restoreDocumentInSteps } from '../../model/files/restoreDocument';
import { MAX_FILE_BYTES } from '../../model/schemas/limits';
import type { Project } from '../../model/schemas/projectSchema';

/** The fraction of a project's progress that validation takes. Room detection takes the rest. */
const VALIDATION_PROGRESS = 0.5;

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) throw new ProjectFileError('fileTooLarge');
}

function* parseImportedProject(document: unknown, path: DocumentPath): Task<ProjectBundle> {
  const project = yield* runSubtask(restoreDocumentInSteps(document, path), 0, VALIDATION_PROGRESS);
  const images = parseBundledImages(document, project, path);
  return { project: yield* runSubtask(syncRoomsInSteps(project), VALIDATION_PROGRESS, 1), images };
}

/**
 * Returns the project of a project file, or all projects of a backup, with rooms that match their walls.
 * Throws ProjectFileError for the first fault.
 */
export function* parseProjectBundles(text: string): Task<ProjectBundle[]> {
  assertFileSize(text.length);
  const document = parseJson(text);
  assertSchemaVersion(document, []);

  const isBackup = 'projects' in document && !('floors' in document);
  if (!isBackup) return [yield* parseImportedProject(document, [])];

  const { projects } = document;
  if (!Array.isArray(projects)) throw new ProjectFileError('wrongType', { path: ['projects'] });
  const bundles: ProjectBundle[] = [];
  for (const [index, project] of projects.entries()) {
    const task = parseImportedProject(project, ['projects', index]);
    bundles.push(yield* runSubtask(task, index / projects.length, (index + 1) / projects.length));
  }
  return bundles;
}

/** Runs `parseProjectBundles` in one call, and omits the images. */
export function parseProjectFile(text: string): Project[] {
  return runTask(parseProjectBundles(text)).map(({ project }) => project);
}

/** Parses a document that the app saved itself, whose rooms already match its walls. */
export function* parseStoredProjectInSteps(text: string): Task<Project> {
  return yield* restoreDocumentInSteps(parseJson(text));
}

/** Runs `parseStoredProjectInSteps` in one call. */
export function parseStoredProject(text: string): Project {
  return runTask(parseStoredProjectInSteps(text));
}

/** Returns the document without its images. A file for another device needs `serializeProjectBundle`. */
export function serializeProject(project: Project): string {
  return JSON.stringify(project);
}
