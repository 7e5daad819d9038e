import {
  areParallel,
  divideInterval,
  findEntity,
  findMinimum,
  getDotProduct,
  getLeftNormal,
  getOpeningOutline,
  getStairGeometry,
  getValueRange,
  getWallDirection,
  getWallEnd,
  getWallStart,
  type Interval,
  isInInterval,
  type Point,
  type Project,
  sumBy,
} from '@atrio/engine';

/** A range of depths, and the change in cost of a section inside it. */
type CostRange = Interval & { cost: number };

const CANDIDATE_COUNT = 48;
const COSTS = { alongWall: 100, stairTread: -1, opening: -1, offCenter: 10 };
/** Distance in meters that a section keeps from a parallel wall, and from the sides of an opening or a tread. */
const CLEARANCE = 0.15;
/** Moves the plane off the round coordinates at which vertices lie. */
const VERTEX_OFFSET = 0.0037;

function getCostRanges(project: Project, right: Point): CostRange[] {
  const forward = getLeftNormal(right);
  function createRange(points: Point[], margin: number, cost: number): CostRange {
    const { start, end } = getValueRange(points.map((point) => getDotProduct(point, forward)));
    return { start: start - margin, end: end + margin, cost };
  }

  const wallRanges = project.walls
    .filter((wall) => areParallel(getWallDirection(wall), right))
    .map((wall) =>
      createRange([getWallStart(wall), getWallEnd(wall)], wall.thickness / 2 + CLEARANCE, COSTS.alongWall),
    );
  const treadRanges = project.stairs
    .flatMap((stair) => getStairGeometry(project, stair).treads)
    .map(({ polygon }) => createRange(polygon, -CLEARANCE, COSTS.stairTread));
  const openingRanges = project.openings.flatMap((opening) => {
    const wall = findEntity(project, 'walls', opening.wallId);
    return wall ? createRange(getOpeningOutline(opening, wall), -CLEARANCE, COSTS.opening) : [];
  });
  return [...wallRanges, ...treadRanges, ...openingRanges];
}

/** Returns the depth within `span` of the most informative section: central, along a stair and through openings. */
export function findSectionDepth(project: Project, right: Point, span: Interval): number {
  const ranges = getCostRanges(project, right);
  const length = span.end - span.start;
  const center = span.start + length / 2;
  const getCost = (depth: number): number =>
    (COSTS.offCenter * Math.abs(depth - center)) / length +
    sumBy(ranges, (range) => (isInInterval(depth, range) ? range.cost : 0));
  return (findMinimum(divideInterval(span, length / CANDIDATE_COUNT), getCost) ?? center) + VERTEX_OFFSET;
}
