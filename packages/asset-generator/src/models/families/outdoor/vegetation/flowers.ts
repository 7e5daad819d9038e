import { Vector3 } from 'three';
import {
  addBox,
  addCylinder,
  addLathe,
  addRod,
  asPrimary,
  FINISHES,
  getCellCenters,
  getPolarPoint,
  pickRandom,
  repeatRadially,
  spaceEvenly,
  withTransform,
} from '../../../kit';
import type { Model, ModelFamily, Vec3 } from '../../../kit';
import { createStrapLeaf } from './parts/fronds';
import { addLeaves, createEvergreen, getSphericalDirection, GOLDEN_ANGLE } from './parts/leaves';
import type { Leaf } from './parts/leaves';

const STEM_GREEN = createEvergreen('#548A40');

interface FlowerSpecies {
  plantCount: number;
  height: number;
  petalCount: number;
  petalLength: number;
  petalWidth: number;
  /** Degrees above the plane of the flower head: 0 is open and 90 is closed. */
  petalElevation: number;
  /** Degrees that the head tilts towards the front. */
  tilt: number;
  colors: string[];
  disc?: { radius: number; color: string };
  leaves: { level: number; length: number; width: number; elevation: number };
}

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

function addFlowerHead(model: Model, species: FlowerSpecies): void {
  const { petalCount, petalLength, petalWidth, petalElevation, disc } = species;
  const petals = getCellCenters(petalCount, 360).map((azimuth): Leaf => {
    const tip = getSphericalDirection(azimuth, petalElevation).multiplyScalar(petalLength);
    const middle = getSphericalDirection(azimuth, petalElevation * 0.85).multiplyScalar(petalLength * 0.65);
    const side = getSphericalDirection(azimuth + 90, 0).multiplyScalar(petalWidth / 2);
    const normal = getSphericalDirection(azimuth, 90 - petalElevation * 0.7);
    return {
      points: [new Vector3(), middle.clone().sub(side), tip, middle.add(side)],
      normal,
      brightness: model.random(0.9, 1.1),
    };
  });
  addLeaves(model, petals, createEvergreen(pickRandom(model.random, species.colors)));
  if (disc)
    addLathe(model, {
      profile: [
        [disc.radius, disc.radius * 0.15],
        [0, disc.radius * 0.45],
      ],
      segments: 8,
      material: createEvergreen(disc.color),
    });
}

function addFlowerPatch(model: Model, species: FlowerSpecies, radius: number): void {
  const { level, length, width, elevation } = species.leaves;
  const leaves = spaceEvenly(species.plantCount, 0.02, 1).flatMap((areaRatio, index) => {
    const height = species.height * model.random(0.85, 1.1) * (1 - 0.2 * areaRatio);
    const getStemPoint = (ratio: number): Vec3 => [
      ...getPolarPoint((radius + height * 0.25 * ratio) * Math.sqrt(areaRatio), index * GOLDEN_ANGLE),
      height * ratio,
    ];
    addRod(model, {
      start: getStemPoint(0),
      end: getStemPoint(1),
      radius: height * 0.012,
      segments: 3,
      capped: false,
      material: STEM_GREEN,
    });
    withTransform(
      model,
      { position: getStemPoint(1), rotation: [species.tilt, 0, model.random(-25, 45)] },
      () => addFlowerHead(model, species),
    );
    const leafCount = Math.ceil(species.height * 4) + 1;
    return spaceEvenly(leafCount, level * 0.3, level).flatMap((ratio, leafIndex) =>
      createStrapLeaf(
        model.random,
        {
          origin: getStemPoint(ratio),
          azimuth: (index + leafIndex) * GOLDEN_ANGLE,
          elevation,
          droop: 55,
          length,
        },
        { width, segments: 2 },
      ),
    );
  });
  addLeaves(model, leaves, STEM_GREEN);
}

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
      build: buildFlowerBed,
    },
  ],
};
