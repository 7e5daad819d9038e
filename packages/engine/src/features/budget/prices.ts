import type { QuantityUnit } from '@atrio/catalog';

import { memoizeByReference } from '../../foundation/caches/referenceCache';
import { getDisplayUnit } from '../../foundation/units/conversions';
import type { UnitSystem } from '../../foundation/units/unitSystem';
import type { PriceOverride } from '../../model/schemas/priceOverrideSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { BudgetItem } from './budgetItems';
import { getExchangeRate } from './currencies';
import { UNIT_PRICE_DIGITS } from './money';
import { removeFloatError, roundDecimal } from './rounding';

/** An item with its effective price in a project's currency. */
export interface PricedItem extends BudgetItem {
  /** Price of one metric `unit`; 0 if the item has no price. */
  unitPrice: number;
  /** Price of one unit of the project's unit system; null if the item has no price. */
  displayPrice: number | null;
  /** The `displayPrice` without an override. */
  defaultDisplayPrice: number | null;
  isOverridden: boolean;
}

/** Returns the metric units in one displayed unit. */
export function getUnitSize(unit: QuantityUnit, unitSystem: UnitSystem): number {
  return unit === 'unit' ? 1 : getDisplayUnit(unit, unitSystem).size;
}

const indexOverrides = memoizeByReference(
  (overrides: PriceOverride[]) =>
    new Map(overrides.map((override) => [override.materialOrItemId, override.unitPrice])),
);

/** Keeps a typed price exact, and rounds to 2 decimals one that a unit or currency conversion made longer. */
function roundOverride(price: number): number {
  const typedPrice = roundDecimal(price, UNIT_PRICE_DIGITS.fractionDigits);
  return typedPrice === removeFloatError(price) ? typedPrice : roundDecimal(price);
}

export function getPricedItem(project: Project, item: BudgetItem): PricedItem {
  const unitSize = getUnitSize(item.unit, project.unit);
  const exchangeRate = getExchangeRate(project);
  const defaultPrice =
    item.basePrice === null || exchangeRate === null ? null : roundDecimal(item.basePrice * exchangeRate);
  const defaultDisplayPrice = defaultPrice === null ? null : roundDecimal(defaultPrice * unitSize);
  const overridePrice = indexOverrides(project.priceOverrides).get(item.itemId);
  const isOverridden = overridePrice !== undefined;
  return {
    ...item,
    unitPrice: overridePrice ?? defaultPrice ?? 0,
    displayPrice: isOverridden ? roundOverride(overridePrice * unitSize) : defaultDisplayPrice,
    defaultDisplayPrice,
    isOverridden,
  };
}
