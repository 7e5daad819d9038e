import type { Project } from '../../model/schemas/projectSchema';
import {
  budgetItems,
  createUnknownItem,
  getBudgetItem,
  getCustomFinishItem,
  getFinishItem,
  getMaterialItem,
  type BudgetItem,
} from './budgetItems';
import { computeBom } from './computeBom';
import { getPricedItem, type PricedItem } from './prices';

export interface PriceListEntry extends PricedItem {
  /** True if the project's bill of materials has the item. */
  isUsed: boolean;
}

/** Returns the bundled and custom items and each unknown id that `project` uses or prices. Used ones are first. */
export function getPriceList(project: Project): PriceListEntry[] {
  const usedItems = computeBom(project)
    .flatMap((line) => line.measurements.at(0)?.item ?? [])
    // The list has the estimate of an opening at its standard size.
    .map((item) => (item.itemKind === 'opening' ? getBudgetItem('opening', item.itemId) : item));
  const usedIds = new Set(usedItems.map((item) => item.itemId));
  const overriddenItems = project.priceOverrides.map((override) =>
    createUnknownItem(override.materialOrItemId, 'unit'),
  );
  const customItems = project.customMaterials.flatMap(({ id }) => [
    getFinishItem(project, id),
    getMaterialItem(project, id),
    getCustomFinishItem(project, id),
  ]);
  const itemsById = new Map<string, BudgetItem>();
  [...usedItems, ...customItems, ...budgetItems, ...overriddenItems].forEach((item) => {
    if (!itemsById.has(item.itemId)) itemsById.set(item.itemId, item);
  });
  return [...itemsById.values()].map((item) => ({
    ...getPricedItem(project, item),
    isUsed: usedIds.has(item.itemId),
  }));
}
