import {
  type Face,
  getDotProduct,
  getFaceNormal,
  getPolygonArea,
  getSignedArea,
  groupItems,
  type Point,
  type Point3,
  type Segment,
  type Shape,
  type Solid,
  subtractShapes,
  subtractVectors,
  TOLERANCE,
  toPlanPoint,
} from '@atrio/engine';

import { interpolateViewPoint, toViewPoint, type CutPlane } from './viewPlane';

interface SolidCut {
  shapes: Shape[];
  /** The cut through surfaces that enclose no volume, such as ceilings. */
  openPaths: Point[][];
}

/** Ends of two segments join if they are equal when multiplied by this factor and rounded. */
const POINT_KEY_FACTOR = 1e6;

/** Returns the segments along which `plane` cuts `face`. The solid lies to the left of each. */
function cutFace(face: Face, { right, depth }: CutPlane): Segment[] {
  const isNear = (vertex: Point3): boolean => vertex[1] * right[0] - vertex[0] * right[1] < depth;
  const crossings: Point[] = [];
  for (const ring of face.holes ? [face.vertices, ...face.holes] : [face.vertices]) {
    for (let index = 0, start = ring[ring.length - 1]; index < ring.length; start = ring[index++]) {
      if (isNear(start) === isNear(ring[index])) continue;
      // Both faces of an edge interpolate from its near end, so they get the same point.
      const [near, far] = [start, ring[index]]
        .map((vertex) => toViewPoint(vertex, right))
        .sort((a, b) => a[2] - b[2]);
      crossings.push(toPlanPoint(interpolateViewPoint(near, far, (depth - near[2]) / (far[2] - near[2]))));
    }
  }
  if (crossings.length === 0) return [];
  const normal = toViewPoint(getFaceNormal(face), right);
  const direction: Point = [-normal[1], normal[0]];
  crossings.sort((a, b) => getDotProduct(a, direction) - getDotProduct(b, direction));
  return crossings.flatMap((start, index): Segment[] =>
    index % 2 === 0 ? [[start, crossings[index + 1]]] : [],
  );
}

function getPointKey(point: Point): string {
  return `${Math.round(point[0] * POINT_KEY_FACTOR)} ${Math.round(point[1] * POINT_KEY_FACTOR)}`;
}

/** Joins `segments` end to start. A closed path repeats its first point. */
function joinSegments(segments: Segment[]): Point[][] {
  const unusedByStart = groupItems(segments, (segment) => getPointKey(segment[0]));
  const takeSegment = (start: Point): Segment | undefined => unusedByStart.get(getPointKey(start))?.pop();
  const endKeys = new Set(segments.map((segment) => getPointKey(segment[1])));
  const starts = segments.map((segment) => segment[0]);
  const openStarts = starts.filter((start) => !endKeys.has(getPointKey(start)));
  return openStarts.concat(starts).flatMap((start) => {
    const path = [start];
    for (let next = takeSegment(start); next; next = takeSegment(next[1])) path.push(next[1]);
    return path.length > 1 ? [path] : [];
  });
}

/** Models omit the faces that rest on or against something, so a path whose ends are level or plumb is closed too. */
function enclosesArea(path: Point[]): boolean {
  const gap = subtractVectors(path[0], path[path.length - 1]);
  return Math.min(...gap.map(Math.abs)) < TOLERANCE && getPolygonArea(path) > TOLERANCE ** 2;
}

/** Returns the intersection of `solid` and `plane`, in the coordinates of the drawing. */
export function cutSolid(solid: Solid, plane: CutPlane): SolidCut {
  const outlines: Point[][] = [];
  const holes: Point[][] = [];
  const openPaths: Point[][] = [];
  for (const path of joinSegments(solid.faces.flatMap((face) => cutFace(face, plane)))) {
    if (!enclosesArea(path)) openPaths.push(path);
    else if (getSignedArea(path) > 0) outlines.push(path);
    else holes.push(path);
  }
  return { shapes: holes.length > 0 ? subtractShapes(outlines, holes) : outlines, openPaths };
}
