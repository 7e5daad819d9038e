import {
  addBox,
  addCylinder,
  asPrimary,
  FINISHES,
  repeatRadially,
  TRAITS,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { addFlowerPatch, type FlowerSpecies } from './parts/flowerPatch';

const TULIP: FlowerSpecies = {
  plantCount: 22,
  height: 0.42,
  petalCount: 5,
  petalLength: 0.1,
  petalWidth: 0.06,
  petalElevation: 72,
  tilt: 0,
  colors: ['#DD2C3A', '#F5C52E', '#F07CA8'],
  leaves: { level: 0, length: 0.3, width: 0.06, elevation: 78 },
};

const DAISY: FlowerSpecies = {
  plantCount: 26,
  height: 0.36,
  petalCount: 10,
  petalLength: 0.065,
  petalWidth: 0.026,
  petalElevation: 8,
  tilt: 20,
  colors: ['#FBFAF4'],
  disc: { radius: 0.02, color: '#F0BA22' },
  leaves: { level: 0.1, length: 0.24, width: 0.06, elevation: 55 },
};

const SUNFLOWER: FlowerSpecies = {
  plantCount: 7,
  height: 1.6,
  petalCount: 16,
  petalLength: 0.2,
  petalWidth: 0.06,
  petalElevation: 4,
  tilt: 62,
  colors: ['#F7C21E'],
  disc: { radius: 0.095, color: '#4B2F1A' },
  leaves: { level: 0.75, length: 0.36, width: 0.2, elevation: 25 },
};

const LAVENDER: FlowerSpecies = {
  plantCount: 56,
  height: 0.42,
  petalCount: 3,
  petalLength: 0.17,
  petalWidth: 0.035,
  petalElevation: 88,
  tilt: 0,
  colors: ['#8C6FCF', '#7759BD'],
  leaves: { level: 0, length: 0.3, width: 0.03, elevation: 62 },
};

const PANSY: FlowerSpecies = {
  plantCount: 58,
  height: 0.2,
  petalCount: 5,
  petalLength: 0.085,
  petalWidth: 0.08,
  petalElevation: 15,
  tilt: 10,
  colors: ['#E8447A', '#F6CB30', '#8556C8', '#FAF6EE'],
  leaves: { level: 0.3, length: 0.2, width: 0.11, elevation: 45 },
};

function buildFlowerBed(model: Model): void {
  const radius = 0.9;
  addCylinder(model, { radius, height: 0.05, material: FINISHES.soil });
  repeatRadially(model, 22, () =>
    addBox(model, {
      size: [0.11, 0.24, 0.12],
      position: [radius, 0, 0],
      material: asPrimary(FINISHES.limestone),
    }),
  );
  addFlowerPatch(model, PANSY, radius - 0.2);
}

export const flowers: ModelFamily = {
  kind: 'flowers',
  category: 'vegetation',
  traits: { ...TRAITS.gardenPlant, obstacle: 'none' },
  name: { en: 'Flowers', es: 'Flores' },
  keywords: ['flower', 'plant', 'bloom', 'flor', 'planta'],
  variants: [
    {
      id: 'flowers-tulips',
      name: { en: 'Tulips', es: 'Tulipanes' },
      price: 28,
      build: (model) => addFlowerPatch(model, TULIP, 0.3),
    },
    {
      id: 'flowers-daisies',
      name: { en: 'Daisies', es: 'Margaritas' },
      price: 18,
      build: (model) => addFlowerPatch(model, DAISY, 0.28),
    },
    {
      id: 'flowers-sunflowers',
      name: { en: 'Sunflowers', es: 'Girasoles' },
      price: 22,
      build: (model) => addFlowerPatch(model, SUNFLOWER, 0.3),
    },
    {
      id: 'flowers-lavender',
      name: { en: 'Lavender', es: 'Lavanda' },
      price: 16,
      build: (model) => addFlowerPatch(model, LAVENDER, 0.28),
    },
    {
      id: 'flower-bed-round',
      name: { en: 'Round flower bed', es: 'Parterre redondo' },
      price: 180,
      traits: { primarySurface: 'edging' },
      build: buildFlowerBed,
    },
  ],
};
