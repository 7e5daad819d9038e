import { syncRoomsInSteps } from '../../commands/synchronization/syncRooms';
import { runSubtask, runTask, type Task } from '../../foundation/tasks/task';
import { findExceededLimit } from '../../geometry/building/projectLimits';
import { isRawDocument } from '../../model/files/documentMigrations';
import { parseBundledImage, type ProjectBundle } from '../../model/files/projectBundle';
import { assertSchemaVersion, parseJson, type DocumentPath } from '../../model/files/projectDocument';
import { ProjectFileError } from '../../model/files/projectFileError';
import { restoreDocumentInSteps } from '../../model/files/restoreDocument';
import { getBuilding, getStoredBuildings, mapBuildings } from '../../model/queries/designQueries';
import { getImageIds } from '../../model/queries/traceImageQueries';
import { MAX_FILE_BYTES } from '../../model/schemas/limits';
import { projectSchema, type Building, type Project } from '../../model/schemas/projectSchema';
import type { StoredImage } from '../../model/schemas/traceImageSchema';

/** The fraction of a project's progress that validation takes. Room detection takes the rest. */
const VALIDATION_PROGRESS = 0.5;
/** A backup with more unreadable entries is rejected, which bounds the memory that their errors take. */
const MAX_SKIPPED_PROJECT_COUNT = 1000;

/** A project of a backup, or a picture of a project, that cannot be read. */
interface FileOmission {
  part: 'project' | 'picture';
  /** Null if the name cannot be read either. */
  projectName: string | null;
  error: ProjectFileError;
}

interface FileContent {
  isBackup: boolean;
  bundles: ProjectBundle[];
  omissions: FileOmission[];
}

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) throw new ProjectFileError('fileTooLarge');
}

function assertLimits(project: Project): void {
  for (const building of [project, ...getStoredBuildings(project)]) {
    const limitCode = findExceededLimit({ ...project, ...building });
    if (limitCode) throw new ProjectFileError(limitCode);
  }
}

/** Makes the rooms of `project`, of its existing state and of its inactive designs match their walls. */
function* syncBuildingRooms(project: Project): Task<Project> {
  // An existing state that was migrated from version 1 must stay without rooms, so that their finishes are priced.
  const buildings = [project, ...getStoredBuildings(project)].filter(
    (building) => building !== project.existingState || building.rooms.length > 0,
  );
  const syncedBuildings = new Map<Building, Building>();
  for (const [index, building] of buildings.entries()) {
    const [start, end] = [index / buildings.length, (index + 1) / buildings.length];
    const synced = yield* runSubtask(syncRoomsInSteps({ ...project, ...building }), start, end);
    syncedBuildings.set(building, getBuilding(synced));
  }
  return mapBuildings(project, (building) => syncedBuildings.get(building) ?? building);
}

function* parseBundle(document: unknown, path: DocumentPath, omissions: FileOmission[]): Task<ProjectBundle> {
  const restoredProject = yield* runSubtask(restoreDocumentInSteps(document, path), 0, VALIDATION_PROGRESS);
  assertLimits(restoredProject);
  const project = yield* runSubtask(syncBuildingRooms(restoredProject), VALIDATION_PROGRESS, 1);
  assertLimits(project);
  const images: StoredImage[] = [];
  let imageError: ProjectFileError | undefined;
  for (const imageId of getImageIds(project)) {
    try {
      images.push(parseBundledImage(document, project, imageId, path));
    } catch (error) {
      if (!(error instanceof ProjectFileError)) throw error;
      imageError ??= error;
    }
  }
  if (imageError) omissions.push({ part: 'picture', projectName: project.name, error: imageError });
  return { project, images };
}

function findProjectName(document: unknown): string | null {
  return isRawDocument(document) ? (projectSchema.shape.name.safeParse(document.name).data ?? null) : null;
}

function* parseBackup(documents: unknown, omissions: FileOmission[]): Task<ProjectBundle[]> {
  if (!Array.isArray(documents)) throw new ProjectFileError('wrongType', { path: ['projects'] });
  const bundles: ProjectBundle[] = [];
  for (const [index, document] of documents.entries()) {
    const [start, end] = [index / documents.length, (index + 1) / documents.length];
    try {
      bundles.push(yield* runSubtask(parseBundle(document, ['projects', index], omissions), start, end));
    } catch (error) {
      const skippedCount = index + 1 - bundles.length;
      if (!(error instanceof ProjectFileError) || skippedCount > MAX_SKIPPED_PROJECT_COUNT) throw error;
      omissions.push({ part: 'project', projectName: findProjectName(document), error });
      yield end;
    }
  }
  return bundles;
}

/**
 * Returns the project of a project file, or the readable projects of a backup, with rooms that match their walls.
 * Throws ProjectFileError for a fault that concerns the whole file.
 */
export function* parseFileContent(text: string): Task<FileContent> {
  assertFileSize(text.length);
  const document = parseJson(text);
  assertSchemaVersion(document, []);

  const isBackup = 'projects' in document && !('floors' in document);
  const omissions: FileOmission[] = [];
  const bundles = isBackup
    ? yield* parseBackup(document.projects, omissions)
    : [yield* parseBundle(document, [], omissions)];
  return { isBackup, bundles, omissions };
}

/** Returns every project of a file, without the images. Throws ProjectFileError for the first fault. */
export function parseProjectFile(text: string): Project[] {
  const { bundles, omissions } = runTask(parseFileContent(text));
  if (omissions.length > 0) throw omissions[0].error;
  return bundles.map(({ project }) => project);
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
