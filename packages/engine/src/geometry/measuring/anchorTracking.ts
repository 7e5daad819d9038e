import { findMinimum } from '../../foundation/math/collections';
import type { Point } from '../../foundation/math/point';
import { getProjectionRatio, intersectLines } from '../../foundation/math/segment';
import {
  areParallel,
  getCrossProduct,
  getDistance,
  getDotProduct,
  getLeftNormal,
  interpolatePoint,
} from '../../foundation/math/vector';
import type { Project } from '../../model/schemas/projectSchema';
import { findWallCurve, type WallCurve } from '../walls/wallCurves';
import type { Anchor } from './dimensionAnchors';
import {
  CONTACT_DISTANCE,
  findCoveringWallIds,
  findSameEdge,
  getElementEdges,
  intersectEdgeLines,
  isPointOnEdge,
  searchEdges,
  type MeasurableEdge,
} from './measurableEdges';

/** One floor before and after an edit. */
export interface FloorEdit {
  previousProject: Project;
  project: Project;
  floorId: string;
  /** The edges of the walls and dividers that the edit added. */
  addedEdges: MeasurableEdge[];
}

interface Measurement {
  /** The direction of the dimension. */
  axis: Point;
  measuresSize: boolean;
}

type AttachedAnchor = Required<Anchor>;

/** A face can replace one whose direction differs by less than 60°. */
const MIN_REPLACEMENT_COSINE = 0.5;
/** In radians. */
const MAX_SWEEP_ERROR = 1e-4;

export function isRoomBoundary({ element }: MeasurableEdge): boolean {
  return element.kind === 'wall' || element.kind === 'divider';
}

/** Returns the anchor at the same ratio along `nextEdge`. */
function transferAnchor({ point, edge }: AttachedAnchor, nextEdge: MeasurableEdge): AttachedAnchor {
  const ratio = getProjectionRatio(point, ...edge.segment);
  return { point: interpolatePoint(...nextEdge.segment, ratio), edge: nextEdge };
}

/** Returns the nearest crossing of `edges` with the line through `point` along `axis`. */
function findNearestCrossing(point: Point, axis: Point, edges: MeasurableEdge[]): AttachedAnchor | undefined {
  const anchors = edges.flatMap((edge) => {
    const crossing = intersectLines(point, axis, edge.segment[0], edge.direction);
    return crossing && isPointOnEdge(crossing, edge) ? { point: crossing, edge } : [];
  });
  return findMinimum(anchors, (anchor) => getDistance(anchor.point, point));
}

/** Moves `point` perpendicularly to `direction`, onto the nearest of the `edges` that have a similar direction. */
export function projectOntoEdges(
  point: Point,
  direction: Point,
  edges: MeasurableEdge[],
): AttachedAnchor | undefined {
  const similarEdges = edges.filter(
    (edge) => getDotProduct(edge.direction, direction) > MIN_REPLACEMENT_COSINE,
  );
  return findNearestCrossing(point, getLeftNormal(direction), similarEdges);
}

function getWallEdges({ project, floorId }: FloorEdit, wallIds: string[]): MeasurableEdge[] {
  return wallIds.flatMap((id) => getElementEdges(project, floorId, { kind: 'wall', id }));
}

/** Moves an `anchor` that a wall now covers to the front of that wall. */
function exposeAnchor(anchor: AttachedAnchor, edit: FloorEdit): Anchor {
  const { point, edge } = anchor;
  const wallIds = findCoveringWallIds(edit.project, edit.floorId, edge, point);
  if (wallIds.length === 0) return anchor;
  return projectOntoEdges(point, edge.direction, getWallEdges(edit, wallIds)) ?? { point };
}

