import {
  addSideProfile,
  addTube,
  asPrimary,
  FINISHES,
  mirrorX,
  mirrorY,
  setLightPosition,
  TRAITS,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addLampStand, addMetalShade } from '../parts/lamps';
import { addPedestal } from '../parts/legs';
import { createBentPath, createFrontPath } from '../parts/outlines';
import { addFrontDisc, addRail, createArchedOutline } from '../parts/panels';

function buildArchitectLamp(model: Model): void {
  const joints = createFrontPath([
    [0, 0.04],
    [-0.1, 0.3],
    [0.14, 0.5],
  ]);
  addLampStand(model, { radius: 0.085, height: 0.05, material: asPrimary(FINISHES.mustard) });
  mirrorY(model, () =>
    addTube(model, {
      path: joints,
      radius: 0.006,
      position: [0, 0.012, 0],
      material: asPrimary(FINISHES.mustard),
    }),
  );
  for (const [x, , z] of joints)
    addFrontDisc(model, {
      radius: 0.016,
      depth: 0.044,
      position: [x, 0.022, z],
      material: FINISHES.blackMetal,
    });
  addMetalShade(model, {
    shape: 'cone',
    radius: 0.08,
    height: 0.16,
    position: [0.14, 0, 0.53],
    rotation: [-12, -32, 0],
    material: asPrimary(FINISHES.mustard),
  });
}

function buildBankersLamp(model: Model): void {
  const shadeWidth = 0.25;
  const shadeBottom = 0.29;
  addPedestal(model, { radius: 0.085, height: 0.22, stemRadius: 0.01, material: FINISHES.brass });
  mirrorX(model, () =>
    addTube(model, {
      path: createBentPath(
        createFrontPath([
          [0, 0.215],
          [shadeWidth / 2 + 0.008, 0.215],
          [shadeWidth / 2 + 0.008, shadeBottom + 0.03],
        ]),
        0.03,
      ),
      radius: 0.006,
      material: FINISHES.brass,
    }),
  );
  addSideProfile(model, {
    outline: createArchedOutline({ width: 0.14, height: 0.075 }),
    width: shadeWidth,
    bevel: 0.004,
    position: [0, 0, shadeBottom],
    rotation: [-22, 0, 0],
    material: asPrimary(FINISHES.green),
  });
  addRail(model, {
    length: shadeWidth - 0.05,
    radius: 0.022,
    position: [0, -0.02, shadeBottom],
    material: INDOOR_FINISHES.bulb,
  });
  setLightPosition(model, [0, -0.02, shadeBottom - 0.02]);
}

export const deskLamps: ModelFamily = {
  kind: 'desk-lamp',
  category: 'lighting',
  traits: TRAITS.solidObject,
  name: { en: 'Desk lamp', es: 'Lámpara de escritorio' },
  keywords: ['light', 'task lamp', 'work lamp', 'luz', 'flexo'],
  mounting: { type: 'surface' },
  variants: [
    {
      id: 'desk-lamp',
      name: { en: 'Desk lamp', es: 'Flexo' },
      price: 55,
      build: buildArchitectLamp,
    },
    {
      id: 'desk-lamp-banker',
      name: { en: 'Banker’s lamp', es: 'Lámpara de banquero' },
      price: 85,
      build: buildBankersLamp,
    },
  ],
};
