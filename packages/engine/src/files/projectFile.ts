import { MAX_FILE_BYTES } from '../project/limits';
import type { Project } from '../project/projectSchema';
import { syncRooms } from '../rooms/syncRooms';
import { assignProjectId } from './assignProjectId';
import { parseBundledImages, type ProjectBundle } from './projectBundle';
import { assertSchemaVersion, parseJson, parseProjectDocument, type DocumentPath } from './projectDocument';
import { ProjectFileError } from './projectFileError';
import { assertReferences, assertUniqueIds } from './projectIntegrity';

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) throw new ProjectFileError('fileTooLarge');
}

function parseImportedProject(document: unknown, path: DocumentPath): ProjectBundle {
  const project = parseProjectDocument(document, path);
  assertUniqueIds(project, path);
  assertReferences(project, path);
  const images = parseBundledImages(document, project, path);
  return { project: syncRooms(assignProjectId(project, project.id)), images };
}

/**
 * Returns the project of a project file, or all projects of a backup, with rooms that match their walls.
 * Throws ProjectFileError for the first fault.
 */
export function parseProjectBundles(text: string): ProjectBundle[] {
  assertFileSize(text.length);
  const document = parseJson(text);
  assertSchemaVersion(document, []);

  const isBackup = 'projects' in document && !('floors' in document);
  if (!isBackup) return [parseImportedProject(document, [])];

  if (!Array.isArray(document.projects)) throw new ProjectFileError('wrongType', { path: ['projects'] });
  return document.projects.map((project, index) => parseImportedProject(project, ['projects', index]));
}

/** Like `parseProjectBundles`, without the images. */
export function parseProjectFile(text: string): Project[] {
  return parseProjectBundles(text).map(({ project }) => project);
}

/** Parses a document that the app saved itself, whose references and rooms are already consistent. */
export function parseStoredProject(text: string): Project {
  return parseProjectDocument(parseJson(text), []);
}

/** Returns the document without its images. A file for another device needs `serializeProjectBundle`. */
export function serializeProject(project: Project): string {
  return JSON.stringify(project);
}
