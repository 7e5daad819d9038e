import type { Point } from '../../foundation/math/point';
import type { Face } from '../solids/solid';
import { extrudeProfile } from '../wall-pieces/wallExtrusion';
import type { WallPiece } from '../wall-pieces/wallPieces';
import { clipArea } from './wallMembers';

/** The repeating heights of the lifts. They are equal in every wall, so the layers continue around corners. */
const LIFT_HEIGHTS = [0.42, 0.28, 0.48, 0.24, 0.38, 0.32];
const JOINT_HEIGHT = 0.035;
const JOINT_THICKNESS_RATIO = 0.84;

/** Builds horizontal lifts of compacted earth, separated by recessed joints. */
export function buildRammedEarthWall(piece: WallPiece, openings: Point[][]): Face[][] {
  const { thickness } = piece.geometry.wall;
  const buildLayer = (start: number, end: number, layerThickness: number): Face[][] =>
    clipArea(piece, { distances: piece, heights: { start, end } }, openings).map((profile) =>
      extrudeProfile(piece, profile, layerThickness),
    );

  const solids: Face[][] = [];
  for (let liftIndex = 0, bottom = 0; bottom < piece.height; liftIndex++) {
    const nominalTop = bottom + LIFT_HEIGHTS[liftIndex % LIFT_HEIGHTS.length];
    const top = piece.height - nominalTop < Math.min(...LIFT_HEIGHTS) / 2 ? piece.height : nominalTop;
    solids.push(
      ...buildLayer(bottom, top, thickness),
      ...buildLayer(top, top + JOINT_HEIGHT, thickness * JOINT_THICKNESS_RATIO),
    );
    bottom = top + JOINT_HEIGHT;
  }
  return solids;
}
