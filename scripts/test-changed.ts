// Runs the Jest tests in the directories of the uncommitted files. Jest's own --onlyChanged follows imports, so
// one edit in the engine would run nearly the whole suite.
import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

function listGitPaths(...gitArguments: string[]): string[] {
  return execFileSync('git', gitArguments, { encoding: 'utf8' }).split('\0').filter(Boolean);
}

const untrackedPaths = listGitPaths('ls-files', '-z', '--others', '--exclude-standard');
const changedPaths = [...listGitPaths('diff', '-z', '--name-only', 'HEAD'), ...untrackedPaths];
const changedDirectories = new Set(changedPaths.map((filePath) => path.dirname(filePath)));
const testPaths = [...listGitPaths('ls-files', '-z'), ...untrackedPaths].filter(
  (filePath) =>
    /\.test\.tsx?$/.test(filePath) && changedDirectories.has(path.dirname(filePath)) && existsSync(filePath),
);

if (testPaths.length === 0) {
  console.log('No test files are in the directories of the uncommitted files.');
} else {
  const jestArguments = [require.resolve('jest/bin/jest'), '--runTestsByPath', ...testPaths];
  process.exitCode = spawnSync(process.execPath, jestArguments, { stdio: 'inherit' }).status ?? 1;
}
