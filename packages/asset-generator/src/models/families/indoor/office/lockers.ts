import { asPrimary, FINISHES, getCellCenters, TRAITS, type Model, type ModelFamily } from '../../../kit';
import { addCabinet } from '../parts/cabinet';
import { addVentSlots } from '../parts/panels';

function buildLockers(model: Model): void {
  const width = 0.94;
  const depth = 0.48;
  addCabinet(model, {
    size: [width, depth, 1.85],
    columns: [
      ['door', 'door'],
      ['door', 'door'],
      ['door', 'door'],
    ],
    material: FINISHES.gray,
    front: { material: asPrimary(FINISHES.blue), handle: { shape: 'knob', material: FINISHES.chrome } },
    legs: { shape: 'square', height: 0.12, material: FINISHES.charcoal },
  });
  for (const x of getCellCenters(3, width - 0.04)) {
    for (const z of [0.3, 1.68])
      addVentSlots(model, {
        size: [0.17, 0.13],
        count: 4,
        position: [x, -depth / 2 - 0.009, z],
        material: FINISHES.black,
      });
  }
}

export const lockers: ModelFamily = {
  kind: 'locker',
  category: 'office',
  traits: TRAITS.solidObject,
  name: { en: 'Locker', es: 'Taquilla' },
  keywords: ['changing room', 'casillero', 'vestuario'],
  snapsToWall: true,
  variants: [
    {
      id: 'lockers',
      name: { en: 'Lockers', es: 'Taquillas' },
      price: 380,
      build: buildLockers,
    },
  ],
};
