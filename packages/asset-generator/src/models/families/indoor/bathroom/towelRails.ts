import {
  addRoundedBox,
  asPrimary,
  FINISHES,
  mirrorX,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
  type PartOptions,
  type Vec2,
} from '../../../kit';
import { addBarHandle } from '../parts/cabinetFronts';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addFrontDisc, addRungs, addUprights, addVentSlots } from '../parts/panels';

/** Adds a towel folded over a bar that runs along x through `position`. */
export function addHangingTowel(model: Model, options: PartOptions & { size: Vec2 }): void {
  const [width, length] = options.size;
  withTransform(model, options, () => {
    addRoundedBox(model, {
      size: [width, 0.045, length],
      position: [0, 0, 0.022 - length],
      radius: 0.02,
      material: options.material,
    });
    addVentSlots(model, {
      size: [width - 0.02, 0.06],
      count: 2,
      position: [0, -0.021, 0.11 - length],
      material: FINISHES.white,
    });
  });
}

function buildTowelBar(model: Model): void {
  addBarHandle(model, { length: 0.7, radius: 0.013, material: FINISHES.steel });
  mirrorX(model, () =>
    addFrontDisc(model, {
      radius: 0.028,
      depth: 0.012,
      position: [0.35, 0.004, 0],
      material: FINISHES.steel,
    }),
  );
  addHangingTowel(model, {
    size: [0.32, 0.55],
    position: [-0.13, -0.052, 0],
    material: asPrimary(FINISHES.teal),
  });
  addHangingTowel(model, { size: [0.22, 0.38], position: [0.17, -0.052, 0], material: INDOOR_FINISHES.sand });
}

function buildHeatedRail(model: Model): void {
  const width = 0.5;
  const height = 1.15;
  const standoff = 0.07;
  addUprights(model, { count: 2, width, height, radius: 0.017, material: asPrimary(FINISHES.charcoal) });
  for (const z of [0.06, 0.47, 0.88])
    addRungs(model, {
      count: 4,
      width,
      height: 0.21,
      radius: 0.011,
      position: [0, 0, z],
      material: asPrimary(FINISHES.charcoal),
    });
  for (const z of [0.15, height - 0.15])
    mirrorX(model, () =>
      addFrontDisc(model, {
        radius: 0.015,
        depth: standoff,
        position: [width / 2, standoff, z],
        material: asPrimary(FINISHES.charcoal),
      }),
    );
  addHangingTowel(model, { size: [0.32, 0.45], position: [0, -0.012, 0.68], material: INDOOR_FINISHES.clay });
}

function buildTowelLadder(model: Model): void {
  const width = 0.48;
  const height = 1.65;
  withTransform(model, { rotation: [-10, 0, 0] }, () => {
    addUprights(model, { count: 2, width, height, radius: 0.019, material: asPrimary(FINISHES.oak) });
    addRungs(model, {
      count: 5,
      width,
      height: 1.2,
      radius: 0.013,
      position: [0, 0, 0.3],
      material: asPrimary(FINISHES.oak),
    });
    addHangingTowel(model, { size: [0.34, 0.48], position: [0, 0, 1.5], material: FINISHES.sage });
    addHangingTowel(model, { size: [0.3, 0.42], position: [0, 0, 0.9], material: FINISHES.blush });
  });
}

export const towelRails: ModelFamily = {
  kind: 'towel-rail',
  category: 'bathroom',
  traits: TRAITS.solidObject,
  name: { en: 'Towel rail', es: 'Toallero' },
  keywords: ['towel rack', 'toalla'],
  snapsToWall: true,
  variants: [
    {
      id: 'towel-bar',
      name: { en: 'Towel bar', es: 'Toallero de barra' },
      price: 35,
      mounting: { type: 'wall', elevation: 0.7 },
      build: buildTowelBar,
    },
    {
      id: 'towel-rail-heated',
      name: { en: 'Heated towel rail', es: 'Radiador toallero' },
      price: 210,
      mounting: { type: 'wall', elevation: 0.5 },
      keywords: ['radiator'],
      build: buildHeatedRail,
    },
    {
      id: 'towel-ladder',
      name: { en: 'Towel ladder', es: 'Toallero de escalera' },
      price: 55,
      build: buildTowelLadder,
    },
  ],
};
