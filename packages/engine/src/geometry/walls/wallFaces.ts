import { getBounds } from '../../foundation/math/bounds';
import { findMinimum, groupItems } from '../../foundation/math/collections';
import type { Point } from '../../foundation/math/point';
import { TOLERANCE } from '../../foundation/math/scalar';
import { getDistance } from '../../foundation/math/vector';
import type { WallSide } from './wallAxis';
import type { WallBody, WallGraph } from './wallGraph';

/** The part of a wall face between two distances from the wall's start. */
export interface FaceContact {
  body: WallBody;
  side: WallSide;
  start: number;
  end: number;
  edgeIndex: number;
}

const CONTACT_TOLERANCE = 2 * TOLERANCE;
const CORNER_INSET = 1.5 * TOLERANCE;

/** For a ring with at most this many edges, one index search is faster than a search for each edge. */
const MAX_EDGES_PER_SEARCH = 12;

function findFaceContact(
  body: WallBody,
  edgeStart: Point,
  edgeEnd: Point,
  edgeIndex: number,
): FaceContact | null {
  const { wall, direction } = body;
  const dx = direction[0];
  const dy = direction[1];
  const edgeX = edgeEnd[0] - edgeStart[0];
  const edgeY = edgeEnd[1] - edgeStart[1];
  const run = edgeX * dx + edgeY * dy;
  if (run < CONTACT_TOLERANCE && run > -CONTACT_TOLERANCE) return null;

  const startX = edgeStart[0] - wall.x1;
  const startY = edgeStart[1] - wall.y1;
  const startDistance = startX * dx + startY * dy;
  const isLeft = run > 0;
  const start = Math.max(isLeft ? startDistance : startDistance + run, 0);
  const end = Math.min(isLeft ? startDistance + run : startDistance, body.length);
  if (end - start < CONTACT_TOLERANCE) return null;

  const slope = (edgeY * dx - edgeX * dy) / run;
  const faceGap = startY * dx - startX * dy - (isLeft ? body.halfThickness : -body.halfThickness);
  const isOnFace =
    Math.abs(faceGap + slope * (start - startDistance)) < CONTACT_TOLERANCE &&
    Math.abs(faceGap + slope * (end - startDistance)) < CONTACT_TOLERANCE;
  return isOnFace ? { body, side: isLeft ? 'left' : 'right', start, end, edgeIndex } : null;
}

/** Returns the wall faces that lie along the edges of a room's `ring`. The room is to the left of each edge. */
export function findFaceContacts({ index }: WallGraph, ring: Point[]): FaceContact[] {
  const contacts: FaceContact[] = [];
  const ringBodies = ring.length <= MAX_EDGES_PER_SEARCH ? index.search(getBounds(ring)) : null;
  ring.forEach((start, edgeIndex) => {
    const end = ring[(edgeIndex + 1) % ring.length];
    // The walls that meet at a corner of the room reach its edges by TOLERANCE, which is too little for a contact.
    const insetRatio = CORNER_INSET / getDistance(start, end);
    const insetX = Math.abs(end[0] - start[0]) * insetRatio;
    const insetY = Math.abs(end[1] - start[1]) * insetRatio;
    const minX = Math.min(start[0], end[0]) + insetX;
    const minY = Math.min(start[1], end[1]) + insetY;
    const maxX = Math.max(start[0], end[0]) - insetX;
    const maxY = Math.max(start[1], end[1]) - insetY;
    const bodies = ringBodies ?? index.search({ minX, minY, maxX, maxY });
    for (let bodyIndex = 0; bodyIndex < bodies.length; bodyIndex++) {
      const body = bodies[bodyIndex];
      if (body.minX > maxX || body.maxX < minX || body.minY > maxY || body.maxY < minY) continue;
      const contact = findFaceContact(body, start, end, edgeIndex);
      if (contact) contacts.push(contact);
    }
  });
  return contacts;
}

/** Returns the wall along most of each edge of a room's `ring`, or undefined where the edge is the end of a wall. */
export function findEdgeWalls(graph: WallGraph, ring: Point[]): (WallBody | undefined)[] {
  const contacts = groupItems(findFaceContacts(graph, ring), ({ edgeIndex }) => edgeIndex);
  return ring.map(
    (_, index) => findMinimum(contacts.get(index) ?? [], ({ start, end }) => start - end)?.body,
  );
}
