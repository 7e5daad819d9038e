// Fails if sibling directories of the app or of a package import each other, directly or through others.
import path from 'node:path';

import ts from 'typescript';

import { findDirectoryCycles, type FileImport } from './findDirectoryCycles';

const ROOT_DIRECTORY = path.join(__dirname, '../..');

const { config } = ts.readConfigFile(path.join(ROOT_DIRECTORY, 'tsconfig.json'), ts.sys.readFile);
const { fileNames, options } = ts.parseJsonConfigFileContent(config, ts.sys, ROOT_DIRECTORY);
const resolutionCache = ts.createModuleResolutionCache(ROOT_DIRECTORY, (fileName) => fileName, options);

function toRepositoryPath(file: string): string {
  return path.relative(ROOT_DIRECTORY, file).replaceAll(path.sep, '/');
}

function readImports(file: string): FileImport[] {
  return ts.preProcessFile(ts.sys.readFile(file) ?? '').importedFiles.flatMap(({ fileName }) => {
    const { resolvedModule } = ts.resolveModuleName(fileName, file, options, ts.sys, resolutionCache);
    if (!resolvedModule || resolvedModule.isExternalLibraryImport) return [];
    return { source: toRepositoryPath(file), target: toRepositoryPath(resolvedModule.resolvedFileName) };
  });
}

for (const cycle of findDirectoryCycles(fileNames.flatMap(readImports))) {
  console.error('These imports form a cycle between directories:');
  for (const { source, target } of cycle) console.error(`  ${source} → ${target}`);
  process.exitCode = 1;
}
