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

/** A longer wall has flat faces in every system, because the number of its posts and canes would be unbounded. */
const MAX_DETAILED_LENGTH = 100;

function getModeledSystem({ wall, length }: WallGeometry): BuildingSystem {
  return length > MAX_DETAILED_LENGTH ? 'conventional' : wall.buildingSystem;
}

/** Returns undefined for a wall whose gable has flat faces. */
export function findGableStyle(geometry: WallGeometry): GableStyle | undefined {
  return GABLE_STYLES[getModeledSystem(geometry)];
}

/** Returns the faces of each closed solid of `piece`. `openings` are the profiles of the whole wall's openings. */
export function buildWallPiece(piece: WallPiece, openings: Point[][]): Face[][] {
  return WALL_BUILDERS[getModeledSystem(piece.geometry)](piece, openings);
}
