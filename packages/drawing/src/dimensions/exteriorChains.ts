import {
  findMinimum,
  findWallCurve,
  flatMapInSteps,
  getDotProduct,
  getFloorGeometry,
  getLeftNormal,
  getPolygonEdges,
  getScanlineCrossings,
  getSideSign,
  getUnitVector,
  getWallOpenings,
  type Opening,
  type Point,
  type Project,
  removeCollinearPoints,
  type Segment,
  type Task,
} from '@atrio/engine';

import { type Chain, projectOnChain, TICK_TOLERANCE } from './chain';
import { stackChains } from './chainStack';
import { getJambs } from './faceChains';
import { createWallFace, getPrincipalAngle, type WallFace } from './wallFaces';

/** A side of the rectangle around the outer faces of a floor. */
export interface ExteriorSide {
  /** Its left normal points outwards. */
  baseline: Segment;
  /** From the building outwards: openings, corners and the overall length. */
  chains: Chain[];
  /** The openings whose jambs `chains` locate. */
  openings: Opening[];
}

const SIDE_ANGLES = [0, 90, 180, 270];

/** Returns the openings of the straight facades that face `outward`. The projection of any other would be too narrow. */
function getFacingOpenings(
  project: Project,
  floorId: string,
  outward: Point,
): { opening: Opening; jambs: Point[] }[] {
  return getFloorGeometry(project, floorId).walls.flatMap(({ wall, exteriorSide, direction, length }) => {
    if (!exteriorSide || findWallCurve(project, wall.id)) return [];
    const isParallel = Math.abs(getDotProduct(direction, outward)) * length <= TICK_TOLERANCE;
    const isFacing = getSideSign(exteriorSide) * getDotProduct(getLeftNormal(direction), outward) > 0;
    return (isParallel && isFacing ? getWallOpenings(project, wall.id) : []).map((opening) => ({
      opening,
      jambs: getJambs(opening, wall, exteriorSide),
    }));
  });
}

/** Returns the ends of the faces of `outline` that face the left of `direction`, without the joints inside curves. */
function getFacingCorners(outline: WallFace[], direction: Point): Point[] {
  const curvesByStart = new Map(outline.map(({ start, curve }) => [start, curve]));
  const joints = new Set(
    outline.filter(({ end, curve }) => curve && curvesByStart.get(end) === curve).map(({ end }) => end),
  );
  return outline
    .filter((face) => getDotProduct(face.direction, direction) * face.length < -TICK_TOLERANCE)
    .flatMap(({ start, end }) => [start, end])
    .filter((corner) => !joints.has(corner));
}

function* createSide(
  project: Project,
  floorId: string,
  outline: WallFace[],
  direction: Point,
): Task<ExteriorSide> {
  const outward = getLeftNormal(direction);
  const vertices = outline.map(({ start }) => start);
  const findExtreme = (axis: Point, sign: number): Point =>
    findMinimum(vertices, (vertex) => -sign * getDotProduct(vertex, axis)) ?? vertices[0];
  const ends = [findExtreme(direction, -1), findExtreme(direction, 1)];
  const overall: Chain = { points: ends, direction, origin: findExtreme(outward, 1) };

  const toSideFrame = (point: Point): Point => [
    getDotProduct(point, outward),
    getDotProduct(point, direction),
  ];
  const edges = outline.map(({ start, end }): Segment => [toSideFrame(start), toSideFrame(end)]);
  function isVisible(point: Point): boolean {
    const [depth, position] = toSideFrame(point);
    return [-TICK_TOLERANCE, TICK_TOLERANCE].some(
      // One crossing is the face that `point` lies on. A part of the building in front of it adds two.
      (shift) => getScanlineCrossings(edges, position + shift).filter((x) => x > depth).length < 2,
    );
  }

  const visibleOpenings = yield* flatMapInSteps(getFacingOpenings(project, floorId, outward), (facing) =>
    facing.jambs.every(isVisible) ? [facing] : [],
  );
  const corners = yield* flatMapInSteps(getFacingCorners(outline, direction), (corner) =>
    isVisible(corner) ? [corner] : [],
  );
  const details = [visibleOpenings.flatMap(({ jambs }) => jambs), corners].map((points) => ({
    ...overall,
    points: [...ends, ...points],
  }));
  return {
    baseline: [projectOnChain(ends[0], overall), projectOnChain(ends[1], overall)],
    chains: stackChains(details, overall),
    openings: visibleOpenings.map(({ opening }) => opening),
  };
}

/** Returns the four sides of a floor, counter-clockwise, or none for a floor without walls. */
export function* createExteriorSides(project: Project, floorId: string): Task<ExteriorSide[]> {
  const { walls, wallRegions, footprint } = getFloorGeometry(project, floorId);
  const edges = (footprint.length > 0 ? footprint : wallRegions).flatMap(({ polygon }) =>
    getPolygonEdges(removeCollinearPoints(polygon)),
  );
  if (edges.length === 0) return [];
  const outline = yield* flatMapInSteps(edges, (edge) => [createWallFace(project, floorId, edge)]);
  const principalAngle = getPrincipalAngle(walls);
  const sides: ExteriorSide[] = [];
  for (const sideAngle of SIDE_ANGLES)
    sides.push(yield* createSide(project, floorId, outline, getUnitVector(principalAngle + sideAngle)));
  return sides;
}
