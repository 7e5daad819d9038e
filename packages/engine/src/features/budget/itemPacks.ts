import {
  CONSTRUCTION_PACKS,
  type ConstructionItemId,
  findMaterial,
  MATERIAL_PACKS,
  type Pack,
  PAINT_PACK,
  PIECE_PACK,
} from '@atrio/catalog';

import { getBudgetSettings } from '../../model/schemas/budgetSettingsSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { BudgetItem } from './budgetItems';
import { getUnitSize } from './prices';

function findDefaultPack({ itemKind, itemId, unit }: BudgetItem): Pack | undefined {
  switch (itemKind) {
    case 'material':
      return unit === 'l' ? PAINT_PACK : MATERIAL_PACKS[findMaterial(itemId)?.category ?? 'tile'];
    case 'construction':
      return CONSTRUCTION_PACKS[itemId as ConstructionItemId];
    case 'opening':
    case 'object':
    case 'namedBox':
      return unit === 'unit' ? PIECE_PACK : undefined;
    default:
      return undefined;
  }
}

/** Returns true for an item that is cut or spread, so that more is bought than is measured. */
export function hasWaste(item: BudgetItem): boolean {
  const pack = findDefaultPack(item);
  return item.unit !== 'unit' && pack !== undefined && pack.kind !== 'module';
}

/** Returns undefined for an item that no shop sells. A default size is a whole number of imperial units. */
export function findPack(project: Project, item: BudgetItem, entryKey: string): Pack | undefined {
  const pack = findDefaultPack(item);
  if (!pack) return undefined;
  const unitSize = getUnitSize(item.unit, project.unit);
  const defaultSize = project.unit === 'metric' ? pack.size : Math.round(pack.size / unitSize) * unitSize;
  const storedPack = getBudgetSettings(project).packSizes.find(({ key }) => key === entryKey);
  return { kind: pack.kind, size: storedPack?.size ?? defaultSize };
}
