import {
  addBeam,
  addBox,
  addCylinder,
  addSideProfile,
  createRectangle,
  FINISHES,
  mirrorX,
} from '../../../kit';
import { TRAITS, type Model, type ModelFamily } from '../../../kit';
import { createPaint, VEHICLE_GLASS } from './parts/carBody';
import { addSideWindows } from './parts/fittings';
import { addWheel } from './parts/wheels';

function buildCaravan(model: Model): void {
  const bodyWidth = 2.1;
  const floorHeight = 0.42;
  const hitchY = -3.1;
  const side = createRectangle({
    size: [4.2, 2.05],
    center: [0, floorHeight + 1.025],
    radius: 0.7,
    segments: 5,
  });
  addSideProfile(model, {
    outline: side,
    width: bodyWidth,
    bevel: 0.1,
    creaseAngle: 50,
    material: createPaint('#EFEBDD'),
  });
  addBox(model, {
    size: [bodyWidth + 0.03, 4.22, 0.25],
    position: [0, 0, 1.05],
    bevel: 0.05,
    material: FINISHES.teal,
  });
  for (const y of [-1.1, 1.1]) addSideWindows(model, { bodyWidth, size: [0.95, 0.55], center: [y, 1.75] });
  addBox(model, { size: [1.5, 0.12, 0.48], position: [0, -2.07, 1.4], bevel: 0.04, material: VEHICLE_GLASS });
  addBox(model, {
    size: [0.08, 0.62, 1.65],
    position: [bodyWidth / 2, -0.15, 0.55],
    bevel: 0.03,
    material: FINISHES.linen,
  });
  addBox(model, { size: [0.6, 0.6, 0.1], position: [0, 0, 2.46], bevel: 0.04, material: FINISHES.gray });
  mirrorX(model, () => {
    addWheel(model, { radius: 0.33, width: 0.2, position: [bodyWidth / 2 - 0.04, 0.55, 0] });
    addBeam(model, {
      start: [0.65, -1.2, floorHeight],
      end: [0, hitchY, floorHeight],
      width: 0.08,
      material: FINISHES.steel,
    });
  });
  addCylinder(model, {
    radius: 0.035,
    height: 0.75,
    position: [0, hitchY + 0.15, 0],
    segments: 8,
    material: FINISHES.steel,
  });
}

export const caravans: ModelFamily = {
  kind: 'caravan',
  category: 'vehicles',
  traits: TRAITS.vehicle,
  name: { en: 'Caravans', es: 'Caravanas' },
  keywords: ['trailer', 'camper', 'remolque'],
  variants: [
    {
      id: 'caravan-touring',
      name: { en: 'Travel trailer', es: 'Caravana' },
      price: 24000,
      build: buildCaravan,
    },
  ],
};
