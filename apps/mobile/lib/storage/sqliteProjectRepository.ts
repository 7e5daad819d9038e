import {
  CancellationError,
  type CompleteStep,
  getImageIds,
  serializeProject,
  type Project,
  type StoredImage,
} from '@atrio/engine';

import { NewerDataError } from '../services/newerDataError';
import {
  summarizeProject,
  type DeletedProject,
  type ListedProject,
  type ProjectRepository,
} from '../services/projectRepository';
import { StorageFullError } from '../services/storageFullError';
import { migrateDatabase } from './migrations';
import { parseDocument } from './parseDocument';
import { runTransaction, type SqlDatabase, type SqlValue } from './sqlDatabase';
import { createTaskQueue } from '../taskQueue';

export const DATABASE_NAME = 'atrio.db';

/** SQLite's text for SQLITE_FULL. The error code that expo-sqlite reports differs by platform. */
const DISK_FULL_MESSAGE = 'database or disk is full';

const SUMMARY_COLUMNS =
  'id, name, floor_count AS floorCount, updated_at AS updatedAt, source_template_id AS sourceTemplateId';
const IS_NOT_DELETED = 'id NOT IN (SELECT id FROM deleted_projects)';

const LIST_SQL = `SELECT ${SUMMARY_COLUMNS} FROM projects WHERE ${IS_NOT_DELETED} ORDER BY updated_at DESC, name`;

const LIST_DELETED_SQL = `
  SELECT ${SUMMARY_COLUMNS}, deleted_at AS deletedAt
  FROM projects JOIN deleted_projects USING (id) ORDER BY deleted_at DESC, name`;

const LOAD_SQL = `SELECT document FROM projects WHERE id = ? AND ${IS_NOT_DELETED}`;
const LOAD_PREVIEW_SQL = 'SELECT document FROM projects WHERE id = ? AND octet_length(document) <= ?';

const UPSERT_SQL = `
  INSERT INTO projects (id, name, floor_count, updated_at, source_template_id, document, image_ids)
  VALUES (?, ?, ?, ?, ?, ?, ?)
  ON CONFLICT (id) DO UPDATE SET
    name = excluded.name,
    floor_count = excluded.floor_count,
    updated_at = excluded.updated_at,
    source_template_id = excluded.source_template_id,
    document = excluded.document,
    image_ids = excluded.image_ids`;

const DELETE_UNUSED_IMAGES_SQL = `
  DELETE FROM images WHERE id NOT IN (
    SELECT value FROM projects, json_each(projects.image_ids) UNION SELECT value FROM json_each(?)
  )`;

async function upsertProject(database: SqlDatabase, project: Project): Promise<void> {
  const { id, name, floorCount, updatedAt, sourceTemplateId } = summarizeProject(project);
  const imageIds = JSON.stringify(getImageIds(project));
  await database.runAsync(UPSERT_SQL, [
    id,
    name,
    floorCount,
    updatedAt,
    sourceTemplateId,
    serializeProject(project),
    imageIds,
  ]);
}

function upsertProjects(
  database: SqlDatabase,
  projects: Project[],
  newImages: StoredImage[],
  completeStep?: CompleteStep,
): Promise<void> {
  // One statement is atomic by itself, and it completes even if the app is suspended right after the call.
  if (projects.length === 1 && newImages.length === 0 && !completeStep)
    return upsertProject(database, projects[0]);

  const rowCount = newImages.length + projects.length;
  return runTransaction(database, async () => {
    for (const [index, { id, base64 }] of newImages.entries()) {
      await database.runAsync('INSERT INTO images (id, base64) VALUES (?, ?)', [id, base64]);
      await completeStep?.((index + 1) / rowCount);
    }
    for (const [index, project] of projects.entries()) {
      await upsertProject(database, project);
      await completeStep?.((newImages.length + index + 1) / rowCount);
    }
  });
}

/** `isDiskFull` explains the other errors of a full disk, such as a journal file that cannot be created. */
export function createSqliteProjectRepository(
  openDatabase: () => Promise<SqlDatabase>,
  isDiskFull: () => boolean = () => false,
): ProjectRepository {
  const enqueueTask = createTaskQueue();
  let migratedDatabase: SqlDatabase | undefined;

  async function openMigratedDatabase(): Promise<SqlDatabase> {
    const database = await openDatabase();
    await migrateDatabase(database);
    return database;
  }

  /** Operations run one at a time, so that none joins the open transaction of another. */
  function runOperation<Result>(operation: (database: SqlDatabase) => Promise<Result>): Promise<Result> {
    return enqueueTask(async () => {
      try {
        migratedDatabase ??= await openMigratedDatabase();
        return await operation(migratedDatabase);
      } catch (error) {
        if (error instanceof CancellationError || error instanceof NewerDataError) throw error;
        if (String(error).includes(DISK_FULL_MESSAGE) || isDiskFull())
          throw new StorageFullError({ cause: error });
        throw error;
      }
    });
  }

  async function runStatement(sql: string, parameters: SqlValue[]): Promise<void> {
    await runOperation((database) => database.runAsync(sql, parameters));
  }

  function selectRows<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    return runOperation((database) => database.getAllAsync<Row>(sql, parameters));
  }

  async function selectProject(sql: string, parameters: SqlValue[]): Promise<Project | null> {
    const rows = await selectRows<{ document: string }>(sql, parameters);
    return rows.length === 0 ? null : parseDocument(rows[0].document);
  }

  return {
    listProjects: () => selectRows<ListedProject>(LIST_SQL),
    listDeletedProjects: () => selectRows<DeletedProject>(LIST_DELETED_SQL),
    loadProject: (id) => selectProject(LOAD_SQL, [id]),
    loadPreview: (id, maxBytes) => selectProject(LOAD_PREVIEW_SQL, [id, maxBytes]),
    saveProjects: (projects, newImages = [], completeStep) =>
      runOperation((database) => upsertProjects(database, projects, newImages, completeStep)),
    softDeleteProject: (id, deletedAt) =>
      runStatement('INSERT OR IGNORE INTO deleted_projects (id, deleted_at) VALUES (?, ?)', [id, deletedAt]),
    restoreProject: (id) => runStatement('DELETE FROM deleted_projects WHERE id = ?', [id]),
    deleteProjects: (ids) =>
      runStatement('DELETE FROM projects WHERE id IN (SELECT value FROM json_each(?))', [
        JSON.stringify(ids),
      ]),
    async loadImage(id) {
      const rows = await selectRows<StoredImage>('SELECT id, base64 FROM images WHERE id = ?', [id]);
      return rows[0] ?? null;
    },
    deleteUnusedImages: (retainedIds) =>
      runStatement(DELETE_UNUSED_IMAGES_SQL, [JSON.stringify(retainedIds)]),
  };
}
