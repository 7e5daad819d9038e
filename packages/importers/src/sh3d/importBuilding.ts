import {
  flatMapInSteps,
  MAX_OBJECT_COUNT,
  runSubtask,
  syncRoomsInSteps,
  type Project,
  type Task,
} from '@atrio/engine';

import type { Home, HomePiece } from './homeSchema';
import { importFloors } from './importFloors';
import { importObjects } from './importObjects';
import { importOpenings } from './importOpenings';
import type { ImportItemKind, ImportReport } from './importReport';
import { importRoofs, isRoofPiece } from './importRoofs';
import { importRooms } from './importRooms';
import { importStairs, isStairPiece } from './importStairs';
import { importTerraces } from './importTerraces';
import { importWalls, levelWalls } from './importWalls';
import { isOpeningPiece } from './openingStyles';
import { assertCountLimit, assertProjectLimits } from './sh3dFileError';

const PROGRESS_RANGES = {
  pieceKinds: [0, 0.1],
  walls: [0.1, 0.2],
  openings: [0.2, 0.39],
  roofs: [0.39, 0.4],
  roomDetection: [0.4, 0.6],
  rooms: [0.6, 0.68],
  terraces: [0.68, 0.69],
  stairs: [0.69, 0.7],
  objects: [0.7, 1],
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
  const openings = yield* runStage('openings', importOpenings(openingPieces, importedWalls, report));
  const roofs = yield* runStage('roofs', importRoofs(roofPieces, report));
  const walls = levelWalls(importedWalls, openings, roofs);
  assertProjectLimits({ ...emptyProject, floors, walls, roofs });
  const project = yield* runStage(
    'roomDetection',
    syncRoomsInSteps({ ...emptyProject, floors, walls, openings }),
  );
  assertProjectLimits(project);
  const { rooms, unenclosedRooms } = yield* runStage(
    'rooms',
    importRooms(project.rooms, placeItems('room', home.rooms), report),
  );
  const terraces = yield* runStage('terraces', importTerraces(project, unenclosedRooms, report));
  assertCountLimit('object', furniturePieces.length + terraces.length, MAX_OBJECT_COUNT);
  const stairs = yield* runStage('stairs', importStairs(project, stairPieces, report));
  const furniture = yield* runStage('objects', importObjects(furniturePieces, report));
  return { ...project, rooms, stairs, roofs, objects: [...furniture, ...terraces] };
}
