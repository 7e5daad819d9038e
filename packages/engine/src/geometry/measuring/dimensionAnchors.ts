import { findMinimum } from '../../foundation/math/collections';
import type { Point } from '../../foundation/math/point';
import { sumBy } from '../../foundation/math/scalar';
import {
  areParallel,
  getCrossProduct,
  getDirection,
  getDotProduct,
  subtractVectors,
} from '../../foundation/math/vector';
import type { Dimension } from '../../model/schemas/annotationSchemas';
import type { Project } from '../../model/schemas/projectSchema';
import { DIMENSION_ENDS, findBoundingEdges } from './dimensionGeometry';
import { CONTACT_DISTANCE, type MeasurableEdge } from './measurableEdges';

/** An end of a dimension and the edge that it measures to, if any. */
export interface Anchor {
  point: Point;
  edge?: MeasurableEdge;
}

export type AnchorPair = [start: Anchor, end: Anchor];

/** What a dimension is taken to measure where several edges touch its ends, by ascending rank. */
const RANKS = { clearance: 0, size: 1, oneFacingEdge: 2, other: 3 };

function isFacing({ point, edge }: Anchor, target: Point): boolean {
  return (
    edge !== undefined && getCrossProduct(edge.direction, subtractVectors(target, point)) <= CONTACT_DISTANCE
  );
}

function areOpposed(a?: MeasurableEdge, b?: MeasurableEdge): boolean {
  if (!a || !b) return false;
  return areParallel(a.direction, b.direction) && getDotProduct(a.direction, b.direction) < 0;
}

function getRank([start, end]: AnchorPair): number {
  const facings = [isFacing(start, end.point), isFacing(end, start.point)];
  if (facings.every(Boolean) && areOpposed(start.edge, end.edge)) return RANKS.clearance;
  if (start.edge?.element.id === end.edge?.element.id) return RANKS.size;
  return facings.some(Boolean) ? RANKS.oneFacingEdge : RANKS.other;
}

/** Returns a value below 1, which is 0 if both edges are perpendicular to the dimension. */
function getObliqueness(pair: AnchorPair): number {
  const direction = getDirection(pair[0].point, pair[1].point);
  return sumBy(pair, ({ edge }) => (edge ? Math.abs(getDotProduct(edge.direction, direction)) : 0)) / 3;
}

/** Returns what each end of `dimension` measures to. */
export function findAnchors(project: Project, dimension: Dimension): AnchorPair {
  const [starts, ends] = DIMENSION_ENDS.map((end): Anchor[] => {
    const point = dimension[end];
    const edges = findBoundingEdges(project, dimension, end);
    return edges.length > 0 ? edges.map((edge) => ({ point, edge })) : [{ point }];
  });
  const pairs = starts.flatMap((start) => ends.map((end): AnchorPair => [start, end]));
  return findMinimum(pairs, (pair) => getRank(pair) + getObliqueness(pair)) ?? pairs[0];
}
