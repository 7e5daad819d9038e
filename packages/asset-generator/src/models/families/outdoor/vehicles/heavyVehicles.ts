import {
  addBox,
  addRoundedBox,
  addSideProfile,
  FINISHES,
  mirrorXY,
  spaceEvenly,
  withTransform,
} from '../../../kit';
import { TRAITS, type Model, type ModelFamily, type Vec3 } from '../../../kit';
import { addCar, createPaint, VEHICLE_GLASS } from './parts/carBody';
import type { Car } from './parts/carBody';

const BUS: Car = {
  length: 11,
  width: 2.5,
  wheelRadius: 0.5,
  axles: [2.3, 8.2],
  paint: createPaint('#C8382F'),
  beltline: [
    [0, 1.1],
    [0.6, 1.4],
    [11, 1.4],
  ],
  cabin: {
    base: [0.04, 10.94],
    roof: [0.2, 10.9],
    height: 2.85,
    pillars: spaceEvenly(7, 1.5, 9.6),
    roofRatio: 0.92,
  },
};

const TRUCK: Car = {
  length: 7,
  width: 2.2,
  wheelRadius: 0.45,
  axles: [1.15, 5.3],
  paint: createPaint('#2F62A8'),
  beltline: [
    [0, 1.2],
    [0.15, 1.5],
    [2, 1.5],
    [2.05, 0.8],
    [7, 0.8],
  ],
  cabin: { base: [0.1, 2], roof: [0.4, 1.98], height: 2.4, pillars: [1.5], roofRatio: 0.85 },
};

function buildBus(model: Model): void {
  const { length, width, cabin, paint } = BUS;
  addCar(model, BUS);
  addRoundedBox(model, {
    size: [width - 0.06, length - 0.1, 0.45],
    position: [0, length / 2, cabin.height - 0.25],
    radius: 0.16,
    material: paint,
  });
  addBox(model, {
    size: [1.6, 2.6, 0.24],
    position: [0, 6, cabin.height + 0.18],
    bevel: 0.1,
    material: FINISHES.white,
  });
  addBox(model, {
    size: [1.5, 0.06, 0.2],
    position: [0, 0.05, cabin.height - 0.13],
    material: FINISHES.mustard,
  });
  for (const y of [0.85, 1.4, 5.25, 5.8])
    addBox(model, { size: [0.14, 0.5, 2.1], position: [-width / 2 + 0.05, y, 0.4], material: VEHICLE_GLASS });
}

function buildBoxTruck(model: Model): void {
  const cargoSize: Vec3 = [2.35, 4.9, 2.3];
  addCar(model, TRUCK);
  addSideProfile(model, {
    outline: [
      [0.7, 2.38],
      [1.95, 2.38],
      [1.95, 3.2],
      [1.4, 3],
    ],
    width: 1.7,
    bevel: 0.06,
    material: TRUCK.paint,
  });
  withTransform(model, { position: [0, 4.6, 1.04] }, () => {
    addBox(model, { size: cargoSize, material: FINISHES.white });
    for (const z of [-0.02, cargoSize[2] - 0.1])
      addBox(model, {
        size: [cargoSize[0] + 0.05, cargoSize[1] + 0.05, 0.08],
        position: [0, 0, z],
        material: FINISHES.steel,
      });
    mirrorXY(model, () =>
      addBox(model, {
        size: [0.08, 0.08, cargoSize[2]],
        position: [cargoSize[0] / 2, cargoSize[1] / 2, 0],
        material: FINISHES.steel,
      }),
    );
  });
}

export const heavyVehicles: ModelFamily = {
  kind: 'heavy-vehicle',
  category: 'vehicles',
  traits: TRAITS.vehicle,
  name: { en: 'Buses and trucks', es: 'Autobuses y camiones' },
  keywords: ['vehicle', 'lorry', 'coach', 'vehículo'],
  variants: [
    { id: 'city-bus', name: { en: 'City bus', es: 'Autobús urbano' }, price: 380000, build: buildBus },
    {
      id: 'box-truck',
      name: { en: 'Box truck', es: 'Camión de reparto' },
      price: 72000,
      build: buildBoxTruck,
    },
  ],
};
