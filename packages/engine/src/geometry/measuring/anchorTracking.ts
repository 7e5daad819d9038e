import { findMinimum } from '../../foundation/math/collections';
import type { Point } from '../../foundation/math/point';
import { getProjectionRatio, intersectLines } from '../../foundation/math/segment';
import {
  areParallel,
  getDistance,
  getDotProduct,
  getLeftNormal,
  interpolatePoint,
} from '../../foundation/math/vector';
import type { Project } from '../../model/schemas/projectSchema';
import type { Anchor } from './dimensionAnchors';
import {
  CONTACT_DISTANCE,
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

type AttachedAnchor = Required<Anchor>;

/** A face can replace one whose direction differs by less than 60°. */
const MIN_REPLACEMENT_COSINE = 0.5;

export function isRoomBoundary({ element }: MeasurableEdge): boolean {
  return element.kind === 'wall' || element.kind === 'divider';
}

/** Returns the anchor at the same ratio along `nextEdge`. */
function transferAnchor({ point, edge }: AttachedAnchor, nextEdge: MeasurableEdge): AttachedAnchor {
  const ratio = getProjectionRatio(point, ...edge.segment);
  return { point: interpolatePoint(...nextEdge.segment, ratio), edge: nextEdge };
}

/** Moves `point` perpendicularly to `direction`, onto the nearest of the `edges` that have a similar direction. */
export function projectOntoEdges(
  point: Point,
  direction: Point,
  edges: MeasurableEdge[],
): AttachedAnchor | undefined {
  const anchors = edges
    .filter((edge) => getDotProduct(edge.direction, direction) > MIN_REPLACEMENT_COSINE)
    .flatMap((edge) => {
      const crossing = intersectLines(point, getLeftNormal(direction), edge.segment[0], edge.direction);
      return crossing && isPointOnEdge(crossing, edge) ? { point: crossing, edge } : [];
    });
  return findMinimum(anchors, (anchor) => getDistance(anchor.point, point));
}

/** Tracks a face by its position as well as its id, because walls are split, merged and replaced. */
function trackFace(anchor: AttachedAnchor, edit: FloorEdit): AttachedAnchor | undefined {
  const { point, edge } = anchor;
  const { project, floorId, addedEdges } = edit;
  const touchingEdges = searchEdges(project, floorId, point).filter(isRoomBoundary);
  const unmovedAnchor = projectOntoEdges(point, edge.direction, touchingEdges);
  if (unmovedAnchor) return unmovedAnchor;

  const ownEdges = getElementEdges(project, floorId, edge.element);
  const nextEdge = ownEdges.at(edge.index);
  const isRigidMove =
    nextEdge && Math.abs(getDistance(...nextEdge.segment) - getDistance(...edge.segment)) < CONTACT_DISTANCE;
  return isRigidMove
    ? transferAnchor(anchor, nextEdge)
    : projectOntoEdges(point, edge.direction, [...ownEdges, ...addedEdges]);
}

/** Returns the new position of an anchor in the corner of two faces, if it is in one and they still meet. */
function trackCorner({ point, edge }: AttachedAnchor, edit: FloorEdit): AttachedAnchor | undefined {
  const { previousProject, project, floorId } = edit;
  const crossingEdge = searchEdges(previousProject, floorId, point).find(
    (other) => isRoomBoundary(other) && !areParallel(other.direction, edge.direction),
  );
  if (!crossingEdge) return undefined;
  const [nextEdge, nextCrossingEdge] = [edge, crossingEdge].map(
    (face) =>
      trackFace({ point, edge: face }, edit)?.edge ??
      getElementEdges(project, floorId, face.element).at(face.index),
  );
  const corner = nextEdge && nextCrossingEdge && intersectEdgeLines(nextEdge, nextCrossingEdge);
  if (!corner) return undefined;
  return projectOntoEdges(corner, nextEdge.direction, searchEdges(project, floorId, corner));
}

/**
 * Returns `anchor` after `edit`. If its edge is gone, it keeps its point and has no edge. On a rotated object, it
 * stays on its own side if `measuresSize`, and otherwise takes the side that now faces the same way.
 */
export function trackAnchor({ point, edge }: Anchor, edit: FloorEdit, measuresSize: boolean): Anchor {
  if (!edge) return { point };
  const anchor = { point, edge };
  if (isRoomBoundary(edge)) return trackCorner(anchor, edit) ?? trackFace(anchor, edit) ?? { point };

  const ownEdges = getElementEdges(edit.project, edit.floorId, edge.element);
  const nextEdge = measuresSize
    ? ownEdges.at(edge.index)
    : findMinimum(ownEdges, ({ direction }) => -getDotProduct(direction, edge.direction));
  return nextEdge ? transferAnchor(anchor, nextEdge) : { point };
}
