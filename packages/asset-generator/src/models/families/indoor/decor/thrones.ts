import {
  addBox,
  addRoundedBox,
  addSphere,
  asPrimary,
  createSymmetricOutline,
  FINISHES,
  getCellCenters,
  mirrorX,
  TRAITS,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { addFrame, createArchedOutline } from '../parts/panels';
import { addTufting } from '../parts/upholstery';

function buildThrone(model: Model): void {
  const width = 0.74;
  const depth = 0.62;
  const seatHeight = 0.44;
  const armHeight = 0.72;
  const backHeight = 1.55;
  const postThickness = 0.08;
  const material = asPrimary(FINISHES.walnut);
  const backOutline = createSymmetricOutline([
    [width / 2, seatHeight],
    [width / 2, backHeight - 0.1],
    [0.2, backHeight + 0.12],
    [0, backHeight + 0.26],
  ]);
  // Base
  addBox(model, { size: [width, depth, seatHeight - 0.08], position: [0, 0, 0.08], bevel: 0.01, material });
  // Cushion
  addRoundedBox(model, {
    size: [width - postThickness, depth, 0.1],
    position: [0, -0.01, seatHeight],
    radius: 0.045,
    material: FINISHES.red,
  });
  // Back
  addFrame(model, {
    outline: backOutline,
    border: 0.06,
    depth: 0.07,
    position: [0, depth / 2, 0],
    material: FINISHES.brass,
    panelMaterial: FINISHES.red,
  });
  addTufting(model, {
    size: [0.52, 0.85],
    columnCount: 3,
    rowCount: 5,
    position: [0, depth / 2, 1.08],
    material: FINISHES.brass,
  });
  // Carved arches
  for (const x of getCellCenters(3, width - 0.12))
    addFrame(model, {
      outline: createArchedOutline({ width: 0.16, height: 0.24 }),
      border: 0.015,
      depth: 0.016,
      position: [x, -depth / 2, 0.14],
      material: FINISHES.brass,
    });
  mirrorX(model, () => {
    // Armrest
    addBox(model, {
      size: [postThickness - 0.01, depth, 0.06],
      position: [width / 2, 0, armHeight - 0.07],
      bevel: 0.012,
      material,
    });
    for (const { y, height } of [
      { y: -depth / 2, height: armHeight },
      { y: depth / 2, height: backHeight },
    ]) {
      // Post and finial
      addBox(model, {
        size: [postThickness, postThickness, height],
        position: [width / 2, y, 0],
        bevel: 0.012,
        material,
      });
      addSphere(model, {
        radius: 0.05,
        segments: 8,
        position: [width / 2, y, height + 0.04],
        material: FINISHES.brass,
      });
    }
  });
}

export const thrones: ModelFamily = {
  kind: 'throne',
  category: 'decor',
  traits: TRAITS.solidObject,
  name: { en: 'Throne', es: 'Trono' },
  keywords: ['castle', 'medieval', 'castillo'],
  snapsToWall: true,
  variants: [
    {
      id: 'throne',
      name: { en: 'Throne', es: 'Trono' },
      price: 3800,
      build: buildThrone,
    },
  ],
};
