import { strFromU8 } from 'fflate';

import { groupItems } from '../math/collections';
import { createProject } from '../project/createProject';
import { createId } from '../project/ids';
import { MAX_FILE_BYTES, MAX_OBJECT_COUNT } from '../project/limits';
import type { PaletteName, Project, UnitSystem } from '../project/projectSchema';
import { syncRooms } from '../rooms/syncRooms';
import type { Home, HomePiece } from './homeSchema';
import { parseHomeXml } from './homeXml';
import { importFloors } from './importFloors';
import { importObjects } from './importObjects';
import { importOpenings } from './importOpenings';
import type { ImportItemKind, ImportReport } from './importReport';
import { importRoofs, isRoofPiece } from './importRoofs';
import { importRooms } from './importRooms';
import { importStairs, isStairPiece } from './importStairs';
import { importTerraces } from './importTerraces';
import { importWalls, levelWalls } from './importWalls';
import { truncateName } from './itemNames';
import { isOpeningPiece } from './openingStyles';
import { readHome } from './readHome';
import { assertCountLimit, Sh3dFileError } from './sh3dFileError';
import { extractZipEntry } from './zipEntry';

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

function getPieceKind(piece: HomePiece): ImportItemKind {
  if (isOpeningPiece(piece)) return 'opening';
  if (isRoofPiece(piece)) return 'roof';
  return isStairPiece(piece) ? 'stair' : 'furniture';
}

function importCompass(project: Project, { compass }: Home, report: ImportReport): Project {
  if (!compass) return project;
  const { northDirection, latitude, longitude, timeZone } = compass;
  if (timeZone) report.adjustedItems.push({ kind: 'compass', name: timeZone, reason: 'timeZoneEstimated' });
  return { ...project, northAngle: northDirection, latitude, longitude };
}

function importBuilding(emptyProject: Project, home: Home, report: ImportReport): Project {
  const { floors, placeItems } = importFloors(home, emptyProject.id, report);
  const piecesByKind = groupItems(home.pieces, getPieceKind);
  const [openingPieces, stairPieces, roofPieces, furniturePieces] = (
    ['opening', 'stair', 'roof', 'furniture'] as const
  ).map((kind) => placeItems(kind, piecesByKind.get(kind) ?? []));

  const wallSource = {
    walls: placeItems('wall', home.walls),
    openings: openingPieces,
    defaultHeight: home.wallHeight,
  };
  const importedWalls = importWalls({ ...emptyProject, floors }, wallSource, report);
  const openings = importOpenings(openingPieces, importedWalls, report);
  const roofs = importRoofs(roofPieces, report);
  const project = syncRooms({
    ...emptyProject,
    floors,
    walls: levelWalls(importedWalls, openings, roofs),
    openings,
  });
  const { rooms, unenclosedRooms } = importRooms(project.rooms, placeItems('room', home.rooms), report);
  const terraces = importTerraces(project, unenclosedRooms, report);
  assertCountLimit('object', furniturePieces.length + terraces.length, MAX_OBJECT_COUNT);
  return {
    ...project,
    rooms,
    stairs: importStairs(project, stairPieces, report),
    roofs,
    objects: [...importObjects(furniturePieces, report), ...terraces],
  };
}

/** Converts a Sweet Home 3D file to a project, and lists what it omits or changes. Throws Sh3dFileError. */
export function parseSh3dFile(
  bytes: Uint8Array,
  { fileName, unit = 'metric', palette }: Sh3dImportOptions = {},
): Sh3dImport {
  assertSh3dFileSize(bytes.length);
  const xmlBytes = extractZipEntry(bytes, HOME_ENTRY_NAME, MAX_HOME_XML_BYTES);
  if (!xmlBytes) throw new Sh3dFileError('missingHomeXml', `The zip archive has no ${HOME_ENTRY_NAME} entry`);

  const report: ImportReport = { skippedItems: [], adjustedItems: [] };
  const home = readHome(parseHomeXml(strFromU8(xmlBytes)), report);
  const emptyProject = createProject({
    id: createId(),
    name: getProjectName(fileName ?? home.name),
    unit,
    palette,
  });
  return { project: importCompass(importBuilding(emptyProject, home, report), home, report), ...report };
}
