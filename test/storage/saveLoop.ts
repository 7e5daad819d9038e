// Saves ever newer revisions of one project until the process is killed.
// Usage: saveLoop DATABASE_PATH FIRST_REVISION. Each revision is printed just before its statement runs.
import { writeSync } from 'node:fs';

import Database from 'better-sqlite3';

import { createSqliteProjectRepository } from '@/lib/storage/sqliteProjectRepository';

import { adaptNodeDatabase } from '../fakes/nodeSqlDatabase';
import { buildProjectRevision } from './projectRevisions';

async function saveRevisions(databasePath: string, firstRevision: number) {
  let revision = firstRevision;
  const database = adaptNodeDatabase(new Database(databasePath));
  const repository = createSqliteProjectRepository(async () => ({
    ...database,
    runAsync(sql, parameters) {
      writeSync(process.stdout.fd, `${revision}\n`);
      return database.runAsync(sql, parameters);
    },
  }));

  for (; ; revision += 1) await repository.saveProjects([buildProjectRevision(revision)]);
}

void saveRevisions(process.argv[2], Number(process.argv[3]));
