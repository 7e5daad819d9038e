import { runTask, type Task } from '../../foundation/tasks/task';
import { numberRooms } from '../queries/roomNumbers';
import type { Project } from '../schemas/projectSchema';
import { assignProjectId } from './assignProjectId';
import { migrateDocument } from './documentMigrations';
import { assertSchemaVersion, parseProjectDocument, type DocumentPath } from './projectDocument';
import { assertIntegrity } from './projectIntegrity';

/**
 * Migrates and validates the JSON value at `path`. Every stored, imported and bundled project passes this step.
 * Throws ProjectFileError for the first fault.
 */
export function* restoreDocumentInSteps(document: unknown, path: DocumentPath = []): Task<Project> {
  assertSchemaVersion(document, path);
  const project = yield* parseProjectDocument(migrateDocument(document, document.schemaVersion), path);
  assertIntegrity(project, path);
  return numberRooms(assignProjectId(project, project.id));
}

/** Runs `restoreDocumentInSteps` in one call. */
export function restoreDocument(document: unknown): Project {
  return runTask(restoreDocumentInSteps(document));
}
