import { createCenteredInterval, divideInterval, getIntervalLength } from '../../foundation/math/interval';
import type { Point } from '../../foundation/math/point';
import type { Face } from '../solids/solid';
import type { WallPiece } from '../wall-pieces/wallPieces';
import { buildInfill, layOutFrame, type Bay, type FrameDimensions } from './frameLayout';
import type { GableStyle } from './gable';
import { buildGableFrame } from './gableFrame';
import {
  buildMembers,
  clipArea,
  createBrace,
  createMember,
  getMemberOutlines,
  type Member,
  type WallArea,
} from './wallMembers';

const FRAME: FrameDimensions = {
  postWidth: 0.15,
  maxPostSpacing: 1.25,
  trimmerWidth: 0.13,
  solePlateHeight: 0.16,
  topPlateHeight: 0.18,
};
const RAIL_HEIGHT = 0.12;
const MAX_RAIL_SPACING = 1.3;
const BRACE_WIDTH = 0.12;
const CROSS_WIDTH = 0.09;
const MIN_BRACED_SIZE = 0.4;
const INFILL_THICKNESS_RATIO = 0.78;

function isLargeEnoughToBrace({ distances, heights }: WallArea): boolean {
  return Math.min(getIntervalLength(distances), getIntervalLength(heights)) >= MIN_BRACED_SIZE;
}

function createDiagonal(
  piece: WallPiece,
  area: WallArea,
  isRising: boolean,
  width: number,
  obstacles: Member[] = [],
): Member {
  const { distances, heights } = area;
  const [startHeight, endHeight] = isRising ? [heights.start, heights.end] : [heights.end, heights.start];
  const panels = clipArea(piece, area, getMemberOutlines(obstacles));
  return createBrace(panels, [distances.start, startHeight], [distances.end, endHeight], width);
}

/** Returns a St Andrew's cross under the windows of `bay`. */
function createParapetCross(piece: WallPiece, { distances, heights, openings }: Bay): Member[] {
  const end = Math.min(...openings.map((opening) => opening.heights.start - FRAME.trimmerWidth), heights.end);
  const parapet = { distances, heights: { start: heights.start, end } };
  if (!isLargeEnoughToBrace(parapet)) return [];
  const rising = createDiagonal(piece, parapet, true, CROSS_WIDTH);
  return [rising, createDiagonal(piece, parapet, false, CROSS_WIDTH, [rising])];
}

/** Returns the rails of a closed bay and, in an end bay, a brace that leans towards the wall's end. */
function createBayMembers(piece: WallPiece, bay: Bay, isFirst: boolean, isLast: boolean): Member[] {
  const braces =
    (isFirst || isLast) && isLargeEnoughToBrace(bay) ? [createDiagonal(piece, bay, isLast, BRACE_WIDTH)] : [];
  const rails = divideInterval(bay.heights, MAX_RAIL_SPACING).map((height) =>
    createMember(
      piece,
      { distances: bay.distances, heights: createCenteredInterval(height, RAIL_HEIGHT) },
      getMemberOutlines(braces),
    ),
  );
  return [...braces, ...rails];
}

/** Builds a half-timbered wall: posts, rails and braces around recessed infill. */
export function buildTimberFrameWall(piece: WallPiece, openings: Point[][]): Face[][] {
  const { thickness } = piece.geometry.wall;
  const frame = layOutFrame(piece, openings, FRAME);
  const bracing = frame.bays.flatMap((bay, index, bays) =>
    bay.openings.length > 0
      ? createParapetCross(piece, bay)
      : createBayMembers(piece, bay, index === 0, index === bays.length - 1),
  );
  const members = [...frame.members, ...bracing];
  return [
    ...buildMembers(piece, members, thickness),
    ...buildInfill(piece, members, openings, thickness * INFILL_THICKNESS_RATIO),
  ];
}

export const TIMBER_FRAME_GABLE: GableStyle = {
  coreThicknessRatio: INFILL_THICKNESS_RATIO,
  buildTimbers: (gable) => buildGableFrame(gable, FRAME, MAX_RAIL_SPACING),
};
