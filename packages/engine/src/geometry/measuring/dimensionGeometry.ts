import { findMinimum } from '../../foundation/math/collections';
import type { Point } from '../../foundation/math/point';
import { createRectangle } from '../../foundation/math/polygon';
import { getClosestSegmentPoint, type Segment } from '../../foundation/math/segment';
import {
  areParallel,
  areTransverse,
  getDirection,
  getDistance,
  getLeftNormal,
  getVectorAngle,
  interpolatePoint,
  offsetPoint,
} from '../../foundation/math/vector';
import type { Dimension } from '../../model/schemas/annotationSchemas';
import type { Project } from '../../model/schemas/projectSchema';
import {
  CONTACT_DISTANCE,
  findCoveringWallIds,
  findExposedEdges,
  searchEdges,
  type MeasurableEdge,
} from './measurableEdges';

export const DIMENSION_ENDS = ['start', 'end'] as const;
export type DimensionEnd = (typeof DIMENSION_ENDS)[number];

const OUTLINE_WIDTH = 0.1;
/** An end follows an edge that it misses by up to this distance, as the ends of imported dimensions do. */
const MAX_END_GAP = 0.1;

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

/** Returns the point of the nearest edge that crosses `dimension` within `MAX_END_GAP` of `end`. Objects come last. */
function findContactPoint(project: Project, dimension: Dimension, end: DimensionEnd): Point | undefined {
  const point = dimension[end];
  if (findBoundingEdges(project, dimension, end).length > 0) return point;
  const axis = getDirection(dimension.start, dimension.end);
  const contacts = searchEdges(project, dimension.floorId, point, MAX_END_GAP)
    .filter(({ direction }) => areTransverse(direction, axis))
    .map((edge) => ({ edge, position: getClosestSegmentPoint(point, ...edge.segment) }))
    .filter(
      ({ edge, position }) => findCoveringWallIds(project, dimension.floorId, edge, position).length === 0,
    );
  return findMinimum(
    contacts,
    ({ edge, position }) => getDistance(position, point) + (edge.element.kind === 'object' ? MAX_END_GAP : 0),
  )?.position;
}

/** Returns `dimension` with each end that narrowly misses an edge moved onto that edge. */
export function closeEndGaps(project: Project, dimension: Dimension): Dimension {
  const [start, end] = DIMENSION_ENDS.map(
    (key) => findContactPoint(project, dimension, key) ?? dimension[key],
  );
  return { ...dimension, start, end };
}

/** Returns the ends of `dimension` that stop at no edge, and therefore follow nothing. */
export function findDetachedEnds(project: Project, dimension: Dimension): DimensionEnd[] {
  return DIMENSION_ENDS.filter((end) => !findContactPoint(project, dimension, end));
}
