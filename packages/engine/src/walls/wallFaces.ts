import { getBounds } from '../math/bounds';
import type { Point } from '../math/point';
import { TOLERANCE } from '../math/scalar';
import type { WallSide } from './wallAxis';
import type { WallBody, WallGraph } from './wallGraph';

/** The part of a wall face between two distances from the wall's start. */
export interface FaceContact {
  body: WallBody;
  side: WallSide;
  start: number;
  end: number;
}

const CONTACT_TOLERANCE = 2 * TOLERANCE;

/** Returns the wall faces that lie along a room edge. The room is to the left of `edgeStart` → `edgeEnd`. */
export function findFaceContacts(graph: WallGraph, edgeStart: Point, edgeEnd: Point): FaceContact[] {
  const contacts: FaceContact[] = [];
  graph.index.search(getBounds([edgeStart, edgeEnd])).forEach((body) => {
    const { wall, direction } = body;
    const dx = direction[0];
    const dy = direction[1];
    const startX = edgeStart[0] - wall.x1;
    const startY = edgeStart[1] - wall.y1;
    const endX = edgeEnd[0] - wall.x1;
    const endY = edgeEnd[1] - wall.y1;
    const startDistance = startX * dx + startY * dy;
    const endDistance = endX * dx + endY * dy;
    const isLeft = endDistance > startDistance;
    const start = Math.max(isLeft ? startDistance : endDistance, 0);
    const end = Math.min(isLeft ? endDistance : startDistance, body.length);
    if (end - start < CONTACT_TOLERANCE) return;

    const startOffset = startY * dx - startX * dy;
    const slope = (endY * dx - endX * dy - startOffset) / (endDistance - startDistance);
    const faceGap = startOffset - (isLeft ? body.halfThickness : -body.halfThickness);
    const isOnFace =
      Math.abs(faceGap + slope * (start - startDistance)) < CONTACT_TOLERANCE &&
      Math.abs(faceGap + slope * (end - startDistance)) < CONTACT_TOLERANCE;
    if (isOnFace) contacts.push({ body, side: isLeft ? 'left' : 'right', start, end });
  });
  return contacts;
}
