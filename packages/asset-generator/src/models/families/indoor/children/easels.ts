import {
  addBox,
  addCylinder,
  asPrimary,
  FINISHES,
  getCellCenters,
  mirrorX,
  TRAITS,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { TOY_FINISHES } from '../parts/indoorFinishes';
import { addAFrame } from '../parts/legs';
import { addLandscape } from '../parts/screens';

function buildEasel(model: Model): void {
  const width = 0.54;
  const height = 1.15;
  const lean = 12;
  const trayHeight = 0.5;
  addAFrame(model, { height, lean }, () => {
    // Legs
    mirrorX(model, () =>
      addBox(model, {
        size: [0.04, 0.022, height],
        position: [width / 2, 0, 0],
        bevel: 0.004,
        material: asPrimary(FINISHES.pine),
      }),
    );
    // Board
    addBox(model, {
      size: [width, 0.012, 0.58],
      position: [0, 0, trayHeight + 0.03],
      material: FINISHES.white,
    });
    addLandscape(model, { size: [0.42, 0.38], position: [0, -0.006, 0.67] });
    // Paint tray
    addBox(model, {
      size: [width, 0.1, 0.03],
      position: [0, -0.045, trayHeight],
      bevel: 0.005,
      material: asPrimary(FINISHES.pine),
    });
    getCellCenters(4, width - 0.1).forEach((x, index) =>
      addCylinder(model, {
        radius: 0.028,
        height: 0.06,
        segments: 8,
        position: [x, -0.055, trayHeight + 0.03],
        material: TOY_FINISHES[index],
      }),
    );
  });
}

export const easels: ModelFamily = {
  kind: 'easel',
  category: 'children',
  traits: TRAITS.solidObject,
  name: { en: 'Easel', es: 'Caballete' },
  keywords: ['painting', 'art', 'kids', 'pintura', 'niños'],
  variants: [
    {
      id: 'easel',
      name: { en: 'Art easel', es: 'Caballete de pintura' },
      price: 55,
      build: buildEasel,
    },
  ],
};
