import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import path from 'node:path';

import { adaptNodeDatabase } from '@test/fakes/nodeSqlDatabase';
import { buildProjectRevision } from '@test/storage/projectRevisions';
import Database from 'better-sqlite3';
import { buildSync } from 'esbuild';

import { createSqliteProjectRepository } from './sqliteProjectRepository';

const KILL_COUNT = Number(process.env.KILL_COUNT ?? 8);
const TIMEOUT_PER_KILL_MS = 20_000;
/** Delays from the start of a save to the kill, which spread the kills over the phases of the write. */
const KILL_DELAYS_MS = [1, 2, 3, 4, 5, 7, 9, 30];

let outputDirectory: string;

beforeAll(() => {
  mkdirSync('output', { recursive: true });
  outputDirectory = mkdtempSync('output/kill-test-');
  buildSync({
    entryPoints: ['test/storage/saveLoop.ts'],
    outdir: outputDirectory,
    bundle: true,
    platform: 'node',
    external: ['better-sqlite3'],
  });
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

/** Returns the revision whose save started last. Every earlier one was committed. */
async function killSavingProcess(databasePath: string, firstRevision: number, delayMs: number) {
  const scriptPath = path.join(outputDirectory, 'saveLoop.js');
  const child = spawn(process.execPath, [scriptPath, databasePath, String(firstRevision)], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  let output = '';
  child.stdout.on('data', (data) => (output += data));
  child.stdout.once('data', () => setTimeout(() => child.kill('SIGKILL'), delayMs));
  const [, signal] = await once(child, 'close');
  expect(signal).toBe('SIGKILL');
  return Number(output.trim().split('\n').at(-1));
}

function openRepository(databasePath: string) {
  const database = new Database(databasePath);
  return { database, repository: createSqliteProjectRepository(async () => adaptNodeDatabase(database)) };
}

it(
  'keeps the last committed project when the process is killed during a save',
  async () => {
    const databasePath = path.join(outputDirectory, 'projects.db');
    const initial = openRepository(databasePath);
    await initial.repository.saveProjects([buildProjectRevision(0)]);
    initial.database.close();

    let storedRevision = 0;
    for (let killIndex = 0; killIndex < KILL_COUNT; killIndex += 1) {
      const delayMs = KILL_DELAYS_MS[killIndex % KILL_DELAYS_MS.length];
      const startedRevision = await killSavingProcess(databasePath, storedRevision + 1, delayMs);

      const { database, repository } = openRepository(databasePath);
      const [summary] = await repository.listProjects();
      storedRevision = Number(summary.name);
      expect([startedRevision - 1, startedRevision]).toContain(storedRevision);
      expect(await repository.loadProject(summary.id)).toEqual(buildProjectRevision(storedRevision));
      expect(database.pragma('integrity_check', { simple: true })).toBe('ok');
      database.close();
    }
  },
  KILL_COUNT * TIMEOUT_PER_KILL_MS,
);
