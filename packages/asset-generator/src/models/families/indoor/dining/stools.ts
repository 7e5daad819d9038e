import {
  addBox,
  addCylinder,
  addSideProfile,
  asPrimary,
  FINISHES,
  mirrorX,
  TRAITS,
  type Model,
  type ModelFamily,
  type Vec2,
} from '../../../kit';
import { addRadialLegs } from '../parts/legs';

function buildThreeLeggedStool(model: Model): void {
  const legHeight = 0.41;
  addRadialLegs(model, {
    count: 3,
    height: legHeight + 0.01,
    topRadius: 0.1,
    footRadius: 0.19,
    thickness: 0.045,
    material: FINISHES.pine,
  });
  addCylinder(model, {
    radius: 0.17,
    height: 0.04,
    bevel: 0.01,
    segments: 20,
    position: [0, 0, legHeight],
    material: asPrimary(FINISHES.rust),
  });
}

function buildStepStool(model: Model): void {
  const width = 0.42;
  const rise = 0.24;
  const run = 0.2;
  const outline: Vec2[] = [
    [-run, 0],
    [-0.13, 0],
    [-0.1, 0.08],
    [0.1, 0.08],
    [0.13, 0],
    [run, 0],
    [run, 2 * rise],
    [0, 2 * rise],
    [0, rise],
    [-run, rise],
  ];
  mirrorX(model, () =>
    addSideProfile(model, {
      outline,
      width: 0.022,
      position: [width / 2 - 0.03, 0, 0],
      material: asPrimary(FINISHES.sage),
    }),
  );
  addBox(model, {
    size: [width, run + 0.02, 0.022],
    position: [0, -run / 2 - 0.01, rise],
    bevel: 0.006,
    material: FINISHES.oak,
  });
  addBox(model, {
    size: [width, run + 0.04, 0.022],
    position: [0, run / 2, 2 * rise],
    bevel: 0.006,
    material: FINISHES.oak,
  });
}

export const stools: ModelFamily = {
  kind: 'stool',
  category: 'dining',
  traits: TRAITS.solidObject,
  name: { en: 'Stool', es: 'Taburete' },
  keywords: ['banqueta', 'banquito'],
  variants: [
    {
      id: 'stool',
      name: { en: 'Three-legged stool', es: 'Taburete de tres patas' },
      price: 35,
      build: buildThreeLeggedStool,
    },
    {
      id: 'step-stool',
      name: { en: 'Step stool', es: 'Taburete escalera' },
      price: 40,
      build: buildStepStool,
    },
  ],
};
