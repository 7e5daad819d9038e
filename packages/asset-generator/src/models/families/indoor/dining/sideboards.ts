import { asPrimary, FINISHES, TRAITS, type ModelFamily } from '../../../kit';
import { addLowCabinet } from '../parts/cabinet';
import type { HandleStyle } from '../parts/cabinetFronts';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';

const BRASS_KNOB: HandleStyle = { shape: 'knob', material: FINISHES.brass };

export const sideboards: ModelFamily = {
  kind: 'sideboard',
  category: 'dining',
  traits: TRAITS.solidObject,
  name: { en: 'Sideboard', es: 'Aparador' },
  keywords: ['buffet', 'credenza', 'cupboard', 'trinchero'],
  snapsToWall: true,
  variants: [
    {
      id: 'sideboard',
      name: { en: 'Sideboard', es: 'Aparador' },
      price: 680,
      build: (model) =>
        addLowCabinet(model, {
          size: [1.7, 0.45, 0.78],
          columns: [['door'], ['drawer', 'drawer', 'drawer'], ['door']],
          material: asPrimary(FINISHES.teak),
          front: { material: FINISHES.cream, handle: BRASS_KNOB },
          legs: { shape: 'splayed', height: 0.2, material: FINISHES.teak },
        }),
    },
    {
      id: 'sideboard-cane',
      name: { en: 'Cane sideboard', es: 'Aparador de rejilla' },
      price: 590,
      build: (model) =>
        addLowCabinet(model, {
          size: [1.4, 0.42, 0.8],
          columns: [['door'], ['door'], ['door']],
          material: asPrimary(FINISHES.charcoal),
          front: { profile: 'cane', handle: BRASS_KNOB },
          legs: { shape: 'tapered', height: 0.16, material: FINISHES.charcoal },
        }),
    },
    {
      id: 'sideboard-slatted',
      name: { en: 'Slatted sideboard', es: 'Aparador de listones' },
      price: 820,
      build: (model) =>
        addLowCabinet(model, {
          size: [1.5, 0.42, 0.76],
          columns: [['door'], ['door']],
          material: asPrimary(FINISHES.oak),
          front: { profile: 'slatted' },
          legs: { shape: 'hairpin', height: 0.2, material: FINISHES.blackMetal },
          top: { material: FINISHES.marble, thickness: 0.025, overhang: 0.02 },
        }),
    },
    {
      id: 'sideboard-farmhouse',
      name: { en: 'Farmhouse sideboard', es: 'Aparador rústico' },
      price: 740,
      build: (model) =>
        addLowCabinet(model, {
          size: [1.5, 0.46, 0.9],
          columns: [
            ['drawer', 'door'],
            ['drawer', { type: 'bottles', weight: 1.9 }, { type: 'box', weight: 1.6 }],
            ['drawer', 'door'],
          ],
          material: asPrimary(INDOOR_FINISHES.denim),
          front: { profile: 'shaker', handle: { shape: 'cup', material: FINISHES.brass } },
          plinthHeight: 0.08,
          top: { material: FINISHES.oak, thickness: 0.035, overhang: 0.025 },
        }),
    },
  ],
};
