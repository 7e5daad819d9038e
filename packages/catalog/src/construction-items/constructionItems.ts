import type { LocalizedText } from '../localizedText';
import type { QuantityUnit } from '../materials/material';
import { RENOVATION_ITEMS } from './renovationItems';

/** Priced work that is not a material, an opening style or a catalog item. */
interface ConstructionItem {
  name: LocalizedText;
  unit: QuantityUnit;
  /** Estimated price in USD for one `unit`. */
  unitPrice: number;
}

/** By id. The price of a building system is added to the price of the wall's material. */
export const CONSTRUCTION_ITEMS = {
  foundations: { name: { en: 'Strip foundations', es: 'Zapata corrida' }, unit: 'm', unitPrice: 110 },
  'ground-slab': { name: { en: 'Ground slab', es: 'Solera' }, unit: 'm2', unitPrice: 65 },
  'floor-slab': { name: { en: 'Upper floor slab', es: 'Forjado' }, unit: 'm2', unitPrice: 85 },
  'roof-structure': {
    name: { en: 'Roof structure', es: 'Estructura de cubierta' },
    unit: 'm2',
    unitPrice: 65,
  },
  // An allowance includes its labor.
  'allowance-electrical': {
    name: { en: 'Wiring allowance', es: 'Previsión de electricidad' },
    unit: 'm2',
    unitPrice: 85,
  },
  'allowance-plumbing': {
    name: { en: 'Plumbing allowance', es: 'Previsión de fontanería' },
    unit: 'm2',
    unitPrice: 80,
  },
  'allowance-heating': {
    name: { en: 'Heating allowance', es: 'Previsión de calefacción' },
    unit: 'm2',
    unitPrice: 80,
  },
  'skirting-standard': { name: { en: 'Standard skirting', es: 'Rodapié estándar' }, unit: 'm', unitPrice: 5 },
  'system-log': { name: { en: 'Log wall assembly', es: 'Montaje de troncos' }, unit: 'm2', unitPrice: 55 },
  'system-timber-frame': {
    name: { en: 'Timber frame', es: 'Entramado de madera' },
    unit: 'm2',
    unitPrice: 85,
  },
  'system-post-beam': {
    name: { en: 'Post and beam frame', es: 'Estructura de poste y viga' },
    unit: 'm2',
    unitPrice: 110,
  },
  'system-adobe': { name: { en: 'Adobe blockwork', es: 'Fábrica de adobe' }, unit: 'm2', unitPrice: 52 },
  'system-rammed-earth': {
    name: { en: 'Rammed earth formwork', es: 'Encofrado de tapial' },
    unit: 'm2',
    unitPrice: 45,
  },
  'system-quincha': { name: { en: 'Quincha frame', es: 'Armazón de quincha' }, unit: 'm2', unitPrice: 36 },
  'gable-walls': { name: { en: 'Gable walls', es: 'Hastiales' }, unit: 'm2', unitPrice: 75 },
  skirting: { name: { en: 'Skirting', es: 'Rodapié' }, unit: 'm', unitPrice: 8 },
  gutter: { name: { en: 'Gutter', es: 'Canalón' }, unit: 'm', unitPrice: 18 },
  downpipe: { name: { en: 'Downpipe', es: 'Bajante' }, unit: 'unit', unitPrice: 45 },
  'stair-step-straight': {
    name: { en: 'Straight stair step', es: 'Peldaño de escalera recta' },
    unit: 'unit',
    unitPrice: 140,
  },
  'stair-step-l': {
    name: { en: 'L-shaped stair step', es: 'Peldaño de escalera en L' },
    unit: 'unit',
    unitPrice: 170,
  },
  'stair-step-u': {
    name: { en: 'U-shaped stair step', es: 'Peldaño de escalera en U' },
    unit: 'unit',
    unitPrice: 190,
  },
  'stair-step-spiral': {
    name: { en: 'Spiral stair step', es: 'Peldaño de escalera de caracol' },
    unit: 'unit',
    unitPrice: 240,
  },
  'porch-post': {
    name: { en: 'Timber porch post', es: 'Pilar de madera para porche' },
    unit: 'unit',
    unitPrice: 140,
  },
  'porch-beam': {
    name: { en: 'Timber porch beam', es: 'Viga de madera para porche' },
    unit: 'm',
    unitPrice: 45,
  },
  'level-step': {
    name: { en: 'Step between floor levels', es: 'Peldaño entre niveles' },
    unit: 'm',
    unitPrice: 90,
  },
  'handrail-balusters': {
    name: { en: 'Baluster railing', es: 'Barandilla de barrotes' },
    unit: 'm',
    unitPrice: 120,
  },
  'handrail-glass': {
    name: { en: 'Glass panel railing', es: 'Barandilla acristalada' },
    unit: 'm',
    unitPrice: 290,
  },
  'ramp-slab': { name: { en: 'Ramp slab', es: 'Losa de rampa' }, unit: 'm2', unitPrice: 130 },
  elevator: { name: { en: 'Elevator', es: 'Ascensor' }, unit: 'unit', unitPrice: 22_000 },
  'elevator-stop': {
    name: { en: 'Elevator stop', es: 'Parada de ascensor' },
    unit: 'unit',
    unitPrice: 4_500,
  },
  'kitchen-run-base': {
    name: { en: 'Fitted base units', es: 'Muebles bajos a medida' },
    unit: 'm',
    unitPrice: 340,
  },
  'kitchen-run-wall': {
    name: { en: 'Fitted wall units', es: 'Muebles altos a medida' },
    unit: 'm',
    unitPrice: 220,
  },
  'kitchen-run-worktop': {
    name: { en: 'Worktop cutting and fitting', es: 'Corte y montaje de encimera' },
    unit: 'm',
    unitPrice: 70,
  },
  'kitchen-run-drawers': {
    name: { en: 'Set of kitchen drawers', es: 'Juego de cajones de cocina' },
    unit: 'unit',
    unitPrice: 120,
  },
  'kitchen-run-sink': {
    name: { en: 'Inset sink with faucet', es: 'Fregadero encastrado con grifo' },
    unit: 'unit',
    unitPrice: 290,
  },
  'kitchen-run-hob': {
    name: { en: 'Induction hob', es: 'Placa de inducción' },
    unit: 'unit',
    unitPrice: 430,
  },
  'kitchen-run-oven': { name: { en: 'Built-in oven', es: 'Horno empotrado' }, unit: 'unit', unitPrice: 480 },
  'kitchen-run-dishwasher': {
    name: { en: 'Built-in dishwasher', es: 'Lavavajillas integrable' },
    unit: 'unit',
    unitPrice: 590,
  },
  'kitchen-run-hood': {
    name: { en: 'Hood over the hob', es: 'Campana sobre la placa' },
    unit: 'unit',
    unitPrice: 280,
  },
  'earthwork-cut': { name: { en: 'Excavation', es: 'Excavación' }, unit: 'm3', unitPrice: 28 },
  'earthwork-fill': { name: { en: 'Earth fill', es: 'Relleno de tierras' }, unit: 'm3', unitPrice: 22 },
  ...RENOVATION_ITEMS,
} satisfies Record<string, ConstructionItem>;

export type ConstructionItemId = keyof typeof CONSTRUCTION_ITEMS;
