import {
  addBox,
  addRod,
  addRoundedBox,
  addSideProfile,
  addSphere,
  addTube,
  FINISHES,
  mirrorX,
  spaceEvenly,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
  type Vec2,
  type Vec3,
} from '../../../kit';
import { createRingSector } from '../../construction/shapes';
import { createPaint } from './parts/carBody';
import { HEADLIGHT } from './parts/carTrim';
import { addWheel, addWireWheel } from './parts/wheels';

function addHandlebar(model: Model, position: Vec3): void {
  withTransform(model, { position }, () => {
    addSphere(model, { radius: 0.09, position: [0, -0.1, -0.06], segments: 10, material: HEADLIGHT });
    mirrorX(model, () => {
      addRod(model, { start: [0, 0, 0], end: [0.36, 0.08, 0.04], radius: 0.018, material: FINISHES.black });
      addRod(model, {
        start: [0.2, 0.04, 0.02],
        end: [0.28, 0.03, 0.2],
        radius: 0.007,
        material: FINISHES.chrome,
      });
      addSphere(model, {
        radius: 0.05,
        position: [0.28, 0.03, 0.22],
        scale: [1, 0.3, 0.8],
        segments: 8,
        material: FINISHES.chrome,
      });
    });
  });
}

function buildMotorcycle(model: Model): void {
  const paint = createPaint('#A82824');
  const wheelRadius = 0.33;
  const axleY = 0.73;
  for (const y of [-axleY, axleY]) {
    addWireWheel(model, { radius: wheelRadius, tireRadius: 0.06, y });
    addSideProfile(model, {
      outline: createRingSector({
        innerRadius: 0.36,
        outerRadius: 0.38,
        startAngle: 25,
        endAngle: 135,
        center: [y, wheelRadius],
      }),
      width: 0.17,
      material: paint,
    });
  }
  addSphere(model, { radius: 0.3, position: [0, -0.14, 0.83], scale: [0.58, 1, 0.45], material: paint });
  addRoundedBox(model, {
    size: [0.28, 0.7, 0.11],
    position: [0, 0.44, 0.72],
    radius: 0.05,
    material: FINISHES.walnut,
  });
  addRoundedBox(model, {
    size: [0.36, 0.52, 0.24],
    position: [0, 0, 0.22],
    radius: 0.08,
    material: FINISHES.steel,
  });
  addBox(model, {
    size: [0.22, 0.28, 0.26],
    position: [0, 0.23, 0.46],
    bevel: 0.04,
    material: FINISHES.black,
  });
  for (const z of spaceEvenly(5, 0.46, 0.64))
    addBox(model, {
      size: [0.3, 0.24, 0.045],
      position: [0, -0.12, z],
      bevel: 0.02,
      material: FINISHES.charcoal,
    });
  mirrorX(model, () => {
    const exhaust: Vec3[] = [
      [0.1, -0.22, 0.58],
      [0.16, -0.34, 0.4],
      [0.2, -0.15, 0.22],
      [0.21, 0.9, 0.34],
    ];
    const cradle: Vec3[] = [
      [0.03, -0.44, 0.88],
      [0.1, -0.28, 0.26],
      [0.1, axleY, wheelRadius],
      [0.11, 0.55, 0.74],
    ];
    addRod(model, {
      start: [0.08, -axleY, wheelRadius],
      end: [0.08, -0.42, 1.02],
      radius: 0.024,
      material: FINISHES.chrome,
    });
    addTube(model, {
      path: exhaust,
      radius: 0.02,
      endRadius: 0.045,
      subdivisions: 2,
      material: FINISHES.chrome,
    });
    addTube(model, { path: cradle, radius: 0.022, material: FINISHES.black });
  });
  addHandlebar(model, [0, -0.43, 1.01]);
}

function buildScooter(model: Model): void {
  const paint = createPaint('#7FB9CC');
  const legShield: Vec2[] = [
    [0.2, 0.18],
    [0.2, 0.26],
    [-0.28, 0.26],
    [-0.38, 0.42],
    [-0.34, 0.9],
    [-0.41, 0.9],
    [-0.47, 0.4],
    [-0.34, 0.18],
  ];
  for (const y of [-0.62, 0.58])
    mirrorX(model, () =>
      addWheel(model, { radius: 0.22, width: 0.06, position: [0.025, y, 0], rimRatio: 0.6 }),
    );
  addSideProfile(model, { outline: legShield, width: 0.46, bevel: 0.02, creaseAngle: 55, material: paint });
  addSphere(model, { radius: 0.27, position: [0, -0.61, 0.41], scale: [0.45, 1, 0.5], material: paint });
  addSphere(model, { radius: 0.46, position: [0, 0.47, 0.46], scale: [0.6, 1, 0.56], material: paint });
  addRoundedBox(model, {
    size: [0.3, 0.68, 0.14],
    position: [0, 0.4, 0.67],
    radius: 0.065,
    material: FINISHES.leather,
  });
  addRod(model, { start: [0, -0.56, 0.4], end: [0, -0.36, 1.05], radius: 0.05, material: paint });
  addHandlebar(model, [0, -0.35, 1.05]);
}

export const motorcycles: ModelFamily = {
  kind: 'motorcycle',
  category: 'vehicles',
  traits: TRAITS.vehicle,
  name: { en: 'Motorcycles', es: 'Motos' },
  keywords: ['motorbike', 'moped', 'moto', 'ciclomotor'],
  variants: [
    {
      id: 'motorcycle-classic',
      name: { en: 'Motorcycle', es: 'Motocicleta' },
      price: 9800,
      build: buildMotorcycle,
    },
    { id: 'motor-scooter', name: { en: 'Motor scooter', es: 'Escúter' }, price: 3900, build: buildScooter },
  ],
};
