import {
  addBox,
  addPrism,
  addTube,
  createRectangle,
  FINISHES,
  offsetOutline,
  spaceEvenly,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
  type Vec3,
} from '../../../kit';
import { addCar, createPaint } from './parts/carBody';
import type { Car } from './parts/carBody';
import { addRoofRails } from './parts/fittings';
import { addWheel } from './parts/wheels';

const SUV: Car = {
  length: 4.7,
  width: 1.92,
  wheelRadius: 0.38,
  axles: [0.92, 3.74],
  paint: createPaint('#E9EAEA'),
  beltline: [
    [0, 0.88],
    [0.25, 1],
    [1.25, 1.1],
    [4.58, 1.18],
    [4.7, 1.05],
  ],
  cabin: { base: [1.2, 4.6], roof: [1.9, 4.3], height: 1.7, pillars: [2.6, 3.55], roofRatio: 0.73 },
};

const OFF_ROADER: Car = {
  length: 4.1,
  width: 1.85,
  wheelRadius: 0.42,
  axles: [0.72, 3.25],
  paint: createPaint('#6C7650'),
  beltline: [
    [0, 1.08],
    [0.15, 1.15],
    [1.3, 1.2],
    [4.1, 1.2],
  ],
  cabin: { base: [1.25, 4.02], roof: [1.5, 3.98], height: 1.9, pillars: [2.55], roofRatio: 0.82 },
};

const PICKUP: Car = {
  length: 5.5,
  width: 1.95,
  wheelRadius: 0.4,
  axles: [0.98, 4.3],
  paint: createPaint('#9C2F2A'),
  beltline: [
    [0, 1],
    [0.2, 1.12],
    [1.4, 1.2],
    [3.6, 1.2],
    [3.64, 0.95],
    [5.5, 0.95],
  ],
  cabin: { base: [1.35, 3.6], roof: [1.95, 3.48], height: 1.84, pillars: [2.65], roofRatio: 0.75 },
};

function buildSuv(model: Model): void {
  addCar(model, SUV);
  addRoofRails(model, SUV.cabin);
}

function buildOffRoader(model: Model): void {
  const { length, cabin } = OFF_ROADER;
  addCar(model, OFF_ROADER);
  addRoofRails(model, cabin);
  for (const y of spaceEvenly(5, 1.95, 3.6))
    addBox(model, {
      size: [1.3, 0.06, 0.03],
      position: [0, y, cabin.height + 0.06],
      material: FINISHES.charcoal,
    });
  withTransform(model, { position: [0, length + 0.1, 0.6], rotation: [0, 0, 90] }, () =>
    addWheel(model, { radius: 0.38, width: 0.22, position: [0, 0, 0] }),
  );
  const bullBar: Vec3[] = [
    [-0.4, 0, 0.35],
    [-0.4, -0.14, 0.5],
    [-0.35, -0.14, 1],
    [0.35, -0.14, 1],
    [0.4, -0.14, 0.5],
    [0.4, 0, 0.35],
  ];
  addTube(model, { path: bullBar, radius: 0.03, material: FINISHES.black });
}

function buildPickup(model: Model): void {
  const bed = createRectangle({ size: [PICKUP.width - 0.06, 1.86], center: [0, 4.53], radius: 0.16 });
  const bedFloor = offsetOutline(bed, -0.1);
  addCar(model, PICKUP);
  addPrism(model, {
    outline: bed,
    holes: [bedFloor],
    height: 0.38,
    position: [0, 0, 0.87],
    bevel: 0.02,
    material: PICKUP.paint,
  });
  addPrism(model, { outline: bedFloor, height: 0.08, position: [0, 0, 0.93], material: FINISHES.charcoal });
}

export const utilityVehicles: ModelFamily = {
  kind: 'utility-vehicle',
  category: 'vehicles',
  traits: TRAITS.vehicle,
  name: { en: 'SUVs and pickups', es: 'Todoterrenos' },
  keywords: ['car', '4x4', 'vehicle', 'coche', 'camioneta', 'vehículo'],
  thumbnail: { azimuth: 42, altitude: 18 },
  variants: [
    { id: 'car-suv', name: { en: 'SUV', es: 'Todocamino' }, price: 44000, build: buildSuv },
    {
      id: 'car-off-roader',
      name: { en: 'Off-roader', es: 'Todoterreno' },
      price: 52000,
      build: buildOffRoader,
    },
    {
      id: 'car-pickup',
      name: { en: 'Pickup truck', es: 'Camioneta pick-up' },
      price: 46000,
      build: buildPickup,
    },
  ],
};
