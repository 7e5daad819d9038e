import {
  addBox,
  addRoundedBox,
  addSideProfile,
  FINISHES,
  TRAITS,
  type Model,
  type ModelFamily,
  type Vec2,
} from '../../../kit';
import { addCar, createPaint } from './parts/carBody';
import type { Car } from './parts/carBody';
import { addSideWindows } from './parts/fittings';

const VAN: Car = {
  length: 5.3,
  width: 2,
  wheelRadius: 0.35,
  axles: [0.95, 4.2],
  paint: createPaint('#ECEDEC'),
  beltline: [
    [0, 0.86],
    [0.25, 1.04],
    [0.9, 1.22],
    [5.3, 1.22],
  ],
  cabin: { base: [0.85, 2.5], roof: [1.55, 2.5], height: 2, pillars: [2.3], roofRatio: 0.8 },
};

const MINIVAN: Car = {
  length: 4.95,
  width: 1.92,
  wheelRadius: 0.34,
  axles: [0.95, 3.98],
  paint: createPaint('#4C5866'),
  beltline: [
    [0, 0.76],
    [0.28, 0.92],
    [0.9, 1.08],
    [4.85, 1.14],
    [4.95, 1.02],
  ],
  cabin: { base: [0.8, 4.88], roof: [1.75, 4.7], height: 1.82, pillars: [2.4, 3.6], roofRatio: 0.77 },
};

function buildCargoVan(model: Model): void {
  addCar(model, VAN);
  addRoundedBox(model, {
    size: [VAN.width - 0.05, 3, 1.35],
    position: [0, 3.76, 0.9],
    radius: 0.2,
    segments: 3,
    material: VAN.paint,
  });
  addBox(model, { size: [VAN.width, 2.3, 0.3], position: [0, 3.76, 1.5], material: FINISHES.blue });
  addBox(model, {
    size: [VAN.width + 0.03, 2.3, 0.08],
    position: [0, 2.58, 0.6],
    material: FINISHES.charcoal,
  });
}

function buildMotorhome(model: Model): void {
  const bodyWidth = 2.25;
  const coachSide: Vec2[] = [
    [2.3, 0.8],
    [6.1, 0.8],
    [6.1, 2.85],
    [5.9, 3],
    [1.5, 3],
    [0.95, 2.7],
    [0.85, 2.3],
    [1.1, 2.02],
    [2.3, 2.02],
  ];
  addCar(model, { ...VAN, length: 6, axles: [0.95, 4.6], beltline: [...VAN.beltline, [6, 1.22]] });
  addSideProfile(model, { outline: coachSide, width: bodyWidth, bevel: 0.07, material: VAN.paint });
  addSideWindows(model, { bodyWidth, size: [0.7, 0.3], center: [1.75, 2.5] });
  for (const y of [3.3, 5.1]) addSideWindows(model, { bodyWidth, size: [1.1, 0.6], center: [y, 2] });
  addBox(model, { size: [bodyWidth + 0.03, 3.6, 0.16], position: [0, 4.2, 1.25], material: FINISHES.rust });
  addBox(model, { size: [0.7, 0.9, 0.18], position: [0, 4, 3], bevel: 0.06, material: FINISHES.gray });
}

export const vans: ModelFamily = {
  kind: 'van',
  category: 'vehicles',
  traits: TRAITS.vehicle,
  name: { en: 'Vans', es: 'Furgonetas' },
  keywords: ['van', 'vehicle', 'furgoneta', 'vehículo'],
  thumbnail: { azimuth: 42, altitude: 18 },
  variants: [
    {
      id: 'van-minivan',
      name: { en: 'Minivan', es: 'Monovolumen' },
      price: 39000,
      build: (model) => addCar(model, MINIVAN),
    },
    { id: 'van-cargo', name: { en: 'Cargo van', es: 'Furgón' }, price: 41000, build: buildCargoVan },
    {
      id: 'van-motorhome',
      name: { en: 'Motorhome', es: 'Autocaravana' },
      price: 78000,
      keywords: ['camper', 'rv'],
      build: buildMotorhome,
    },
  ],
};
