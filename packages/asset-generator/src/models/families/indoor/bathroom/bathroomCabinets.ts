import { asPrimary, FINISHES, TRAITS, type ModelFamily } from '../../../kit';
import { addCabinet, addLowCabinet } from '../parts/cabinet';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';

export const bathroomCabinets: ModelFamily = {
  kind: 'bathroom-cabinet',
  category: 'bathroom',
  hasShelves: true,
  traits: TRAITS.solidObject,
  name: { en: 'Bathroom cabinet', es: 'Armario de baño' },
  keywords: ['storage', 'cupboard', 'almacenaje'],
  snapsToWall: true,
  variants: [
    {
      id: 'mirror-cabinet',
      name: { en: 'Mirror cabinet', es: 'Armario con espejo' },
      price: 170,
      mounting: { type: 'wall', elevation: 1.2 },
      keywords: ['medicine', 'botiquín'],
      build: (model) =>
        addCabinet(model, {
          size: [0.8, 0.15, 0.65],
          columns: [['mirror'], ['mirror']],
          material: asPrimary(FINISHES.oak),
          elevation: 1.2,
        }),
    },
    {
      id: 'linen-tower',
      name: { en: 'Linen tower', es: 'Columna de baño' },
      price: 240,
      build: (model) =>
        addCabinet(model, {
          size: [0.42, 0.34, 1.8],
          columns: [['door', 'linen', 'linen', 'drawer', 'door']],
          material: asPrimary(FINISHES.oak),
          front: { material: FINISHES.white },
          legs: { shape: 'round', height: 0.12, thickness: 0.03, material: FINISHES.blackMetal },
        }),
    },
    {
      id: 'bathroom-cabinet-low',
      name: { en: 'Low bathroom cabinet', es: 'Mueble auxiliar de baño' },
      price: 130,
      build: (model) =>
        addLowCabinet(model, {
          size: [0.66, 0.32, 0.84],
          columns: [
            ['drawer', 'door'],
            ['linen', 'box', 'box'],
          ],
          material: asPrimary(INDOOR_FINISHES.sky),
          front: { profile: 'louvered', handle: { shape: 'knob', material: FINISHES.steel } },
          plinthHeight: 0.06,
          top: { material: FINISHES.pine, thickness: 0.025, overhang: 0.015 },
        }),
    },
  ],
};
