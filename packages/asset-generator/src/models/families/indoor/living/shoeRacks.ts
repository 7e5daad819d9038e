import {
  addSideProfile,
  asPrimary,
  FINISHES,
  getCellCenters,
  mirrorX,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
  type PartOptions,
  type Vec2,
} from '../../../kit';
import { addLowCabinet } from '../parts/cabinet';
import { ACCENT_FINISHES, getCyclicFinish } from '../parts/indoorFinishes';
import { addRack } from '../parts/tables';

function addShoePair(model: Model, options: PartOptions): void {
  const outline: Vec2[] = [
    [-0.13, 0],
    [0.13, 0],
    [0.13, 0.095],
    [0.03, 0.095],
    [-0.04, 0.06],
    [-0.125, 0.04],
  ];
  withTransform(model, options, () =>
    mirrorX(model, () =>
      addSideProfile(model, {
        outline,
        width: 0.085,
        bevel: 0.014,
        creaseAngle: 70,
        position: [0.048, 0, 0],
        material: options.material,
      }),
    ),
  );
}

function buildShoeRack(model: Model): void {
  const width = 0.8;
  const shelfHeights = [0.08, 0.32, 0.56];
  addRack(model, {
    size: [width, 0.3, 0.6],
    shelfHeights,
    material: asPrimary(FINISHES.pine),
    postMaterial: asPrimary(FINISHES.pine),
  });
  shelfHeights.forEach((z, rowIndex) =>
    getCellCenters(2, width - 0.12).forEach((x, index) =>
      addShoePair(model, {
        position: [x, 0, z],
        material: getCyclicFinish(ACCENT_FINISHES, rowIndex + 5 * index),
      }),
    ),
  );
}

export const shoeRacks: ModelFamily = {
  kind: 'shoe-rack',
  category: 'living',
  hasShelves: true,
  traits: TRAITS.solidObject,
  name: { en: 'Shoe rack', es: 'Zapatero' },
  keywords: ['shoes', 'entryway', 'zapatos', 'recibidor'],
  snapsToWall: true,
  variants: [
    {
      id: 'shoe-rack',
      name: { en: 'Shoe rack', es: 'Zapatero abierto' },
      price: 45,
      build: buildShoeRack,
    },
    {
      id: 'shoe-cabinet',
      name: { en: 'Shoe cabinet', es: 'Zapatero abatible' },
      price: 140,
      build: (model) =>
        addLowCabinet(model, {
          size: [0.9, 0.24, 1],
          columns: [
            ['drawer', 'drawer'],
            ['drawer', 'drawer'],
          ],
          material: asPrimary(FINISHES.oak),
          front: { profile: 'cane', handle: { shape: 'knob', material: FINISHES.blackMetal } },
          legs: { shape: 'square', height: 0.12, thickness: 0.03, material: FINISHES.blackMetal },
        }),
    },
  ],
};
