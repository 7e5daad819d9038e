import { parseCustomMaterialId } from '@atrio/catalog';
import {
  flatMapInSteps,
  getUsedMaterialIds,
  MAX_CUSTOM_MATERIAL_COUNT,
  MAX_OBJECT_COUNT,
  numberRooms,
  runSubtask,
  syncRoomsInSteps,
  type Project,
  type Task,
} from '@atrio/engine';

import { closeWallGaps } from './closeWallGaps';
import type { Home, HomePiece, HomeRoom } from './homeSchema';
import { importDimensions, importNotes } from './importAnnotations';
import { importDividers } from './importDividers';
import { importFloors, type PlacedItem } from './importFloors';
import { importObjects } from './importObjects';
import { importOpenings } from './importOpenings';
import type { ImportItemKind, ImportReport } from './importReport';
import { importRoofs, isRoofPiece } from './importRoofs';
import { importRooms } from './importRooms';
import { importStairs, isStairPiece } from './importStairs';
import { importWalls, levelWalls } from './importWalls';
import { restObjects } from './restObjects';
import { isOpeningPiece } from './openingStyles';
import { locateRoomSources } from './roomSources';
import { assertCountLimit, assertProjectLimits } from './sh3dFileError';

const PROGRESS_RANGES = {
  pieceKinds: [0, 0.1],
  walls: [0.1, 0.17],
  gaps: [0.17, 0.25],
  openings: [0.25, 0.39],
  roofs: [0.39, 0.4],
  wallRooms: [0.4, 0.55],
  wallRoomSources: [0.55, 0.58],
  dividers: [0.58, 0.62],
  dividedRooms: [0.62, 0.64],
  dividedRoomSources: [0.64, 0.67],
  rooms: [0.67, 0.69],
  stairs: [0.69, 0.7],
  objects: [0.7, 0.95],
  supports: [0.95, 1],
} as const;

function getPieceKind(piece: HomePiece): ImportItemKind {
  if (isOpeningPiece(piece)) return 'opening';
  if (isRoofPiece(piece)) return 'roof';
  return isStairPiece(piece) ? 'stair' : 'furniture';
}

function runStage<Result>(stage: keyof typeof PROGRESS_RANGES, task: Task<Result>): Task<Result> {
  const [start, end] = PROGRESS_RANGES[stage];
  return runSubtask(task, start, end);
}

/** Returns `project` with the rooms that its walls enclose, divided and named according to `polygons`. */
function* addRooms(project: Project, polygons: PlacedItem<HomeRoom>[], report: ImportReport): Task<Project> {
  const undivided = yield* runStage('wallRooms', syncRoomsInSteps(project));
  assertProjectLimits(undivided);
  const undividedSources = yield* runStage('wallRoomSources', locateRoomSources(undivided.rooms, polygons));
  const dividers = yield* runStage('dividers', importDividers(undivided, undividedSources));
  const divided = yield* runStage('dividedRooms', syncRoomsInSteps({ ...project, dividers }));
  assertProjectLimits(divided);
  const sources = yield* runStage('dividedRoomSources', locateRoomSources(divided.rooms, polygons));
  const rooms = yield* runStage('rooms', importRooms(divided, sources, report));
  // Detection numbered the rooms while all of them were unnamed.
  return numberRooms({ ...divided, rooms: rooms.map(({ number: _number, ...room }) => room) });
}

/** Returns the colors that the elements of `project` use, each named by its hex code. */
function listColors(project: Project): Project['customMaterials'] {
  return [...getUsedMaterialIds(project)]
    .flatMap((id) => {
      const name = parseCustomMaterialId(id)?.color;
      return name ? { id, name } : [];
    })
    .slice(0, MAX_CUSTOM_MATERIAL_COUNT);
}

/** Returns `emptyProject` with the floors and the elements of `home`. */
export function* importBuilding(emptyProject: Project, home: Home, report: ImportReport): Task<Project> {
  const { floors, placeItems } = importFloors(home, emptyProject.id, report);
  const kinds = yield* runStage(
    'pieceKinds',
    flatMapInSteps(home.pieces, (piece) => [getPieceKind(piece)]),
  );
  const [openingPieces, stairPieces, roofPieces, furniturePieces] = (
    ['opening', 'stair', 'roof', 'furniture'] as const
  ).map((kind) =>
    placeItems(
      kind,
      home.pieces.filter((_, index) => kinds[index] === kind),
    ),
  );

  const wallSource = {
    walls: placeItems('wall', home.walls),
    openings: openingPieces,
    defaultHeight: home.wallHeight,
  };
  const importedWalls = yield* runStage(
    'walls',
    importWalls({ ...emptyProject, floors }, wallSource, report),
  );
  const roomPolygons = placeItems('room', home.rooms);
  const closed = yield* runStage(
    'gaps',
    closeWallGaps(
      { ...emptyProject, floors },
      { walls: importedWalls, openings: openingPieces, rooms: roomPolygons },
      report,
    ),
  );
  const openings = yield* runStage('openings', importOpenings(closed.openings, closed.walls, report));
  const roofs = yield* runStage('roofs', importRoofs(roofPieces, report));
  const walls = levelWalls(closed.walls, openings, roofs);
  assertProjectLimits({ ...emptyProject, floors, walls, roofs });
  const shell = yield* addRooms({ ...emptyProject, floors, walls, openings }, roomPolygons, report);
  assertCountLimit('object', furniturePieces.length, MAX_OBJECT_COUNT);
  const project = {
    ...shell,
    roofs,
    stairs: yield* runStage('stairs', importStairs(shell, stairPieces, report)),
    objects: yield* runStage('objects', importObjects(furniturePieces, report)),
    notes: importNotes(placeItems('label', home.labels), report),
    dimensions: importDimensions(placeItems('dimensionLine', home.dimensions), report),
  };
  const objects = yield* runStage('supports', restObjects(project));
  return { ...project, objects, customMaterials: listColors(project) };
}
