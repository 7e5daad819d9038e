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
  /** Null for earthworks that result from the whole building. */
  element: ElementRef<Exclude<ElementKind, 'divider' | 'plot' | 'note' | 'dimension'>> | null;
  floorId: string;
  /** Absent for work that belongs to the whole floor, such as a wall's structure or a facade. */
  roomId?: string;
  terms: Term[];
  /** The number of wall sides that a finish covers, from 0 to 2. Default: 1. */
  sideCount?: number;
  /** The part of the surface that is worked on, from 0 to 1. Default: 1. */
  share?: number;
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

function evaluateTerm({ operands, isSubtracted, pitch }: Term): number {
  const product = operands.reduce((result, operand) => result * operand, isSubtracted ? -1 : 1);
  return pitch ? product / Math.cos(toRadians(pitch)) : product;
}

/** Returns the unrounded quantity of a measurement, in the unit of its item. */
export function evaluateMeasurement(
  { item, terms, sideCount = 1, share = 1 }: Measurement,
  paintCoverage: number = PAINT_COVERAGE,
): number {
  const sum = Math.max(sumBy(terms, evaluateTerm), 0) * sideCount * share;
  return item.unit === 'l' ? (sum / paintCoverage) * PAINT_COAT_COUNT : sum;
}
