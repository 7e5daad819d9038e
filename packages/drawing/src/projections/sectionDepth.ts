import {
  areParallel,
  type Bounds,
  findMinimum,
  getDotProduct,
  getIntervalLength,
  getLeftNormal,
  getObjectOutline,
  getStairGeometry,
  getValueRange,
  getWallDirection,
  getWallOpenings,
  getWallPoint,
  getWallStart,
  type Interval,
  isArchitecturePiece,
  type Point,
  type Project,
} from '@atrio/engine';

/** A range of depths, and the change in cost of a section inside it. */
type CostRange = Interval & { cost: number };

/** Odd, so that one candidate is central. */
const CANDIDATE_COUNT = 49;
/** `offCenter` applies to an offset of the building's depth, and `cutWidth` to a cut across its whole width. */
const COSTS = {
  alongWall: 100,
  offCenter: 10,
  removedTread: 0.5,
  cutTread: -1,
  cutOpening: -1,
  cutWidth: -20,
};
/** Distance in meters that a section keeps from a parallel wall, and from the sides of what it cuts. */
const CLEARANCE = 0.15;
/** Moves the plane off the round coordinates at which vertices lie. */
export const VERTEX_OFFSET = 0.0037;

function getCostRanges(project: Project, right: Point, buildingWidth: number): CostRange[] {
  const getExtent = (points: Point[], axis: Point): Interval =>
    getValueRange(points.map((point) => getDotProduct(point, axis)));
  function createRange(points: Point[], margin: number, cost: number): CostRange {
    const { start, end } = getExtent(points, getLeftNormal(right));
    return { start: start - margin, end: end + margin, cost };
  }

  const wallRanges = project.walls.flatMap((wall) => {
    if (areParallel(getWallDirection(wall), right)) {
      return createRange([getWallStart(wall)], wall.thickness / 2 + CLEARANCE, COSTS.alongWall);
    }
    return getWallOpenings(project, wall.id).map(({ offset, width }) =>
      createRange(
        [getWallPoint(wall, offset), getWallPoint(wall, offset + width)],
        -CLEARANCE,
        COSTS.cutOpening,
      ),
    );
  });
  const treadRanges = project.stairs
    .flatMap((stair) => getStairGeometry(project, stair).treads)
    .map(({ polygon }) => createRange(polygon, -CLEARANCE, COSTS.cutTread))
    .flatMap((range) => [range, { start: range.end, end: Infinity, cost: COSTS.removedTread }]);
  const bodyRanges = project.rooms
    .map((room) => room.polygon)
    .concat(project.objects.filter(isArchitecturePiece).map(getObjectOutline))
    .map((outline) => {
      const widthRatio = getIntervalLength(getExtent(outline, right)) / buildingWidth;
      return createRange(outline, -CLEARANCE, COSTS.cutWidth * widthRatio);
    });
  return [...wallRanges, ...treadRanges, ...bodyRanges];
}

/**
 * Returns the depth of the most informative section: central, along a stair and through openings.
 * `bounds` hold the building, with x along `right` and y along the viewing direction.
 */
export function findSectionDepth(project: Project, right: Point, { minX, minY, maxX, maxY }: Bounds): number {
  const spacing = (maxY - minY) / CANDIDATE_COUNT;
  const firstDepth = minY + spacing / 2;
  const candidates = Array.from({ length: CANDIDATE_COUNT }, (_, index) => ({
    depth: firstDepth + index * spacing,
    cost: COSTS.offCenter * Math.abs((index + 0.5) / CANDIDATE_COUNT - 0.5),
  }));
  const countCandidatesBefore = (depth: number): number =>
    Math.max(Math.ceil((depth - firstDepth) / spacing), 0);
  for (const { start, end, cost } of getCostRanges(project, right, maxX - minX)) {
    candidates
      .slice(countCandidatesBefore(start), countCandidatesBefore(end))
      .forEach((candidate) => (candidate.cost += cost));
  }
  return (findMinimum(candidates, ({ cost }) => cost) ?? candidates[0]).depth + VERTEX_OFFSET;
}
