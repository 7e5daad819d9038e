import type { MaterialCategory } from '../materials/material';
import type { ConstructionItemId } from './constructionItems';

type PackKind = 'can' | 'box' | 'pack' | 'roll' | 'bag' | 'pallet' | 'sheet' | 'length' | 'module' | 'piece';

/** What a shop sells an item in. `size` is in the item's metric unit. */
export interface Pack {
  kind: PackKind;
  size: number;
}

export const PAINT_PACK: Pack = { kind: 'can', size: 5 };
export const PIECE_PACK: Pack = { kind: 'piece', size: 1 };
const KITCHEN_MODULE_PACK: Pack = { kind: 'module', size: 0.6 };

/** For materials in m². */
export const MATERIAL_PACKS: Record<MaterialCategory, Pack> = {
  brick: { kind: 'pallet', size: 8 },
  stone: { kind: 'box', size: 1 },
  concrete: { kind: 'pallet', size: 8 },
  timber: { kind: 'pack', size: 2.2 },
  marble: { kind: 'box', size: 1 },
  granite: { kind: 'box', size: 1 },
  tile: { kind: 'box', size: 1.44 },
  plaster: { kind: 'bag', size: 2.5 },
  paint: { kind: 'box', size: 1.44 },
  carpet: { kind: 'roll', size: 20 },
  fabric: { kind: 'roll', size: 5 },
  roofing: { kind: 'pack', size: 3 },
  ground: { kind: 'pallet', size: 10 },
  metal: { kind: 'sheet', size: 2 },
  glass: { kind: 'box', size: 1 },
};

/** An item without a pack is made on site or to measure. */
export const CONSTRUCTION_PACKS: Partial<Record<ConstructionItemId, Pack>> = {
  skirting: { kind: 'length', size: 2.4 },
  'skirting-standard': { kind: 'length', size: 2.4 },
  gutter: { kind: 'length', size: 3 },
  downpipe: PIECE_PACK,
  'kitchen-run-base': KITCHEN_MODULE_PACK,
  'kitchen-run-wall': KITCHEN_MODULE_PACK,
  'kitchen-run-drawers': PIECE_PACK,
  'kitchen-run-sink': PIECE_PACK,
  'kitchen-run-hob': PIECE_PACK,
  'kitchen-run-oven': PIECE_PACK,
  'kitchen-run-dishwasher': PIECE_PACK,
  'kitchen-run-hood': PIECE_PACK,
};
