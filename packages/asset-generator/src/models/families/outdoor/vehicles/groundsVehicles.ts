import {
  addBeam,
  addBox,
  addCylinder,
  addRod,
  addRoundedBox,
  addSideProfile,
  addSphere,
  addTorus,
  createFinish,
  FINISHES,
  mirrorX,
  TRAITS,
  withTransform,
  type Finish,
  type Model,
  type ModelFamily,
  type Vec2,
  type Vec3,
} from '../../../kit';
import { createRingSector } from '../../construction/shapes';
import { createPaint } from './parts/carBody';
import { HEADLIGHT } from './parts/carTrim';
import { addWheel } from './parts/wheels';

function addDriverSeat(
  model: Model,
  { width, position }: { width: number; position: Vec3 },
  material: Finish,
): void {
  withTransform(model, { position }, () => {
    const steeringHub: Vec3 = [Math.max(0, width / 2 - 0.28), -0.5, 0.38];
    addRoundedBox(model, { size: [width, 0.48, 0.12], radius: 0.05, material });
    addRoundedBox(model, {
      size: [width, 0.1, 0.42],
      position: [0, 0.22, 0.08],
      rotation: [-10, 0, 0],
      radius: 0.05,
      material,
    });
    addRod(model, {
      start: [steeringHub[0], -0.85, -0.15],
      end: steeringHub,
      radius: 0.025,
      material: FINISHES.black,
    });
    withTransform(model, { position: steeringHub, rotation: [-35, 0, 0] }, () => {
      addTorus(model, { radius: 0.16, tubeRadius: 0.018, tubeSegments: 4, material: FINISHES.black });
      addBox(model, { size: [0.32, 0.04, 0.015], material: FINISHES.black });
    });
  });
}

function buildGolfCart(model: Model): void {
  const paint = createPaint('#F0EFE8');
  const width = 1.15;
  const roofHeight = 1.75;
  const bodySide: Vec2[] = [
    [0, 0.28],
    [2.35, 0.28],
    [2.35, 0.66],
    [1.1, 0.66],
    [1.1, 0.36],
    [0.65, 0.36],
    [0.55, 0.82],
    [0.15, 0.68],
    [0, 0.5],
  ];
  addSideProfile(model, { outline: bodySide, width, bevel: 0.035, material: paint });
  addDriverSeat(model, { width: width - 0.1, position: [0, 1.38, 0.66] }, FINISHES.rattan);
  addRoundedBox(model, {
    size: [width + 0.05, 1.75, 0.08],
    position: [0, 1.25, roofHeight],
    radius: 0.04,
    material: FINISHES.green,
  });
  mirrorX(model, () => {
    for (const y of [0.35, 1.95])
      addWheel(model, { radius: 0.23, width: 0.18, position: [width / 2 - 0.03, y, 0], rimRatio: 0.55 });
    addRod(model, {
      start: [0.52, 0.45, 0.7],
      end: [0.52, 0.58, roofHeight],
      radius: 0.02,
      material: FINISHES.black,
    });
    addRod(model, {
      start: [0.52, 1.85, 0.6],
      end: [0.52, 1.95, roofHeight],
      radius: 0.02,
      material: FINISHES.black,
    });
    addSphere(model, { radius: 0.07, position: [0.38, 0.06, 0.53], segments: 8, material: HEADLIGHT });
    addCylinder(model, {
      radius: 0.12,
      height: 0.7,
      position: [0.22, 2.15, 0.62],
      rotation: [-8, 0, 0],
      segments: 8,
      material: FINISHES.navy,
    });
  });
}

function buildTractor(model: Model): void {
  const paint = createPaint('#3C7D36');
  const rim = createFinish('#EBC22C', 'gloss');
  const rearAxle = 2.35;
  const rearRadius = 0.72;
  addBox(model, { size: [0.6, 2.7, 0.55], position: [0, 1.4, 0.45], material: FINISHES.charcoal });
  addRoundedBox(model, { size: [0.76, 1.6, 0.6], position: [0, 0.82, 0.85], radius: 0.14, material: paint });
  addBox(model, { size: [0.48, 0.05, 0.38], position: [0, 0.02, 0.95], material: FINISHES.black });
  addCylinder(model, {
    radius: 0.04,
    height: 0.85,
    position: [0.25, 0.7, 1.4],
    segments: 8,
    material: FINISHES.black,
  });
  addBox(model, { size: [1.1, 0.9, 0.55], position: [0, rearAxle, 0.65], material: paint });
  addBox(model, { size: [1.2, 0.12, 0.12], position: [0, 0.5, 0.38], material: FINISHES.charcoal });
  addDriverSeat(model, { width: 0.52, position: [0, rearAxle - 0.05, 1.2] }, FINISHES.mustard);
  addBox(model, { size: [1.35, 1.4, 0.1], position: [0, 2.2, 2.4], bevel: 0.045, material: paint });
  mirrorX(model, () => {
    const fender = createRingSector({
      innerRadius: rearRadius + 0.06,
      outerRadius: rearRadius + 0.1,
      startAngle: 20,
      endAngle: 165,
      center: [rearAxle, rearRadius],
    });
    addWheel(model, { radius: 0.43, width: 0.26, position: [0.7, 0.5, 0], rimRatio: 0.58, rim });
    addWheel(model, { radius: rearRadius, width: 0.42, position: [0.76, rearAxle, 0], rimRatio: 0.6, rim });
    addSideProfile(model, { outline: fender, width: 0.5, position: [0.74, 0, 0], material: paint });
    addBeam(model, {
      start: [0.52, 2.7, 1.1],
      end: [0.56, 2.78, 2.42],
      width: 0.07,
      material: FINISHES.black,
    });
    addSphere(model, { radius: 0.07, position: [0.29, 0.06, 1.3], segments: 8, material: HEADLIGHT });
  });
}

export const groundsVehicles: ModelFamily = {
  kind: 'grounds-vehicle',
  category: 'vehicles',
  traits: TRAITS.vehicle,
  name: { en: 'Grounds vehicles', es: 'Vehículos de finca' },
  keywords: ['vehicle', 'farm', 'buggy', 'vehículo', 'granja'],
  variants: [
    { id: 'golf-cart', name: { en: 'Golf cart', es: 'Carrito de golf' }, price: 9500, build: buildGolfCart },
    { id: 'tractor', name: { en: 'Tractor', es: 'Tractor' }, price: 34000, build: buildTractor },
  ],
};
