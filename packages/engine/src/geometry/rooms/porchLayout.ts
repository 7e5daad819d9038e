import type { Point } from '../../foundation/math/point';
import { createRectangle, getPolygonEdges } from '../../foundation/math/polygon';
import { offsetRingEdges } from '../../foundation/math/ringOffset';
import { TOLERANCE } from '../../foundation/math/scalar';
import type { Segment } from '../../foundation/math/segment';
import { getDirection, getDistance, getVectorAngle, interpolatePoint } from '../../foundation/math/vector';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';
import { findEdgeWalls } from '../walls/wallFaces';
import { getFloorWallGraph } from '../walls/wallGraph';

interface PorchLayout {
  posts: { center: Point; outline: Point[] }[];
  beamAxes: Segment[];
}

export const POST_WIDTH = 0.14;
/** Distance from the edge of the floor to the axis of a beam. */
const FRAME_INSET = 0.1;
const MAX_POST_SPACING = 4;

/** Returns evenly spaced points along `axis`, including both ends. An odd bay count leaves the middle open. */
function getPostCenters(axis: Segment): Point[] {
  const minBayCount = Math.ceil(getDistance(...axis) / MAX_POST_SPACING - TOLERANCE);
  const bayCount = minBayCount % 2 === 0 ? minBayCount + 1 : minBayCount;
  return Array.from({ length: bayCount + 1 }, (_, index) => interpolatePoint(...axis, index / bayCount));
}

/** Returns the plan positions of the posts and beams along the sides of `porch` that have no wall. */
export function getPorchLayout(project: Project, porch: Room): PorchLayout {
  const walls = findEdgeWalls(getFloorWallGraph(project, porch.floorId), porch.polygon);
  const axes = getPolygonEdges(offsetRingEdges(porch.polygon, (index) => (walls[index] ? 0 : -FRAME_INSET)));
  const posts = axes.flatMap((axis, index) => {
    if (walls[index]) return [];
    const angle = getVectorAngle(getDirection(...axis));
    // The end of an axis rests on a wall, or on the first post of the next axis.
    return getPostCenters(axis)
      .slice(walls.at(index - 1) ? 1 : 0, -1)
      .map((center) => ({ center, outline: createRectangle(center, POST_WIDTH, POST_WIDTH, angle) }));
  });
  return {
    posts,
    beamAxes: axes.filter((axis, index) => !walls[index] && getDistance(...axis) > POST_WIDTH),
  };
}
