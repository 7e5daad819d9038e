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
import { getCornerSide } from '../objects/cornerSide';
import { getObjectOutline, getObjectSize, isServicePoint, type ObjectPose } from '../objects/objectGeometry';
import { getWallPoint, toWallCoordinates } from '../walls/wallAxis';
import { getFloorWallGraph, type WallBody } from '../walls/wallGraph';
import { getOutlineBetween } from '../walls/wallOutline';
import type { ObjectDraft } from './objectSupport';

export interface WallSnap {
  wallId: string;
  pose: ObjectPose;
}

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

function getNeighborOutlines(project: Project, object: ObjectDraft, reach: number): Point[][] {
  const heightRange = getHeightRange(object);
  return getFloorEntities(project.objects, object.floorId)
    .filter(
      (other) =>
        other.id !== object.id &&
        isServicePoint(other) === isServicePoint(object) &&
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

/** Returns true if the wall of one of `contacts` is on the side of a corner item that belongs against a wall. */
function fillsCorner(object: ObjectDraft, contact: FaceContact, contacts: FaceContact[]): boolean {
  const cornerSide = contacts.length > 1 ? getCornerSide(object) : 0;
  return (
    cornerSide !== 0 &&
    contacts.some(({ rotation }) => areRotationsEqual(rotation, contact.rotation - 90 * cornerSide))
  );
}

function getSnapReach(object: ObjectDraft, tolerance: number): number {
  const { width, depth } = getObjectSize(object);
  return Math.max(width, depth) / 2 + tolerance;
}

function searchBodies(project: Project, object: ObjectDraft, tolerance: number): WallBody[] {
  const bounds = expandBounds(getBounds([[object.x, object.y]]), getSnapReach(object, tolerance));
  return getFloorWallGraph(project, object.floorId).index.search(bounds);
}

/** Returns the faces of `bodies` within `tolerance` meters of the back of `object`, the most suitable first. */
function getRankedContacts(bodies: WallBody[], object: ObjectDraft, tolerance: number): FaceContact[] {
  const { depth } = getObjectSize(object);
  const contacts = bodies
    .map((body) => getFaceContact(body, object))
    .filter(({ body, distance, gap }) => gap <= tolerance && distance >= 0 && distance <= body.length);
  const getCost = (contact: FaceContact): number => {
    if (fillsCorner(object, contact, contacts)) return contact.gap - 2 * (depth + tolerance);
    // In a corner, any other object stays on the wall that it already faces away from.
    return areRotationsEqual(contact.rotation, object.rotation) ? contact.gap - depth / 2 : contact.gap;
  };
  return [...contacts].sort((a, b) => getCost(a) - getCost(b));
}

function getContactPose(
  { body, distance, sideSign, rotation }: FaceContact,
  object: ObjectDraft,
): ObjectPose {
  const leftOffset = sideSign * (body.halfThickness + getObjectSize(object).depth / 2);
  const [x, y] = roundPoint(getWallPoint(body.wall, distance, leftOffset));
  return { x, y, rotation };
}

/** Returns the poses that put the back of `object` against each wall within `tolerance` meters, the nearest first. */
export function getWallPoses(project: Project, object: ObjectDraft, tolerance: number): ObjectPose[] {
  const contacts = getRankedContacts(searchBodies(project, object, tolerance), object, tolerance);
  return contacts.map((contact) => getContactPose(contact, object));
}

/**
 * Returns the pose that puts the back of `object` against a wall within `tolerance` meters, and its side against a
 * corner or a neighbor. Returns null if no wall is near or the item does not snap to walls.
 */
export function snapObjectToWall(project: Project, object: ObjectDraft, tolerance: number): WallSnap | null {
  if (!findCatalogItem(object.catalogId)?.snapsToWall) return null;
  const bodies = searchBodies(project, object, tolerance);
  const [contact] = getRankedContacts(bodies, object, tolerance);
  if (!contact) return null;

  const { width } = getObjectSize(object);
  const wallOutlines = bodies
    .filter((other) => other !== contact.body)
    .map(({ endpoints }) => getOutlineBetween(endpoints));
  const wallStops = getSideStops(contact, object, wallOutlines).filter(({ gap }) => gap > -width);
  const neighborOutlines = getNeighborOutlines(project, object, getSnapReach(object, tolerance));
  const stop =
    findMinimum(wallStops, ({ gap }) => gap, 0) ??
    findMinimum(
      [...wallStops, ...getSideStops(contact, object, neighborOutlines)],
      ({ gap }) => Math.abs(gap),
      Math.min(tolerance, width) * NEIGHBOR_TOLERANCE_RATIO,
    );
  const pose = getContactPose({ ...contact, distance: contact.distance + (stop?.slide ?? 0) }, object);
  return { wallId: contact.body.wall.id, pose };
}
