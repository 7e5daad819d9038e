import {
  findMinimum,
  findWallAt,
  findWallCurve,
  getBounds,
  getClippedOpeningSize,
  getDirection,
  getDistance,
  getDotProduct,
  getFloorGeometry,
  getLeftNormal,
  getPolygonEdges,
  getVectorAngle,
  getWallOpenings,
  getWallPoint,
  groupItems,
  MIN_WALL_THICKNESS,
  normalizeDegrees,
  offsetPoint,
  type Point,
  type Project,
  rotatePoint,
  type Segment,
  subtractVectors,
  sumBy,
  type WallGeometry,
} from '@atrio/engine';

import type { DimensionPrimitive } from '../primitives/primitive';
import { fitDimension } from './fitDimension';
import type { SymbolOptions } from './planOptions';
import { getPartitionDistances } from './wallDimensions';

// Distances between the building and its chains are multiples of `textSize`.
const FIRST_CHAIN_GAP = 2.5;
const CHAIN_SPACING = 2.2;
/** A face belongs to a side of the building if their normals have at least this dot product. */
const MIN_FACING_COSINE = 0.7;
const SIDE_ANGLES = [0, 90, 180, 270];

/** Returns the angle in [0°, 90°) that the greatest length of `walls` is parallel or perpendicular to. */
export function getPrincipalAngle(walls: WallGeometry[]): number {
  const getAngle = (wall: WallGeometry): number => normalizeDegrees(getVectorAngle(wall.direction)) % 90;
  const groups = [...groupItems(walls, (wall) => Math.round(getAngle(wall)) % 90).values()];
  const longestGroup = findMinimum(groups, (group) => -sumBy(group, (wall) => wall.length));
  return longestGroup ? getAngle(longestGroup[0]) : 0;
}

/** Returns the jambs and the partition axes of the facades that face `outward`. */
function getFacadePoints(
  project: Project,
  walls: WallGeometry[],
  outward: Point,
): { jambs: Point[]; partitions: Point[] } {
  const facades = walls.filter(({ exteriorSide, direction }) => {
    const leftCosine = getDotProduct(getLeftNormal(direction), outward);
    return exteriorSide && (exteriorSide === 'left' ? leftCosine : -leftCosine) > MIN_FACING_COSINE;
  });
  return {
    jambs: facades.flatMap(({ wall }) =>
      getWallOpenings(project, wall.id).flatMap((opening) => {
        const { width } = getClippedOpeningSize(opening, wall);
        return width > 0
          ? [getWallPoint(wall, opening.offset), getWallPoint(wall, opening.offset + width)]
          : [];
      }),
    ),
    partitions: facades.flatMap((facade) =>
      getPartitionDistances(facade).map((distance) => getWallPoint(facade.wall, distance)),
    ),
  };
}

/** Joins sorted collinear `points`. A link that is too short for its text merges with a neighbor, so the chain adds up. */
export function createChain(points: Point[], offset: number, options: SymbolOptions): DimensionPrimitive[] {
  const chain: DimensionPrimitive[] = [];
  for (const end of points) {
    const link = fitDimension({ start: chain.at(-1)?.end ?? points[0], end, offset }, options);
    if (link) chain.push(link);
  }
  const lastStart = chain.pop()?.start;
  const lastLink =
    lastStart && fitDimension({ start: lastStart, end: points[points.length - 1], offset }, options);
  return lastLink ? [...chain, lastLink] : chain;
}

function getOutlineEdges(project: Project, floorId: string): Segment[] {
  const { wallRegions, footprint } = getFloorGeometry(project, floorId);
  return (footprint.length > 0 ? footprint : wallRegions).flatMap((region) =>
    getPolygonEdges(region.polygon),
  );
}

/** Returns the sides of the rectangle around a floor's outer faces. The left normal of each points outwards. */
export function getChainBaselines(project: Project, floorId: string): Segment[] {
  const vertices = getOutlineEdges(project, floorId).map(([start]) => start);
  if (vertices.length === 0) return [];
  const principalAngle = getPrincipalAngle(getFloorGeometry(project, floorId).walls);
  return SIDE_ANGLES.map((sideAngle) => {
    const angle = principalAngle + sideAngle;
    const { minX, maxX, maxY } = getBounds(vertices.map((vertex) => rotatePoint(vertex, -angle)));
    return [rotatePoint([minX, maxY], angle), rotatePoint([maxX, maxY], angle)];
  });
}

/** Returns true for a vertex of the outline between the two ends of a curved wall. */
function isInsideCurve(project: Project, floorId: string, vertex: Point): boolean {
  const wall = findWallAt(project, floorId, vertex, MIN_WALL_THICKNESS);
  const arc = wall && findWallCurve(project, wall.id)?.arc;
  if (!wall || !arc) return false;
  return [arc.start, arc.end].every((end) => getDistance(end, vertex) > wall.thickness);
}

function drawSideChains(
  project: Project,
  floorId: string,
  baseline: Segment,
  clearance: number,
  options: SymbolOptions,
): DimensionPrimitive[] {
  const direction = getDirection(...baseline);
  const outward = getLeftNormal(direction);
  const sortPoints = (points: Point[]): Point[] =>
    points.sort((a, b) => getDotProduct(a, direction) - getDotProduct(b, direction));
  // A counter-clockwise edge faces `outward` when it runs against `direction`.
  const corners = getOutlineEdges(project, floorId)
    .filter(([start, end]) => getDotProduct(getDirection(end, start), direction) > MIN_FACING_COSINE)
    .flat()
    .filter((corner) => !isInsideCurve(project, floorId, corner));
  const { jambs, partitions } = getFacadePoints(project, getFloorGeometry(project, floorId).walls, outward);

  const chains: DimensionPrimitive[][] = [];
  const pointGroups = [jambs, [...corners, ...partitions], []];
  pointGroups.forEach((innerPoints, index) => {
    const points = sortPoints([...baseline, ...innerPoints]).map((point) =>
      offsetPoint(point, outward, getDotProduct(subtractVectors(baseline[0], point), outward)),
    );
    const chain = createChain(
      points,
      clearance + (FIRST_CHAIN_GAP + chains.length * CHAIN_SPACING) * options.textSize,
      options,
    );
    const isOverall = index === pointGroups.length - 1;
    if (isOverall || chain.length > 1) chains.push(chain);
  });
  return chains.flat();
}

/**
 * Returns up to three chains on each side of the building's outer faces: openings, walls and overall.
 * `clearances` move them outwards, in meters and in the order of `getChainBaselines`.
 */
export function drawExteriorDimensions(
  project: Project,
  floorId: string,
  options: SymbolOptions,
  clearances: number[] = [],
): DimensionPrimitive[] {
  return getChainBaselines(project, floorId).flatMap((baseline, index) =>
    drawSideChains(project, floorId, baseline, clearances[index] ?? 0, options),
  );
}
