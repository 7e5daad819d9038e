import {
  addBox,
  addCylinder,
  addLathe,
  addRod,
  addSideProfile,
  addSphere,
  addTube,
  FINISHES,
  mirrorX,
  withTransform,
} from '../../../kit';
import { TRAITS, type Finish, type Model, type ModelFamily, type Vec2, type Vec3 } from '../../../kit';
import { createRingSector } from '../../construction/shapes';
import { createPaint } from './parts/carBody';
import { addWireWheel } from './parts/wheels';

const WHEEL_RADIUS = 0.35;
const FRONT_HUB: Vec3 = [0.05, -0.55, WHEEL_RADIUS];
const REAR_HUB: Vec3 = [0.05, 0.52, WHEEL_RADIUS];
const BOTTOM_BRACKET: Vec3 = [0, 0.08, 0.29];
const SEAT_CLUSTER: Vec3 = [0, 0.23, 0.8];
const FORK_CROWN: Vec3 = [0, -0.42, 0.73];
const HEADSET: Vec3 = [0, -0.38, 0.86];
const FRAME_RADIUS = 0.02;

function addBicycleFrame(model: Model, paint: Finish, tireRadius: number): void {
  for (const [, y] of [FRONT_HUB, REAR_HUB]) addWireWheel(model, { radius: WHEEL_RADIUS, tireRadius, y });
  for (const end of [SEAT_CLUSTER, FORK_CROWN])
    addRod(model, { start: BOTTOM_BRACKET, end, radius: FRAME_RADIUS, material: paint });
  addRod(model, { start: FORK_CROWN, end: HEADSET, radius: FRAME_RADIUS, material: paint });
  mirrorX(model, () => {
    addRod(model, { start: FORK_CROWN, end: FRONT_HUB, radius: 0.013, material: paint });
    for (const start of [SEAT_CLUSTER, BOTTOM_BRACKET])
      addRod(model, { start, end: REAR_HUB, radius: 0.011, material: paint });
  });
  addRod(model, { start: SEAT_CLUSTER, end: [0, 0.27, 0.95], radius: 0.013, material: FINISHES.chrome });
  addSphere(model, {
    radius: 0.14,
    position: [0, 0.27, 0.96],
    scale: [0.55, 1, 0.22],
    segments: 8,
    material: FINISHES.walnut,
  });
  withTransform(model, { position: BOTTOM_BRACKET }, () => {
    addCylinder(model, {
      radius: 0.095,
      height: 0.04,
      rotation: [0, 90, 0],
      segments: 12,
      material: FINISHES.steel,
    });
    for (const side of [-1, 1]) {
      addRod(model, {
        start: [0, 0, 0],
        end: [side * 0.08, side * 0.12, side * 0.12],
        radius: 0.012,
        material: FINISHES.steel,
      });
      addBox(model, {
        size: [0.1, 0.07, 0.02],
        position: [side * 0.12, side * 0.12, side * 0.12 - 0.01],
        material: FINISHES.black,
      });
    }
  });
}

function buildRoadBicycle(model: Model): void {
  const paint = createPaint('#D2382E');
  const dropBar: Vec3[] = [
    HEADSET,
    [0.03, -0.46, 0.9],
    [0.19, -0.47, 0.9],
    [0.21, -0.57, 0.85],
    [0.21, -0.54, 0.76],
    [0.21, -0.43, 0.75],
  ];
  addBicycleFrame(model, paint, 0.016);
  addRod(model, { start: SEAT_CLUSTER, end: HEADSET, radius: FRAME_RADIUS, material: paint });
  mirrorX(model, () => addTube(model, { path: dropBar, radius: 0.014, material: FINISHES.black }));
}

function buildCityBicycle(model: Model): void {
  const paint = createPaint('#4FA39C');
  const sweptBar: Vec3[] = [HEADSET, [0, -0.35, 1.04], [0.2, -0.36, 1.07], [0.28, -0.18, 1.06]];
  addBicycleFrame(model, paint, 0.022);
  addTube(model, {
    path: [HEADSET, [0, -0.12, 0.56], [0, 0.14, 0.5]],
    radius: FRAME_RADIUS,
    subdivisions: 3,
    material: paint,
  });
  mirrorX(model, () => addTube(model, { path: sweptBar, radius: 0.013, material: FINISHES.chrome }));
  for (const [, y] of [FRONT_HUB, REAR_HUB]) {
    const mudguard = createRingSector({
      innerRadius: 0.365,
      outerRadius: 0.378,
      startAngle: 5,
      endAngle: 140,
      center: [y, WHEEL_RADIUS],
    });
    addSideProfile(model, { outline: mudguard, width: 0.06, material: paint });
  }
  const basketProfile: Vec2[] = [
    [0, 0],
    [0.13, 0],
    [0.17, 0.22],
    [0.155, 0.22],
    [0.12, 0.02],
    [0, 0.02],
  ];
  addLathe(model, {
    profile: basketProfile,
    position: [0, -0.54, 0.78],
    segments: 10,
    material: FINISHES.rattan,
  });
}

export const bicycles: ModelFamily = {
  kind: 'bicycle',
  category: 'vehicles',
  traits: TRAITS.vehicle,
  name: { en: 'Bicycles', es: 'Bicicletas' },
  keywords: ['bike', 'cycle', 'bici'],
  variants: [
    {
      id: 'bicycle-road',
      name: { en: 'Road bike', es: 'Bicicleta de carretera' },
      price: 1400,
      build: buildRoadBicycle,
    },
    {
      id: 'bicycle-city',
      name: { en: 'City bike', es: 'Bicicleta de paseo' },
      price: 480,
      build: buildCityBicycle,
    },
  ],
};
