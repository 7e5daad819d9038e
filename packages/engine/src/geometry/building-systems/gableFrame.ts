import { intersectShapes, subtractShapes, unionShapes } from '../../foundation/math/clipping';
import {
  createCenteredInterval,
  divideInterval,
  getIntervalLength,
  type Interval,
} from '../../foundation/math/interval';
import type { Region } from '../../foundation/math/point';
import { getRegionArea } from '../../foundation/math/polygon';
import type { Face } from '../solids/solid';
import type { FrameDimensions } from './frameLayout';
import type { Gable } from './gable';
import { buildMembers, createBrace, createMember, getMemberOutlines, type Member } from './wallMembers';

/** A smaller timber, in m², is a sliver beside the rafter. */
const MIN_MEMBER_AREA = 0.002;

function clipMember(member: Member, panels: Region[]): Member {
  const profiles = intersectShapes(member.profiles, panels);
  return { ...member, profiles: profiles.filter((profile) => getRegionArea(profile) > MIN_MEMBER_AREA) };
}

/** Returns posts at both ends and the middle of a wall of `length`, and evenly spaced between those. */
function getPostIntervals(length: number, { postWidth, maxPostSpacing }: FrameDimensions): Interval[] {
  const firstHalf = divideInterval({ start: 0, end: length / 2 }, maxPostSpacing);
  const centers = [...firstHalf, length / 2, ...firstHalf.map((distance) => length - distance)];
  return [
    { start: -Infinity, end: postWidth },
    ...centers.map((center) => createCenteredInterval(center, postWidth)),
    { start: length - postWidth, end: Infinity },
  ];
}

/** Builds a rafter under the roof, posts, and a rail at every `railSpacing` above the wall. */
export function buildGableFrame(
  { piece, rake }: Gable,
  dimensions: FrameDimensions,
  railSpacing: number = Infinity,
): Face[][] {
  const { wall, length } = piece.geometry;
  const { postWidth } = dimensions;
  const [start, end] = rake;
  const heights = { start: wall.height, end: piece.height };
  const outline = unionShapes([[[start[0], wall.height], [end[0], wall.height], end, start]]);
  const rafter = createBrace(outline, start, end, 2 * postWidth);
  const belowRafter = subtractShapes(outline, rafter.profiles);
  const posts = getPostIntervals(length, dimensions).map((distances) =>
    clipMember(createMember(piece, { distances, heights }, []), belowRafter),
  );
  const rails = Array.from({ length: Math.floor(getIntervalLength(heights) / railSpacing) }, (_, index) => {
    const railHeights = createCenteredInterval(wall.height + (index + 1) * railSpacing, postWidth);
    return clipMember(
      createMember(piece, { distances: piece, heights: railHeights }, getMemberOutlines(posts)),
      belowRafter,
    );
  });
  return buildMembers(piece, [rafter, ...posts, ...rails], wall.thickness);
}
