import { rejectCommand } from '../../commands/entities/editResult';
import { acceptCommand, type CommandResult } from '../../commands/synchronization/defineCommand';
import {
  MAX_UNIT_PRICE,
  priceOverrideSchema,
  type PriceOverride,
} from '../../model/schemas/priceOverrideSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { BudgetItem } from './budgetItems';
import { getUnitPriceDigits } from './money';
import { getPricedItem, getUnitSize } from './prices';
import { roundDecimal } from './rounding';
import { updateCustomLine } from './settingsCommands';

function getOtherOverrides(project: Project, itemId: string): PriceOverride[] {
  return project.priceOverrides.filter((override) => override.materialOrItemId !== itemId);
}

/** Overrides the price of `item`. `displayPrice` is in the project's currency, for one displayed unit. */
export function setPrice(project: Project, item: BudgetItem, displayPrice: number): CommandResult {
  const roundedPrice = roundDecimal(displayPrice, getUnitPriceDigits(project.currency));
  if (item.itemKind === 'custom') return updateCustomLine(project, item.itemId, { unitPrice: roundedPrice });
  const pricedItem = getPricedItem(project, item);
  if (pricedItem.isOverridden && roundedPrice === pricedItem.displayPrice) return acceptCommand(project);

  const unitSize = getUnitSize(item.unit, project.unit);
  const override = {
    projectId: project.id,
    materialOrItemId: item.itemId,
    unitPrice: roundedPrice / unitSize,
  };
  if (!priceOverrideSchema.safeParse(override).success) {
    return rejectCommand('valueOutOfRange', {
      field: 'unitPrice',
      min: 0,
      max: Math.floor(MAX_UNIT_PRICE * unitSize),
    });
  }
  return acceptCommand({
    ...project,
    priceOverrides: [...getOtherOverrides(project, item.itemId), override],
  });
}

export function resetPrice(project: Project, itemId: string): CommandResult {
  const priceOverrides = getOtherOverrides(project, itemId);
  return acceptCommand(
    priceOverrides.length === project.priceOverrides.length ? project : { ...project, priceOverrides },
  );
}

export function resetAllPrices(project: Project): CommandResult {
  return acceptCommand(project.priceOverrides.length === 0 ? project : { ...project, priceOverrides: [] });
}
