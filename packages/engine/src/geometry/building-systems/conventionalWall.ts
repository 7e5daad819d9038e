import type { Point } from '../../foundation/math/point';
import type { Face } from '../solids/solid';
import { extrudeProfile } from '../wall-pieces/wallExtrusion';
import type { WallPiece } from '../wall-pieces/wallPieces';
import { getPieceProfile } from '../wall-pieces/wallProfile';

/** Builds a wall with flat faces. With a reduced `thickness`, it is the infill or core of another system. */
export function buildConventionalWall(
  piece: WallPiece,
  openings: Point[][],
  thickness: number = piece.geometry.wall.thickness,
): Face[][] {
  return getPieceProfile(piece, openings).map((profile) => extrudeProfile(piece, profile, thickness));
}
