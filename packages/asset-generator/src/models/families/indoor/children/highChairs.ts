import {
  addBox,
  addPrism,
  addRod,
  asPrimary,
  createRectangle,
  FINISHES,
  TRAITS,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { addBowl } from '../parts/contents';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addLegs } from '../parts/legs';
import { addCurvedBack, addRoundPad } from '../parts/upholstery';

function buildHighChair(model: Model): void {
  const seatHeight = 0.55;
  const trayHeight = 0.73;
  addLegs(model, {
    shape: 'splayed',
    span: [0.26, 0.26],
    height: seatHeight + 0.01,
    thickness: 0.036,
    material: FINISHES.oak,
  });
  // Seat
  addRoundPad(model, {
    radius: 0.2,
    height: 0.045,
    position: [0, 0, seatHeight],
    material: asPrimary(INDOOR_FINISHES.mint),
  });
  addCurvedBack(model, {
    radius: 0.185,
    thickness: 0.03,
    height: 0.36,
    endHeight: 0.17,
    sweep: 220,
    flare: 0.06,
    position: [0, 0, seatHeight + 0.02],
    material: asPrimary(INDOOR_FINISHES.mint),
  });
  // Tray and its post
  addPrism(model, {
    outline: createRectangle({ size: [0.44, 0.24], radius: 0.08 }),
    height: 0.028,
    bevel: 0.008,
    position: [0, -0.17, trayHeight],
    material: FINISHES.white,
  });
  addRod(model, {
    start: [0, -0.16, seatHeight + 0.03],
    end: [0, -0.16, trayHeight],
    radius: 0.018,
    material: asPrimary(INDOOR_FINISHES.mint),
  });
  // Footrest
  addBox(model, {
    size: [0.36, 0.09, 0.018],
    position: [0, -0.18, 0.3],
    bevel: 0.005,
    material: FINISHES.oak,
  });
  addBowl(model, {
    radius: 0.06,
    height: 0.04,
    position: [0.05, -0.19, trayHeight + 0.028],
    material: FINISHES.rust,
  });
}

export const highChairs: ModelFamily = {
  kind: 'high-chair',
  category: 'children',
  traits: TRAITS.solidObject,
  name: { en: 'High chair', es: 'Trona' },
  keywords: ['baby', 'bebé', 'silla'],
  variants: [
    {
      id: 'high-chair',
      name: { en: 'High chair', es: 'Trona' },
      price: 95,
      build: buildHighChair,
    },
  ],
};
