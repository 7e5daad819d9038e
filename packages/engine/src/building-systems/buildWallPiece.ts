import type { Point } from '../math/point';
import type { Face } from '../solids/solid';
import type { WallPiece } from '../walls/wallPieces';
import type { BuildingSystem } from '../walls/wallSchema';
import { buildAdobeWall } from './adobeWall';
import { buildConventionalWall } from './conventionalWall';
import { buildLogWall } from './logWall';
import { buildPostBeamWall } from './postBeamWall';
import { buildQuinchaWall } from './quinchaWall';
import { buildRammedEarthWall } from './rammedEarthWall';
import { buildTimberFrameWall } from './timberFrameWall';

const WALL_BUILDERS: Record<BuildingSystem, (piece: WallPiece, openings: Point[][]) => Face[][]> = {
  conventional: buildConventionalWall,
  log: buildLogWall,
  timberFrame: buildTimberFrameWall,
  postBeam: buildPostBeamWall,
  adobe: buildAdobeWall,
  rammedEarth: buildRammedEarthWall,
  quincha: buildQuinchaWall,
};

/** A longer wall has flat faces in every system, because the number of its posts and canes would be unbounded. */
const MAX_DETAILED_LENGTH = 100;

/** Returns the faces of each closed solid of `piece`. `openings` are the profiles of the whole wall's openings. */
export function buildWallPiece(piece: WallPiece, openings: Point[][]): Face[][] {
  const { wall, length } = piece.geometry;
  return WALL_BUILDERS[length > MAX_DETAILED_LENGTH ? 'conventional' : wall.buildingSystem](piece, openings);
}
