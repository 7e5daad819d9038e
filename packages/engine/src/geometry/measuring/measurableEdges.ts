import RBush from 'rbush';

import { memoizeByReference } from '../../foundation/caches/referenceCache';
import { expandBounds, getBounds } from '../../foundation/math/bounds';
import type { Bounds, Point } from '../../foundation/math/point';
import { getPolygonEdges, isPointInPolygon } from '../../foundation/math/polygon';
import { TOLERANCE } from '../../foundation/math/scalar';
import { getSegmentDistance, intersectLines, type Segment } from '../../foundation/math/segment';
import { areParallel, getDirection, getLeftNormal, offsetPoint } from '../../foundation/math/vector';
import { findElement, type ElementEntity, type ElementRef } from '../../model/queries/elementRef';
import { findEntity, getFloorEntities } from '../../model/queries/entities';
import type { PlacedObject } from '../../model/schemas/placedObjectSchema';
import type { Project } from '../../model/schemas/projectSchema';
import { MAX_WALL_THICKNESS } from '../../model/schemas/wallSchema';
import { getObjectBounds, getObjectOutline } from '../objects/objectGeometry';
import { getWallOpenings } from '../openings/openingQueries';
import { getWallEnd, getWallPoint, getWallStart } from '../walls/wallAxis';
import { getFloorWalls, type WallCut, type WallGeometry } from '../walls/wallGeometry';
import { getFloorWallGraph } from '../walls/wallGraph';

export const MEASURABLE_KINDS = ['wall', 'divider', 'opening', 'object'] as const;
type MeasurableKind = (typeof MEASURABLE_KINDS)[number];

/** A wall's face or free end, a side of a divider, a jamb, or a side of an object. */
export interface MeasurableEdge {
  element: ElementRef<MeasurableKind>;
  /** Identifies the edge within `element`, whichever of its other edges exist. */
  index: number;
  /** The material is on its left. */
  segment: Segment;
  direction: Point;
}

/** A point within this distance of an edge lies on it. */
export const CONTACT_DISTANCE = 2 * TOLERANCE;

/** A wall's edge is covered at a point if other walls lie against it this far to both sides. */
const COVER_SAMPLE_DISTANCE = 0.02;

function isExposedEnd({ joinType, left, right }: WallCut): boolean {
  return joinType === 'free' || (joinType === 'corner' && Math.abs(left) + Math.abs(right) < TOLERANCE);
}

/** Returns both faces and both ends of a wall. An end that is not exposed is null. */
function getWallSegments({ wall, startCut, endCut, length }: WallGeometry): (Segment | null)[] {
  const halfThickness = wall.thickness / 2;
  const [startLeft, endLeft] = [startCut, endCut].map((cut) => getWallPoint(wall, cut.left, halfThickness));
  const [startRight, endRight] = [startCut, endCut].map((cut) =>
    getWallPoint(wall, cut.right, -halfThickness),
  );
  const isEndExposed = isExposedEnd({ ...endCut, left: endCut.left - length, right: endCut.right - length });
  return [
    [startRight, endRight],
    [endLeft, startLeft],
    isExposedEnd(startCut) ? [startLeft, startRight] : null,
    isEndExposed ? [endRight, endLeft] : null,
  ];
}

const SEGMENT_GETTERS: {
  [Kind in MeasurableKind]: (
    entity: ElementEntity<Kind>,
    project: Project,
    floorId: string,
  ) => (Segment | null)[];
} = {
  wall: ({ id }, project, floorId) => {
    const geometry = getFloorWalls(project, floorId).wallsById.get(id);
    return geometry ? getWallSegments(geometry) : [];
  },
  divider: (divider, _, floorId) =>
    divider.floorId === floorId ? getPolygonEdges([getWallStart(divider), getWallEnd(divider)]) : [],
  opening: ({ wallId, offset, width }, project, floorId) => {
    const wall = findEntity(project, 'walls', wallId);
    if (wall?.floorId !== floorId) return [];
    const getJamb = (distance: number, leftOffset: number): Segment => [
      getWallPoint(wall, distance, -leftOffset),
      getWallPoint(wall, distance, leftOffset),
    ];
    return [getJamb(offset, wall.thickness / 2), getJamb(offset + width, -wall.thickness / 2)];
  },
  object: (object, _, floorId) =>
    object.floorId === floorId ? getPolygonEdges(getObjectOutline(object)) : [],
};

