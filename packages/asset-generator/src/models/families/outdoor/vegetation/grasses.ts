import { addRod, addTube, createFinish } from '../../../kit';
import { TRAITS, type Model, type ModelFamily, type Vec3 } from '../../../kit';
import { addStrapRosette, createRosette, getSpinePath, traceSpine } from './parts/fronds';
import { createEvergreen } from './parts/leaves';

interface Grass {
  bladeLength: number;
  minElevation: number;
  droop: number;
  color: string;
  /** The seed head at the tip of each stalk. */
  head: { length: number; radius: number; endRadius: number; color: string };
}

const STALK_COUNT = 14;
const PAMPAS: Grass = {
  bladeLength: 1.4,
  minElevation: 58,
  droop: 108,
  color: '#86A058',
  head: { length: 0.6, radius: 0.085, endRadius: 0.015, color: '#F0E5CC' },
};
const CATTAIL: Grass = {
  bladeLength: 1.25,
  minElevation: 68,
  droop: 28,
  color: '#5E9444',
  head: { length: 0.22, radius: 0.026, endRadius: 0.026, color: '#5C3A22' },
};

function addGrassClump(model: Model, { bladeLength, minElevation, droop, color, head }: Grass): void {
  addStrapRosette(model, {
    origin: [0, 0, 0],
    count: 80,
    minElevation,
    droop,
    length: bladeLength,
    width: 0.04,
    segments: 5,
    material: createEvergreen(color),
  });
  for (const stalk of createRosette(model.random, {
    origin: [0, 0, 0],
    count: STALK_COUNT,
    minElevation: 72,
    droop: 10,
    length: bladeLength,
  })) {
    const [, , { position, tangent }] = traceSpine(stalk, 2);
    const getHeadPoint = (ratio: number): Vec3 =>
      position
        .clone()
        .addScaledVector(tangent, head.length * ratio)
        .toArray();
    const material = createFinish(head.color);
    addTube(model, {
      path: getSpinePath(stalk, 2),
      radius: 0.007,
      segments: 3,
      material: createEvergreen(color),
    });
    addRod(model, {
      start: getHeadPoint(0),
      end: getHeadPoint(0.25),
      radius: head.endRadius,
      endRadius: head.radius,
      segments: 5,
      material,
    });
    addRod(model, {
      start: getHeadPoint(0.25),
      end: getHeadPoint(1),
      radius: head.radius,
      endRadius: head.endRadius,
      segments: 5,
      material,
    });
  }
}

export const grasses: ModelFamily = {
  kind: 'ornamental-grass',
  category: 'vegetation',
  traits: { ...TRAITS.gardenPlant, obstacle: 'none' },
  name: { en: 'Ornamental grasses', es: 'Gramíneas' },
  keywords: ['grass', 'reed', 'hierba', 'junco'],
  variants: [
    {
      id: 'grass-pampas',
      name: { en: 'Pampas grass', es: 'Hierba de la pampa' },
      price: 34,
      build: (model) => addGrassClump(model, PAMPAS),
    },
    {
      id: 'grass-cattails',
      name: { en: 'Cattails', es: 'Espadañas' },
      price: 20,
      build: (model) => addGrassClump(model, CATTAIL),
    },
  ],
};
