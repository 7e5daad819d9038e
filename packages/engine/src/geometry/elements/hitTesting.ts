import RBush from 'rbush';

import { memoizeByFloor } from '../../foundation/caches/referenceCache';
import { expandBounds, getBounds } from '../../foundation/math/bounds';
import type { Bounds, Point } from '../../foundation/math/point';
import { getPolygonArea, getPolygonDistance, getPolygonEdges } from '../../foundation/math/polygon';
import { sumBy } from '../../foundation/math/scalar';
import { getDistance } from '../../foundation/math/vector';
import { findElement, type ElementKind, type ElementRef } from '../../model/queries/elementRef';
import type { Project } from '../../model/schemas/projectSchema';
import { ELEMENT_GEOMETRY, HIT_LAYERS } from './elementGeometry';
import { getElementOutline, getFloorElements } from './elementQueries';

interface HitTarget extends Bounds {
  element: ElementRef;
  outline: Point[];
}

/** The factor by which a target at the limit of the tolerance counts as wider than one under the point. */
const MAX_DISTANCE_PENALTY = 8;

function getHitOutline<Kind extends ElementKind>(project: Project, element: ElementRef<Kind>): Point[] {
  const entity = findElement(project, element);
  return (
    (entity && ELEMENT_GEOMETRY[element.kind].getHitOutline?.(entity)) ?? getElementOutline(project, element)
  );
}

function getHitRank({ element }: HitTarget): number {
  return HIT_LAYERS.indexOf(ELEMENT_GEOMETRY[element.kind].hitLayer);
}

/** Returns true for an area that lies under other elements, such as a room. */
export function isAreaElement({ kind }: ElementRef): boolean {
  return ELEMENT_GEOMETRY[kind].hitLayer !== 'item';
}

const getHitIndex = memoizeByFloor(
  (project: Project, floorId: string) =>
    new RBush<HitTarget>().load(
      getFloorElements(project, floorId)
        .map((element) => ({ element, outline: getHitOutline(project, element) }))
        .filter(({ outline }) => outline.length > 0)
        .map((target) => Object.assign(getBounds(target.outline), target)),
    ),
  (_, floorId) => floorId,
);

function getMeanWidth(outline: Point[]): number {
  return (2 * getPolygonArea(outline)) / sumBy(getPolygonEdges(outline), (edge) => getDistance(...edge));
}

function isHit({ element, outline }: HitTarget, point: Point, tolerance: number): boolean {
  return getPolygonDistance(point, outline) <= (element.kind === 'room' ? 0 : tolerance);
}

function getWeightedWidth({ element, outline }: HitTarget, point: Point, tolerance: number): number {
  const distance = getPolygonDistance(point, outline);
  // An opening can be as large as its wall.
  if (element.kind === 'opening' && distance === 0) return 0;
  return getMeanWidth(outline) * (distance === 0 ? 1 : MAX_DISTANCE_PENALTY ** (distance / tolerance));
}

/**
 * Returns the elements of a floor's plan within `tolerance` meters of `point`, by descending priority.
 * Narrow elements have priority over wide ones, and near ones over distant ones.
 */
export function findElementsAt(
  project: Project,
  floorId: string,
  point: Point,
  tolerance: number,
): ElementRef[] {
  return getHitIndex(project, floorId)
    .search(expandBounds(getBounds([point]), tolerance))
    .filter((target) => isHit(target, point, tolerance))
    .map((target) => ({ target, width: getWeightedWidth(target, point, tolerance) }))
    .sort((a, b) => getHitRank(a.target) - getHitRank(b.target) || a.width - b.width)
    .map(({ target }) => target.element);
}

/** Returns the first result of `findElementsAt` that `isCandidate` accepts. */
export function findElementAt(
  project: Project,
  floorId: string,
  point: Point,
  tolerance: number,
  isCandidate: (element: ElementRef) => boolean = () => true,
): ElementRef | null {
  return findElementsAt(project, floorId, point, tolerance).find(isCandidate) ?? null;
}
