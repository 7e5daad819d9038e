import type { LocalizedText } from '../localizedText';
import type { MaterialCategory } from '../materials/material';
import type { ConstructionItemId } from './constructionItems';

/** In the order of work on a site. `hourlyRate` is an estimate in USD. */
export const TRADES = {
  builder: { name: { en: 'Builder', es: 'Albañilería' }, hourlyRate: 50 },
  roofer: { name: { en: 'Roofer', es: 'Tejados' }, hourlyRate: 50 },
  plumber: { name: { en: 'Plumber', es: 'Fontanería' }, hourlyRate: 65 },
  electrician: { name: { en: 'Electrician', es: 'Electricidad' }, hourlyRate: 65 },
  tiler: { name: { en: 'Tiler and floor layer', es: 'Solados y alicatados' }, hourlyRate: 45 },
  carpenter: { name: { en: 'Carpenter', es: 'Carpintería' }, hourlyRate: 50 },
  painter: { name: { en: 'Painter', es: 'Pintura' }, hourlyRate: 40 },
  landscaper: { name: { en: 'Landscaper', es: 'Obra exterior' }, hourlyRate: 40 },
} satisfies Record<string, { name: LocalizedText; hourlyRate: number }>;

export type TradeId = keyof typeof TRADES;

/** The trade that installs an item, and the estimated hours for one metric unit. 0 if its price includes them. */
export type LaborRule = [tradeId: TradeId, hoursPerUnit: number];

/** For one m² of a material that covers a floor, wall or ceiling. */
export const COVERING_LABOR: Record<MaterialCategory, LaborRule> = {
  brick: ['builder', 1],
  stone: ['tiler', 1.2],
  concrete: ['builder', 0.8],
  timber: ['carpenter', 0.5],
  marble: ['tiler', 1.2],
  granite: ['tiler', 1.2],
  tile: ['tiler', 1],
  plaster: ['builder', 0.6],
  paint: ['painter', 0.2],
  carpet: ['tiler', 0.25],
  fabric: ['painter', 0.4],
  roofing: ['roofer', 0.6],
  ground: ['landscaper', 0.3],
  metal: ['roofer', 0.8],
  glass: ['builder', 1.5],
};

/** The price of an item without a rule includes its labor. */
export const CONSTRUCTION_LABOR: Partial<Record<ConstructionItemId, LaborRule>> = {
  foundations: ['builder', 2.5],
  'ground-slab': ['builder', 1],
  'floor-slab': ['builder', 1.3],
  'roof-structure': ['carpenter', 1],
  'gable-walls': ['builder', 1.2],
  skirting: ['carpenter', 0.15],
  'skirting-standard': ['carpenter', 0.15],
  gutter: ['roofer', 0.25],
  downpipe: ['roofer', 1],
  'stair-step-straight': ['carpenter', 1.5],
  'stair-step-l': ['carpenter', 1.5],
  'stair-step-u': ['carpenter', 1.5],
  'stair-step-spiral': ['carpenter', 1.5],
  'porch-post': ['carpenter', 1.5],
  'porch-beam': ['carpenter', 0.4],
  'level-step': ['builder', 1],
  'handrail-balusters': ['carpenter', 1],
  'handrail-glass': ['carpenter', 1],
  'ramp-slab': ['builder', 1.3],
  'kitchen-run-base': ['carpenter', 2.5],
  'kitchen-run-wall': ['carpenter', 2],
  'kitchen-run-sink': ['plumber', 2],
  'kitchen-run-dishwasher': ['plumber', 1],
  'kitchen-run-hob': ['electrician', 1],
  'kitchen-run-oven': ['electrician', 1],
  'kitchen-run-hood': ['electrician', 1.5],
  'allowance-electrical': ['electrician', 0],
  'allowance-plumbing': ['plumber', 0],
  'allowance-heating': ['plumber', 0],
};
