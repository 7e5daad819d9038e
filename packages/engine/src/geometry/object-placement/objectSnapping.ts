import { findCatalogItem } from '@atrio/catalog';

import { expandBounds, getBounds } from '../../foundation/math/bounds';
import { findMinimum } from '../../foundation/math/collections';
import { doIntervalsOverlap, type Interval } from '../../foundation/math/interval';
import type { Point } from '../../foundation/math/point';
import { normalizeDegrees, roundCoordinate, TOLERANCE } from '../../foundation/math/scalar';
import {
  getDistance,
  getDotProduct,
  getUnitVector,
  getVectorAngle,
  roundPoint,
} from '../../foundation/math/vector';
import { getFloorEntities } from '../../model/queries/entities';
import type { Project } from '../../model/schemas/projectSchema';
import { getObjectOutline, getObjectSize, type ObjectPose } from '../objects/objectGeometry';
import { getWallPoint, toWallCoordinates } from '../walls/wallAxis';
import { getFloorWallGraph, type WallBody } from '../walls/wallGraph';
import { getOutlineBetween } from '../walls/wallOutline';
import type { ObjectDraft } from './objectSupport';

export interface WallSnap {
  wallId: string;
  pose: ObjectPose;
}

type SnappedObject = ObjectDraft & { id?: string };

/** An object's position relative to one face of a wall. */
interface FaceContact {
  body: WallBody;
  /** Position of the object's center along the wall. */
  distance: number;
  /** 1 for the left face and -1 for the right one. */
  sideSign: number;
  rotation: number;
  /** Distance from the face to the object's back at `rotation`. */
  gap: number;
}

/** Neighbors have a shorter snap distance than walls, so that a small gap remains possible. */
const NEIGHBOR_TOLERANCE_RATIO = 0.5;

export function areRotationsEqual(a: number, b: number): boolean {
  return getDotProduct(getUnitVector(a), getUnitVector(b)) > 1 - TOLERANCE;
}

function getFaceContact(body: WallBody, object: ObjectDraft): FaceContact {
  const [distance, leftOffset] = toWallCoordinates(body.wall, [object.x, object.y]);
  const sideSign = leftOffset < 0 ? -1 : 1;
  return {
    body,
    distance,
    sideSign,
    rotation: roundCoordinate(normalizeDegrees(getVectorAngle(body.direction) + (sideSign > 0 ? 180 : 0))),
    gap: Math.abs(leftOffset) - body.halfThickness - getObjectSize(object).depth / 2,
  };
}

function getHeightRange(object: ObjectDraft): Interval {
  return { start: object.z, end: object.z + getObjectSize(object).height };
}

function getNeighborOutlines(project: Project, object: SnappedObject, reach: number): Point[][] {
  const heightRange = getHeightRange(object);
  return getFloorEntities(project.objects, object.floorId)
    .filter(
      (other) =>
        other.id !== object.id &&
        findCatalogItem(other.catalogId)?.snapsToWall &&
        getDistance([other.x, other.y], [object.x, object.y]) < reach + getObjectSize(other).width &&
        doIntervalsOverlap(getHeightRange(other), heightRange),
    )
    .map(getObjectOutline);
}

/** For each outline beside the object: the slide along the wall that makes them touch, and the gap that it closes. */
function getSideStops(
  { body, distance, sideSign }: FaceContact,
  object: ObjectDraft,
  outlines: Point[][],
): { slide: number; gap: number }[] {
  const { width, depth } = getObjectSize(object);
  const depthRange = { start: body.halfThickness + TOLERANCE, end: body.halfThickness + depth };
  return outlines.flatMap((outline) => {
    const { minX, maxX, minY, maxY } = getBounds(outline.map((point) => toWallCoordinates(body.wall, point)));
    const outlineRange = sideSign > 0 ? { start: minY, end: maxY } : { start: -maxY, end: -minY };
    if (!doIntervalsOverlap(outlineRange, depthRange)) return [];
    const isAhead = minX + maxX > 2 * distance;
    const gap = (isAhead ? minX - distance : distance - maxX) - width / 2;
    return { slide: isAhead ? gap : -gap, gap };
  });
}

/**
 * Returns the pose that puts the back of `object` against a wall within `tolerance` meters, and its side against a
 * corner or a neighbor. Returns null if no wall is near or the item does not snap to walls.
 */
export function snapObjectToWall(
  project: Project,
  object: SnappedObject,
  tolerance: number,
): WallSnap | null {
  if (!findCatalogItem(object.catalogId)?.snapsToWall) return null;
  const { width, depth } = getObjectSize(object);
  const reach = Math.max(width, depth) / 2 + tolerance;
  const bodies = getFloorWallGraph(project, object.floorId).index.search(
    expandBounds(getBounds([[object.x, object.y]]), reach),
  );
  const contacts = bodies
    .map((body) => getFaceContact(body, object))
    .filter(({ body, distance, gap }) => gap <= tolerance && distance >= 0 && distance <= body.length);
  // In a corner the object stays on the wall that it already faces away from.
  const contact = findMinimum(contacts, ({ gap, rotation }) =>
    areRotationsEqual(rotation, object.rotation) ? gap - depth / 2 : gap,
  );
  if (!contact) return null;

  const { body, distance, sideSign, rotation } = contact;
  const wallOutlines = bodies
    .filter((other) => other !== body)
    .map(({ endpoints }) => getOutlineBetween(endpoints));
  const wallStops = getSideStops(contact, object, wallOutlines).filter(({ gap }) => gap > -width);
  const neighborStops = getSideStops(contact, object, getNeighborOutlines(project, object, reach));
  const stop =
    findMinimum(wallStops, ({ gap }) => gap, 0) ??
    findMinimum(
      [...wallStops, ...neighborStops],
      ({ gap }) => Math.abs(gap),
      Math.min(tolerance, width) * NEIGHBOR_TOLERANCE_RATIO,
    );
  const [x, y] = roundPoint(
    getWallPoint(body.wall, distance + (stop?.slide ?? 0), sideSign * (body.halfThickness + depth / 2)),
  );
  return { wallId: body.wall.id, pose: { x, y, rotation } };
}
