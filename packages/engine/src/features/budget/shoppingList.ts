import type { Pack } from '@atrio/catalog';

import { groupItems } from '../../foundation/math/collections';
import { getBudgetSettings } from '../../model/schemas/budgetSettingsSchema';
import type { Project } from '../../model/schemas/projectSchema';
import { type BomLine, createLine, getCountedMeasurements, getSizeKey, splitLineBySize } from './bomLine';
import type { Budget } from './computeBudget';
import { findPack, hasWaste } from './itemPacks';
import type { Measurement } from './measurement';
import { getUnitSize } from './prices';
import { removeFloatError, roundDecimal } from './rounding';

/** One product. Its quantities are in the project's unit system, except `pack.size`. */
export interface ShoppingEntry {
  key: string;
  /** All counted work with the product, in any group. */
  line: BomLine;
  wastePercent: number;
  /** `line.displayQuantity` with waste. */
  requiredQuantity: number;
  pack: Pack;
  displayPackSize: number;
  packCount: number;
  /** True if the user checked the entry, and the packs of that time still cover `requiredQuantity`. */
  isPurchased: boolean;
}

const PACK_SIZE_DIGITS = 3;

function createEntry(project: Project, line: BomLine): ShoppingEntry | [] {
  const key = `${line.itemId}:${getSizeKey(line.measurements[0])}`;
  const pack = findPack(project, line, key);
  if (!pack) return [];
  const { rates, purchases } = getBudgetSettings(project);
  const unitSize = getUnitSize(line.unit, project.unit);
  const wastePercent = hasWaste(line) ? rates.waste : 0;
  const requiredQuantity = roundDecimal(line.displayQuantity * (1 + wastePercent / 100));
  const purchase = purchases.find((candidate) => candidate.key === key);
  return {
    key,
    line,
    wastePercent,
    requiredQuantity,
    pack,
    displayPackSize: roundDecimal(pack.size / unitSize, PACK_SIZE_DIGITS),
    packCount: Math.max(1, Math.ceil(removeFloatError((requiredQuantity * unitSize) / pack.size))),
    isPurchased: purchase !== undefined && roundDecimal(purchase.quantity / unitSize) >= requiredQuantity,
  };
}

/** A door is bought by its size, but the material of a wall is the same product at any thickness. */
function getPurchaseMeasurement(measurement: Measurement): Measurement {
  return measurement.item.unit === 'unit' ? measurement : { ...measurement, size: undefined };
}

/** Returns the products of the counted lines of `budget`, in the order of its groups. */
export function createShoppingList(project: Project, budget: Budget): ShoppingEntry[] {
  const measurements = budget.groups
    .flatMap((group) => group.lines)
    .flatMap(getCountedMeasurements)
    .map(getPurchaseMeasurement);
  return [...groupItems(measurements, ({ item }) => item.itemId).values()]
    .flatMap((itemMeasurements) => splitLineBySize(project, createLine(project, itemMeasurements, {})))
    .flatMap((line) => createEntry(project, line));
}
