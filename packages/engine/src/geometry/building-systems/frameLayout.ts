import {
  createCenteredInterval,
  divideInterval,
  doIntervalsOverlap,
  mergeIntervals,
  subtractIntervals,
  type Interval,
} from '../../foundation/math/interval';
import type { Point } from '../../foundation/math/point';
import { getRegionArea } from '../../foundation/math/polygon';
import type { Face } from '../solids/solid';
import { extrudeProfile } from '../wall-pieces/wallExtrusion';
import type { WallPiece } from '../wall-pieces/wallPieces';
import type { JoinType, WallGeometry } from '../walls/wallGeometry';
import {
  clipArea,
  createMember,
  getMemberOutlines,
  getProfileArea,
  type Member,
  type WallArea,
} from './wallMembers';

export interface FrameDimensions {
  postWidth: number;
  maxPostSpacing: number;
  /** Width of the timbers around an opening. */
  trimmerWidth: number;
  solePlateHeight: number;
  topPlateHeight: number;
}

/** The space between two posts and the plates. */
export interface Bay extends WallArea {
  openings: WallArea[];
}

export interface Frame {
  /** The plates, posts and opening trimmers. They do not overlap. */
  members: Member[];
  /** The bays of the whole wall, from its start. */
  bays: Bay[];
  /** The load-bearing posts, without the trimmers. */
  posts: Interval[];
}

/** The share of a post's width that lies beyond the inner end of each type of join. */
const END_POST_RATIOS: Record<JoinType, number> = { free: 1, abutment: 0.5, straight: 0.5, corner: 0.15 };
/** A narrower space between two posts is filled with timber. */
const MIN_BAY_WIDTH = 0.12;
/** A smaller panel, in m², is a sliver that rounding left between two timbers. */
const MIN_PANEL_AREA = 0.001;

function layOutPosts(
  geometry: WallGeometry,
  trimmedOpenings: Interval[],
  { postWidth, maxPostSpacing }: FrameDimensions,
): Interval[] {
  const { startCut, endCut, left, right } = geometry;
  const interior = {
    start: Math.max(startCut.left, startCut.right) + postWidth * END_POST_RATIOS[startCut.joinType],
    end: Math.min(endCut.left, endCut.right) - postWidth * END_POST_RATIOS[endCut.joinType],
  };
  const partitionPosts = [...left.slice(1), ...right.slice(1)]
    .map((span) => createCenteredInterval(span.start, postWidth))
    .filter((post) => !trimmedOpenings.some((opening) => doIntervalsOverlap(post, opening)));
  const intermediatePosts = subtractIntervals(interior, [...partitionPosts, ...trimmedOpenings])
    .flatMap((gap) => divideInterval(gap, maxPostSpacing))
    .map((center) => createCenteredInterval(center, postWidth));
  return [
    { start: -Infinity, end: interior.start },
    ...partitionPosts,
    ...intermediatePosts,
    { start: interior.end, end: Infinity },
  ];
}

/** Returns the headers and sills of the openings in `bay`. */
function getTrimmerAreas({ distances, heights, openings }: Bay, trimmerWidth: number): WallArea[] {
  const trimmers = openings.flatMap(({ heights: { start, end } }) => [
    { start: start - trimmerWidth, end: start },
    { start: end, end: end + trimmerWidth },
  ]);
  return mergeIntervals(trimmers, heights).map((trimmer) => ({
    distances,
    heights: trimmer,
  }));
}

export function layOutFrame(piece: WallPiece, openings: Point[][], dimensions: FrameDimensions): Frame {
  const { trimmerWidth, solePlateHeight, topPlateHeight } = dimensions;
  const openingAreas = openings.map(getProfileArea);
  const trimmedOpenings = openingAreas.map(({ distances }) => ({
    start: distances.start - trimmerWidth,
    end: distances.end + trimmerWidth,
  }));
  const jambs = trimmedOpenings.flatMap((trimmed, index) =>
    subtractIntervals(trimmed, [openingAreas[index].distances]),
  );
  const posts = layOutPosts(piece.geometry, trimmedOpenings, dimensions);
  const heights = { start: solePlateHeight, end: Math.max(piece.height - topPlateHeight, solePlateHeight) };
  const bays = subtractIntervals({ start: 0, end: piece.geometry.length }, [...posts, ...jambs])
    .filter(({ start, end }) => end - start >= MIN_BAY_WIDTH)
    .map((distances) => ({
      distances,
      heights,
      openings: openingAreas.filter((area) => doIntervalsOverlap(area.distances, distances)),
    }));

  const areas = [
    ...subtractIntervals({ start: 0, end: piece.height }, [heights]).map((plate) => ({
      distances: piece,
      heights: plate,
    })),
    ...subtractIntervals(
      piece,
      bays.map((bay) => bay.distances),
    ).map((distances) => ({ distances, heights })),
    ...bays.flatMap((bay) => getTrimmerAreas(bay, trimmerWidth)),
  ];
  return { members: areas.map((area) => createMember(piece, area, openings)), bays, posts };
}

/** Builds the panels that fill `piece` between the `members` and `openings`, within `heights`. */
export function buildInfill(
  piece: WallPiece,
  members: Member[],
  openings: Point[][],
  thickness: number,
  heights: Interval = { start: 0, end: piece.height },
): Face[][] {
  return clipArea(piece, { distances: piece, heights }, [...openings, ...getMemberOutlines(members)])
    .filter((panel) => getRegionArea(panel) > MIN_PANEL_AREA)
    .map((panel) => extrudeProfile(piece, panel, thickness));
}
