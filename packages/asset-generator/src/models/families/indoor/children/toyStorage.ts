import {
  addBox,
  addSideProfile,
  asPrimary,
  FINISHES,
  getCellCenters,
  mirrorX,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { addStorageBox } from '../parts/contents';
import { getCyclicFinish, INDOOR_FINISHES, TOY_FINISHES } from '../parts/indoorFinishes';
import { addFrontDisc } from '../parts/panels';
import { addRack } from '../parts/tables';

function buildBinRack(model: Model): void {
  const width = 0.86;
  const depth = 0.32;
  const shelfHeights = [0.06, 0.31, 0.56];
  addRack(model, {
    size: [width, depth, 0.76],
    shelfHeights,
    material: asPrimary(FINISHES.pine),
    postMaterial: asPrimary(FINISHES.pine),
  });
  shelfHeights.forEach((z, rowIndex) =>
    getCellCenters(3, width - 0.06).forEach((x, index) =>
      addStorageBox(model, {
        size: [0.28, depth + 0.02, 0.19],
        position: [x, 0, z],
        material: getCyclicFinish(TOY_FINISHES, index + 2 * rowIndex),
      }),
    ),
  );
}

function buildBookDisplay(model: Model): void {
  const width = 0.7;
  const stepDepth = 0.09;
  const stepRise = 0.2;
  // Sides
  mirrorX(model, () =>
    addSideProfile(model, {
      outline: [
        [-0.17, 0],
        [0.16, 0],
        [0.16, 0.76],
        [0.06, 0.76],
        [-0.17, 0.2],
      ],
      width: 0.02,
      bevel: 0.004,
      position: [width / 2, 0, 0],
      material: asPrimary(FINISHES.pine),
    }),
  );
  for (let row = 0; row < 3; row++) {
    withTransform(model, { position: [0, (row - 1) * stepDepth - 0.02, 0.06 + row * stepRise] }, () => {
      // Shelf
      addBox(model, { size: [width, stepDepth, 0.07], material: asPrimary(FINISHES.pine) });
      getCellCenters(3, width - 0.04).forEach((x, index) =>
        withTransform(model, { position: [x, 0, 0.05], rotation: [-8, 0, 0] }, () => {
          // Book and its cover picture
          addBox(model, {
            size: [0.19, 0.016, 0.22],
            material: getCyclicFinish(TOY_FINISHES, index + 2 * row),
          });
          addFrontDisc(model, {
            radius: 0.045,
            depth: 0.011,
            segments: 3 + 2 * index + row,
            position: [0, 0, 0.12],
            material: INDOOR_FINISHES.paper,
          });
        }),
      );
    });
  }
}

export const toyStorage: ModelFamily = {
  kind: 'toy-storage',
  category: 'children',
  hasShelves: true,
  traits: TRAITS.solidObject,
  name: { en: 'Toy storage', es: 'Organizador de juguetes' },
  keywords: ['kids', 'shelf', 'niños', 'estantería'],
  snapsToWall: true,
  variants: [
    {
      id: 'toy-bins',
      name: { en: 'Toy organizer', es: 'Organizador de juguetes' },
      price: 80,
      build: buildBinRack,
    },
    {
      id: 'picture-book-shelf',
      name: { en: 'Picture book shelf', es: 'Librería infantil' },
      price: 65,
      build: buildBookDisplay,
    },
  ],
};
