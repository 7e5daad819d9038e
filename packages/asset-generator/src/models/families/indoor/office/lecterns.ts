import {
  addBox,
  addFrontProfile,
  addSphere,
  addTube,
  asPrimary,
  createSymmetricOutline,
  FINISHES,
  mirrorX,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';

function buildLectern(model: Model): void {
  const columnHeight = 1.04;
  // Base
  addBox(model, { size: [0.56, 0.44, 0.04], bevel: 0.01, material: asPrimary(FINISHES.walnut) });
  // Column
  addFrontProfile(model, {
    outline: createSymmetricOutline([
      [0.13, 0.04],
      [0.22, columnHeight],
    ]),
    depth: 0.12,
    bevel: 0.008,
    material: asPrimary(FINISHES.walnut),
  });
  withTransform(model, { position: [0, 0, columnHeight - 0.01], rotation: [18, 0, 0] }, () => {
    // Desk and ledge
    addBox(model, { size: [0.6, 0.42, 0.04], bevel: 0.008, material: asPrimary(FINISHES.walnut) });
    addBox(model, { size: [0.56, 0.02, 0.025], position: [0, -0.19, 0.04], material: FINISHES.brass });
    // Open book
    mirrorX(model, () =>
      addBox(model, {
        size: [0.2, 0.28, 0.018],
        position: [0.1, -0.03, 0.04],
        bevel: 0.008,
        material: INDOOR_FINISHES.paper,
      }),
    );
  });
  // Microphone
  addTube(model, {
    path: [
      [0.25, 0.17, columnHeight + 0.07],
      [0.22, 0.15, 1.32],
      [0.12, 0.02, 1.4],
    ],
    radius: 0.006,
    subdivisions: 3,
    material: FINISHES.black,
  });
  addSphere(model, { radius: 0.022, segments: 8, position: [0.12, 0.02, 1.4], material: FINISHES.black });
}

export const lecterns: ModelFamily = {
  kind: 'lectern',
  category: 'office',
  traits: TRAITS.solidObject,
  name: { en: 'Lectern', es: 'Atril' },
  keywords: ['podium', 'pulpit', 'púlpito'],
  variants: [
    {
      id: 'lectern',
      name: { en: 'Lectern', es: 'Atril' },
      price: 360,
      build: buildLectern,
    },
  ],
};
