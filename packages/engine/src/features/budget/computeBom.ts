import { groupItems } from '../../foundation/math/collections';
import { sumBy } from '../../foundation/math/scalar';
import type { Project } from '../../model/schemas/projectSchema';
import { BOM_GROUP_IDS, getBomLineKey, type BomGroupId } from './bomGroups';
import { getCurrencyDigits } from './currencies';
import { measureProject } from './measureProject';
import { evaluateMeasurement, type Measurement } from './measurement';
import { getPricedItem, getUnitSize, type PricedItem } from './prices';
import { roundDecimal } from './rounding';

/** The quantity and cost of one item in one group. */
export interface BomLine extends PricedItem {
  key: string;
  groupId: BomGroupId;
  /** In the metric `unit`, rounded to 2 decimals. */
  quantity: number;
  /** In the project's unit system, rounded to 2 decimals. */
  displayQuantity: number;
  /** `displayQuantity` × `displayPrice`, rounded to the currency's decimals; 0 if the item has no price. */
  total: number;
  /** True if the line or its group is omitted from the budget's total. */
  isExcluded: boolean;
  measurements: Measurement[];
}

/** A smaller quantity is numerical noise. */
const MIN_QUANTITY = 1e-4;

function createLine(project: Project, measurements: Measurement[], excludedKeys: Set<string>): BomLine {
  const { groupId, item } = measurements[0];
  const key = getBomLineKey(groupId, item.itemId);
  const pricedItem = getPricedItem(project, item);
  const exactQuantity = sumBy(measurements, evaluateMeasurement);
  const displayQuantity = roundDecimal(exactQuantity / getUnitSize(item.unit, project.unit));
  return {
    ...pricedItem,
    key,
    groupId,
    quantity: roundDecimal(exactQuantity),
    displayQuantity,
    total: roundDecimal(
      displayQuantity * (pricedItem.displayPrice ?? 0),
      getCurrencyDigits(project.currency),
    ),
    isExcluded: excludedKeys.has(groupId) || excludedKeys.has(key),
    measurements,
  };
}

/** Returns the bill of materials of `project`, or of its floor `floorId`, in the order of the groups. */
export function computeBom(project: Project, floorId?: string): BomLine[] {
  const measurements = measureProject(project)
    .filter((measurement) => floorId === undefined || measurement.floorId === floorId)
    .filter((measurement) => evaluateMeasurement(measurement) >= MIN_QUANTITY);
  const measurementsByLine = groupItems(measurements, ({ groupId, item }) =>
    getBomLineKey(groupId, item.itemId),
  );
  const excludedKeys = new Set(project.excludedBomKeys);
  return [...measurementsByLine.values()]
    .map((lineMeasurements) => createLine(project, lineMeasurements, excludedKeys))
    .filter((line) => line.quantity > 0)
    .sort((a, b) => BOM_GROUP_IDS.indexOf(a.groupId) - BOM_GROUP_IDS.indexOf(b.groupId));
}
