import type { Point } from '../math/point';
import type { Face } from '../solids/solid';
import { extrudeProfile } from '../walls/wallExtrusion';
import type { WallPiece } from '../walls/wallPieces';
import { getPieceProfile } from '../walls/wallProfile';

/** Builds a wall with flat faces. With a reduced `thickness`, it is the infill or core of another system. */
export function buildConventionalWall(
  piece: WallPiece,
  openings: Point[][],
  thickness: number = piece.geometry.wall.thickness,
): Face[][] {
  return getPieceProfile(piece, openings).map((profile) => extrudeProfile(piece, profile, thickness));
}
