import {
  createId,
  createProject,
  MAX_FILE_BYTES,
  runSubtask,
  runTask,
  type PaletteName,
  type Project,
  type Task,
  type UnitSystem,
} from '@atrio/engine';

import type { Home } from './homeSchema';
import { parseHomeXml } from './homeXml';
import { importBuilding } from './importBuilding';
import type { ImportReport } from './importReport';
import { truncateName } from './itemNames';
import { readHome } from './readHome';
import { mergeRoofLevel } from './roofLevels';
import { Sh3dFileError } from './sh3dFileError';
import { readZipEntryText } from './zipEntry';

interface Sh3dImportOptions {
  /** Names the project. Defaults to the name under which the home was saved. */
  fileName?: string;
  unit?: UnitSystem;
  palette?: PaletteName;
}

export interface Sh3dImport extends ImportReport {
  project: Project;
}

const HOME_ENTRY_NAME = 'Home.xml';
export const MAX_HOME_XML_BYTES = 20_000_000;
const FALLBACK_PROJECT_NAME = 'Sweet Home 3D';
const PROGRESS_RANGES = {
  zip: [0, 0.05],
  xml: [0.05, 0.35],
  items: [0.35, 0.6],
  building: [0.6, 1],
} as const;

export function assertSh3dFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) {
    throw new Sh3dFileError(
      'fileTooLarge',
      `The file is too large: ${byteCount} bytes exceed ${MAX_FILE_BYTES}`,
    );
  }
}

function getProjectName(filePath: string): string {
  const fileName = filePath.split(/[\\/]/).at(-1) ?? '';
  return truncateName(fileName.replace(/\.sh3[dx]$/i, '')) || FALLBACK_PROJECT_NAME;
}

function importCompass(project: Project, { compass }: Home, report: ImportReport): Project {
  if (!compass) return project;
  const { northDirection, latitude, longitude, timeZone } = compass;
  if (timeZone) report.adjustedItems.push({ kind: 'compass', name: timeZone, reason: 'timeZoneEstimated' });
  return { ...project, northAngle: northDirection, latitude, longitude };
}

/** Converts a Sweet Home 3D file to a project, and lists what it omits or changes. Throws Sh3dFileError. */
export function* parseSh3dFileInSteps(
  bytes: Uint8Array,
  { fileName, unit = 'metric', palette }: Sh3dImportOptions = {},
): Task<Sh3dImport> {
  assertSh3dFileSize(bytes.length);
  const xml = yield* runSubtask(
    readZipEntryText(bytes, HOME_ENTRY_NAME, MAX_HOME_XML_BYTES),
    ...PROGRESS_RANGES.zip,
  );
  if (xml === null)
    throw new Sh3dFileError('missingHomeXml', `The zip archive has no ${HOME_ENTRY_NAME} entry`);

  const report: ImportReport = { skippedItems: [], adjustedItems: [] };
  const root = yield* runSubtask(parseHomeXml(xml), ...PROGRESS_RANGES.xml);
  const home = yield* runSubtask(readHome(root, report), ...PROGRESS_RANGES.items);
  const emptyProject = createProject({
    id: createId(),
    name: getProjectName(fileName ?? home.name),
    unit,
    palette,
  });
  const project = yield* runSubtask(
    importBuilding(emptyProject, mergeRoofLevel(home, report), report),
    ...PROGRESS_RANGES.building,
  );
  return { project: importCompass(project, home, report), ...report };
}

/** Runs `parseSh3dFileInSteps` in one call. */
export function parseSh3dFile(bytes: Uint8Array, options?: Sh3dImportOptions): Sh3dImport {
  return runTask(parseSh3dFileInSteps(bytes, options));
}