/** Tracks a face by its position as well as its id, because walls are split, merged and replaced. */
function trackFace(anchor: AttachedAnchor, edit: FloorEdit): AttachedAnchor | undefined {
  const { point, edge } = anchor;
  const { project, floorId, addedEdges } = edit;
  const touchingEdges = searchEdges(project, floorId, point).filter(isRoomBoundary);
  const unmovedAnchor = projectOntoEdges(point, edge.direction, touchingEdges);
  if (unmovedAnchor) return unmovedAnchor;

  const ownEdges = getElementEdges(project, floorId, edge.element);
  const nextEdge = findSameEdge(project, floorId, edge);
  const isRigidMove =
    nextEdge && Math.abs(getDistance(...nextEdge.segment) - getDistance(...edge.segment)) < CONTACT_DISTANCE;
  return isRigidMove
    ? transferAnchor(anchor, nextEdge)
    : projectOntoEdges(point, edge.direction, [...ownEdges, ...addedEdges]);
}

function areCurvesCongruent(curve: WallCurve, other: WallCurve | undefined): boolean {
  return (
    other?.chords.length === curve.chords.length &&
    other.chords[0].thickness === curve.chords[0].thickness &&
    Math.abs(other.arc.sweep - curve.arc.sweep) < MAX_SWEEP_ERROR &&
    other.bodies.every(
      ({ length }, index) => Math.abs(length - curve.bodies[index].length) < CONTACT_DISTANCE,
    )
  );
}

/** Returns the faces that replace the curve of `edge` if `edit` reshaped it, which reassigns the ids of its chords. */
function findReshapedFaces(edge: MeasurableEdge, edit: FloorEdit): MeasurableEdge[] | undefined {
  const curve = findWallCurve(edit.previousProject, edge.element.id);
  if (!curve || areCurvesCongruent(curve, findWallCurve(edit.project, edge.element.id))) return undefined;
  const chordIds = curve.chords.map(({ id }) => id);
  return [...getWallEdges(edit, chordIds), ...edit.addedEdges];
}

/** Tracks an anchor on a wall or divider. On a reshaped curve it stays on the line through it along `axis`. */
function trackBoundary(anchor: AttachedAnchor, edit: FloorEdit, axis: Point): AttachedAnchor | undefined {
  const { point, edge } = anchor;
  const faces = findReshapedFaces(edge, edit);
  if (!faces) return trackCorner(anchor, edit) ?? trackFace(anchor, edit);
  const side = getCrossProduct(axis, edge.direction);
  return findNearestCrossing(
    point,
    axis,
    faces.filter(({ direction }) => side * getCrossProduct(axis, direction) > 0),
  );
}

/** Returns the new position of an anchor in the corner of two faces, if it is in one and they still meet. */
function trackCorner({ point, edge }: AttachedAnchor, edit: FloorEdit): AttachedAnchor | undefined {
  const { previousProject, project, floorId } = edit;
  const crossingEdge = searchEdges(previousProject, floorId, point).find(
    (other) => isRoomBoundary(other) && !areParallel(other.direction, edge.direction),
  );
  if (!crossingEdge) return undefined;
  const [nextEdge, nextCrossingEdge] = [edge, crossingEdge].map(
    (face) => trackFace({ point, edge: face }, edit)?.edge ?? findSameEdge(project, floorId, face),
  );
  const corner = nextEdge && nextCrossingEdge && intersectEdgeLines(nextEdge, nextCrossingEdge);
  if (!corner) return undefined;
  return projectOntoEdges(corner, nextEdge.direction, searchEdges(project, floorId, corner));
}

/**
 * Returns `anchor` after `edit`. If its edge is gone, it keeps its point and has no edge. On a rotated object, it
 * stays on its own side if `measuresSize`, and otherwise takes the side that now faces the same way.
 */
export function trackAnchor(
  { point, edge }: Anchor,
  edit: FloorEdit,
  { axis, measuresSize }: Measurement,
): Anchor {
  if (!edge) return { point };
  const anchor = { point, edge };
  if (isRoomBoundary(edge)) {
    const nextAnchor = trackBoundary(anchor, edit, axis);
    return nextAnchor ? exposeAnchor(nextAnchor, edit) : { point };
  }

  const ownEdges = getElementEdges(edit.project, edit.floorId, edge.element);
  const nextEdge = measuresSize
    ? findSameEdge(edit.project, edit.floorId, edge)
    : findMinimum(ownEdges, ({ direction }) => -getDotProduct(direction, edge.direction));
  return nextEdge ? transferAnchor(anchor, nextEdge) : { point };
}
