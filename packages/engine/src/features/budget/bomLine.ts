import { groupItems } from '../../foundation/math/collections';
import { sumBy } from '../../foundation/math/scalar';
import type { Project } from '../../model/schemas/projectSchema';
import { type BomGroupId, compareByGroup, getBomLineKey } from './bomGroups';
import type { BudgetItem } from './budgetItems';
import type { BudgetLocation } from './budgetTarget';
import { getCurrencyDigits } from './currencies';
import { evaluateMeasurement, type Measurement } from './measurement';
import { getPricedItem, getUnitSize, type PricedItem } from './prices';
import { roundDecimal } from './rounding';

/** The quantity and cost of one item in one group. */
export interface BomLine extends PricedItem {
  key: string;
  groupId: BomGroupId;
  location: BudgetLocation;
  /** In the metric `unit`, rounded to 2 decimals. */
  quantity: number;
  /** In the project's unit system, rounded to 2 decimals. */
  displayQuantity: number;
  /** `displayQuantity` × `displayPrice`, rounded to the currency's decimals; 0 if the item has no price. */
  total: number;
  /** True if all of the line is omitted from the budget's total. */
  isExcluded: boolean;
  /** Empty for a percentage and for a line that the user added. */
  measurements: Measurement[];
  /** The omitted work of a line that is counted only in some rooms. The other fields do not contain it. */
  excludedPart?: BomLine;
}

/** Measurements, and those of them that the total omits. */
export interface MeasuredWork {
  measurements: Measurement[];
  excluded: ReadonlySet<Measurement>;
}

export function roundMoney({ currency }: Project, amount: number): number {
  return roundDecimal(amount, getCurrencyDigits(currency));
}

export function sumIncludedLines(project: Project, lines: BomLine[]): number {
  return roundMoney(
    project,
    sumBy(lines, (line) => (line.isExcluded ? 0 : line.total)),
  );
}

export function getAllMeasurements({ measurements, excludedPart }: BomLine): Measurement[] {
  return measurements.concat(excludedPart?.measurements ?? []);
}

export function getExcludedMeasurements(line: BomLine): Measurement[] {
  return (line.isExcluded ? line : line.excludedPart)?.measurements ?? [];
}

export function getCountedMeasurements(line: BomLine): Measurement[] {
  return line.isExcluded ? [] : line.measurements;
}

/** The estimate of an opening depends on its size, so a line of several sizes has their mean. */
function getLineItem(measurements: Measurement[], quantity: number): BudgetItem {
  const [{ item }] = measurements;
  if (item.itemKind !== 'opening') return item;
  const cost = sumBy(
    measurements,
    (measurement) => evaluateMeasurement(measurement) * (measurement.item.basePrice ?? 0),
  );
  return { ...item, basePrice: cost / quantity };
}

/** Prices `measurements`, which have one group and one item. */
export function createLine(project: Project, measurements: Measurement[], location: BudgetLocation): BomLine {
  const [{ groupId, item }] = measurements;
  const exactQuantity = sumBy(measurements, evaluateMeasurement);
  const pricedItem = getPricedItem(project, getLineItem(measurements, exactQuantity));
  const displayQuantity = roundDecimal(exactQuantity / getUnitSize(item.unit, project.unit));
  return {
    ...pricedItem,
    key: getBomLineKey(groupId, item.itemId),
    groupId,
    location,
    quantity: roundDecimal(exactQuantity),
    displayQuantity,
    total: roundMoney(project, displayQuantity * (pricedItem.displayPrice ?? 0)),
    isExcluded: false,
    measurements,
  };
}

/** Custom finishes follow the products of their group. */
function compareLines(a: BomLine, b: BomLine): number {
  return (
    compareByGroup(a, b) || Number(a.itemKind === 'customFinish') - Number(b.itemKind === 'customFinish')
  );
}

/** Returns one line for each item in each group of the work in `location`, in the order of the groups. */
export function createLines(
  project: Project,
  { measurements, excluded }: MeasuredWork,
  location: BudgetLocation,
): BomLine[] {
  function createPart(part: Measurement[], isExcluded: boolean): BomLine | undefined {
    const matches = part.filter((measurement) => excluded.has(measurement) === isExcluded);
    const line = matches.length > 0 && createLine(project, matches, location);
    return line && line.quantity > 0 ? { ...line, isExcluded } : undefined;
  }
  return [...groupItems(measurements, ({ groupId }) => groupId).values()]
    .flatMap((group) => [...groupItems(group, ({ item }) => item.itemId).values()])
    .flatMap((lineMeasurements): BomLine | [] => {
      const includedPart = createPart(lineMeasurements, false);
      const excludedPart = createPart(lineMeasurements, true);
      return includedPart ? { ...includedPart, excludedPart } : (excludedPart ?? []);
    })
    .sort(compareLines);
}

export function getSizeKey({ size = [] }: Measurement): string {
  return size.map((length) => Math.round(length * 1000)).join('x');
}

/** Groups `measurements` by wall thickness or opening size, to the millimeter, from the smallest. */
export function groupBySize(measurements: Measurement[]): Measurement[][] {
  const getExtent = ([{ size = [] }]: Measurement[]): number => sumBy(size, (length) => length);
  return [...groupItems(measurements, getSizeKey).values()].sort((a, b) => getExtent(a) - getExtent(b));
}

/** Returns a line for each size in `line`. A line without sizes is its only part. */
export function splitLineBySize(project: Project, { measurements, location }: BomLine): BomLine[] {
  return groupBySize(measurements).map((part) => createLine(project, part, location));
}