/** Returns the edges of `element`, or none if it is not on the floor. */
export function getElementEdges<Kind extends MeasurableKind>(
  project: Project,
  floorId: string,
  element: ElementRef<Kind>,
): MeasurableEdge[] {
  const entity = findElement(project, element);
  const segments = entity ? SEGMENT_GETTERS[element.kind](entity, project, floorId) : [];
  return segments.flatMap((segment, index) =>
    segment ? { element, index, segment, direction: getDirection(...segment) } : [],
  );
}

/** Returns `edge`, which belongs to another version of `project`, as it is in `project`. */
export function findSameEdge(
  project: Project,
  floorId: string,
  edge: MeasurableEdge,
): MeasurableEdge | undefined {
  return getElementEdges(project, floorId, edge.element).find(({ index }) => index === edge.index);
}

const getObjectIndex = memoizeByReference((objects: PlacedObject[]) =>
  new RBush<Bounds & { id: string }>().load(
    objects.map((object) => ({ ...getObjectBounds(object), id: object.id })),
  ),
);

/** Returns the edges within `radius` of `point`: those of walls first, and those of objects last. */
export function searchEdges(
  project: Project,
  floorId: string,
  point: Point,
  radius: number = CONTACT_DISTANCE,
): MeasurableEdge[] {
  const bounds = expandBounds(getBounds([point]), radius);
  // The tip of a miter lies outside the indexed bounds of its walls.
  const walls = getFloorWallGraph(project, floorId)
    .index.search(expandBounds(bounds, MAX_WALL_THICKNESS))
    .map(({ wall }) => wall);
  const getEdges = (kind: MeasurableKind, entities: { id: string }[]): MeasurableEdge[] =>
    entities.flatMap(({ id }) => getElementEdges(project, floorId, { kind, id }));
  return [
    ...getEdges('wall', walls),
    ...getEdges('divider', getFloorEntities(project.dividers, floorId)),
    ...getEdges(
      'opening',
      walls.flatMap(({ id }) => getWallOpenings(project, id)),
    ),
    ...getEdges('object', getObjectIndex(getFloorEntities(project.objects, floorId)).search(bounds)),
  ].filter(({ segment }) => getSegmentDistance(point, ...segment) <= radius);
}

/** Returns the ids of the walls that hide `edge` around `point`, as a pier hides a part of its wall's face. */
export function findCoveringWallIds(
  project: Project,
  floorId: string,
  edge: MeasurableEdge,
  point: Point,
): string[] {
  if (edge.element.kind !== 'wall') return [];
  const { wallsById } = getFloorWalls(project, floorId);
  const frontPoint = offsetPoint(point, getLeftNormal(edge.direction), -2 * CONTACT_DISTANCE);
  const idsBySample = [-COVER_SAMPLE_DISTANCE, COVER_SAMPLE_DISTANCE].map((distance) => {
    const sample = offsetPoint(frontPoint, edge.direction, distance);
    return getFloorWallGraph(project, floorId)
      .index.search(getBounds([sample]))
      .map(({ wall }) => wall.id)
      .filter((id) => isPointInPolygon(sample, wallsById.get(id)?.outline ?? []));
  });
  return idsBySample.every((ids) => ids.length > 0) ? idsBySample.flat() : [];
}

/** Returns the edges through `point` that no wall covers there. */
export function findExposedEdges(project: Project, floorId: string, point: Point): MeasurableEdge[] {
  return searchEdges(project, floorId, point).filter(
    (edge) => findCoveringWallIds(project, floorId, edge, point).length === 0,
  );
}

export function isPointOnEdge(point: Point, { segment }: MeasurableEdge): boolean {
  return getSegmentDistance(point, ...segment) <= CONTACT_DISTANCE;
}

/** Returns the intersection of the lines through two edges, or null if they are parallel. */
export function intersectEdgeLines(a: MeasurableEdge, b: MeasurableEdge): Point | null {
  return areParallel(a.direction, b.direction)
    ? null
    : intersectLines(a.segment[0], a.direction, b.segment[0], b.direction);
}
