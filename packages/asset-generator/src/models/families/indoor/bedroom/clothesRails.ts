import {
  addBeam,
  addBox,
  addTube,
  asPrimary,
  FINISHES,
  mirrorX,
  mirrorXY,
  TRAITS,
  type Model,
  type ModelFamily,
  type Vec2,
} from '../../../kit';
import { addGarments, addStorageBox } from '../parts/contents';
import { addLegs } from '../parts/legs';
import { createBentPath, createFrontPath } from '../parts/outlines';
import { addRail } from '../parts/panels';

const HEIGHT = 1.6;

function buildRollingRail(model: Model): void {
  const width = 1.1;
  const casterHeight = 0.07;
  const footLength = 0.46;
  const frame: Vec2[] = [
    [-width / 2, casterHeight],
    [-width / 2, HEIGHT],
    [width / 2, HEIGHT],
    [width / 2, casterHeight],
  ];
  addLegs(model, {
    shape: 'caster',
    span: [width, footLength - 0.04],
    height: casterHeight,
    material: FINISHES.steel,
  });
  mirrorX(model, () =>
    addBox(model, {
      size: [0.03, footLength, 0.025],
      position: [width / 2, 0, casterHeight],
      material: asPrimary(FINISHES.blackMetal),
    }),
  );
  addTube(model, {
    path: createBentPath(createFrontPath(frame), 0.08),
    radius: 0.014,
    material: asPrimary(FINISHES.blackMetal),
  });
  addGarments(model, { length: width - 0.2, count: 7, position: [0, 0, HEIGHT] });
}

function buildWoodenRail(model: Model): void {
  const width = 0.95;
  const shelfHeight = 0.18;
  mirrorXY(model, () =>
    addBeam(model, {
      start: [width / 2, 0.26, 0],
      end: [width / 2, -0.02, HEIGHT + 0.1],
      width: 0.03,
      material: asPrimary(FINISHES.oak),
    }),
  );
  addRail(model, {
    length: width + 0.08,
    radius: 0.014,
    position: [0, 0, HEIGHT],
    material: asPrimary(FINISHES.oak),
  });
  addBox(model, {
    size: [width, 0.46, 0.02],
    position: [0, 0, shelfHeight],
    bevel: 0.004,
    material: asPrimary(FINISHES.oak),
  });
  addStorageBox(model, {
    size: [0.4, 0.36, 0.24],
    position: [0.2, 0, shelfHeight + 0.02],
    material: FINISHES.linen,
  });
  addGarments(model, { length: width - 0.25, count: 4, position: [0, 0, HEIGHT] });
}

export const clothesRails: ModelFamily = {
  kind: 'clothes-rail',
  category: 'bedroom',
  traits: TRAITS.openPlanFixture,
  name: { en: 'Clothes rail', es: 'Burro para ropa' },
  keywords: ['garment rack', 'hanger', 'perchero'],
  variants: [
    {
      id: 'clothes-rail',
      name: { en: 'Rolling clothes rail', es: 'Perchero burro con ruedas' },
      price: 60,
      build: buildRollingRail,
    },
    {
      id: 'clothes-rail-wood',
      name: { en: 'Wooden clothes rail', es: 'Perchero burro de madera' },
      price: 95,
      build: buildWoodenRail,
    },
  ],
};
