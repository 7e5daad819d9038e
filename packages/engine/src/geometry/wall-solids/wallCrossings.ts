import { FIXTURE_APPEARANCES } from '@atrio/catalog';

import {
  createCenteredInterval,
  getIntervalLength,
  getValueRange,
  intersectIntervals,
  type Interval,
} from '../../foundation/math/interval';
import { TOLERANCE } from '../../foundation/math/scalar';
import { intersectSegments } from '../../foundation/math/segment';
import { getCrossProduct, getDotProduct } from '../../foundation/math/vector';
import { createWallPiece, finishParapet } from '../wall-pieces/wallPieces';
import { getWallSegment, toWallCoordinates } from '../walls/wallAxis';
import type { FloorWalls, WallGeometry } from '../walls/wallGeometry';
import type { WallBody, WallGraph } from '../walls/wallGraph';
import { getJoinIntervals } from '../walls/wallQueries';

/** A part of a wall whose top is coplanar with another wall's. The two flicker unless they have one material. */
export interface WallCrossing extends Interval {
  topMaterialId: string;
}

interface CrossingContext {
  graph: WallGraph;
  floorWalls: FloorWalls;
  /** A higher wall is a parapet. */
  roofHeight: number;
}

const CAP_MATERIAL_ID = FIXTURE_APPEARANCES.wallCap.id;
/** A 16-bit depth buffer cannot separate tops that are fewer meters apart. */
const MIN_TOP_SEPARATION = 0.02;

function hasTwoExteriorSides({ isExterior, left, right }: WallGeometry): boolean {
  return isExterior && left.some((span) => span.isExterior) && right.some((span) => span.isExterior);
}

/** Returns the joins at which a wall leaves the building, where its top overlaps the facade's. */
function getFacadeCrossings(graph: WallGraph, body: WallBody, geometry: WallGeometry): WallCrossing[] {
  if (geometry.left.length + geometry.right.length === 2) return [];
  const indoorSpans = geometry.left.concat(geometry.right).filter((span) => !span.isExterior);
  return getJoinIntervals(graph, body)
    .filter((join) =>
      indoorSpans.some((span) => getIntervalLength(intersectIntervals(span, join)) > -TOLERANCE),
    )
    .map((join) => ({ ...join, topMaterialId: CAP_MATERIAL_ID }));
}

/** Returns true if `body` has an end beyond each face of `other`. */
function passesThrough(body: WallBody, other: WallBody): boolean {
  const offsets = getValueRange(body.endpoints.map(({ point }) => toWallCoordinates(other.wall, point)[1]));
  return Math.min(-offsets.start, offsets.end) > other.halfThickness + TOLERANCE;
}

/** Of two walls that cross, the one with a cap gives both their top, or else the one that comes first. */
function findSharedTop(
  { graph, floorWalls, roofHeight }: CrossingContext,
  body: WallBody,
  other: WallBody,
): WallCrossing | undefined {
  if (Math.abs(body.wall.height - other.wall.height) >= MIN_TOP_SEPARATION) return undefined;
  const point = intersectSegments(...getWallSegment(body.wall), ...getWallSegment(other.wall));
  if (!point || !passesThrough(body, other) || !passesThrough(other, body)) return undefined;

  const [top, otherTop] = [body, other].map(({ wall }) => {
    const wallIndex = graph.walls.indexOf(wall);
    const [distance] = toWallCoordinates(wall, point);
    const piece = createWallPiece(floorWalls.walls[wallIndex], distance, 0, wall.height);
    return { wallIndex, distance, materialId: finishParapet(piece, roofHeight).topMaterialId };
  });
  const keepsTop =
    top.materialId === otherTop.materialId ||
    top.materialId === CAP_MATERIAL_ID ||
    (otherTop.materialId !== CAP_MATERIAL_ID && top.wallIndex < otherTop.wallIndex);
  if (keepsTop) return undefined;
  const overlapLength =
    (other.wall.thickness + body.wall.thickness * Math.abs(getDotProduct(body.direction, other.direction))) /
    Math.abs(getCrossProduct(body.direction, other.direction));
  return { ...createCenteredInterval(top.distance, overlapLength), topMaterialId: otherTop.materialId };
}

/** Returns the parts of the wall at `wallIndex` whose top takes the material of a wall across it. */
export function getWallCrossings(context: CrossingContext, wallIndex: number): WallCrossing[] {
  const { graph, floorWalls, roofHeight } = context;
  const body = graph.bodies[wallIndex];
  const geometry = floorWalls.walls[wallIndex];
  const isParapet = body.wall.height > roofHeight;
  if (!isParapet && !hasTwoExteriorSides(geometry)) return [];
  const sharedTops = graph.index.search(body).flatMap((other) => findSharedTop(context, body, other) ?? []);
  return isParapet ? sharedTops : sharedTops.concat(getFacadeCrossings(graph, body, geometry));
}
