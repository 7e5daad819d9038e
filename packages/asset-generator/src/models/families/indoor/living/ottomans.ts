import {
  addBox,
  addLathe,
  addLoft,
  addRoundedBox,
  asPrimary,
  FINISHES,
  getCellCenters,
  mirrorY,
  smoothOutline,
  type Model,
  type ModelFamily,
  type Vec2,
} from '../../../kit';
import { addLegs } from '../parts/legs';
import { createLobedOutline, createScaledSections } from '../parts/outlines';
import { addCrossLegs } from '../parts/tables';
import { addCurvedBack } from '../parts/upholstery';

function buildTuftedOttoman(model: Model): void {
  const width = 0.9;
  const depth = 0.6;
  const legHeight = 0.13;
  const baseHeight = 0.17;
  const material = asPrimary(FINISHES.navy);
  addLegs(model, {
    shape: 'turned',
    span: [width - 0.12, depth - 0.12],
    height: legHeight,
    thickness: 0.06,
    material: FINISHES.walnut,
  });
  addBox(model, { size: [width, depth, baseHeight], position: [0, 0, legHeight], bevel: 0.02, material });
  for (const x of getCellCenters(3, width - 0.02)) {
    mirrorY(model, () =>
      addRoundedBox(model, {
        size: [width / 3 + 0.02, depth / 2 + 0.02, 0.14],
        position: [x, depth / 4 - 0.005, legHeight + baseHeight - 0.02],
        radius: 0.05,
        material,
      }),
    );
  }
}

function buildKnittedPouf(model: Model): void {
  const ribs = createLobedOutline({ radius: 0.27, amplitude: 0.012, lobeCount: 20 });
  const profile: Vec2[] = [
    [0.6, 0],
    [0.9, 0.06],
    [1, 0.17],
    [0.9, 0.29],
    [0.55, 0.35],
    [0.08, 0.33],
  ];
  addLoft(model, {
    sections: createScaledSections(ribs, profile),
    creaseAngle: 45,
    material: asPrimary(FINISHES.mustard),
  });
}

function buildFootstool(model: Model): void {
  const frameHeight = 0.34;
  addCrossLegs(model, { span: [0.44, 0.38], height: frameHeight, thickness: 0.032, material: FINISHES.oak });
  addRoundedBox(model, {
    size: [0.56, 0.42, 0.1],
    position: [0, 0, frameHeight],
    radius: 0.04,
    material: asPrimary(FINISHES.sage),
  });
}

function buildBeanBag(model: Model): void {
  const material = asPrimary(FINISHES.rust);
  const seatProfile = smoothOutline(
    [
      [0, 0],
      [0.38, 0.02],
      [0.47, 0.17],
      [0.38, 0.33],
      [0.18, 0.32],
      [0, 0.28],
    ],
    2,
  );
  addLathe(model, { profile: seatProfile, creaseAngle: 90, material });
  addCurvedBack(model, {
    radius: 0.29,
    thickness: 0.32,
    height: 0.62,
    endHeight: 0.26,
    sweep: 190,
    position: [0, 0, 0.12],
    material,
  });
}

export const ottomans: ModelFamily = {
  kind: 'ottoman',
  category: 'living',
  name: { en: 'Ottoman', es: 'Puf' },
  keywords: ['pouffe', 'footrest', 'reposapiés'],
  variants: [
    {
      id: 'ottoman-tufted',
      name: { en: 'Tufted ottoman', es: 'Otomana capitoné' },
      price: 260,
      build: buildTuftedOttoman,
    },
    {
      id: 'pouf-knitted',
      name: { en: 'Knitted pouf', es: 'Puf de punto' },
      price: 70,
      build: buildKnittedPouf,
    },
    {
      id: 'footstool',
      name: { en: 'Footstool', es: 'Reposapiés' },
      price: 110,
      build: buildFootstool,
    },
    {
      id: 'bean-bag',
      name: { en: 'Bean bag', es: 'Puf sillón' },
      price: 120,
      build: buildBeanBag,
    },
  ],
};
