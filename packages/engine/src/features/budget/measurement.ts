import { doBoundsIntersect, getBounds } from '../../foundation/math/bounds';
import { intersectShapes } from '../../foundation/math/clipping';
import type { Point, Region } from '../../foundation/math/point';
import { getPolygonArea, getPolygonEdges } from '../../foundation/math/polygon';
import { sumBy, TOLERANCE, toRadians } from '../../foundation/math/scalar';
import { getDistance } from '../../foundation/math/vector';
import type { ElementKind, ElementRef } from '../../model/queries/elementRef';
import type { BomGroupId } from './bomGroups';
import type { BudgetItem } from './budgetItems';

/** One addend of a quantity. */
export interface Term {
  /** Two lengths that are multiplied, or one count, length, area or volume. */
  operands: number[];
  isSubtracted?: boolean;
  /** Degrees. The term is a plan area that is divided by the cosine. */
  pitch?: number;
}

/** The arithmetic of one element's share of a BOM line. The terms of an item in liters are the painted area. */
export interface Measurement {
  groupId: BomGroupId;
  item: BudgetItem;
  /** Null for work that results from the whole building, such as a slab or its excavation. */
  element: ElementRef<Exclude<ElementKind, 'divider' | 'plot' | 'note' | 'dimension'>> | null;
  floorId: string;
  /** Absent for work that belongs to the whole floor, such as a wall's structure or a facade. */
  roomId?: string;
  terms: Term[];
  /** The number of wall sides that a finish covers, from 0 to 2. Default: 1. */
  sideCount?: number;
  /** In meters: the thickness of a wall, or the width and height of an opening. */
  size?: number[];
  /** The existing product or finish that a renovation takes out or moves. `element` may be absent from the design. */
  subject?: BudgetItem['name'];
  /** For labor, the work that takes these hours. */
  work?: Measurement;
}

/** The area in m² that one liter covers with one coat. */
export const PAINT_COVERAGE = 10;
export const PAINT_COAT_COUNT = 2;

export function createTerms(...values: number[]): Term[] {
  return values.map((value) => ({ operands: [value] }));
}

/** Returns width × depth for a rectangle, and the shoelace area for any other `polygon`. */
function createAreaTerm(polygon: Point[]): Term {
  const area = getPolygonArea(polygon);
  if (polygon.length !== 4) return { operands: [area] };
  const [width, depth] = getPolygonEdges(polygon).map(([start, end]) => getDistance(start, end));
  return { operands: Math.abs(width * depth - area) < TOLERANCE ** 2 ? [width, depth] : [area] };
}

export function createRegionTerms({ polygon, holes }: Region): Term[] {
  return [createAreaTerm(polygon), ...holes.map((hole) => ({ ...createAreaTerm(hole), isSubtracted: true }))];
}

export function negateTerm(term: Term): Term {
  return { ...term, isSubtracted: !term.isSubtracted };
}

/** Returns the area of `region` minus the parts of `voids` that lie within it. */
export function createNetRegionTerms(region: Region, voids: Point[][]): Term[] {
  const nearVoids = voids.filter((polygon) =>
    doBoundsIntersect(getBounds(polygon), getBounds(region.polygon)),
  );
  const cutRegions = nearVoids.length > 0 ? intersectShapes([region], nearVoids) : [];
  return [...createRegionTerms(region), ...cutRegions.flatMap(createRegionTerms).map(negateTerm)];
}

/** Returns the m² that `liters` of paint cover with all coats. */
export function getPaintedArea(liters: number): number {
  return (liters * PAINT_COVERAGE) / PAINT_COAT_COUNT;
}

function evaluateTerm({ operands, isSubtracted, pitch }: Term): number {
  const product = operands.reduce((result, operand) => result * operand, isSubtracted ? -1 : 1);
  return pitch ? product / Math.cos(toRadians(pitch)) : product;
}

/** Returns the unrounded quantity of a measurement, in the unit of its item. */
export function evaluateMeasurement(
  { item, terms, sideCount = 1 }: Measurement,
  paintCoverage: number = PAINT_COVERAGE,
): number {
  const sum = Math.max(sumBy(terms, evaluateTerm), 0) * sideCount;
  return item.unit === 'l' ? (sum / paintCoverage) * PAINT_COAT_COUNT : sum;
}
