import type { Point } from '../../foundation/math/point';
import type { BuildingSystem } from '../../model/schemas/wallSchema';
import type { Face } from '../solids/solid';
import type { WallPiece } from '../wall-pieces/wallPieces';
import type { WallGeometry } from '../walls/wallGeometry';
import { buildAdobeWall } from './adobeWall';
import { buildConventionalWall } from './conventionalWall';
import type { GableStyle } from './gable';
import { buildLogWall, LOG_GABLE } from './logWall';
import { buildPostBeamWall, POST_BEAM_GABLE } from './postBeamWall';
import { buildQuinchaWall, QUINCHA_GABLE } from './quinchaWall';
import { buildRammedEarthWall } from './rammedEarthWall';
import { buildTimberFrameWall, TIMBER_FRAME_GABLE } from './timberFrameWall';

const WALL_BUILDERS: Record<BuildingSystem, (piece: WallPiece, openings: Point[][]) => Face[][]> = {
  conventional: buildConventionalWall,
  log: buildLogWall,
  timberFrame: buildTimberFrameWall,
  postBeam: buildPostBeamWall,
  adobe: buildAdobeWall,
  rammedEarth: buildRammedEarthWall,
  quincha: buildQuinchaWall,
};

const GABLE_STYLES: Partial<Record<BuildingSystem, GableStyle>> = {
  log: LOG_GABLE,
  timberFrame: TIMBER_FRAME_GABLE,
  postBeam: POST_BEAM_GABLE,
  quincha: QUINCHA_GABLE,
};

/** A longer wall has flat faces in every system, because its timbers and canes take too long for one step. */
const MAX_DETAILED_LENGTH = 100;

function getModeledSystem({ wall, length }: WallGeometry, isDetailed: boolean): BuildingSystem {
  return isDetailed && length <= MAX_DETAILED_LENGTH ? wall.buildingSystem : 'conventional';
}

/** Returns undefined for a wall whose gable has flat faces. */
export function findGableStyle(geometry: WallGeometry, isDetailed: boolean): GableStyle | undefined {
  return GABLE_STYLES[getModeledSystem(geometry, isDetailed)];
}

/** Returns the faces of each closed solid of `piece`. `openings` are the profiles of the whole wall's openings. */
export function buildWallPiece(piece: WallPiece, openings: Point[][], isDetailed: boolean): Face[][] {
  return WALL_BUILDERS[getModeledSystem(piece.geometry, isDetailed)](piece, openings);
}
