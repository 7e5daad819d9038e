import { getIntervalLength } from '../../foundation/math/interval';
import type { Point } from '../../foundation/math/point';
import type { Face } from '../solids/solid';
import type { WallPiece } from '../wall-pieces/wallPieces';
import { buildInfill, layOutFrame, type Bay, type Frame, type FrameDimensions } from './frameLayout';
import type { GableStyle } from './gable';
import { buildGableFrame } from './gableFrame';
import { buildMembers, clipArea, createBrace, type Member } from './wallMembers';

const FRAME: FrameDimensions = {
  postWidth: 0.24,
  maxPostSpacing: 2.8,
  trimmerWidth: 0.08,
  solePlateHeight: 0.1,
  topPlateHeight: 0.28,
};
const KNEE_BRACE_REACH = 0.7;
const MIN_KNEE_BRACE_REACH = 0.3;
const KNEE_BRACE_WIDTH = 0.13;
const KNEE_BRACE_THICKNESS_RATIO = 0.8;
const INFILL_THICKNESS_RATIO = 0.3;

/** Returns a brace between the beam and each load-bearing post beside a closed `bay`. */
function createKneeBraces(piece: WallPiece, bay: Bay, { posts }: Frame): Member[] {
  const { distances, heights } = bay;
  const supports = [
    { distance: distances.start, sign: 1, isPost: posts.some((post) => post.end === distances.start) },
    { distance: distances.end, sign: -1, isPost: posts.some((post) => post.start === distances.end) },
  ].filter(({ isPost }) => isPost);
  const reach = Math.min(
    KNEE_BRACE_REACH,
    getIntervalLength(distances) / supports.length - KNEE_BRACE_WIDTH,
    getIntervalLength(heights) / 2,
  );
  if (bay.openings.length > 0 || reach < MIN_KNEE_BRACE_REACH) return [];
  return supports.map(({ distance, sign }) =>
    createBrace(
      clipArea(piece, bay, []),
      [distance, heights.end - reach],
      [distance + sign * reach, heights.end],
      KNEE_BRACE_WIDTH,
    ),
  );
}

/** Builds heavy, widely spaced posts under a beam with knee braces, around a thin infill. */
export function buildPostBeamWall(piece: WallPiece, openings: Point[][]): Face[][] {
  const { thickness } = piece.geometry.wall;
  const frame = layOutFrame(piece, openings, FRAME);
  const kneeBraces = frame.bays.flatMap((bay) => createKneeBraces(piece, bay, frame));
  return [
    ...buildMembers(piece, frame.members, thickness),
    ...buildMembers(piece, kneeBraces, thickness * KNEE_BRACE_THICKNESS_RATIO),
    ...buildInfill(piece, frame.members, openings, thickness * INFILL_THICKNESS_RATIO),
  ];
}

export const POST_BEAM_GABLE: GableStyle = {
  coreThicknessRatio: INFILL_THICKNESS_RATIO,
  buildTimbers: (gable) => buildGableFrame(gable, FRAME),
};
