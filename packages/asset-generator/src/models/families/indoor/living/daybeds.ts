import {
  addBox,
  addFrontProfile,
  addRoundedBox,
  asPrimary,
  FINISHES,
  getCellCenters,
  smoothOutline,
  TRAITS,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { addLegs } from '../parts/legs';
import { addFrontDisc } from '../parts/panels';
import { addThrowPillow } from '../parts/upholstery';

function buildFuton(model: Model): void {
  const width = 1.9;
  const frameHeight = 0.24;
  const panelCount = 5;
  const material = asPrimary(FINISHES.teal);
  addLegs(model, {
    shape: 'splayed',
    span: [width - 0.3, 0.6],
    height: frameHeight - 0.04,
    material: FINISHES.oak,
  });
  addBox(model, {
    size: [width - 0.06, 0.78, 0.04],
    position: [0, 0, frameHeight - 0.04],
    bevel: 0.008,
    material: FINISHES.oak,
  });
  for (const x of getCellCenters(panelCount, width)) {
    addRoundedBox(model, {
      size: [width / panelCount + 0.02, 0.66, 0.18],
      position: [x, -0.1, frameHeight],
      radius: 0.05,
      material,
    });
    addRoundedBox(model, {
      size: [width / panelCount + 0.02, 0.17, 0.6],
      position: [x, 0.25, frameHeight + 0.02],
      rotation: [-20, 0, 0],
      radius: 0.05,
      material,
    });
  }
}

function buildDaybed(model: Model): void {
  const length = 1.95;
  const depth = 0.85;
  const frameHeight = 0.3;
  const padHeight = 0.12;
  const panelCount = 6;
  const material = asPrimary(FINISHES.leather);
  addLegs(model, {
    shape: 'tapered',
    span: [length - 0.3, depth - 0.12],
    height: frameHeight - 0.05,
    material: FINISHES.blackMetal,
  });
  addBox(model, {
    size: [length, depth, 0.05],
    position: [0, 0, frameHeight - 0.05],
    bevel: 0.008,
    material: FINISHES.walnut,
  });
  for (const x of getCellCenters(panelCount, length))
    addRoundedBox(model, {
      size: [length / panelCount + 0.01, depth, padHeight],
      position: [x, 0, frameHeight],
      radius: 0.035,
      material,
    });
  addFrontDisc(model, {
    radius: 0.1,
    depth: depth - 0.06,
    bevel: 0.025,
    segments: 12,
    position: [0.17 - length / 2, depth / 2 - 0.03, frameHeight + padHeight + 0.09],
    material,
  });
}

function buildChaiseLongue(model: Model): void {
  const length = 1.7;
  const depth = 0.68;
  const legHeight = 0.18;
  const material = asPrimary(FINISHES.blush);
  const headrestOutline = smoothOutline(
    [
      [-0.5, 0.3],
      [-0.64, 0.55],
      [-0.76, 0.82],
      [-0.92, 0.84],
      [-0.95, 0.7],
      [-0.86, 0.6],
      [-0.83, 0.26],
    ],
    3,
    true,
  );
  const backrestCurve = smoothOutline(
    [
      [0.45, 0.42],
      [0.2, 0.6],
      [-0.15, 0.68],
      [-0.5, 0.88],
      [-0.82, 0.8],
    ],
    3,
  );
  addLegs(model, {
    shape: 'turned',
    span: [length - 0.18, depth - 0.14],
    height: legHeight,
    thickness: 0.065,
    material: FINISHES.walnut,
  });
  // Frame
  addBox(model, { size: [length, depth, 0.12], position: [0, 0, legHeight], bevel: 0.02, material });
  // Seat
  addRoundedBox(model, {
    size: [length - 0.1, depth, 0.14],
    position: [0.05, 0, legHeight + 0.12],
    radius: 0.06,
    material,
  });
  // Headrest
  addFrontProfile(model, {
    outline: headrestOutline,
    depth: depth + 0.02,
    bevel: 0.02,
    creaseAngle: 60,
    material,
  });
  // Backrest
  addFrontProfile(model, {
    outline: [[-0.82, 0.25], [0.45, 0.25], ...backrestCurve],
    depth: 0.11,
    bevel: 0.025,
    creaseAngle: 60,
    position: [0, depth / 2 - 0.03, 0],
    material,
  });
  addThrowPillow(model, { position: [-0.38, 0.08, 0.43], rotation: [-22, 0, 45], material: FINISHES.cream });
}

export const daybeds: ModelFamily = {
  kind: 'daybed',
  category: 'living',
  traits: TRAITS.upholstery,
  name: { en: 'Daybed', es: 'Diván' },
  keywords: ['couch', 'sofa'],
  snapsToWall: true,
  variants: [
    {
      id: 'sofa-bed',
      name: { en: 'Sofa bed', es: 'Sofá cama' },
      price: 620,
      keywords: ['futon'],
      build: buildFuton,
    },
    {
      id: 'daybed-leather',
      name: { en: 'Leather daybed', es: 'Diván de piel' },
      price: 1400,
      build: buildDaybed,
    },
    {
      id: 'chaise-longue',
      name: { en: 'Chaise longue', es: 'Chaise longue' },
      price: 890,
      build: buildChaiseLongue,
    },
  ],
};
