import {
  addCylinder,
  addRoundedBox,
  addTorus,
  asPrimary,
  FINISHES,
  repeatRadially,
  setSurfaceHeight,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addLegs } from '../parts/legs';
import { addFrame, addFrontDisc, addRail, createUprightRectangle } from '../parts/panels';

function buildSafe(model: Model): void {
  const side = 0.52;
  const height = 0.68;
  const footHeight = 0.04;
  const doorFront = -side / 2 - 0.025;
  addLegs(model, {
    shape: 'round',
    span: [side - 0.1, side - 0.1],
    height: footHeight,
    thickness: 0.06,
    material: FINISHES.black,
  });
  // Body
  addRoundedBox(model, {
    size: [side, side, height],
    position: [0, 0, footHeight],
    radius: 0.025,
    material: asPrimary(INDOOR_FINISHES.forest),
  });
  // Door
  addFrame(model, {
    outline: createUprightRectangle(side - 0.09, height - 0.1),
    border: 0.012,
    depth: 0.05,
    position: [0, doorFront + 0.015, footHeight + 0.05],
    material: FINISHES.brass,
    panelMaterial: asPrimary(INDOOR_FINISHES.forest),
  });
  // Dial
  addFrontDisc(model, {
    radius: 0.05,
    depth: 0.04,
    bevel: 0.012,
    position: [0, doorFront + 0.015, 0.54],
    material: FINISHES.chrome,
  });
  withTransform(model, { position: [0, doorFront - 0.02, 0.32], rotation: [90, 0, 0] }, () => {
    // Handwheel
    addCylinder(model, {
      radius: 0.022,
      height: 0.05,
      segments: 8,
      position: [0, 0, -0.04],
      material: FINISHES.chrome,
    });
    addTorus(model, { radius: 0.09, tubeRadius: 0.01, material: FINISHES.chrome });
    repeatRadially(model, 3, () =>
      addRail(model, { length: 0.18, radius: 0.007, segments: 5, material: FINISHES.chrome }),
    );
  });
  setSurfaceHeight(model, footHeight + height);
}

export const safes: ModelFamily = {
  kind: 'safe',
  category: 'office',
  traits: { ...TRAITS.solidObject, isBuiltIn: true },
  name: { en: 'Safe', es: 'Caja fuerte' },
  keywords: ['security', 'strongbox', 'seguridad'],
  snapsToWall: true,
  variants: [
    {
      id: 'safe',
      name: { en: 'Safe', es: 'Caja fuerte' },
      price: 650,
      build: buildSafe,
    },
  ],
};
