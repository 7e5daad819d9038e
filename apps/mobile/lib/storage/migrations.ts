import { NewerDataError } from '../services/newerDataError';
import { runTransaction, type SqlDatabase } from './sqlDatabase';

interface Migration {
  /** The database's `user_version` after this migration. */
  version: number;
  sql: string;
}

/** Released migrations never change. Append a new one to change the schema. */
const MIGRATIONS: Migration[] = [
  {
    version: 1,
    sql: `
      CREATE TABLE projects (
        id TEXT PRIMARY KEY NOT NULL,
        name TEXT NOT NULL,
        floor_count INTEGER NOT NULL,
        updated_at TEXT NOT NULL,
        document TEXT NOT NULL
      );
      CREATE INDEX project_summaries ON projects (updated_at DESC, name, floor_count, id);
    `,
  },
  {
    version: 2,
    // image_ids is a JSON array. Its index lets the references be read without reading the documents.
    sql: `
      CREATE TABLE images (id TEXT PRIMARY KEY NOT NULL, base64 TEXT NOT NULL);
      ALTER TABLE projects ADD COLUMN image_ids TEXT NOT NULL DEFAULT '[]';
      CREATE INDEX project_image_ids ON projects (image_ids);
    `,
  },
  {
    version: 3,
    sql: `
      ALTER TABLE projects ADD COLUMN source_template_id TEXT;
      DROP INDEX project_summaries;
      CREATE INDEX project_summaries ON projects (updated_at DESC, name, floor_count, id, source_template_id);
    `,
  },
  {
    version: 4,
    // A column of projects would make a soft deletion rewrite the row with its document.
    sql: `
      CREATE TABLE deleted_projects (
        id TEXT PRIMARY KEY NOT NULL REFERENCES projects ON DELETE CASCADE,
        deleted_at TEXT NOT NULL
      );
    `,
  },
];

const LATEST_VERSION = MIGRATIONS[MIGRATIONS.length - 1].version;

/** Configures the connection and applies each pending migration in its own transaction. */
export async function migrateDatabase(database: SqlDatabase): Promise<void> {
  await database.execAsync('PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON');
  const [{ user_version: currentVersion }] = await database.getAllAsync<{ user_version: number }>(
    'PRAGMA user_version',
    [],
  );
  if (currentVersion > LATEST_VERSION) throw new NewerDataError('database', currentVersion);
  // This returns the space of a deleted project to the device. It can be set only before the first table exists.
  if (currentVersion === 0) await database.execAsync('PRAGMA auto_vacuum = FULL');

  for (const { version, sql } of MIGRATIONS.filter((migration) => migration.version > currentVersion)) {
    await runTransaction(database, async () => {
      await database.execAsync(sql);
      await database.execAsync(`PRAGMA user_version = ${version}`);
    });
  }
}
