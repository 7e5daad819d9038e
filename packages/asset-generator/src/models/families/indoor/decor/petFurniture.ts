import {
  addBox,
  addCylinder,
  addRoundedBox,
  addSphere,
  asPrimary,
  FINISHES,
  mirrorXY,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { addBowl } from '../parts/contents';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addCord } from '../parts/lamps';
import { addFrontDisc, addRail } from '../parts/panels';
import { addCurvedBack, addRoundPad } from '../parts/upholstery';

function buildDogBed(model: Model): void {
  withTransform(model, { scale: [1.25, 1, 1] }, () => {
    addRoundPad(model, { radius: 0.32, height: 0.09, material: FINISHES.cream });
    addCurvedBack(model, {
      radius: 0.31,
      thickness: 0.13,
      height: 0.24,
      endHeight: 0.13,
      sweep: 290,
      flare: 0.1,
      material: asPrimary(INDOOR_FINISHES.denim),
    });
  });
  withTransform(model, { position: [0, -0.08, 0.108], rotation: [0, 0, 20] }, () => {
    addRail(model, { length: 0.16, radius: 0.017, material: FINISHES.rust });
    mirrorXY(model, () =>
      addSphere(model, { radius: 0.023, segments: 6, position: [0.085, 0.016, 0], material: FINISHES.rust }),
    );
  });
}

function buildCatTree(model: Model): void {
  const baseHeight = 0.04;
  const denBottom = 0.45;
  const denHeight = 0.32;
  const perches = [
    { x: 0.2, y: -0.08, bottom: baseHeight, top: 0.95 },
    { x: -0.16, y: 0.05, bottom: denBottom + denHeight, top: 1.28 },
  ];
  // Base
  addBox(model, { size: [0.72, 0.5, baseHeight], bevel: 0.015, material: asPrimary(INDOOR_FINISHES.stone) });
  // Den on its post
  addCylinder(model, {
    radius: 0.045,
    height: denBottom - baseHeight,
    segments: 10,
    position: [-0.16, 0.05, baseHeight],
    material: FINISHES.rattan,
  });
  addRoundedBox(model, {
    size: [0.38, 0.36, denHeight],
    position: [-0.16, 0.05, denBottom],
    radius: 0.03,
    material: asPrimary(INDOOR_FINISHES.stone),
  });
  addFrontDisc(model, {
    radius: 0.105,
    depth: 0.004,
    position: [-0.16, -0.13, denBottom + denHeight / 2],
    material: INDOOR_FINISHES.recess,
  });
  // Perch on its post
  for (const { x, y, bottom, top } of perches) {
    addCylinder(model, {
      radius: 0.045,
      height: top - bottom,
      segments: 10,
      position: [x, y, bottom],
      material: FINISHES.rattan,
    });
    addBowl(model, {
      radius: 0.2,
      height: 0.08,
      segments: 16,
      position: [x, y, top],
      material: asPrimary(INDOOR_FINISHES.stone),
    });
  }
  addCord(model, { length: 0.26, position: [0.34, -0.14, 0.99], material: FINISHES.cream });
  // Toy on the cord
  addSphere(model, { radius: 0.03, segments: 8, position: [0.34, -0.14, 0.71], material: FINISHES.red });
}

export const petFurniture: ModelFamily = {
  kind: 'pet-furniture',
  category: 'decor',
  traits: TRAITS.solidObject,
  name: { en: 'Pet furniture', es: 'Mueble para mascotas' },
  keywords: ['animal'],
  variants: [
    {
      id: 'dog-bed',
      name: { en: 'Dog bed', es: 'Cama para perro' },
      price: 60,
      build: buildDogBed,
    },
    {
      id: 'cat-tree',
      name: { en: 'Cat tree', es: 'Rascador para gatos' },
      price: 95,
      build: buildCatTree,
    },
  ],
};
