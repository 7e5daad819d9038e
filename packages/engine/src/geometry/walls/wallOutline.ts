import type { Point } from '../../foundation/math/point';
import { getOppositeEndpoint, hasVolume, type EndCut, type Endpoint, type WallBody } from './wallGraph';

const STRAIGHT_CUT_TOLERANCE = 1e-6;

/** Returns true if `cut` has a corner on the wall's center line. */
export function hasCenterVertex(cut: EndCut): boolean {
  return Math.abs(cut.left + cut.right - 2 * cut.center) > STRAIGHT_CUT_TOLERANCE;
}

function getCutPoint({ point, direction }: Endpoint, distance: number, leftOffset: number): Point {
  return [
    point[0] + direction[0] * distance - direction[1] * leftOffset,
    point[1] + direction[1] * distance + direction[0] * leftOffset,
  ];
}

/** Returns the counter-clockwise polygon between the cuts of two `endpoints` that face each other. */
export function getOutlineBetween(endpoints: Endpoint[]): Point[] {
  const outline: Point[] = [];
  endpoints.forEach((endpoint) => {
    const { halfThickness } = endpoint.body;
    outline.push(getCutPoint(endpoint, endpoint.left, halfThickness));
    if (hasCenterVertex(endpoint)) outline.push(getCutPoint(endpoint, endpoint.center, 0));
    outline.push(getCutPoint(endpoint, endpoint.right, -halfThickness));
  });
  return outline;
}

/** Returns outlines that cover `bodies`, with a single one for each chain of collinear walls. */
export function getMergedOutlines(bodies: WallBody[]): Point[][] {
  const visitedBodies = new Set<WallBody>();
  const outlines: Point[][] = [];
  bodies.filter(hasVolume).forEach((body) => {
    const first = body.endpoints.find((endpoint) => !endpoint.continuation);
    if (!first || visitedBodies.has(body)) return;
    let last = getOppositeEndpoint(first);
    while (last.continuation) last = getOppositeEndpoint(last.continuation);
    visitedBodies.add(last.body);
    outlines.push(getOutlineBetween([first, last]));
  });
  return outlines;
}
