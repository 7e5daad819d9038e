import type { QuantityUnit } from '@atrio/catalog';

import { memoizeByReference } from '../../foundation/caches/referenceCache';
import { getDisplayUnit, isMeasureUnit } from '../../foundation/units/conversions';
import type { UnitSystem } from '../../foundation/units/unitSystem';
import type { PriceOverride } from '../../model/schemas/priceOverrideSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { BudgetItem } from './budgetItems';
import { getCurrencyDigits, getExchangeRate } from './currencies';
import { getUnitPriceDigits } from './money';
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
  return isMeasureUnit(unit) ? getDisplayUnit(unit, unitSystem).size : 1;
}

const indexOverrides = memoizeByReference(
  (overrides: PriceOverride[]) =>
    new Map(overrides.map((override) => [override.materialOrItemId, override.unitPrice])),
);

/** Keeps a typed price exact, and rounds one that a unit or currency conversion made longer. */
export function roundOverride(price: number, currency: string): number {
  const typedPrice = roundDecimal(price, getUnitPriceDigits(currency));
  return typedPrice === removeFloatError(price)
    ? typedPrice
    : roundDecimal(price, getCurrencyDigits(currency));
}

export function getPricedItem(project: Project, item: BudgetItem): PricedItem {
  const unitSize = getUnitSize(item.unit, project.unit);
  const exchangeRate = getExchangeRate(project);
  const fractionDigits = getCurrencyDigits(project.currency);
  const defaultPrice =
    item.basePrice === null || exchangeRate === null
      ? null
      : roundDecimal(item.basePrice * exchangeRate, fractionDigits);
  const defaultDisplayPrice =
    defaultPrice === null ? null : roundDecimal(defaultPrice * unitSize, fractionDigits);
  const overridePrice = indexOverrides(project.priceOverrides).get(item.itemId);
  const isOverridden = overridePrice !== undefined;
  return {
    ...item,
    unitPrice: overridePrice ?? defaultPrice ?? 0,
    displayPrice: isOverridden
      ? roundOverride(overridePrice * unitSize, project.currency)
      : defaultDisplayPrice,
    defaultDisplayPrice,
    isOverridden,
  };
}
