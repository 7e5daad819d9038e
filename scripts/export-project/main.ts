import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { LANGUAGES } from '@atrio/catalog';
import { PAPER_NAMES } from '@atrio/drawing';
import { getProjectBounds, parseFileContent, runTask, UNIT_SYSTEMS } from '@atrio/engine';
import { unzipSync } from 'fflate';

import { getDefaultExportOptions } from '@/lib/export/exportOptions';
import { exportProject } from '@/lib/export/exportProject';

import { createFileLoaders } from './fileLoaders';
import { createNodeServices } from './nodeServices';

const USAGE = `Usage: npm run export:project -- FILE OUTPUT_DIRECTORY [--language ${LANGUAGES.join('|')}] [--paper ${PAPER_NAMES.join('|')}] [--units ${UNIT_SYSTEMS.join('|')}] [--budget]`;
const FORMATS = ['pdf', 'dxf', 'obj', 'glb', 'stl'] as const;

/** Replaces the OBJ archive with its files, and returns the path of `project.obj`. */
async function extractObjArchive(archivePath: string): Promise<string> {
  const directory = path.dirname(archivePath);
  const objPath = path.join(directory, 'project.obj');
  for (const [entryPath, bytes] of Object.entries(unzipSync(await readFile(archivePath)))) {
    const outputPath = entryPath.endsWith('.obj') ? objPath : path.join(directory, entryPath);
    await mkdir(path.dirname(outputPath), { recursive: true });
    await writeFile(outputPath, bytes);
  }
  await rm(archivePath);
  return objPath;
}

async function exportAllFormats(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      language: { type: 'string', default: 'en' },
      paper: { type: 'string' },
      units: { type: 'string' },
      budget: { type: 'boolean', default: false },
    },
  });
  const language = LANGUAGES.find((name) => name === values.language);
  const paperName = PAPER_NAMES.find((name) => name === values.paper);
  const unitSystem = UNIT_SYSTEMS.find((name) => name === values.units);
  if (positionals.length !== 2 || !language || paperName !== values.paper || unitSystem !== values.units)
    throw new Error(USAGE);

  // npm runs scripts in the repository's root, and stores the caller's directory in INIT_CWD.
  const [projectPath, outputDirectory] = positionals.map((argument) =>
    path.resolve(process.env.INIT_CWD ?? '', argument),
  );
  const { bundles } = runTask(parseFileContent(await readFile(projectPath, 'utf8')));
  if (bundles.length !== 1) throw new Error(`FILE must contain one project, received ${bundles.length}`);
  const [bundle] = bundles;
  const project = { ...bundle.project, unit: unitSystem ?? bundle.project.unit };
  if (values.budget) {
    const sheetChoices = { ...project.drawingSettings?.sheetChoices, budget: true };
    project.drawingSettings = { ...project.drawingSettings, sheetChoices };
  }
  const loaders = createFileLoaders(bundle.images);
  if (!getProjectBounds(project)) throw new Error(`The project in ${projectPath} has no element to draw`);

  await mkdir(outputDirectory, { recursive: true });
  const services = createNodeServices(outputDirectory);
  for (const format of FORMATS) {
    const defaults = getDefaultExportOptions(format, project.unit);
    const options = {
      ...defaults,
      paperName: paperName ?? defaults.paperName,
    };
    const { uri } = await exportProject(services, { project, language, loaders, options });
    console.log(format === 'obj' ? await extractObjArchive(uri) : uri);
  }
}

exportAllFormats().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
