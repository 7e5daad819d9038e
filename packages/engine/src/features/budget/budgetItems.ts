import {
  catalogItems,
  CONSTRUCTION_ITEMS,
  CUSTOM_AREA_PRICE,
  materials,
  openingStyles,
  parseCustomMaterialId,
  roofOpeningStyles,
  TRADES,
  type ConstructionItemId,
  type LocalizedText,
  type QuantityUnit,
  type TradeId,
} from '@atrio/catalog';

import { getAreaItemId, getPieceItemId } from '../../model/materials/materialReferences';
import { findProjectMaterial } from '../../model/queries/materialQueries';
import type { Project } from '../../model/schemas/projectSchema';

type BudgetItemKind =
  | 'material'
  | 'construction'
  | 'opening'
  | 'object'
  | 'namedBox'
  | 'customFinish'
  | 'labor'
  | 'rate'
  | 'custom'
  | 'unknown';

/** Anything that can have a price. */
export interface BudgetItem {
  itemId: string;
  itemKind: BudgetItemKind;
  name: LocalizedText;
  unit: QuantityUnit;
  /** Estimated price in USD for one `unit`. */
  basePrice: number | null;
}

interface CatalogEntry {
  id: string;
  name: LocalizedText;
  unit?: QuantityUnit;
}

/** Estimated surcharge in USD for one door, window, object or kitchen unit in a custom color. */
const CUSTOM_FINISH_PRICE = 40;

function createItem(
  itemKind: BudgetItemKind,
  { id, name, unit = 'unit' }: CatalogEntry,
  basePrice: number | null = null,
): BudgetItem {
  return { itemId: id, itemKind, name, unit, basePrice };
}

const laborItems = Object.fromEntries(
  Object.entries(TRADES).map(([tradeId, { name, hourlyRate }]) => [
    tradeId,
    createItem('labor', { id: `labor-${tradeId}`, name, unit: 'h' }, hourlyRate),
  ]),
);

export const budgetItems: BudgetItem[] = [
  ...Object.values(laborItems),
  ...materials.map((material) => createItem('material', material, material.unitPrice)),
  ...Object.entries(CONSTRUCTION_ITEMS).map(([id, item]) =>
    createItem('construction', { id, ...item }, item.unitPrice),
  ),
  ...[...openingStyles, ...roofOpeningStyles].map((style) => createItem('opening', style, style.unitPrice)),
  ...catalogItems.map((item) => createItem('object', item, item.defaultPrice)),
];

const itemsById = new Map(budgetItems.map((item) => [item.itemId, item]));

export function createUnknownItem(id: string, unit: QuantityUnit): BudgetItem {
  return createItem('unknown', { id, unit, name: { en: `Unknown: ${id}`, es: `Desconocido: ${id}` } });
}

/** Returns the item of `itemKind` with `id`, or a labeled placeholder without a price. */
export function getBudgetItem(itemKind: Exclude<BudgetItemKind, 'material'>, id: string): BudgetItem {
  const item = itemsById.get(id);
  return item?.itemKind === itemKind ? item : createUnknownItem(id, 'unit');
}

/** Like `getBudgetItem`, for a material of the catalog or of `project` on a wall or ceiling. */
export function getFinishItem(project: Project, id: string): BudgetItem {
  const material = findProjectMaterial(project, id);
  return material ? createItem('material', material, material.unitPrice) : createUnknownItem(id, 'm2');
}

/** Like `getFinishItem`, for a floor or another solid surface. There a custom color is a material, and not paint. */
export function getMaterialItem(project: Project, id: string): BudgetItem {
  const item = getFinishItem(project, id);
  return item.unit === 'l' && parseCustomMaterialId(id)
    ? { ...item, itemId: getAreaItemId(id), unit: 'm2', basePrice: CUSTOM_AREA_PRICE }
    : item;
}

/** Returns the surcharge for one product in the custom material `id`. */
export function getCustomFinishItem(project: Project, id: string): BudgetItem {
  const { en, es } = getFinishItem(project, id).name;
  const name = { en: `${en}, custom finish`, es: `${es}, acabado a medida` };
  return createItem('customFinish', { id: getPieceItemId(id), name }, CUSTOM_FINISH_PRICE);
}

export function getConstructionItem(id: ConstructionItemId): BudgetItem {
  return getBudgetItem('construction', id);
}

export function getLaborItem(tradeId: TradeId): BudgetItem {
  return laborItems[tradeId];
}
