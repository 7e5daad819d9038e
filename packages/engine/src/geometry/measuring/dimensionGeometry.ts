import type { Point } from '../../foundation/math/point';
import { createRectangle } from '../../foundation/math/polygon';
import type { Segment } from '../../foundation/math/segment';
import {
  areParallel,
  getDirection,
  getDistance,
  getLeftNormal,
  getVectorAngle,
  interpolatePoint,
  offsetPoint,
} from '../../foundation/math/vector';
import type { Dimension } from '../../model/schemas/annotationSchemas';
import type { Project } from '../../model/schemas/projectSchema';
import { CONTACT_DISTANCE, findExposedEdges, type MeasurableEdge } from './measurableEdges';

export const DIMENSION_ENDS = ['start', 'end'] as const;
export type DimensionEnd = (typeof DIMENSION_ENDS)[number];

const OUTLINE_WIDTH = 0.1;

/** Returns the line that displays `dimension`, at its `offset` from the measured points. */
export function getDimensionLine({
  start,
  end,
  offset,
}: Pick<Dimension, 'start' | 'end' | 'offset'>): Segment {
  const normal = getLeftNormal(getDirection(start, end));
  return [offsetPoint(start, normal, offset), offsetPoint(end, normal, offset)];
}

export function getDimensionOutline(dimension: Dimension): Point[] {
  const line = getDimensionLine(dimension);
  const length = Math.max(getDistance(...line), OUTLINE_WIDTH);
  return createRectangle(
    interpolatePoint(...line, 0.5),
    length,
    OUTLINE_WIDTH,
    getVectorAngle(getDirection(...line)),
  );
}

/** Returns the edges at which one end of `dimension` stops. An edge that runs along the dimension does not bound it. */
export function findBoundingEdges(
  project: Project,
  dimension: Dimension,
  end: DimensionEnd,
): MeasurableEdge[] {
  const edges = findExposedEdges(project, dimension.floorId, dimension[end]);
  if (getDistance(dimension.start, dimension.end) <= CONTACT_DISTANCE) return edges;
  const direction = getDirection(dimension.start, dimension.end);
  return edges.filter((edge) => !areParallel(edge.direction, direction));
}

/** Returns the ends of `dimension` that stop at no edge, and therefore follow nothing. */
export function findDetachedEnds(project: Project, dimension: Dimension): DimensionEnd[] {
  return DIMENSION_ENDS.filter((end) => findBoundingEdges(project, dimension, end).length === 0);
}
